-- From an approved period to treasury. Payroll has no treasury level, so it reads accounts and
-- requests disbursements through the functions here. Every write holds `lock_ledger`.

-- How an MXN bank account takes part in payroll, under that account's id.
create table paying_accounts (
  company_id uuid not null,
  id uuid not null,
  role text not null check (role in ('default', 'ownBank', 'none')),
  customer_number text check (customer_number ~ '^[0-9]+$'),
  primary key (company_id, id),
  foreign key (company_id, id) references bank_accounts
);
create unique index on paying_accounts (company_id, role) where role = 'default';

alter table paying_accounts enable row level security;
create policy select_by_level on paying_accounts for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy manage_by_level on paying_accounts
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert, update (role, customer_number) on paying_accounts to workforce_app;
call enable_audit('paying_accounts');

-- Shows payroll the MXN accounts, and no balance. The CLABE is for the dispersal file.
create function list_payroll_bank_accounts(target_company_id uuid)
returns table (id uuid, bank text, name text, clabe text)
language sql stable security definer set search_path = public, pg_temp as $$
  select id, bank, name, clabe
  from bank_accounts
  where company_id = target_company_id and currency = 'MXN'
    and target_company_id = any (get_permitted_company_ids('{payroll}', 'read'))
$$;

-- A `reversed` disbursement was paid, and its transaction then reversed.
create view payroll_disbursements with (security_invoker = true) as
select
  company_id, id, sequence_number, payroll_period_id as period_id, bank_account_id, amount,
  reject_reason,
  case when exists (
    select from bank_transactions
    where (company_id, disbursement_id) = (disbursements.company_id, disbursements.id)
      and reversed_transaction_id is not null
  ) then 'reversed' else status end as status
from disbursements
where payroll_period_id is not null;

-- Shows payroll the disbursements that are linked to a period, and no other.
create function list_payroll_disbursements(target_company_id uuid) returns setof payroll_disbursements
language sql stable security definer set search_path = public, pg_temp as $$
  select *
  from payroll_disbursements
  where company_id = target_company_id
    and target_company_id = any (get_permitted_company_ids('{payroll}', 'read'))
$$;

-- Lets payroll request up to the part of a final period's net that is not yet requested.
create function request_payroll_disbursement(
  target_company_id uuid, target_period_id uuid, target_account_id uuid, requested_amount numeric,
  payee text, description text
) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  disbursement_id constant uuid := gen_random_uuid();
begin
  if target_company_id <> all (get_permitted_company_ids('{payroll}', 'write')) then
    raise insufficient_privilege using message = 'payroll level write is required';
  end if;

  perform lock_ledger(target_company_id);
  insert into disbursements (
    company_id, id, bank_account_id, amount, payee, description, payroll_period_id
  )
  select company_id, disbursement_id, account.id, requested_amount, payee, description, period.id
  from payroll_periods as period
  join bank_accounts as account using (company_id)
  where (company_id, period.id, account.id) = (target_company_id, target_period_id, target_account_id)
    and period.status in ('approved', 'closed') and account.currency = 'MXN'
    and requested_amount <= net_total - (
      select coalesce(sum(amount), 0)
      from payroll_disbursements
      where (company_id, period_id) = (target_company_id, target_period_id)
        and status not in ('rejected', 'reversed')
    );
  if not found then
    raise exception 'PAYROLL_OVER_REQUESTED' using detail = format(
      'payroll period %s has no approved and unrequested MXN %s', target_period_id, requested_amount
    );
  end if;
  return disbursement_id;
end $$;
