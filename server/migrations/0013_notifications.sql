-- Up Migration

alter table users
  -- The first date of the latest week or month for which a digest was queued.
  add last_digest_date date,
  add unsubscribe_token uuid not null unique default gen_random_uuid();

alter table event_change_participants add is_going boolean not null default false;
create index on event_changes (occurrence_id);

-- Batches of event_changes that have yet to be turned into notifications.
create table pending_change_batches (
  batch_id uuid primary key,
  calendar_id uuid not null references calendars on delete cascade,
  sequence_number bigint not null generated always as identity
);
create index on pending_change_batches (calendar_id);

create table push_tokens (
  auth_session_id uuid primary key references auth_sessions on delete cascade,
  token text not null unique,
  platform text not null check (platform in ('ios', 'android')),
  -- False without the notification permission. The device still takes background pushes.
  can_alert boolean not null
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  -- Orders rows that have the same created_at.
  sequence_number bigint not null generated always as identity,
  user_id uuid not null references users on delete cascade,
  type text not null,
  title text not null,
  body text not null,
  -- The app route that a tap opens.
  path text not null,
  calendar_id uuid references calendars on delete cascade,
  -- A cancellation outlives its event and occurrence, so neither id is a foreign key.
  event_id uuid,
  occurrence_id uuid,
  -- The user whom the text names.
  subject_user_id uuid references users on delete cascade,
  has_mail_fallback boolean not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (user_id, created_at, sequence_number);
create index on notifications (subject_user_id) where subject_user_id is not null;
create index on notifications (created_at);

-- The outbox: one row for each push or mail that has yet to be accepted.
create table deliveries (
  id bigint primary key generated always as identity,
  kind text not null check (kind in ('alertPush', 'backgroundPush', 'changeMail', 'digestMail')),
  user_id uuid not null references users on delete cascade,
  auth_session_id uuid references push_tokens on delete cascade,
  notification_id uuid references notifications on delete cascade,
  channel text not null generated always as (
    case when auth_session_id is null then 'mail' else 'push' end
  ) stored,
  -- The device of a push, or the user of a mail.
  destination_id uuid not null generated always as (coalesce(auth_session_id, user_id)) stored,
  attempt_count integer not null default 0,
  run_at timestamptz not null default '-infinity',
  created_at timestamptz not null,
  check ((auth_session_id is not null) = (kind in ('alertPush', 'backgroundPush'))),
  check ((notification_id is not null) = (kind in ('alertPush', 'changeMail')))
);
create index on deliveries (channel, run_at, id);
create index on deliveries (destination_id, id);
create index on deliveries (user_id);
create index on deliveries (auth_session_id);
create index on deliveries (notification_id);
