-- Disbursements, the invoices that they pay, and what treasury may know of payroll.

create table disbursements (
  company_id uuid not null,
  id uuid not null,
  sequence_number bigint not null generated always as identity,
  bank_account_id uuid not null,
  -- In the account's currency.
  amount numeric(14, 2) not null check (amount > 0),
  exchange_rate numeric check (exchange_rate > 0),
  payee text not null,
  description text,
  search_text text collate "C" not null generated always as (
    normalize_search_text(payee || coalesce(' ' || description, ''))
  ) stored,
  payroll_period_id uuid,
  status text not null default 'requested' check (status in ('requested', 'approved', 'paid', 'rejected')),
  reject_reason text,
  -- `[{ status, authorName, at }]`, oldest first.
  timeline jsonb not null default '[]',
  primary key (company_id, id),
  foreign key (company_id, bank_account_id) references bank_accounts,
  -- A period that was reopened can be deleted. Its rejected disbursements stay.
  foreign key (company_id, payroll_period_id) references payroll_periods
    on delete set null (payroll_period_id)
);
create index on disbursements (company_id, sequence_number);
create index on disbursements (company_id, status, sequence_number);
create index on disbursements (payroll_period_id, company_id) where payroll_period_id is not null;

alter table bank_transactions add foreign key (company_id, disbursement_id) references disbursements;

alter table disbursements enable row level security;
create policy select_by_level on disbursements for select
  using (company_id = any ((select get_permitted_company_ids('{treasury,cfo}', 'read'))::uuid[]));
create policy manage_by_level on disbursements
  using (company_id = any ((select get_permitted_company_ids('{treasury}', 'write'))::uuid[]));
create policy decide_as_approver on disbursements as restrictive for update
  using (true)
  with check (
    status = 'paid'
    or company_id = any ((select get_permitted_company_ids('{treasury}', 'approve'))::uuid[])
  );
grant select, update (status, reject_reason), insert (
  company_id, id, bank_account_id, amount, exchange_rate, payee, description, payroll_period_id
) on disbursements to workforce_app;
call enable_audit('disbursements');

create trigger reject_change before update on disbursements
  for each row when (
    old.status = 'paid' or (old.status, new.status) = ('requested', 'paid')
    or old.status = 'rejected' and (old.payroll_period_id is null or new.payroll_period_id is not null)
  )
  execute function reject_change();

create function extend_timeline() returns trigger
language plpgsql as $$
begin
  new.timeline := new.timeline || jsonb_build_object(
    'status', new.status, 'authorName', get_current_user_name(), 'at', get_current_time()
  );
  return new;
end $$;

create trigger extend_timeline before insert or update of status on disbursements
  for each row execute function extend_timeline();

create table disbursement_allocations (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  disbursement_id uuid not null,
  invoice_id uuid not null,
  -- In the invoice's currency.
  amount numeric(14, 2) not null check (amount > 0),
  primary key (company_id, id),
  unique (disbursement_id, company_id, invoice_id),
  foreign key (company_id, disbursement_id) references disbursements,
  foreign key (company_id, invoice_id) references invoices
);
create index on disbursement_allocations (invoice_id, company_id);

alter table disbursement_allocations enable row level security;
create policy select_by_level on disbursement_allocations for select
  using (company_id = any ((select get_permitted_company_ids('{treasury,cfo}', 'read'))::uuid[]));
create policy insert_by_level on disbursement_allocations for insert
  with check (company_id = any ((select get_permitted_company_ids('{treasury}', 'write'))::uuid[]));
grant select, insert on disbursement_allocations to workforce_app;
call enable_audit('disbursement_allocations');

create function update_reserved_amounts() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update invoices
  set reserved_amount = reserved_amount + case when new.status = 'approved' then amount else -amount end
  from disbursement_allocations as allocation
  where (allocation.company_id, disbursement_id) = (new.company_id, new.id)
    and (invoices.company_id, invoices.id) = (allocation.company_id, invoice_id);
  return null;
end $$;

create trigger update_reserved_amounts after update of status on disbursements
  for each row when ((old.status = 'approved') <> (new.status = 'approved'))
  execute function update_reserved_amounts();

-- Shows treasury and cfo the kind, dates and net total of each approved period, and no line.
-- `payable_amount` is what no approved or paid disbursement covers.
create function list_payroll_payables(target_company_id uuid) returns table (
  id uuid, kind text, pay_group_name text, start date, "end" date, payment_date date,
  net_total numeric, payable_amount numeric
)
language sql stable security definer set search_path = public, pg_temp as $$
  select period.id, kind, (
    select name from pay_groups where (company_id, id) = (period.company_id, pay_group_id)
  ), start_date, end_date, payment_date, net_total, net_total - (
    select coalesce(sum(case when status = 'approved' then amount else paid_amount end), 0)
    from disbursements, lateral (
      select -sum(amount) as paid_amount from bank_transactions
      where (company_id, disbursement_id) = (disbursements.company_id, disbursements.id)
    ) as payments
    where (company_id, payroll_period_id) = (period.company_id, period.id)
  )
  from payroll_periods as period
  where company_id = target_company_id
    and status in ('approved', 'closed')
    and target_company_id = any (get_permitted_company_ids('{treasury,cfo}', 'read'))
$$;
