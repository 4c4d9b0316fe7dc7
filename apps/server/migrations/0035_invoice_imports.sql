-- Imports of XML files: their progress and results, and how a file finds its invoice.

-- Of an imported XML's values without its stamp, so a draft and its stamped version share it.
alter table invoices add column content_hash text collate "C";
create index on invoices (content_hash, company_id) where content_hash is not null and uuid is not null;
create index on invoices (content_hash, company_id) where uuid is null;
create index on invoices (folio, company_id) where uuid is null;

create table invoice_imports (
  company_id uuid not null references companies,
  id uuid not null,
  status text not null default 'running' check (status in ('running', 'completed', 'interrupted')),
  -- Of the first uploaded file.
  name text not null,
  file_count integer not null,
  processed_count integer not null default 0,
  -- Null until it is completed.
  report json,
  created_at timestamptz not null default get_current_time(),
  updated_at timestamptz not null default get_current_time(),
  primary key (company_id, id)
);
create index on invoice_imports (company_id, created_at, id);

alter table invoice_imports enable row level security;
create policy manage_by_level on invoice_imports
  using (company_id = any ((select get_permitted_company_ids('{invoices}', 'write'))::uuid[]));
grant select, insert, update (status, file_count, processed_count, report, updated_at)
  on invoice_imports to workforce_app;
call enable_audit('invoice_imports', is_calculated => true);
