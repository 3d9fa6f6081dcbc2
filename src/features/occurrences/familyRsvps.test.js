import { listAnswerWrites, listGuestWrites } from './familyRsvps';

const buildRsvp = (userId, answer, guestCount = 0) => ({ userId, answer, guestCount });

test('a guest is added to the first person who is going', () => {
  const rsvps = [buildRsvp('maya', 'maybe'), buildRsvp('eli', 'going')];

  expect(listGuestWrites(rsvps, 1)).toMatchObject([buildRsvp('eli', 'going', 1)]);
});

test('a guest is removed from the person who has guests', () => {
  const rsvps = [buildRsvp('maya', 'going'), buildRsvp('eli', 'going', 2)];

  expect(listGuestWrites(rsvps, -1)).toMatchObject([buildRsvp('eli', 'going', 1)]);
});

test('a second answer adds no guests', () => {
  const writes = listAnswerWrites([buildRsvp('maya', 'going', 2)], buildRsvp('eli', 'going'));

  expect(writes).toMatchObject([buildRsvp('eli', 'going', 0)]);
});

test('the guests of someone who answers no move to a family member who is going', () => {
  const rsvps = [buildRsvp('maya', 'going', 2), buildRsvp('eli', 'going')];

  const writes = listAnswerWrites(rsvps, buildRsvp('maya', 'no'));

  expect(writes).toMatchObject([buildRsvp('maya', 'no', 0), buildRsvp('eli', 'going', 2)]);
});

test('guests are dropped once nobody attends', () => {
  const rsvps = [buildRsvp('maya', 'going', 2), buildRsvp('eli', 'no')];

  expect(listAnswerWrites(rsvps, buildRsvp('maya', null))).toMatchObject([buildRsvp('maya', null)]);
});
