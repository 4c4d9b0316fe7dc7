-- Invoices, credit notes and payment complements (CFDI types I, E and P), and their status history.

-- Serializes a company's writes to invoices and treasury until the transaction ends. One payment
-- changes accounts, invoices and credit notes together, and row locks on those could deadlock.
create function lock_ledger(target_company_id uuid) returns void
language sql
return pg_advisory_xact_lock(hashtextextended('ledger ' || target_company_id, 0));

create table invoices (
  company_id uuid not null references companies,
  id uuid not null,
  type text not null default 'invoice' check (type in ('invoice', 'creditNote', 'paymentComplement')),
  direction text not null check (direction in ('issued', 'received')),
  status text not null check (status in ('draft', 'stamped', 'sent', 'paid', 'cancelled')),
  issue_date date not null,
  due_date date not null,
  currency text not null,
  -- MXN for one unit of `currency`. Null while it is unknown.
  exchange_rate numeric check (exchange_rate > 0),
  total numeric(14, 2) not null,
  -- Triggers keep these two: the sum of the settlements, and that of the approved disbursements.
  settled_amount numeric(14, 2) not null default 0,
  reserved_amount numeric(14, 2) not null default 0 check (reserved_amount >= 0),
  open_amount numeric(14, 2) not null generated always as (
    case when status in ('stamped', 'sent') then total - settled_amount else 0 end
  ) stored,
  counterparty_rfc text not null check (char_length(counterparty_rfc) in (12, 13)),
  counterparty_name text not null,
  counterparty_key text collate "C" not null generated always as (
    get_counterparty_key(counterparty_rfc, counterparty_name)
  ) stored,
  uuid text collate "C" check (char_length(uuid) = 36 and uuid = upper(uuid)),
  -- With its series.
  folio text,
  description text,
  search_text text collate "C" not null generated always as (
    normalize_search_text(
      counterparty_name || ' ' || counterparty_rfc || coalesce(' ' || folio, '') || coalesce(' ' || uuid, '')
    )
  ) stored,
  subtotal numeric(14, 2) not null,
  discount numeric(14, 2) not null default 0,
  tax numeric(14, 2) not null,
  withheld_tax numeric(14, 2) not null default 0,
  local_tax numeric(14, 2) not null default 0,
  local_withheld_tax numeric(14, 2) not null default 0,
  -- The VAT within `tax` and `withheld_tax`. The standard rate is 16%, and the border's 8%.
  standard_vat_base numeric(14, 2) not null default 0,
  standard_vat numeric(14, 2) not null default 0,
  border_vat_base numeric(14, 2) not null default 0,
  border_vat numeric(14, 2) not null default 0,
  zero_rated_base numeric(14, 2) not null default 0,
  exempt_base numeric(14, 2) not null default 0,
  withheld_vat numeric(14, 2) not null default 0,
  payment_method text check (payment_method in ('PUE', 'PPD')),
  -- Keys of SAT's catalogs c_FormaPago and c_UsoCFDI.
  payment_form text,
  cfdi_use text,
  is_from_stamped_xml boolean not null default false,
  xml_key text check (starts_with(xml_key, company_id || '/invoices/')),
  pdf_key text check (starts_with(pdf_key, company_id || '/invoices/')),
  primary key (company_id, id),
  unique (company_id, uuid),
  check (uuid is not null or status = 'draft'),
  check (abs(subtotal - discount + tax - withheld_tax + local_tax - local_withheld_tax - total) <= 0.01),
  check (currency <> 'MXN' or (exchange_rate = 1) is true),
  check (type <> 'paymentComplement' or total = 0),
  check (settled_amount between 0 and total),
  check (status <> 'paid' or settled_amount = total),
  check (type <> 'invoice' or status not in ('draft', 'cancelled') or settled_amount + reserved_amount = 0)
);
create index on invoices (company_id, issue_date, id);
create index on invoices (company_id, direction, issue_date, id);
create index on invoices (company_id, direction, status, issue_date, id);

alter table invoices enable row level security;
create policy select_by_level on invoices for select using (
  company_id = any ((select get_permitted_company_ids('{invoices,treasury,cfo}', 'read'))::uuid[])
);
create policy insert_by_level on invoices for insert with check (
  company_id = any ((select get_permitted_company_ids('{invoices}', 'write'))::uuid[])
  and settled_amount = 0 and reserved_amount = 0
);
create policy update_by_level on invoices for update
  using (company_id = any ((select get_permitted_company_ids('{invoices}', 'write'))::uuid[]));
create policy delete_draft_by_level on invoices for delete using (
  company_id = any ((select get_permitted_company_ids('{invoices}', 'write'))::uuid[])
  and status = 'draft'
);
grant select, insert, delete, update (
  type, direction, status, issue_date, due_date, currency, exchange_rate, total, counterparty_rfc,
  counterparty_name, uuid, folio, description, subtotal, discount, tax, withheld_tax, local_tax,
  local_withheld_tax, standard_vat_base, standard_vat, border_vat_base, border_vat, zero_rated_base,
  exempt_base, withheld_vat, payment_method, payment_form, cfdi_use, is_from_stamped_xml, xml_key,
  pdf_key
) on invoices to workforce_app;
call enable_audit('invoices');

-- A final invoice only takes a file or a rate that it lacks. The depth exempts the triggers that keep
-- its amounts.
create trigger reject_final_update after update on invoices
  for each row when (
    old.status in ('paid', 'cancelled') and pg_trigger_depth() = 0 and (
      to_jsonb(new) - '{xml_key,pdf_key,exchange_rate}'::text[]
        <> to_jsonb(old) - '{xml_key,pdf_key,exchange_rate}'::text[]
      or old.exchange_rate <> coalesce(new.exchange_rate, 0)
      or old.xml_key <> coalesce(new.xml_key, '')
      or old.pdf_key <> coalesce(new.pdf_key, '')
    )
  )
  execute function reject_change();

create function enqueue_invoice_file_deletion() returns trigger
language plpgsql as $$
begin
  perform enqueue_job('deleteFile', json_build_object('key', old_key))
  from (values (old.xml_key, new.xml_key), (old.pdf_key, new.pdf_key)) as keys (old_key, new_key)
  where old_key <> coalesce(new_key, '');
  return null;
end $$;

create trigger enqueue_file_deletion after update of xml_key, pdf_key or delete on invoices
  for each row execute function enqueue_invoice_file_deletion();

create function add_counterparties() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into counterparties (company_id, direction, rfc, name)
  select distinct on (company_id, direction, counterparty_key)
    company_id, direction, counterparty_rfc, counterparty_name
  from affected_rows
  on conflict do nothing;
  return null;
end $$;

create trigger add_counterparties_on_insert after insert on invoices
  referencing new table affected_rows for each statement execute function add_counterparties();
create trigger add_counterparties_on_update after update on invoices
  referencing new table affected_rows for each statement execute function add_counterparties();

create table invoice_events (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  invoice_id uuid not null,
  status text not null check (status in ('draft', 'stamped', 'sent', 'paid', 'cancelled')),
  author_name text,
  at timestamptz not null default get_current_time(),
  primary key (company_id, id),
  foreign key (company_id, invoice_id) references invoices on delete cascade
);
create index on invoice_events (invoice_id, company_id);

alter table invoice_events enable row level security;
create policy select_by_level on invoice_events for select using (
  company_id = any ((select get_permitted_company_ids('{invoices,treasury,cfo}', 'read'))::uuid[])
);
grant select on invoice_events to workforce_app;
call enable_audit('invoice_events', is_calculated => true);

create function add_invoice_events() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  user_name constant text := get_current_user_name();
begin
  if tg_op = 'INSERT' then
    insert into invoice_events (company_id, invoice_id, status, author_name)
    select company_id, id, status, user_name from new_rows;
  else
    insert into invoice_events (company_id, invoice_id, status, author_name)
    select company_id, id, status, user_name from new_rows
    except
    select company_id, id, status, user_name from old_rows;
  end if;
  return null;
end $$;

-- Triggers fire in the order of their names, so these precede any that changes the status again.
create trigger add_events_on_insert after insert on invoices
  referencing new table new_rows for each statement execute function add_invoice_events();
create trigger add_events_on_update after update on invoices
  referencing old table old_rows new table new_rows
  for each statement execute function add_invoice_events();
