-- A payslip is a line of an approved or closed period.

-- The dates and employer of those periods, without their totals, for employees and payroll. An
-- employee gets no settlement but their own.
create function get_payslip_periods() returns table (
  company_id uuid, id uuid, kind text, frequency text, start_date date, end_date date, payment_date date,
  employer_name text, employer_rfc text
)
language sql stable security definer set search_path = public, pg_temp rows 50 as $$
  select company_id, id, kind, frequency, start_date, end_date, payment_date, employer_name, employer_rfc
  from payroll_periods
  where status in ('approved', 'closed')
    and company_id = any (
      array(select company_id from get_own_employees())
      || (select get_permitted_company_ids('{payroll}', 'read'))
    )
    and (
      employee_id is null
      or (company_id, employee_id) in (select * from get_own_employees())
      or company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[])
    )
$$;

create view payslip_periods with (security_invoker) as select * from get_payslip_periods();
grant select on payslip_periods to workforce_app;

create policy select_own_payslips on payroll_lines for select using (
  (company_id, employee_id) in (select * from get_own_employees())
  and (company_id, period_id) in (select company_id, id from payslip_periods)
);
