import { useState } from 'react';
import { useIsOffline } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TextField } from '../../components/ui/TextField';
import { TopBar } from '../../components/ui/TopBar';
import { getCalendarErrorMessage } from '../calendars/feedback';
import { InviteScanner } from './components/InviteScanner';
import { useOpenInvite } from './useOpenInvite';

export function ScanScreen() {
  const { lookup, openInvite } = useOpenInvite();
  const isOffline = useIsOffline();
  const [text, setText] = useState('');

  const footer = (
    <Button
      label="Continue"
      isDisabled={isOffline || text === ''}
      isLoading={lookup.isPending}
      onPress={() => openInvite(text)}
    />
  );
  return (
    <Screen topBar={<TopBar hasCloseIcon />} footer={footer}>
      <ScreenHeader overline="Join a chapter" title="Scan an invite" subtitle="or enter its code" />
      <OfflineBar message="Offline. Checking an invite needs a connection." />
      <InviteScanner />
      <TextField
        label="Invite code"
        hint="The 8 letters and numbers on the invite."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        value={text}
        error={lookup.variables === text && getCalendarErrorMessage(lookup.error)}
        onChangeText={setText}
        onSubmitEditing={() => openInvite(text)}
      />
    </Screen>
  );
}
