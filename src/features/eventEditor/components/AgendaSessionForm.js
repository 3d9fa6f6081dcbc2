import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { RowGroup } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldError';
import { TextField } from '../../../components/ui/TextField';
import { useFeedback } from '../../../components/ui/useFeedback';
import { MAX_NAME_LENGTH } from '../../../lib/limits';
import { findFirstError, validateAgendaSession } from '../validation';
import { TimeRangeRows } from './TimeRangeRows';
import { VenueInputs } from './VenueInputs';

/** Reports each change at once with `onChange(session, inputKey)`, so closing loses nothing. */
export function AgendaSessionForm({ calendarId, initialSession, onChange, onRemove, onDone }) {
  const [session, setSession] = useState(initialSession);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { reportFailure } = useFeedback();
  const errors = validateAgendaSession(session);

  function changeSession(changes, inputKey) {
    const changedSession = { ...session, ...changes };
    setSession(changedSession);
    onChange(changedSession, `${session.id}/${inputKey}`);
  }

  function submitSession() {
    setIsSubmitted(true);
    if (findFirstError(errors)) reportFailure();
    else onDone();
  }

  return (
    <>
      <TextField
        label="Session title"
        value={session.title}
        error={isSubmitted ? errors.title : undefined}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(title) => changeSession({ title }, 'title')}
      />
      <RowGroup>
        <TimeRangeRows
          schedule={session}
          onChange={(changes) => changeSession(changes, 'schedule')}
        />
      </RowGroup>
      <FieldError message={errors.schedule} />
      <VenueInputs
        calendarId={calendarId}
        venue={session.venue}
        onChange={(venue, inputKey) => changeSession({ venue }, inputKey)}
      />
      <ButtonRow>
        <Button
          label="Remove"
          accessibilityLabel="Remove session"
          tone="danger"
          onPress={onRemove}
        />
        <Button label="Done" className="grow" onPress={submitSession} />
      </ButtonRow>
    </>
  );
}
