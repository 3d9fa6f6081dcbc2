import { deleteExpiredFlows } from '../authFlows/repository.js';
import { deleteIdleAuthSessions } from '../authSessions/repository.js';
import { getIdleCutoff } from '../authSessions/service.js';
import { deleteExpiredChallengesAndCounts } from '../challenges/repository.js';
import { deleteExpiredAttempts } from '../lockout/repository.js';

async function deleteExpiredAuthRecords({ pool, adapters }) {
  const now = adapters.clock.getTime();
  await deleteExpiredFlows(pool, now);
  await deleteExpiredAttempts(pool, now);
  await deleteExpiredChallengesAndCounts(pool, now);
  await deleteIdleAuthSessions(pool, getIdleCutoff(now));
}

export const jobs = { deleteExpiredAuthRecords };
export const schedules = { deleteExpiredAuthRecords: '20 * * * *' };
