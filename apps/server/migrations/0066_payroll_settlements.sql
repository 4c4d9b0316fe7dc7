-- Final settlements. Each is a period whose `end_date` is the termination date of one employment.

create unique index on payroll_periods (company_id, employee_id, end_date) where kind = 'settlement';
create index on employees (company_id, termination_date) where termination_date is not null;

create table payroll_settlements (
  company_id uuid not null,
  id uuid not null generated always as (period_id) stored,
  period_id uuid not null,
  reason text not null check (reason in (
    'resignation', 'contractEnd', 'justifiedDismissal', 'unjustifiedDismissal', 'workerRescission',
    'closure', 'death'
  )),
  includes_service_indemnity boolean not null,
  separation_payment numeric(14, 2) check (separation_payment >= 0),
  -- What the period's wage days count for in the employee's pay calendar.
  wage_day_count integer not null check (wage_day_count >= 0),
  primary key (company_id, period_id),
  unique (company_id, id),
  foreign key (company_id, period_id) references payroll_periods on delete cascade
);

alter table payroll_settlements enable row level security;
create policy select_by_level on payroll_settlements for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on payroll_settlements
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (reason, includes_service_indemnity, separation_payment)
  on payroll_settlements to workforce_app;
call enable_audit('payroll_settlements');
call protect_final_periods('payroll_settlements');

-- Payroll needs this one fact, and cannot read contracts.
create function has_fixed_term_contract(target_company_id uuid, target_employee_id uuid, work_date date)
returns boolean
language sql stable security definer set search_path = public, pg_temp
return exists (
  select from contracts
  where (company_id, employee_id) = (target_company_id, target_employee_id)
    and company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[])
    and kind = 'fixed' and work_date between start_date and end_date
    and (start_date > termination_date) is not true
);

create function has_past_employment(target_company_id uuid, target_employee_id uuid, last_date date)
returns boolean
language sql stable
return exists (
  select from past_employments
  where (company_id, employee_id, termination_date) = (target_company_id, target_employee_id, last_date)
);

create function start_settlement() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  -- The lock keeps the termination from changing until the settlement is committed.
  latest_termination_date constant date := (
    select termination_date from employees where (company_id, id) = (new.company_id, new.employee_id) for share
  );
begin
  if latest_termination_date is distinct from new.end_date
    and not has_past_employment(new.company_id, new.employee_id, new.end_date)
  then
    raise exception 'TERMINATION_NOT_RECORDED'
      using detail = format('no employment of employee %s ends on %s', new.employee_id, new.end_date);
  end if;

  if new.wage_start_date is not null then
    perform record_payroll_change(new.company_id, new.employee_id, new.wage_start_date, new.end_date);
  end if;
  return null;
end $$;

create trigger start_settlement after insert on payroll_periods
  for each row when (new.kind = 'settlement') execute function start_settlement();

-- The ordinary periods that have left out the settlement's days owe them again.
create function release_settlement_days() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into payroll_changes (company_id, period_id, employee_id)
  select company_id, id, old.employee_id
  from list_revisable_periods(old.company_id, old.wage_start_date, old.end_date)
  on conflict do nothing;
  return null;
end $$;

create trigger release_settlement_days after delete on payroll_periods
  for each row when (old.kind = 'settlement' and old.wage_start_date is not null)
  execute function release_settlement_days();

-- A rehire also clears the termination, but has moved it to `past_employments`.
create function delete_obsolete_settlement() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  settlement payroll_periods;
begin
  if has_past_employment(old.company_id, old.id, old.termination_date) then
    return null;
  end if;

  select * into settlement from payroll_periods
  where (company_id, employee_id, end_date, kind) = (old.company_id, old.id, old.termination_date, 'settlement')
  for no key update;
  if settlement.status in ('approved', 'closed') then
    raise exception 'SETTLEMENT_IS_FINAL'
      using detail = format('the termination of employee %s has a final settlement', old.id);
  end if;

  delete from payroll_periods where (company_id, id) = (settlement.company_id, settlement.id);
  return null;
end $$;

create trigger delete_obsolete_settlement after update of termination_date, termination_cause on employees
  for each row when (
    old.termination_date is not null
    and (old.termination_date, old.termination_cause) is distinct from (new.termination_date, new.termination_cause)
  )
  execute function delete_obsolete_settlement();

-- A supplement follows a final settlement, whose termination therefore can no longer change.
create function assert_no_supplement() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if exists (
    select from payroll_periods
    where (company_id, employee_id, end_date, kind) = (new.company_id, new.employee_id, new.end_date, 'supplement')
  ) then
    raise exception 'SETTLEMENT_HAS_SUPPLEMENT' using detail = format('settlement %s has a supplement', new.id);
  end if;
  return null;
end $$;

create trigger assert_no_supplement after update of status on payroll_periods
  for each row when (new.kind = 'settlement' and old.status = 'approved' and new.status = 'calculated')
  execute function assert_no_supplement();
