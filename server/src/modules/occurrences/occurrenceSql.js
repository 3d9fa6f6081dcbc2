// SQL fragments shared by the repositories that return occurrences. $1 is the viewer's user id.
import { createPosterUrlSql } from '../posters/url.js';

// The fields of the event `e` as they apply to its occurrence `o`.
export const TITLE = `coalesce(o.overrides ->> 'title', e.title)`;
export const TYPE = `coalesce(o.overrides ->> 'type', e.type)`;
export const VENUE = `coalesce(o.overrides -> 'venue', e.venue)`;
export const DESCRIPTION = `coalesce(o.overrides ->> 'description', e.description)`;

/** Condition on the occurrence row `o`. */
export const IS_VISIBLE = `exists (
  select from event_viewers v where v.event_id = o.event_id and v.user_id = $1)`;

/** The rows of `rsvps` that belong to the viewer or to their dependents. */
export const FAMILY_RSVPS = `(
  select * from rsvps
  where user_id = any (array(select dependent_id from guardianships where guardian_id = $1) || $1)
) family_rsvps`;

const RSVPS = `(
  select coalesce(
    json_agg(json_build_object('userId', user_id, 'answer', answer, 'guestCount', guest_count)), '[]')
  from ${FAMILY_RSVPS} where occurrence_id = o.id)`;

const VIEWER_COLUMNS = `
  ${RSVPS} as rsvps,
  exists (select from bookmarks where user_id = $1 and occurrence_id = o.id) as "isBookmarked"`;

// Each `in` test is hashed once per query, so only answered occurrences cost an index lookup.
const PAGE_VIEWER_COLUMNS = `
  case when o.id in (select occurrence_id from ${FAMILY_RSVPS}) then ${RSVPS} else '[]' end as rsvps,
  o.id in (select occurrence_id from bookmarks where user_id = $1) as "isBookmarked"`;

const formatTime = (column) => `left(${column}::text, 5)`;
const formatInstant = (column) => `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

// The columns of an `Occurrence`, in the API's formats. Dates of one event with equal overrides
// have equal EVENT_COLUMNS.
const EVENT_COLUMNS = `
  e.id as "eventId", c.id as "calendarId", c.name as "calendarName", e.version,
  ${TITLE} as title, ${TYPE} as type, ${VENUE} as venue, ${DESCRIPTION} as description,
  e.rrule, e.visibility, e.source, e.agenda_sessions as "agendaSessions",
  ${createPosterUrlSql('p.id')} as "posterUrl", p.thumbhash as "posterThumbhash",
  p.aspect_ratio as "posterAspectRatio",
  coalesce(o.overrides ->> 'posterDescription', e.poster_description) as "posterDescription",
  ${formatInstant('e.updated_at')} as "updatedAt"`;

// The sort key comes first, so that the JSON texts of occurrences sort in start order.
const OCCURRENCE_COLUMNS = `
  ${formatInstant('o.starts_at')} as "startsAt", o.id, ${formatInstant('o.ends_at')} as "endsAt",
  o.status, o.all_day as "allDay", o.time_zone as "timeZone",
  o.start_date as "startDate", ${formatTime('o.start_time')} as "startTime",
  o.end_date as "endDate", ${formatTime('o.end_time')} as "endTime",
  ${formatInstant('o.rescheduled_from')} as "rescheduledFrom",
  o.rescheduled_from_date as "rescheduledFromDate",
  ${formatTime('o.rescheduled_from_time')} as "rescheduledFromTime",
  o.going_count as "goingCount"`;

const ALL_COLUMNS = `${OCCURRENCE_COLUMNS}, ${VIEWER_COLUMNS}, ${EVENT_COLUMNS}`;

const EVENT_JOINS = `
  join events e on e.id = o.event_id
  join calendars c on c.id = e.calendar_id
  left join posters p
    on p.id = case when o.overrides ? 'posterUrl' then o.override_poster_id else e.poster_id end`;

/** Returns the `Occurrence` with the id $2 as JSON text, if the viewer may see it. */
export const SINGLE_OCCURRENCE_SQL = `
  select row_to_json(fields)::text as json
  from occurrences o ${EVENT_JOINS}
  join calendar_viewers v on v.calendar_id = o.calendar_id and v.user_id = $1
  cross join lateral (select ${ALL_COLUMNS}) fields
  where o.id = $2 and is_event_visible(e.visibility, e.taken_down_at, v.is_member)`;

/**
 * Builds the query that returns whole `Occurrence` objects in start order. `rowSql` selects rows of
 * `occurrences` and must leave out those that the viewer may not see.
 */
export function createOccurrenceSql(rowSql) {
  return `
    select ${ALL_COLUMNS}
    from (${rowSql}) o ${EVENT_JOINS}
    order by o.starts_at, o.id`;
}

/**
 * Like `createOccurrenceSql`, but for `serializeOccurrences`, so that Node parses no field. A row
 * holds an event as JSON and its dates as JSON lines, so each event is read and sent once.
 */
export function createOccurrenceJsonSql(rowSql) {
  return `
    select row_to_json(fields)::text as "eventJson", o.json_lines as "dateJsonLines"
    from (
      select o.event_id, o.overrides, o.override_poster_id,
        string_agg(row_to_json(fields)::text, E'\\n') as json_lines
      from (${rowSql}) o
      cross join lateral (select ${OCCURRENCE_COLUMNS}, ${PAGE_VIEWER_COLUMNS}) fields
      group by o.event_id, o.overrides, o.override_poster_id
    ) o ${EVENT_JOINS}
    cross join lateral (select ${EVENT_COLUMNS}) fields`;
}

/** Returns the JSON text of each `Occurrence` in the rows of `createOccurrenceJsonSql`, by start. */
export function serializeOccurrences(rows) {
  return rows
    .flatMap(({ eventJson, dateJsonLines }) =>
      dateJsonLines.split('\n').map((dateJson) => ({ dateJson, eventJson })),
    )
    .sort((a, b) => (a.dateJson < b.dateJson ? -1 : 1))
    .map(({ dateJson, eventJson }) => `${dateJson.slice(0, -1)},${eventJson.slice(1)}`);
}
