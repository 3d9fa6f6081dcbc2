import { countGoing } from '../rsvps';

function applyRsvp(occurrence, { userId, answer, guestCount }) {
  const otherRsvps = occurrence.rsvps.filter((rsvp) => rsvp.userId !== userId);
  const rsvps = answer
    ? [...otherRsvps, { userId, answer, guestCount, isPending: true }]
    : otherRsvps;
  const goingCount = occurrence.goingCount - countGoing(occurrence.rsvps) + countGoing(rsvps);
  return { ...occurrence, rsvps, goingCount };
}

function applyEntry(occurrence, entry) {
  if (entry.type === 'rsvp') return applyRsvp(occurrence, entry);
  if (entry.type === 'reminder') return { ...occurrence, reminderOffsets: entry.reminderOffsets };
  return { ...occurrence, isBookmarked: entry.isBookmarked, isBookmarkPending: true };
}

/** Returns the occurrence as it will be once the server has accepted its queued `entries`. */
export function applyQueueEntries(occurrence, entries) {
  return entries
    .filter((entry) => entry.occurrence.id === occurrence.id)
    .reduce(applyEntry, occurrence);
}
