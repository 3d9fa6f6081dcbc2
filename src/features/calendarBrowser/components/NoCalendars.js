import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ZIP_CODE_PATTERN } from '../../places/zipCode';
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
const ZIP_CODE_OFFER = {
  icon: 'location',
  title: 'Is that a ZIP code?',
  message: 'We can list the nearest chapters first.',
};

export function NoCalendars({ filter, onClearFilter, onSelectZipCode }) {
  const search = filter.search.trim();
  if (ZIP_CODE_PATTERN.test(search)) {
    return (
      <EmptyState isAnnounced {...ZIP_CODE_OFFER}>
        <Button label="Use this ZIP code" onPress={() => onSelectZipCode(search)} />
      </EmptyState>
    );
  }

  const hasNoFollows = filter.scope === FOLLOWED_SCOPE && search === '';
  return (
    <EmptyState isAnnounced {...(hasNoFollows ? NO_FOLLOWS : NO_MATCHES)}>
      <Button label="Show all calendars" onPress={onClearFilter} />
    </EmptyState>
  );
}
