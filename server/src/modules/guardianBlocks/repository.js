/** Returns whether a dependent of the user joined the calendar or asked to join it. */
export async function hasDependentInCalendar(client, { calendarId, userId }) {
  const { rowCount } = await client.query(
    `select from guardianships g
     join memberships m on m.user_id = g.dependent_id
     where m.calendar_id = $1 and g.guardian_id = $2 and m.status in ('requested', 'active')`,
    [calendarId, userId],
  );
  return rowCount > 0;
}

/** A guardian who never asked to join has no membership row yet to hold the block. */
export async function upsertBlockedMembership(client, { calendarId, userId, now }) {
  await client.query(
    `insert into memberships (calendar_id, user_id, status, is_blocked, rejected_at)
     values ($1, $2, 'removed', true, $3)
     on conflict (calendar_id, user_id) do update set is_blocked = true, rejected_at = $3`,
    [calendarId, userId, now],
  );
}
