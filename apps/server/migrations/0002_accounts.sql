-- Accounts. Only the server's own role reads the secrets; workforce_app has no grant on them.

create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique check (email = lower(email)),
  -- For an account without e-mail: a phone number in E.164, or a name.
  username text unique check (username = lower(username) and strpos(username, '@') = 0),
  display_name text not null,
  search_text text collate "C" not null generated always as (
    normalize_search_text(display_name || ' ' || coalesce(email, username, ''))
  ) stored,
  -- Null, like `email` and `username`, in a deactivated account.
  password_hash text,
  created_at timestamptz not null default get_current_time(),
  check (email is null or username is null),
  check (password_hash is not null or coalesce(email, username) is null)
);

alter table users enable row level security;
create policy select_self on users for select using (id = (select get_current_user_id()));
grant select (id, email, username, display_name, search_text) on users to workforce_app;

-- One sign-in on one device: a family of refresh tokens. Deleting it revokes its access tokens too.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

-- Tells every server process, at commit, to close the session's sockets. Sessions end too rarely for
-- this NOTIFY to delay other commits.
create function notify_session_end() returns trigger
language plpgsql as $$
begin
  perform pg_notify('ended_sessions', old.id::text);
  return null;
end $$;

create trigger notify_session_end after delete on sessions
  for each row when (old.expires_at > get_current_time()) execute function notify_session_end();

create table refresh_tokens (
  token_hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  parent_token_hash text,
  -- Set once a later token of the session has been used.
  is_superseded boolean not null default false,
  expires_at timestamptz not null
);
create index on refresh_tokens (session_id, is_superseded);

-- Single-use codes for sign-up, invitation, activation and password reset.
create table account_codes (
  code_hash text primary key,
  purpose text not null check (purpose in ('signUp', 'invitation', 'activation', 'passwordReset')),
  email text,
  invitation_company_id uuid,
  invitation_id uuid,
  expires_at timestamptz not null,
  check ((purpose = 'activation') = (email is null)),
  check ((purpose in ('invitation', 'activation')) = (invitation_id is not null))
);
create index on account_codes (email);

-- A record copies it, because only owners may read other users.
create function get_current_user_name() returns text
language sql stable
return (select display_name from users where id = get_current_user_id());
