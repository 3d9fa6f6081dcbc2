import { buildOccurrence } from '../../../dev/testing/builders';
import { formatTimeSummary, getLastDate, hasEnded } from './schedule';

test.each([
  [{}, '8:00 – 11:00 AM'],
  [{ endTime: '13:00' }, '8:00 AM – 1:00 PM'],
  [{ endTime: '08:00' }, '8:00 AM'],
  [{ startTime: '21:00', endDate: '2027-03-14', endTime: '01:00' }, '9:00 PM – 1:00 AM'],
  [{ allDay: true }, 'All day'],
  [{ allDay: true, endDate: '2027-04-02' }, 'Mar 13 – Apr 2'],
  [{ allDay: true, startDate: '2028-03-20', endDate: '2028-03-22' }, 'Mar 20 – 22, 2028'],
  [
    { timeZone: 'America/Los_Angeles', startsAt: '2027-03-13T16:00:00.000Z' },
    '8:00 – 11:00 AM PST',
  ],
])('formatTimeSummary of %j is "%s"', (overrides, expected) => {
  expect(formatTimeSummary(buildOccurrence(overrides))).toBe(expected);
});

test('an all-day event in an eastern zone lasts through the device’s own date', () => {
  const occurrence = buildOccurrence({ allDay: true, endsAt: '2027-03-14T05:00:00.000Z' });

  expect(hasEnded(occurrence, Date.parse('2027-03-13T23:30:00-06:00'))).toBe(false);
});

test('an event that ends at midnight does not take up the next date', () => {
  expect(getLastDate(buildOccurrence({ endDate: '2027-03-14', endTime: '00:00' }))).toBe(
    '2027-03-13',
  );
});
