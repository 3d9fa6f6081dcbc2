import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { FOLLOWED_SCOPE } from '../calendarRows';

const NO_FOLLOWS = {
  icon: 'compass',
  title: 'You aren’t following any yet',
  message: 'Follow a calendar to see its events in your feed.',
};
const NO_MATCHES = {
  icon: 'search',
  title: 'No calendars found',
  message: 'Try a nearby city, or just the state.',
};

export function NoCalendars({ filter: { scope, search }, onClearFilter }) {
  const hasNoFollows = scope === FOLLOWED_SCOPE && search === '';
  return (
    <EmptyState isAnnounced {...(hasNoFollows ? NO_FOLLOWS : NO_MATCHES)}>
      <Button label="Show all calendars" onPress={onClearFilter} />
    </EmptyState>
  );
}
