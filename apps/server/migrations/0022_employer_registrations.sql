-- Employer registrations with IMSS. The main one has the company's id.

create table employer_registrations (
  company_id uuid not null references companies,
  id uuid not null,
  -- Null for the main one, whose number is `companies.employer_reg`.
  number text check ((number is null) = (id = company_id)),
  name text,
  -- An ISO 3166-2 code, without `MX-`.
  state text,
  -- IDSE's "guía": the IMSS subdelegation and a suffix.
  guide_number text check (guide_number ~ '^[0-9]{5}$'),
  -- The earnings that its state leaves out of the payroll tax.
  untaxed_concepts text[] not null default
    '{groceryVouchers,savingsFund,ptu,seniorityPremium,threeMonthsIndemnity,serviceIndemnity,separationPayment}',
  primary key (company_id, id),
  unique (company_id, number)
);

alter table employer_registrations enable row level security;
create policy select_by_level on employer_registrations for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on employer_registrations
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (number, name, state, guide_number, untaxed_concepts), delete
  on employer_registrations to workforce_app;
call enable_audit('employer_registrations');

create function insert_main_registration() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into employer_registrations (company_id, id) values (new.id, new.id);
  return null;
end $$;

create trigger insert_main_registration after insert on companies
  for each row execute function insert_main_registration();

-- A row applies until the registration's next one. The earliest also applies before its date.
create table registration_rates (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  registration_id uuid not null,
  valid_from date not null,
  work_risk_percent numeric not null check (work_risk_percent >= 0),
  state_tax_percent numeric not null check (state_tax_percent >= 0),
  primary key (company_id, id),
  unique (company_id, registration_id, valid_from),
  foreign key (company_id, registration_id) references employer_registrations on delete cascade
);

alter table registration_rates enable row level security;
create policy select_by_level on registration_rates for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on registration_rates
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (work_risk_percent, state_tax_percent), delete on registration_rates
  to workforce_app;
call enable_audit('registration_rates');

-- A row applies until the employee's next one. Before the first, the main registration does.
create table registration_members (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  valid_from date not null,
  registration_id uuid not null,
  primary key (company_id, employee_id, valid_from),
  foreign key (company_id, employee_id) references employees on delete cascade,
  foreign key (company_id, registration_id) references employer_registrations
);
create index on registration_members (company_id, id);

alter table registration_members enable row level security;
create policy select_by_level on registration_members for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on registration_members
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (registration_id), delete on registration_members to workforce_app;
call enable_audit('registration_members');
