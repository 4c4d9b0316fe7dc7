-- The lines of imported bank statements.

create table statement_lines (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  bank_account_id uuid not null,
  date date not null,
  -- Negative for a charge.
  amount numeric(14, 2) not null,
  description text not null,
  primary key (company_id, id),
  foreign key (company_id, bank_account_id) references bank_accounts
);

alter table statement_lines enable row level security;
create policy select_by_level on statement_lines for select
  using (company_id = any ((select get_permitted_company_ids('{treasury}', 'read'))::uuid[]));
create policy manage_by_level on statement_lines
  using (company_id = any ((select get_permitted_company_ids('{treasury}', 'write'))::uuid[]));
grant select, insert on statement_lines to workforce_app;
call enable_audit('statement_lines');
