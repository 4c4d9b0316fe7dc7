-- The figures of a Home card. `dashboard` alone grants these counts, and none of the rows behind them.

create function get_dashboard_figures(target_company_id uuid) returns table (
  active_headcount bigint, started_shift_count bigint, checked_in_count bigint,
  open_alert_count bigint, payroll_total numeric
)
language sql stable security definer set search_path = public, pg_temp rows 1 as $$
  select
    (select count(*) from employees where company_id = target_company_id and status = 'active'),
    attendance.started_shift_count,
    attendance.checked_in_count,
    (select count(*) from alerts where company_id = target_company_id and status = 'open'),
    case when id = any (get_permitted_company_ids('{payroll,cfo}', 'read')) then (
      select coalesce(sum(net_total), 0.00)
      from payroll_periods
      where company_id = target_company_id and kind = 'ordinary'
        and (get_current_time() at time zone time_zone)::date between start_date and end_date
    ) end
  from companies, (
    -- Today at each plant, and yesterday's shifts that are still in progress.
    select count(*), count(check_in_at)
    from plants
    cross join lateral (select (get_current_time() at time zone time_zone)::date) as today (date)
    join shift_attendance as shift on (shift.company_id, shift.plant_id) = (plants.company_id, plants.id)
    where plants.company_id = target_company_id
      and shift.date between today.date - 1 and today.date
      and starts_at <= (select get_current_time()) and shift.status <> 'leave'
      and (shift.date = today.date or ends_at > (select get_current_time()))
  ) as attendance (started_shift_count, checked_in_count)
  where id = target_company_id and id = any (get_permitted_company_ids('{dashboard}', 'read'))
$$;
