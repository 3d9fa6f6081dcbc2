import { createStore } from 'zustand';
import { ApiError } from '../../../api/errors';
import { startQueueReplay } from './replay';

/** Replays two entries for a minute; the first request fails with `status` and `code`. */
async function replayAfterFailure(status, code) {
  const store = createStore(() => ({ entries: ['first', 'second'] }));
  const sendEntry = jest.fn(async () => {}).mockRejectedValueOnce(new ApiError(status, { code }));
  const onRefused = jest.fn();
  startQueueReplay({ store, sendEntry, onRefused, onAccepted() {}, onDrained() {} });

  await jest.advanceTimersByTimeAsync(60_000);
  return {
    sent: sendEntry.mock.calls.map(([entry]) => entry),
    refused: onRefused.mock.calls.map(([entry]) => entry),
    queued: store.getState().entries,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [0, 'NETWORK_ERROR'],
  [408, 'BAD_REQUEST'],
  [429, 'RATE_LIMITED'],
  [500, 'INTERNAL_ERROR'],
  [403, 'SERVICE_UNAVAILABLE'],
])('%d %s retries the entry before the next one', async (status, code) => {
  expect(await replayAfterFailure(status, code)).toEqual({
    sent: ['first', 'first', 'second'],
    refused: [],
    queued: [],
  });
});

test('a refusal drops the entry and sends the next one', async () => {
  expect(await replayAfterFailure(403, 'PERMISSION_REQUIRED')).toEqual({
    sent: ['first', 'second'],
    refused: ['first'],
    queued: [],
  });
});

test('an expired token pauses the replay and keeps every entry', async () => {
  expect(await replayAfterFailure(401, 'UNAUTHENTICATED')).toEqual({
    sent: ['first'],
    refused: [],
    queued: ['first', 'second'],
  });
});
