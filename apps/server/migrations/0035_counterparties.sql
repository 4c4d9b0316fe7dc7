-- Customers (direction `issued`) and suppliers (`received`). Their first invoice creates them.

-- The RFC. SAT's two generic RFCs stand for many counterparties, which only the name tells apart.
create function get_counterparty_key(rfc text, name text) returns text
language sql immutable parallel safe
return case
  when rfc in ('XAXX010101000', 'XEXX010101000') then rfc || ' ' || normalize_search_text(name)
  else rfc
end;

create function get_default_payment_term_days() returns integer
language sql immutable
return 30;

create table counterparties (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  direction text not null check (direction in ('issued', 'received')),
  rfc text not null,
  name text not null,
  key text collate "C" not null generated always as (get_counterparty_key(rfc, name)) stored,
  search_text text collate "C" not null generated always as (
    normalize_search_text(name || ' ' || rfc)
  ) stored,
  payment_term_days integer not null default get_default_payment_term_days()
    check (payment_term_days >= 0),
  primary key (company_id, id),
  unique (key, company_id, direction)
);

alter table counterparties enable row level security;
create policy select_by_level on counterparties for select using (
  company_id = any ((select get_permitted_company_ids('{invoices,treasury,cfo}', 'read'))::uuid[])
);
create policy manage_by_level on counterparties
  using (company_id = any ((select get_permitted_company_ids('{invoices}', 'write'))::uuid[]));
grant select, insert, update (payment_term_days) on counterparties to workforce_app;
call enable_audit('counterparties');

create function get_payment_term_days(
  target_company_id uuid, target_direction text, target_rfc text, target_name text
) returns integer
language sql stable
return coalesce(
  (
    select payment_term_days
    from counterparties
    where company_id = target_company_id
      and direction = target_direction
      and key = get_counterparty_key(target_rfc, target_name)
  ),
  get_default_payment_term_days()
);
