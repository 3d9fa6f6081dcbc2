import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../../api/SessionProvider';
import { useFeedback } from '../../components/ui/useFeedback';
import { findDraft, removeDraft, storeDraft } from './drafts';
import { selectIsDirty, serializeEditorStore } from './editorStore';

const AUTOSAVE_INTERVAL_MS = 2000;

function createDraftWriter({ account, store, key, href, onSave }) {
  let savedState = store.getState();
  let isDeleted = false;

  return {
    saveDraft() {
      const state = store.getState();
      if (isDeleted || state === savedState) return;

      if (selectIsDirty(state)) storeDraft(account, { ...serializeEditorStore(store), key, href });
      else removeDraft(account, key);
      savedState = state;
      onSave(state.fields);
    },
    hasDraft: () => !account.isClosed && Boolean(findDraft(account, key)),
    deleteDraft() {
      isDeleted = true;
      removeDraft(account, key);
    },
  };
}

/**
 * Keeps `store` in the draft `key`: every 2 s, when the app leaves the foreground and on unmount.
 * Returns `{ savedFields, saveDraft, deleteDraft }`; nothing is saved after `deleteDraft`.
 */
export function useAutosave(store, key, href) {
  const account = useAccount();
  const { reportSuccess } = useFeedback();
  const [savedFields, setSavedFields] = useState(store.getState().fields);
  const writer = useMemo(
    () => createDraftWriter({ account, store, key, href, onSave: setSavedFields }),
    [account, store, key, href],
  );

  useEffect(() => {
    const interval = setInterval(writer.saveDraft, AUTOSAVE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', writer.saveDraft);
    return () => {
      clearInterval(interval);
      subscription.remove();
      writer.saveDraft();
      if (writer.hasDraft()) reportSuccess('Kept as a draft, not published yet');
    };
  }, [writer, reportSuccess]);

  return { savedFields, saveDraft: writer.saveDraft, deleteDraft: writer.deleteDraft };
}
