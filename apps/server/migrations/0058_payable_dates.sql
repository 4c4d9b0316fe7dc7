-- The days whose wages a period pays to an employee.

-- The days of `employee` in `dates` that are in an employment. For a pay group, only those on which
-- the employee is in the group, and that no settlement pays. The planner inlines it in a lateral join.
create function get_payable_dates(employee employees, dates daterange, target_pay_group_id uuid)
returns table (payable_dates datemultirange)
language sql stable as $$
  select
    datemultirange(dates)
    * (
      select coalesce(range_agg(daterange(hire_date, termination_date, '[]')), '{}')
        + datemultirange(daterange(employee.hire_date, employee.termination_date, '[]'))
      from past_employments
      where company_id = employee.company_id and employee_id = employee.id
    )
    * case when target_pay_group_id is null then '{(,)}' else (
      select
        coalesce(range_agg(daterange(valid_from, (
          select min(valid_from) from pay_group_members
          where company_id = member.company_id and employee_id = member.employee_id
            and valid_from > member.valid_from
        ))) filter (where pay_group_id = target_pay_group_id), '{}')
        -- Until their first move, everyone is in the main group, which has the company's id.
        + case
          when target_pay_group_id = employee.company_id then datemultirange(daterange(null, min(valid_from)))
          else '{}'
        end
      from pay_group_members as member
      where company_id = employee.company_id and employee_id = employee.id
    ) - (
      select coalesce(range_agg(daterange(wage_start_date, end_date, '[]')), '{}')
      from payroll_periods
      where company_id = employee.company_id and employee_id = employee.id
        and wage_start_date is not null
    ) end
$$;
