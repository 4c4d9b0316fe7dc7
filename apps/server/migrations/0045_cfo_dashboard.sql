-- The amounts behind the CFO dashboard. Each figure and the list that it opens read the same function.
-- The functions are plain SQL so that PostgreSQL inlines them, and reads only the selected columns.

create index on invoices (company_id, direction, counterparty_key) include (
  id, type, issue_date, due_date, exchange_rate, open_amount
) where open_amount > 0;

-- Most amounts are in MXN already, and comparing costs less than multiplying.
create function convert_to_mxn(amount numeric, exchange_rate numeric) returns numeric
language sql immutable parallel safe
return case when exchange_rate = 1 then amount else round(amount * exchange_rate, 2) end;

create function get_aging_bucket(days_past_due integer) returns text
language sql immutable parallel safe
return case
  when days_past_due < 0 then 'notDue'
  when days_past_due <= 30 then 'days0To30'
  when days_past_due <= 60 then 'days31To60'
  when days_past_due <= 90 then 'days61To90'
  else 'over90Days'
end;

-- What reduced each invoice or credit note after `as_of`.
create function list_later_settlements(target_company_id uuid, as_of date)
returns table (invoice_id uuid, counted_amount numeric)
language sql stable as $$
  select invoice_id, counted_amount from invoice_settlements
  where company_id = target_company_id and date > as_of
  union all
  select document_id, counted_amount from invoice_settlements
  where company_id = target_company_id and date > as_of and kind = 'creditNote'
$$;

-- `open_amount_mxn` is at the document's own rate, and null if it has none.
create type open_document as (
  id uuid, type text, direction text, uuid text collate "C", folio text, counterparty_rfc text,
  counterparty_name text, counterparty_key text collate "C", search_text text collate "C",
  issue_date date, due_date date, currency text, exchange_rate numeric, total numeric,
  open_amount numeric, open_amount_mxn numeric, days_past_due integer, aging_bucket text
);

-- The unpaid invoices and unapplied credit notes at the end of `as_of`.
create function list_open_documents(target_company_id uuid, as_of date) returns setof open_document
language sql stable as $$
  select
    id, type, direction, uuid, folio, counterparty_rfc, counterparty_name, counterparty_key,
    search_text, issue_date, due_date, currency, exchange_rate, total, amount,
    convert_to_mxn(amount, exchange_rate), as_of - due_date, get_aging_bucket(as_of - due_date)
  from (
    select invoices.*, open_amount::numeric as amount
    from invoices
    where company_id = target_company_id and open_amount > 0 and (
      -- Runs once, and for today spares the lookup for each invoice.
      not exists (select from list_later_settlements(target_company_id, as_of))
      or not exists (select from list_later_settlements(company_id, as_of) where invoice_id = id)
    )
    union all
    select invoice.*, open_amount + later_amount
    from (
      select invoice_id, sum(counted_amount) as later_amount
      from list_later_settlements(target_company_id, as_of)
      group by invoice_id
    ) as settlements, lateral (
      select * from invoices where (company_id, id) = (target_company_id, invoice_id) limit 1
    ) as invoice
    where open_amount + later_amount > 0
  ) as documents
  where issue_date <= as_of
$$;

-- The receivables (direction `issued`) and payables (`received`) at the end of `as_of`.
create function list_open_invoices(target_company_id uuid, as_of date) returns setof open_document
language sql stable as $$
  select * from list_open_documents(target_company_id, as_of) where type = 'invoice'
$$;

create index on bank_transactions (bank_account_id, company_id, date) include (kind, amount);

-- MXN for one unit of an account's currency. A rate applies from its date and never before that date
-- arrives, and the oldest also covers the days before it. Null only if the company has no such rate.
create function get_account_rate(target_company_id uuid, currency text, rate_date date) returns numeric
language plpgsql stable as $$
declare
  today date;
begin
  if currency = 'MXN' then
    return 1;
  end if;

  today := get_company_date(target_company_id);
  return coalesce(get_usd_mxn_rate(target_company_id, least(rate_date, today)), (
    select usd_mxn from exchange_rates
    where company_id = target_company_id and date <= today
    order by date
    limit 1
  ));
end $$;

-- Each account's balance at the end of `as_of`.
create function list_account_balances(target_company_id uuid, as_of date) returns table (
  id uuid, bank text, name text, clabe text, search_text text, currency text, balance numeric,
  exchange_rate numeric, balance_mxn numeric
)
language sql stable as $$
  select
    id, bank, name, clabe, search_text, currency, balance - later_amount, rate,
    convert_to_mxn(balance - later_amount, rate)
  from bank_accounts, get_account_rate(company_id, currency, as_of) as rate, lateral (
    select coalesce(sum(amount), 0) as later_amount from bank_transactions
    where (company_id, bank_account_id) = (target_company_id, bank_accounts.id) and date > as_of
  ) as later_transactions
  where company_id = target_company_id
$$;

-- Null for an opening balance and a transfer between own accounts. A reversing entry has the kind of
-- its original, so the two cancel out within one flow.
create function get_flow(kind text) returns text
language sql immutable parallel safe
return case
  when kind = 'receipt' then 'inflow'
  when kind in ('disbursement', 'withdrawal', 'fee') then 'outflow'
end;
