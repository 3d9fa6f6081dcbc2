import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { useConfirmation } from '../../components/ui/ConfirmDialog';
import { FieldError } from '../../components/ui/FieldError';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListRow } from '../../components/ui/ListRow';
import { getAuthErrorMessage } from '../auth/messages';
import { useDisconnectProvider } from './api';
import { AccountScreenGate } from './components/AccountScreenGate';
import { PROVIDER_NAMES } from './providers';
import { useFinishScreen } from './useFinishScreen';

function ConnectedAccounts({ profile }) {
  const disconnection = useDisconnectProvider();
  const requestConfirmation = useConfirmation();
  const finishScreen = useFinishScreen('Disconnected');

  async function disconnectProvider(provider) {
    const isConfirmed = await requestConfirmation({
      title: `Disconnect ${PROVIDER_NAMES[provider]}?`,
      message: `It stops opening your account, unless its address is ${profile.email}.`,
      confirmLabel: 'Yes, disconnect',
      isDestructive: true,
    });
    if (isConfirmed) disconnection.mutate(provider, { onSuccess: finishScreen });
  }

  return (
    <FormScreen
      overline="Security"
      title="Connected accounts"
      description="These sign you in, even after you change your email here."
    >
      <RowGroup>
        {profile.providers.map((provider) => (
          <ListRow
            key={provider}
            icon={`logo-${provider}`}
            title={PROVIDER_NAMES[provider]}
            trailing={
              <Button
                label="Disconnect"
                accessibilityLabel={`Disconnect ${PROVIDER_NAMES[provider]}`}
                size="small"
                tone="muted"
                isLoading={disconnection.isPending && disconnection.variables === provider}
                onPress={() => disconnectProvider(provider)}
              />
            }
          />
        ))}
      </RowGroup>
      <FieldError message={getAuthErrorMessage(disconnection.error)} />
    </FormScreen>
  );
}

export function ConnectedAccountsScreen() {
  return <AccountScreenGate requiresRecentSignIn Content={ConnectedAccounts} />;
}
