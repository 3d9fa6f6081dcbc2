export async function upsertRsvp(client, { occurrenceId, userId, answer, guestCount }) {
  await client.query({
    name: 'upsertRsvp',
    text: `insert into rsvps (occurrence_id, user_id, answer, guest_count) values ($1, $2, $3, $4)
           on conflict (occurrence_id, user_id) do update set answer = $3, guest_count = $4`,
    values: [occurrenceId, userId, answer, guestCount],
  });
}

export async function deleteRsvp(client, { occurrenceId, userId }) {
  await client.query('delete from rsvps where occurrence_id = $1 and user_id = $2', [
    occurrenceId,
    userId,
  ]);
}

export async function listNamedRsvps(client, { occurrenceId, afterKey, limit }) {
  const [afterName, afterUserId] = afterKey ?? [null, null];
  const { rows } = await client.query(
    `select u.id as "userId", u.display_name as "displayName", r.answer,
       r.guest_count as "guestCount"
     from rsvps r
     join users u on u.id = r.user_id
     where r.occurrence_id = $1 and u.deleted_at is null
       and ($2::text is null or (u.display_name, u.id) > ($2, $3::uuid))
     order by u.display_name, u.id limit $4`,
    [occurrenceId, afterName, afterUserId, limit],
  );
  return rows;
}
