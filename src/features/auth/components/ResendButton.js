import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { Text } from '../../../components/ui/Text';
import { useFeedback } from '../../../components/ui/useFeedback';
import { getAuthErrorMessage } from '../messages';
import { formatCountdown, useCountdown } from '../useCountdown';

const RESEND_DELAY_SECONDS = 30;
const DELIVERY_HINTS = {
  sms: 'No text? If you ever replied STOP to us, reply START first.',
  email: 'No email? Check your spam folder.',
};

/** `mutation` sends a new code when it is called with `variables`. */
export function ResendButton({
  channel,
  isCodeSent = true,
  isLocked,
  mutation,
  variables,
  onSent,
}) {
  const [resendDelaySeconds, startResendDelay] = useCountdown(
    isCodeSent ? RESEND_DELAY_SECONDS : 0,
  );
  const { reportSuccess } = useFeedback();

  function confirmSend() {
    startResendDelay(RESEND_DELAY_SECONDS);
    reportSuccess('New code sent');
    onSent();
  }

  // A code lasts 10 minutes, so one sent now could expire before the lock ends.
  if (isLocked) return null;

  if (resendDelaySeconds > 0) {
    return (
      <Text variant="headline" weight="bold" color="text-muted" className="py-4 text-center">
        Send a new code in {formatCountdown(resendDelaySeconds)}
      </Text>
    );
  }
  return (
    <>
      <Button
        label="Send a new code"
        tone="plain"
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(variables, { onSuccess: confirmSend })}
      />
      <FieldError message={getAuthErrorMessage(mutation.error)} />
      <Text variant="caption" color="text-muted" className="px-4 text-center">
        A code lasts 10 minutes. {DELIVERY_HINTS[channel]}
      </Text>
    </>
  );
}
