import { useLocalSearchParams } from 'expo-router';
import { Avatar } from '../../components/ui/Avatar';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { ListScreen } from '../../components/ui/ListScreen';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionItem } from '../../components/ui/Section';
import { TopBar } from '../../components/ui/TopBar';
import { getGroupEdges } from '../../lib/collections';
import { formatDateWithYear } from '../../lib/dates';
import { formatCount, joinDetails } from '../../lib/text';
import { useOccurrence } from '../occurrences/api';
import { countGuests } from '../occurrences/familyRsvps';
import { countGoing } from '../occurrences/rsvps';
import { useNamedRsvps } from './api';

const SECTION_TITLES = { going: 'Going', maybe: 'Maybe', no: 'Not going' };

function formatSectionTitle(title, rsvps) {
  const guestCount = countGuests(rsvps);
  const guests = guestCount > 0 ? ` + ${formatCount(guestCount, 'guest')}` : '';
  return `${title} · ${rsvps.length}${guests}`;
}

function createRows(rsvps) {
  return Object.entries(SECTION_TITLES).flatMap(([answer, title]) => {
    const group = rsvps.filter((rsvp) => rsvp.answer === answer);
    const sectionTitle = formatSectionTitle(title, group);
    return group.map((rsvp, index) => ({
      ...rsvp,
      sectionTitle,
      ...getGroupEdges(group, index),
    }));
  });
}

function renderRow({ item: { displayName, guestCount, sectionTitle, isFirst, isLast } }) {
  return (
    <SectionItem title={sectionTitle} isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={displayName}
        leading={<Avatar name={displayName} />}
        value={guestCount > 0 && `+${formatCount(guestCount, 'guest')}`}
      />
    </SectionItem>
  );
}

function RsvpList({ occurrence }) {
  const query = useNamedRsvps(occurrence);
  const rsvps = query.data ?? [];
  const goingCount = query.data ? countGoing(rsvps) : occurrence.goingCount;

  const header = (
    <>
      <ScreenHeader
        overline={joinDetails(occurrence.title, formatDateWithYear(occurrence.startDate, 'MMM d'))}
        title="Who’s going"
        subtitle={goingCount > 0 && `${formatCount(goingCount, 'person', 'people')} in all`}
      />
      <OfflineBar updatedAt={query.dataUpdatedAt} />
    </>
  );
  const emptyState = query.data ? (
    <EmptyState icon="people" title="No answers yet" message="Names appear here as people RSVP." />
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <ListScreen
      topBar={<TopBar />}
      header={header}
      data={createRows(rsvps)}
      renderItem={renderRow}
      keyExtractor={(row) => row.userId}
      emptyState={emptyState}
      onRefresh={query.refetch}
    />
  );
}

export function RsvpListScreen() {
  const { query, occurrence } = useOccurrence(useLocalSearchParams().occurrenceId);
  return occurrence ? <RsvpList occurrence={occurrence} /> : <QueryFallbackScreen query={query} />;
}
