/**
 * Adds a job in the transaction of `client`. A job with the same `jobKey` that has not started is
 * replaced. Jobs run at least once, so each must be idempotent.
 */
export async function enqueueJob(client, jobName, payload, { runAt = null, jobKey = null } = {}) {
  await client.query('select graphile_worker.add_job($1, $2, run_at => $3, job_key => $4)', [
    jobName,
    JSON.stringify(payload),
    runAt,
    jobKey,
  ]);
}
