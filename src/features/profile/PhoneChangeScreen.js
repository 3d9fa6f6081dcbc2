import { Button } from '../../components/ui/Button';
import { useConfirmation } from '../../components/ui/ConfirmDialog';
import { FieldError } from '../../components/ui/FieldError';
import { Text } from '../../components/ui/Text';
import { formatPhoneNumber } from '../../lib/phone';
import { PHONE_FIELD } from '../auth/fields';
import { getAuthErrorMessage } from '../auth/messages';
import { useRemovePhone } from './api';
import { AccountScreenGate } from './components/AccountScreenGate';
import { ContactChange } from './components/ContactChange';
import { useFinishScreen } from './useFinishScreen';

const REMOVAL_CONFIRMATION = {
  title: 'Remove your number?',
  message: 'You won’t be able to sign in with it, and your advisors won’t see it.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

function PhoneChange({ profile: { phone, twoStep } }) {
  const removal = useRemovePhone();
  const requestConfirmation = useConfirmation();
  const finishScreen = useFinishScreen('Number removed');

  async function removePhone() {
    if (await requestConfirmation(REMOVAL_CONFIRMATION))
      removal.mutate(undefined, { onSuccess: finishScreen });
  }

  return (
    <ContactChange
      overline="Security"
      title={phone ? 'Change your number' : 'Add your number'}
      description={
        phone
          ? `You keep using ${formatPhoneNumber(phone)} until you confirm the new one.`
          : 'Use it to sign in, or as your second step. Advisors of chapters you join can see it.'
      }
      field={PHONE_FIELD}
      path="/v1/me/phone-change"
      submitLabel="Send code"
      successMessage="Number verified"
    >
      {Boolean(phone) && !twoStep && (
        <Button
          label="Remove my number"
          tone="plain"
          isLoading={removal.isPending}
          onPress={removePhone}
        />
      )}
      {twoStep && (
        <Text variant="caption" color="text-muted" className="px-4 text-center">
          To remove your number, turn off two-step first.
        </Text>
      )}
      <FieldError message={getAuthErrorMessage(removal.error)} />
    </ContactChange>
  );
}

export function PhoneChangeScreen() {
  return <AccountScreenGate requiresRecentSignIn Content={PhoneChange} />;
}
