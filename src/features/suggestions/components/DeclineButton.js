import { useState } from 'react';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { DeclineForm, useDeclineForm } from '../../../components/ui/DeclineForm';
import { Sheet } from '../../../components/ui/Sheet';
import { useSubmission } from '../../../components/ui/useSubmission';
import { getFirstName } from '../../../lib/text';
import { useReviewSuggestion } from '../api';
import { getReviewErrorMessage } from '../labels';

/** The form's state lives outside the sheet, so that closing it keeps a typed reason. */
export function DeclineButton({ suggestion, className }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const submission = useSubmission(useReviewSuggestion(suggestion, 'decline'), {
    formatError: getReviewErrorMessage,
  });
  const form = useDeclineForm('Give a reason for declining.');

  return (
    <>
      <Button
        label="Decline"
        tone="muted"
        className={className}
        isDisabled={useIsOffline()}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title="Decline this suggestion"
        subtitle={`${getFirstName(suggestion.authorName)} will see your reason.`}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <DeclineForm
          form={form}
          submitLabel="Decline suggestion"
          submission={submission}
          onSubmit={(body) => submission.submit(body, 'Suggestion declined')}
        />
      </Sheet>
    </>
  );
}
