import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, RowGroup } from '../../../components/ui/Card';
import { LinkedText } from '../../../components/ui/LinkedText';
import { ListRow } from '../../../components/ui/ListRow';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { QueryFallbackScreen } from '../../../components/ui/QueryFallbackScreen';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { SkeletonBlock, SkeletonRows } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { formatInstant } from '../../../lib/dates';
import { useNow } from '../../../lib/useNow';
import { useLayout } from '../../../theme/useLayout';
import { useHasPermission } from '../../currentUser/api';
import { useIsMemberViewer } from '../../currentUser/family';
import { useOccurrence } from '../../occurrences/api';
import { hasEnded, isScheduled } from '../../occurrences/schedule';
import { ReportButton } from '../../reports/components/ReportButton';
import { SuggestChangeCard } from '../../suggestions/components/SuggestChangeCard';
import { useHeroScroll } from '../useHeroScroll';
import { Agenda } from './Agenda';
import { EventActions } from './EventActions';
import { EventHeading } from './EventHeading';
import { EventHero } from './EventHero';
import { EventTopBar } from './EventTopBar';
import { GoingSummaryRow } from './GoingSummaryRow';
import { RsvpPanel } from './RsvpPanel';
import { ScheduleCard } from './ScheduleCard';
import { UnlistedNotice } from './UnlistedNotice';
import { VenueMap } from './VenueMap';

const SOURCE_LABELS = {
  app: 'Added in the app',
  paste: 'Added from pasted text',
  import: 'Imported from a calendar file',
};

const SKELETON = (
  <>
    <SkeletonBlock className="h-48 rounded-hero" />
    <SkeletonRows rowCount={2} />
  </>
);

function ChapterCards({ occurrence }) {
  const isMemberViewer = useIsMemberViewer(occurrence.calendarId);
  const canEdit = useHasPermission(occurrence.calendarId, 'editEvents');
  const isAnswerable = !hasEnded(occurrence, useNow()) && isScheduled(occurrence);
  const hasGoingRow = isMemberViewer && (isAnswerable || occurrence.goingCount > 0);
  return (
    <>
      <RowGroup>
        {hasGoingRow && <GoingSummaryRow occurrence={occurrence} />}
        <ListRow
          icon="compass-outline"
          title={occurrence.calendarName}
          subtitle="See the calendar"
          onPress={() => router.push(`/calendars/${occurrence.calendarId}`)}
        />
      </RowGroup>
      {isMemberViewer && !canEdit && <SuggestChangeCard occurrence={occurrence} />}
    </>
  );
}

export function EventDetail({ occurrenceId, onDeleted }) {
  const { query, occurrence } = useOccurrence(occurrenceId);
  const { isShort } = useLayout();
  const { isPastHero, handleHeroLayout, handleScroll } = useHeroScroll();
  const [shownCalendarId, setShownCalendarId] = useState(occurrence?.calendarId);
  if (occurrence && occurrence.calendarId !== shownCalendarId) {
    setShownCalendarId(occurrence.calendarId);
  }

  if (shownCalendarId && query.error?.code === 'NOT_FOUND') {
    return <UnlistedNotice calendarId={shownCalendarId} />;
  }
  if (!occurrence) return <QueryFallbackScreen query={query} skeleton={SKELETON} />;

  const rsvpPanel = <RsvpPanel occurrence={occurrence} />;
  return (
    <View className="flex-1">
      <EventTopBar occurrence={occurrence} isPastHero={isPastHero} />
      <Screen
        onScroll={handleScroll}
        hero={<EventHero occurrence={occurrence} onLayout={handleHeroLayout} />}
        footer={!isShort && rsvpPanel}
      >
        <OfflineBar updatedAt={query.dataUpdatedAt} />
        <EventHeading occurrence={occurrence} />
        <ScheduleCard occurrence={occurrence} />
        {isShort && <Card>{rsvpPanel}</Card>}
        {occurrence.agendaSessions && <Agenda occurrence={occurrence} />}
        <EventActions occurrence={occurrence} onDeleted={onDeleted} />
        {occurrence.description !== '' && (
          <Section title="About">
            <LinkedText text={occurrence.description} className="px-1 pb-2" />
          </Section>
        )}
        <VenueMap venue={occurrence.venue} />
        <ChapterCards occurrence={occurrence} />
        <Text variant="caption" color="text-muted" className="px-1">
          {SOURCE_LABELS[occurrence.source]} · Updated {formatInstant(occurrence.updatedAt)}
        </Text>
        <ReportButton occurrenceId={occurrence.id} />
      </Screen>
    </View>
  );
}
