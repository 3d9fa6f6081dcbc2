import { useState } from 'react';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { useSubmission } from '../../../components/ui/useSubmission';
import { TimeChangeSheet } from '../../eventEditor/components/TimeChangeSheet';
import { useApplicationPreview, useReviewSuggestion } from '../api';
import { getReviewErrorMessage, isDateDeleted } from '../labels';
import { DeclineButton } from './DeclineButton';

// A refusal can replace the button, so its message is a toast.
const SUBMISSION_OPTIONS = { formatError: getReviewErrorMessage, hasErrorToast: true };

function ApplyButton({ suggestion }) {
  const previewQuery = useApplicationPreview(suggestion);
  const submission = useSubmission(useReviewSuggestion(suggestion, 'apply'), SUBMISSION_OPTIONS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applySuggestion(timeChange) {
    setIsSheetOpen(false);
    submission.submit({ baseVersion: suggestion.baseVersion, timeChange }, 'Suggestion applied');
  }

  return (
    <>
      <Button
        label="Apply"
        icon="checkmark"
        className="grow"
        isDisabled={useIsOffline() || previewQuery.isPending}
        isLoading={submission.isPending}
        onPress={() =>
          previewQuery.data?.isAlreadyRescheduled ? setIsSheetOpen(true) : applySuggestion('move')
        }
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
