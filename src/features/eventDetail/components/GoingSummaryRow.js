import { router } from 'expo-router';
import { ListRow } from '../../../components/ui/ListRow';
import { formatCount, formatList, getFirstName } from '../../../lib/text';
import { useNamedRsvps } from '../api';

const LISTED_NAME_COUNT = 3;

function summarizeNames(rsvps, goingCount) {
  const names = rsvps
    .filter(({ answer }) => answer === 'going')
    .slice(0, LISTED_NAME_COUNT)
    .map(({ displayName }) => getFirstName(displayName));
  if (names.length === 0) return 'Nobody yet';

  const otherCount = goingCount - names.length;
  return formatList(otherCount > 0 ? [...names, formatCount(otherCount, 'other')] : names);
}

export function GoingSummaryRow({ occurrence }) {
  const { data: rsvps } = useNamedRsvps(occurrence);
  return (
    <ListRow
      icon="people-outline"
      title="Who’s going"
      subtitle={rsvps ? summarizeNames(rsvps, occurrence.goingCount) : 'See everyone’s answers'}
      onPress={() => router.push(`/occurrences/${occurrence.id}/rsvps`)}
    />
  );
}
