-- Keeps leave consistent with the employment, the schedule and the holidays.

create function end_leaves_at_termination() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform lock_leaves(new.company_id);

  update leaves
  set status = 'cancelled', cancelled_at = get_current_time()
  where company_id = new.company_id and employee_id = new.id
    and status in ('requested', 'approved') and start_date > new.termination_date;

  update leaves
  set end_date = new.termination_date, original_end_date = coalesce(original_end_date, end_date),
    counted_dates = array(select date from unnest(counted_dates) as date where date <= new.termination_date),
    shortened_at = get_current_time(), shortened_by_name = null, shortening_reason = null
  where company_id = new.company_id and employee_id = new.id
    and status in ('requested', 'approved') and end_date > new.termination_date;
  return null;
end $$;

-- Triggers fire in name order, so this takes `lock_leaves` before another one locks the shifts.
create trigger cancel_later_leaves after update of termination_date on employees
  for each row when (new.termination_date is not null) execute function end_leaves_at_termination();

-- Enqueues the job that counts the days from `first_date` through `last_date` again, and past ones
-- only with `includes_past`. A null `employee_ids` means every employee.
create function enqueue_leave_recount(
  target_company_id uuid, employee_ids uuid[], first_date date, last_date date,
  includes_past boolean default false
) returns void
language plpgsql as $$
declare
  first_open_date constant date :=
    case when includes_past then first_date else greatest(first_date, get_company_date(target_company_id)) end;
begin
  perform enqueue_job('recountLeaves', json_build_object(
    'companyId', target_company_id, 'leaveIds', array_agg(id),
    'startDate', first_open_date, 'endDate', last_date
  ))
  from leaves
  where company_id = target_company_id and type <> 'sick' and status in ('requested', 'approved')
    -- The lower bound limits the index scan: a leave lasts at most 366 days.
    and start_date between first_open_date - 366 and last_date and end_date >= first_open_date
    and first_open_date <= last_date
    and (employee_ids is null or employee_id in (select unnest(employee_ids)))
  having count(*) > 0;
end $$;
revoke execute on function enqueue_leave_recount from workforce_app;

create function recount_scheduled_leaves() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform enqueue_leave_recount(company_id, array_agg(employee_id), first_monday, last_monday + 6)
  from (
    select
      company_id, employee_id, date_trunc('week', min(date))::date as first_monday,
      date_trunc('week', max(date))::date as last_monday
    from changed_shifts
    group by company_id, employee_id
  ) as scheduled_employees
  group by company_id, first_monday, last_monday;
  return null;
end $$;

create trigger recount_leaves after insert on shifts referencing new table changed_shifts
  for each statement execute function recount_scheduled_leaves();

-- Only for the generator, which has no user. A supervisor who deletes the shift of someone on leave
-- does not return the day.
create trigger recount_unscheduled_leaves after delete on shifts referencing old table changed_shifts
  for each statement when (get_current_user_id() is null) execute function recount_scheduled_leaves();

create function recount_moved_shift_leaves() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform enqueue_leave_recount(new.company_id, array[new.employee_id], new.date, new.date);
  if old.employee_id = new.employee_id then
    perform enqueue_leave_recount(old.company_id, array[old.employee_id], old.date, old.date);
  end if;
  return null;
end $$;

create trigger recount_moved_leaves after update of date, employee_id on shifts
  for each row when (old.date <> new.date or old.employee_id <> new.employee_id)
  execute function recount_moved_shift_leaves();

create function recount_holiday_leaves() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  holiday constant holidays := coalesce(new, old);
begin
  perform lock_leaves(holiday.company_id);
  perform enqueue_leave_recount(holiday.company_id, null, holiday.date, holiday.date, includes_past => true);
  return null;
end $$;

create trigger recount_leaves after insert or delete on holidays
  for each row execute function recount_holiday_leaves();

create function recount_employee_leaves() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform enqueue_leave_recount(new.company_id, array[new.id], '1900-01-01', '2099-12-31');
  return null;
end $$;

create trigger recount_leaves after update of work_days_per_week on employee_identities
  for each row when (old.work_days_per_week <> new.work_days_per_week)
  execute function recount_employee_leaves();
