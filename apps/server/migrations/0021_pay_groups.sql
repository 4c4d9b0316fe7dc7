-- Pay groups: employees who share their periods. The main group has the company's id.

create table pay_groups (
  company_id uuid not null references companies,
  id uuid not null,
  -- Null until the main group is given one.
  name text check (name is not null or id = company_id),
  -- Null leaves the main group's to the dates of each period.
  frequency text check (frequency in ('weekly', 'tenDay', 'biweekly', 'semimonthly', 'monthly')),
  -- The usual payment date and attendance cutoff, counted from a period's last day.
  payment_delay_days integer not null default 0,
  cutoff_lead_days integer not null default 0 check (cutoff_lead_days >= 0),
  primary key (company_id, id),
  unique (company_id, name),
  check (frequency is not null or id = company_id)
);

alter table pay_groups enable row level security;
create policy select_by_level on pay_groups for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on pay_groups
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (name, frequency, payment_delay_days, cutoff_lead_days), delete
  on pay_groups to workforce_app;
call enable_audit('pay_groups');

create function insert_main_pay_group() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into pay_groups (company_id, id) values (new.id, new.id);
  return null;
end $$;

create trigger insert_main_pay_group after insert on companies
  for each row execute function insert_main_pay_group();

-- A row applies until the employee's next one, and before the first they are in the main group. Each
-- day thus has one group, whose periods do not overlap, so no day is paid twice.
create table pay_group_members (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  valid_from date not null,
  pay_group_id uuid not null,
  primary key (company_id, employee_id, valid_from),
  foreign key (company_id, employee_id) references employees on delete cascade,
  foreign key (company_id, pay_group_id) references pay_groups
);
create index on pay_group_members (company_id, id);

alter table pay_group_members enable row level security;
create policy select_by_level on pay_group_members for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on pay_group_members
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, delete on pay_group_members to workforce_app;
call enable_audit('pay_group_members');
