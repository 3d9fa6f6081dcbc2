import { VISIBLE_NOTIFICATION_SQL } from '../inbox/repository.js';

const MAX_RETRY_DELAY_MINUTES = 15;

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
