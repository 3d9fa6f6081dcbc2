-- Up Migration

alter table users
  add terms_accepted_at timestamptz,
  add two_step boolean not null default false,
  -- Set when STOP turns two-step off, until the owner chooses a setting.
  add needs_two_step_review boolean not null default false,
  -- A pending request to turn two-step off: the id in its cancellation link, and when it applies.
  add two_step_reset_id uuid unique,
  add two_step_reset_at timestamptz,
  add check (not two_step or phone is not null),
  add check ((two_step_reset_id is null) = (two_step_reset_at is null));
create index on users (two_step_reset_at) where two_step_reset_at is not null;

alter table auth_sessions add device_name text;

create table platform_identities (
  provider text not null check (provider in ('apple', 'google')),
  subject text not null,
  user_id uuid not null references users on delete cascade,
  primary key (provider, subject)
);
create index on platform_identities (user_id);

create table recovery_codes (
  user_id uuid not null references users on delete cascade,
  code_hash text not null,
  primary key (user_id, code_hash)
);

-- The step at which an unfinished sign-in waits. `state` holds what is proven so far.
create table auth_flows (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  step text not null check (step in ('code', 'secondStep', 'email', 'signUp', 'newPassword')),
  state jsonb not null,
  user_id uuid references users on delete cascade,
  expires_at timestamptz not null
);
create index on auth_flows (user_id);

-- The pending code of a sign-in, or of a signed-in device's change of email or phone.
create table challenges (
  owner_id uuid primary key generated always as (coalesce(flow_id, auth_session_id)) stored,
  flow_id uuid references auth_flows on delete cascade,
  auth_session_id uuid references auth_sessions on delete cascade,
  channel text not null check (channel in ('email', 'sms')),
  destination text not null,
  code_hash text not null,
  link_hash text unique,
  expires_at timestamptz not null,
  check (num_nonnulls(flow_id, auth_session_id) = 1)
);
create index on challenges (flow_id);
create index on challenges (auth_session_id);

create table send_counts (
  counter_key text primary key,
  send_count integer not null,
  expires_at timestamptz not null
);

-- By number rather than by user, because STOP also binds for a number without an account.
create table sms_opt_outs (phone text primary key);
