import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCalendarFixture,
  createEventFixture,
  createUser,
  EVENT_FIELDS,
  getErrorResult,
  GUEST,
  listOccurrences,
} from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function postEvent(user, calendarId, overrides) {
  const url = `/v1/calendars/${calendarId}/events`;
  return server.request(user, 'POST', url, { ...EVENT_FIELDS, ...overrides });
}

test('an event takes the time zone of its calendar', async () => {
  const { occurrence } = await createEventFixture(server, {}, { city: 'Honolulu', state: 'HI' });

  assert.equal(occurrence.startsAt, '2027-03-13T18:00:00.000Z');
});

test('a venue gets the coordinates of its city', async () => {
  const venue = { name: 'Masonic Center', address: '410 Alder St, Cedar Falls, IA' };

  const { occurrence } = await createEventFixture(server, { venue });

  assert.deepEqual(occurrence.venue, { ...venue, lat: 42.528, lng: -92.445 });
});

test('an open series has occurrences up to 24 months ahead', async () => {
  const { occurrences } = await createEventFixture(server, { rrule: 'FREQ=MONTHLY' });

  assert.equal(occurrences.at(-1).startDate, '2029-02-13');
});

test('extendSeries adds the dates that entered the horizon once', async () => {
  const { calendarId } = await createEventFixture(server, { rrule: 'FREQ=MONTHLY' });
  server.clock.setTime('2027-05-01T08:20:00Z');

  await server.runJob('extendSeries');
  await server.runJob('extendSeries');

  const added = await listOccurrences(server, GUEST, {
    calendarIds: calendarId,
    fromDate: '2029-03-01',
  });
  assert.deepEqual(
    added.map(({ startDate }) => startDate),
    ['2029-03-13', '2029-04-13'],
  );
});

test('a member without editEvents cannot publish', async () => {
  const { calendarId, member } = await createCalendarFixture(server);

  assert.equal((await postEvent(member, calendarId)).statusCode, 403);
});

for (const [description, overrides, expectedCode] of [
  ['an end before the start', { endTime: '07:00' }, 'END_BEFORE_START'],
  ['a timed event without startTime', { startTime: null }, 'TIME_REQUIRED'],
  ['a length of 367 days', { endDate: '2028-03-13' }, 'EVENT_TOO_LONG'],
  [
    'a rule that never matches',
    { rrule: 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30' },
    'RULE_HAS_NO_DATES',
  ],
  ['an impossible date', { startDate: '2027-02-30' }, 'VALIDATION_FAILED'],
  ['a blank title', { title: '  ' }, 'VALIDATION_FAILED'],
  ['a title of 121 characters', { title: 'a'.repeat(121) }, 'VALIDATION_FAILED'],
  ['a NUL character', { description: 'a\0b' }, 'VALIDATION_FAILED'],
  ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 'VALIDATION_FAILED'],
  ['an unknown poster', { posterUrl: `/v1/posters/${crypto.randomUUID()}` }, 'UNKNOWN_POSTER'],
]) {
  test(`${description} responds 400 ${expectedCode}`, async () => {
    const { calendarId, advisor } = await createCalendarFixture(server);

    const response = await postEvent(advisor, calendarId, overrides);

    assert.deepEqual(getErrorResult(response), [400, expectedCode]);
  });
}

test('a recurrence preview lists the next dates from today', async () => {
  const user = await createUser(server);

  const { body } = await server.request(user, 'POST', '/v1/recurrence-previews', {
    rrule: 'FREQ=MONTHLY;BYDAY=2TU,4TU;UNTIL=20270413',
    startDate: '2027-01-01',
    timeZone: 'America/Chicago',
  });

  assert.deepEqual(body.dates, ['2027-03-09', '2027-03-23', '2027-04-13']);
});

test('a recurrence preview can list a date after the last accepted startDate', async () => {
  const user = await createUser(server);

  const { body } = await server.request(user, 'POST', '/v1/recurrence-previews', {
    rrule: 'FREQ=MONTHLY;BYMONTHDAY=1',
    startDate: '2199-12-31',
    timeZone: 'America/Chicago',
  });

  assert.deepEqual(body.dates, ['2200-01-01']);
});
