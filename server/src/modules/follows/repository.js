export async function insertFollow(client, { userId, calendarId }) {
  await client.query(
    'insert into follows (user_id, calendar_id) values ($1, $2) on conflict do nothing',
    [userId, calendarId],
  );
}

export async function deleteFollow(client, { userId, calendarId }) {
  await client.query('delete from follows where user_id = $1 and calendar_id = $2', [
    userId,
    calendarId,
  ]);
}

export async function insertGuardianFollows(client, { dependentId, calendarId }) {
  await client.query(
    `insert into follows (user_id, calendar_id)
     select guardian_id, $2 from guardianships where dependent_id = $1
     on conflict do nothing`,
    [dependentId, calendarId],
  );
}

export async function insertDependentCalendarFollows(client, { guardianId, dependentId }) {
  await client.query(
    `insert into follows (user_id, calendar_id)
     select $1, calendar_id from memberships where user_id = $2 and status = 'active'
     on conflict do nothing`,
    [guardianId, dependentId],
  );
}

/** Deletes the users' follows of those members-only calendars that they cannot see. */
export async function deleteHiddenFollows(client, { userIds, calendarIds }) {
  await client.query(
    `delete from follows f
     using calendars c
     where f.user_id = any ($1) and f.calendar_id = any ($2)
       and c.id = f.calendar_id and c.visibility = 'members'
       and not exists (
         select from member_viewers v where v.calendar_id = c.id and v.user_id = f.user_id
       )`,
    [userIds, calendarIds],
  );
}
