import { VISIBLE_NOTIFICATION_SQL } from '../inbox/repository.js';

const MAX_RETRY_DELAY_MINUTES = 15;

// `offset 0` keeps each subquery an index lookup per outer row. A fan-out can outgrow the table
// statistics within its own transaction, and a join planned from them then takes quadratic time.
const SELECTED_NOTIFICATIONS = `
  (select distinct unnest($1::uuid[]) as id) selected
  cross join lateral (select * from notifications where id = selected.id offset 0) target`;
const TARGET_DEVICES = `(
  select t.auth_session_id, t.can_alert from auth_sessions s
  cross join lateral (select * from push_tokens where auth_session_id = s.id offset 0) t
  where s.user_id = target.user_id offset 0
) device`;

export async function insertAlertPushes(client, notificationIds) {
  const { rowCount } = await client.query(
    `insert into deliveries (kind, user_id, auth_session_id, notification_id, created_at)
     select 'alertPush', target.user_id, device.auth_session_id, target.id, target.created_at
     from ${SELECTED_NOTIFICATIONS} cross join lateral ${TARGET_DEVICES}
     where device.can_alert`,
    [notificationIds],
  );
  return rowCount;
}

export async function insertBackgroundPushes(client, { userIds, now }) {
  const { rowCount } = await client.query(
    `insert into deliveries (kind, user_id, auth_session_id, created_at)
     select 'backgroundPush', target.user_id, device.auth_session_id, $2
     from unnest($1::uuid[]) as target (user_id) cross join lateral ${TARGET_DEVICES}`,
    [userIds, now],
  );
  return rowCount;
}

/** Queues a mail for each of the notifications that has a fallback and no device to show it. */
export async function insertChangeMails(client, notificationIds) {
  const { rowCount } = await client.query(
    `insert into deliveries (kind, user_id, notification_id, created_at)
     select 'changeMail', target.user_id, target.id, target.created_at
     from ${SELECTED_NOTIFICATIONS}
     where target.has_mail_fallback
       and not exists (select from ${TARGET_DEVICES} where device.can_alert)`,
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
         and id = (
           select id from deliveries where destination_id >= due.destination_id
           order by destination_id, id limit 1
         )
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

/** The outbox is usually empty, and a plan made for an empty table reads all of it for each batch. */
export async function analyzeDeliveries(client) {
  await client.query('analyze (skip_locked) deliveries');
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
