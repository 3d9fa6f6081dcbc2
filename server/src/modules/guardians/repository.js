/** Returns whether a calendar that the dependent joined, or asked to join, blocks the guardian. */
export async function isBlockedByDependentCalendar(client, { guardianId, dependentId }) {
  const { rowCount } = await client.query(
    `select from memberships guardian
     join memberships dependent using (calendar_id)
     where guardian.user_id = $1 and guardian.is_blocked
       and dependent.user_id = $2 and dependent.status in ('requested', 'active')`,
    [guardianId, dependentId],
  );
  return rowCount > 0;
}

/** Returns undefined if another invite has `code`. */
export async function insertGuardianInvite(client, { dependentId, code, expiresAt }) {
  const { rows } = await client.query(
    `insert into guardian_invites (dependent_id, code, expires_at) values ($1, $2, $3)
     on conflict (code) do nothing
     returning code, expires_at as "expiresAt", null as claimant`,
    [dependentId, code, expiresAt],
  );
  return rows[0];
}

/** Consumes `code`. Returns the id of its dependent, or undefined if no valid invite has it. */
export async function updateInviteClaimant(client, { code, claimantId, now, expiresAt }) {
  const { rows } = await client.query(
    `update guardian_invites i set code = null, claimant_id = $2, expires_at = $4
     from users u
     where i.code = $1 and i.expires_at > $3 and u.id = i.dependent_id and u.deleted_at is null
     returning u.id`,
    [code, claimantId, now, expiresAt],
  );
  return rows[0]?.id;
}

export async function countPendingClaims(client, { userId, now }) {
  const { rowCount } = await client.query(
    'select from guardian_invites where claimant_id = $1 and expires_at > $2',
    [userId, now],
  );
  return rowCount;
}

/** Returns whether `guardianId` had an unexpired claim. */
export async function deleteClaimedInvite(client, { dependentId, guardianId, now }) {
  const { rowCount } = await client.query(
    'delete from guardian_invites where dependent_id = $1 and claimant_id = $2 and expires_at > $3',
    [dependentId, guardianId, now],
  );
  return rowCount > 0;
}

export async function deleteGuardianInvite(client, dependentId) {
  await client.query('delete from guardian_invites where dependent_id = $1', [dependentId]);
}

/** Lists `{ calendarId, status, advisorIds }` for the dependent's requested and active memberships. */
export async function listDependentCalendarAdvisors(client, { dependentId, now }) {
  const { rows } = await client.query(
    `select m.calendar_id as "calendarId", m.status, array_agg(p.user_id) as "advisorIds"
     from memberships m
     join effective_permissions($2) p on p.calendar_id = m.calendar_id and p.is_advisor
     where m.user_id = $1 and m.status in ('requested', 'active')
     group by m.calendar_id, m.status`,
    [dependentId, now],
  );
  return rows;
}

export async function getGuardianshipNames(client, { guardianId, dependentId }) {
  const { rows } = await client.query(
    `select guardian.display_name as "guardianName", dependent.display_name as "dependentName"
     from users guardian, users dependent
     where guardian.id = $1 and dependent.id = $2`,
    [guardianId, dependentId],
  );
  return rows[0];
}
