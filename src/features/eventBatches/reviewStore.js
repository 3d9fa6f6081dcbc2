import { useMemo } from 'react';
import { defineAccountStore } from '../../api/accountStore';
import { useAccount } from '../../api/SessionProvider';

// A preview can be megabytes long, so what changes with each keystroke is stored apart from it.
const textStore = defineAccountStore({ name: 'pastedTexts', initialState: {} });
const previewStore = defineAccountStore({ name: 'batchPreviews', initialState: {} });
const editStore = defineAccountStore({ name: 'batchEdits', initialState: {} });

/** `batch` is `{ calendarId, source }`. A calendar has one review for each source. */
const getBatchKey = ({ calendarId, source }) => `${calendarId}/${source}`;

function useBatchValue(store, batch) {
  return store.useStoreState((state) => state[getBatchKey(batch)]);
}

export const usePastedText = (batch) => useBatchValue(textStore, batch) ?? '';
export const useStoredPreview = (batch) => useBatchValue(previewStore, batch);

/** The user's changes by `sourceKey`, or undefined before the first one. */
export const useDraftEdits = (batch) => useBatchValue(editStore, batch);

const hasFieldEdit = ({ isSelected, ...changes }) => Object.keys(changes).length > 0;

/** True if the user changed a field, and not only the selection, of a draft. */
export function useHasFieldEdits(batch) {
  return Object.values(useDraftEdits(batch) ?? {}).some(hasFieldEdit);
}

function createActions(account, key) {
  const getValue = (store) => store.getStore(account).getState()[key];
  const setValue = (store, value) => store.getStore(account).setState({ [key]: value });

  function replacePreview(preview) {
    setValue(editStore, undefined);
    setValue(previewStore, preview);
  }

  return {
    replacePreview,
    discardReview: () => replacePreview(undefined),
    setText: (text) => setValue(textStore, text),

    editDrafts(sourceKeys, changes) {
      const edits = { ...getValue(editStore) };
      for (const sourceKey of sourceKeys) edits[sourceKey] = { ...edits[sourceKey], ...changes };
      setValue(editStore, edits);
    },

    removeDrafts(sourceKeys) {
      const preview = getValue(previewStore);
      if (!preview) return;

      const removedKeys = new Set(sourceKeys);
      const drafts = preview.drafts.filter(({ sourceKey }) => !removedKeys.has(sourceKey));
      const edits = { ...getValue(editStore) };
      for (const sourceKey of sourceKeys) delete edits[sourceKey];
      setValue(previewStore, { ...preview, drafts, isPartlyCreated: true });
      setValue(editStore, edits);
    },
  };
}

export function useReviewActions(batch) {
  const account = useAccount();
  const key = getBatchKey(batch);
  return useMemo(() => createActions(account, key), [account, key]);
}
