import { runTransaction } from '../../database/transaction.js';
import { insertDueTermTransitions } from './installationRepository.js';

// Covers a worker outage, and excludes terms that are entered as history.
const LOOKBACK_DAYS = 7;

/**
 * Records each term that began or ended, and returns the new records as `{ installationId, kind,
 * calendarId, userId, officeTitle }`. Work done for them in this transaction happens exactly once.
 */
async function recordTermTransitions(client, now) {
  return insertDueTermTransitions(client, { now, lookbackDays: LOOKBACK_DAYS });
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
