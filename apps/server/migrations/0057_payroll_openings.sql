-- What another system paid before the company started here, and entered variable wages.

-- One row for an employee, under the employee's id. Each sum runs through `as_of`.
create table payroll_openings (
  company_id uuid not null,
  id uuid not null,
  as_of date not null,
  year_gross numeric(14, 2) not null default 0,
  year_taxable numeric(14, 2) not null default 0,
  year_isr numeric(14, 2) not null default 0,
  year_subsidy numeric(14, 2) not null default 0,
  -- For PTU and the aguinaldo. Null if not given.
  year_wage_pay numeric(14, 2),
  -- Paid for the year, in the employment that is in progress.
  year_aguinaldo numeric(14, 2) not null default 0,
  year_absence_count integer not null default 0,
  exempt_vacation_premium numeric(14, 2) not null default 0,
  exempt_aguinaldo numeric(14, 2) not null default 0,
  exempt_ptu numeric(14, 2) not null default 0,
  exempt_welfare numeric(14, 2) not null default 0,
  exempt_savings_fund numeric(14, 2) not null default 0,
  month_taxable numeric(14, 2) not null default 0,
  month_isr numeric(14, 2) not null default 0,
  month_tax_days numeric not null default 0,
  month_subsidy numeric(14, 2) not null default 0,
  month_subsidy_applied numeric(14, 2) not null default 0,
  bimester_variable_pay numeric(14, 2) not null default 0,
  bimester_wage_days integer not null default 0,
  -- The SBC that IMSS has on record.
  registered_sbc numeric(14, 2),
  -- What the file gave, with its balances. A corrected file is compared with it.
  given_figures jsonb not null default '{}',
  -- What the import added for the cells that were empty.
  derived_figures jsonb not null default '{}',
  primary key (company_id, id),
  foreign key (company_id, id) references employees on delete cascade
);

alter table payroll_openings enable row level security;
create policy select_by_level on payroll_openings for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on payroll_openings
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update, delete on payroll_openings to workforce_app;
call enable_audit('payroll_openings');

-- The last `as_of` of sums that do not include `period`: the day on which the period before is paid.
create function get_latest_opening_date(period payroll_periods) returns date
language sql immutable
return period.start_date - 1 + greatest(period.payment_date - period.end_date, 0);

create function reject_opening_overlap() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  overlap record;
begin
  select line.employee_name, as_of into overlap
  from payroll_openings as opening, lateral (
    select employee_name from payroll_lines
    -- The subquery hides the new period from the planner, which would expect it to have one line.
    where (company_id, employee_id, period_id) = (new.company_id, opening.id, (select new.id))
    limit 1
  ) as line
  where opening.company_id = new.company_id and as_of > get_latest_opening_date(new)
  limit 1;
  if found then
    raise exception 'PERIOD_OVERLAPS_OPENING' using
      detail = format('opening figures as of %s include period %s', overlap.as_of, new.id),
      hint = json_build_object('employeeName', overlap.employee_name, 'date', overlap.as_of);
  end if;
  return null;
end $$;

create trigger reject_opening_overlap after update of status on payroll_periods
  for each row when (old.status = 'calculated' and new.status = 'approved' and new.kind = 'ordinary')
  execute function reject_opening_overlap();

-- Replaces the variable part of the SBC in one bimester, such as the expected one of a new hire.
create table variable_wages (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  bimester_start date not null,
  daily_amount numeric(14, 2) not null check (daily_amount >= 0),
  primary key (company_id, employee_id, bimester_start),
  foreign key (company_id, employee_id) references employees on delete cascade
);
create index on variable_wages (company_id, id);

alter table variable_wages enable row level security;
create policy select_by_level on variable_wages for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on variable_wages
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (daily_amount), delete on variable_wages to workforce_app;
call enable_audit('variable_wages');

create function get_previous_bimester(bimester_start date) returns daterange
language sql immutable
return daterange((bimester_start - interval '2 months')::date, bimester_start);

-- LSS art. 30-II: what gives the variable part of an employee's SBC in one bimester. Variable pay
-- belongs to the bimester in which it is paid. Null `counted_period_ids` means every period. The
-- planner inlines it.
create function get_variable_wage_source(
  target_company_id uuid, target_employee_id uuid, target_bimester_start date, counted_period_ids uuid[]
) returns table (entered_amount numeric, variable_pay numeric, wage_days bigint)
language sql stable as $$
  select
    (
      select daily_amount from variable_wages
      where company_id = target_company_id and employee_id = target_employee_id
        and bimester_start = target_bimester_start
    ),
    coalesce(sum(variable_pay), 0),
    coalesce(sum(wage_days), 0)
  from (
    select variable_pay, wage_days
    from payroll_lines
    -- `is true` keeps the planner off the primary key.
    where employee_id = target_employee_id and (company_id = target_company_id) is true
      and period_id = any (array(
        select id from payroll_periods
        where company_id = target_company_id and kind = 'ordinary'
          and payment_date <@ get_previous_bimester(target_bimester_start)
          and (id = any (counted_period_ids)) is not false
      ))
    union all
    select bimester_variable_pay, bimester_wage_days
    from payroll_openings
    where company_id = target_company_id and id = target_employee_id
      and as_of <@ get_previous_bimester(target_bimester_start)
  ) as amounts
$$;
