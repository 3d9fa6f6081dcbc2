import { acquireAdvisoryLock } from '../../database/locks.js';

/** Returns the earlier publication with this key, after waiting for one that is in progress. */
export async function lockPublication(client, { userId, idempotencyKey }) {
  await acquireAdvisoryLock(client, `${userId}/${idempotencyKey}`);
  const { rows } = await client.query(
    `select request_hash as "requestHash", response from event_publications
     where user_id = $1 and idempotency_key = $2`,
    [userId, idempotencyKey],
  );
  return rows[0];
}

export async function insertPublication(client, { userId, now }, publication) {
  const { idempotencyKey, requestHash, response } = publication;
  await client.query(
    `insert into event_publications
       (user_id, idempotency_key, event_id, request_hash, response, created_at)
     values ($1, $2, $3, $4, $5, $6)`,
    [userId, idempotencyKey, response.id, requestHash, response, now],
  );
}

export async function deletePublicationsBefore(client, cutoffTime) {
  await client.query('delete from event_publications where created_at < $1', [cutoffTime]);
}
