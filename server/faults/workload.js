import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { sendRequest } from './cluster.js';
import { createSequenceFixture, listStoredOccurrences, WRITES } from './writeSequence.js';

const WRITER_COUNT = 6;
const BACKOFF_MS = 200;

/** Sends WRITES to a new calendar, up to the first that is not acknowledged. */
async function runSequence(cluster) {
  const fixture = await createSequenceFixture(cluster);
  const api = cluster.apis[randomInt(cluster.apis.length)];

  for (const [index, { createRequest }] of WRITES.entries()) {
    const occurrences = await listStoredOccurrences(cluster.pool, fixture.calendarId);
    const response = await sendRequest(api, createRequest({ ...fixture, occurrences }));
    if (response.status === null || response.status >= 300) {
      await setTimeout(BACKOFF_MS);
      return { fixture, acknowledgedCount: index, failedResponse: response };
    }
  }
  return { fixture, acknowledgedCount: WRITES.length };
}

/** Keeps writing until `injectFaults` settles, and returns the outcome of each sequence. */
export async function runWorkload(cluster, injectFaults) {
  const sequences = [];
  let isRunning = true;

  async function runWriter() {
    while (isRunning) sequences.push(await runSequence(cluster));
  }

  await Promise.all([
    ...Array.from({ length: WRITER_COUNT }, runWriter),
    injectFaults().finally(() => (isRunning = false)),
  ]);
  return sequences;
}
