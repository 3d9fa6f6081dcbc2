import { router } from 'expo-router';
import { useMemo } from 'react';
import { useAccount } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SignInPrompt } from '../../components/ui/SignInPrompt';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useToday } from '../../lib/useNow';
import { OccurrenceListScreen } from '../eventDetail/components/OccurrenceListScreen';
import { createUpcomingRows } from '../occurrences/dayRows';
import { isScheduled } from '../occurrences/schedule';
import { useBookmarkedOccurrences } from './useBookmarkedOccurrences';
import { useBookmarkSelection } from './useBookmarkSelection';

function BookmarkList() {
  const { query, occurrences } = useBookmarkedOccurrences();
  const today = useToday();
  const rows = useMemo(() => createUpcomingRows(occurrences, today), [occurrences, today]);
  const selection = useBookmarkSelection(occurrences);
  const scheduledCount = occurrences.filter(isScheduled).length;

  const header = (
    <>
      <ScreenHeader
        overline="Saved events"
        title="Bookmarks"
        subtitle={scheduledCount > 0 && `${scheduledCount} coming up`}
      />
      <OfflineBar updatedAt={query.dataUpdatedAt} />
    </>
  );
  const emptyState = query.data ? (
    <EmptyState
      icon="bookmark"
      title="Nothing saved yet"
      message="Tap an event’s bookmark to keep it here."
    >
      <Button label="Browse events" icon="home-outline" onPress={() => router.navigate('/')} />
    </EmptyState>
  ) : (
    <QueryFallback query={query} skeleton={<SkeletonRows hasThumbnail />} />
  );

  if (rows.length === 0 && !selection.selectedId) {
    return (
      <Screen onRefresh={query.refetch}>
        {header}
        {emptyState}
      </Screen>
    );
  }
  return (
    <OccurrenceListScreen
      header={header}
      rows={rows}
      selection={selection}
      emptyState={emptyState}
    />
  );
}

export function BookmarksScreen() {
  if (!useAccount().isGuest) return <BookmarkList />;

  return (
    <Screen>
      <ScreenHeader overline="Saved events" title="Bookmarks" />
      <SignInPrompt
        icon="bookmark"
        title="Sign in to save events"
        message="With a free account, your bookmarks follow you to every device."
      />
    </Screen>
  );
}
