-- Termination and rehire. `employees` holds the dates of the latest employment.

-- Employments that ended before a rehire.
create table past_employments (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  hire_date date not null,
  termination_date date not null check (termination_date >= hire_date),
  termination_cause text not null,
  primary key (company_id, id),
  unique (company_id, employee_id, hire_date),
  foreign key (company_id, employee_id) references employees
);

alter table past_employments enable row level security;
create policy select_by_level_or_own on past_employments for select using (
  company_id = any ((select get_permitted_company_ids('{employees,payroll}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
create policy insert_by_level on past_employments for insert
  with check (company_id = any ((select get_permitted_company_ids('{employees}', 'write'))::uuid[]));
grant select, insert on past_employments to workforce_app;
call enable_audit('past_employments');

-- The last day of the employment before the latest, or -infinity without one.
create function get_previous_termination_date(employee employees) returns date
language sql stable
return (
  select coalesce(max(termination_date), '-infinity')
  from past_employments
  where company_id = (employee).company_id and employee_id = (employee).id
);

-- True after a termination date, until the next hire date.
create function is_terminated_on(employee employees, work_date date) returns boolean
language plpgsql stable as $$
begin
  if work_date >= employee.hire_date then
    return (employee.termination_date < work_date) is true;
  end if;

  return (
    select max(termination_date) < work_date
    from past_employments
    where company_id = employee.company_id and employee_id = employee.id and hire_date <= work_date
  ) is true;
end $$;

-- Moves an employment's first wage back with its hire date. Left in place, it would override a
-- later raise dated between the new hire date and the old one.
create function backdate_first_wage() returns trigger
language plpgsql as $$
begin
  update employee_wages
  set valid_from = new.hire_date
  where company_id = new.company_id and employee_id = new.id and valid_from > new.hire_date
    and valid_from = (
      select min(valid_from)
      from employee_wages
      where company_id = new.company_id and employee_id = new.id
        and valid_from > get_previous_termination_date(new)
    );
  return null;
end $$;

create trigger backdate_first_wage after update of hire_date on employees
  for each row when (new.hire_date < old.hire_date) execute function backdate_first_wage();

-- Check-ins and adjustments are final, so a shift that has one stays. Payroll ignores it.
create function delete_unrecorded_shifts(employee employees, dates daterange) returns void
language sql as $$
  delete from shifts
  where company_id = employee.company_id and employee_id = employee.id and date <@ dates
    and not exists (select from check_ins where company_id = shifts.company_id and shift_id = shifts.id)
    and not exists (
      select from attendance_adjustments where company_id = shifts.company_id and shift_id = shifts.id
    )
$$;
revoke execute on function delete_unrecorded_shifts from workforce_app;

create function delete_shifts_after_termination() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  last_worked_date date;
begin
  select max(date) into last_worked_date
  from shift_attendance
  where company_id = new.company_id and employee_id = new.id and date > new.termination_date
    and check_in_at is not null;
  if last_worked_date is not null then
    raise exception 'WORKED_AFTER_TERMINATION' using
      detail = format('employee %s worked on %s, after %s', new.id, last_worked_date, new.termination_date),
      hint = json_build_object('date', last_worked_date);
  end if;

  perform delete_unrecorded_shifts(new, daterange(new.termination_date, null, '()'));
  return null;
end $$;

create trigger delete_later_shifts after update of termination_date on employees
  for each row when (new.termination_date is not null)
  execute function delete_shifts_after_termination();

create function delete_shifts_before_hire() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform delete_unrecorded_shifts(
    new, daterange(least(get_company_date(new.company_id), new.hire_date), new.hire_date)
  );
  return null;
end $$;

-- For a start that is postponed, and not for a rehire. Past shifts stay, in case the date is a typo.
create trigger delete_earlier_shifts after update of hire_date on employees
  for each row when (new.hire_date > old.hire_date and old.status <> 'terminated')
  execute function delete_shifts_before_hire();

-- Deletes a record that was created by mistake. The foreign keys reject one with a history.
create function delete_onboarding_employee(target_company_id uuid, target_employee_id uuid)
returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  employee employees;
  period_ids uuid[];
begin
  select * into strict employee
  from employees
  where company_id = target_company_id and id = target_employee_id and status = 'onboarding'
    and company_id = any (get_permitted_company_ids('{employees}', 'write'));

  -- A calculation that includes the employee is void, so its period is a draft again.
  with reverted as (
    update payroll_periods
    set status = default, gross_total = default, imss_total = default, isr_total = default,
      infonavit_total = default, net_total = default, line_count = default, entered_count = default,
      shortfall_count = default, below_minimum_wage_count = default, expired_parameters = default
    where company_id = employee.company_id and status = 'calculated' and id in (
      select period_id from payroll_lines where company_id = employee.company_id and employee_id = employee.id
    )
    returning id
  )
  select array_agg(id) into period_ids from reverted;
  delete from payroll_lines where company_id = employee.company_id and period_id = any (period_ids);

  perform delete_unrecorded_shifts(employee, '(,)');
  delete from payroll_entered_values where company_id = employee.company_id and employee_id = employee.id;
  delete from invitations where company_id = employee.company_id and employee_id = employee.id;
  delete from employees where company_id = employee.company_id and id = employee.id;
exception when foreign_key_violation then
  raise exception 'EMPLOYEE_HAS_HISTORY' using
    detail = format('employee %s has attendance, a payslip or an earlier employment', target_employee_id);
end $$;
