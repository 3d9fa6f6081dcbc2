// The queue locks jobs by the database's clock, so these queries use it too.

export async function upsertHeartbeats(client, jobIds) {
  await client.query(
    `insert into job_heartbeats (job_id, reported_at)
     select unnest($1::bigint[]), now()
     on conflict (job_id) do update set reported_at = now()`,
    [jobIds],
  );
}

export async function deleteStaleHeartbeats(client, timeoutSeconds) {
  await client.query(
    'delete from job_heartbeats where reported_at < now() - make_interval(secs => $1)',
    [timeoutSeconds],
  );
}

/** Unlocks all jobs of each worker that has held one for `timeoutSeconds` without a heartbeat. */
export async function unlockAbandonedJobs(client, timeoutSeconds) {
  const { rowCount } = await client.query(
    `select graphile_worker.force_unlock_workers(array[locked_by])
     from graphile_worker.jobs
     where locked_at < now() - make_interval(secs => $1)
       and id not in (select job_id from job_heartbeats)`,
    [timeoutSeconds],
  );
  return rowCount;
}

/** Deletes the jobs that have used all their attempts, and returns their count. */
export async function deleteFailedJobs(client) {
  const { rowCount } = await client.query(
    `select from graphile_worker.complete_jobs(
       array(select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null)
     )`,
  );
  return rowCount;
}
