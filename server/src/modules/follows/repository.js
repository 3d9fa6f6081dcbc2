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
