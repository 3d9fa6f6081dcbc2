import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { EmptyStateScreen } from '../../components/ui/EmptyStateScreen';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { openSignIn } from '../../components/ui/SignInPrompt';
import { TopBar } from '../../components/ui/TopBar';
import { isActiveMember, useFamily } from '../currentUser/family';
import { JoinSheet } from '../joining/components/JoinSheet';
import { useInvitePreview } from './api';
import { InviteSummary } from './components/InviteSummary';
import { useStorePendingInvite } from './pendingInvite';

function ValidInvite({ invite, isFocused }) {
  const { calendar } = invite;
  const { isGuest } = useAccount();
  const family = useFamily();
  const candidates = family.filter((person) => !isActiveMember(person, calendar.id));
  const isMember = family.length > 0 && candidates.length === 0;
  const [isSheetDismissed, setIsSheetDismissed] = useState(false);
  const openCalendar = () => router.replace(`/calendars/${calendar.id}`);

  function getAction() {
    if (isGuest) return { label: 'Sign in to join', onPress: openSignIn };
    if (isMember) return { label: 'Open calendar', onPress: openCalendar };
    return { label: 'Accept invite', onPress: () => setIsSheetDismissed(false) };
  }

  return (
    <Screen topBar={<TopBar hasCloseIcon />} footer={<Button {...getAction()} />}>
      <ScreenHeader
        overline="Join a chapter"
        title={isMember ? 'You’re a member' : 'You’re invited'}
      />
      <InviteSummary calendar={calendar} />
      <JoinSheet
        calendar={calendar}
        invite={invite}
        candidates={candidates}
        isOpen={isFocused && candidates.length > 0 && !isSheetDismissed}
        onClose={() => setIsSheetDismissed(true)}
        onJoined={openCalendar}
      />
    </Screen>
  );
}

function InvalidInvite() {
  return (
    <EmptyStateScreen
      hasCloseIcon
      icon="qr-code"
      title="Invite not valid"
      message="It may have expired or been turned off. Ask an advisor for a new one."
    >
      <Button label="Try another code" onPress={() => router.replace('/scan')} />
    </EmptyStateScreen>
  );
}

export function InviteScreen() {
  const { code } = useLocalSearchParams();
  const query = useInvitePreview(code);
  const isFocused = useIsFocused();
  const isInvalid = query.error?.code === 'INVITE_NOT_VALID';
  useStorePendingInvite(code, { isFocused, isInvalid });

  if (isInvalid) return <InvalidInvite />;
  return query.data ? (
    <ValidInvite key={code} invite={query.data} isFocused={isFocused} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}
