import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { Section } from '../../../components/ui/Section';
import { TextField } from '../../../components/ui/TextField';
import { useFeedback } from '../../../components/ui/useFeedback';
import { useUnsavedChangesGuard } from '../../../components/ui/useUnsavedChangesGuard';
import { formatLengthError, MAX_NOTE_LENGTH } from '../../../lib/limits';
import { EventForm } from '../../eventEditor/components/EventForm';
import { FormErrorSummary } from '../../eventEditor/components/FormErrorSummary';
import { createEditorStore, selectIsDirty } from '../../eventEditor/editorStore';
import { useCreateSuggestion } from '../api';
import { CREATION_ERROR_MESSAGES, formatScope } from '../labels';

function SendBar({ store, note, hasNoteError }) {
  const { baseEvent, baseFields, occurrenceId, validateDraft, showError } = store.getState();
  const isUploading = useStore(store, (state) => state.isUploading);
  const disableGuard = useUnsavedChangesGuard(useStore(store, selectIsDirty) || note !== '');
  const creation = useCreateSuggestion(baseEvent.id);
  const isOffline = useIsOffline();
  const { reportSuccess, reportFailure } = useFeedback();

  function openSuggestion({ id }) {
    reportSuccess('Suggestion sent');
    disableGuard();
    router.replace(`/suggestions/${id}`);
  }

  function reportError(error) {
    showError(error, CREATION_ERROR_MESSAGES);
    reportFailure();
  }

  function sendSuggestion() {
    const draft = validateDraft();
    if (!draft || hasNoteError) {
      reportFailure();
      return;
    }
    const body = { occurrenceId, base: baseFields, draft, note };
    creation.mutate(body, { onSuccess: openSuggestion, onError: reportError });
  }

  return (
    <>
      {hasNoteError ? (
        <FieldError message="Shorten your note to send this." />
      ) : (
        <FormErrorSummary />
      )}
      <Button
        label={isUploading ? 'Uploading…' : 'Send suggestion'}
        isDisabled={isOffline || isUploading}
        isLoading={creation.isPending}
        onPress={sendSuggestion}
      />
    </>
  );
}

/** The editor's form on `event`, which is the snapshot of one date if `occurrenceId` is given. */
export function SuggestionForm({ event, occurrenceId, isAgendaOnly }) {
  const [note, setNote] = useState('');
  const [store] = useState(() =>
    createEditorStore({
      calendarId: event.calendarId,
      baseEvent: event,
      scope: occurrenceId ? 'this' : 'all',
      occurrenceId,
    }),
  );
  const hasNoteError = note.trim().length > MAX_NOTE_LENGTH;
  const scopeLabel = formatScope({
    occurrenceDate: occurrenceId && event.startDate,
    isSeries: event.rrule !== null,
  });

  return (
    <EventForm
      isSuggestion
      isAgendaOnly={isAgendaOnly}
      store={store}
      overline={event.title}
      title="Suggest a change"
      subtitle={isAgendaOnly ? 'Agenda and venues' : scopeLabel}
      footer={<SendBar store={store} note={note} hasNoteError={hasNoteError} />}
    >
      <Section title="Why">
        <TextField
          multiline
          label="Note (optional)"
          placeholder="What should the reviewer know?"
          hint="Nothing changes until an advisor or officer applies it."
          value={note}
          error={hasNoteError ? formatLengthError(MAX_NOTE_LENGTH) : undefined}
          characterLimit={MAX_NOTE_LENGTH}
          onChangeText={setNote}
        />
      </Section>
    </EventForm>
  );
}
