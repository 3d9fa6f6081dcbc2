/** Oldest first. */
export async function listDependentRows(client, guardianId) {
  const { rows } = await client.query({
    name: 'listDependentRows',
    text: `select u.id, u.display_name as "displayName", u.birth_year as "birthYear",
             u.birth_month as "birthMonth",
             array(
               select json_build_object(
                 'calendarId', c.id, 'calendarName', c.name, 'organization', c.organization,
                 'status', m.status, 'declineReason', m.decline_reason
               )
               from memberships m
               join calendars c on c.id = m.calendar_id
               where m.user_id = u.id and m.status <> 'removed' and c.taken_down_at is null
               order by c.name, c.id
             ) as memberships,
             array(
               select json_build_object('userId', guardian.id, 'displayName', guardian.display_name)
               from guardianships g
               join users guardian on guardian.id = g.guardian_id
               where g.dependent_id = u.id
               order by g.link_order
             ) as guardians
           from guardianships own
           join users u on u.id = own.dependent_id
           where own.guardian_id = $1
           order by u.birth_year, u.birth_month, u.display_name, u.id`,
    values: [guardianId],
  });
  return rows;
}

export async function listGuardianInvites(client, { userId, now }) {
  const { rows } = await client.query(
    `select i.dependent_id as "dependentId", i.code, i.expires_at as "expiresAt",
       to_json(claimant) as claimant
     from guardianships g
     join guardian_invites i using (dependent_id)
     left join (
       select id as "userId", display_name as "displayName", email
       from users where deleted_at is null
     ) claimant on claimant."userId" = i.claimant_id
     where g.guardian_id = $1 and i.expires_at > $2
       and (i.code is not null or claimant."userId" is not null)`,
    [userId, now],
  );
  return rows;
}

export async function insertDependent(client, { displayName, birthYear, birthMonth }, now) {
  const { rows } = await client.query(
    `insert into users (display_name, birth_year, birth_month, is_dependent, created_at)
     values ($1, $2, $3, true, $4)
     returning id`,
    [displayName, birthYear, birthMonth, now],
  );
  return rows[0].id;
}

/** An undefined field keeps its stored value. */
export async function updateDependentFields(client, dependentId, fields) {
  await client.query(
    `update users set display_name = coalesce($2, display_name),
       birth_year = coalesce($3, birth_year), birth_month = coalesce($4, birth_month)
     where id = $1`,
    [dependentId, fields.displayName, fields.birthYear, fields.birthMonth],
  );
}

export async function updateDependentToAccount(client, { dependentId, now }) {
  await client.query(
    'update users set is_dependent = false, terms_accepted_at = $2 where id = $1',
    [dependentId, now],
  );
}
