export async function insertAuthSession(client, { userId, now }) {
  const { rows } = await client.query(
    `insert into auth_sessions (user_id, authenticated_at, last_used_at)
     values ($1, $2, $2)
     returning id`,
    [userId, now],
  );
  return rows[0].id;
}

export async function findAuthSession(client, authSessionId) {
  const { rows } = await client.query({
    name: 'findAuthSession',
    text: `select s.user_id as "userId", u.is_admin as "isAdmin",
             s.authenticated_at as "authenticatedAt", s.last_used_at as "lastUsedAt"
           from auth_sessions s
           join users u on u.id = s.user_id
           where s.id = $1 and u.deleted_at is null`,
    values: [authSessionId],
  });
  return rows[0];
}

export async function updateLastUsedAt(client, authSessionId, now) {
  await client.query('update auth_sessions set last_used_at = $2 where id = $1', [
    authSessionId,
    now,
  ]);
}

export async function deleteAuthSession(client, authSessionId) {
  await client.query('delete from auth_sessions where id = $1', [authSessionId]);
}
