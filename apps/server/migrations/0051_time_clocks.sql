-- Imported time-clock files, and the clock users whose id is not an employee number.

create table time_clock_users (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  plant_id uuid not null,
  -- As the clock's file spells it.
  clock_user_id text not null,
  employee_id uuid not null,
  primary key (company_id, id),
  unique (company_id, plant_id, clock_user_id),
  foreign key (company_id, plant_id) references plants,
  foreign key (company_id, employee_id) references employees on delete cascade
);
create index on time_clock_users (company_id, employee_id);

alter table time_clock_users enable row level security;
create policy select_by_level on time_clock_users for select
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'read'))::uuid[]));
create policy manage_by_level on time_clock_users
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'write'))::uuid[]));
grant select, insert, update (employee_id), delete on time_clock_users to workforce_app;
call enable_audit('time_clock_users');

create table time_clock_imports (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  plant_id uuid not null,
  layout text not null check (layout in ('zktecoUsb', 'zktecoPush', 'genericUsb', 'hikvision')),
  -- The first and last local date of the check-ins that the import added.
  start_date date not null,
  end_date date not null,
  new_count integer not null,
  duplicate_count integer not null,
  skipped_count integer not null,
  author_name text not null default get_current_user_name(),
  created_at timestamptz not null default get_current_time(),
  primary key (company_id, id),
  foreign key (company_id, plant_id) references plants
);
create index on time_clock_imports (company_id, sequence_number);

alter table time_clock_imports enable row level security;
create policy select_by_level on time_clock_imports for select
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'read'))::uuid[]));
create policy insert_by_level on time_clock_imports for insert
  with check (company_id = any ((select get_permitted_company_ids('{attendance}', 'write'))::uuid[]));
grant select, insert (
  company_id, plant_id, layout, start_date, end_date, new_count, duplicate_count, skipped_count
) on time_clock_imports to workforce_app;
call enable_audit('time_clock_imports');
