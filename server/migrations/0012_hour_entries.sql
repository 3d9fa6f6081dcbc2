-- Up Migration

-- One person's part in one activity. Attendance that earns no service hours has hours = 0.
create table hour_entries (
  id uuid primary key default gen_random_uuid(),
  calendar_id uuid not null references calendars on delete cascade,
  user_id uuid not null references users on delete cascade,
  source text not null check (source in ('attendance', 'manual')),
  occurrence_id uuid references occurrences on delete set null,
  -- Copied from the occurrence, so that the entry outlives it.
  title text not null check (char_length(title) between 1 and 120),
  date date not null,
  -- Multiples of 0.25 and their sums are exact in binary floating point.
  hours double precision not null check (hours between 0 and 200 and hours * 4 = floor(hours * 4)),
  recorded_by uuid references users on delete set null,
  recorded_at timestamptz not null,
  corrected_by uuid references users on delete set null,
  version integer not null default 1,
  idempotency_key uuid,
  check (source = 'attendance' or (occurrence_id is null and hours > 0)),
  unique (occurrence_id, user_id),
  unique (calendar_id, user_id, idempotency_key)
);
create index on hour_entries (calendar_id, date);
create index on hour_entries (user_id, date, id);
create index on hour_entries (recorded_by);
create index on hour_entries (corrected_by) where corrected_by is not null;

-- The dates that most of the calendar's sitting officers share at `instant`, or else the half year.
create function current_term(target_calendar_id uuid, instant timestamptz)
returns table (from_date date, to_date date)
language sql stable as $$
  select
    coalesce(slate.term_start, half_year.start_date),
    coalesce(slate.term_end, (half_year.start_date + interval '6 months')::date - 1)
  from calendars c
  cross join lateral (select (instant at time zone c.time_zone)::date as date) today
  cross join lateral (
    select make_date(
      extract(year from today.date)::integer,
      case when extract(month from today.date) <= 6 then 1 else 7 end,
      1
    ) as start_date
  ) half_year
  left join lateral (
    select i.term_start, i.term_end from installations i
    where i.calendar_id = c.id and today.date between i.term_start and i.term_end
    group by i.term_start, i.term_end
    order by count(*) desc, i.term_start desc, i.term_end
    limit 1
  ) slate on true
  where c.id = target_calendar_id
$$;
