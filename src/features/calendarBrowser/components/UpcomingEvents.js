import { getErrorMessage } from '../../../api/errors';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { useFeedback } from '../../../components/ui/useFeedback';
import { useNow } from '../../../lib/useNow';
import { useCalendarOccurrences } from '../../occurrences/api';
import { listQueryOccurrences } from '../../occurrences/cache';
import { OccurrenceCard } from '../../occurrences/components/OccurrenceCard';
import { openOccurrence } from '../../occurrences/links';
import { hasEnded } from '../../occurrences/schedule';

export function UpcomingEvents({ calendarId }) {
  const query = useCalendarOccurrences(calendarId);
  const now = useNow();
  const { reportFailure } = useFeedback();
  if (!query.data)
    return <QueryFallback query={query} skeleton={<SkeletonRows hasThumbnail rowCount={3} />} />;

  async function loadNextPage() {
    const { error } = await query.fetchNextPage();
    if (error) reportFailure(getErrorMessage(error));
  }

  const occurrences = listQueryOccurrences(query.data).filter(
    (occurrence) => !hasEnded(occurrence, now),
  );
  return (
    <>
      <RowGroup>
        {occurrences.map((occurrence) => (
          <OccurrenceCard
            key={occurrence.id}
            occurrence={occurrence}
            hasDate
            hasVenue
            onOpen={openOccurrence}
          />
        ))}
        {occurrences.length === 0 && (
          <ListRow
            icon="calendar-clear-outline"
            title="Nothing planned yet"
            subtitle="New events will show up here."
          />
        )}
      </RowGroup>
      {query.hasNextPage && (
        <Button
          label="Show more events"
          tone="surface"
          isLoading={query.isFetchingNextPage}
          onPress={loadNextPage}
        />
      )}
    </>
  );
}
