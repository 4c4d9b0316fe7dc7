-- Push notifications. These tables hold personal choices and delivery state, not a company's
-- records, so they have no audit trigger and name their company `source_company_id`.

-- One session's phone. It ends with the session.
create table push_registrations (
  token text primary key,
  id uuid not null unique default gen_random_uuid(),
  session_id uuid not null unique references sessions on delete cascade,
  language text not null check (language in ('es', 'en'))
);

-- A token that another session registered moves to the caller's, under a new id.
create function save_push_registration(caller_session_id uuid, new_token text, new_language text)
returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  registration_id uuid;
begin
  -- The row lock serializes registrations for one session.
  perform from sessions
  where id = caller_session_id and user_id = get_current_user_id() for no key update;
  if not found then
    return null;
  end if;

  delete from push_registrations where session_id = caller_session_id and token <> new_token;
  insert into push_registrations as existing (token, session_id, language)
  values (new_token, caller_session_id, new_language)
  on conflict (token) do update set
    id = case when existing.session_id = excluded.session_id then existing.id else excluded.id end,
    session_id = excluded.session_id,
    language = excluded.language
  returning id into registration_id;
  return registration_id;
end $$;

-- Without a row, a member receives every kind, for every plant.
create table notification_settings (
  source_company_id uuid not null,
  user_id uuid not null,
  disabled_kinds text[] not null,
  plant_ids uuid[] not null,
  primary key (source_company_id, user_id),
  foreign key (source_company_id, user_id) references members (company_id, user_id) on delete cascade
);

alter table notification_settings enable row level security;
create policy manage_own on notification_settings using (user_id = (select get_current_user_id()));
grant select, insert, update (disabled_kinds, plant_ids) on notification_settings to workforce_app;

-- Each registered phone with its user's current access and settings in each of their companies.
create view push_recipients with (security_invoker) as
select
  member_access.company_id, member_access.user_id, is_owner, granted_levels, employee_id,
  session_id, token, language,
  coalesce(disabled_kinds, '{}') as disabled_kinds,
  coalesce(plant_ids, '{}') as plant_ids
from member_access
join sessions on sessions.user_id = member_access.user_id and expires_at > get_current_time()
join push_registrations on session_id = sessions.id
left join notification_settings as settings
  on (source_company_id, settings.user_id) = (member_access.company_id, member_access.user_id);

-- What triggers record for the jobs. A plain insert without a unique key never makes a request wait.
create table notification_events (
  type text not null check (type in (
    'attendanceApproval', 'flaggedCheckIn', 'disbursementApproval',
    'payslip', 'leaveDecision', 'correctionDecision'
  )),
  source_company_id uuid not null,
  record_id uuid not null,
  employee_id uuid,
  author_id uuid default get_current_user_id(),
  created_at timestamptz not null default get_current_time()
);

-- The trigger's argument is the event's type.
create function record_notification_event() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into notification_events (type, source_company_id, record_id, employee_id)
  values (tg_argv[0], new.company_id, new.id, (to_jsonb(new) ->> 'employee_id')::uuid);
  return null;
end $$;

create trigger notify_request after insert on leaves
  for each row when (new.status = 'requested')
  execute function record_notification_event('attendanceApproval');
create trigger notify_decision after update of status on leaves
  for each row when (old.status = 'requested' and new.status in ('approved', 'rejected'))
  execute function record_notification_event('leaveDecision');

create trigger notify_request after insert on correction_requests
  for each row execute function record_notification_event('attendanceApproval');
create trigger notify_decision after update of status on correction_requests
  for each row when (old.status = 'requested' and new.status in ('approved', 'rejected'))
  execute function record_notification_event('correctionDecision');

create trigger notify_proposal after update of status on overtime_candidates
  for each row when (old.status <> 'pending' and new.status = 'pending')
  execute function record_notification_event('attendanceApproval');

create trigger notify_flag after insert on check_ins
  for each row when (new.is_flagged) execute function record_notification_event('flaggedCheckIn');

create trigger notify_request after insert on disbursements
  for each row execute function record_notification_event('disbursementApproval');

create trigger notify_approval after update of status on payroll_periods
  for each row when (old.status = 'calculated' and new.status = 'approved')
  execute function record_notification_event('payslip');

-- A shift summary is queued by the one transaction that inserts its key.
create table shift_summary_keys (
  key text primary key,
  created_at timestamptz not null default get_current_time()
);

-- The messages that Expo has not accepted yet. No foreign key, so that a sign-out never waits for a
-- job: a message whose session has ended has no recipient, and is deleted when its turn comes.
create table push_messages (
  id bigint primary key generated always as identity,
  session_id uuid not null,
  source_company_id uuid not null,
  -- A `NotificationData`.
  data jsonb not null,
  attempt_count integer not null default 0,
  next_attempt_at timestamptz not null default get_current_time(),
  expires_at timestamptz not null
);
create index on push_messages (expires_at, id);

-- The accepted messages whose receipts have not been read yet.
create table push_tickets (
  id text primary key,
  session_id uuid not null,
  token text not null,
  created_at timestamptz not null default get_current_time()
);
