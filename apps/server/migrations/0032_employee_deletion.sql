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

  -- Waits for a calculation in progress.
  perform from payroll_periods
  where company_id = employee.company_id and status in ('draft', 'calculated') for no key update;

  -- A calculation that includes the employee is void, so its period is a draft again.
  with reverted as (
    update payroll_periods
    set status = default, gross_total = default, imss_total = default, isr_total = default,
      infonavit_total = default, other_deductions_total = default, net_total = default,
      employer_cost_total = default, rule_source = default, line_count = default, entered_count = default,
      bimonthly_cost_total = default, retirement_total = default, state_tax_total = default,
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
