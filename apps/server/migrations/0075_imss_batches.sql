-- What has been filed with IMSS. What is due is derived from the employees' records, and not stored.

-- A company without a row has the default settings.
create table imss_settings (
  company_id uuid primary key references companies,
  id uuid not null generated always as (company_id) stored,
  -- Movements dated before it count as filed.
  start_date date not null,
  sua_record_length integer not null check (sua_record_length in (164, 168))
);

alter table imss_settings enable row level security;
create policy select_by_level on imss_settings for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on imss_settings
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (start_date, sua_record_length) on imss_settings to workforce_app;
call enable_audit('imss_settings');

-- One IDSE file, or movements that were filed by other means.
create table imss_batches (
  company_id uuid not null,
  id uuid not null,
  -- Of two movements for one day, that of the later batch stands.
  sequence_number integer generated always as identity,
  registration_id uuid not null,
  type text not null check (type in ('hire', 'salaryChange', 'termination', 'cancellation')),
  -- For the file's control record. Null if the movements were filed by other means.
  guide_number text,
  created_date date not null,
  -- Null until the clerk confirms the filing.
  filed_date date,
  primary key (company_id, id),
  foreign key (company_id, registration_id) references employer_registrations,
  check (guide_number is not null or filed_date is not null)
);
create index on imss_batches (company_id, sequence_number);

alter table imss_batches enable row level security;
create policy select_by_level on imss_batches for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on imss_batches
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (filed_date), delete on imss_batches to workforce_app;
call enable_audit('imss_batches');

create table imss_movements (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  batch_id uuid not null,
  position integer not null,
  employee_id uuid not null,
  -- For a termination, the last insured day.
  date date not null,
  reason text not null,
  sbc numeric(14, 2),
  -- The file's line, so that it can be downloaded again unchanged.
  record text,
  is_rejected boolean not null default false,
  primary key (company_id, id),
  unique (company_id, batch_id, position),
  foreign key (company_id, batch_id) references imss_batches on delete cascade,
  foreign key (company_id, employee_id) references employees
);
create index on imss_movements (company_id, employee_id);

alter table imss_movements enable row level security;
create policy select_by_level on imss_movements for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on imss_movements
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (is_rejected) on imss_movements to workforce_app;
call enable_audit('imss_movements', is_calculated => true);
