import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { isTransientError } from '../../api/errors';
import { useIsOffline } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TextField } from '../../components/ui/TextField';
import { TopBar } from '../../components/ui/TopBar';
import { useFeedback } from '../../components/ui/useFeedback';
import { getCalendarErrorMessage } from '../calendars/feedback';
import { useInviteLookup } from './api';
import { Viewfinder } from './components/Viewfinder';

function useOpenInvite() {
  const lookup = useInviteLookup();
  const { reportSuccess, reportFailure } = useFeedback();

  function openInvite(text) {
    lookup.mutate(text, {
      onSuccess({ code }) {
        reportSuccess();
        router.replace(`/invite/${code}`);
      },
      onError: () => reportFailure(),
    });
  }
  return { lookup, openInvite };
}

function InviteScanner() {
  const { lookup, openInvite } = useOpenInvite();
  const lastTextRef = useRef(null);

  // The camera reports the same code many times a second.
  function handleScan(text) {
    if (text === lastTextRef.current || lookup.isPending || lookup.isSuccess) return;
    lastTextRef.current = text;
    openInvite(text);
  }

  return (
    <>
      <Viewfinder isBusy={lookup.isPending} onScan={handleScan} />
      <FieldError message={getCalendarErrorMessage(lookup.error)} />
      {lookup.isError && isTransientError(lookup.error) && (
        <Button
          label="Retry"
          icon="refresh"
          tone="surface"
          onPress={() => openInvite(lookup.variables)}
        />
      )}
    </>
  );
}

function InviteCodeForm() {
  const { lookup, openInvite } = useOpenInvite();
  const isOffline = useIsOffline();
  const [text, setText] = useState('');

  return (
    <>
      <TextField
        label="Invite code"
        hint="The 8 letters and numbers next to the QR code."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        value={text}
        error={lookup.variables === text && getCalendarErrorMessage(lookup.error)}
        onChangeText={setText}
        onSubmitEditing={() => openInvite(text)}
      />
      <Button
        label="Continue"
        isDisabled={isOffline || text === ''}
        isLoading={lookup.isPending}
        onPress={() => openInvite(text)}
      />
    </>
  );
}

export function ScanScreen() {
  return (
    <Screen topBar={<TopBar hasCloseIcon />}>
      <ScreenHeader overline="Join a chapter" title="Scan an invite" subtitle="or enter its code" />
      <OfflineBar message="Offline. Checking an invite needs a connection." />
      <InviteScanner />
      <InviteCodeForm />
    </Screen>
  );
}
