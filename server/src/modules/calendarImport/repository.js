import { TITLE, VENUE } from '../occurrences/occurrenceSql.js';

/** Lists the occurrences of the events of `sourceKeys`, with every part of a split series. */
export async function listImportedOccurrences(client, calendarId, sourceKeys) {
  const { rows } = await client.query(
    `select k.source_key as "sourceKey", o.id, ${TITLE} as title, ${VENUE} as venue, o.status,
       o.start_date as "startDate", o.end_date as "endDate", o.starts_at as "startsAt",
       o.ends_at as "endsAt", e.expanded_until as "expandedUntil"
     from event_source_keys k
     join events imported on imported.id = k.event_id
     join events e on e.id = imported.id or e.series_id = imported.series_id
     join occurrences o on o.event_id = e.id
     where k.calendar_id = $1 and k.source_key = any ($2) and e.taken_down_at is null
     order by o.starts_at`,
    [calendarId, sourceKeys],
  );
  return rows;
}
