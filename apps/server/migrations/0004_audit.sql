-- The audit log, written by statement-level triggers in the transaction of each write.
-- An entry is the first log row of a statement. An update or delete of several rows continues with
-- one log row for each of the others.

create table audit_log (
  company_id uuid not null,
  id bigint not null generated always as identity,
  -- Null for a scheduled job. Not a foreign key: the log outlives an account.
  user_id uuid default get_current_user_id(),
  entity text not null,
  -- The row that `old_values` and `new_values` belong to.
  entity_id uuid not null,
  -- Starts with `entity_id`. In an entry, every row of the statement.
  entity_ids uuid[] not null,
  -- The length of `entity_ids`, so that a list never reads that array. Null unless this is an entry.
  record_count integer,
  -- insert, update or delete.
  action text not null,
  is_routine boolean not null,
  old_values jsonb,
  new_values jsonb,
  at timestamptz not null default get_current_time(),
  -- With `company_id` first, stale statistics let the planner scan a company's whole log for a page.
  primary key (id, company_id)
);
-- Every filter of the viewer merges ranges of one of these two. Both hold the same rows; their
-- predicates differ so that a query by user can rule out the first.
create index audit_log_entries on audit_log (company_id, entity, is_routine, at, id)
  where record_count > 0;
create index audit_log_user_entries on audit_log (user_id, company_id, entity, is_routine, at, id)
  where record_count is not null;
-- The updates and deletes of one row, from which its earlier values are derived.
create index audit_log_row_changes on audit_log (company_id, entity, entity_id, id)
  where old_values is not null;

alter table audit_log enable row level security;
create policy select_as_owner on audit_log for select
  using (company_id = any ((select get_owned_company_ids())::uuid[]));
grant select on audit_log to workforce_app;

-- For tables whose rows are final. The server maps the message to a 409 with that code.
create function reject_change() returns trigger
language plpgsql as $$
begin
  raise exception 'RECORD_IS_FINAL' using detail = format('%s rejects %s', tg_table_name, tg_op);
end $$;

create trigger reject_change before update or delete or truncate on audit_log
  for each statement execute function reject_change();

-- Adds a line to the setting that the server reads at commit and publishes as events. It adds each
-- only once, or a row trigger's statements would make a bulk write quadratic.
create function track_change(company_id uuid, entity text) returns text
language plpgsql as $$
declare
  changes constant text := coalesce(current_setting('app.changes', true), '');
  change constant text := concat(company_id, ' ', entity, e'\n');
begin
  return case when strpos(changes, change) = 0 then set_config('app.changes', changes || change, true) end;
end $$;

-- Frequent writes that an owner rarely looks for. Resolving an alert by hand is not one of them.
create function is_routine_write(entity text, new_values jsonb default null) returns boolean
language sql immutable
return entity in (
    'check_ins', 'payroll_lines', 'invoice_events', 'invoice_settlements', 'invoice_relations',
    'invoice_imports', 'expected_invoice_files', 'disbursement_allocations', 'listed_taxpayers',
    'vat_balances', 'schedule_runs', 'schedule_exceptions', 'overtime_candidates', 'payroll_changes'
  )
  or entity = 'payroll_entries' and (new_values - '{paid_amount,is_paid_off}'::text[] = '{}') is true
  or entity in ('invoices', 'bank_accounts')
    and (new_values - '{settled_amount,reserved_amount,open_amount,balance}'::text[] = '{}') is true
  or entity = 'alerts' and new_values ->> 'resolved_by' is null
  or entity = 'candidates' and (new_values - 'rank' = '{}') is true;

-- One log row for each statement and company, with the ids of the affected rows.
create function audit_row_ids() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  changed_company_id uuid;
begin
  for changed_company_id in
    insert into audit_log (company_id, entity, entity_id, entity_ids, record_count, action, is_routine)
    select
      company_id, tg_table_name, (array_agg(id))[1], array_agg(id), count(*), lower(tg_op),
      is_routine_write(tg_table_name)
    from affected_rows
    group by company_id
    returning company_id
  loop
    perform track_change(changed_company_id, tg_table_name);
  end loop;
  return null;
end $$;

-- One log row for each updated row, with the old and new values of the columns that changed.
create function audit_updated_values() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  changed_company_id uuid;
begin
  -- Grouping pairs the rows. A join would keep the nested loop planned for a one-row update.
  for changed_company_id in
    with row_versions as (
      select company_id, id, jsonb_object_agg(version, row_values) as versions
      from (
        select company_id, id, 'old' as version, to_jsonb(old_rows) as row_values from old_rows
        union all
        select company_id, id, 'new', to_jsonb(new_rows) from new_rows
      ) as all_rows
      group by company_id, id
    ), logged as (
      insert into audit_log (
        company_id, entity, entity_id, entity_ids, record_count, action, is_routine, old_values,
        new_values
      )
      select
        company_id, tg_table_name, id,
        case when row_number() over company_rows = 1 then array_agg(id) over company_rows else array[id] end,
        case when row_number() over company_rows = 1 then count(*) over company_rows end,
        'update', is_routine_write(tg_table_name, changed.new_values), changed.old_values,
        changed.new_values
      from row_versions, lateral (
        select jsonb_object_agg(key, versions -> 'old' -> key), jsonb_object_agg(key, value)
        from jsonb_each((versions -> 'new') - 'search_text')
        where value is distinct from versions -> 'old' -> key
      ) as changed (old_values, new_values)
      where changed.new_values is not null
      window company_rows as (partition by company_id)
      returning company_id
    )
    select distinct company_id from logged
  loop
    perform track_change(changed_company_id, tg_table_name);
  end loop;
  return null;
end $$;

-- One log row for each deleted row, with all its values.
create function audit_deleted_values() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  changed_company_id uuid;
begin
  for changed_company_id in
    with logged as (
      insert into audit_log (
        company_id, entity, entity_id, entity_ids, record_count, action, is_routine, old_values
      )
      select
        company_id, tg_table_name, id,
        case when row_number() over company_rows = 1 then array_agg(id) over company_rows else array[id] end,
        case when row_number() over company_rows = 1 then count(*) over company_rows end,
        'delete', is_routine_write(tg_table_name), to_jsonb(affected_rows) - 'search_text'
      from affected_rows
      window company_rows as (partition by company_id)
      returning company_id
    )
    select distinct company_id from logged
  loop
    perform track_change(changed_company_id, tg_table_name);
  end loop;
  return null;
end $$;

-- Call this for every company table. The table needs `company_id` and `id`, and must hold no
-- secret. `is_calculated` logs ids only, for rows that a calculation rewrites in bulk.
create procedure enable_audit(audited_table regclass, is_calculated boolean default false)
language plpgsql as $$
declare
  trigger_template constant text := 'create trigger audit_%2$s after %2$s on %1$s '
    'referencing %3$s for each statement execute function %4$s()';
begin
  execute format(trigger_template, audited_table, 'insert', 'new table affected_rows', 'audit_row_ids');
  if is_calculated then
    execute format(trigger_template, audited_table, 'update', 'new table affected_rows', 'audit_row_ids');
    execute format(trigger_template, audited_table, 'delete', 'old table affected_rows', 'audit_row_ids');
  else
    execute format(trigger_template, audited_table, 'update', 'old table old_rows new table new_rows', 'audit_updated_values');
    execute format(trigger_template, audited_table, 'delete', 'old table affected_rows', 'audit_deleted_values');
  end if;
end $$;

call enable_audit('companies');
call enable_audit('members');
call enable_audit('memberships');
