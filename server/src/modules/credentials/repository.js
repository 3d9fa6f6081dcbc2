const CREDENTIAL_COLUMNS = `id, email, phone, password_hash as "passwordHash",
  two_step as "twoStep", needs_two_step_review as "needsTwoStepReview",
  two_step_reset_at as "twoStepResetAt"`;
const UNIQUE_VIOLATION = '23505';

/** `column` is "id", "email" or "phone". */
export async function findCredentials(client, column, value) {
  const { rows } = await client.query(
    `select ${CREDENTIAL_COLUMNS} from users where ${column} = $1 and deleted_at is null`,
    [value],
  );
  return rows[0];
}

export async function lockCredentials(client, userId) {
  const { rows } = await client.query(
    `select ${CREDENTIAL_COLUMNS} from users where id = $1 for no key update`,
    [userId],
  );
  return rows[0];
}

export async function updatePasswordHash(client, userId, passwordHash) {
  await client.query('update users set password_hash = $2 where id = $1', [userId, passwordHash]);
}

/**
 * Also cancels a pending two-step reset, which was requested under the earlier contacts. Returns
 * false, and leaves the transaction aborted, if another account has `destination`.
 */
export async function updateContact(client, userId, { channel, destination }) {
  const column = channel === 'sms' ? 'phone' : 'email';
  try {
    await client.query(
      `update users set ${column} = $2, two_step_reset_id = null, two_step_reset_at = null
       where id = $1`,
      [userId, destination],
    );
    return true;
  } catch (error) {
    if (error.code === UNIQUE_VIOLATION) return false;
    throw error;
  }
}

/** Does nothing if the user has a phone, or if another user has this one. */
export async function attachPhone(client, userId, phone) {
  await client.query(
    `update users set phone = $2
     where id = $1 and phone is null and not exists (select from users where phone = $2)`,
    [userId, phone],
  );
}

export async function findIdentityUserId(client, { provider, subject }) {
  const { rows } = await client.query(
    'select user_id as "userId" from platform_identities where provider = $1 and subject = $2',
    [provider, subject],
  );
  return rows[0]?.userId;
}

export async function insertIdentity(client, userId, { provider, subject }) {
  await client.query(
    `insert into platform_identities (provider, subject, user_id) values ($1, $2, $3)
     on conflict do nothing`,
    [provider, subject, userId],
  );
}

export async function deleteIdentities(client, userId, provider) {
  await client.query('delete from platform_identities where user_id = $1 and provider = $2', [
    userId,
    provider,
  ]);
}
