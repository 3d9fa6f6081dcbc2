import { createPosterUrlSql } from '../posters/url.js';
import { MAX_OCCURRENCE_DAY_COUNT } from '../recurrence/schedule.js';

// The fields of the event `e` as they apply to its occurrence `o`.
const TITLE = `coalesce(o.overrides ->> 'title', e.title)`;
const TYPE = `coalesce(o.overrides ->> 'type', e.type)`;
const VENUE = `coalesce(o.overrides -> 'venue', e.venue)`;
const DESCRIPTION = `coalesce(o.overrides ->> 'description', e.description)`;

/**
 * Builds the query that returns whole `Occurrence` objects in start order. `idSql` selects the
 * column `id` and must apply `event_viewers`. Parameter $1 is the viewer's user id.
 */
export function createOccurrenceSql(idSql) {
  return `
    select o.id, o.event_id as "eventId", o.calendar_id as "calendarId", c.name as "calendarName",
      e.version, ${TITLE} as title, ${TYPE} as type, ${VENUE} as venue,
      ${DESCRIPTION} as description, e.rrule, e.visibility, e.source,
      coalesce(o.overrides ->> 'posterDescription', e.poster_description) as "posterDescription",
      e.agenda_sessions as "agendaSessions", o.rescheduled_from as "rescheduledFrom",
      o.rescheduled_from_date as "rescheduledFromDate",
      o.rescheduled_from_time as "rescheduledFromTime",
      e.updated_at as "updatedAt", o.status, o.all_day as "allDay", o.time_zone as "timeZone",
      o.start_date as "startDate", o.start_time as "startTime", o.starts_at as "startsAt",
      o.end_date as "endDate", o.end_time as "endTime", o.ends_at as "endsAt",
      ${createPosterUrlSql('p.id')} as "posterUrl", p.thumbhash as "posterThumbhash",
      p.aspect_ratio as "posterAspectRatio", answers."goingCount", answers.rsvps,
      o.id in (select occurrence_id from bookmarks where user_id = $1) as "isBookmarked"
    from (${idSql}) selected
    join occurrences o on o.id = selected.id
    join events e on e.id = o.event_id
    join calendars c on c.id = o.calendar_id
    left join posters p
      on p.id = case when o.overrides ? 'posterUrl' then o.override_poster_id else e.poster_id end
    cross join lateral (
      select
        coalesce(sum(1 + r.guest_count) filter (where r.answer = 'going'), 0) as "goingCount",
        coalesce(
          json_agg(
            json_build_object('userId', r.user_id, 'answer', r.answer, 'guestCount', r.guest_count)
          ) filter (
            where r.user_id = $1
              or r.user_id = any (array(select dependent_id from guardianships where guardian_id = $1))
          ),
          '[]'
        ) as rsvps
      from rsvps r where r.occurrence_id = o.id
    ) answers
    order by o.starts_at, o.id`;
}

/** Condition on the occurrence row `o` for the viewer $1. */
export const IS_VISIBLE = `exists (
  select from event_viewers v where v.event_id = o.event_id and v.user_id = $1)`;

// $2 and $3 are the date range; $4 and $5 the cursor. The starts_at bounds only narrow the index scan.
const IS_IN_PAGE_RANGE = `
  o.end_date >= $2::date and o.start_date <= $3::date
  and o.starts_at < ($3::date + 2)::timestamptz
  and (o.starts_at, o.id) > (
    coalesce($4::timestamptz, ($2::date - ${MAX_OCCURRENCE_DAY_COUNT + 1})::timestamptz),
    coalesce($5::uuid, '00000000-0000-0000-0000-000000000000')
  )`;

const MATCHES_FILTER = `exists (
  select from events e
  join calendars c on c.id = e.calendar_id
  where e.id = o.event_id
    and ($8::text is null or ${TYPE} = $8)
    and concat_ws(' ', ${TITLE}, ${DESCRIPTION}, ${VENUE} ->> 'name', ${VENUE} ->> 'address', c.name)
      ilike all ($9::text[]))`;

/**
 * Takes one page of keys from each calendar's index range and merges them. Visibility is read once
 * per calendar; `array_position`, unlike `= any`, keeps the planner on that index.
 */
function createCalendarPageSql(filterSql) {
  return createOccurrenceSql(`
    select page.id
    from unnest(
      coalesce($7::uuid[], array(select calendar_id from follows where user_id = $1))
    ) as calendar (id)
    cross join lateral (
      select o.id, o.starts_at from occurrences o
      where o.calendar_id = calendar.id and ${IS_IN_PAGE_RANGE} and ${filterSql}
        and array_position(
          array(select event_id from event_viewers where calendar_id = calendar.id and user_id = $1),
          o.event_id
        ) is not null
      order by o.starts_at, o.id limit $6
    ) page
    order by page.starts_at, page.id limit $6`);
}

const CALENDAR_PAGE_SQL = createCalendarPageSql('true');
const FILTERED_CALENDAR_PAGE_SQL = createCalendarPageSql(MATCHES_FILTER);

const BOOKMARK_PAGE_SQL = createOccurrenceSql(`
  select o.id from bookmarks b
  join occurrences o on o.id = b.occurrence_id
  where b.user_id = $1 and ${IS_IN_PAGE_RANGE} and ${IS_VISIBLE}
  order by o.starts_at, o.id limit $6`);

const SINGLE_OCCURRENCE_SQL = createOccurrenceSql(
  `select o.id from occurrences o where o.id = $2 and ${IS_VISIBLE}`,
);

function listPageValues({ userId, fromDate, toDate, afterKey, limit }) {
  const [afterStartsAt, afterId] = afterKey ?? [null, null];
  return [userId, fromDate, toDate, afterStartsAt, afterId, limit];
}

function createLikePattern(word) {
  // An apostrophe matches any character, because keyboards type both straight and curly ones.
  return `%${word.replace(/[\\%_]/g, '\\$&').replace(/['’]/g, '_')}%`;
}

export async function listCalendarOccurrences(client, { calendarIds, type, search, ...page }) {
  const values = [...listPageValues(page), calendarIds && [...new Set(calendarIds)]];
  const patterns = search ? search.split(/\s+/).map(createLikePattern) : [];
  const query =
    type || search
      ? {
          name: 'filterOccurrences',
          text: FILTERED_CALENDAR_PAGE_SQL,
          values: [...values, type, patterns],
        }
      : { name: 'listOccurrences', text: CALENDAR_PAGE_SQL, values };

  const { rows } = await client.query(query);
  return rows;
}

export async function listBookmarkedOccurrences(client, page) {
  const { rows } = await client.query({
    name: 'listBookmarkedOccurrences',
    text: BOOKMARK_PAGE_SQL,
    values: listPageValues(page),
  });
  return rows;
}

export async function findVisibleOccurrence(client, { occurrenceId, userId }) {
  const { rows } = await client.query({
    name: 'findVisibleOccurrence',
    text: SINGLE_OCCURRENCE_SQL,
    values: [userId, occurrenceId],
  });
  return rows[0];
}

/** Keeps a concurrent edit from deleting the row until the transaction ends. */
export async function lockOccurrenceKey(client, occurrenceId) {
  await client.query({
    name: 'lockOccurrenceKey',
    text: 'select from occurrences where id = $1 for key share',
    values: [occurrenceId],
  });
}
