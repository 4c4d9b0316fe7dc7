-- A company's own holidays. Those of LFT art. 74 follow a rule, and are not stored.

create table holidays (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  date date not null,
  name text not null,
  primary key (company_id, id),
  unique (company_id, date)
);

alter table holidays enable row level security;
create policy select_as_member on holidays for select
  using (company_id = any ((select get_member_company_ids())::uuid[]));
create policy manage_by_level on holidays
  using (company_id = any ((select get_permitted_company_ids('{attendance}', 'approve'))::uuid[]));
grant select, insert, delete on holidays to workforce_app;
call enable_audit('holidays');
