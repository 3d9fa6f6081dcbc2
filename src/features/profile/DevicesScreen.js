import { useIsOffline } from '../../api/SessionProvider';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { useConfirmation } from '../../components/ui/ConfirmDialog';
import { FieldError } from '../../components/ui/FieldError';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListRow } from '../../components/ui/ListRow';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useFeedback } from '../../components/ui/useFeedback';
import { formatDateWithYear, formatIsoDate } from '../../lib/dates';
import { getAuthErrorMessage } from '../auth/messages';
import { useAuthSessions, useSignOutDevices } from './api';
import { AccountScreenGate } from './components/AccountScreenGate';

const getDeviceName = (authSession) => authSession.deviceName || 'Unnamed device';

function DeviceRow({ authSession, ...buttonProps }) {
  const name = getDeviceName(authSession);
  const lastUsedDate = formatDateWithYear(formatIsoDate(new Date(authSession.lastUsedAt)), 'MMM d');
  const trailing = authSession.isCurrent ? (
    <Badge label="This device" icon="checkmark" tone="success" />
  ) : (
    <Button
      label="Sign out"
      accessibilityLabel={`Sign out ${name}`}
      size="small"
      tone="muted"
      {...buttonProps}
    />
  );
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={name}
      subtitle={authSession.isCurrent ? 'Active now' : `Last used ${lastUsedDate}`}
      trailing={trailing}
    />
  );
}

function DeviceList({ authSessions }) {
  const signOut = useSignOutDevices();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const { reportSuccess } = useFeedback();

  async function confirmSignOut(authSession) {
    const isConfirmed = await requestConfirmation({
      title: `Sign out ${authSession ? getDeviceName(authSession) : 'your other devices'}?`,
      message: 'Anyone there will have to sign in again to use your account.',
      confirmLabel: 'Yes, sign out',
      isDestructive: true,
    });
    if (isConfirmed)
      signOut.mutate(authSession?.id, { onSuccess: () => reportSuccess('Signed out') });
  }

  /** Without `authSession`, the button signs out all the other devices. */
  const getButtonProps = (authSession) => ({
    isDisabled: isOffline,
    isLoading: signOut.isPending && signOut.variables === authSession?.id,
    onPress: () => confirmSignOut(authSession),
  });

  return (
    <>
      <OfflineBar message="Go online to sign out a device" />
      <RowGroup>
        {authSessions.map((authSession) => (
          <DeviceRow
            key={authSession.id}
            authSession={authSession}
            {...getButtonProps(authSession)}
          />
        ))}
      </RowGroup>
      <FieldError message={getAuthErrorMessage(signOut.error)} />
      {authSessions.length > 1 && (
        <Button label="Sign out all other devices" tone="danger" {...getButtonProps()} />
      )}
    </>
  );
}

function DeviceSettings() {
  const query = useAuthSessions();
  return (
    <FormScreen
      overline="Security"
      title="Signed-in devices"
      description="Sign out any that you don’t recognize."
      onRefresh={query.refetch}
    >
      {query.data ? <DeviceList authSessions={query.data} /> : <QueryFallback query={query} />}
    </FormScreen>
  );
}

export function DevicesScreen() {
  return <AccountScreenGate Content={DeviceSettings} />;
}
