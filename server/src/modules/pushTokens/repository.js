import { acquireAdvisoryLock } from '../../database/locks.js';

export async function deletePushToken(client, token) {
  await client.query('delete from push_tokens where token = $1', [token]);
}

/** Takes the token from any other auth session, whose unsent pushes are deleted with its row. */
export async function replacePushToken(client, authSessionId, { value, platform, canAlert }) {
  await acquireAdvisoryLock(client, value);
  await client.query('delete from push_tokens where token = $1 and auth_session_id <> $2', [
    value,
    authSessionId,
  ]);
  await client.query(
    `insert into push_tokens (auth_session_id, token, platform, can_alert)
     select id, $2, $3, $4 from auth_sessions where id = $1 for key share
     on conflict (auth_session_id) do update set token = $2, platform = $3, can_alert = $4`,
    [authSessionId, value, platform, canAlert],
  );
}

/** Returns the ids of the notifications that were waiting for the deleted `tokens`. */
export async function deleteInvalidTokens(client, tokens) {
  const { rows } = await client.query(
    `with deleted as (delete from push_tokens where token = any ($1) returning auth_session_id)
     select notification_id as id from deliveries join deleted using (auth_session_id)
     where notification_id is not null`,
    [tokens],
  );
  return rows.map(({ id }) => id);
}
