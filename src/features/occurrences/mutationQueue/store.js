import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { defineAccountStore } from '../../../api/accountStore';
import { useAccount } from '../../../api/SessionProvider';
import { applyQueueEntries } from './overlay';

/**
 * Writes that the server has not yet accepted, oldest first. An entry has a copy of its
 * `occurrence`, which may be in no persisted query, and one of:
 * - `{ type: 'rsvp', userId, answer, guestCount }`, where a null answer clears the RSVP
 * - `{ type: 'bookmark', isBookmarked }`
 * - `{ type: 'reminder', reminderOffsets }`, where null restores the default reminders
 */
export const mutationQueue = defineAccountStore({
  name: 'mutationQueue',
  initialState: { entries: [] },
});

export function useEnqueueWrite() {
  const store = mutationQueue.getStore(useAccount());
  return function enqueueWrite(occurrence, write) {
    const entry = { ...write, occurrence };
    store.setState(({ entries }) => ({ entries: [...entries, entry] }));
  };
}

export function useQueueLength() {
  return mutationQueue.useStoreState(({ entries }) => entries.length);
}

/** Lays the queue over one occurrence. Writes to other occurrences cause no render. */
export function useOccurrenceWithQueue(occurrence) {
  const ownEntries = mutationQueue.useStoreState(
    useShallow(({ entries }) => entries.filter((entry) => entry.occurrence.id === occurrence.id)),
  );
  return useMemo(() => applyQueueEntries(occurrence, ownEntries), [occurrence, ownEntries]);
}
