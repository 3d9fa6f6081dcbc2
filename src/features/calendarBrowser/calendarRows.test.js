import { buildCalendar } from '../../../dev/testing/builders';
import { createCalendarRows, sortCalendars } from './calendarRows';

const calendars = [
  buildCalendar({
    name: 'Gateway Chapter',
    city: 'St. Louis',
    state: 'MO',
    region: 'Missouri',
    geo: { lat: 38.627, lng: -90.198 },
  }),
  buildCalendar({ name: 'Bethel No. 42', organization: 'jobsDaughters' }),
  buildCalendar({ name: 'Bethel No. 7', organization: 'jobsDaughters' }),
];

function listNames(search) {
  const entries = sortCalendars(calendars, { origin: null, isNearestFirst: false });
  return createCalendarRows(entries, { search }).flatMap((row) => row.calendar?.name ?? []);
}

test.each(['gate', 'saint louis', 'St. Louis, MO', ' missouri ', 'St Louis DeMolay'])(
  '"%s" finds the chapter',
  (search) => {
    expect(listNames(search)).toEqual(['Gateway Chapter']);
  },
);

test('the state code DE does not match the organization DeMolay', () => {
  expect(listNames('DE')).toEqual([]);
});

test('A–Z orders numbers by value', () => {
  expect(listNames('bethel')).toEqual(['Bethel No. 7', 'Bethel No. 42']);
});

test('the distance from Chicago to St. Louis is 260 miles', () => {
  const [entry] = sortCalendars([calendars[0]], {
    origin: { lat: 41.85, lng: -87.65 },
    isNearestFirst: true,
  });

  expect(Math.round(entry.distanceMiles)).toBe(260);
});
