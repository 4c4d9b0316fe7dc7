-- Payroll periods. They hold the company's totals, so employees never read this table.

create table payroll_periods (
  company_id uuid not null references companies,
  id uuid not null,
  kind text not null default 'ordinary'
    check (kind in ('ordinary', 'aguinaldo', 'ptu', 'settlement', 'supplement')),
  pay_group_id uuid check (pay_group_id is not null or kind <> 'ordinary'),
  -- That of the group when the period was created.
  frequency text,
  employee_id uuid check ((employee_id is not null) = (kind in ('settlement', 'supplement'))),
  start_date date not null,
  end_date date not null,
  payment_date date not null,
  -- The period pays the wages from this day through `end_date`. Null if it pays none.
  wage_start_date date check (wage_start_date between start_date and end_date),
  -- The shifts of later dates are paid as scheduled.
  attendance_cutoff_date date check (attendance_cutoff_date between start_date - 1 and end_date),
  status text not null default 'draft' check (status in ('draft', 'calculated', 'approved', 'closed')),
  -- Sums and counts of the period's lines, written in the transaction that changes those.
  gross_total numeric(24, 2) not null default 0,
  imss_total numeric(24, 2) not null default 0,
  isr_total numeric(24, 2) not null default 0,
  infonavit_total numeric(24, 2) not null default 0,
  other_deductions_total numeric(24, 2) not null default 0,
  net_total numeric(24, 2) not null default 0,
  employer_cost_total numeric(24, 2) not null default 0,
  -- Parts of the employer cost, by which the cash forecast dates it.
  bimonthly_cost_total numeric(24, 2) not null default 0,
  retirement_total numeric(24, 2) not null default 0,
  state_tax_total numeric(24, 2) not null default 0,
  line_count integer not null default 0,
  entered_count integer not null default 0,
  shortfall_count integer not null default 0,
  below_minimum_wage_count integer not null default 0,
  expired_parameters jsonb not null default '[]',
  -- The parameters, settings and registrations from which the lines were calculated.
  rule_source jsonb,
  -- Why the period was reopened. Approval clears it, so the audit log also shows a repeated reason.
  reopen_reason text,
  -- Copied from the company on approval, for the payslips.
  employer_name text,
  employer_rfc text,
  primary key (company_id, id),
  foreign key (company_id, pay_group_id) references pay_groups,
  foreign key (company_id, employee_id) references employees,
  check (start_date <= end_date),
  check (kind <> 'ordinary' or wage_start_date is not distinct from start_date),
  exclude using gist (company_id with =, pay_group_id with =, daterange(start_date, end_date, '[]') with &&)
    where (kind = 'ordinary')
);
create index on payroll_periods (company_id, payment_date, start_date, id);
create index on payroll_periods (company_id, employee_id) where employee_id is not null;

alter table payroll_periods enable row level security;
create policy select_by_level on payroll_periods for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on payroll_periods
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
create policy finalize_as_approver on payroll_periods as restrictive for update
  using (
    status in ('draft', 'calculated')
    or company_id = any ((select get_permitted_company_ids('{payroll}', 'approve'))::uuid[])
  );
grant select, delete,
  insert (
    company_id, id, kind, pay_group_id, employee_id, start_date, end_date, payment_date,
    wage_start_date, attendance_cutoff_date, frequency
  ),
  update (
    status, payment_date, attendance_cutoff_date, gross_total, imss_total, isr_total, infonavit_total,
    other_deductions_total, net_total, employer_cost_total, line_count, entered_count,
    shortfall_count, below_minimum_wage_count, expired_parameters, rule_source, reopen_reason
  ),
  update (bimonthly_cost_total, retirement_total, state_tax_total)
  on payroll_periods to workforce_app;
call enable_audit('payroll_periods');

create function prepare_approval() returns trigger
language plpgsql as $$
begin
  select name, rfc into new.employer_name, new.employer_rfc
  from companies
  where id = new.company_id;
  new.reopen_reason := null;
  return new;
end $$;

create trigger prepare_approval before update on payroll_periods
  for each row when (old.status = 'calculated' and new.status = 'approved')
  execute function prepare_approval();

-- Closing or reopening an approved period is the only change to a final one.
create trigger reject_final_update before update on payroll_periods
  for each row when (
    old.status = 'closed'
    or old.status = 'approved' and to_jsonb(new) not in (
      to_jsonb(old) || '{"status": "closed"}',
      to_jsonb(old) || jsonb_build_object('status', 'calculated', 'reopen_reason', coalesce(new.reopen_reason, ''))
    )
  )
  execute function reject_change();

create trigger reject_final_delete before delete on payroll_periods
  for each row when (old.status in ('approved', 'closed'))
  execute function reject_change();

create function assert_periods_are_open() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  period payroll_periods;
begin
  -- The lock waits for an approval in progress, and holds one off until this write commits.
  for period in
    select *
    from payroll_periods
    where (company_id, id) in (select company_id, period_id from affected_rows)
    for share
  loop
    if period.status in ('approved', 'closed') then
      raise exception 'RECORD_IS_FINAL'
        using detail = format('payroll period %s is %s', period.id, period.status);
    end if;
  end loop;
  return null;
end $$;

-- Rejects writes to the rows of an approved or closed period. The table needs `period_id`.
create procedure protect_final_periods(protected_table regclass)
language plpgsql as $$
declare
  trigger_template constant text := 'create trigger reject_final_%2$s after %2$s on %1$s '
    'referencing %3$s table affected_rows for each statement execute function assert_periods_are_open()';
begin
  execute format(trigger_template, protected_table, 'insert', 'new');
  execute format(trigger_template, protected_table, 'update', 'new');
  execute format(trigger_template, protected_table, 'delete', 'old');
end $$;
