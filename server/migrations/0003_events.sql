-- Up Migration

create table posters (
  id uuid primary key,
  calendar_id uuid not null references calendars on delete cascade,
  aspect_ratio real not null,
  thumbhash text not null,
  created_at timestamptz not null,
  unique (calendar_id, id)
);

create table events (
  id uuid primary key default gen_random_uuid(),
  calendar_id uuid not null references calendars on delete cascade,
  title text not null check (char_length(title) between 1 and 120),
  type text not null check (type in ('meeting', 'service', 'social', 'fundraiser', 'other')),
  all_day boolean not null,
  start_date date not null,
  start_time time,
  end_date date not null check (end_date - start_date between 0 and 365),
  end_time time,
  time_zone text not null,
  rrule text,
  -- Last local date up to which rrule is expanded into occurrences.
  expanded_until date not null,
  venue jsonb,
  description text not null default '' check (char_length(description) <= 5000),
  visibility text not null check (visibility in ('public', 'members')),
  poster_id uuid,
  source text not null check (source in ('app', 'paste', 'import')),
  version integer not null default 1,
  updated_at timestamptz not null,
  updated_by uuid references users on delete set null,
  taken_down_at timestamptz,
  check (all_day = (start_time is null) and all_day = (end_time is null)),
  unique (calendar_id, id),
  foreign key (calendar_id, poster_id) references posters (calendar_id, id)
);
create index on events (poster_id) where poster_id is not null;
create index on events (calendar_id, visibility) include (id) where taken_down_at is null;
create index on events (updated_by);
create index on events (expanded_until) where rrule is not null;

create table occurrences (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null,
  calendar_id uuid not null,
  -- The local date that the rule produced.
  recurrence_date date not null,
  all_day boolean not null,
  start_date date not null,
  start_time time,
  end_date date not null,
  end_time time,
  time_zone text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at >= starts_at),
  -- Cancelled by an editor.
  is_cancelled boolean not null default false,
  -- No longer produced by the rule, and retained for its participants or its cancellation.
  is_dropped boolean not null default false,
  status text not null generated always as (
    case when is_cancelled or is_dropped then 'cancelled' else 'scheduled' end
  ) stored,
  -- The people who answered "going", with their guests. A trigger on rsvps maintains it.
  going_count integer not null default 0,
  unique (event_id, recurrence_date),
  foreign key (calendar_id, event_id) references events (calendar_id, id) on delete cascade
);
create index on occurrences (calendar_id, starts_at, id, end_date, start_date);

create table rsvps (
  occurrence_id uuid not null references occurrences on delete cascade,
  user_id uuid not null references users on delete cascade,
  answer text not null check (answer in ('going', 'maybe', 'no')),
  guest_count smallint not null check (guest_count between 0 and 3),
  primary key (occurrence_id, user_id)
);
create index on rsvps (user_id, occurrence_id);

create function update_going_count() returns trigger language plpgsql as $$
begin
  if old.answer = 'going' then
    update occurrences set going_count = going_count - 1 - old.guest_count where id = old.occurrence_id;
  end if;
  if new.answer = 'going' then
    update occurrences set going_count = going_count + 1 + new.guest_count where id = new.occurrence_id;
  end if;
  return null;
end
$$;
create trigger update_going_count after insert or update or delete on rsvps
  for each row execute function update_going_count();

create table bookmarks (
  user_id uuid not null references users on delete cascade,
  occurrence_id uuid not null references occurrences on delete cascade,
  primary key (user_id, occurrence_id)
);
create index on bookmarks (occurrence_id);
