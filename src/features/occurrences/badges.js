import { findRsvp } from './rsvps';

const ANSWER_BADGES = {
  going: { label: 'Going', icon: 'checkmark', tone: 'success' },
  maybe: { label: 'Maybe', icon: 'help', tone: 'muted' },
  no: { label: 'Not going', icon: 'remove', tone: 'muted' },
};

export const MOVED_BADGE = { label: 'Moved', icon: 'swap-horizontal', tone: 'accentContainer' };

function markAsPending({ label }) {
  return {
    label,
    accessibilityLabel: `${label}, waiting to send`,
    icon: 'cloud-upload-outline',
    tone: 'muted',
  };
}

function createRsvpBadge({ answer, guestCount, isPending }) {
  const badge = ANSWER_BADGES[answer];
  const label = guestCount > 0 ? `${badge.label} +${guestCount}` : badge.label;
  return isPending ? markAsPending({ label }) : { ...badge, label };
}

/** Lists the Badge props of a card, for an occurrence with the queue laid over it. */
export function listBadges(occurrence, userId) {
  if (occurrence.status === 'cancelled')
    return [{ label: 'Cancelled', icon: 'close', tone: 'danger' }];

  const rsvp = findRsvp(occurrence, userId);
  return [
    occurrence.rescheduledFrom && MOVED_BADGE,
    rsvp && createRsvpBadge(rsvp),
    occurrence.isBookmarked && occurrence.isBookmarkPending && markAsPending({ label: 'Saved' }),
  ].filter(Boolean);
}
