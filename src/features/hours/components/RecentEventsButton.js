import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useToday } from '../../../lib/useNow';
import { EVENT_TYPES } from '../../occurrences/eventTypes';
import { formatStartSummary } from '../../occurrences/schedule';
import { useRecentOccurrences } from '../attendanceApi';

function RecentEvents({ calendarId, onClose }) {
  const query = useRecentOccurrences(calendarId);
  const today = useToday();
  if (!query.data) return <QueryFallback query={query} />;

  function openAttendance(occurrence) {
    onClose();
    router.push(`/occurrences/${occurrence.id}/attendance`);
  }

  return (
    <>
      <RowGroup>
        {query.data.length === 0 && (
          <ListRow
            icon="calendar-outline"
            title="No recent events"
            subtitle="An event shows up here once it starts."
          />
        )}
        {query.data.map((occurrence) => (
          <ListRow
            key={occurrence.id}
            icon={`${EVENT_TYPES[occurrence.type].icon}-outline`}
            title={occurrence.title}
            subtitle={formatStartSummary(occurrence, today)}
            onPress={() => openAttendance(occurrence)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="text-muted" className="text-center">
        For an earlier event, open it from Month.
      </Text>
    </>
  );
}

export function RecentEventsButton({ calendarId, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Button label="Take attendance" onPress={() => setIsOpen(true)} {...buttonProps} />
      <Sheet title="Which event?" isOpen={isOpen} onClose={closeSheet}>
        <RecentEvents calendarId={calendarId} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
