import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { MINUTE_MS } from '../src/lib/time.js';
import { waitUntil } from '../test/support/waitUntil.js';
import { PUBLIC_HOST } from './cluster.js';
import { getExpectedState, getStoredState } from './writeSequence.js';

// Covers a delivery whose first two attempts were both interrupted.
const DRAIN_TIMEOUT_MS = 10 * MINUTE_MS;
// The address of a fixture user, or the start of a JWT.
const SECRET_PATTERN = /@example\.org|eyJ[\w-]+\./;

export function waitUntilEmpty({ pool }, tableName) {
  const isEmpty = async () => (await pool.query(`select from ${tableName} limit 1`)).rowCount === 0;
  return waitUntil(`${tableName} is empty`, isEmpty, DRAIN_TIMEOUT_MS);
}

export function checkFailedResponses(sequences) {
  const responses = sequences.flatMap(({ failedResponse = [] }) => failedResponse);
  const unexpectedResponses = responses.filter(({ status }) => ![null, 503].includes(status));

  assert.deepEqual(unexpectedResponses, []);
  return `${responses.length} failed requests`;
}

/** A write without an acknowledgement may have been applied, but only as a whole. */
export async function checkStoredStates({ pool }, sequences) {
  let unacknowledgedCount = 0;
  for (const { fixture, acknowledgedCount, failedResponse } of sequences) {
    const state = await getStoredState(pool, fixture);
    if (failedResponse && isDeepStrictEqual(state, getExpectedState(acknowledgedCount + 1))) {
      unacknowledgedCount += 1;
    } else {
      assert.deepEqual(state, getExpectedState(acknowledgedCount));
    }
  }

  const writeCount = sequences.reduce((sum, { acknowledgedCount }) => sum + acknowledgedCount, 0);
  return `${writeCount} acknowledged, ${unacknowledgedCount} applied without acknowledgement`;
}

function checkReceipts(expectedIds, receivedIds) {
  const receivedIdSet = new Set(receivedIds);
  const missingIds = expectedIds.filter((id) => !receivedIdSet.has(id));

  assert.notEqual(expectedIds.length, 0);
  assert.deepEqual(missingIds, []);
  return `${expectedIds.length} delivered`;
}

export async function checkPushes({ pool, pushReceiver }) {
  const { rows } = await pool.query(
    `select n.id from notifications n
     join auth_sessions s using (user_id)
     join push_tokens t on t.auth_session_id = s.id`,
  );
  const collapseIds = rows.map(({ id }) => id);
  return checkReceipts(collapseIds, pushReceiver.collapseIds);
}

export async function checkMails({ pool, mailReceiver }) {
  const { rows } = await pool.query('select id from notifications where has_mail_fallback');
  const messageIds = rows.map(({ id }) => `<notification.${id}@${PUBLIC_HOST}>`);
  return checkReceipts(messageIds, mailReceiver.messageIds);
}

export function checkLogs({ services }) {
  const lines = services.flatMap(({ log }) => log.split('\n'));
  const disclosingLines = lines.filter((line) => SECRET_PATTERN.test(line));

  assert.deepEqual(disclosingLines, []);
  return `${lines.length} lines`;
}
