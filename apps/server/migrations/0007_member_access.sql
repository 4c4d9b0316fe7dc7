-- Access that depends on the link between an account and an employee.

-- An own-record policy is `(company_id, employee_id) in (select * from get_own_employees())`.
-- It must match both columns, because an id is unique only within its company.
create function get_own_employees() returns table (company_id uuid, employee_id uuid)
language plpgsql stable security definer set search_path = public, pg_temp rows 1 as $$
begin
  return query select employees.company_id, id from employees where user_id = get_current_user_id();
end $$;

-- An employee may check in at any plant of the company.
create policy select_as_employee on plants for select
  using (company_id in (select company_id from get_own_employees()));

create policy select_as_employee on projects for select using (
  (company_id, id) in (
    select company_id, project_id from employees where user_id = (select get_current_user_id())
  )
);

create view member_access with (security_invoker) as
select
  company_id,
  id,
  user_id,
  is_owner,
  (
    select coalesce(jsonb_object_agg(module, level), '{}')
    from memberships
    where memberships.company_id = members.company_id and memberships.user_id = members.user_id
      and level <> 'none'
  ) as granted_levels,
  (
    select id
    from employees
    where employees.company_id = members.company_id and employees.user_id = members.user_id
  ) as employee_id
from members;
grant select on member_access to workforce_app;

-- The first statement of every request. It reads the caller's access, then drops to the
-- unprivileged role for the rest of the transaction. `is_owner` is null for a non-member.
create function begin_request(
  request_user_id uuid, request_session_id uuid, request_company_id uuid, request_time text,
  out is_session_active boolean, out is_owner boolean, out granted_levels jsonb,
  out employee_id uuid
)
language plpgsql as $$
begin
  select true, access.is_owner, access.granted_levels, access.employee_id
  into is_session_active, is_owner, granted_levels, employee_id
  from sessions
  left join member_access as access
    on access.company_id = request_company_id and access.user_id = request_user_id
  where sessions.id = request_session_id;

  perform
    set_config('app.user_id', request_user_id::text, true),
    set_config('app.now', request_time, true),
    set_config('role', 'workforce_app', true);
end $$;
revoke execute on function begin_request from workforce_app;
