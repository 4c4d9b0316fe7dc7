-- Imported bank statements. A line changes no balance until it is matched to a bank transaction.

create table statement_imports (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  bank_account_id uuid not null,
  -- These three describe the lines that the import added, not the whole file.
  start_date date not null,
  end_date date not null,
  line_count integer not null,
  author_name text default get_current_user_name(),
  created_at timestamptz not null default get_current_time(),
  primary key (company_id, id),
  foreign key (company_id, bank_account_id) references bank_accounts
);

alter table statement_imports enable row level security;
create policy select_by_level on statement_imports for select
  using (company_id = any ((select get_permitted_company_ids('{treasury,cfo}', 'read'))::uuid[]));
create policy manage_by_level on statement_imports
  using (company_id = any ((select get_permitted_company_ids('{treasury}', 'write'))::uuid[]));
grant select, insert (company_id, bank_account_id, start_date, end_date, line_count), delete
  on statement_imports to workforce_app;
call enable_audit('statement_imports');

create table statement_lines (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  import_id uuid not null,
  bank_account_id uuid not null,
  date date not null,
  -- Negative for a charge.
  amount numeric(14, 2) not null check (amount <> 0),
  -- The bank's balance after the line. Null if the file does not determine it.
  balance numeric(24, 2),
  -- Banorte's sequence number.
  movement_number text,
  description text not null,
  details text,
  status text not null default 'pending' check (status in ('pending', 'matched', 'ignored')),
  -- What the user confirmed. Only `transaction` recorded nothing.
  match_kind text check (match_kind in ('transaction', 'disbursement', 'payment', 'fee', 'transfer')),
  transaction_id uuid,
  primary key (company_id, id),
  unique (transaction_id, company_id),
  foreign key (company_id, import_id) references statement_imports on delete cascade,
  foreign key (company_id, bank_account_id) references bank_accounts,
  foreign key (company_id, transaction_id) references bank_transactions,
  check ((status = 'matched') = (transaction_id is not null)),
  check ((status = 'matched') = (match_kind is not null))
);
create index on statement_lines (bank_account_id, company_id, date, sequence_number);
create index on statement_lines (bank_account_id, company_id, date, sequence_number)
  where status = 'pending';
create index on statement_lines (import_id, company_id);

alter table statement_lines enable row level security;
create policy select_by_level on statement_lines for select
  using (company_id = any ((select get_permitted_company_ids('{treasury,cfo}', 'read'))::uuid[]));
create policy manage_by_level on statement_lines
  using (company_id = any ((select get_permitted_company_ids('{treasury}', 'write'))::uuid[]));
grant select, update (status, match_kind, transaction_id), insert (
  company_id, import_id, bank_account_id, date, amount, balance, movement_number, description, details
) on statement_lines to workforce_app;
call enable_audit('statement_lines');

create trigger reject_change before delete on statement_lines
  for each row when (old.status = 'matched') execute function reject_change();

create function unmatch_reversed_transaction() returns trigger
language plpgsql as $$
begin
  update statement_lines
  set (status, match_kind, transaction_id) = ('pending', null, null)
  where (transaction_id, company_id) = (new.reversed_transaction_id, new.company_id);
  return null;
end $$;

create trigger unmatch_reversed_transaction after insert on bank_transactions
  for each row when (new.reversed_transaction_id is not null)
  execute function unmatch_reversed_transaction();
