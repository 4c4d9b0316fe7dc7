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
      select coalesce(range_agg(group_dates), '{}')
      from (
        select pay_group_id, daterange(valid_from, lead(valid_from) over (order by valid_from))
        from (
          select employee.company_id, '-infinity'::date
          union all
          select pay_group_id, valid_from from pay_group_members
          where company_id = employee.company_id and employee_id = employee.id
        ) as memberships (pay_group_id, valid_from)
      ) as memberships (pay_group_id, group_dates)
      where pay_group_id = target_pay_group_id
    ) - (
      select coalesce(range_agg(daterange(wage_start_date, end_date, '[]')), '{}')
      from payroll_periods
      where company_id = employee.company_id and employee_id = employee.id
        and wage_start_date is not null
    ) end
$$;
