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
export const HOUSEHOLD_RSVPS = `(
  select * from rsvps
  where user_id = any (array(select dependent_id from guardianships where guardian_id = $1) || $1)
) household_rsvps`;

// The `in` test is hashed once per query, so only answered occurrences cost an index lookup.
const RSVPS = `
  case when o.id in (select occurrence_id from ${HOUSEHOLD_RSVPS}) then (
    select json_agg(json_build_object('userId', user_id, 'answer', answer, 'guestCount', guest_count))
    from ${HOUSEHOLD_RSVPS} where occurrence_id = o.id
  ) else '[]' end`;

const formatTime = (column) => `left(${column}::text, 5)`;
const formatInstant = (column) => `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/**
 * Builds the query that returns whole `Occurrence` objects in start order. Its columns have the
 * API's formats, also as JSON. `rowSql` selects rows of `occurrences` and must apply `event_viewers`.
 */
export function createOccurrenceSql(rowSql) {
  return `
    select o.id, o.event_id as "eventId", o.calendar_id as "calendarId", c.name as "calendarName",
      e.version, ${TITLE} as title, ${TYPE} as type, ${VENUE} as venue,
      ${DESCRIPTION} as description, e.rrule, e.visibility, e.source,
      coalesce(o.overrides ->> 'posterDescription', e.poster_description) as "posterDescription",
      e.agenda_sessions as "agendaSessions", ${formatInstant('e.updated_at')} as "updatedAt",
      o.status, o.all_day as "allDay", o.time_zone as "timeZone",
      o.start_date as "startDate", ${formatTime('o.start_time')} as "startTime",
      o.end_date as "endDate", ${formatTime('o.end_time')} as "endTime",
      ${formatInstant('o.starts_at')} as "startsAt", ${formatInstant('o.ends_at')} as "endsAt",
      ${formatInstant('o.rescheduled_from')} as "rescheduledFrom",
      o.rescheduled_from_date as "rescheduledFromDate",
      ${formatTime('o.rescheduled_from_time')} as "rescheduledFromTime",
      ${createPosterUrlSql('p.id')} as "posterUrl", p.thumbhash as "posterThumbhash",
      p.aspect_ratio as "posterAspectRatio", o.going_count as "goingCount", ${RSVPS} as rsvps,
      o.id in (select occurrence_id from bookmarks where user_id = $1) as "isBookmarked"
    from (${rowSql}) o
    join events e on e.id = o.event_id
    join calendars c on c.id = o.calendar_id
    left join posters p
      on p.id = case when o.overrides ? 'posterUrl' then o.override_poster_id else e.poster_id end
    order by o.starts_at, o.id`;
}
