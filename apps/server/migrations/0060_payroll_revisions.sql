-- Keeps `payroll_changes` in step with the approval and the reopening of a period.

-- True until every shift of the period has ended and could be checked out of.
create function has_unfinished_days(period payroll_periods) returns boolean
language sql stable
return (period).end_date + 2 > get_company_date((period).company_id);

-- Runs in the snapshot from which the approval calculated, so it deletes only what that has seen.
create function settle_payroll_changes() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.kind not in ('ordinary', 'settlement', 'supplement') then
    return null;
  end if;

  delete from payroll_changes where company_id = new.company_id and period_id = new.id;
  delete from payroll_changes as change
  where company_id = new.company_id
    and period_id = any (array(
      select id from payroll_periods as period
      where company_id = new.company_id and status in ('approved', 'closed')
        and not has_unfinished_days(period)
    ))
    -- The adjustment may be on a line of an earlier open period, which can still be deleted.
    and array[new.id] = array(
      select period_id from payroll_lines
      where (company_id, employee_id) = (change.company_id, change.employee_id)
        -- The subquery hides the period from the planner, which may expect it to have one line.
        and (period_id = (select new.id) or revisions <> '[]' and period_id = any (array(
          select id from payroll_periods where company_id = new.company_id and status = 'calculated'
        )))
    );

  if new.kind = 'ordinary' and (new.attendance_cutoff_date < new.end_date or has_unfinished_days(new)) then
    insert into payroll_changes (company_id, period_id, employee_id)
    select company_id, period_id, employee_id from payroll_lines
    where company_id = new.company_id and period_id = new.id;
  end if;
  return null;
end $$;

create trigger settle_payroll_changes after update of status on payroll_periods
  for each row when (old.status = 'calculated' and new.status = 'approved')
  execute function settle_payroll_changes();

-- Calculated again, a reopened period would pay what a later one has already adjusted.
create function restore_payroll_changes() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if exists (
    select from payroll_lines
    where company_id = new.company_id
      and revisions @> jsonb_build_array(jsonb_build_object('periodId', new.id))
      and period_id = any (array(
        select id from payroll_periods
        where company_id = new.company_id and status in ('approved', 'closed')
      ))
  ) then
    raise exception 'PERIOD_ALREADY_ADJUSTED'
      using detail = format('an approved period has an adjustment for period %s', new.id);
  end if;

  insert into payroll_changes (company_id, period_id, employee_id)
  select company_id, (revision ->> 'periodId')::uuid, employee_id
  from payroll_lines, jsonb_array_elements(revisions) as revision
  where company_id = new.company_id and period_id = new.id
    -- A supplement always revises its settlement, and no other period does.
    and (revision ->> 'periodId')::uuid = any (array(
      select id from payroll_periods where company_id = new.company_id and kind = 'ordinary'
    ))
  on conflict do nothing;
  return null;
end $$;

create trigger restore_payroll_changes after update of status on payroll_periods
  for each row when (old.status = 'approved' and new.status = 'calculated')
  execute function restore_payroll_changes();
