-- A company's copy of SAT's list under article 69-B of the CFF.

create table taxpayer_lists (
  company_id uuid not null unique references companies,
  id uuid not null default gen_random_uuid(),
  -- The date that the list itself states.
  date date not null,
  -- With the rows of cleared and redacted taxpayers.
  row_count integer not null,
  primary key (company_id, id)
);

alter table taxpayer_lists enable row level security;
create policy select_by_level on taxpayer_lists for select using (
  company_id = any ((select get_permitted_company_ids('{invoices,treasury,cfo}', 'read'))::uuid[])
);
create policy manage_by_level on taxpayer_lists
  using (company_id = any ((select get_permitted_company_ids('{invoices}', 'write'))::uuid[]));
grant select, insert, update (date, row_count) on taxpayer_lists to workforce_app;
call enable_audit('taxpayer_lists');

-- Without the taxpayers who are cleared.
create table listed_taxpayers (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  rfc text not null,
  name text not null,
  status text not null check (status in ('presumed', 'definitive')),
  publication_date date,
  primary key (company_id, id),
  unique (rfc, company_id)
);

alter table listed_taxpayers enable row level security;
create policy select_by_level on listed_taxpayers for select using (
  company_id = any ((select get_permitted_company_ids('{invoices,treasury,cfo}', 'read'))::uuid[])
);
create policy manage_by_level on listed_taxpayers
  using (company_id = any ((select get_permitted_company_ids('{invoices}', 'write'))::uuid[]));
grant select, insert, delete on listed_taxpayers to workforce_app;
call enable_audit('listed_taxpayers', is_calculated => true);

-- `presumed` or `definitive`. Null for a taxpayer who is not listed, or is cleared.
create function get_listed_status(target_company_id uuid, target_rfc text) returns text
language sql stable
return (select status from listed_taxpayers where (company_id, rfc) = (target_company_id, target_rfc));
