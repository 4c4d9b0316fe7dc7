-- An employee's documents. Several can have one type, such as the two sides of an ID.

create table documents (
  company_id uuid not null,
  id uuid not null,
  employee_id uuid not null,
  type text not null check (type in (
    'officialId', 'taxIdProof', 'socialSecurityNumber', 'proofOfAddress', 'signedContract', 'other'
  )),
  file_key text check (starts_with(file_key, company_id || '/documents/')),
  mime text,
  uploaded_at timestamptz,
  is_from_past_employment boolean not null default false,
  created_at timestamptz not null default get_current_time(),
  primary key (company_id, id),
  foreign key (company_id, employee_id) references employees on delete cascade,
  check (num_nulls(file_key, mime, uploaded_at) in (0, 3))
);
create index on documents (company_id, employee_id, created_at, id);

alter table documents enable row level security;
create policy select_by_level_or_own on documents for select using (
  company_id = any ((select get_permitted_company_ids('{employees}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
create policy manage_by_level on documents
  using (company_id = any ((select get_permitted_company_ids('{employees}', 'write'))::uuid[]));
grant select, insert, update (file_key, mime, uploaded_at), delete on documents to workforce_app;
call enable_audit('documents');

create trigger enqueue_file_deletion after update of file_key or delete on documents
  for each row when (old.file_key is not null) execute function enqueue_file_deletion();

-- A rehired employee signs a new contract. Their other documents stay valid.
create function mark_past_signed_contracts() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update documents
  set is_from_past_employment = true
  where company_id = new.company_id and employee_id = new.employee_id and type = 'signedContract';
  return null;
end $$;

create trigger mark_past_signed_contracts after insert on past_employments
  for each row execute function mark_past_signed_contracts();
