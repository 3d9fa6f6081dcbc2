-- Up Migration

-- A hand-over leaves the holder of a continuing office in place.
alter table offices add column is_continuing boolean not null default false;

-- The primary key is what makes the 00:05 job handle each edge of a term once.
create table term_transitions (
  installation_id uuid not null references installations on delete cascade,
  kind text not null check (kind in ('began', 'ended')),
  recorded_at timestamptz not null,
  primary key (installation_id, kind)
);

create table calendar_requests (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  name text not null check (char_length(name) between 1 and 120),
  organization text not null check (organization in ('demolay', 'jobsDaughters', 'rainbow')),
  address text not null,
  -- The city of the address: { city, state, lat, lng, timeZone }.
  place jsonb not null,
  contact_role text not null check (contact_role in ('advisor', 'parent', 'member', 'other')),
  note text not null check (char_length(note) <= 300),
  status text not null default 'pending' check (status in ('pending', 'approved', 'declined')),
  reason text check ((reason is not null) = (status = 'declined')),
  calendar_id uuid references calendars on delete cascade,
  created_at timestamptz not null,
  check ((calendar_id is not null) = (status = 'approved'))
);
create index on calendar_requests (user_id);
create index on calendar_requests (created_at, id) where status = 'pending';
create unique index on calendar_requests (user_id, organization, lower(name))
  where status = 'pending';

-- A report is about the event if event_id is set, and otherwise about the calendar.
create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid references users on delete set null,
  calendar_id uuid not null references calendars on delete cascade,
  -- Not a foreign key, so that deleting an event does not erase the reports about it.
  event_id uuid,
  occurrence_id uuid references occurrences on delete set null,
  category text not null check (category in ('safety', 'privacy', 'inappropriate', 'spam', 'other')),
  note text not null check (char_length(note) <= 300),
  -- What the reporter saw, which a later edit does not change.
  title text not null,
  content text not null,
  poster_id uuid references posters on delete set null,
  status text not null default 'open' check (status in ('open', 'dismissed', 'upheld')),
  created_at timestamptz not null
);
create index on reports (reporter_id);
create index on reports (occurrence_id);
create index on reports (poster_id);
create index on reports (created_at, id) where status = 'open';
create unique index on reports (coalesce(event_id, calendar_id), reporter_id) where status = 'open';

create index on events (taken_down_at) where taken_down_at is not null;
