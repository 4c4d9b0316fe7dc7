-- The part of an employee's record that only employees, payroll and that employee may read.

-- One row for every employee, under the employee's id.
create table employee_identities (
  company_id uuid not null,
  id uuid not null,
  curp text check (char_length(curp) = 18),
  rfc text check (char_length(rfc) in (12, 13)),
  nss text check (char_length(nss) = 11),
  clabe text check (char_length(clabe) = 18),
  -- The credit's number. Nothing is withheld until the type and value are set too.
  infonavit_credit text,
  infonavit_credit_type text
    check (infonavit_credit_type in ('percentage', 'fixedFee', 'umiFactor')),
  -- A percentage of the SBC (20 is 20%), pesos a month, or a multiple of the UMI.
  infonavit_credit_value numeric(12, 4) check (infonavit_credit_value > 0),
  -- The first day of withholding. Null means from the hire date.
  infonavit_start_date date,
  -- The first day without withholding.
  infonavit_suspension_date date,
  -- The `{ type, value, startDate, suspensionDate }` that apply before the start date, latest first.
  earlier_infonavit_notices jsonb not null default '[]',
  work_days_per_week integer not null default 6 check (work_days_per_week between 1 and 6),
  applies_subsidy boolean not null default true,
  primary key (company_id, id),
  unique (company_id, curp),
  unique (company_id, nss),
  foreign key (company_id, id) references employees on delete cascade,
  check ((infonavit_credit_type is null) = (infonavit_credit_value is null))
);

alter table employee_identities enable row level security;
create policy select_by_level_or_own on employee_identities for select using (
  company_id = any ((select get_permitted_company_ids('{employees,payroll}', 'read'))::uuid[])
  or (company_id, id) in (select * from get_own_employees())
);
create policy insert_by_level on employee_identities for insert
  with check (company_id = any ((select get_permitted_company_ids('{employees}', 'write'))::uuid[]));
create policy update_by_level on employee_identities for update
  using (company_id = any ((select get_permitted_company_ids('{employees}', 'write'))::uuid[]));
grant select, insert, update (
  curp, rfc, nss, clabe, infonavit_credit, infonavit_credit_type, infonavit_credit_value,
  infonavit_start_date, infonavit_suspension_date, work_days_per_week, applies_subsidy
) on employee_identities to workforce_app;
call enable_audit('employee_identities');

-- Other terms or another number with a later start date are a new notice, and the old ones still apply
-- before it. Any other change corrects the current notice, except a start after its suspension, which
-- resumes it.
create function keep_earlier_infonavit_notices() returns trigger
language plpgsql as $$
declare
  notices jsonb := old.earlier_infonavit_notices;
  is_new_credit constant boolean := new.infonavit_credit <> old.infonavit_credit
    and new.infonavit_start_date > coalesce(old.infonavit_start_date, '-infinity');
  old_credit constant jsonb :=
    case when is_new_credit then jsonb_build_object('creditNumber', old.infonavit_credit) else '{}' end;
begin
  if (old.infonavit_credit_type, old.infonavit_credit_value)
    <> (new.infonavit_credit_type, new.infonavit_credit_value)
    or new.infonavit_start_date >= old.infonavit_suspension_date
    or is_new_credit
  then
    notices := jsonb_build_object(
      'type', old.infonavit_credit_type,
      'value', old.infonavit_credit_value::text,
      'startDate', old.infonavit_start_date,
      'suspensionDate', old.infonavit_suspension_date
    ) || notices;
  end if;
  if new.infonavit_credit_type is null or new.infonavit_start_date >= new.infonavit_suspension_date then
    new.infonavit_suspension_date := null;
  end if;

  select coalesce(jsonb_agg(old_credit || notice order by position), '[]') into new.earlier_infonavit_notices
  from jsonb_array_elements(notices) with ordinality as elements (notice, position)
  where new.infonavit_credit_type is not null
    and coalesce((notice ->> 'startDate')::date, '-infinity') < new.infonavit_start_date;
  return new;
end $$;

create trigger keep_earlier_infonavit_notices before update on employee_identities
  for each row when (old.infonavit_credit_type is not null)
  execute function keep_earlier_infonavit_notices();

-- Only an employee who was converted from a candidate can be without a row.
create table employee_wages (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  valid_from date not null,
  daily_wage numeric(14, 2) not null check (daily_wage > 0),
  primary key (company_id, id),
  unique (company_id, employee_id, valid_from),
  foreign key (company_id, employee_id) references employees on delete cascade
);

alter table employee_wages enable row level security;
create policy select_by_level_or_own on employee_wages for select using (
  company_id = any ((select get_permitted_company_ids('{employees,payroll}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
create policy insert_by_level on employee_wages for insert
  with check (company_id = any ((select get_permitted_company_ids('{employees}', 'write'))::uuid[]));
create policy update_by_level on employee_wages for update
  using (company_id = any ((select get_permitted_company_ids('{employees}', 'write'))::uuid[]));
create policy delete_by_level on employee_wages for delete
  using (company_id = any ((select get_permitted_company_ids('{employees}', 'write'))::uuid[]));
grant select, insert, update (valid_from, daily_wage), delete on employee_wages to workforce_app;
call enable_audit('employee_wages');

-- The latest row with `valid_from <= wage_date`, or else the earliest row. The planner inlines it
-- in a lateral join.
create function get_wage_on_date(wage_company_id uuid, wage_employee_id uuid, wage_date date)
returns setof employee_wages
language sql stable as $$
  select *
  from employee_wages
  where company_id = wage_company_id and employee_id = wage_employee_id
  order by valid_from > wage_date, abs(valid_from - wage_date)
  limit 1
$$;
