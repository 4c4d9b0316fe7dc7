-- Shows cfo the dates and totals of each payroll period, and no line. A draft's totals are zero.
create function list_payroll_totals(target_company_id uuid) returns table (
  id uuid, kind text, pay_group_id uuid, pay_group_name text, frequency text, has_members boolean,
  has_rates boolean, start date, "end" date, payment_date date, line_count integer,
  gross_total numeric, imss_total numeric, isr_total numeric, infonavit_total numeric,
  net_total numeric, employer_cost_total numeric, bimonthly_cost_total numeric,
  retirement_total numeric, state_tax_total numeric, payable_amount numeric, requested_amount numeric
)
language sql stable security definer set search_path = public, pg_temp as $$
  with groups as materialized (
    select id, name, exists (
      select from employees
      where company_id = target_company_id and status <> 'terminated' and pay_groups.id = coalesce((
        select pay_group_id from pay_group_members
        where (company_id, employee_id) = (employees.company_id, employees.id)
        order by valid_from desc
        limit 1
      ), target_company_id)
    ) as has_members
    from pay_groups
    where company_id = target_company_id
  )
  select
    period.id, period.kind, pay_group_id, groups.name, frequency, has_members is true,
    rule_source @? '$.registrations[*].rates[*]' is true, start_date, end_date, period.payment_date,
    line_count, gross_total, imss_total, isr_total, infonavit_total, period.net_total,
    employer_cost_total, bimonthly_cost_total, retirement_total, state_tax_total,
    coalesce(payable_amount, period.net_total), (
      select coalesce(sum(amount), 0) from disbursements
      where (company_id, payroll_period_id, status) = (period.company_id, period.id, 'requested')
    )
  from payroll_periods as period
  left join groups on groups.id = pay_group_id
  left join list_payroll_payables(target_company_id) as payable on payable.id = period.id
  where company_id = target_company_id
    and target_company_id = any (get_permitted_company_ids('{cfo}', 'read'))
$$;
