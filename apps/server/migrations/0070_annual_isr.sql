-- An employee's written notice that they file their own annual return (LISR art. 97).

create table own_return_notices (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  year integer not null,
  primary key (company_id, employee_id, year),
  foreign key (company_id, employee_id) references employees on delete cascade
);
create index on own_return_notices (company_id, id);

alter table own_return_notices enable row level security;
create policy select_by_level on own_return_notices for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on own_return_notices
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, delete on own_return_notices to workforce_app;
call enable_audit('own_return_notices');
