-- Plants and projects. The policies for linked employees follow the employees table.

create table plants (
  company_id uuid not null references companies,
  id uuid not null,
  name text not null,
  search_text text collate "C" not null generated always as (normalize_search_text(name)) stored,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  radius_m integer not null check (radius_m > 0),
  time_zone text not null check (timezone(time_zone, 'epoch'::timestamptz) is not null),
  wage_zone text not null default 'general' check (wage_zone in ('general', 'northernBorder')),
  primary key (company_id, id)
);

alter table plants enable row level security;
create policy select_by_level on plants for select using (company_id = any (
  (select get_permitted_company_ids('{projects,employees,attendance,payroll,recruit}', 'read'))::uuid[]
));
create policy insert_by_level on plants for insert
  with check (company_id = any ((select get_permitted_company_ids('{projects}', 'write'))::uuid[]));
create policy update_by_level on plants for update
  using (company_id = any ((select get_permitted_company_ids('{projects}', 'write'))::uuid[]));
grant select, insert, update (name, lat, lng, radius_m, time_zone, wage_zone) on plants
  to workforce_app;
call enable_audit('plants');

create table projects (
  company_id uuid not null,
  id uuid not null,
  plant_id uuid not null,
  name text not null,
  search_text text collate "C" not null generated always as (normalize_search_text(name)) stored,
  active boolean not null default true,
  primary key (company_id, id),
  foreign key (company_id, plant_id) references plants
);
create index on projects (company_id, search_text, id);

alter table projects enable row level security;
create policy select_by_level on projects for select using (company_id = any (
  (select get_permitted_company_ids('{projects,employees,attendance,payroll,recruit}', 'read'))::uuid[]
));
create policy insert_by_level on projects for insert
  with check (company_id = any ((select get_permitted_company_ids('{projects}', 'write'))::uuid[]));
create policy update_by_level on projects for update
  using (company_id = any ((select get_permitted_company_ids('{projects}', 'write'))::uuid[]));
grant select, insert, update (plant_id, name, active) on projects to workforce_app;
call enable_audit('projects');
