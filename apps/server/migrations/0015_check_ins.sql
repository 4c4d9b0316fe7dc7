-- Check-ins, and the rule that assigns each one to a shift.

create table check_ins (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  plant_id uuid not null,
  -- Follows the schedule. Every other column is final.
  shift_id uuid,
  kind text not null check (kind in ('in', 'out')),
  at timestamptz not null,
  -- What the phone's clock read. Null unless the server corrected `at`.
  device_at timestamptz,
  is_clock_corrected boolean not null generated always as (device_at is not null) stored,
  received_at timestamptz not null default get_current_time(),
  source text not null default 'phone' check (source in ('phone', 'rollCall', 'timeClock')),
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  distance_m integer,
  is_mocked boolean not null default false,
  -- A mock location, a wrong clock, or an upload so late that the phone's time cannot be trusted.
  is_flagged boolean not null generated always as (
    is_mocked or device_at is not null or (source = 'phone' and received_at - at > '24 hours')
  ) stored,
  -- Who took the roll call or imported the file. Not a foreign key: the record outlives the account.
  recorded_by uuid,
  recorded_by_name text,
  primary key (company_id, id),
  foreign key (company_id, employee_id) references employees,
  foreign key (company_id, plant_id) references plants,
  foreign key (company_id, shift_id) references shifts,
  check (num_nulls(lat, lng, accuracy_m, distance_m) = case source when 'phone' then 0 else 4 end),
  check ((source = 'phone') = (recorded_by is null))
);
-- While the table is empty or the company is new, every index on `company_id` costs the planner the
-- same, and a wrong one makes a bulk write quadratic. The predicates limit each index to its own
-- queries: a comparison implies `is not null`, and a company-wide query states `source <> ''`.
create index on check_ins (company_id, shift_id, at, kind) include (id, employee_id, is_flagged, is_mocked)
  where shift_id is not null;
create index on check_ins (company_id, employee_id, at) where employee_id is not null;
create index on check_ins (company_id, at) where source <> '';
create index on check_ins (company_id, at, id) include (employee_id, plant_id) where is_flagged;
create index on check_ins (company_id, employee_id, at) where shift_id is null;
create unique index on check_ins (company_id, employee_id, at) where source = 'timeClock';
-- `shift_attendance` reads only the first index for the rows that a vacuum has visited. By default
-- that waits until the table has grown by a fifth, and payroll reads its latest rows.
alter table check_ins set (autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 20000);

alter table check_ins enable row level security;
create policy select_by_level_or_own on check_ins for select using (
  company_id = any ((select get_permitted_company_ids('{attendance,payroll}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
create policy insert_own on check_ins for insert
  with check ((company_id, employee_id) in (select * from get_own_employees()) and source = 'phone');
grant select, insert on check_ins to workforce_app;
call enable_audit('check_ins');

create trigger reject_change before delete or truncate or update of
  company_id, id, employee_id, plant_id, kind, at, device_at, received_at, source, lat, lng,
  accuracy_m, distance_m, is_mocked, recorded_by, recorded_by_name
  on check_ins for each statement execute function reject_change();

-- A supervisor's decision on a flagged check-in. The latest applies.
create table check_in_reviews (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  check_in_id uuid not null,
  employee_id uuid not null,
  is_accepted boolean not null,
  reason text not null,
  author_id uuid not null default get_current_user_id(),
  author_name text not null default get_current_user_name(),
  created_at timestamptz not null default get_current_time(),
  primary key (company_id, id),
  foreign key (company_id, check_in_id) references check_ins,
  foreign key (company_id, employee_id) references employees
);
create index on check_in_reviews (company_id, check_in_id, sequence_number) include (employee_id);

alter table check_in_reviews enable row level security;
create policy select_by_level_or_own on check_in_reviews for select using (
  company_id = any ((select get_permitted_company_ids('{attendance,payroll}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
create policy insert_by_level on check_in_reviews for insert with check (
  company_id = any ((select get_permitted_company_ids('{attendance}', 'write'))::uuid[])
  and author_id = (select get_current_user_id())
  and (company_id, employee_id) not in (select * from get_supervised_own_employees())
);
grant select, insert on check_in_reviews to workforce_app;
call enable_audit('check_in_reviews');

create trigger reject_change before update or delete or truncate on check_in_reviews
  for each statement execute function reject_change();

-- Until its review, a flagged check-in counts unless its location was a mock.
create view reviewed_check_ins with (security_invoker) as
select
  *,
  not is_flagged or coalesce((
    select is_accepted from check_in_reviews
    where company_id = check_ins.company_id and check_in_id = check_ins.id
    order by sequence_number desc
    limit 1
  ), not is_mocked) as is_counted
from check_ins;
grant select on reviewed_check_ins to workforce_app;

-- How long before its start, and after its end, a shift takes check-ins. The second limit covers a
-- doubled shift of 8 hours and the walk to the gate.
create function get_early_check_in_limit() returns interval
language sql immutable
return interval '4 hours';

create function get_late_check_out_limit() returns interval
language sql immutable
return interval '9 hours';

-- An `in` belongs to the unfinished shift with the nearest start, but to one in progress rather than
-- one that is over an hour away. An `out` belongs to the shift of the `in` just before it, or else to
-- the started shift with the nearest end. The conditions on `ends_at` are subtractions, which keeps
-- the planner off that column's index across companies.
create function find_check_in_shift_id(
  target_company_id uuid, target_employee_id uuid, target_kind text, target_at timestamptz
) returns uuid
language plpgsql stable as $$
declare
  -- Bounds the index scans: a shift lasts under 25 hours, also when the clocks go back.
  earliest_start constant timestamptz := target_at - get_late_check_out_limit() - interval '25 hours';
  latest_start constant timestamptz := target_at + get_early_check_in_limit();
  open_check_in_at timestamptz;
  open_shift_id uuid;
begin
  if target_kind = 'in' then
    return (
      select id from shifts
      where company_id = target_company_id and employee_id = target_employee_id
        and starts_at between earliest_start and latest_start and ends_at - target_at > '0'
      order by
        starts_at - target_at > '1 hour', greatest(starts_at - target_at, target_at - starts_at), starts_at
      limit 1
    );
  end if;

  select case when kind = 'in' then at end into open_check_in_at
  from check_ins
  where company_id = target_company_id and employee_id = target_employee_id and at < target_at
  order by at desc
  limit 1;
  open_shift_id := find_check_in_shift_id(target_company_id, target_employee_id, 'in', open_check_in_at);

  return (
    select id from shifts
    where company_id = target_company_id and employee_id = target_employee_id
      and starts_at between earliest_start and latest_start
      and target_at - ends_at <= get_late_check_out_limit()
      and (id = open_shift_id or starts_at <= target_at)
      and (open_check_in_at is null or ends_at - open_check_in_at > '0')
    order by id is distinct from open_shift_id, greatest(ends_at - target_at, target_at - ends_at)
    limit 1
  );
end $$;

-- The shift of the caller's next check-in, and the geofence that applies: that of the shift's
-- plant, or of `requested_plant_id` without a shift. The result holds until the transaction ends.
create function lock_check_in_target(
  target_company_id uuid, requested_plant_id uuid, target_kind text, target_at timestamptz
) returns table (
  employee_id uuid, is_terminated boolean, shift_id uuid, plant_id uuid,
  lat double precision, lng double precision, radius_m integer
)
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  employee employees;
  shift shifts;
begin
  -- Waits for a termination too, so the lock precedes reading the employee.
  perform pg_advisory_xact_lock_shared(get_schedule_lock_key(target_company_id));
  -- An import may hold this employee's alerts for a minute. The phone retries, without a connection held.
  perform set_config('lock_timeout', '3s', true);
  select * into employee
  from employees where company_id = target_company_id and user_id = get_current_user_id();
  if not found then
    return;
  end if;

  shift_id := find_check_in_shift_id(target_company_id, employee.id, target_kind, target_at);
  select * into shift from shifts where company_id = target_company_id and id = shift_id;

  return query
  select
    employee.id,
    is_terminated_on(employee, coalesce(shift.date, (target_at at time zone time_zone)::date)),
    shift_id, plants.id, plants.lat, plants.lng, plants.radius_m
  from plants
  where company_id = target_company_id and id = coalesce(shift.plant_id, requested_plant_id);
end $$;
