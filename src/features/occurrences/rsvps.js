export const ANSWER_LABELS = { going: 'Going', maybe: 'Maybe', no: 'No' };

export function findRsvp(occurrence, userId) {
  return occurrence.rsvps.find((rsvp) => rsvp.userId === userId);
}

/** The number of people that `rsvps` add to the going count. */
export function countGoing(rsvps) {
  return rsvps
    .filter(({ answer }) => answer === 'going')
    .reduce((sum, { guestCount }) => sum + 1 + guestCount, 0);
}
