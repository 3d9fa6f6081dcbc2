import { useState } from 'react';
import { ConfirmedSubmitButton } from '../../../components/ui/ConfirmedSubmitButton';
import { OfflineChangesBar } from '../../../components/ui/OfflineBar';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { useSheetCloseGuard } from '../../../components/ui/useSheetCloseGuard';
import { useDeleteTerm, useEndTerm, useUpdateTerm } from '../api';
import { getTermDates, isValidTerm } from '../terms';
import { useOfficeSubmission } from '../useOfficeSubmission';
import { TermFields } from './TermFields';

const REMOVAL_TEXTS = {
  current: {
    label: 'End term now',
    title: 'End this term now?',
    consequence: 'leaves the office and loses its permissions right away.',
    confirmLabel: 'End term',
    successMessage: 'Term ended',
  },
  future: {
    label: 'Cancel this term',
    title: 'Cancel this term?',
    consequence: 'won’t take the office. Other terms keep their dates.',
    confirmLabel: 'Cancel term',
    successMessage: 'Term cancelled',
  },
  past: {
    label: 'Delete from history',
    title: 'Delete this term?',
    consequence: 'will no longer be listed for this term. You can’t undo this.',
    confirmLabel: 'Delete term',
    successMessage: 'Term deleted',
  },
};

function RemoveTermButton({ path, installation: { status, displayName }, onRemoved }) {
  const { label, consequence, successMessage, ...dialogTexts } = REMOVAL_TEXTS[status];
  const endTerm = useEndTerm(path);
  const deleteTerm = useDeleteTerm(path);
  const submission = useOfficeSubmission(status === 'current' ? endTerm : deleteTerm);

  return (
    <ConfirmedSubmitButton
      label={label}
      tone="danger"
      submission={submission}
      confirmation={{
        ...dialogTexts,
        message: `${displayName} ${consequence}`,
        cancelLabel: 'Keep term',
      }}
      successMessage={successMessage}
      onSuccess={onRemoved}
    />
  );
}

export function TermForm({ calendarId, installation, onDone }) {
  const path = { calendarId, installationId: installation.id };
  const [initialTerm] = useState(getTermDates(installation));
  const [term, setTerm] = useState(initialTerm);
  const updateTerm = useUpdateTerm(path);
  const submission = useOfficeSubmission(updateTerm);
  // Another advisor's dates become the base only once the error has shown them.
  const baseTerm =
    updateTerm.error?.code === 'TERM_CHANGED' ? updateTerm.error.details : initialTerm;
  const hasChanges =
    term.termStart !== initialTerm.termStart || term.termEnd !== initialTerm.termEnd;
  useSheetCloseGuard(hasChanges);

  async function saveTerm() {
    if (await submission.submit({ ...term, baseTerm }, 'Term saved')) onDone();
  }

  return (
    <>
      <OfflineChangesBar />
      <TermFields term={term} onChange={setTerm} />
      <SubmitButton
        label="Save dates"
        submission={submission}
        isDisabled={!hasChanges || !isValidTerm(term)}
        onPress={saveTerm}
      />
      <RemoveTermButton path={path} installation={installation} onRemoved={onDone} />
    </>
  );
}
