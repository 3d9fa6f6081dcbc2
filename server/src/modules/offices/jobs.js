import { runTransaction } from '../../database/transaction.js';
import { notifyTermTransitions } from '../notifications/notices.js';
import { insertDueTermTransitions } from './installationRepository.js';

// Covers a worker outage, and excludes terms that are entered as history.
const LOOKBACK_DAYS = 7;

/** Records each term that began or ended and notifies its holder, once. Returns the new records. */
async function recordTermTransitions(client, now) {
  const transitions = await insertDueTermTransitions(client, { now, lookbackDays: LOOKBACK_DAYS });
  await notifyTermTransitions(client, now, transitions);
  return transitions;
}

async function evaluateTerms({ pool, adapters, logger }) {
  const transitions = await runTransaction(pool, (client) =>
    recordTermTransitions(client, adapters.clock.getTime()),
  );
  logger.info({ transitionCount: transitions.length }, 'Evaluated office terms');
}

export const jobs = { evaluateTerms };

// The schedule is in UTC, so an hourly run is what reaches each time zone at its own 00:05.
export const schedules = { evaluateTerms: '5 * * * *' };
