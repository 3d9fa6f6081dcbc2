import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Sheet } from '../../../components/ui/Sheet';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { useSubmission } from '../../../components/ui/useSubmission';
import { formatLengthError, MAX_NOTE_LENGTH } from '../../../lib/limits';
import { getFirstName } from '../../../lib/text';
import { useReviewSuggestion } from '../api';
import { formatReviewError } from '../labels';

const declineSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, 'Give a reason for declining.')
    .max(MAX_NOTE_LENGTH, formatLengthError(MAX_NOTE_LENGTH)),
});

/** The form's state lives outside the sheet, so that closing it keeps a typed reason. */
export function DeclineButton({ suggestion, className }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const submission = useSubmission(useReviewSuggestion(suggestion, 'decline'), {
    formatError: formatReviewError,
  });
  const form = useForm({ resolver: zodResolver(declineSchema), defaultValues: { reason: '' } });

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
        <FormTextField
          multiline
          control={form.control}
          name="reason"
          label="Reason"
          characterLimit={MAX_NOTE_LENGTH}
        />
        <SubmitButton
          label="Decline suggestion"
          tone="danger"
          submission={submission}
          onPress={form.handleSubmit((body) => submission.submit(body, 'Suggestion declined'))}
        />
      </Sheet>
    </>
  );
}
