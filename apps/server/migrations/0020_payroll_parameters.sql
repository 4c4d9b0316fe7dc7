-- A company's own payroll parameters and settings. The legal values are built into the engine.

create table payroll_parameters (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  valid_from date not null,
  -- A decimal string, or the brackets of a tax table.
  value jsonb not null,
  primary key (company_id, id),
  unique (company_id, name, valid_from)
);

alter table payroll_parameters enable row level security;
create policy select_by_level on payroll_parameters for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
-- An employee's record shows the factor and the limits of their SBC.
create policy select_sbc_limits on payroll_parameters for select using (
  name in ('uma', 'minimumWageGeneral', 'minimumWageNorthernBorder', 'aguinaldoDays', 'vacationPremiumPercent')
  and company_id = any ((select get_permitted_company_ids('{employees}', 'read'))::uuid[])
);
create policy manage_by_level on payroll_parameters
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'approve'))::uuid[]));
grant select, insert, update (value), delete on payroll_parameters to workforce_app;
call enable_audit('payroll_parameters');

-- A company without a row has the default settings.
create table payroll_settings (
  company_id uuid primary key references companies,
  id uuid not null generated always as (company_id) stored,
  deducts_rest_day_share boolean not null
);

alter table payroll_settings enable row level security;
create policy select_by_level on payroll_settings for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on payroll_settings
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (deducts_rest_day_share) on payroll_settings to workforce_app;
call enable_audit('payroll_settings');
