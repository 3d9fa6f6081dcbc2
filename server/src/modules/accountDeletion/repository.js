// Emptied at deletion, because they grant access or show the person to others. A feature with such
// a table adds it here. Every other table is emptied by its foreign key when the user is purged.
const IMMEDIATELY_CLEARED_TABLES = [
  'auth_sessions',
  'auth_flows',
  'platform_identities',
  'memberships',
  'follows',
  'rsvps',
  'bookmarks',
];

/** Returns the dependents who have no other guardian. */
export async function listSoleDependentIds(client, guardianId) {
  const { rows } = await client.query(
    `select g.dependent_id as id from guardianships g
     where g.guardian_id = $1 and not exists (
       select from guardianships o where o.dependent_id = g.dependent_id and o.guardian_id <> $1
     )`,
    [guardianId],
  );
  return rows.map((row) => row.id);
}

/** Releases the users' addresses and numbers too, so that they can sign up again at once. */
export async function hideUsers(client, userIds, now) {
  await client.query(
    `update users set deleted_at = $2, email = null, phone = null, password_hash = null,
       two_step = false, two_step_reset_id = null, two_step_reset_at = null
     where id = any ($1)`,
    [userIds, now],
  );
  for (const table of IMMEDIATELY_CLEARED_TABLES) {
    await client.query(`delete from ${table} where user_id = any ($1)`, [userIds]);
  }
  await client.query('delete from guardianships where guardian_id = any ($1)', [userIds]);
}

export async function deleteHiddenUsers(client, userIds) {
  await client.query('delete from users where id = any ($1) and deleted_at is not null', [userIds]);
}
