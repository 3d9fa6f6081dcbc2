export async function insertFlow(client, { tokenHash, step, state, expiresAt }) {
  const { rows } = await client.query(
    `insert into auth_flows (token_hash, step, state, user_id, expires_at)
     values ($1, $2, $3, $4, $5)
     returning id`,
    [tokenHash, step, state, state.userId, expiresAt],
  );
  return rows[0].id;
}

export async function findFlow(client, { tokenHash, steps, now }) {
  const { rows } = await client.query(
    `select id, step, state from auth_flows
     where token_hash = $1 and step = any ($2) and expires_at > $3`,
    [tokenHash, steps, now],
  );
  return rows[0];
}

export async function updateFlowExpiry(client, flowId, expiresAt) {
  await client.query('update auth_flows set expires_at = $2 where id = $1', [flowId, expiresAt]);
}

/** Returns the flow's state, or undefined if another request has already deleted it. */
export async function deleteFlow(client, flowId) {
  const { rows } = await client.query('delete from auth_flows where id = $1 returning state', [
    flowId,
  ]);
  return rows[0]?.state;
}

/** Ends the user's unfinished sign-ins, which were started under earlier credentials. */
export async function deleteUserFlows(client, userId) {
  await client.query('delete from auth_flows where user_id = $1', [userId]);
}

/** Deletes each flow that has proven, or waits to prove, one of these. Any may be undefined. */
export async function deleteContactFlows(client, { email, phone, identity }) {
  await client.query(
    `delete from auth_flows
     where state ->> 'email' = $1 or state ->> 'phone' = $2 or state -> 'identity' = $3
       or state -> 'challenge' ->> 'destination' in ($1, $2)`,
    [email, phone, identity],
  );
}

export async function deleteExpiredFlows(client, now) {
  await client.query('delete from auth_flows where expires_at <= $1', [now]);
}
