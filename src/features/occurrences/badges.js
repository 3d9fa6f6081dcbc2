import { formatList, getFirstName } from '../../lib/text';
import { countGuests } from './familyRsvps';
import { findRsvp } from './rsvps';
import { hasEnded } from './schedule';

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

function createRsvpBadge(badge, rsvps, family) {
  const names = family
    .filter(({ id }) => findRsvp({ rsvps }, id))
    .map(({ isDependent, displayName }) => (isDependent ? getFirstName(displayName) : 'you'));
  const hasNames = family.length > 1 && names.length > 0;
  const subject = hasNames ? `${badge.label}: ${formatList(names)}` : badge.label;
  const guestCount = countGuests(rsvps);
  const label = guestCount > 0 ? `${subject} +${guestCount}` : subject;
  return rsvps.some((rsvp) => rsvp.isPending) ? markAsPending({ label }) : { ...badge, label };
}

/** One badge for each answer given. For a guardian, it names the members of `family` who gave it. */
export function listRsvpBadges(occurrence, family) {
  return Object.entries(ANSWER_BADGES).flatMap(([answer, badge]) => {
    const rsvps = occurrence.rsvps.filter((rsvp) => rsvp.answer === answer);
    return rsvps.length > 0 ? createRsvpBadge(badge, rsvps, family) : [];
  });
}

function listGoingCountBadges(occurrence) {
  const { goingCount } = occurrence;
  const label = `${goingCount} ${hasEnded(occurrence, Date.now()) ? 'said yes' : 'going'}`;
  return goingCount > 0 ? [{ label, icon: 'people', tone: 'muted' }] : [];
}

/**
 * Lists the Badge props of a card, for an occurrence with the queue laid over it. With
 * `hasGoingCount`, the total replaces the family's answers.
 */
export function listBadges(occurrence, family, { hasGoingCount = false } = {}) {
  if (occurrence.status === 'cancelled')
    return [{ label: 'Cancelled', icon: 'close', tone: 'danger' }];

  return [
    occurrence.rescheduledFrom && MOVED_BADGE,
    ...(hasGoingCount ? listGoingCountBadges(occurrence) : listRsvpBadges(occurrence, family)),
    occurrence.isBookmarked && occurrence.isBookmarkPending && markAsPending({ label: 'Saved' }),
  ].filter(Boolean);
}
