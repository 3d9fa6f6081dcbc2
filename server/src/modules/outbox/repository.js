// `offset 0` keeps each subquery an index lookup per outer row. A fan-out can outgrow the table
// statistics within its own transaction, and a join planned from them then takes quadratic time.
const SELECTED_NOTIFICATIONS = `
  (select distinct unnest($1::uuid[]) as id) selected
  cross join lateral (select * from notifications where id = selected.id offset 0) target`;

const TARGET_DEVICES = `(
  select t.auth_session_id, t.platform, t.can_alert from auth_sessions s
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

/**
 * Skips the iOS devices on which `alertedUserIds` get an alert. APNs stores one push for an offline
 * device, so a background push would replace the alert, which starts the background task itself.
 */
export async function insertBackgroundPushes(client, { userIds, alertedUserIds, now }) {
  const { rowCount } = await client.query(
    `insert into deliveries (kind, user_id, auth_session_id, created_at)
     select 'backgroundPush', target.user_id, device.auth_session_id, $2
     from unnest($1::uuid[], $3::boolean[]) as target (user_id, is_alerted)
     cross join lateral ${TARGET_DEVICES}
     where not (target.is_alerted and device.can_alert and device.platform = 'ios')`,
    [userIds, now, userIds.map((userId) => alertedUserIds.has(userId))],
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
