export async function insertBookmark(client, { userId, occurrenceId }) {
  await client.query(
    'insert into bookmarks (user_id, occurrence_id) values ($1, $2) on conflict do nothing',
    [userId, occurrenceId],
  );
}

export async function deleteBookmark(client, { userId, occurrenceId }) {
  await client.query('delete from bookmarks where user_id = $1 and occurrence_id = $2', [
    userId,
    occurrenceId,
  ]);
}
