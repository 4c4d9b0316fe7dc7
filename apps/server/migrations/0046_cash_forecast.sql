-- Shows cfo the dates and totals of each payroll period, and no line. A draft's totals are zero.
create function list_payroll_totals(target_company_id uuid) returns table (
  id uuid, start date, "end" date, payment_date date, line_count integer, gross_total numeric,
  isr_total numeric, infonavit_total numeric, net_total numeric, payable_amount numeric,
  requested_amount numeric
)
language sql stable security definer set search_path = public, pg_temp as $$
  select
    id, start_date, end_date, period.payment_date, line_count, gross_total, isr_total,
    infonavit_total, period.net_total, coalesce(payable_amount, period.net_total), (
      select coalesce(sum(amount), 0) from disbursements
      where (company_id, payroll_period_id, status) = (period.company_id, period.id, 'requested')
    )
  from payroll_periods as period
  left join list_payroll_payables(target_company_id) using (id)
  where company_id = target_company_id
    and target_company_id = any (get_permitted_company_ids('{cfo}', 'read'))
$$;
