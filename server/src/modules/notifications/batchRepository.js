export async function insertPendingBatch(client, batchId) {
  await client.query('insert into pending_change_batches (batch_id) values ($1)', [batchId]);
}

export async function listPendingBatchIds(client) {
  const { rows } = await client.query('select batch_id as id from pending_change_batches');
  return rows.map(({ id }) => id);
}

/** Returns the batch's change records to the one transaction that commits, and none to any other. */
export async function claimPendingChanges(client, batchId) {
  const { rows } = await client.query(
    `with claimed as (delete from pending_change_batches where batch_id = $1 returning batch_id)
     select type, calendar_id as "calendarId", event_id as "eventId",
       occurrence_id as "occurrenceId", old_value as "oldValue", new_value as "newValue",
       actor_id as "actorId", created_at as "createdAt"
     from event_changes join claimed using (batch_id)`,
    [batchId],
  );
  return rows;
}
