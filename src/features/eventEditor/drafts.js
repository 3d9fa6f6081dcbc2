import { useCallback, useMemo } from 'react';
import { defineAccountStore } from '../../api/accountStore';
import { useAccount } from '../../api/SessionProvider';

// A draft is a serialized editor store with `key`, `savedAt` and the `href` that reopens it.
const { getStore, useStoreState } = defineAccountStore({
  name: 'eventDrafts',
  initialState: { drafts: [] },
});

const omitDraft = (drafts, key) => drafts.filter((draft) => draft.key !== key);

export function findDraft(account, key) {
  const { drafts } = getStore(account).getState();
  return drafts.find((draft) => draft.key === key);
}

export function storeDraft(account, draft) {
  const savedDraft = { ...draft, savedAt: new Date().toISOString() };
  getStore(account).setState(({ drafts }) => ({
    drafts: [savedDraft, ...omitDraft(drafts, draft.key)],
  }));
}

export function removeDraft(account, key) {
  getStore(account).setState(({ drafts }) => ({ drafts: omitDraft(drafts, key) }));
}

/** The calendar's drafts on this device, newest first. */
export function useCalendarDrafts(calendarId) {
  const drafts = useStoreState((state) => state.drafts);
  return useMemo(
    () => drafts.filter((draft) => draft.calendarId === calendarId),
    [drafts, calendarId],
  );
}

export function useRemoveDraft() {
  const account = useAccount();
  return useCallback((key) => removeDraft(account, key), [account]);
}

export function useDraftCount() {
  return useStoreState((state) => state.drafts.length);
}
