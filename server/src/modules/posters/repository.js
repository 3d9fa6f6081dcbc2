export async function insertPoster(client, { posterId, calendarId, aspectRatio, thumbhash, now }) {
  await client.query(
    `insert into posters (id, calendar_id, aspect_ratio, thumbhash, created_at)
     values ($1, $2, $3, $4, $5)`,
    [posterId, calendarId, aspectRatio, thumbhash, now],
  );
}

export async function isCalendarPoster(client, { posterId, calendarId }) {
  const { rowCount } = await client.query(
    'select from posters where id = $1 and calendar_id = $2',
    [posterId, calendarId],
  );
  return rowCount > 0;
}

export async function isPosterVisible(client, { posterId, userId }) {
  const { rowCount } = await client.query({
    name: 'isPosterVisible',
    text: `select from events e
           join event_viewers v on v.event_id = e.id
           where e.poster_id = $1 and v.user_id = $2
           limit 1`,
    values: [posterId, userId],
  });
  return rowCount > 0;
}
