export async function upsertChallenge(client, challenge) {
  const { flowId, authSessionId, dependentId } = challenge;
  const { channel, destination, codeHash, linkHash, expiresAt } = challenge;
  await client.query(
    `insert into challenges
       (flow_id, auth_session_id, channel, destination, code_hash, link_hash, expires_at, dependent_id)
     values ($1, $2, $3, $4, $5, $6, $7, $8)
     on conflict (owner_id) do update set
       channel = $3, destination = $4, code_hash = $5, link_hash = $6, expires_at = $7`,
    [flowId, authSessionId, channel, destination, codeHash, linkHash, expiresAt, dependentId],
  );
}

export async function findChallenge(client, ownerId) {
  const { rows } = await client.query(
    'select channel, destination from challenges where owner_id = $1',
    [ownerId],
  );
  return rows[0];
}

/** Returns whether an unexpired challenge matched. */
export async function deleteChallengeByCode(client, { ownerId, destination, codeHash, now }) {
  const { rowCount } = await client.query(
    `delete from challenges
     where owner_id = $1 and destination = $2 and code_hash = $3 and expires_at > $4`,
    [ownerId, destination, codeHash, now],
  );
  return rowCount > 0;
}

/** Returns the flow id of the unexpired challenge that matched. */
export async function deleteChallengeByLink(client, { linkHash, now }) {
  const { rows } = await client.query(
    'delete from challenges where link_hash = $1 and expires_at > $2 returning flow_id as "flowId"',
    [linkHash, now],
  );
  return rows[0]?.flowId;
}

export async function deleteDestinationChallenges(client, destination) {
  await client.query('delete from challenges where destination = $1', [destination]);
}

/** An expired count restarts. The row stays locked until the transaction ends. */
export async function incrementSendCount(client, { counterKey, now, expiresAt }) {
  const { rows } = await client.query(
    `insert into send_counts as c (counter_key, send_count, expires_at)
     values ($1, 1, $3)
     on conflict (counter_key) do update set
       send_count = case when c.expires_at <= $2 then 1 else c.send_count + 1 end,
       expires_at = case when c.expires_at <= $2 then $3 else c.expires_at end
     returning send_count as "sendCount", expires_at as "expiresAt"`,
    [counterKey, now, expiresAt],
  );
  return rows[0];
}

export async function deleteExpiredChallengesAndCounts(client, now) {
  await client.query('delete from challenges where expires_at <= $1', [now]);
  await client.query('delete from send_counts where expires_at <= $1', [now]);
}
