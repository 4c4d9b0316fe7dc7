-- Vacation, paid and unpaid leave, IMSS sick leave, and adjustments to the vacation balance.

-- The caller's employee records on which someone else decides: all, unless the caller is the owner.
create function get_supervised_own_employees() returns table (company_id uuid, employee_id uuid)
language plpgsql stable security definer set search_path = public, pg_temp rows 1 as $$
begin
  return query
  select employees.company_id, employees.id
  from employees
  join members on (members.company_id, members.user_id) = (employees.company_id, employees.user_id)
  where employees.user_id = get_current_user_id() and not is_owner;
end $$;

create table leaves (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  type text not null check (type in ('vacation', 'paid', 'unpaid', 'sick')),
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  -- The days that count for the balance and the pay: every day of a sick leave, and the working
  -- days of the others.
  counted_dates date[] not null,
  status text not null default 'requested'
    check (status in ('requested', 'approved', 'rejected', 'cancelled')),
  note text,
  sick_leave_kind text check (sick_leave_kind in ('illness', 'workRisk', 'maternity')),
  certificate_folio text,
  file_key text check (starts_with(file_key, company_id || '/leaves/')),
  mime text,
  uploaded_at timestamptz,
  -- Not a foreign key: the record outlives the account.
  requested_by uuid default get_current_user_id(),
  requested_by_name text default get_current_user_name(),
  requested_at timestamptz not null default get_current_time(),
  decided_by_name text,
  decided_at timestamptz,
  rejection_reason text,
  -- This and `shortened_by_name` are null when the employee's termination made the change.
  cancelled_by_name text,
  cancelled_at timestamptz,
  cancellation_reason text,
  original_end_date date,
  shortened_by_name text,
  shortened_at timestamptz,
  shortening_reason text,
  primary key (company_id, id),
  foreign key (company_id, employee_id) references employees,
  check (num_nulls(file_key, mime, uploaded_at) in (0, 3)),
  check (type = 'sick' or num_nonnulls(sick_leave_kind, certificate_folio, file_key) = 0)
);
create index on leaves (company_id, employee_id, end_date);
create index on leaves (company_id, start_date, id);
create index on leaves (company_id, start_date, id) where status = 'requested';

alter table leaves enable row level security;
create policy select_by_level_or_own on leaves for select using (
  company_id = any ((select get_permitted_company_ids('{attendance,payroll}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
create policy insert_by_level_or_own on leaves for insert with check (
  status = 'requested' and requested_by = (select get_current_user_id())
  and num_nonnulls(decided_by_name, decided_at, cancelled_at, shortened_at) = 0 and (
    company_id = any ((select get_permitted_company_ids('{attendance}', 'write'))::uuid[])
    or (company_id, employee_id) in (select * from get_own_employees())
  )
);
create policy update_by_level_or_own on leaves for update using (
  company_id = any ((select get_permitted_company_ids('{attendance}', 'write'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
grant select, insert, update (
  end_date, counted_dates, status, file_key, mime, uploaded_at, decided_by_name, decided_at,
  rejection_reason, cancelled_by_name, cancelled_at, cancellation_reason, original_end_date,
  shortened_by_name, shortened_at, shortening_reason
) on leaves to workforce_app;
call enable_audit('leaves');

create trigger enqueue_file_deletion after update of file_key on leaves
  for each row when (old.file_key is not null) execute function enqueue_file_deletion();

-- A policy cannot compare the old row with the new one. Without `attendance: approve`, and on their
-- own leave, a user can only cancel a request and upload a certificate.
create function assert_leave_change() returns trigger
language plpgsql as $$
declare
  permitted_columns text[] := '{}';
begin
  if not row_security_active('leaves') or (
    new.company_id = any (get_permitted_company_ids('{attendance}', 'approve'))
    and (new.company_id, new.employee_id) not in (select * from get_supervised_own_employees())
  ) then
    return new;
  end if;

  if (old.status, new.status) = ('requested', 'cancelled') then
    permitted_columns := '{status, cancelled_by_name, cancelled_at, cancellation_reason}';
  elsif old.status = 'requested' or old.file_key is null
    or new.company_id = any (get_permitted_company_ids('{attendance}', 'write'))
  then
    permitted_columns := '{file_key, mime, uploaded_at}';
  end if;
  if to_jsonb(old) - permitted_columns <> to_jsonb(new) - permitted_columns then
    raise insufficient_privilege using
      message = format('leave %s needs attendance: approve, and another employee', new.id);
  end if;
  return new;
end $$;

create trigger assert_change before update on leaves
  for each row execute function assert_leave_change();

-- Serializes a company's writes to leave and vacation balances. It precedes the schedule's lock.
create function lock_leaves(company_id uuid) returns void
language sql
return pg_advisory_xact_lock(hashtextextended('leaves ' || company_id::text, 0));

-- The one column of `employee_identities` that attendance needs.
create function get_work_days_per_week(target_company_id uuid, target_employee_id uuid)
returns integer
language sql stable security definer set search_path = public, pg_temp
return (
  select work_days_per_week
  from employee_identities
  where company_id = target_company_id and id = target_employee_id
    and company_id = any ((select get_permitted_company_ids('{attendance}', 'read'))::uuid[])
);

create table vacation_adjustments (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  employee_id uuid not null,
  -- A day of the employment whose balance it changes.
  date date not null,
  day_count integer not null check (day_count <> 0),
  reason text not null,
  author_id uuid not null default get_current_user_id(),
  author_name text not null default get_current_user_name(),
  created_at timestamptz not null default get_current_time(),
  primary key (company_id, id),
  foreign key (company_id, employee_id) references employees
);
create index on vacation_adjustments (company_id, employee_id, sequence_number);

alter table vacation_adjustments enable row level security;
create policy select_by_level_or_own on vacation_adjustments for select using (
  company_id = any ((select get_permitted_company_ids('{attendance,payroll}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
create policy insert_by_level on vacation_adjustments for insert with check (
  company_id = any ((select get_permitted_company_ids('{attendance}', 'approve'))::uuid[])
  and author_id = (select get_current_user_id())
  and (company_id, employee_id) not in (select * from get_supervised_own_employees())
);
grant select, insert on vacation_adjustments to workforce_app;
call enable_audit('vacation_adjustments');

create trigger reject_change before update or delete or truncate on vacation_adjustments
  for each statement execute function reject_change();
