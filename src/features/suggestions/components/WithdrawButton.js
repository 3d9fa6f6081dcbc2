import { ConfirmedSubmitButton } from '../../../components/ui/ConfirmedSubmitButton';
import { useSubmission } from '../../../components/ui/useSubmission';
import { navigateBack } from '../../../lib/navigation';
import { useWithdrawSuggestion } from '../api';
import { getReviewErrorMessage } from '../labels';

const WITHDRAW_CONFIRMATION = {
  title: 'Withdraw your suggestion?',
  message: 'It will be deleted, and the event stays as it is.',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep it',
};

export function WithdrawButton({ suggestion }) {
  const submission = useSubmission(useWithdrawSuggestion(suggestion), {
    formatError: getReviewErrorMessage,
  });

  return (
    <ConfirmedSubmitButton
      label="Withdraw suggestion"
      tone="muted"
      submission={submission}
      confirmation={WITHDRAW_CONFIRMATION}
      successMessage="Suggestion withdrawn"
      onSuccess={navigateBack}
    />
  );
}
