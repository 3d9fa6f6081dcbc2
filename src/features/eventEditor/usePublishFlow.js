import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../adapters/context';
import { useApi } from '../../api/SessionProvider';
import { useConfirmation } from '../../components/ui/ConfirmDialog';
import { useFeedback } from '../../components/ui/useFeedback';
import { fetchMergePreview, fetchUpdatePreview, sendDraft } from './api';
import { selectIsDirty } from './editorStore';
import { listUpdateConfirmations } from './updateConfirmations';

const DELETED_EVENT_CONFIRMATION = {
  title: 'This event was deleted',
  message: 'Someone deleted it while you were editing. You can publish your draft as a new event.',
  confirmLabel: 'Publish as new event',
  cancelLabel: 'Not now',
};

// The conflict may be with this draft's own earlier request, which only its key can reveal.
function ignoreVersionConflict(error) {
  if (error.code !== 'VERSION_CONFLICT') throw error;
  return { droppedDates: [], isAlreadyRescheduled: false };
}

/**
 * Publishes the draft in `store`. Where the editor has to decide first, it stops with `prompt` set
 * to `{ type: 'timeChange' }` or `{ type: 'merge', merge }`.
 */
export function usePublishFlow(store, { onBeforeSend, onPublished }) {
  const api = useApi();
  const { device } = useAdapters();
  const requestConfirmation = useConfirmation();
  const { reportFailure } = useFeedback();
  const [prompt, setPrompt] = useState(null);

  async function confirmUpdate(draft) {
    const preview = await fetchUpdatePreview(api, draft).catch(ignoreVersionConflict);
    for (const confirmation of listUpdateConfirmations(preview)) {
      if (!(await requestConfirmation(confirmation))) return false;
    }
    if (preview.isAlreadyRescheduled) setPrompt({ type: 'timeChange' });
    return !preview.isAlreadyRescheduled;
  }

  async function openMergeView() {
    setPrompt({ type: 'merge', merge: await fetchMergePreview(api, store.getState()) });
    reportFailure();
  }

  /** An earlier request succeeded but its response was lost, and the draft has changed since. */
  function publishLaterChanges({ details: publishedEvent }) {
    const { fields, scope, rebaseDraft } = store.getState();
    rebaseDraft(publishedEvent, fields);
    // The series is already split, and the published event starts at the split.
    if (scope === 'following') store.setState({ occurrenceId: undefined });
    store.setState({ idempotencyKey: device.createUuid() });
    return publishDraft();
  }

  async function publishAsNewEvent(error) {
    const { baseEvent, scope, changeFields } = store.getState();
    if (!baseEvent) throw error;
    if (!(await requestConfirmation(DELETED_EVENT_CONFIRMATION))) return;

    if (scope === 'this') changeFields({ rrule: null });
    store.setState({ baseEvent: null, scope: 'all', occurrenceId: undefined });
    await publishDraft();
  }

  async function sendAndRecover(draft, timeChange) {
    const errorHandlers = {
      VERSION_CONFLICT: openMergeView,
      ALREADY_PUBLISHED: publishLaterChanges,
      NOT_FOUND: publishAsNewEvent,
    };
    try {
      if (draft.baseEvent && !timeChange && !(await confirmUpdate(draft))) return;
      await sendDraft(api, draft, timeChange);
      onPublished('Event published');
    } catch (error) {
      if (!errorHandlers[error.code]) throw error;
      await errorHandlers[error.code](error);
    }
  }

  async function publishDraft(timeChange) {
    const draft = store.getState();
    Keyboard.dismiss();
    setPrompt(null);
    onBeforeSend();
    if (!draft.validateDraft()) reportFailure();
    else if (draft.baseEvent && !selectIsDirty(draft)) onPublished('The event is up to date');
    else await sendAndRecover(draft, timeChange);
  }

  async function applyMerge({ resolutions, shouldPublish }) {
    const merge = await fetchMergePreview(api, store.getState(), resolutions);
    // The choices were made for values that someone has changed again.
    if (merge.event.version !== prompt.merge.event.version) {
      setPrompt({ type: 'merge', merge });
      reportFailure('The event changed again. Take another look.');
      return;
    }
    store.getState().rebaseDraft(merge.event, merge.fields);
    if (shouldPublish) await publishDraft();
    else setPrompt(null);
  }

  const { mutate: runStep, isPending } = useMutation({
    mutationFn: (step) => step(),
    onError(error) {
      store.getState().showError(error);
      reportFailure();
    },
  });

  return {
    prompt,
    isPending,
    closePrompt: () => setPrompt(null),
    publishDraft: (timeChange) => runStep(() => publishDraft(timeChange)),
    applyMerge: (options) => runStep(() => applyMerge(options)),
  };
}
