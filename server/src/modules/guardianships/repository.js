/** The guardians of the user row `u`, with their contact details. */
export const GUARDIAN_CONTACTS_SQL = `array(
  select json_build_object(
    'userId', guardian.id, 'displayName', guardian.display_name,
    'email', guardian.email, 'phone', guardian.phone
  )
  from guardianships g
  join users guardian on guardian.id = g.guardian_id
  where g.dependent_id = u.id
  order by g.link_order
)`;

export async function isGuardianOf(client, { guardianId, dependentId }) {
  const { rowCount } = await client.query(
    'select from guardianships where guardian_id = $1 and dependent_id = $2',
    [guardianId, dependentId],
  );
  return rowCount > 0;
}

/** In the order in which they were linked. Empty for a user who is not a dependent. */
export async function listGuardianIds(client, dependentId) {
  const { rows } = await client.query(
    'select guardian_id as id from guardianships where dependent_id = $1 order by link_order',
    [dependentId],
  );
  return rows.map((row) => row.id);
}

export async function insertGuardianship(client, { guardianId, dependentId }) {
  await client.query('insert into guardianships (guardian_id, dependent_id) values ($1, $2)', [
    guardianId,
    dependentId,
  ]);
}

export async function deleteGuardianships(client, { guardianIds, dependentId }) {
  await client.query(
    'delete from guardianships where guardian_id = any ($1) and dependent_id = $2',
    [guardianIds, dependentId],
  );
}

/** Serializes changes to a user's guardianships until the transaction ends. */
export async function lockUser(client, userId) {
  const { rows } = await client.query(
    `select birth_year as "birthYear", birth_month as "birthMonth"
     from users where id = $1 and deleted_at is null for no key update`,
    [userId],
  );
  return rows[0];
}

/** Locks a guardian before their dependents, as every change to a guardianship does. */
export async function lockFamily(client, guardianId) {
  await lockUser(client, guardianId);
  await client.query(
    `select from users
     where id in (select dependent_id from guardianships where guardian_id = $1)
     order by id for no key update`,
    [guardianId],
  );
}
