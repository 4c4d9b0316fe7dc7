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

-- The first statement of every transaction. For a user, it reads their access and then drops to the
-- unprivileged role for the rest of the transaction. It returns null unless the session is active.
create function prepare_transaction(
  clock_time text, caller_user_id uuid, caller_session_id uuid, target_company_id uuid
) returns json
language plpgsql as $$
declare
  caller_access json;
  -- An assignment evaluates set_config without the executor that PERFORM would start.
  setting text;
begin
  setting := set_config('app.now', clock_time, true);
  setting := set_config('app.changes', '', true);
  -- Policies inflate cost estimates, and compiling then takes longer than the query.
  setting := set_config('jit', 'off', true);
  if caller_user_id is null then
    return null;
  end if;

  select json_build_object(
    'isOwner', is_owner, 'grantedLevels', granted_levels, 'employeeId', employee_id
  )
  into caller_access
  from sessions
  left join member_access on company_id = target_company_id and member_access.user_id = caller_user_id
  where sessions.id = caller_session_id;

  setting := set_config('app.user_id', caller_user_id::text, true);
  setting := set_config('role', 'workforce_app', true);
  return caller_access;
end $$;
revoke execute on function prepare_transaction from workforce_app;
