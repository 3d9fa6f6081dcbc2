import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEventFixture, fetchBody } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

// Three Mondays before the test clock, one in progress and one after.
const SERIES = {
  startDate: '2027-02-08',
  startTime: '11:00',
  endDate: '2027-02-08',
  endTime: '13:00',
  rrule: 'FREQ=WEEKLY;COUNT=5',
};

async function fetchPage({ advisor, calendarId }, query) {
  const url = `/v1/calendars/${calendarId}/managed-occurrences?${new URLSearchParams(query)}`;
  const { items, nextCursor } = await fetchBody(server, advisor, 'GET', url);
  return { dates: items.map(({ startDate }) => startDate), nextCursor };
}

test('upcoming occurrences start with the one in progress', async () => {
  const fixture = await createEventFixture(server, SERIES);

  const { dates } = await fetchPage(fixture, { period: 'upcoming' });

  assert.deepEqual(dates, ['2027-03-01', '2027-03-08']);
});

test('past occurrences are paged latest first', async () => {
  const fixture = await createEventFixture(server, SERIES);

  const firstPage = await fetchPage(fixture, { period: 'past', limit: 2 });
  const secondPage = await fetchPage(fixture, { period: 'past', cursor: firstPage.nextCursor });

  assert.deepEqual(firstPage.dates, ['2027-02-22', '2027-02-15']);
  assert.deepEqual(secondPage, { dates: ['2027-02-08'], nextCursor: null });
});

test('the list requires editEvents', async () => {
  const { member, calendarId } = await createEventFixture(server);

  const url = `/v1/calendars/${calendarId}/managed-occurrences`;
  const { statusCode } = await server.request(member, 'GET', url);

  assert.equal(statusCode, 403);
});
