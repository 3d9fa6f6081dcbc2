import { defineAccountStore } from '../../api/accountStore';
import { MAX_NOTE_LENGTH } from '../../lib/limits';
import { createEditorStore, selectIsDirty } from '../eventEditor/editorStore';

// Maps the key of each target to `{ baseEvent, fields, note }`.
const { getStore, useStoreState } = defineAccountStore({
  name: 'suggestionDrafts',
  initialState: {},
});

/** A target is `{ eventId, occurrenceId?, part? }`, the parameters of the form's route. */
const getDraftKey = ({ eventId, occurrenceId, part = 'all' }) =>
  occurrenceId ?? `${eventId}/${part}`;

export const selectHasInput = (state) => selectIsDirty(state) || state.note !== '';
export const selectIsNoteTooLong = ({ note }) => note.trim().length > MAX_NOTE_LENGTH;

/**
 * Continues the draft of `target`, or starts one from `event`. Returns `{ store, deleteDraft }`, where
 * `store` is an editor store with a `note`, and is saved on each change until `deleteDraft`.
 */
export function openDraft(account, target, event) {
  const draftStore = getStore(account);
  const key = getDraftKey(target);
  const { baseEvent = event, fields, note = '' } = draftStore.getState()[key] ?? {};
  const store = createEditorStore({
    calendarId: event.calendarId,
    scope: target.occurrenceId ? 'this' : 'all',
    occurrenceId: target.occurrenceId,
    baseEvent,
    fields,
  });
  store.setState({ note });

  const stopSaving = store.subscribe((state) => {
    const draft = { baseEvent, fields: state.fields, note: state.note };
    draftStore.setState({ [key]: selectHasInput(state) ? draft : undefined });
  });

  function deleteDraft() {
    stopSaving();
    draftStore.setState({ [key]: undefined });
  }
  return { store, deleteDraft };
}

export function useSuggestionDraftCount() {
  return useStoreState((drafts) => Object.values(drafts).filter(Boolean).length);
}

/** Returns those of `targets` that have a draft on this device. */
export function useDraftTargets(targets) {
  const drafts = useStoreState((state) => state);
  return targets.filter((target) => drafts[getDraftKey(target)]);
}
