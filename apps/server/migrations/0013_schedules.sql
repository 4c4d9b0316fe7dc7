-- The rules from which shifts are generated: templates, patterns and their assignments.

create table shift_templates (
  company_id uuid not null references companies,
  id uuid not null,
  name text not null,
  start_time time not null,
  end_time time not null check (end_time <> start_time),
  -- Each is `{ start, minutes, isPaid }`.
  breaks jsonb not null default '[]',
  primary key (company_id, id),
  unique (company_id, name)
);

alter table shift_templates enable row level security;
create policy select_by_level on shift_templates for select
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'read'))::uuid[]));
create policy manage_by_level on shift_templates
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'write'))::uuid[]));
grant select, insert, delete,
  update (name, start_time, end_time, breaks)
  on shift_templates to workforce_app;
call enable_audit('shift_templates');

create table shift_patterns (
  company_id uuid not null references companies,
  id uuid not null,
  name text not null,
  -- One element for each day of the cycle, null for a rest day. An array cannot have a foreign key,
  -- so the service checks the ids under `lockScheduleRules`.
  template_ids uuid[] not null check (cardinality(template_ids) > 0),
  primary key (company_id, id),
  unique (company_id, name)
);

alter table shift_patterns enable row level security;
create policy select_by_level on shift_patterns for select
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'read'))::uuid[]));
create policy manage_by_level on shift_patterns
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'write'))::uuid[]));
grant select, insert, delete,
  update (name, template_ids)
  on shift_patterns to workforce_app;
call enable_audit('shift_patterns');

create table schedule_assignments (
  company_id uuid not null,
  id uuid not null,
  sequence_number bigint not null generated always as identity,
  pattern_id uuid not null,
  plant_id uuid not null,
  -- Null for a selection of employees.
  project_id uuid,
  start_date date not null,
  end_date date check (end_date >= start_date),
  crew_count integer not null check (crew_count > 0),
  includes_holidays boolean not null,
  created_at timestamptz not null default get_current_time(),
  primary key (company_id, id),
  foreign key (company_id, pattern_id) references shift_patterns,
  foreign key (company_id, plant_id) references plants,
  foreign key (company_id, project_id) references projects
);

alter table schedule_assignments enable row level security;
create policy select_by_level on schedule_assignments for select
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'read'))::uuid[]));
create policy manage_by_level on schedule_assignments
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'write'))::uuid[]));
grant select, insert, delete,
  update (pattern_id, plant_id, start_date, end_date, crew_count, includes_holidays)
  on schedule_assignments to workforce_app;
call enable_audit('schedule_assignments');

-- Each employee's crew. The rows of a project's assignment follow `project_assignments`.
create table schedule_members (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  assignment_id uuid not null,
  employee_id uuid not null,
  crew_index integer not null check (crew_index >= 0),
  primary key (company_id, id),
  unique (company_id, employee_id, assignment_id),
  foreign key (company_id, assignment_id) references schedule_assignments on delete cascade,
  foreign key (company_id, employee_id) references employees on delete cascade
);
create index on schedule_members (company_id, assignment_id, crew_index);

alter table schedule_members enable row level security;
create policy select_by_level on schedule_members for select
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'read'))::uuid[]));
create policy manage_by_level on schedule_members
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'write'))::uuid[]));
grant select, insert, delete,
  update (crew_index)
  on schedule_members to workforce_app;
call enable_audit('schedule_members');
