-- Up Migration

create table users (
  id uuid primary key default gen_random_uuid(),
  display_name text not null check (char_length(display_name) between 1 and 120),
  birth_year smallint not null,
  birth_month smallint not null check (birth_month between 1 and 12),
  -- email and phone hold verified values only.
  email text unique check (email = lower(btrim(email))),
  phone text unique check (phone ~ '^\+[0-9]{8,15}$'),
  password_hash text,
  is_admin boolean not null default false,
  is_dependent boolean not null default false,
  home_zip_code text check (home_zip_code ~ '^[0-9]{5}$'),
  time_zone text,
  notify_new boolean not null default true,
  notify_changes boolean not null default true,
  digest text not null default 'none' check (digest in ('none', 'weekly', 'monthly')),
  default_reminders integer[] not null default '{60}' check (
    cardinality(default_reminders) <= 3
    and 0 <= all (default_reminders)
    and 10080 >= all (default_reminders)
  ),
  created_at timestamptz not null,
  deleted_at timestamptz,
  check (not is_dependent or num_nonnulls(email, phone, password_hash) = 0)
);

create table guardianships (
  guardian_id uuid not null references users on delete cascade,
  dependent_id uuid not null references users on delete cascade,
  primary key (guardian_id, dependent_id),
  check (guardian_id <> dependent_id)
);
create index on guardianships (dependent_id);

create table auth_sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  authenticated_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on auth_sessions (user_id);

create table auth_attempts (
  kind text not null check (kind in ('password', 'code')),
  identifier text not null,
  attempt_count integer not null,
  expires_at timestamptz not null,
  primary key (kind, identifier)
);
