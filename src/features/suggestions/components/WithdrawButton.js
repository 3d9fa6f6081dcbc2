import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { useSubmission } from '../../../components/ui/useSubmission';
import { navigateBack } from '../../../lib/navigation';
import { useWithdrawSuggestion } from '../api';
import { formatReviewError } from '../labels';

const WITHDRAW_CONFIRMATION = {
  title: 'Withdraw your suggestion?',
  message: 'It will be deleted, and the event stays as it is.',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

export function WithdrawButton({ suggestion }) {
  const requestConfirmation = useConfirmation();
  const submission = useSubmission(useWithdrawSuggestion(suggestion), {
    formatError: formatReviewError,
  });

  async function withdrawSuggestion() {
    if (!(await requestConfirmation(WITHDRAW_CONFIRMATION))) return;
    if (await submission.submit(undefined, 'Suggestion withdrawn')) navigateBack();
  }

  return (
    <SubmitButton
      label="Withdraw suggestion"
      tone="muted"
      submission={submission}
      onPress={withdrawSuggestion}
    />
  );
}
