import { View } from 'react-native';
import { useIsOffline } from '../../../api/SessionProvider';
import { Badge } from '../../../components/ui/Badge';
import { Banner } from '../../../components/ui/Banner';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { joinDetails } from '../../../lib/text';
import { formatAgendaSummary } from '../../occurrences/agenda';
import { EVENT_TYPES } from '../../occurrences/eventTypes';
import { useOccurrenceWithQueue } from '../../occurrences/mutationQueue/store';
import { formatEarlierStart } from '../../occurrences/schedule';

function formatOverline({ type, calendarName, agendaSessions }) {
  if (agendaSessions) return formatAgendaSummary(agendaSessions);
  return joinDetails(type !== 'other' && EVENT_TYPES[type].label, calendarName);
}

function HeadingBadges({ occurrence }) {
  const { visibility, isBookmarked, isBookmarkPending } = useOccurrenceWithQueue(occurrence);
  const isBookmarkWaiting = useIsOffline() && isBookmarked && isBookmarkPending;
  if (visibility !== 'members' && !isBookmarkWaiting) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5 pl-1">
      {visibility === 'members' && <Badge label="Members only" icon="lock-closed" />}
      {isBookmarkWaiting && <Badge label="Bookmark waiting to send" icon="cloud-upload-outline" />}
    </View>
  );
}

function StatusBanner({ occurrence }) {
  if (occurrence.status === 'cancelled')
    return <Banner tone="danger" icon="close-circle" title="This event was cancelled" />;
  if (!occurrence.rescheduledFrom) return null;

  return (
    <Banner
      icon="swap-horizontal"
      title="This event moved"
      message={`It was ${formatEarlierStart(occurrence)}.`}
    />
  );
}

export function EventHeading({ occurrence }) {
  return (
    <>
      <ScreenHeader overline={formatOverline(occurrence)} title={occurrence.title} />
      <HeadingBadges occurrence={occurrence} />
      <StatusBanner occurrence={occurrence} />
    </>
  );
}
