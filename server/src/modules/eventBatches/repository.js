import { acquireAdvisoryLock } from '../../database/locks.js';

/** Serializes the batches of a calendar until the transaction ends. */
export async function lockCalendarBatches(client, calendarId) {
  await acquireAdvisoryLock(client, `eventBatches/${calendarId}`);
}

/** Returns the Set of `sourceKeys` that already have an event. */
export async function findUsedSourceKeys(client, calendarId, sourceKeys) {
  const { rows } = await client.query(
    'select source_key from event_source_keys where calendar_id = $1 and source_key = any ($2)',
    [calendarId, sourceKeys],
  );
  return new Set(rows.map((row) => row.source_key));
}

export async function insertSourceKeys(client, { calendarId, sourceKeys, eventIds }) {
  await client.query(
    `insert into event_source_keys (calendar_id, source_key, event_id)
     select $1, * from unnest($2::text[], $3::uuid[])`,
    [calendarId, sourceKeys, eventIds],
  );
}

/**
 * Returns a Map from the `sourceKey` of a draft to the title of a similar occurrence on its start
 * date: one title contains the other, or the type and start time are equal.
 */
export async function findSimilarTitles(client, calendarId, drafts) {
  const records = drafts.map(({ sourceKey, title, type, startDate, startTime }) => ({
    sourceKey,
    title,
    type,
    startDate,
    startTime,
  }));
  const { rows } = await client.query(
    `select d."sourceKey", s.title
     from jsonb_to_recordset($2) as d (
       "sourceKey" text, title text, type text, "startDate" date, "startTime" time)
     cross join lateral (
       select t.title
       from occurrences o
       join events e on e.id = o.event_id
       cross join lateral (select coalesce(o.overrides ->> 'title', e.title) as title) t
       where o.calendar_id = $1 and o.start_date = d."startDate"
         and o.starts_at between d."startDate" - 2 and d."startDate" + 3
         and o.status = 'scheduled' and e.taken_down_at is null
         and (strpos(lower(t.title), lower(d.title)) > 0 or strpos(lower(d.title), lower(t.title)) > 0
           or (o.start_time = d."startTime" and e.type = d.type and d.type <> 'other'))
       limit 1
     ) s`,
    [calendarId, JSON.stringify(records)],
  );
  return new Map(rows.map(({ sourceKey, title }) => [sourceKey, title]));
}
