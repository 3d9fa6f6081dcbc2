export async function insertEventChanges(client, { userId, now }, { batchId, changes }) {
  await client.query(
    `with changes as (
       select * from jsonb_to_recordset($1) as c (
         id uuid, "calendarId" uuid, "eventId" uuid, "occurrenceId" uuid, type text,
         "oldValue" jsonb, "newValue" jsonb, "participantIds" uuid[], "goingUserIds" uuid[])
     ), inserted as (
       insert into event_changes (id, batch_id, calendar_id, event_id, occurrence_id, type,
         old_value, new_value, actor_id, created_at)
       select id, $2, "calendarId", "eventId", "occurrenceId", type, "oldValue", "newValue", $3, $4
       from changes
     )
     insert into event_change_participants (change_id, user_id, is_going)
     select id, user_id, user_id = any ("goingUserIds")
     from changes, unnest("participantIds") as user_id`,
    [JSON.stringify(changes), batchId, userId, now],
  );
}

export async function deleteEventChangesBefore(client, cutoffTime) {
  await client.query('delete from event_changes where created_at < $1', [cutoffTime]);
}
