-- The unprivileged role that requests run as, and the functions that every feature uses.

-- Roles belong to the cluster, so the migration of another database may create this one first.
do $$
begin
  if to_regrole('workforce_app') is null then
    create role workforce_app nologin;
  end if;
exception when duplicate_object or unique_violation then
  null;
end $$;

do $$
begin
  if not pg_has_role('workforce_app', 'usage') then
    grant workforce_app to current_user;
  end if;
exception when duplicate_object or unique_violation then
  null;
end $$;

grant usage on schema public to workforce_app;

-- Lets an exclusion constraint combine ids with a range.
create extension if not exists btree_gist;

-- Other roles of the cluster must not call the security definer functions.
alter default privileges revoke execute on functions from public;
alter default privileges in schema public grant execute on functions to workforce_app;

-- Null outside a request.
create function get_current_user_id() returns uuid
language sql stable
return nullif(current_setting('app.user_id', true), '')::uuid;

-- The server's Clock at the start of the transaction.
create function get_current_time() returns timestamptz
language sql stable
return coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now());

-- Lower case without accents, for the stored columns that lists search and sort on.
create function normalize_search_text(original_text text) returns text
language sql immutable parallel safe
return lower(regexp_replace(normalize(original_text, nfd), '[\u0300-\u036f]', '', 'g'));

-- The job commits or rolls back with the caller's transaction. Payloads are stored in clear.
create function enqueue_job(job_name text, payload json) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform graphile_worker.add_job(job_name, payload);
end $$;

-- The layout that rate-limiter-flexible expects.
create unlogged table rate_limits (
  key text primary key,
  points integer not null default 0,
  expire bigint
);
