-- Companies, their members, and the functions that every policy calls.

create table companies (
  id uuid primary key,
  -- Gives this table the shape of every other company table: `company_id` and `id`.
  company_id uuid not null generated always as (id) stored,
  name text not null,
  search_text text collate "C" not null generated always as (normalize_search_text(name)) stored,
  rfc text not null check (char_length(rfc) in (12, 13)),
  employer_reg text not null,
  time_zone text not null check (timezone(time_zone, 'epoch'::timestamptz) is not null),
  created_at timestamptz not null default get_current_time()
);

create table members (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null references users,
  is_owner boolean not null default false,
  primary key (company_id, id),
  unique (company_id, user_id)
);
create index on members (user_id);

-- A member's level in one module. A missing row means `none`.
create table memberships (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  module text not null check (module in (
    'dashboard', 'cfo', 'recruit', 'employees', 'attendance', 'payroll', 'invoices', 'treasury',
    'projects'
  )),
  level text not null check (level in ('none', 'read', 'write', 'approve')),
  primary key (company_id, id),
  unique (company_id, user_id, module),
  foreign key (company_id, user_id) references members (company_id, user_id) on delete cascade
);

-- A policy calls these as `company_id = any ((select f())::uuid[])`, which runs once per statement.

create function get_member_company_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return array(select company_id from members where user_id = get_current_user_id());
end $$;

create function get_owned_company_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return array(select company_id from members where user_id = get_current_user_id() and is_owner);
end $$;

-- The companies where the user has `minimum_level` or more in at least one of `modules`.
create function get_permitted_company_ids(modules text[], minimum_level text) returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  levels constant text[] := '{read,write,approve}';
begin
  return array(
    select company_id
    from members
    where user_id = get_current_user_id()
      and (is_owner or array_position(levels, minimum_level) <= (
        select max(array_position(levels, level))
        from memberships
        where memberships.company_id = members.company_id
          and memberships.user_id = members.user_id
          and module = any (modules)
      ))
  );
end $$;

alter table companies enable row level security;
create policy select_as_member on companies for select
  using (id = any ((select get_member_company_ids())::uuid[]));
create policy update_as_owner on companies for update
  using (id = any ((select get_owned_company_ids())::uuid[]));
grant select, update (name, rfc, employer_reg, time_zone) on companies to workforce_app;

alter table members enable row level security;
create policy select_own on members for select using (user_id = (select get_current_user_id()));
create policy manage_as_owner on members
  using (company_id = any ((select get_owned_company_ids())::uuid[]));
grant select, update (is_owner), delete on members to workforce_app;

alter table memberships enable row level security;
create policy select_own on memberships for select using (user_id = (select get_current_user_id()));
create policy manage_as_owner on memberships
  using (company_id = any ((select get_owned_company_ids())::uuid[]));
grant select, insert, update (level) on memberships to workforce_app;

-- The policies of `members` limit this to the members of companies that the user owns.
create policy select_members on users for select
  using (exists (select from members where members.user_id = users.id));

-- Creates a company with the caller as its owner. Does nothing if `new_id` exists.
create function create_company(
  new_id uuid, new_name text, new_rfc text, new_employer_reg text, new_time_zone text
) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into companies (id, name, rfc, employer_reg, time_zone)
  values (new_id, new_name, new_rfc, new_employer_reg, new_time_zone)
  on conflict do nothing;

  if found then
    insert into members (company_id, user_id, is_owner) values (new_id, get_current_user_id(), true);
  end if;
end $$;
