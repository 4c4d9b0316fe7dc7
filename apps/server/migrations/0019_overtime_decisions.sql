-- A supervisor's decision on the unscheduled time of one employee and work date. The latest applies.

create table overtime_decisions (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  employee_id uuid not null,
  date date not null,
  -- What the author saw. If later records add time, the day needs a new decision.
  proposed_minutes integer not null check (proposed_minutes > 0),
  -- Zero rejects it.
  approved_minutes integer not null,
  reason text,
  author_id uuid not null default get_current_user_id(),
  author_name text not null default get_current_user_name(),
  created_at timestamptz not null default get_current_time(),
  primary key (company_id, id),
  foreign key (company_id, employee_id) references employees,
  check (approved_minutes between 0 and proposed_minutes)
);
create index on overtime_decisions (company_id, employee_id, date);

alter table overtime_decisions enable row level security;
create policy select_by_level_or_own on overtime_decisions for select using (
  company_id = any ((select get_permitted_company_ids('{attendance,payroll}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
create policy insert_by_level on overtime_decisions for insert with check (
  company_id = any ((select get_permitted_company_ids('{attendance}', 'approve'))::uuid[])
  and author_id = (select get_current_user_id())
  and (company_id, employee_id) not in (select * from get_supervised_own_employees())
);
grant select, insert on overtime_decisions to workforce_app;
call enable_audit('overtime_decisions');

create trigger reject_change before update or delete or truncate on overtime_decisions
  for each statement execute function reject_change();
