import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEditor, TUESDAY_SERIES } from '../support/eventEdits.js';
import {
  createCalendarFixture,
  createEventFixture,
  createUser,
  EVENT_FIELDS,
  fetchBody,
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

test('extendSeries continues past a rule that it can no longer expand', async () => {
  const sparseSeries = {
    startDate: '2001-11-01',
    endDate: '2001-11-01',
    rrule: 'FREQ=DAILY;BYMONTH=6;BYMONTHDAY=1;COUNT=99',
  };
  await createEventFixture(server, sparseSeries);
  const { calendarId } = await createEventFixture(server, { rrule: 'FREQ=YEARLY' });
  server.clock.setTime('2027-08-01T08:20:00Z');

  await server.runJob('extendSeries');

  const occurrences = await listOccurrences(server, GUEST, { calendarIds: calendarId });
  assert.equal(occurrences.at(-1).startDate, '2029-03-13');
});

/** Imports a series on the 1st Tuesday whose dates from April to June 2030 differ from it. */
async function importDistantOverrides() {
  const fixture = await createCalendarFixture(server);
  const draft = {
    ...EVENT_FIELDS,
    ...TUESDAY_SERIES,
    sourceKey: 'series',
    rrule: 'FREQ=MONTHLY;BYDAY=1TU',
    excludedDates: ['2030-04-02'],
    overrides: [
      { recurrenceDate: '2030-05-07', fields: { title: 'Centennial' } },
      { recurrenceDate: '2030-06-04', isCancelled: true },
    ],
  };
  const url = `/v1/calendars/${fixture.calendarId}/event-batches`;
  await fetchBody(server, fixture.advisor, 'POST', url, { source: 'import', drafts: [draft] });
  const editor = createEditor(server, fixture);
  return { ...fixture, editor, dates: await editor.listCalendarOccurrences() };
}

/** Extends the series through July 2030, and lists its dates from March of that year. */
async function listExtendedDates({ calendarId }) {
  server.clock.setTime('2028-07-15T08:20:00Z');
  await server.runJob('extendSeries');
  const query = { calendarIds: calendarId, fromDate: '2030-03-01' };
  const occurrences = await listOccurrences(server, GUEST, query);
  return occurrences.map(({ startDate, title, status }) => `${startDate} ${title} ${status}`);
}

test('a series edit keeps the changed dates past the horizon and adds no other', async () => {
  const { editor, dates } = await importDistantOverrides();

  await editor.saveEdit(dates[0], 'all', { title: 'Meeting', startTime: '09:00' });

  const values = await editor.listValues('startDate', 'startTime', 'title', 'status');
  assert.deepEqual(values.slice(-3), [
    '2029-02-06 09:00 Meeting scheduled',
    '2030-05-07 09:00 Centennial scheduled',
    '2030-06-04 09:00 Meeting cancelled',
  ]);
});

test('changed and deleted dates past the horizon follow a series to another weekday', async () => {
  const fixture = await importDistantOverrides();

  const changes = { title: 'Meeting', rrule: 'FREQ=MONTHLY;BYDAY=1WE' };
  await fixture.editor.saveEdit(fixture.dates[0], 'all', changes);

  assert.deepEqual(await listExtendedDates(fixture), [
    '2030-03-06 Meeting scheduled',
    '2030-05-01 Centennial scheduled',
    '2030-06-05 Meeting cancelled',
    '2030-07-03 Meeting scheduled',
  ]);
});

test('a split past the horizon keeps the dates before it', async () => {
  const fixture = await importDistantOverrides();

  await fixture.editor.saveEdit(fixture.dates.at(-1), 'following', { title: 'Meeting' });

  assert.deepEqual(await listExtendedDates(fixture), [
    '2030-03-05 Pancake Breakfast scheduled',
    '2030-05-07 Centennial scheduled',
    '2030-06-04 Meeting cancelled',
    '2030-07-02 Meeting scheduled',
  ]);
});

test('a series that has grown past 2,000 dates can be edited from a later date', async () => {
  const dailySeries = { startDate: '2023-09-15', endDate: '2023-09-15', rrule: 'FREQ=DAILY' };
  const editor = createEditor(server, await createEventFixture(server, dailySeries));
  const dates = await editor.listCalendarOccurrences();
  server.clock.setTime('2027-04-01T08:20:00Z');
  await server.runJob('extendSeries');

  const { statusCode } = await editor.sendEdit(dates.at(-1), 'following', { title: 'Practice' });

  assert.equal(statusCode, 200);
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
