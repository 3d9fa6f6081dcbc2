export const MAX_GUEST_COUNT = 3;

const createWrite = ({ userId, answer }, guestCount) => ({
  type: 'rsvp',
  userId,
  answer,
  guestCount,
});

/** A family's guests are stored on one of its RSVPs, so that they count once. */
export function findGuestCountRsvp(rsvps) {
  return (
    rsvps.find(({ guestCount }) => guestCount > 0) ??
    rsvps.find(({ answer }) => answer === 'going') ??
    rsvps.find(({ answer }) => answer === 'maybe')
  );
}

export function countGuests(rsvps) {
  return rsvps.reduce((sum, { guestCount }) => sum + guestCount, 0);
}

/** Returns the queue writes that add `difference` to the guests of the family with `rsvps`. */
export function listGuestWrites(rsvps, difference) {
  const guestRsvp = findGuestCountRsvp(rsvps);
  if (!guestRsvp || difference === 0) return [];
  return [createWrite(guestRsvp, Math.min(guestRsvp.guestCount + difference, MAX_GUEST_COUNT))];
}

/**
 * Returns the queue writes for one person's `answer`, where null clears it. The guests of someone
 * who no longer attends move to a family member who does.
 */
export function listAnswerWrites(rsvps, { userId, answer }) {
  const otherRsvps = rsvps.filter((rsvp) => rsvp.userId !== userId);
  const guestCount = countGuests(rsvps) - countGuests(otherRsvps);
  if (answer === 'going' || answer === 'maybe')
    return [createWrite({ userId, answer }, guestCount)];
  return [createWrite({ userId, answer }, 0), ...listGuestWrites(otherRsvps, guestCount)];
}
