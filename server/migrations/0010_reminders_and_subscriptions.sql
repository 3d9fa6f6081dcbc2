-- Up Migration

-- A row replaces the user's default reminders for one occurrence; an empty array turns them off.
create table reminders (
  user_id uuid not null references users on delete cascade,
  occurrence_id uuid not null references occurrences on delete cascade,
  offset_minutes integer[] not null check (
    cardinality(offset_minutes) <= 3
    and 0 <= all (offset_minutes)
    and 10080 >= all (offset_minutes)
  ),
  primary key (user_id, occurrence_id)
);
create index on reminders (occurrence_id);

create table subscriptions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- Null for all calendars that the user follows.
  calendar_id uuid references calendars on delete cascade,
  token text not null unique
);
create unique index on subscriptions (user_id, coalesce(calendar_id::text, ''));
create index on subscriptions (calendar_id);
