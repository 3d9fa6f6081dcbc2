import { VISIBLE_NOTIFICATION_SQL } from '../notifications/repository.js';

const MAX_RETRY_DELAY_MINUTES = 15;
const DEVICE_TABLES = 'auth_sessions s join push_tokens t on t.auth_session_id = s.id';

export async function insertAlertPushes(client, notificationIds) {
  const { rowCount } = await client.query(
    `insert into deliveries (kind, user_id, auth_session_id, notification_id, created_at)
     select 'alertPush', n.user_id, s.id, n.id, n.created_at
     from ${DEVICE_TABLES}
     join notifications n on n.user_id = s.user_id
     join unnest($1::uuid[]) as selected (id) on selected.id = n.id
     where t.can_alert`,
    [notificationIds],
  );
  return rowCount;
}

export async function insertBackgroundPushes(client, { userIds, now }) {
  const { rowCount } = await client.query(
    `insert into deliveries (kind, user_id, auth_session_id, created_at)
     select 'backgroundPush', s.user_id, s.id, $2
     from ${DEVICE_TABLES}
     join unnest($1::uuid[]) as selected (id) on selected.id = s.user_id`,
    [userIds, now],
  );
  return rowCount;
}

/** Queues a mail for each of the notifications that has a fallback and no device to show it. */
export async function insertChangeMails(client, notificationIds) {
  const { rowCount } = await client.query(
    `insert into deliveries (kind, user_id, notification_id, created_at)
     select 'changeMail', n.user_id, n.id, n.created_at
     from notifications n
     where n.id in (select unnest($1::uuid[])) and n.has_mail_fallback
       and not exists (select from ${DEVICE_TABLES} where s.user_id = n.user_id and t.can_alert)`,
    [notificationIds],
  );
  return rowCount;
}

/**
 * Returns due deliveries and schedules their next attempt, which hides them from other workers and
 * survives a crash. Only the oldest of a destination is due, so "cancelled" never overtakes "back
 * on". `notification` is null if its user may no longer see it.
 */
export async function claimDeliveries(client, { channel, now, limit }) {
  const { rows } = await client.query(
    `update deliveries d
     set attempt_count = attempt_count + 1,
       run_at = $2::timestamptz
         + least(2 ^ (attempt_count + 1), ${MAX_RETRY_DELAY_MINUTES}) * interval '1 minute'
     where d.id = any (array(
       select id from deliveries due
       where channel = $1 and run_at <= $2
         and id = (select min(id) from deliveries where destination_id = due.destination_id)
       order by run_at, id limit $3
       for update skip locked
     ))
     returning d.id, d.kind, d.user_id as "userId",
       (select email from users where id = d.user_id),
       (select json_build_object('token', token, 'platform', platform)
        from push_tokens where auth_session_id = d.auth_session_id) as device,
       (select to_json(visible)
        from (${VISIBLE_NOTIFICATION_SQL} and n.id = d.notification_id) visible) as notification`,
    [channel, now, limit],
  );
  return rows;
}

export async function deleteDeliveries(client, deliveries) {
  await client.query('delete from deliveries where id = any ($1)', [
    deliveries.map(({ id }) => id),
  ]);
}

export async function deleteDeliveriesBefore(client, cutoffTime) {
  const { rowCount } = await client.query('delete from deliveries where created_at < $1', [
    cutoffTime,
  ]);
  return rowCount;
}
