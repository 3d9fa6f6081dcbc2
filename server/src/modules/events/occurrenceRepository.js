// The writable columns of an occurrence row, as [column, property, type].
const ROW_FIELDS = [
  ['event_id', 'eventId', 'uuid'],
  ['calendar_id', 'calendarId', 'uuid'],
  ['recurrence_date', 'recurrenceDate', 'date'],
  ['all_day', 'allDay', 'boolean'],
  ['start_date', 'startDate', 'date'],
  ['start_time', 'startTime', 'time'],
  ['end_date', 'endDate', 'date'],
  ['end_time', 'endTime', 'time'],
  ['time_zone', 'timeZone', 'text'],
  ['starts_at', 'startsAt', 'timestamptz'],
  ['ends_at', 'endsAt', 'timestamptz'],
  ['is_cancelled', 'isCancelled', 'boolean'],
  ['is_dropped', 'isDropped', 'boolean'],
  ['is_moved', 'isMoved', 'boolean'],
  ['overrides', 'overrides', 'jsonb'],
  ['rescheduled_from', 'rescheduledFrom', 'timestamptz'],
  ['rescheduled_from_date', 'rescheduledFromDate', 'date'],
  ['rescheduled_from_time', 'rescheduledFromTime', 'time'],
];

const joinFields = (formatField) => ROW_FIELDS.map(formatField).join(', ');
const COLUMNS = joinFields(([column]) => column);
const SELECTED_COLUMNS = `o.id, ${joinFields(([column, property]) => `o.${column} as "${property}"`)}`;
const RECORD_VALUES = joinFields(([, property]) => `r."${property}"`);
const RECORDS = `jsonb_to_recordset($1) as r (
  id uuid, ${joinFields(([, property, type]) => `"${property}" ${type}`)})`;

export async function findOccurrenceRow(client, occurrenceId) {
  const { rows } = await client.query(
    `select ${SELECTED_COLUMNS} from occurrences o where o.id = $1`,
    [occurrenceId],
  );
  return rows[0];
}

// $1 is the id of an event and $2 its seriesId.
const IS_IN_SERIES =
  'o.event_id = any (array(select id from events where series_id = $2) || $1::uuid)';

/**
 * Returns the rows of `event` and of the other parts of its series, with `participantIds`: the
 * users who answered or saved each.
 */
export async function lockSeriesOccurrences(client, event) {
  const values = [event.id, event.seriesId];
  // The lock waits for concurrent RSVPs and saves, which only a later statement can see.
  await client.query(`select from occurrences o where ${IS_IN_SERIES} for update`, values);
  const { rows } = await client.query(
    `select ${SELECTED_COLUMNS},
       array(
         select user_id from rsvps where occurrence_id = o.id
         union select user_id from bookmarks where occurrence_id = o.id
         union select user_id from reminders where occurrence_id = o.id and offset_minutes <> '{}'
       ) as "participantIds",
       array(select user_id from rsvps where occurrence_id = o.id and answer = 'going') as "goingUserIds"
     from occurrences o where ${IS_IN_SERIES}
     order by o.recurrence_date`,
    values,
  );
  return rows;
}

export async function insertOccurrences(client, rows) {
  await client.query(
    `insert into occurrences (id, ${COLUMNS})
     select r.id, ${RECORD_VALUES} from ${RECORDS}
     on conflict (event_id, recurrence_date) do nothing`,
    [JSON.stringify(rows)],
  );
}

export async function updateOccurrences(client, rows) {
  await client.query(
    `update occurrences o set (${COLUMNS}) = (${RECORD_VALUES}) from ${RECORDS} where o.id = r.id`,
    [JSON.stringify(rows)],
  );
}

export async function deleteOccurrences(client, rows) {
  await client.query('delete from occurrences where id = any ($1)', [rows.map(({ id }) => id)]);
}
