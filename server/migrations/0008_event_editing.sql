-- Up Migration

alter table events
  add column poster_description text not null default ''
    check (char_length(poster_description) <= 300),
  add column agenda_sessions jsonb check (jsonb_array_length(agenda_sessions) between 1 and 100),
  -- Dates that rrule produces and that an editor deleted.
  add column excluded_dates date[] not null default '{}',
  -- Shared by the events into which "this and following" edits divided one series.
  add column series_id uuid,
  add check (rrule is null or agenda_sessions is null);
create index on events (series_id) where series_id is not null;

alter table occurrences
  -- The API fields, other than the schedule, in which this date differs from its event.
  add column overrides jsonb,
  add column override_poster_id uuid
    generated always as (right(overrides ->> 'posterUrl', 36)::uuid) stored,
  -- The schedule columns were set for this date alone, so a series edit keeps them.
  add column is_moved boolean not null default false,
  -- The start before the latest reschedule, as an instant and as wall-clock values.
  add column rescheduled_from timestamptz,
  add column rescheduled_from_date date,
  add column rescheduled_from_time time,
  add foreign key (calendar_id, override_poster_id) references posters (calendar_id, id);
create index on occurrences (override_poster_id) where override_poster_id is not null;

-- A record outlives its event and occurrence, so neither id is a foreign key.
create table event_changes (
  id uuid primary key,
  batch_id uuid not null,
  calendar_id uuid not null references calendars on delete cascade,
  event_id uuid not null,
  occurrence_id uuid not null,
  type text not null check (
    type in ('created', 'cancelled', 'restored', 'deleted', 'rescheduled', 'corrected', 'venueChanged')
  ),
  -- The occurrence's title, visibility, status, schedule and venues.
  old_value jsonb check ((old_value is null) = (type = 'created')),
  new_value jsonb check ((new_value is null) = (type = 'deleted')),
  actor_id uuid references users on delete set null,
  created_at timestamptz not null
);
create index on event_changes (batch_id);
create index on event_changes (calendar_id);
create index on event_changes (actor_id);
create index on event_changes (created_at);

-- The users who had answered or saved the occurrence of a 'deleted' change.
create table event_change_participants (
  change_id uuid not null references event_changes on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (change_id, user_id)
);
create index on event_change_participants (user_id);

create table event_publications (
  user_id uuid not null references users on delete cascade,
  idempotency_key uuid not null,
  event_id uuid not null references events on delete cascade,
  request_hash text not null,
  response jsonb not null,
  created_at timestamptz not null,
  primary key (user_id, idempotency_key)
);
create index on event_publications (event_id);
