-- Up Migration

alter table posters
  add column uploaded_by uuid references users on delete set null,
  -- When an event, an open suggestion or a draft was last known to refer to the poster.
  add column last_used_at timestamptz not null default now();
alter table posters alter column last_used_at drop default;
create index on posters (uploaded_by, created_at);

create table suggestions (
  id uuid primary key default gen_random_uuid(),
  calendar_id uuid not null,
  event_id uuid not null,
  -- Both are set for one date of a series. The date outlives a deleted occurrence.
  occurrence_id uuid references occurrences on delete set null,
  occurrence_date date check (occurrence_id is null or occurrence_date is not null),
  base_version integer not null,
  -- [{ field, from, to }]
  changes jsonb not null,
  poster_id uuid references posters on delete set null,
  note text not null check (char_length(note) <= 300),
  author_id uuid not null references users on delete cascade,
  status text not null default 'open' check (status in ('open', 'applied', 'declined')),
  reason text check (char_length(reason) between 1 and 300),
  created_at timestamptz not null,
  reviewed_at timestamptz,
  reviewed_by uuid references users on delete set null,
  check ((status = 'declined') = (reason is not null)),
  check ((status = 'open') = (reviewed_at is null)),
  foreign key (calendar_id, event_id) references events (calendar_id, id) on delete cascade
);
create index on suggestions (calendar_id, status, created_at, id);
create index on suggestions (author_id, created_at, id);
create index on suggestions (event_id);
create index on suggestions (occurrence_id);
create index on suggestions (poster_id);
create index on suggestions (reviewed_by);
