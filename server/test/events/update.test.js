import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createEventFixture,
  fetchBody,
  getOccurrence,
  listOccurrences,
} from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const TUESDAY_SERIES = {
  startDate: '2027-03-02',
  endDate: '2027-03-02',
  rrule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=3',
};

function putEvent({ advisor, event }, changes) {
  const body = { ...event, baseVersion: event.version, ...changes };
  return server.request(advisor, 'PUT', `/v1/events/${event.id}`, body);
}

test('a one-off event keeps its occurrence id when it moves to another month', async () => {
  const fixture = await createEventFixture(server);

  await putEvent(fixture, { startDate: '2027-06-05', endDate: '2027-06-05' });

  const occurrences = await listOccurrences(server, fixture.member);
  assert.deepEqual(
    occurrences.map(({ id, startDate }) => [id, startDate]),
    [[fixture.occurrence.id, '2027-06-05']],
  );
});

test('a stale baseVersion responds 409 with the stored event', async () => {
  const fixture = await createEventFixture(server);
  await putEvent(fixture, { title: 'First save' });

  const { statusCode, body } = await putEvent(fixture, { title: 'Second save' });

  assert.deepEqual([statusCode, body.details.title, body.details.version], [409, 'First save', 2]);
});

test('of 20 simultaneous saves on one baseVersion, one succeeds', async () => {
  const fixture = await createEventFixture(server);

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => putEvent(fixture, { title: `Save ${index}` })),
  );

  const statusCodes = responses.map(({ statusCode }) => statusCode).sort();
  assert.deepEqual(statusCodes, [200, ...Array(19).fill(409)]);
});

test('an omitted visibility keeps the stored one', async () => {
  const fixture = await createEventFixture(server, { visibility: 'members' });

  const { body } = await putEvent(fixture, { visibility: undefined });

  assert.equal(body.visibility, 'members');
});

test('moving Tuesdays to Wednesdays keeps the occurrence ids', async () => {
  const fixture = await createEventFixture(server, TUESDAY_SERIES);

  await putEvent(fixture, { rrule: 'FREQ=WEEKLY;BYDAY=WE;COUNT=3' });

  const moved = await Promise.all(
    fixture.occurrences.map(({ id }) => getOccurrence(server, fixture.member, id)),
  );
  assert.deepEqual(
    moved.map(({ startDate }) => startDate),
    ['2027-03-03', '2027-03-10', '2027-03-17'],
  );
});

test('past dates keep their times when a series changes', async () => {
  const fixture = await createEventFixture(server, TUESDAY_SERIES);
  server.clock.setTime('2027-03-05T00:00:00Z');

  await putEvent(fixture, { startTime: '09:00' });

  const occurrences = await listOccurrences(server, fixture.member, { fromDate: '2027-03-01' });
  assert.deepEqual(
    occurrences.map(({ startTime }) => startTime),
    ['08:00', '09:00', '09:00'],
  );
});

test('a cancelled date stays cancelled when the series changes its time', async () => {
  const fixture = await createEventFixture(server, TUESDAY_SERIES);
  const cancelUrl = `/v1/occurrences/${fixture.occurrence.id}/cancel`;
  await fetchBody(server, fixture.advisor, 'POST', cancelUrl, { baseVersion: 1 });

  await putEvent(fixture, { baseVersion: 2, startTime: '08:30' });

  const { status, startTime } = await getOccurrence(server, fixture.member, fixture.occurrence.id);
  assert.deepEqual([status, startTime], ['cancelled', '08:30']);
});

test('a shortened series cancels its bookmarked dates and deletes the others', async () => {
  const fixture = await createEventFixture(server, TUESDAY_SERIES);
  await fetchBody(server, fixture.member, 'PUT', `/v1/me/bookmarks/${fixture.occurrences[2].id}`);

  await putEvent(fixture, { rrule: 'FREQ=WEEKLY;COUNT=1' });

  const occurrences = await listOccurrences(server, fixture.member);
  assert.deepEqual(
    occurrences.map(({ startDate, status }) => `${startDate} ${status}`),
    ['2027-03-02 scheduled', '2027-03-16 cancelled'],
  );
});
