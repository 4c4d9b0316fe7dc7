-- Candidates, and the two functions through which `recruit` reaches employees.

create sequence candidate_ranks;
grant usage on candidate_ranks to workforce_app;

create table candidates (
  company_id uuid not null references companies,
  id uuid not null,
  name text not null,
  -- E.164.
  phone text not null check (phone ~ '^\+[0-9]+$'),
  position text,
  search_text text collate "C" not null generated always as (
    normalize_search_text(name || coalesce(' ' || position, '') || ' ' || phone)
  ) stored,
  plant_id uuid,
  stage text not null default 'applied' check (stage in (
    'applied', 'screened', 'interviewed', 'offered', 'hired', 'arrived', 'rejected'
  )),
  -- A stage lists the highest first.
  rank bigint not null default nextval('candidate_ranks'),
  stage_changed_at timestamptz not null default get_current_time(),
  expected_arrival date,
  arrived_at timestamptz check ((arrived_at is not null) = (stage = 'arrived')),
  reject_reason text check ((reject_reason is not null) = (stage = 'rejected')),
  -- Not unique: a rehired employee was a candidate more than once.
  employee_id uuid check (employee_id is null or stage = 'arrived'),
  primary key (company_id, id),
  foreign key (company_id, plant_id) references plants,
  foreign key (company_id, employee_id) references employees on delete set null (employee_id)
);
create index on candidates (company_id, stage, rank, id);
create index on candidates (company_id, rank, id);
create index on candidates (company_id, phone);
create index on candidates (company_id, employee_id) where employee_id is not null;

alter table candidates enable row level security;
create policy select_by_level on candidates for select
  using (company_id = any ((select get_permitted_company_ids('{recruit}', 'read'))::uuid[]));
create policy insert_by_level on candidates for insert with check (
  company_id = any ((select get_permitted_company_ids('{recruit}', 'write'))::uuid[])
  and employee_id is null
);
create policy update_by_level on candidates for update
  using (company_id = any ((select get_permitted_company_ids('{recruit}', 'write'))::uuid[]));
create policy link_employee_by_level on candidates as restrictive for update with check (
  employee_id is null
  or company_id = any ((select get_permitted_company_ids('{employees}', 'write'))::uuid[])
);
grant select, insert, update (
  name, phone, position, plant_id, stage, rank, stage_changed_at, expected_arrival, arrived_at,
  reject_reason, employee_id
) on candidates to workforce_app;
call enable_audit('candidates');

-- A converted candidate is final but for its rank. The depth exempts `on delete set null`.
create trigger reject_change before update of
  name, phone, position, plant_id, stage, stage_changed_at, expected_arrival, arrived_at,
  reject_reason, employee_id
  on candidates for each row when (old.employee_id is not null and pg_trigger_depth() = 0)
  execute function reject_change();

-- A candidate's dates are in `time_zone`: the plant's, or without a plant the company's.
create view candidate_details with (security_invoker = true) as
select
  candidates.*,
  plants.name as plant_name,
  coalesce(
    plants.time_zone, (select time_zone from companies where companies.id = candidates.company_id)
  ) as time_zone
from candidates
left join plants on (plants.company_id, plants.id) = (candidates.company_id, plant_id);
grant select on candidate_details to workforce_app;

-- Shows `recruit: write` the name and status of the employees with one phone, and nothing else.
create function find_employees_by_phone(target_company_id uuid, target_phone text)
returns table (id uuid, name text, status text)
language sql stable security definer set search_path = public, pg_temp as $$
  select id, name, status
  from employees
  where company_id = target_company_id
    and phone = target_phone
    and target_company_id = any (get_permitted_company_ids('{recruit}', 'write'))
$$;

-- Lets `recruit: write` create one employee for an arrived candidate: in onboarding, with no wage,
-- identifier or account.
create function create_employee_from_candidate(
  target_company_id uuid, candidate_id uuid, new_employee_number text, new_given_names text,
  new_paternal_surname text, new_maternal_surname text, new_hire_date date, new_project_id uuid
) returns employees
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  employee employees;
begin
  if target_company_id <> all (get_permitted_company_ids('{recruit}', 'write')) then
    raise insufficient_privilege using message = 'recruit: write is required';
  end if;

  insert into employees (
    company_id, id, employee_number, given_names, paternal_surname, maternal_surname, phone,
    position, hire_date, status, project_id
  )
  select
    company_id, gen_random_uuid(), new_employee_number, new_given_names, new_paternal_surname,
    new_maternal_surname, phone, position, new_hire_date, 'onboarding', new_project_id
  from candidates
  where (company_id, id) = (target_company_id, candidate_id)
    and stage = 'arrived'
    and employee_id is null
  for no key update
  returning * into employee;

  if not found then
    raise exception 'INVALID_TRANSITION'
      using detail = format('candidate %s is not in stage arrived, or is converted', candidate_id);
  end if;

  insert into employee_identities (company_id, id) values (target_company_id, employee.id);
  update candidates set employee_id = employee.id
  where (company_id, id) = (target_company_id, candidate_id);
  return employee;
end $$;
