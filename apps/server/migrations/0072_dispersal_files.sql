-- Whom a disbursement pays, and the bank files made for them. Treasury reads neither table.

-- The content is in the file store, and never changes.
create table dispersal_files (
  company_id uuid not null,
  id uuid not null,
  disbursement_id uuid not null,
  layout text not null check (layout in ('bbva', 'banorte', 'santander', 'banamex')),
  payment_date date not null,
  sequence_number integer not null,
  name text not null,
  payment_count integer not null,
  amount numeric(14, 2) not null,
  -- The bank did not pay it. It keeps its sequence number, which the bank may have seen.
  is_discarded boolean not null default false,
  primary key (company_id, id),
  unique (company_id, layout, payment_date, sequence_number),
  foreign key (company_id, disbursement_id) references disbursements
);
create index on dispersal_files (disbursement_id, company_id);

alter table dispersal_files enable row level security;
create policy select_by_level on dispersal_files for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on dispersal_files
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (is_discarded) on dispersal_files to workforce_app;
call enable_audit('dispersal_files');

-- Written by "Request payment", which fixes the account that pays each employee.
create table payment_lines (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  disbursement_id uuid not null,
  employee_id uuid not null,
  amount numeric(14, 2) not null check (amount >= 0),
  -- The one file that pays it, and the CLABE that this file has.
  dispersal_file_id uuid,
  filed_clabe text check ((filed_clabe is null) = (dispersal_file_id is null)),
  is_paid_otherwise boolean not null default false,
  primary key (company_id, id),
  unique (disbursement_id, employee_id, company_id),
  foreign key (company_id, disbursement_id) references disbursements,
  foreign key (company_id, employee_id) references employees on delete cascade,
  foreign key (company_id, dispersal_file_id) references dispersal_files,
  check (dispersal_file_id is null or not is_paid_otherwise)
);

alter table payment_lines enable row level security;
create policy select_by_level on payment_lines for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on payment_lines
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (dispersal_file_id, filed_clabe, is_paid_otherwise)
  on payment_lines to workforce_app;
call enable_audit('payment_lines', is_calculated => true);

-- A period is reopened only while no money can have left. Its requests are for amounts that may now
-- change, so they are rejected.
create function cancel_payment_requests() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform lock_ledger(old.company_id);
  if exists (
    select from payroll_disbursements as disbursement
    where (company_id, period_id) = (old.company_id, old.id) and (
      status in ('approved', 'paid')
      or status = 'requested' and exists (
        select from dispersal_files
        where (company_id, disbursement_id) = (old.company_id, disbursement.id) and not is_discarded
        union all
        select from payment_lines
        where (company_id, disbursement_id) = (old.company_id, disbursement.id) and is_paid_otherwise
      )
    )
  ) then
    raise exception 'PERIOD_HAS_PAYMENT' using detail = format(
      'payroll period %s has a disbursement that is approved, paid, in a dispersal file or paid by other means',
      old.id
    );
  end if;

  update disbursements
  set status = 'rejected', reject_reason = 'Nómina reabierta'
  where (company_id, payroll_period_id, status) = (old.company_id, old.id, 'requested');
  return null;
end $$;

create trigger cancel_payment_requests after update of status on payroll_periods
  for each row when (old.status = 'approved' and new.status = 'calculated')
  execute function cancel_payment_requests();
