-- Accounts. Only the server's own role reads the secrets; workforce_app has no grant on them.

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  display_name text not null,
  search_text text collate "C" not null
    generated always as (normalize_search_text(display_name || ' ' || email)) stored,
  password_hash text not null,
  created_at timestamptz not null default get_current_time()
);

alter table users enable row level security;
create policy select_self on users for select using (id = (select get_current_user_id()));
grant select (id, email, display_name, search_text) on users to workforce_app;

-- One sign-in on one device: a family of refresh tokens. Deleting it revokes its access tokens too.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table refresh_tokens (
  token_hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  parent_token_hash text,
  -- Set once a later token of the session has been used.
  is_superseded boolean not null default false,
  expires_at timestamptz not null
);
create index on refresh_tokens (session_id, is_superseded);

-- Single-use codes for sign-up, invitation and password reset.
create table account_codes (
  code_hash text primary key,
  purpose text not null check (purpose in ('signUp', 'invitation', 'passwordReset')),
  email text not null,
  invitation_company_id uuid,
  invitation_id uuid,
  expires_at timestamptz not null,
  check ((purpose = 'invitation') = (invitation_id is not null))
);
create index on account_codes (email);
