import { createPosterUrlSql, parsePosterId } from '../posters/url.js';

const EVENT_COLUMNS = `
  e.id, e.calendar_id as "calendarId", e.version, e.title, e.type, e.all_day as "allDay",
  e.start_date as "startDate", e.start_time as "startTime", e.end_date as "endDate",
  e.end_time as "endTime", e.time_zone as "timeZone", e.rrule, e.venue, e.description,
  e.visibility, ${createPosterUrlSql('e.poster_id')} as "posterUrl", e.source,
  e.updated_at as "updatedAt", e.expanded_until as "expandedUntil"`;

function createEditableRow(event) {
  return {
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
    venue: event.venue,
    description: event.description,
    visibility: event.visibility,
    poster_id: parsePosterId(event.posterUrl),
  };
}

export async function insertEvent(client, { userId, now }, event) {
  const row = {
    ...createEditableRow(event),
    calendar_id: event.calendarId,
    source: event.source,
    updated_by: userId,
    updated_at: now,
  };
  const columns = Object.keys(row).join(', ');
  const { rows } = await client.query(
    `insert into events as e (${columns})
     select ${columns} from jsonb_populate_record(null::events, $1)
     returning ${EVENT_COLUMNS}`,
    [row],
  );
  return rows[0];
}

export async function updateEventFields(client, event) {
  const row = createEditableRow(event);
  const columns = Object.keys(row).join(', ');
  await client.query(
    `update events set (${columns}) = (select ${columns} from jsonb_populate_record(null::events, $2))
     where id = $1`,
    [event.id, row],
  );
}

export async function incrementEventVersion(client, { userId, now }, eventId) {
  const { rows } = await client.query(
    `update events e set version = version + 1, updated_by = $2, updated_at = $3
     where id = $1
     returning ${EVENT_COLUMNS}`,
    [eventId, userId, now],
  );
  return rows[0];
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

export async function lockEvent(client, eventId) {
  const { rows } = await client.query(
    `select ${EVENT_COLUMNS} from events e where e.id = $1 for no key update`,
    [eventId],
  );
  return rows[0];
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
