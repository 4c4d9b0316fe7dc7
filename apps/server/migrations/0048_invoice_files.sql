-- The files that an invoice should have, and the indexes of the invoice list.

-- A row is added before the upload, so an invoice with a row and without that file's key lacks it.
create table expected_invoice_files (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  invoice_id uuid not null,
  format text not null check (format in ('xml', 'pdf')),
  primary key (company_id, id),
  unique (invoice_id, company_id, format),
  foreign key (company_id, invoice_id) references invoices on delete cascade
);

alter table expected_invoice_files enable row level security;
create policy select_by_level on expected_invoice_files for select using (
  company_id = any ((select get_permitted_company_ids('{invoices,treasury,cfo}', 'read'))::uuid[])
);
create policy manage_by_level on expected_invoice_files
  using (company_id = any ((select get_permitted_company_ids('{invoices}', 'write'))::uuid[]));
grant select, insert, delete on expected_invoice_files to workforce_app;
call enable_audit('expected_invoice_files');

create index on invoices (counterparty_key, company_id, direction, issue_date, id);
create index on invoices (company_id, direction, issue_date, id) where open_amount > 0;
create index on invoices (company_id, direction, type, issue_date, id) where type <> 'invoice';
