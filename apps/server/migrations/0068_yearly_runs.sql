-- The options of a period of kind `aguinaldo` or `ptu`. Such a period spans the year that it pays for.

create unique index on payroll_periods (company_id, start_date) where kind = 'ptu';

create table yearly_runs (
  company_id uuid not null,
  id uuid not null generated always as (period_id) stored,
  period_id uuid not null,
  isr_method text not null check (isr_method in ('article174', 'article96')),
  subtracts_unworked_days boolean not null,
  -- Only PTU has these. The fund includes the unclaimed amount.
  fund numeric(16, 2) check (fund >= 0),
  unclaimed_amount numeric(14, 2) check (unclaimed_amount between 0 and fund),
  primary key (company_id, period_id),
  foreign key (company_id, period_id) references payroll_periods on delete cascade
);
create index on yearly_runs (company_id, id);

alter table yearly_runs enable row level security;
create policy select_by_level on yearly_runs for select
  using (company_id = any ((select get_permitted_company_ids('{payroll}', 'read'))::uuid[]));
create policy insert_by_level on yearly_runs for insert
  with check (company_id = any ((select get_permitted_company_ids('{payroll}', 'write'))::uuid[]));
grant select, insert on yearly_runs to workforce_app;
call enable_audit('yearly_runs');
call protect_final_periods('yearly_runs');
