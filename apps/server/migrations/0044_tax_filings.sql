-- The obligations that a company has filed, and the settings of its calendar.

-- A company without a row has the default settings.
create table compliance_settings (
  company_id uuid not null references companies,
  id uuid not null generated always as (company_id) stored,
  start_date date not null,
  disabled_kinds text[] not null,
  -- Null for a company that is not a REPSE provider.
  repse_start_date date,
  uses_sixth_digit boolean not null,
  added_holidays date[] not null,
  state text,
  -- Null means the default.
  isn_due_day integer check (isn_due_day between 1 and 31),
  primary key (company_id, id)
);

alter table compliance_settings enable row level security;
create policy select_by_level on compliance_settings for select
  using (company_id = any ((select get_permitted_company_ids('{invoices,cfo}', 'read'))::uuid[]));
create policy manage_by_level on compliance_settings
  using (company_id = any ((select get_permitted_company_ids('{invoices}', 'write'))::uuid[]));
grant select, insert, update (
  start_date, disabled_kinds, repse_start_date, uses_sixth_digit, added_holidays, state, isn_due_day
) on compliance_settings to workforce_app;
call enable_audit('compliance_settings');

-- Obligations are computed. `kind` and `period_start` identify the one that was filed.
create table tax_filings (
  company_id uuid not null references companies,
  id uuid not null,
  kind text not null check (kind in (
    'federalTaxes', 'diot', 'imss', 'rcvAndInfonavit', 'isn', 'icsoe', 'sisub', 'workRiskPremium',
    'annualReturn', 'ptu', 'aguinaldo'
  )),
  period_start date not null,
  filed_date date not null check (filed_date >= period_start),
  amount numeric(14, 2) check (amount >= 0),
  reference text,
  author_name text default get_current_user_name(),
  -- The receipt.
  file_key text check (starts_with(file_key, company_id || '/taxFilings/')),
  mime text,
  uploaded_at timestamptz,
  primary key (company_id, id),
  unique (company_id, kind, period_start),
  check (num_nulls(file_key, mime, uploaded_at) in (0, 3))
);

alter table tax_filings enable row level security;
create policy select_by_level on tax_filings for select
  using (company_id = any ((select get_permitted_company_ids('{invoices,cfo}', 'read'))::uuid[]));
create policy manage_by_level on tax_filings
  using (company_id = any ((select get_permitted_company_ids('{invoices}', 'write'))::uuid[]));
grant select, delete,
  insert (company_id, id, kind, period_start, filed_date, amount, reference),
  update (filed_date, amount, reference, file_key, mime, uploaded_at)
  on tax_filings to workforce_app;
call enable_audit('tax_filings');

create trigger enqueue_file_deletion after update of file_key or delete on tax_filings
  for each row when (old.file_key is not null) execute function enqueue_file_deletion();
