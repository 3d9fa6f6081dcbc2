import { createPosterUrlSql, parsePosterId } from '../posters/url.js';

const MAX_VENUE_COUNT = 50;

const EVENT_COLUMNS = `
  e.id, e.calendar_id as "calendarId", e.version, e.title, e.type, e.all_day as "allDay",
  e.start_date as "startDate", e.start_time as "startTime", e.end_date as "endDate",
  e.end_time as "endTime", e.time_zone as "timeZone", e.rrule, e.venue, e.description,
  e.visibility, ${createPosterUrlSql('e.poster_id')} as "posterUrl",
  e.poster_description as "posterDescription", e.agenda_sessions as "agendaSessions", e.source,
  e.updated_at as "updatedAt", e.expanded_until as "expandedUntil",
  e.excluded_dates::text[] as "excludedDates", e.series_id as "seriesId"`;

const WRITABLE_COLUMNS = `calendar_id, version, title, type, all_day, start_date, start_time,
  end_date, end_time, time_zone, rrule, expanded_until, excluded_dates, series_id, venue, description,
  visibility, poster_id, poster_description, agenda_sessions, source, updated_by, updated_at`;

function createEventRow({ userId, now }, event) {
  return {
    id: event.id,
    calendar_id: event.calendarId,
    version: event.version,
    title: event.title,
    type: event.type,
    all_day: event.allDay,
    start_date: event.startDate,
    start_time: event.startTime,
    end_date: event.endDate,
    end_time: event.endTime,
    time_zone: event.timeZone,
    rrule: event.rrule,
    expanded_until: event.expandedUntil,
    excluded_dates: event.excludedDates,
    series_id: event.seriesId,
    venue: event.venue,
    description: event.description,
    visibility: event.visibility,
    poster_id: parsePosterId(event.posterUrl),
    poster_description: event.posterDescription,
    agenda_sessions: event.agendaSessions,
    source: event.source,
    updated_by: userId,
    updated_at: now,
  };
}

export async function insertEvents(client, caller, events) {
  await client.query(
    `insert into events (id, ${WRITABLE_COLUMNS})
     select id, ${WRITABLE_COLUMNS} from jsonb_populate_recordset(null::events, $1)`,
    [JSON.stringify(events.map((event) => createEventRow(caller, event)))],
  );
}

/** Stores each of `events` with its version raised by one. */
export async function saveNextVersions(client, caller, events) {
  const rows = events.map((event) =>
    createEventRow(caller, { ...event, version: event.version + 1 }),
  );
  await client.query(
    `update events e set (${WRITABLE_COLUMNS}) = (
       select ${WRITABLE_COLUMNS} from jsonb_populate_recordset(null::events, $2) where id = e.id)
     where e.id = any ($1)`,
    [events.map(({ id }) => id), JSON.stringify(rows)],
  );
}

export async function deleteEvents(client, events) {
  await client.query('delete from events where id = any ($1)', [events.map(({ id }) => id)]);
}

export async function findVisibleEvent(client, { eventId, userId }) {
  const { rows } = await client.query(
    `select ${EVENT_COLUMNS} from events e
     join event_viewers v on v.event_id = e.id
     where e.id = $1 and v.user_id = $2`,
    [eventId, userId],
  );
  return rows[0];
}

/** Lists the repeating events that were split from the same series as `event`, in date order. */
export async function listOtherRepeatingParts(client, { event, userId }) {
  const { rows } = await client.query(
    `select ${EVENT_COLUMNS} from events e
     join event_viewers v on v.event_id = e.id
     where e.series_id = $1 and e.id <> $2 and e.rrule is not null and v.user_id = $3
     order by e.start_date`,
    [event.seriesId, event.id, userId],
  );
  return rows;
}

export async function findEditorName(client, eventId) {
  const { rows } = await client.query(
    `select u.display_name as "displayName" from events e
     join users u on u.id = e.updated_by
     where e.id = $1 and u.deleted_at is null`,
    [eventId],
  );
  return rows[0]?.displayName ?? null;
}

/** Also locks the other parts of a split series, in one order, since an edit can reach them all. */
export async function lockEvent(client, eventId) {
  await client.query(
    `select from events where id = $1 or series_id = (select series_id from events where id = $1)
     order by id for no key update`,
    [eventId],
  );
}

/** Lists the venues of the calendar's events, sessions and single dates, most used first. */
export async function listCalendarVenues(client, { calendarId, userId }) {
  const { rows } = await client.query(
    `select used.venue ->> 'name' as name, used.venue ->> 'address' as address
     from events e
     join event_viewers v on v.event_id = e.id
     cross join lateral (
       select e.venue
       union select s -> 'venue' from jsonb_array_elements(e.agenda_sessions) s
       union select o.overrides -> 'venue' from occurrences o where o.event_id = e.id
     ) used (venue)
     where e.calendar_id = $1 and v.user_id = $2 and jsonb_typeof(used.venue) = 'object'
     group by 1, 2
     order by count(*) desc, max(e.updated_at) desc, 1
     limit ${MAX_VENUE_COUNT}`,
    [calendarId, userId],
  );
  return rows;
}

/** Locks a batch of series that are not yet expanded through `horizonDate`. */
export async function lockUnexpandedSeries(client, { horizonDate, limit }) {
  const { rows } = await client.query(
    `select ${EVENT_COLUMNS} from events e
     where e.rrule is not null and e.expanded_until < $1
     limit $2 for no key update skip locked`,
    [horizonDate, limit],
  );
  return rows;
}

export async function updateExpandedUntil(client, eventIds, horizonDate) {
  await client.query('update events set expanded_until = $2 where id = any ($1)', [
    eventIds,
    horizonDate,
  ]);
}
