/**
 * The notifications that their users may still see. A cancellation stays after its date is deleted,
 * and then opens the calendar.
 */
export const VISIBLE_NOTIFICATION_SQL = `
  select n.id, n.type, n.title, n.body, n.occurrence_id as "occurrenceId",
    case when n.occurrence_id is not null and o.id is null then '/calendars/' || n.calendar_id
      else n.path end as path,
    c.name as "calendarName", n.created_at as "createdAt", n.read_at is not null as "isRead",
    n.sequence_number as "sequenceNumber"
  from notifications n
  left join calendars c on c.id = n.calendar_id
  left join occurrences o on o.id = n.occurrence_id
  left join users subject on subject.id = n.subject_user_id
  where c.taken_down_at is null and subject.deleted_at is null
    and (
      n.event_id is null
      or exists (
        select from event_viewers v
        where v.event_id = coalesce(o.event_id, n.event_id) and v.user_id = n.user_id
        -- Keeps the planner from hashing the whole view.
        offset 0
      )
      or (n.type = 'cancelled' and not exists (select from events where id = n.event_id) and (
        exists (
          select from member_viewers m where m.calendar_id = c.id and m.user_id = n.user_id offset 0
        )
        or c.visibility = 'public' and exists (
          select from event_changes deletion
          where deletion.occurrence_id = n.occurrence_id and deletion.type = 'deleted'
            and deletion.old_value ->> 'visibility' = 'public'
          offset 0
        )
      ))
    )`;

export async function listNotificationRows(client, { userId, afterKey, limit }) {
  const [afterCreatedAt, afterSequenceNumber] = afterKey ?? [];
  const { rows } = await client.query({
    name: 'listNotifications',
    text: `${VISIBLE_NOTIFICATION_SQL} and n.user_id = $1
             and ($2::timestamptz is null or (n.created_at, n.sequence_number) < ($2, $3::bigint))
           order by n.created_at desc, n.sequence_number desc limit $4`,
    values: [userId, afterCreatedAt, afterSequenceNumber, limit],
  });
  return rows;
}

export async function countUnreadNotifications(client, userId) {
  const { rows } = await client.query({
    name: 'countUnreadNotifications',
    text: `select count(*)
           from (${VISIBLE_NOTIFICATION_SQL} and n.user_id = $1 and n.read_at is null) unread`,
    values: [userId],
  });
  return rows[0].count;
}

export async function updateNotificationToRead(client, { userId, now }, notificationId) {
  const { rowCount } = await client.query(
    'update notifications set read_at = coalesce(read_at, $3) where user_id = $1 and id = $2',
    [userId, notificationId, now],
  );
  return rowCount > 0;
}

export async function updateNotificationsToRead(client, { userId, now }, createdUntil) {
  await client.query(
    'update notifications set read_at = $3 where user_id = $1 and created_at <= $2 and read_at is null',
    [userId, createdUntil, now],
  );
}
