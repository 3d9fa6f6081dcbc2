import { router } from 'expo-router';
import { CALENDARS_KEY, OCCURRENCES_KEY, PROFILE_KEY } from '../../../api/queryKeys';
import { useRefreshQueries } from '../../../api/useRefreshQueries';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { SkeletonBlock, SkeletonRows } from '../../../components/ui/Skeleton';
import { TopBar } from '../../../components/ui/TopBar';
import { useCalendar } from '../../calendars/api';
import { useHasPermission } from '../../currentUser/api';
import { AddressRow } from '../../places/components/AddressRow';
import { CalendarHero } from './CalendarHero';
import { UpcomingEvents } from './UpcomingEvents';

const SKELETON = (
  <>
    <SkeletonBlock className="h-48 rounded-hero" />
    <SkeletonRows hasThumbnail />
  </>
);

function CalendarDetails({ calendar }) {
  const { meetingSchedule, address } = calendar;
  return (
    <>
      {Boolean(meetingSchedule || address) && (
        <RowGroup>
          <AddressRow
            icon={meetingSchedule ? 'repeat' : 'location-outline'}
            title={meetingSchedule || 'Meeting place'}
            address={address}
          />
        </RowGroup>
      )}
      <Section title="Upcoming">
        <UpcomingEvents calendarId={calendar.id} />
      </Section>
    </>
  );
}

function CalendarContent({ calendar }) {
  const canViewDetails = calendar.memberCount !== null;
  return (
    <>
      <CalendarHero calendar={calendar} canViewDetails={canViewDetails} />
      {canViewDetails ? (
        <CalendarDetails calendar={calendar} />
      ) : (
        <EmptyState
          icon="lock-closed"
          title="This calendar is private"
          message="Only its members can see its events and meetings."
        />
      )}
    </>
  );
}

export function CalendarPage({ calendarId }) {
  const query = useCalendar(calendarId);
  const canEditEvents = useHasPermission(calendarId, 'editEvents');
  const refreshQueries = useRefreshQueries(
    [...CALENDARS_KEY, calendarId],
    OCCURRENCES_KEY,
    PROFILE_KEY,
  );

  const topBar = (
    <TopBar>
      {canEditEvents && (
        <Button
          label="New event"
          icon="add"
          size="small"
          tone="surface"
          onPress={() => router.push(`/calendars/${calendarId}/events/new`)}
        />
      )}
    </TopBar>
  );

  return (
    <Screen topBar={topBar} onRefresh={refreshQueries}>
      <OfflineBar updatedAt={query.dataUpdatedAt} />
      {query.data ? (
        <CalendarContent calendar={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={SKELETON} />
      )}
    </Screen>
  );
}
