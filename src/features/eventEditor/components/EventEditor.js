import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAdapters } from '../../../adapters/context';
import { useAccount } from '../../../api/SessionProvider';
import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { useFeedback } from '../../../components/ui/useFeedback';
import { DISCARD_CONFIRMATION } from '../../../components/ui/useUnsavedChangesGuard';
import { navigateBack } from '../../../lib/navigation';
import { useRefreshEvents } from '../api';
import { findDraft } from '../drafts';
import { createEditorStore, EditorStoreContext, selectIsDirty } from '../editorStore';
import { formatScopeLabel } from '../scopeLabel';
import { useAutosave } from '../useAutosave';
import { usePublishFlow } from '../usePublishFlow';
import { DraftStatus } from './DraftStatus';
import { EventForm } from './EventForm';
import { MergeView } from './MergeView';
import { PublishBar } from './PublishBar';
import { ResumedEditBanner } from './ResumedEditBanner';
import { TimeChangeSheet } from './TimeChangeSheet';

const DISCARD_EDIT_CONFIRMATION = {
  ...DISCARD_CONFIRMATION,
  message: 'The form goes back to the published version.',
};
const DISCARD_DRAFT_CONFIRMATION = {
  ...DISCARD_CONFIRMATION,
  title: 'Discard this draft?',
  message: 'It hasn’t been published, so everything in it will be lost.',
  confirmLabel: 'Discard draft',
};

/** Continues the draft `draftKey`, or else starts one from `initialState` (createEditorStore). */
export function EventEditor({
  calendar,
  draftKey,
  href,
  initialState,
  publishedEvent,
  newEventTitle = 'New event',
  notice,
}) {
  const account = useAccount();
  const { device } = useAdapters();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const refreshEvents = useRefreshEvents(calendar.id);
  const { reportSuccess } = useFeedback();

  const [storedDraft] = useState(() => findDraft(account, draftKey));
  const [store] = useState(() =>
    createEditorStore(
      storedDraft ?? {
        ...initialState,
        calendarId: calendar.id,
        idempotencyKey: device.createUuid(),
      },
    ),
  );
  const isNew = useStore(store, ({ baseEvent }) => !baseEvent);
  const scopeLabel = useStore(store, formatScopeLabel);
  const { savedFields, saveDraft, deleteDraft } = useAutosave(store, draftKey, href);

  function closeEditor() {
    deleteDraft();
    // The user may have left while the request was in progress.
    if (navigation.isFocused()) navigateBack();
  }

  const flow = usePublishFlow(store, {
    onBeforeSend: saveDraft,
    onPublished(message) {
      reportSuccess(message);
      refreshEvents();
      closeEditor();
    },
  });

  async function discardDraft() {
    const state = store.getState();
    const isDirty = selectIsDirty(state);
    const confirmation = isNew ? DISCARD_DRAFT_CONFIRMATION : DISCARD_EDIT_CONFIRMATION;
    if (isDirty && !(await requestConfirmation(confirmation))) return;

    if (isNew || !isDirty) {
      closeEditor();
    } else {
      const { baseEvent } = state;
      state.rebaseDraft(publishedEvent?.version > baseEvent.version ? publishedEvent : baseEvent);
      saveDraft();
      reportSuccess('Back to the published version');
    }
  }

  if (flow.prompt?.type === 'merge') {
    const { merge } = flow.prompt;
    return (
      <EditorStoreContext value={store}>
        <MergeView
          key={merge.event.version}
          merge={merge}
          isPending={flow.isPending}
          onApply={flow.applyMerge}
          onBack={flow.closePrompt}
        />
      </EditorStoreContext>
    );
  }

  return (
    <EventForm
      store={store}
      overline={calendar.name}
      title={isNew ? newEventTitle : 'Edit event'}
      subtitle={scopeLabel}
      status={<DraftStatus savedFields={savedFields} />}
      offlineMessage="You’re offline. Publish once you’re back online."
      notice={storedDraft?.baseEvent ? <ResumedEditBanner draft={storedDraft} /> : notice}
      isLocked={flow.isPending}
      footer={
        <PublishBar
          isPending={flow.isPending}
          onDiscard={discardDraft}
          onPublish={() => flow.publishDraft()}
        />
      }
    >
      <TimeChangeSheet
        isOpen={flow.prompt?.type === 'timeChange'}
        onSelect={flow.publishDraft}
        onClose={flow.closePrompt}
      />
    </EventForm>
  );
}
