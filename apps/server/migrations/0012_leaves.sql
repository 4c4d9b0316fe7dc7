-- Vacation, paid and unpaid leave, and IMSS sick leave.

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
  primary key (company_id, id),
  foreign key (company_id, employee_id) references employees
);
create index on leaves (company_id, employee_id, end_date);

alter table leaves enable row level security;
create policy select_by_level_or_own on leaves for select using (
  company_id = any ((select get_permitted_company_ids('{attendance,payroll}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
grant select on leaves to workforce_app;
call enable_audit('leaves');
