-- Employment contracts. A termination does not change them, because it can be undone.

create table contracts (
  company_id uuid not null,
  id uuid not null,
  employee_id uuid not null,
  kind text not null check (kind in ('indefinite', 'fixed')),
  start_date date not null,
  -- The last day.
  end_date date check (end_date >= start_date),
  file_key text check (starts_with(file_key, company_id || '/contracts/')),
  mime text,
  uploaded_at timestamptz,
  -- Set by a rehire: the last day of the employment that the contract belongs to. A contract that
  -- starts after it never took effect.
  termination_date date,
  primary key (company_id, id),
  foreign key (company_id, employee_id) references employees on delete cascade,
  check (kind = 'indefinite' or end_date is not null),
  exclude using gist (
    employee_id with =, company_id with =, daterange(start_date, end_date, '[]') with &&
  ) where (termination_date is null or start_date <= termination_date)
);
create index on contracts (company_id, employee_id, start_date);

alter table contracts enable row level security;
create policy select_by_level_or_own on contracts for select using (
  company_id = any ((select get_permitted_company_ids('{employees}', 'read'))::uuid[])
  or (company_id, employee_id) in (select * from get_own_employees())
);
create policy manage_by_level on contracts
  using (company_id = any ((select get_permitted_company_ids('{employees}', 'write'))::uuid[]));
grant select, insert, update (kind, start_date, end_date, file_key, mime, uploaded_at), delete
  on contracts to workforce_app;
call enable_audit('contracts');

create trigger enqueue_file_deletion after update of file_key or delete on contracts
  for each row when (old.file_key is not null) execute function enqueue_file_deletion();

-- Ends the contracts that run past the earlier employment, so that a new one does not overlap them.
create function end_past_contracts() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update contracts
  set termination_date = new.termination_date,
    end_date = case
      when start_date <= new.termination_date then least(end_date, new.termination_date)
      else end_date
    end
  where company_id = new.company_id and employee_id = new.employee_id and termination_date is null;
  return null;
end $$;

create trigger end_past_contracts after insert on past_employments
  for each row execute function end_past_contracts();
