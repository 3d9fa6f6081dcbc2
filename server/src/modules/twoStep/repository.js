/** Also ends a pending review and a pending reset. */
export async function updateTwoStep(client, userId, isEnabled) {
  await client.query(
    `update users set two_step = $2, needs_two_step_review = false,
       two_step_reset_id = null, two_step_reset_at = null
     where id = $1`,
    [userId, isEnabled],
  );
}

/** Turns two-step off for the owner of `phone`, if there is one, pending their review. */
export async function suspendTwoStep(client, phone) {
  const { rows } = await client.query(
    `update users set two_step = false, needs_two_step_review = needs_two_step_review or two_step,
       two_step_reset_id = null, two_step_reset_at = null
     where phone = $1
     returning email, needs_two_step_review as "needsTwoStepReview"`,
    [phone],
  );
  return rows[0];
}

export async function replaceRecoveryCodeHashes(client, userId, codeHashes) {
  await client.query('delete from recovery_codes where user_id = $1', [userId]);
  await client.query(
    'insert into recovery_codes (user_id, code_hash) select $1, unnest($2::text[])',
    [userId, codeHashes],
  );
}

export async function findAnyRecoveryCodeHash(client, userId) {
  const { rows } = await client.query(
    'select code_hash as "codeHash" from recovery_codes where user_id = $1 limit 1',
    [userId],
  );
  return rows[0]?.codeHash;
}

export async function deleteRecoveryCodeHash(client, userId, codeHash) {
  const { rowCount } = await client.query(
    'delete from recovery_codes where user_id = $1 and code_hash = $2',
    [userId, codeHash],
  );
  return rowCount > 0;
}

export async function insertTwoStepReset(client, { userId, resetId, resetAt }) {
  await client.query(
    'update users set two_step_reset_id = $2, two_step_reset_at = $3 where id = $1',
    [userId, resetId, resetAt],
  );
}

/** Takes `userId` or `resetId`; returns whether a reset was pending. */
export async function deleteTwoStepReset(client, { userId, resetId }) {
  const { rowCount } = await client.query(
    `update users set two_step_reset_id = null, two_step_reset_at = null
     where two_step_reset_id is not null and (id = $1 or two_step_reset_id = $2)`,
    [userId, resetId],
  );
  return rowCount > 0;
}

export async function lockUsersWithDueReset(client, now) {
  const { rows } = await client.query(
    'select id, email from users where two_step_reset_at <= $1 for no key update',
    [now],
  );
  return rows;
}
