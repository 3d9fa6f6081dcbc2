import { router } from 'expo-router';
import { useMemo } from 'react';
import { useAccount, useIsOffline } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { PagedListScreen } from '../../components/ui/PagedListScreen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionItem } from '../../components/ui/Section';
import { SignInPromptScreen } from '../../components/ui/SignInPrompt';
import { TopBar } from '../../components/ui/TopBar';
import { useSubmission } from '../../components/ui/useSubmission';
import { useNow } from '../../lib/useNow';
import { useLayout } from '../../theme/useLayout';
import { PushPermissionBanner } from '../notificationPermission/PushPermissionBanner';
import { useInbox, useMarkAllRead, useOpenNotification } from './api';
import { NotificationRow } from './components/NotificationRow';
import { createInboxRows } from './inboxRows';

/** The compact layout leaves out the label, which would wrap in the fixed top bar. */
function MarkAllReadButton({ newestNotification }) {
  const { submit, isPending } = useSubmission(useMarkAllRead(), { hasErrorToast: true });
  const isOffline = useIsOffline();
  const { isCompact } = useLayout();
  const props = {
    label: 'Mark all as read',
    icon: 'checkmark-done',
    onPress: () => submit(newestNotification, 'All marked as read'),
  };

  if (isCompact) return <IconButton isDisabled={isOffline || isPending} {...props} />;
  return (
    <Button tone="surface" size="medium" isDisabled={isOffline} isLoading={isPending} {...props} />
  );
}

function Inbox() {
  const { query, notifications, unreadCount } = useInbox();
  const openNotification = useOpenNotification();
  const now = useNow();
  const rows = useMemo(() => createInboxRows(notifications, now), [notifications, now]);

  return (
    <PagedListScreen
      query={query}
      topBar={
        <TopBar>
          {unreadCount > 0 && <MarkAllReadButton newestNotification={notifications[0]} />}
        </TopBar>
      }
      header={
        <>
          <ScreenHeader
            overline={unreadCount > 0 ? `${unreadCount} unread` : 'Inbox'}
            title="Notifications"
          />
          <OfflineBar updatedAt={query.dataUpdatedAt} />
          <PushPermissionBanner />
        </>
      }
      data={rows}
      keyExtractor={({ notification }) => notification.id}
      renderItem={({ item: { notification, dayName, age, isFirst, isLast } }) => (
        <SectionItem title={dayName} isFirst={isFirst} isLast={isLast}>
          <NotificationRow
            notification={notification}
            age={age}
            onPress={() => openNotification(notification)}
          />
        </SectionItem>
      )}
      emptyState={
        <EmptyState
          icon="notifications"
          title="Nothing new yet"
          message="New events, changes of plan and answers to your requests will show up here."
        >
          <Button label="See events" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      }
    />
  );
}

export function InboxScreen() {
  if (!useAccount().isGuest) return <Inbox />;

  return (
    <SignInPromptScreen
      icon="notifications"
      title="Sign in for notifications"
      message="Hear when your chapters add, move or cancel an event."
    />
  );
}
