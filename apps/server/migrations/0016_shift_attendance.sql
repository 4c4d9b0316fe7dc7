-- Manual adjustments, and the one definition of a shift's result.

create table attendance_adjustments (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  shift_id uuid not null,
  employee_id uuid not null,
  type text not null check (type in ('worked', 'excused', 'absent', 'checkInAccepted')),
  check_in_at timestamptz,
  check_out_at timestamptz,
  -- The mock-location check-in that this row accepts.
  check_in_id uuid,
  reason text not null,
  -- Not a foreign key, and with the name: the record outlives the author's account and access.
  author_id uuid not null default get_current_user_id(),
  author_name text not null,
  created_at timestamptz not null default get_current_time(),
  primary key (company_id, id),
  unique (company_id, check_in_id),
  foreign key (company_id, shift_id) references shifts,
  foreign key (company_id, employee_id) references employees,
  foreign key (company_id, check_in_id) references check_ins,
  check ((type = 'worked') = (check_in_at is not null)),
  check (check_out_at is null or (type = 'worked' and check_out_at > check_in_at)),
  check ((type = 'checkInAccepted') = (check_in_id is not null))
);
create index on attendance_adjustments (company_id, shift_id, sequence_number);

alter table attendance_adjustments enable row level security;
create policy select_by_level_or_own on attendance_adjustments for select using (
  company_id = any ((select get_permitted_company_ids('{attendance,payroll}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
create policy insert_by_level on attendance_adjustments for insert with check (
  company_id = any ((select get_permitted_company_ids('{attendance}', 'write'))::uuid[])
  and author_id = (select get_current_user_id())
);
grant select, insert on attendance_adjustments to workforce_app;
call enable_audit('attendance_adjustments');

create trigger reject_change before update or delete or truncate on attendance_adjustments
  for each statement execute function reject_change();

-- A mock-location check-in counts only once a supervisor has accepted it.
create view reviewed_check_ins with (security_invoker) as
select
  *,
  not is_mocked or exists (
    select from attendance_adjustments
    where company_id = check_ins.company_id and check_in_id = check_ins.id
  ) as is_counted
from check_ins;
grant select on reviewed_check_ins to workforce_app;

create function get_late_tolerance() returns interval
language sql immutable
return interval '15 minutes';

-- Each shift with its result. The latest adjustment overrides the check-ins. An `absent` one voids
-- those dated before it, also one that is uploaded later.
create view shift_attendance with (security_invoker) as
select
  *,
  status = 'excused' as is_excused,
  status = 'absent' as is_absent
from (
  select
    shifts.*,
    arrival.at as check_in_at,
    coalesce(adjustment.check_out_at, (
      select case when kind = 'out' then at end
      from reviewed_check_ins
      where company_id = shifts.company_id and shift_id = shifts.id and is_counted
        and (at <= adjustment.voids_until) is not true
      order by at desc, kind desc
      limit 1
    )) as check_out_at,
    adjustment.type is not null as is_adjusted,
    case
      when adjustment.type = 'excused' then 'excused'
      when arrival.at - starts_at > get_late_tolerance() then 'late'
      when arrival.at is not null then 'present'
      when ends_at <= (select get_current_time()) then 'absent'
      when starts_at <= (select get_current_time()) then 'missing'
      else 'scheduled'
    end as status
  from shifts
  left join lateral (
    select type, check_in_at, check_out_at, case when type = 'absent' then created_at end as voids_until
    from attendance_adjustments
    where company_id = shifts.company_id and shift_id = shifts.id and type <> 'checkInAccepted'
    order by sequence_number desc
    limit 1
  ) as adjustment on true
  left join lateral (
    select at
    from reviewed_check_ins
    where company_id = shifts.company_id and shift_id = shifts.id and is_counted and kind = 'in'
      and (at <= adjustment.voids_until) is not true
    order by at
    limit 1
  ) as first_check_in on true
  cross join lateral (select coalesce(adjustment.check_in_at, first_check_in.at) as at) as arrival
) as results;
grant select on shift_attendance to workforce_app;
