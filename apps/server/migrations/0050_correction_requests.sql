-- An employee's request to correct one shift, or one day without a shift, of their time record.

create table correction_requests (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  plant_id uuid not null,
  date date not null,
  shift_id uuid,
  type text not null check (type in ('worked', 'excused')),
  -- A null time stays as it is recorded.
  check_in_at timestamptz,
  check_out_at timestamptz,
  reason text not null,
  created_at timestamptz not null default get_current_time(),
  status text not null default 'requested'
    check (status in ('requested', 'approved', 'rejected', 'cancelled')),
  -- Who approved, rejected or withdrew it. Not a foreign key: the record outlives the account.
  decided_by uuid,
  decided_by_name text,
  decided_at timestamptz,
  decision_reason text,
  primary key (company_id, id),
  foreign key (company_id, employee_id) references employees,
  foreign key (company_id, plant_id) references plants,
  foreign key (company_id, shift_id) references shifts on delete set null (shift_id),
  check ((type = 'worked') = (num_nonnulls(check_in_at, check_out_at) > 0)),
  check ((status = 'requested') = (decided_at is null))
);
create unique index on correction_requests (company_id, employee_id, date, shift_id) nulls not distinct
  where status = 'requested';
create index on correction_requests (company_id, employee_id, date);
create index on correction_requests (company_id, status, created_at, id);
create index on correction_requests (company_id, shift_id);

alter table correction_requests enable row level security;
create policy select_by_level_or_own on correction_requests for select using (
  company_id = any ((select get_permitted_company_ids('{attendance}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
create policy insert_own on correction_requests for insert with check (
  (company_id, employee_id) in (select * from get_own_employees()) and status = 'requested'
);
create policy cancel_own on correction_requests for update
  using ((company_id, employee_id) in (select * from get_own_employees()) and status = 'requested')
  with check ((company_id, employee_id) in (select * from get_own_employees()) and status = 'cancelled');
create policy decide_by_level on correction_requests for update
  using (
    company_id = any ((select get_permitted_company_ids('{attendance}', 'approve'))::uuid[])
    and status = 'requested'
  )
  with check (
    company_id = any ((select get_permitted_company_ids('{attendance}', 'approve'))::uuid[])
    and status in ('approved', 'rejected')
    and (company_id, employee_id) not in (select * from get_supervised_own_employees())
  );
grant select, insert, update (status, decided_by, decided_by_name, decided_at, decision_reason)
  on correction_requests to workforce_app;
call enable_audit('correction_requests');

alter table attendance_adjustments
  add foreign key (company_id, correction_request_id) references correction_requests;
