export async function listUserMemberships(client, { userId, now }) {
  const { rows } = await client.query({
    name: 'listUserMemberships',
    text: `select m.calendar_id as "calendarId", m.status, m.decline_reason as "declineReason",
             coalesce(p.is_advisor, false) as "isAdvisor",
             coalesce(p.permissions, '{}') as permissions
           from memberships m
           join calendars c on c.id = m.calendar_id
           left join effective_permissions($2) p on p.calendar_id = m.calendar_id and p.user_id = $1
           where m.user_id = $1 and m.status <> 'removed' and c.taken_down_at is null
           order by m.joined_at, m.calendar_id`,
    values: [userId, now],
  });
  return rows;
}

export async function findMembership(client, { calendarId, userId }) {
  const { rows } = await client.query(
    `select m.status
     from memberships m
     join users u on u.id = m.user_id
     where m.calendar_id = $1 and m.user_id = $2 and u.deleted_at is null`,
    [calendarId, userId],
  );
  return rows[0];
}

/** A repeated request keeps its time, its "invited" mark and, unless it has a new one, its note. */
export async function upsertRequestedMembership(
  client,
  { calendarId, userId, note, isInvited, now },
) {
  await client.query(
    `insert into memberships as m (calendar_id, user_id, status, note, is_invited, requested_at)
     values ($1, $2, 'requested', $3, $4, $5)
     on conflict (calendar_id, user_id) do update
     set status = 'requested', decline_reason = null, note = coalesce(nullif($3, ''), m.note),
       is_invited = m.is_invited or $4, requested_at = coalesce(m.requested_at, $5)`,
    [calendarId, userId, note, isInvited, now],
  );
}

const CLEARED_REQUEST_COLUMNS = "note = '', is_invited = false, requested_at = null";

export async function upsertActiveMembership(client, { calendarId, userId, now }) {
  await client.query(
    `insert into memberships as m (calendar_id, user_id, status, joined_at)
     values ($1, $2, 'active', $3)
     on conflict (calendar_id, user_id) do update
     set status = 'active', joined_at = $3, decline_reason = null, rejected_at = null,
       is_blocked = false, ${CLEARED_REQUEST_COLUMNS}
     where m.status <> 'active'`,
    [calendarId, userId, now],
  );
}

export async function updateMembershipToDeclined(client, { calendarId, userId, reason }) {
  await client.query(
    `update memberships set status = 'declined', decline_reason = $3, ${CLEARED_REQUEST_COLUMNS}
     where calendar_id = $1 and user_id = $2`,
    [calendarId, userId, reason],
  );
}

/** The row stays, because it holds the block and past installations refer to it. */
export async function updateMembershipToRemoved(client, { calendarId, userId }) {
  await client.query(
    `update memberships set status = 'removed', decline_reason = null, ${CLEARED_REQUEST_COLUMNS}
     where calendar_id = $1 and user_id = $2`,
    [calendarId, userId],
  );
}

export async function updateMembershipRejection(client, { calendarId, userId, isBlocked, now }) {
  await client.query(
    'update memberships set is_blocked = $3, rejected_at = $4 where calendar_id = $1 and user_id = $2',
    [calendarId, userId, isBlocked, now],
  );
}

export async function clearMembershipBlock(client, { calendarId, userId }) {
  await client.query(
    'update memberships set is_blocked = false where calendar_id = $1 and user_id = $2',
    [calendarId, userId],
  );
}

export async function deleteMembershipRoles(client, { calendarId, userId }) {
  await client.query('delete from membership_roles where calendar_id = $1 and user_id = $2', [
    calendarId,
    userId,
  ]);
}

/** Ends current terms yesterday, and deletes the terms that start on or after `today`. */
export async function endMemberInstallations(client, { calendarId, userId, today }) {
  await client.query(
    `with deleted as (
       delete from installations where calendar_id = $1 and user_id = $2 and term_start >= $3
     )
     update installations set term_end = $3::date - 1
     where calendar_id = $1 and user_id = $2 and term_start < $3 and term_end >= $3`,
    [calendarId, userId, today],
  );
}

export async function listActiveCalendarIds(client, userId) {
  const { rows } = await client.query(
    `select calendar_id as id from memberships where user_id = $1 and status = 'active'`,
    [userId],
  );
  return rows.map((row) => row.id);
}

/** Returns whether the user or the caller is blocked, and the family's latest rejection. */
export async function getFamilyRejection(client, caller, { calendarId, userId }) {
  const { rows } = await client.query(
    `select bool_or(is_blocked and user_id in ($2, $3)) as "isBlocked",
       max(rejected_at) as "rejectedAt"
     from memberships
     where calendar_id = $1 and user_id in (
       select $2::uuid union all select guardian_id from guardianships where dependent_id = $2
     )`,
    [calendarId, userId, caller.userId],
  );
  return rows[0];
}

/** Deletes the users' RSVPs to the calendars' future events that they cannot see. */
export async function deleteHiddenFutureRsvps(client, { calendarIds, userIds, now }) {
  await client.query(
    `delete from rsvps r
     using occurrences o
     where o.id = r.occurrence_id and o.calendar_id = any ($1) and o.starts_at > $3
       and r.user_id = any ($2)
       and not exists (
         select from event_viewers v where v.event_id = o.event_id and v.user_id = r.user_id offset 0
       )`,
    [calendarIds, userIds, now],
  );
}

export async function listAdvisorIds(client, calendarId) {
  const { rows } = await client.query(
    `select mr.user_id as "userId"
     from membership_roles mr
     join memberships m on m.calendar_id = mr.calendar_id and m.user_id = mr.user_id
     join roles r on r.id = mr.role_id
     join users u on u.id = mr.user_id
     where mr.calendar_id = $1 and r.preset = 'advisor' and m.status = 'active'
       and u.deleted_at is null`,
    [calendarId],
  );
  return rows.map((row) => row.userId);
}

export async function insertDefaultRole(client, { calendarId, userId }) {
  await client.query(
    `insert into membership_roles (calendar_id, user_id, role_id)
     select $1, $2, id from roles where calendar_id = $1 and is_default
     on conflict do nothing`,
    [calendarId, userId],
  );
}

/** Returns the active members among `userIds`, and keeps them active until the commit. */
export async function lockActiveMemberIds(client, { calendarId, userIds }) {
  const { rows } = await client.query(
    `select m.user_id as "userId"
     from memberships m
     join users u on u.id = m.user_id and u.deleted_at is null
     where m.calendar_id = $1 and m.user_id = any ($2) and m.status = 'active'
     for share of m`,
    [calendarId, userIds],
  );
  return rows.map((row) => row.userId);
}
