import { router } from 'expo-router';
import { useMemo } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useAccount, useIsOffline } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { RowGroupItem } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { PagedListScreen } from '../../components/ui/PagedListScreen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SignInPromptScreen } from '../../components/ui/SignInPrompt';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { useFeedback } from '../../components/ui/useFeedback';
import { countDaysBetween, formatDateWithYear, formatIsoDate } from '../../lib/dates';
import { useToday } from '../../lib/useNow';
import { useInbox, useMarkAllRead, useOpenNotification } from './api';
import { NotificationRow } from './components/NotificationRow';
import { PermissionNotice } from './components/PermissionNotice';

const RECENT_DAY_NAMES = ['Today', 'Yesterday'];

function createDayRows(notifications) {
  const dates = notifications.map(({ createdAt }) => formatIsoDate(createdAt));
  return notifications.map((notification, index) => ({
    notification,
    date: dates[index],
    isFirst: dates[index] !== dates[index - 1],
    isLast: dates[index] !== dates[index + 1],
  }));
}

function DayHeading({ date }) {
  const dayName = RECENT_DAY_NAMES[countDaysBetween(date, useToday())];
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="overline"
      color="on-accent-container"
      className="pb-2 pl-1 pt-4"
    >
      {dayName ?? formatDateWithYear(date, 'EEEE, MMM d')}
    </Text>
  );
}

function MarkAllReadButton({ newestNotification }) {
  const markAllRead = useMarkAllRead();
  const isOffline = useIsOffline();
  const { reportFailure } = useFeedback();
  const onError = (error) => reportFailure(getErrorMessage(error));

  return (
    <Button
      label="Mark all as read"
      className="shrink"
      icon="checkmark-done"
      tone="surface"
      size="medium"
      isDisabled={isOffline}
      isLoading={markAllRead.isPending}
      onPress={() => markAllRead.mutate(newestNotification, { onError })}
    />
  );
}

function Inbox() {
  const { query, notifications, unreadCount } = useInbox();
  const openNotification = useOpenNotification();
  const rows = useMemo(() => createDayRows(notifications), [notifications]);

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
          <PermissionNotice />
        </>
      }
      data={rows}
      keyExtractor={({ notification }) => notification.id}
      renderItem={({ item: { notification, date, isFirst, isLast } }) => (
        <>
          {isFirst && <DayHeading date={date} />}
          <RowGroupItem isFirst={isFirst} isLast={isLast}>
            <NotificationRow
              notification={notification}
              onPress={() => openNotification(notification)}
            />
          </RowGroupItem>
        </>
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
