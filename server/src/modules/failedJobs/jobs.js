import { deleteFailedJobs } from '../../jobs/repository.js';

/** The queue would keep these indefinitely, and a payload can hold an email address or a number. */
async function pruneFailedJobs({ pool, logger }) {
  const jobCount = await deleteFailedJobs(pool);
  if (jobCount > 0) logger.error({ jobCount }, 'Deleted jobs that failed every attempt');
}

export const jobs = { pruneFailedJobs };
export const schedules = { pruneFailedJobs: '45 8 * * *' };
