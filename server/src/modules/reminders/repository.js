import { createOccurrenceSql, FAMILY_RSVPS, IS_VISIBLE } from '../occurrences/occurrenceSql.js';

// An all-day occurrence lasts through its last date in the device's zone, hence the extra day.
const SAVED_ROW_SQL = `
  select * from occurrences o
  where o.id in (
      select occurrence_id from bookmarks where user_id = $1
      union all
      select occurrence_id from reminders where user_id = $1
      union all
      select occurrence_id from ${FAMILY_RSVPS}
    )
    and o.ends_at > $2::timestamptz - interval '1 day'
    and ($3::timestamptz is null or (o.starts_at, o.id) > ($3, $4::uuid))
    and ${IS_VISIBLE}
  order by o.starts_at, o.id limit $5`;

const SAVED_PAGE_SQL = `
  select saved.*, r.offset_minutes as "reminderOffsets"
  from (${createOccurrenceSql(SAVED_ROW_SQL)}) saved
  left join reminders r on r.occurrence_id = saved.id and r.user_id = $1
  order by saved."startsAt", saved.id`;

export async function listSavedOccurrenceRows(client, { userId, now, afterKey, limit }) {
  const [afterStartsAt, afterId] = afterKey ?? [null, null];
  const { rows } = await client.query({
    name: 'listSavedOccurrenceRows',
    text: SAVED_PAGE_SQL,
    values: [userId, now, afterStartsAt, afterId, limit],
  });
  return rows;
}

export async function upsertReminder(client, { userId, occurrenceId, reminderOffsets }) {
  await client.query(
    `insert into reminders (user_id, occurrence_id, offset_minutes) values ($1, $2, $3)
     on conflict (user_id, occurrence_id) do update set offset_minutes = excluded.offset_minutes`,
    [userId, occurrenceId, reminderOffsets],
  );
}

export async function deleteReminder(client, { userId, occurrenceId }) {
  await client.query('delete from reminders where user_id = $1 and occurrence_id = $2', [
    userId,
    occurrenceId,
  ]);
}
