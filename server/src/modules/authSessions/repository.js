export async function insertAuthSession(client, { userId, deviceName, now }) {
  const { rows } = await client.query(
    `insert into auth_sessions (user_id, authenticated_at, last_used_at, device_name)
     values ($1, $2, $2, $3)
     returning id`,
    [userId, now, deviceName],
  );
  return rows[0].id;
}

/** Returns the auth session of each id, in order, or undefined for one that has ended. */
export async function findAuthSessions(client, authSessionIds) {
  const { rows } = await client.query({
    name: 'findAuthSessions',
    text: `select s.id, s.user_id as "userId", u.is_admin as "isAdmin",
             s.authenticated_at as "authenticatedAt", s.last_used_at as "lastUsedAt"
           from auth_sessions s
           join users u on u.id = s.user_id
           where s.id = any ($1) and u.deleted_at is null`,
    values: [authSessionIds],
  });
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return authSessionIds.map((id) => rowsById.get(id));
}

export async function updateLastUsedAt(client, authSessionId, now) {
  await client.query('update auth_sessions set last_used_at = $2 where id = $1', [
    authSessionId,
    now,
  ]);
}

export async function updateAuthenticatedAt(client, authSessionId, now) {
  await client.query('update auth_sessions set authenticated_at = $2 where id = $1', [
    authSessionId,
    now,
  ]);
}

export async function listAuthSessionRows(client, query) {
  const { userId, authSessionId, idleCutoff, afterId, limit } = query;
  const { rows } = await client.query(
    `select id, device_name as "deviceName", last_used_at as "lastUsedAt", id = $2 as "isCurrent"
     from auth_sessions
     where user_id = $1 and last_used_at >= $3 and ($4::uuid is null or id > $4)
     order by id
     limit $5`,
    [userId, authSessionId, idleCutoff, afterId, limit],
  );
  return rows;
}

export async function deleteAuthSession(client, { userId, authSessionId }) {
  const { rowCount } = await client.query(
    'delete from auth_sessions where user_id = $1 and id = $2',
    [userId, authSessionId],
  );
  return rowCount > 0;
}

export async function deleteOtherAuthSessions(client, { userId, authSessionId }) {
  await client.query('delete from auth_sessions where user_id = $1 and id is distinct from $2', [
    userId,
    authSessionId,
  ]);
}

export async function deleteIdleAuthSessions(client, idleCutoff) {
  await client.query('delete from auth_sessions where last_used_at < $1', [idleCutoff]);
}
