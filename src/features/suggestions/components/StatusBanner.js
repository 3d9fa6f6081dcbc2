import { Banner } from '../../../components/ui/Banner';
import { formatInstant } from '../../../lib/dates';
import { isDateDeleted } from '../labels';

const WAITING_BANNER = {
  icon: 'time-outline',
  title: 'Waiting for review',
  message: 'An advisor or officer will take a look.',
};
const STALE_BANNER = {
  icon: 'alert-circle',
  title: 'This suggestion is out of date',
  message:
    'The event changed after it was sent. Compare it with the latest version, or decline it.',
};
const DELETED_DATE_BANNER = {
  icon: 'alert-circle',
  title: 'This date was deleted',
  message: 'The suggestion can only be declined.',
};

function createOutcomeBanner({ status, reviewerName, reviewedAt, reason }) {
  const byline = reviewerName ? ` by ${reviewerName}` : '';
  if (status === 'declined') {
    return { tone: 'danger', icon: 'close-circle', title: `Declined${byline}`, message: reason };
  }
  const message = `The event was updated ${formatInstant(reviewedAt)}.`;
  return { tone: 'success', icon: 'checkmark-circle', title: `Applied${byline}`, message };
}

export function StatusBanner({ suggestion, isReviewer }) {
  if (suggestion.status !== 'open') return <Banner {...createOutcomeBanner(suggestion)} />;
  if (!isReviewer) return <Banner {...WAITING_BANNER} />;
  if (isDateDeleted(suggestion)) return <Banner {...DELETED_DATE_BANNER} />;
  return suggestion.isStale ? <Banner {...STALE_BANNER} /> : null;
}
