// graphile-worker keeps a job locked for four hours if its worker is killed, or if the connection
// is lost while the job is claimed or completed. Heartbeats shorten that to the timeout below.
import { deleteStaleHeartbeats, unlockAbandonedJobs, upsertHeartbeats } from './repository.js';

export const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT_SECONDS = 30;

/** Reports this process's `runningJobIds`, and unlocks the jobs that no process reports. */
export async function recoverAbandonedJobs({ pool, logger }, runningJobIds) {
  await upsertHeartbeats(pool, runningJobIds);
  await deleteStaleHeartbeats(pool, HEARTBEAT_TIMEOUT_SECONDS);

  const jobCount = await unlockAbandonedJobs(pool, HEARTBEAT_TIMEOUT_SECONDS);
  if (jobCount > 0) logger.warn({ jobCount }, 'Unlocked abandoned jobs');
}
