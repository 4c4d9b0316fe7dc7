-- The runs that generate shifts, the changes that request one, and the days that a run skips.

create table schedule_runs (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  status text not null default 'queued' check (status in ('queued', 'running', 'finished')),
  -- Such a run fills `employee_ids` when it starts.
  is_company_wide boolean not null default false,
  -- Emptied when the run finishes.
  employee_ids uuid[] not null default '{}',
  employee_count integer not null default 0,
  processed_count integer not null default 0,
  created_count integer not null default 0,
  deleted_count integer not null default 0,
  overlap_count integer not null default 0,
  requested_at timestamptz not null default get_current_time(),
  primary key (company_id, id)
);
create index on schedule_runs (company_id, sequence_number);

alter table schedule_runs enable row level security;
create policy select_by_level on schedule_runs for select
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'read'))::uuid[]));
create policy insert_by_level on schedule_runs for insert
  with check (company_id = any ((select get_permitted_company_ids('{attendance}', 'write'))::uuid[]));
grant select, insert (company_id, employee_ids) on schedule_runs to workforce_app;
call enable_audit('schedule_runs', is_calculated => true);

create function enqueue_schedule_run() returns trigger
language plpgsql as $$
begin
  perform enqueue_job('generateShifts', json_build_object('companyId', new.company_id));
  return null;
end $$;

create trigger enqueue_job after insert on schedule_runs
  for each row execute function enqueue_schedule_run();

-- The days on which an employee gets no generated shift. `manual`: a supervisor edited, moved or
-- deleted it. `overlap`: it would overlap another shift, which each run checks again.
create table schedule_exceptions (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  date date not null,
  reason text not null check (reason in ('manual', 'overlap')),
  -- For an overlap, the instant at which it begins.
  overlaps_at timestamptz,
  primary key (company_id, id),
  unique (company_id, employee_id, date),
  foreign key (company_id, employee_id) references employees on delete cascade
);
create index on schedule_exceptions (company_id, date, employee_id) where reason = 'overlap';

alter table schedule_exceptions enable row level security;
create policy select_by_level on schedule_exceptions for select
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'read'))::uuid[]));
grant select on schedule_exceptions to workforce_app;
call enable_audit('schedule_exceptions', is_calculated => true);

create function record_manual_shift_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if old.schedule_assignment_id is not null then
    insert into schedule_exceptions (company_id, employee_id, date, reason)
    values (old.company_id, old.employee_id, old.date, 'manual')
    on conflict (company_id, employee_id, date) do update set reason = 'manual';
  end if;

  -- The change may have removed the cause of an overlap.
  if exists (
    select from schedule_exceptions
    where company_id = old.company_id and employee_id = old.employee_id and reason = 'overlap'
      and date between old.date - 1 and old.date + 1
  ) then
    insert into schedule_runs (company_id, employee_ids) values (old.company_id, array[old.employee_id]);
  end if;

  if tg_op = 'DELETE' then
    return old;
  end if;
  new.schedule_assignment_id := null;
  return new;
end $$;

-- Jobs and definer functions run as the owner, so the deletes of a termination are not manual.
create trigger record_manual_change before update or delete on shifts
  for each row when (current_user = 'workforce_app') execute function record_manual_shift_change();

-- Two days of margin cover a night shift in progress, in any time zone.
create function list_current_assignments(target_company_id uuid) returns setof schedule_assignments
language sql stable as $$
  select * from schedule_assignments
  where company_id = target_company_id and (end_date < get_current_time()::date - 2) is not true
$$;

create function has_current_schedule(target_company_id uuid) returns boolean
language sql stable
return exists (select from list_current_assignments(target_company_id));

create function request_holiday_run() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into schedule_runs (company_id, is_company_wide)
  select distinct company_id, true from changed_rows where has_current_schedule(company_id);
  return null;
end $$;

create trigger request_run_on_insert after insert on holidays referencing new table changed_rows
  for each statement execute function request_holiday_run();
create trigger request_run_on_delete after delete on holidays referencing old table changed_rows
  for each statement execute function request_holiday_run();

-- A new employee with a project also gets a row in `project_assignments`.
create function request_project_change_run() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into schedule_runs (company_id, employee_ids)
  select company_id, array_agg(employee_id) from changed_rows
  group by company_id
  having has_current_schedule(company_id);
  return null;
end $$;

create trigger request_run_on_insert after insert on project_assignments
  referencing new table changed_rows for each statement execute function request_project_change_run();
create trigger request_run_on_update after update on project_assignments
  referencing new table changed_rows for each statement execute function request_project_change_run();
create trigger request_run_on_delete after delete on project_assignments
  referencing old table changed_rows for each statement execute function request_project_change_run();

create function request_employment_change_run() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into schedule_runs (company_id, employee_ids)
  select company_id, array_agg(id)
  from (
    select company_id, id, hire_date, termination_date from new_rows
    except
    select company_id, id, hire_date, termination_date from old_rows
  ) as changed_rows
  group by company_id
  having has_current_schedule(company_id);
  return null;
end $$;

create trigger request_run_on_update after update on employees
  referencing old table old_rows new table new_rows
  for each statement execute function request_employment_change_run();

-- A run has no user. Each of its statements is one routine entry with the ids, because the change
-- that caused it has its own entry, and a row for each deleted shift would outgrow the data.
create function audit_generated_shifts() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into audit_log (company_id, entity, entity_id, entity_ids, record_count, action, is_routine)
  select company_id, 'shifts', (array_agg(id))[1], array_agg(id), count(*), lower(tg_op), true
  from affected_rows
  group by company_id;

  perform track_change(company_id, 'shifts') from affected_rows group by company_id;
  return null;
end $$;

create or replace trigger audit_insert after insert on shifts referencing new table affected_rows
  for each statement when (get_current_user_id() is not null) execute function audit_row_ids();
create or replace trigger audit_delete after delete on shifts referencing old table affected_rows
  for each statement when (get_current_user_id() is not null) execute function audit_deleted_values();
create trigger log_generated_insert after insert on shifts referencing new table affected_rows
  for each statement when (get_current_user_id() is null) execute function audit_generated_shifts();
create trigger log_generated_delete after delete on shifts referencing old table affected_rows
  for each statement when (get_current_user_id() is null) execute function audit_generated_shifts();
