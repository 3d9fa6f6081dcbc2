// The events that show the poster $1, on all of their dates or on one.
const POSTER_EVENT_IDS_SQL = `
  select id from events where poster_id = $1
  union all
  select event_id from occurrences where override_poster_id = $1`;

export async function insertPoster(client, poster) {
  const { posterId, calendarId, uploaderId, aspectRatio, thumbhash, now } = poster;
  await client.query(
    `insert into posters (id, calendar_id, uploaded_by, aspect_ratio, thumbhash, created_at,
       last_used_at)
     values ($1, $2, $3, $4, $5, $6, $6)`,
    [posterId, calendarId, uploaderId, aspectRatio, thumbhash, now],
  );
}

export async function countUploadsSince(client, { userId, since }) {
  const { rows } = await client.query(
    'select count(*) from posters where uploaded_by = $1 and created_at > $2',
    [userId, since],
  );
  return rows[0].count;
}

/** The lock keeps the cleanup job from deleting the poster until the transaction ends. */
export async function isCalendarPoster(client, { posterId, calendarId }) {
  const { rowCount } = await client.query(
    'select from posters where id = $1 and calendar_id = $2 for key share',
    [posterId, calendarId],
  );
  return rowCount > 0;
}

export async function isPosterOfVisibleEvent(client, { posterId, userId }) {
  const { rowCount } = await client.query({
    name: 'isPosterOfVisibleEvent',
    text: `select from event_viewers
           where user_id = $2 and event_id in (${POSTER_EVENT_IDS_SQL})
           limit 1`,
    values: [posterId, userId],
  });
  return rowCount > 0;
}

/** Returns `{ calendarId, uploaderId }`. The poster of an event that was taken down is not found. */
export async function findPoster(client, posterId) {
  const { rows } = await client.query(
    `select calendar_id as "calendarId", uploaded_by as "uploaderId" from posters
     where id = $1
       and not exists (
         select from events where id in (${POSTER_EVENT_IDS_SQL}) and taken_down_at is not null
       )`,
    [posterId],
  );
  return rows[0];
}

export async function markPosterAsUsed(client, { posterId, now }) {
  await client.query('update posters set last_used_at = $2 where id = $1', [posterId, now]);
}

export async function markReferencedPostersAsUsed(client, now) {
  await client.query(
    `update posters set last_used_at = $1
     where id in (
       select poster_id from events
       union
       select override_poster_id from occurrences where override_poster_id is not null
       union
       select poster_id from suggestions where status = 'open'
     )`,
    [now],
  );
}

/** Returns the ids of the deleted rows. */
export async function deletePostersUnusedSince(client, instant) {
  const { rows } = await client.query('delete from posters where last_used_at < $1 returning id', [
    instant,
  ]);
  return rows.map((row) => row.id);
}
