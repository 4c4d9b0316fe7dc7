-- What Calculate writes for each employee, and what the clerk enters in its place.

-- A name-based (version 3) UUID. A draft has no stored lines, because it must list employees who
-- are added after it. Its lines have the ids that Calculate later stores.
create function get_payroll_line_id(period_id uuid, employee_id uuid) returns uuid
language sql immutable parallel safe
return overlay(
  overlay(md5(uuid_send(period_id) || uuid_send(employee_id)) placing '3' from 13) placing '8' from 17
)::uuid;

create table payroll_lines (
  company_id uuid not null,
  id uuid not null,
  period_id uuid not null,
  employee_id uuid not null,
  -- Copies, so that an approved payslip keeps what it showed.
  employee_name text not null,
  employee_number text not null,
  search_text text collate "C" not null,
  curp text,
  rfc text,
  nss text,
  hire_date date not null,
  registration_id uuid not null,
  employer_reg text not null,
  days_worked numeric not null,
  daily_wage numeric not null,
  other_earnings numeric(18, 2) not null,
  gross numeric(18, 2) not null,
  imss numeric(18, 2) not null,
  isr numeric(18, 2) not null,
  infonavit numeric(18, 2) not null,
  other_deductions numeric(18, 2) not null,
  net numeric(18, 2) not null check (net >= 0),
  shortfall numeric not null,
  sbc numeric(14, 2) not null,
  unmet_minimum_wage numeric(14, 2),
  exceeds_maximum boolean not null,
  -- The employee's other lines depend on these. `LineResult` describes them.
  taxable numeric(18, 2) not null,
  taxable_severance numeric(18, 2) not null,
  ordinary_isr numeric(18, 2) not null,
  tax_days numeric not null,
  subsidy numeric(18, 2) not null,
  net_subsidy_applied numeric(18, 2) not null,
  exempt_vacation_premium numeric(18, 2) not null,
  exempt_aguinaldo numeric(18, 2) not null,
  exempt_ptu numeric(18, 2) not null,
  exempt_welfare numeric(18, 2) not null,
  exempt_savings_fund numeric(18, 2) not null,
  variable_pay numeric(18, 2) not null,
  wage_days integer not null,
  absence_dates date[] not null,
  insured_bimesters date[] not null,
  time_pay jsonb not null,
  revisions jsonb not null,
  carried_debt numeric(18, 2) not null,
  entry_amounts jsonb not null,
  employer_cost numeric(18, 2) not null,
  employer_costs jsonb not null,
  project_days jsonb not null,
  entered jsonb not null,
  calculated jsonb not null,
  -- Not jsonb, which would reorder each item's facts.
  items json not null,
  -- With the period's `rule_source`, everything from which the line was calculated.
  input json not null,
  primary key (company_id, id),
  -- The included columns are those that later periods add up, so a sum reads none of the wide rows.
  unique (employee_id, period_id, company_id) include (
    exempt_vacation_premium, exempt_aguinaldo, exempt_ptu, exempt_welfare, exempt_savings_fund,
    variable_pay, wage_days
  ),
  foreign key (company_id, period_id) references payroll_periods on delete cascade,
  foreign key (company_id, employee_id) references employees,
  check (gross = round(days_worked * daily_wage, 2) + other_earnings),
  check (net = gross - imss - isr - infonavit - other_deductions)
) with (toast_tuple_target = 4000);
-- Neither index starts with the company, so a lookup can leave it out of its index conditions, and
-- thereby rule out the primary key. On a small table the planner cannot tell the three apart.
create index on payroll_lines (period_id, company_id, search_text, employee_id);

-- With the target above, a line fits in its row. Writing it takes a third of the time that the
-- default compression and a TOAST table do.
do $$
begin
  alter table payroll_lines alter items set compression lz4, alter input set compression lz4;
exception when feature_not_supported then
  null;
end $$;

alter table payroll_lines enable row level security;
create policy select_by_level on payroll_lines for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on payroll_lines
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update, delete on payroll_lines to workforce_app;
call enable_audit('payroll_lines', is_calculated => true);
call protect_final_periods('payroll_lines');

-- That check sees only an update's new rows, so a line must not leave its period.
create trigger reject_key_change before update of company_id, id, period_id, employee_id on payroll_lines
  for each row execute function reject_change();

-- Apart from the lines, so that they survive recalculation and the audit log records their values.
create table payroll_entered_values (
  company_id uuid not null,
  -- The line's id.
  id uuid not null generated always as (get_payroll_line_id(period_id, employee_id)) stored,
  period_id uuid not null,
  employee_id uuid not null,
  days_worked numeric check (days_worked >= 0),
  imss numeric(14, 2) check (imss >= 0),
  isr numeric(14, 2) check (isr >= 0),
  infonavit numeric(14, 2) check (infonavit >= 0),
  waives_adjustment boolean check (waives_adjustment),
  primary key (company_id, period_id, employee_id),
  foreign key (company_id, period_id) references payroll_periods on delete cascade,
  foreign key (company_id, employee_id) references employees
);

alter table payroll_entered_values enable row level security;
create policy select_by_level on payroll_entered_values for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on payroll_entered_values
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (days_worked, imss, isr, infonavit, waives_adjustment)
  on payroll_entered_values to workforce_app;
call enable_audit('payroll_entered_values');
call protect_final_periods('payroll_entered_values');
