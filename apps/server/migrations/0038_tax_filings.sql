-- The obligations that a company has filed, and the settings of its calendar.

-- A company without a row has the default settings.
create table compliance_settings (
  company_id uuid not null references companies,
  id uuid not null generated always as (company_id) stored,
  uses_sixth_digit boolean not null,
  primary key (company_id, id)
);

alter table compliance_settings enable row level security;
create policy select_by_level on compliance_settings for select
  using (company_id = any ((select get_permitted_company_ids('{invoices,cfo}', 'read'))::uuid[]));
create policy manage_by_level on compliance_settings
  using (company_id = any ((select get_permitted_company_ids('{invoices}', 'write'))::uuid[]));
grant select, insert, update (uses_sixth_digit) on compliance_settings to workforce_app;
call enable_audit('compliance_settings');

create table tax_filings (
  company_id uuid not null references companies,
  id uuid not null,
  obligation text not null,
  period_start date not null,
  filed_date date not null,
  -- The receipt.
  file_key text check (starts_with(file_key, company_id || '/taxFilings/')),
  mime text,
  uploaded_at timestamptz,
  primary key (company_id, id),
  unique (company_id, obligation, period_start),
  check (num_nulls(file_key, mime, uploaded_at) in (0, 3))
);

alter table tax_filings enable row level security;
create policy select_by_level on tax_filings for select
  using (company_id = any ((select get_permitted_company_ids('{invoices,cfo}', 'read'))::uuid[]));
create policy manage_by_level on tax_filings
  using (company_id = any ((select get_permitted_company_ids('{invoices}', 'write'))::uuid[]));
grant select, insert, update (file_key, mime, uploaded_at), delete on tax_filings to workforce_app;
call enable_audit('tax_filings');

create trigger enqueue_file_deletion after update of file_key or delete on tax_filings
  for each row when (old.file_key is not null) execute function enqueue_file_deletion();
