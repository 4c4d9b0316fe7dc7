-- Manual adjustments, and the one definition of a shift's result.

create table attendance_adjustments (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  -- Without a shift, it gives both times of the unscheduled work on `date`, at `plant_id`.
  shift_id uuid,
  date date,
  plant_id uuid,
  employee_id uuid not null,
  correction_request_id uuid,
  type text not null check (type in ('worked', 'excused', 'absent')),
  check_in_at timestamptz,
  check_out_at timestamptz,
  reason text not null,
  -- Not a foreign key, and with the name: the record outlives the author's account and access.
  author_id uuid not null default get_current_user_id(),
  author_name text not null default get_current_user_name(),
  created_at timestamptz not null default get_current_time(),
  primary key (company_id, id),
  foreign key (company_id, shift_id) references shifts,
  foreign key (company_id, employee_id) references employees,
  foreign key (company_id, plant_id) references plants,
  check (num_nulls(date, plant_id) = case when shift_id is null then 0 else 2 end),
  check (shift_id is not null or check_out_at is not null),
  check ((type = 'worked') = (check_in_at is not null)),
  check (check_out_at is null or (type = 'worked' and check_out_at > check_in_at))
);
create index on attendance_adjustments (company_id, shift_id, sequence_number);
create index on attendance_adjustments (company_id, employee_id, date) where shift_id is null;
create index on attendance_adjustments (company_id, date) where shift_id is null;

alter table attendance_adjustments enable row level security;
create policy select_by_level_or_own on attendance_adjustments for select using (
  company_id = any ((select get_permitted_company_ids('{attendance,payroll}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
create policy insert_by_level on attendance_adjustments for insert with check (
  company_id = any ((select get_permitted_company_ids('{attendance}', 'write'))::uuid[])
  and author_id = (select get_current_user_id())
  and (company_id, employee_id) not in (select * from get_supervised_own_employees())
);
grant select, insert on attendance_adjustments to workforce_app;
call enable_audit('attendance_adjustments');

create trigger reject_change before update or delete or truncate on attendance_adjustments
  for each statement execute function reject_change();

create function get_late_tolerance() returns interval
language sql immutable
return interval '15 minutes';

-- The whole minutes from `period_start` to `period_end` that lie between an `out` and the next `in`.
create function count_away_minutes(
  target_company_id uuid, target_shift_id uuid, period_start timestamptz, period_end timestamptz
) returns integer
language plpgsql stable as $$
begin
  return (
    select date_part('epoch', coalesce(sum(greatest(
      date_trunc('minute', least(next_at, period_end)) - date_trunc('minute', greatest(at, period_start)),
      '0'
    )), '0')) / 60
    from (
      select kind, at, lead(kind) over by_time as next_kind, lead(at) over by_time as next_at
      from reviewed_check_ins
      where company_id = target_company_id and shift_id = target_shift_id and is_counted
      window by_time as (order by at, kind)
    ) as records
    where kind = 'out' and next_kind = 'in'
  );
end $$;

-- Each shift with its result. The latest adjustment overrides the check-ins. An `absent` one voids
-- those dated before it, also one that is uploaded later.
create view shift_attendance with (security_invoker) as
select
  shifts.*,
  arrival.at as check_in_at,
  coalesce(adjustment.check_out_at, records.check_out_at) as check_out_at,
  case
    -- An adjusted check-in can stand for a first `in` that is missing.
    when records.in_count + num_nonnulls(adjustment.check_in_at) > 1
      and (adjustment.check_out_at is null or adjustment.is_requested)
    then count_away_minutes(shifts.company_id, shifts.id, greatest(starts_at, arrival.at), ends_at)
    else 0
  end as away_minutes,
  adjustment.type is not null as is_adjusted,
  case
    when adjustment.type = 'excused' then 'excused'
    when arrival.at - starts_at > get_late_tolerance() then 'late'
    when arrival.at is not null then 'present'
    when (
      select true from leaves
      where company_id = shifts.company_id and employee_id = shifts.employee_id
        -- The subtraction keeps the planner off the index of every employee's `start_date`.
        and status = 'approved' and end_date >= shifts.date and shifts.date - start_date >= 0
      limit 1
    ) then 'leave'
    when ends_at <= (select get_current_time()) then 'absent'
    when starts_at <= (select get_current_time()) then 'missing'
    else 'scheduled'
  end as status
from shifts
left join lateral (
  select
    type, check_in_at, check_out_at, case when type = 'absent' then created_at end as voids_until,
    -- An employee's correction of the check-out keeps the time that they were away.
    correction_request_id is not null as is_requested
  from attendance_adjustments
  where company_id = shifts.company_id and shift_id = shifts.id
  order by sequence_number desc
  limit 1
) as adjustment on true
left join lateral (
  select
    count(*) filter (where kind = 'in') as in_count,
    min(at) filter (where kind = 'in') as check_in_at,
    case when max(at) filter (where kind = 'out') = max(at) then max(at) end as check_out_at
  from reviewed_check_ins
  where company_id = shifts.company_id and shift_id = shifts.id and is_counted
    and (at <= adjustment.voids_until) is not true
) as records on true
cross join lateral (select coalesce(adjustment.check_in_at, records.check_in_at) as at) as arrival;
grant select on shift_attendance to workforce_app;
