import { createInboxRows } from './inboxRows';

const NOW = Date.parse('2027-03-01T12:00:00-06:00');

test.each([
  ['2027-03-01T12:00:30', 'Today', 'Just now'],
  ['2027-03-01T11:15:00', 'Today', '45 min ago'],
  ['2027-03-01T00:30:00', 'Today', '11 hours ago'],
  ['2027-02-28T23:30:00', 'Yesterday', null],
  ['2027-02-27T09:00:00', 'Saturday, Feb 27', null],
])('a notification from %s is under "%s" with the age %j', (time, dayName, age) => {
  const createdAt = new Date(`${time}-06:00`).toISOString();

  expect(createInboxRows([{ createdAt }], NOW)).toMatchObject([{ dayName, age }]);
});
