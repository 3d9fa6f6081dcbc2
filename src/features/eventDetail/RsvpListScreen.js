import { useLocalSearchParams } from 'expo-router';
import { Avatar } from '../../components/ui/Avatar';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { ListScreen } from '../../components/ui/ListScreen';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionItem } from '../../components/ui/Section';
import { TopBar } from '../../components/ui/TopBar';
import { getGroupEdges } from '../../lib/collections';
import { formatCount } from '../../lib/text';
import { useOccurrence } from '../occurrences/api';
import { useNamedRsvps } from './api';

const SECTION_TITLES = { going: 'Going', maybe: 'Maybe', no: 'Not going' };

function createRows(rsvps) {
  return Object.entries(SECTION_TITLES).flatMap(([answer, title]) => {
    const group = rsvps.filter((rsvp) => rsvp.answer === answer);
    const sectionTitle = `${title} · ${group.length}`;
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
  const emptyState = query.data ? (
    <EmptyState icon="people" title="No answers yet" message="Names appear here as people RSVP." />
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <ListScreen
      topBar={<TopBar />}
      header={
        <ScreenHeader
          overline={occurrence.title}
          title="Who’s going"
          subtitle={`${formatCount(occurrence.goingCount, 'person', 'people')} in all`}
        />
      }
      data={createRows(query.data ?? [])}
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
