import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { useConfirmation } from '../../components/ui/ConfirmDialog';
import { FieldError } from '../../components/ui/FieldError';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListRow } from '../../components/ui/ListRow';
import { formatCount } from '../../lib/text';
import { getAuthErrorMessage } from '../auth/messages';
import { useRegenerateRecoveryCodes } from './api';
import { AccountScreenGate } from './components/AccountScreenGate';
import { NewRecoveryCodes } from './components/NewRecoveryCodes';

const REGENERATION_CONFIRMATION = {
  title: 'Replace your codes?',
  message: 'The codes you have now will stop working.',
  confirmLabel: 'Replace codes',
  isDestructive: true,
};

function RecoveryCodeSettings({ profile }) {
  const regeneration = useRegenerateRecoveryCodes();
  const requestConfirmation = useConfirmation();
  if (regeneration.data) return <NewRecoveryCodes {...regeneration.data} />;

  async function regenerateCodes() {
    if (await requestConfirmation(REGENERATION_CONFIRMATION)) regeneration.mutate();
  }

  return (
    <FormScreen
      overline="Two-step sign-in"
      title="Recovery codes"
      description="We show codes only once. If you’ve lost yours or are running low, get 10 new ones."
    >
      <RowGroup>
        <ListRow
          icon="key-outline"
          title={`${formatCount(profile.recoveryCodeCount, 'code')} left`}
          subtitle="Each works once, without your phone."
        />
      </RowGroup>
      <FieldError message={getAuthErrorMessage(regeneration.error)} />
      <Button label="Get new codes" isLoading={regeneration.isPending} onPress={regenerateCodes} />
    </FormScreen>
  );
}

export function RecoveryCodesScreen() {
  return <AccountScreenGate requiresRecentSignIn Content={RecoveryCodeSettings} />;
}
