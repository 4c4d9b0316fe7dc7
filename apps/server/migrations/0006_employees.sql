-- The employee directory: what attendance and projects may see of an employee.

create table employees (
  company_id uuid not null references companies,
  id uuid not null,
  employee_number text not null,
  given_names text not null,
  paternal_surname text,
  maternal_surname text,
  name text not null generated always as (
    given_names || coalesce(' ' || paternal_surname, '') || coalesce(' ' || maternal_surname, '')
  ) stored,
  search_text text collate "C" not null generated always as (normalize_search_text(
    given_names || coalesce(' ' || paternal_surname, '') || coalesce(' ' || maternal_surname, '')
      || ' ' || employee_number
  )) stored,
  -- E.164.
  phone text,
  position text,
  -- The first and last day of the latest employment. Earlier ones are in `past_employments`.
  hire_date date not null,
  termination_date date check (termination_date >= hire_date),
  termination_cause text check (termination_cause in (
    'resignation', 'contractEnd', 'abandonment', 'absenteeism', 'dismissal', 'retirement', 'pension',
    'death', 'closure', 'other'
  )),
  -- Becomes `terminated` on `termination_date`.
  status text not null default 'active' check (status in ('onboarding', 'active', 'terminated')),
  -- What cancelling the termination restores.
  status_before_termination text,
  -- Derived from `project_assignments`.
  project_id uuid,
  -- The linked account. Only accepting an invitation sets it.
  user_id uuid,
  -- The vacation balance opens with the days that could still be claimed at this time.
  created_at timestamptz not null default get_current_time(),
  primary key (company_id, id),
  unique (company_id, employee_number),
  foreign key (company_id, project_id) references projects,
  foreign key (company_id, user_id) references members (company_id, user_id)
    on delete set null (user_id),
  check ((termination_date is null) = (termination_cause is null)),
  check (status <> 'terminated' or termination_date is not null)
);
create unique index on employees (user_id, company_id) where user_id is not null;
create index on employees (company_id, phone) where phone is not null;
create index on employees (company_id, search_text, id);
create index on employees (company_id, project_id, search_text, id);

alter table employees enable row level security;
create policy select_by_level_or_own on employees for select using (
  company_id = any (
    (select get_permitted_company_ids('{employees,attendance,payroll,projects}', 'read'))::uuid[]
  )
  or user_id = (select get_current_user_id())
);
create policy insert_by_level on employees for insert with check (
  company_id = any ((select get_permitted_company_ids('{employees}', 'write'))::uuid[])
  and user_id is null
);
create policy update_by_level on employees for update
  using (company_id = any ((select get_permitted_company_ids('{employees}', 'write'))::uuid[]));
grant select, insert,
  update (
    employee_number, given_names, paternal_surname, maternal_surname, phone, position, hire_date,
    termination_date, termination_cause, status, status_before_termination
  ) on employees to workforce_app;
call enable_audit('employees');

-- Of the numbers that are all digits. A recruiter needs it to convert, and cannot read the table.
create function get_highest_employee_number(target_company_id uuid) returns text
language sql stable security definer set search_path = public, pg_temp
return (
  select employee_number
  from employees
  where company_id = target_company_id and employee_number ~ '^[0-9]+$'
    and company_id = any ((select get_permitted_company_ids('{employees,recruit}', 'write'))::uuid[])
  order by employee_number::numeric desc
  limit 1
);

-- Today, in the company's time zone.
create function get_company_date(target_company_id uuid) returns date
language sql stable
return (select (get_current_time() at time zone time_zone)::date from companies where id = target_company_id);
