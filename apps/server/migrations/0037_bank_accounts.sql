-- Bank accounts, and the append-only transactions that their balances are the sums of.

create table bank_accounts (
  company_id uuid not null references companies,
  id uuid not null,
  bank text not null,
  -- What the company calls it, such as "Nómina".
  name text,
  clabe text not null check (clabe ~ '^[0-9]{18}$'),
  search_text text collate "C" not null generated always as (
    normalize_search_text(bank || coalesce(' ' || name, '') || ' ' || clabe)
  ) stored,
  currency text not null check (currency in ('MXN', 'USD')),
  -- The opening balance is the one at the start of this day.
  opening_date date not null,
  balance numeric(24, 2) not null default 0,
  primary key (company_id, id)
);

alter table bank_accounts enable row level security;
create policy select_by_level on bank_accounts for select
  using (company_id = any ((select get_permitted_company_ids('{treasury,cfo}', 'read'))::uuid[]));
create policy manage_by_level on bank_accounts
  using (company_id = any ((select get_permitted_company_ids('{treasury}', 'write'))::uuid[]));
grant select, insert (company_id, id, bank, name, clabe, currency, opening_date),
  update (bank, name, clabe, opening_date) on bank_accounts to workforce_app;
call enable_audit('bank_accounts');

create table bank_transactions (
  company_id uuid not null,
  id uuid not null,
  sequence_number bigint not null generated always as identity,
  -- The first transaction of the same action, such as a transfer with its two sides and its fee.
  operation_id uuid not null,
  bank_account_id uuid not null,
  -- A `withdrawal` is a statement's charge that had no disbursement.
  kind text not null check (kind in (
    'opening', 'receipt', 'disbursement', 'withdrawal', 'transfer', 'fee'
  )),
  date date not null,
  -- Negative when money leaves the account.
  amount numeric(14, 2) not null check (amount <> 0),
  -- MXN for one unit of the foreign currency, if the operation involves one.
  exchange_rate numeric check (exchange_rate > 0),
  counterparty_name text,
  description text,
  search_text text collate "C" not null generated always as (
    normalize_search_text(
      coalesce(counterparty_name || ' ', '') || coalesce(description || ' ', '') || amount::text
    )
  ) stored,
  disbursement_id uuid,
  -- A reversing entry has the kind and date of the transaction that it reverses.
  reversed_transaction_id uuid,
  author_name text default get_current_user_name(),
  created_at timestamptz not null default get_current_time(),
  primary key (company_id, id),
  unique (company_id, reversed_transaction_id),
  foreign key (company_id, bank_account_id) references bank_accounts,
  foreign key (company_id, reversed_transaction_id) references bank_transactions,
  check ((kind = 'disbursement') = (disbursement_id is not null))
);
create index on bank_transactions (company_id, bank_account_id, date, sequence_number);
create index on bank_transactions (company_id, date, sequence_number);
create index on bank_transactions (operation_id, company_id);
create index on bank_transactions (disbursement_id, company_id) where disbursement_id is not null;

alter table bank_transactions enable row level security;
create policy select_by_level on bank_transactions for select
  using (company_id = any ((select get_permitted_company_ids('{treasury,cfo}', 'read'))::uuid[]));
create policy insert_by_level on bank_transactions for insert
  with check (company_id = any ((select get_permitted_company_ids('{treasury}', 'write'))::uuid[]));
grant select, insert (
  company_id, id, operation_id, bank_account_id, kind, date, amount, exchange_rate,
  counterparty_name, description, disbursement_id, reversed_transaction_id
) on bank_transactions to workforce_app;
call enable_audit('bank_transactions');

create trigger reject_change before update or delete or truncate on bank_transactions
  for each statement execute function reject_change();

create function update_balances() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update bank_accounts
  set balance = balance + added.amount
  from (
    select company_id, bank_account_id, sum(amount) as amount
    from affected_rows
    group by company_id, bank_account_id
  ) as added
  where (bank_accounts.company_id, id) = (added.company_id, added.bank_account_id);
  return null;
end $$;

create trigger update_balances after insert on bank_transactions
  referencing new table affected_rows for each statement execute function update_balances();
