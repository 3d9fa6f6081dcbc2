/** An expired count restarts. Attempts past `maxAttemptCount` do not extend the expiry. */
export async function incrementAttemptCount(
  client,
  { kind, identifier, now, expiresAt, maxAttemptCount },
) {
  const { rows } = await client.query(
    `insert into auth_attempts as a (kind, identifier, attempt_count, expires_at)
     values ($1, $2, 1, $4)
     on conflict (kind, identifier) do update set
       attempt_count = case when a.expires_at <= $3 then 1 else a.attempt_count + 1 end,
       expires_at = case when a.expires_at <= $3 or a.attempt_count < $5 then $4 else a.expires_at end
     returning attempt_count as "attemptCount", expires_at as "expiresAt"`,
    [kind, identifier, now, expiresAt, maxAttemptCount],
  );
  return rows[0];
}

export async function deleteAttempts(client, { kind, identifier }) {
  await client.query('delete from auth_attempts where kind = $1 and identifier = $2', [
    kind,
    identifier,
  ]);
}

export async function deleteExpiredAttempts(client, now) {
  await client.query('delete from auth_attempts where expires_at <= $1', [now]);
}
