import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useIsOffline } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { SkeletonBlock } from '../../components/ui/Skeleton';
import { TopBar } from '../../components/ui/TopBar';
import { ManageHeader } from '../calendars/components/ManageHeader';
import { useInvites } from './api';
import { InviteCard } from './components/InviteCard';
import { NewInviteSheet } from './components/NewInviteSheet';

export function ManageInvitesScreen() {
  const { calendarId } = useLocalSearchParams();
  const query = useInvites(calendarId);
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const invites = query.data;
  const newButtonProps = {
    label: 'New invite',
    icon: 'add',
    isDisabled: isOffline,
    onPress: () => setIsSheetOpen(true),
  };

  const topBar = (
    <TopBar>
      {invites?.length > 0 && <Button {...newButtonProps} size="small" tone="surface" />}
    </TopBar>
  );

  return (
    <Screen topBar={topBar} onRefresh={query.refetch}>
      <ManageHeader calendarId={calendarId} title="Invites" />
      {!invites && (
        <QueryFallback
          query={query}
          skeleton={<SkeletonBlock className="h-[480px] rounded-hero" />}
        />
      )}
      {invites?.map((invite) => (
        <InviteCard key={invite.id} calendarId={calendarId} invite={invite} />
      ))}
      {invites?.length === 0 && (
        <EmptyState
          icon="qr-code"
          title="No invites right now"
          message="An invite gives you a link to send and a QR code to show."
        >
          <Button {...newButtonProps} />
        </EmptyState>
      )}
      <NewInviteSheet
        calendarId={calendarId}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
