-- Employments that ended before a rehire.

create table past_employments (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  hire_date date not null,
  termination_date date not null check (termination_date >= hire_date),
  primary key (company_id, id),
  unique (company_id, employee_id, hire_date),
  foreign key (company_id, employee_id) references employees
);

alter table past_employments enable row level security;
create policy select_by_level_or_own on past_employments for select using (
  company_id = any ((select get_permitted_company_ids('{employees,payroll}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
create policy insert_by_level on past_employments for insert
  with check (company_id = any ((select get_permitted_company_ids('{employees}', 'write'))::uuid[]));
grant select, insert on past_employments to workforce_app;
call enable_audit('past_employments');
