import { buildOccurrence, createId, USER_ID } from '../../../dev/testing/builders';
import { listDates } from '../../lib/dates';
import { listExpectedReminders } from './expectedReminders';

function listReminders(...occurrences) {
  return listExpectedReminders({ occurrences, defaultOffsets: [60], now: Date.now() });
}

function listFireTimes(overrides) {
  return listReminders(buildOccurrence(overrides)).map(({ fireAt }) => new Date(fireAt));
}

const buildRsvps = (answer, userId = USER_ID) => [{ userId, answer, guestCount: 0 }];

test.each([
  ['going', { rsvps: buildRsvps('going') }, 1],
  ['maybe', { rsvps: buildRsvps('maybe') }, 1],
  ['bookmarked', { isBookmarked: true }, 1],
  ['a dependent going', { rsvps: [...buildRsvps('no'), ...buildRsvps('going', createId())] }, 1],
  ['not going', { rsvps: buildRsvps('no') }, 0],
  ['going with reminders off', { rsvps: buildRsvps('going'), reminderOffsets: [] }, 0],
  ['cancelled', { status: 'cancelled', reminderOffsets: [60] }, 0],
])('the reminder count when %s', (_, overrides, expectedCount) => {
  expect(listFireTimes(overrides)).toHaveLength(expectedCount);
});

test('an occurrence’s own offsets replace the defaults', () => {
  expect(listFireTimes({ isBookmarked: true, reminderOffsets: [0, 10_080] })).toEqual([
    new Date('2027-03-06T08:00:00-06:00'),
    new Date('2027-03-13T08:00:00-06:00'),
  ]);
});

test('a reminder whose time has passed is left out', () => {
  expect(listFireTimes({ startDate: '2027-03-02', reminderOffsets: [1440, 30] })).toEqual([
    new Date('2027-03-02T07:30:00-06:00'),
  ]);
});

test.each([
  ['2027-03-14', '2027-03-12T09:00:00-06:00', '2027-03-14T09:00:00-05:00'],
  ['2027-11-08', '2027-11-06T09:00:00-05:00', '2027-11-08T09:00:00-06:00'],
])(
  'all-day reminders for %s fire at 09:00 on both sides of the clock change',
  (startDate, ...times) => {
    expect(listFireTimes({ allDay: true, startDate, reminderOffsets: [2880, 0] })).toEqual(
      times.map((time) => new Date(time)),
    );
  },
);

test('all-day offsets are floored to days, and duplicates collapse', () => {
  expect(listFireTimes({ allDay: true, reminderOffsets: [15, 60, 2000] })).toEqual([
    new Date('2027-03-12T09:00:00-06:00'),
    new Date('2027-03-13T09:00:00-06:00'),
  ]);
});

test('the text gives the start as seen from the day on which it fires', () => {
  const occurrence = buildOccurrence({ reminderOffsets: [1440, 60], venue: { name: 'The Hall' } });

  expect(listReminders(occurrence).map(({ body }) => body)).toEqual([
    'Tomorrow · 8:00 AM · The Hall',
    'Today · 8:00 AM · The Hall',
  ]);
});

test('of 100 reminders, the soonest 60 are kept', () => {
  const dates = listDates('2027-03-02', '2027-06-09');
  const occurrences = dates.map((date) =>
    buildOccurrence({ title: date, startDate: date, isBookmarked: true }),
  );

  const reminders = listReminders(...occurrences.reverse());

  expect(reminders.map(({ title }) => title)).toEqual(listDates('2027-03-02', '2027-04-30'));
});
