-- The legal parameters from which a payslip was calculated, for whoever can read its period's dates.
create function get_payslip_parameters(company_id uuid, period_id uuid) returns jsonb
language sql stable security definer set search_path = public, pg_temp as $$
  select rule_source -> 'entries'
  from payroll_periods
  where (payroll_periods.company_id, id) = ($1, $2)
    and ($1, $2) in (select visible.company_id, visible.id from get_payslip_periods() as visible)
$$;
