import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { formatCity, joinDetails } from '../../../lib/text';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { useSimilarCalendars } from '../api';

const TITLE = 'This group may already be listed';

export function SimilarCalendarsHint({ request, message, onOpen }) {
  const { data: calendars = [] } = useSimilarCalendars({
    organization: request.organization,
    name: useDebouncedValue(request.name),
    address: useDebouncedValue(request.address),
  });
  useAnnouncement(calendars.length > 0 && TITLE);
  if (calendars.length === 0) return null;

  return (
    <Banner icon="information-circle" title={TITLE} message={message}>
      {calendars.map((calendar) => (
        <Button
          key={calendar.id}
          label={joinDetails(calendar.name, formatCity(calendar))}
          size="small"
          tone="surface"
          className="max-w-full"
          onPress={() => onOpen(`/calendars/${calendar.id}`)}
        />
      ))}
    </Banner>
  );
}
