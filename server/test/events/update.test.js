import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEditor, putEvent } from '../support/eventEdits.js';
import {
  createCalendarFixture,
  createEventFixture,
  createUser,
  EVENT_FIELDS,
  fetchBody,
  listOccurrences,
  publishEvent,
} from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const OPENING = { title: 'Opening', startDate: '2027-03-12', startTime: '19:00', endTime: '21:00' };
const BRUNCH = { title: 'Brunch', startDate: '2027-03-14', startTime: '10:00', endTime: '12:00' };

test('a one-off event keeps its occurrence id when it moves to another month', async () => {
  const fixture = await createEventFixture(server);

  await putEvent(server, fixture, { startDate: '2027-06-05', endDate: '2027-06-05' });

  const occurrences = await listOccurrences(server, fixture.member);
  assert.deepEqual(
    occurrences.map(({ id, startDate }) => [id, startDate]),
    [[fixture.occurrence.id, '2027-06-05']],
  );
});

test('a stale baseVersion responds 409 with the stored event', async () => {
  const fixture = await createEventFixture(server);
  await putEvent(server, fixture, { title: 'First save' });

  const { statusCode, body } = await putEvent(server, fixture, { title: 'Second save' });

  assert.deepEqual([statusCode, body.details.title, body.details.version], [409, 'First save', 2]);
});

test('of 20 simultaneous saves on one baseVersion, one succeeds', async () => {
  const fixture = await createEventFixture(server);

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => putEvent(server, fixture, { title: `Save ${index}` })),
  );

  const statusCodes = responses.map(({ statusCode }) => statusCode).sort();
  assert.deepEqual(statusCodes, [200, ...Array(19).fill(409)]);
});

test('an omitted visibility keeps the stored one', async () => {
  const fixture = await createEventFixture(server, { visibility: 'members' });

  const { body } = await putEvent(server, fixture, { visibility: undefined });

  assert.equal(body.visibility, 'members');
});

test('simultaneous creations with one idempotencyKey make one event', async () => {
  const fixture = await createCalendarFixture(server);
  const idempotencyKey = crypto.randomUUID();

  await Promise.all([1, 2, 3].map(() => publishEvent(server, fixture, { idempotencyKey })));

  assert.equal((await listOccurrences(server, fixture.member)).length, 1);
});

test('a repeated update returns the first response', async () => {
  const fixture = await createEventFixture(server);
  const changes = { title: 'Brunch', idempotencyKey: crypto.randomUUID() };
  await putEvent(server, fixture, changes);

  const { statusCode, body } = await putEvent(server, fixture, changes);

  assert.deepEqual([statusCode, body.version], [200, 2]);
});

test('an idempotencyKey reused with other fields responds 409 with its event', async () => {
  const idempotencyKey = crypto.randomUUID();
  const { advisor, calendarId, event } = await createEventFixture(server, { idempotencyKey });

  const fields = { ...EVENT_FIELDS, title: 'Brunch', idempotencyKey };
  const { body } = await server.request(
    advisor,
    'POST',
    `/v1/calendars/${calendarId}/events`,
    fields,
  );

  assert.deepEqual([body.code, body.details.id], ['ALREADY_PUBLISHED', event.id]);
});

test('a merge preview combines the draft with the stored event and names its editor', async () => {
  const fixture = await createEventFixture(server);
  const { advisor, event } = fixture;
  await putEvent(server, fixture, { startTime: '09:00' });

  const url = `/v1/events/${event.id}/merge-previews`;
  const request = { base: event, draft: { ...event, title: 'Brunch' } };
  const { fields, editorName } = await fetchBody(server, advisor, 'POST', url, request);

  assert.deepEqual(
    [fields.title, fields.startTime, editorName],
    ['Brunch', '09:00', 'Ada Albright'],
  );
});

test('deleting the only date deletes the event', async () => {
  const fixture = await createEventFixture(server);

  await createEditor(server, fixture).deleteDates(fixture.occurrence, 'this');

  const response = await server.request(fixture.advisor, 'GET', `/v1/events/${fixture.event.id}`);
  assert.equal(response.statusCode, 404);
});

test('a deletion with a stale baseVersion responds 409', async () => {
  const fixture = await createEventFixture(server);
  await putEvent(server, fixture, { title: 'Brunch' });

  const url = `/v1/events/${fixture.event.id}?baseVersion=1`;
  const { statusCode } = await server.request(fixture.advisor, 'DELETE', url);

  assert.equal(statusCode, 409);
});

test('a member without editEvents cannot delete an event', async () => {
  const { member, event } = await createEventFixture(server);

  const response = await server.request(member, 'DELETE', `/v1/events/${event.id}?baseVersion=1`);

  assert.equal(response.statusCode, 403);
});

test('an itinerary takes its start and end from its sessions', async () => {
  const { occurrence } = await createEventFixture(server, { agendaSessions: [BRUNCH, OPENING] });

  const { startDate, startTime, endDate, endTime } = occurrence;
  assert.deepEqual(
    [startDate, startTime, endDate, endTime],
    ['2027-03-12', '19:00', '2027-03-14', '12:00'],
  );
});

test('sessions are sorted and resolved across a daylight saving change', async () => {
  const { occurrence } = await createEventFixture(server, { agendaSessions: [BRUNCH, OPENING] });

  assert.deepEqual(
    occurrence.agendaSessions.map(({ startsAt }) => startsAt),
    ['2027-03-13T01:00:00.000Z', '2027-03-14T15:00:00.000Z'],
  );
});

const IDENTIFIED_SESSION = { ...OPENING, id: crypto.randomUUID() };

for (const [name, fields, code] of [
  ['a rule', { agendaSessions: [OPENING], rrule: 'FREQ=WEEKLY' }, 'ITINERARY_CANNOT_REPEAT'],
  [
    'a reversed session',
    { agendaSessions: [{ ...OPENING, endTime: '18:00' }] },
    'SESSION_END_BEFORE_START',
  ],
  ['a repeated id', { agendaSessions: Array(2).fill(IDENTIFIED_SESSION) }, 'DUPLICATE_SESSION_ID'],
  ['101 sessions', { agendaSessions: Array(101).fill(OPENING) }, 'VALIDATION_FAILED'],
]) {
  test(`an itinerary with ${name} responds 400 ${code}`, async () => {
    const { statusCode, body } = await putEvent(server, await createEventFixture(server), fields);

    assert.deepEqual([statusCode, body.code], [400, code]);
  });
}

test('venue suggestions list the venues of events and sessions, most used first', async () => {
  const hall = { name: 'Hall', address: '410 Alder St' };
  const park = { name: 'City Park', address: '' };
  const fixture = await createEventFixture(server, { venue: hall });
  await publishEvent(server, fixture, {
    venue: hall,
    agendaSessions: [{ ...BRUNCH, venue: park }],
  });

  const url = `/v1/calendars/${fixture.calendarId}/venues`;
  const { items } = await fetchBody(server, fixture.member, 'GET', url);

  assert.deepEqual(items, [hall, park]);
});

test('venue suggestions are refused to a non-member', async () => {
  const { calendarId } = await createCalendarFixture(server);

  const url = `/v1/calendars/${calendarId}/venues`;
  const { statusCode } = await server.request(await createUser(server), 'GET', url);

  assert.equal(statusCode, 403);
});

test('a cancelled date stays cancelled when its series is shortened and extended again', async () => {
  const fixture = await createEventFixture(server, { rrule: 'FREQ=WEEKLY;COUNT=2' });
  const cancelUrl = `/v1/occurrences/${fixture.occurrences[1].id}/cancel`;
  await fetchBody(server, fixture.advisor, 'POST', cancelUrl, { baseVersion: 1 });

  await putEvent(server, fixture, { baseVersion: 2, rrule: 'FREQ=WEEKLY;COUNT=1' });
  await putEvent(server, fixture, { baseVersion: 3, rrule: 'FREQ=WEEKLY;COUNT=3' });

  const occurrences = await listOccurrences(server, fixture.member);
  assert.deepEqual(
    occurrences.map(({ status }) => status),
    ['scheduled', 'cancelled', 'scheduled'],
  );
});
