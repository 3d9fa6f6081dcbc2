import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expandEvent, listRecurrenceDates } from '../../src/modules/recurrence/expansion.js';
import { normalizeRule } from '../../src/modules/recurrence/rules.js';
import { splitSeries } from '../../src/modules/recurrence/split.js';

const HORIZON_DATE = '2029-03-01';
const PACIFIC_EVENING = {
  allDay: false,
  startDate: '2027-03-02',
  startTime: '18:00',
  endDate: '2027-03-02',
  endTime: '19:00',
  timeZone: 'America/Los_Angeles',
};

for (const [rrule, expected] of [
  ['FREQ=DAILY;INTERVAL=3;COUNT=2', ['2027-03-02', '2027-03-05']],
  ['FREQ=WEEKLY;BYDAY=MO,TH;UNTIL=20270311', ['2027-03-04', '2027-03-08', '2027-03-11']],
  ['FREQ=MONTHLY;BYDAY=2TU,4TU;COUNT=3', ['2027-03-09', '2027-03-23', '2027-04-13']],
  ['FREQ=MONTHLY;BYDAY=-1FR;BYMONTH=6,9;COUNT=2', ['2027-06-25', '2027-09-24']],
  ['FREQ=YEARLY', ['2027-03-02', '2028-03-02']],
]) {
  test(`${rrule} produces its dates`, () => {
    assert.deepEqual(listRecurrenceDates({ ...PACIFIC_EVENING, rrule }, HORIZON_DATE), expected);
  });
}

for (const processTimeZone of ['UTC', 'Pacific/Auckland', 'Pacific/Honolulu']) {
  test(`a Tuesday 6 PM Pacific series keeps its day and time with TZ=${processTimeZone}`, () => {
    process.env.TZ = processTimeZone;

    const schedules = expandEvent(
      { ...PACIFIC_EVENING, rrule: 'FREQ=WEEKLY;COUNT=3' },
      HORIZON_DATE,
    );

    assert.deepEqual(
      schedules.map(({ startDate, startTime, startsAt }) => [startDate, startTime, startsAt]),
      [
        ['2027-03-02', '18:00', '2027-03-03T02:00:00.000Z'],
        ['2027-03-09', '18:00', '2027-03-10T02:00:00.000Z'],
        ['2027-03-16', '18:00', '2027-03-17T01:00:00.000Z'],
      ],
    );
  });

  test(`an all-day event spans its local date with TZ=${processTimeZone}`, () => {
    process.env.TZ = processTimeZone;

    const [schedule] = expandEvent({ ...PACIFIC_EVENING, allDay: true }, HORIZON_DATE);

    assert.deepEqual(
      [schedule.startDate, schedule.endDate, schedule.startsAt, schedule.endsAt],
      ['2027-03-02', '2027-03-02', '2027-03-02T08:00:00.000Z', '2027-03-03T08:00:00.000Z'],
    );
  });
}

test('a time inside the spring gap moves forward by the gap', () => {
  const event = {
    ...PACIFIC_EVENING,
    startTime: '02:30',
    endTime: '05:00',
    rrule: 'FREQ=WEEKLY;BYDAY=SU;COUNT=3',
  };

  const startTimes = expandEvent(event, HORIZON_DATE).map(({ startTime }) => startTime);

  assert.deepEqual(startTimes, ['02:30', '03:30', '02:30']);
});

test('a series that starts past the horizon has its first date', () => {
  const event = { startDate: '2030-01-01', rrule: 'FREQ=WEEKLY' };

  assert.deepEqual(listRecurrenceDates(event, HORIZON_DATE), ['2030-01-01']);
});

test('a split after the last date of a series adds no date to its earlier part', () => {
  const event = { ...PACIFIC_EVENING, rrule: 'FREQ=WEEKLY;COUNT=1', expandedUntil: HORIZON_DATE };

  assert.equal(splitSeries(event, '2027-03-23').earlier.rrule, 'FREQ=WEEKLY;UNTIL=20270302');
});

test('normalizeRule converts a UTC UNTIL to the last local date', () => {
  const rrule = 'rrule:freq=daily;until=20270310T020000Z';

  assert.equal(normalizeRule({ ...PACIFIC_EVENING, rrule }), 'FREQ=DAILY;UNTIL=20270309');
});

for (const rrule of [
  'FREQ=HOURLY',
  'FREQ=DAILY;BYHOUR=1,2',
  'COUNT=2',
  'FREQ=DAILY;UNTIL=20271340',
  'weekly',
]) {
  test(`normalizeRule rejects ${rrule}`, () => {
    assert.throws(() => normalizeRule({ ...PACIFIC_EVENING, rrule }), { code: 'INVALID_RULE' });
  });
}
