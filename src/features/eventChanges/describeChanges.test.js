import { describeChanges } from './describeChanges';

const TIMES = {
  startDate: '2027-03-13',
  startTime: '19:00',
  endDate: '2027-03-13',
  endTime: '20:30',
};
const schedule = { ...TIMES, allDay: false, timeZone: 'America/Chicago' };
const session = { ...TIMES, title: 'Dance', venue: null };

test.each([
  ['schedule', schedule, { ...schedule, startTime: '18:30' }, ['7:00 – 8:30 PM', '6:30 – 8:30 PM']],
  [
    'schedule',
    schedule,
    { ...schedule, timeZone: 'America/Denver' },
    ['Central Time', 'Mountain Time'],
  ],
  ['rrule', null, 'FREQ=WEEKLY;BYDAY=TU', ['Does not repeat', 'Repeats every Tuesday']],
  ['agendaSessions.1', session, { ...session, venue: { name: 'Gym' } }, ['None', 'Gym']],
  ['agendaSessions.1', session, null, ['Dance\nSat, Mar 13\n7:00 – 8:30 PM', 'Not on the agenda']],
])('a change of %s is worded by what differs (case %#)', (field, from, to, expected) => {
  const [{ before, after }] = describeChanges([{ field, from, to }]);

  expect([before, after]).toEqual(expected);
});
