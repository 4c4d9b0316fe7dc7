-- The progress of an import of XML files.

create table invoice_imports (
  company_id uuid not null references companies,
  id uuid not null,
  file_count integer not null,
  processed_count integer not null default 0,
  created_at timestamptz not null default get_current_time(),
  primary key (company_id, id)
);

alter table invoice_imports enable row level security;
create policy manage_by_level on invoice_imports
  using (company_id = any ((select get_permitted_company_ids('{invoices}', 'write'))::uuid[]));
grant select, insert, update (processed_count) on invoice_imports to workforce_app;
call enable_audit('invoice_imports', is_calculated => true);
