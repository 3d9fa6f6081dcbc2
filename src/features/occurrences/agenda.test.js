import { formatAgendaSummary, getAgendaSessionStatus, groupAgendaSessionsByDay } from './agenda';
import { formatVenueSummary } from './venues';

const buildSession = (startDate, name) => ({ startDate, venue: name && { name, address: '' } });

test('a day without sessions still counts in the day numbers', () => {
  const sessions = ['2027-03-19', '2027-03-19', '2027-03-21'].map((date) => buildSession(date));

  expect(groupAgendaSessionsByDay(sessions).map(({ dayNumber }) => dayNumber)).toEqual([1, 3]);
});

test('a venue counts once, whatever its letter case', () => {
  const sessions = [
    buildSession('2027-03-19', 'Grand Hall'),
    buildSession('2027-03-20', 'grand hall'),
    buildSession('2027-03-20', 'Northside Gym'),
    buildSession('2027-03-20', null),
  ];

  expect(formatAgendaSummary(sessions)).toBe('2 days · 2 venues');
});

test('an itinerary at one venue is summarized by the name of that venue', () => {
  const agendaSessions = [buildSession('2027-03-19', 'Grand Hall')];

  expect(formatVenueSummary({ venue: null, agendaSessions })).toBe('Grand Hall');
});

test.each([
  ['2027-03-20T13:59:00Z', 'upcoming'],
  ['2027-03-20T14:00:00Z', 'current'],
  ['2027-03-20T15:00:00Z', 'ended'],
])('at %s a session from 14:00 to 15:00 UTC is %s', (now, expected) => {
  const session = { startsAt: '2027-03-20T14:00:00Z', endsAt: '2027-03-20T15:00:00Z' };

  expect(getAgendaSessionStatus(session, Date.parse(now))).toBe(expected);
});
