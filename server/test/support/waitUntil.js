import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls the async `isSatisfied`. `description` completes "Timed out waiting until". */
export async function waitUntil(description, isSatisfied, timeoutMs = 60_000) {
  const signal = AbortSignal.timeout(timeoutMs);
  while (!(await isSatisfied())) {
    if (signal.aborted) throw new Error(`Timed out waiting until ${description}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

export function waitForBlockedQuery(pool) {
  return waitUntil('a query waits for a lock', async () => {
    const { rowCount } = await pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount > 0;
  });
}
