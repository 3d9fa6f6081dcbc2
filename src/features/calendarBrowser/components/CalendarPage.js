import { CALENDARS_KEY, OCCURRENCES_KEY, PROFILE_KEY } from '../../../api/queryKeys';
import { useIsOffline } from '../../../api/SessionProvider';
import { useRefreshQueries } from '../../../api/useRefreshQueries';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { SkeletonBlock, SkeletonRows } from '../../../components/ui/Skeleton';
import { TopBar } from '../../../components/ui/TopBar';
import { useCalendar, useCalendars } from '../../calendars/api';
import { useMembership } from '../../currentUser/api';
import { canManage } from '../../manage/sections';
import { ShareButton } from '../../sharing/ShareButton';
import { CalendarContent } from './CalendarContent';
import { HeaderAction } from './HeaderAction';

const SKELETON = (
  <>
    <SkeletonBlock className="h-48 rounded-hero" />
    <SkeletonRows hasThumbnail />
  </>
);

function CalendarTopBar({ calendarId }) {
  const membership = useMembership(calendarId);
  const path = `/calendars/${calendarId}`;
  return (
    <TopBar>
      {canManage(membership, 'events') && (
        <HeaderAction label="New event" icon="add" path={`${path}/events/new`} />
      )}
      {canManage(membership) && (
        <HeaderAction label="Manage" icon="settings-outline" path={`${path}/manage`} />
      )}
      <ShareButton path={path} />
    </TopBar>
  );
}

export function CalendarPage({ calendarId }) {
  const query = useCalendar(calendarId);
  const listQuery = useCalendars();
  const isOffline = useIsOffline();
  const refreshQueries = useRefreshQueries(
    [...CALENDARS_KEY, calendarId],
    OCCURRENCES_KEY,
    PROFILE_KEY,
  );
  const calendar = query.data ?? (isOffline && listQuery.data?.find(({ id }) => id === calendarId));

  return (
    <Screen
      topBar={calendar ? <CalendarTopBar calendarId={calendarId} /> : <TopBar />}
      onRefresh={refreshQueries}
    >
      <OfflineBar updatedAt={query.dataUpdatedAt || listQuery.dataUpdatedAt} />
      {calendar ? (
        <CalendarContent calendar={calendar} />
      ) : (
        <QueryFallback query={query} skeleton={SKELETON} />
      )}
    </Screen>
  );
}
