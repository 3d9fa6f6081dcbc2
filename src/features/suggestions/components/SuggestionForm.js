import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../../api/SessionProvider';
import { Section } from '../../../components/ui/Section';
import { TextField } from '../../../components/ui/TextField';
import { formatLengthError, MAX_NOTE_LENGTH } from '../../../lib/limits';
import { DraftStatus } from '../../eventEditor/components/DraftStatus';
import { EventForm } from '../../eventEditor/components/EventForm';
import { useCreateSuggestion } from '../api';
import { openDraft, selectIsNoteTooLong } from '../drafts';
import { formatTarget } from '../labels';
import { SendBar } from './SendBar';

function SavedStatus({ store }) {
  return <DraftStatus savedFields={useStore(store, (state) => state.fields)} />;
}

function NoteField({ store }) {
  const note = useStore(store, (state) => state.note);
  const isTooLong = useStore(store, selectIsNoteTooLong);
  return (
    <TextField
      multiline
      label="Note (optional)"
      placeholder="What should the reviewer know?"
      hint="Nothing changes until an advisor or officer applies it."
      value={note}
      error={isTooLong ? formatLengthError(MAX_NOTE_LENGTH) : undefined}
      characterLimit={MAX_NOTE_LENGTH}
      onChangeText={(text) => store.setState({ note: text })}
    />
  );
}

/** The editor's form on `event`, which is the snapshot of one date if `target` names one. */
export function SuggestionForm({ event, target }) {
  const account = useAccount();
  const [draft] = useState(() => openDraft(account, target, event));
  const creation = useCreateSuggestion(event.id);
  const { store } = draft;

  return (
    <EventForm
      isSuggestion
      isAgendaOnly={target.part === 'agenda'}
      isLocked={creation.isPending}
      store={store}
      overline={event.title}
      title="Suggest a change"
      subtitle={formatTarget(target, event)}
      status={<SavedStatus store={store} />}
      footer={<SendBar draft={draft} creation={creation} />}
    >
      <Section title="Why">
        <NoteField store={store} />
      </Section>
    </EventForm>
  );
}
