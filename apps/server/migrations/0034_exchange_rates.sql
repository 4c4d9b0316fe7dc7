-- The rate table that the finance officer keeps.

create table exchange_rates (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  date date not null,
  usd_mxn numeric not null check (usd_mxn > 0),
  as_of timestamptz not null default get_current_time(),
  primary key (company_id, id),
  unique (company_id, date)
);

alter table exchange_rates enable row level security;
create policy select_by_level on exchange_rates for select using (
  company_id = any ((select get_permitted_company_ids('{invoices,treasury,cfo}', 'read'))::uuid[])
);
create policy manage_by_level on exchange_rates
  using (company_id = any ((select get_permitted_company_ids('{cfo}', 'write'))::uuid[]));
grant select, insert, update (usd_mxn, as_of), delete on exchange_rates to workforce_app;
call enable_audit('exchange_rates');

-- The latest rate on or before `rate_date`. Null if there is none.
create function get_usd_mxn_rate(target_company_id uuid, rate_date date) returns numeric
language sql stable
return (
  select usd_mxn
  from exchange_rates
  where company_id = target_company_id and date <= rate_date
  order by date desc
  limit 1
);

-- For an invoice or payment that states no rate. A table's rate is used for at most a week.
create function get_default_exchange_rate(target_company_id uuid, currency text, rate_date date)
returns numeric
language sql stable
return case currency
  when 'MXN' then 1
  when 'USD' then (
    select usd_mxn
    from exchange_rates
    where company_id = target_company_id and date between rate_date - 7 and rate_date
    order by date desc
    limit 1
  )
end;
