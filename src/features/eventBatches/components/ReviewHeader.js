import { Banner } from '../../../components/ui/Banner';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { formatCount } from '../../../lib/text';
import { describeReviewStatus, SOURCE_NAMES } from '../labels';

function describeReview({ drafts, changedEvents }, isPartlyCreated) {
  if (drafts.length > 0) {
    return {
      title: `${formatCount(drafts.length, 'event')} ${isPartlyCreated ? 'left' : 'found'}`,
      subtitle: describeReviewStatus(drafts),
    };
  }
  return {
    title: isPartlyCreated ? 'Import finished' : 'No new events',
    subtitle: changedEvents.length > 0 ? `${changedEvents.length} to update` : 'Nothing to create',
  };
}

export function ReviewHeader({ source, review, isPartlyCreated }) {
  const { title, subtitle } = describeReview(review, isPartlyCreated);
  useAnnouncement(`${title}. ${subtitle}`);
  return <ScreenHeader overline={SOURCE_NAMES[source]} title={title} subtitle={subtitle} />;
}

/** Points to the sections below a long list of drafts. */
export function ListEndBanner({ review: { changedEvents, skippedEntries } }) {
  const sentences = [
    changedEvents.length > 0 &&
      `${formatCount(changedEvents.length, 'event is', 'events are')} different in the file.`,
    skippedEntries.length > 0 &&
      `${formatCount(skippedEntries.length, 'entry is', 'entries are')} left out.`,
  ].filter(Boolean);
  if (sentences.length === 0) return null;

  const message = `${sentences.join(' ')} See the end of the list.`;
  return <Banner icon="information-circle-outline" tone="muted" message={message} />;
}
