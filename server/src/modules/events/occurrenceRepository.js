const SCHEDULE_COLUMNS = `recurrence_date, all_day, start_date, start_time, end_date, end_time,
  time_zone, starts_at, ends_at`;
const SCHEDULE_VALUES = `s."recurrenceDate", s."allDay", s."startDate", s."startTime", s."endDate",
  s."endTime", s."timeZone", s."startsAt", s."endsAt"`;
const SCHEDULE_RECORDS = `jsonb_to_recordset($1) as s (
  id uuid, "recurrenceDate" date, "allDay" boolean, "startDate" date, "startTime" time,
  "endDate" date, "endTime" time, "timeZone" text, "startsAt" timestamptz, "endsAt" timestamptz)`;

/** The lock conflicts with a concurrent RSVP or bookmark, so none is deleted with a dropped row. */
export async function lockEventOccurrences(client, eventId) {
  const { rows } = await client.query(
    `select id, recurrence_date as "recurrenceDate", ends_at as "endsAt"
     from occurrences where event_id = $1
     order by recurrence_date for update`,
    [eventId],
  );
  return rows;
}

export async function insertOccurrences(client, event, schedules) {
  await client.query(
    `insert into occurrences (event_id, calendar_id, ${SCHEDULE_COLUMNS})
     select $2, $3, ${SCHEDULE_VALUES} from ${SCHEDULE_RECORDS}
     on conflict (event_id, recurrence_date) do nothing`,
    [JSON.stringify(schedules), event.id, event.calendarId],
  );
}

export async function updateOccurrenceSchedules(client, schedules) {
  await client.query(
    `update occurrences o set (${SCHEDULE_COLUMNS}, is_dropped) = (${SCHEDULE_VALUES}, false)
     from ${SCHEDULE_RECORDS} where o.id = s.id`,
    [JSON.stringify(schedules)],
  );
}

/** Deletes the rows that nobody answered or saved, and marks the others as dropped. */
export async function dropOccurrences(client, occurrenceIds) {
  await client.query(
    `delete from occurrences o
     where o.id = any ($1)
       and not exists (select from rsvps where occurrence_id = o.id)
       and not exists (select from bookmarks where occurrence_id = o.id)`,
    [occurrenceIds],
  );
  await client.query('update occurrences set is_dropped = true where id = any ($1)', [
    occurrenceIds,
  ]);
}

export async function updateOccurrenceCancellation(client, { occurrenceId, isCancelled }) {
  await client.query('update occurrences set is_cancelled = $2 where id = $1', [
    occurrenceId,
    isCancelled,
  ]);
}
