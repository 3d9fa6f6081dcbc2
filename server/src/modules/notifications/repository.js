/** Adds each message to the inbox of its `userIds`, guardians in place of dependents. */
export async function insertNotifications(client, { userId: actorId, now }, messages) {
  const { rows } = await client.query(
    `insert into notifications (user_id, type, title, body, path, calendar_id, event_id,
       occurrence_id, subject_user_id, has_mail_fallback, created_at)
     select recipient.id, m.type, m.title, m.body, m.path, m."calendarId", m."eventId",
       m."occurrenceId", m."subjectUserId", m."hasMailFallback" is true, $3
     from jsonb_to_recordset($1) as m (
       "userIds" uuid[], type text, title text, body text, path text, "calendarId" uuid,
       "eventId" uuid, "occurrenceId" uuid, "subjectUserId" uuid, "hasMailFallback" boolean)
     cross join lateral (
       select distinct u.id
       from unnest(m."userIds") as addressee (id)
       left join guardianships g on g.dependent_id = addressee.id
       join users u on u.id = coalesce(g.guardian_id, addressee.id)
       where u.deleted_at is null and u.id is distinct from $2
     ) recipient
     returning id`,
    [JSON.stringify(messages), actorId, now],
  );
  return rows.map(({ id }) => id);
}

export async function deleteNotificationsBefore(client, cutoffTime) {
  await client.query('delete from notifications where created_at < $1', [cutoffTime]);
}
