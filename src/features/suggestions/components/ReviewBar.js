import { useState } from 'react';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { useSubmission } from '../../../components/ui/useSubmission';
import { TimeChangeSheet } from '../../eventEditor/components/TimeChangeSheet';
import { listUpdateConfirmations } from '../../eventEditor/updateConfirmations';
import { useApplicationPreview, useReviewSuggestion } from '../api';
import { getReviewErrorMessage, isDateDeleted } from '../labels';
import { DeclineButton } from './DeclineButton';

// A refusal can replace the button, so its message is a toast.
const SUBMISSION_OPTIONS = { formatError: getReviewErrorMessage, hasErrorToast: true };
const CONFIRMATION_LABELS = { confirmLabel: 'Apply anyway', cancelLabel: 'Not now' };

function ApplyButton({ suggestion }) {
  const { data: preview, isSuccess } = useApplicationPreview(suggestion);
  const requestConfirmation = useConfirmation();
  const submission = useSubmission(useReviewSuggestion(suggestion, 'apply'), SUBMISSION_OPTIONS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applySuggestion(timeChange) {
    setIsSheetOpen(false);
    submission.submit({ baseVersion: suggestion.baseVersion, timeChange }, 'Suggestion applied');
  }

  async function confirmAndApply() {
    for (const confirmation of listUpdateConfirmations(preview)) {
      if (!(await requestConfirmation({ ...confirmation, ...CONFIRMATION_LABELS }))) return;
    }
    if (preview.isAlreadyRescheduled) setIsSheetOpen(true);
    else applySuggestion('move');
  }

  return (
    <>
      <Button
        label="Apply"
        icon="checkmark"
        className="grow"
        isDisabled={useIsOffline() || !isSuccess}
        isLoading={submission.isPending}
        onPress={confirmAndApply}
      />
      <TimeChangeSheet
        isOpen={isSheetOpen}
        onSelect={applySuggestion}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function RediffButton({ suggestion }) {
  const submission = useSubmission(useReviewSuggestion(suggestion, 'rediff'), SUBMISSION_OPTIONS);
  return (
    <Button
      label="Compare again"
      icon="refresh"
      className="grow"
      isDisabled={useIsOffline()}
      isLoading={submission.isPending}
      onPress={() => submission.submit(undefined, 'Compared with the latest version')}
    />
  );
}

export function ReviewBar({ suggestion }) {
  const MainButton = suggestion.isStale ? RediffButton : ApplyButton;
  return (
    <ButtonRow>
      <DeclineButton suggestion={suggestion} className="grow" />
      {!isDateDeleted(suggestion) && <MainButton suggestion={suggestion} />}
    </ButtonRow>
  );
}
