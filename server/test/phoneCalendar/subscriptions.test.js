import assert from 'node:assert/strict';
import { test } from 'node:test';
import nodeIcal from 'node-ical';
import {
  createEventFixture,
  EVENT_FIELDS,
  fetchBody,
  GUEST,
  publishEvent,
} from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createSubscription(user, body) {
  const subscription = await fetchBody(server, user, 'POST', '/v1/me/subscriptions', body);
  return { ...subscription, path: new URL(subscription.url).pathname };
}

async function createFeedFixture(eventOverrides, calendarOverrides) {
  const fixture = await createEventFixture(server, eventOverrides, calendarOverrides);
  return { ...fixture, subscription: await createSubscription(fixture.member) };
}

const requestFeed = ({ path }, headers) => server.app.inject({ url: path, headers });
const fetchFeedText = ({ path }) => fetchBody(server, GUEST, 'GET', path);

/** Reads the feed with node-ical; the server writes it with ical.js. */
async function fetchFeedEvents(subscription) {
  const components = nodeIcal.sync.parseICS(await fetchFeedText(subscription));
  return Object.values(components).filter(({ type }) => type === 'VEVENT');
}

async function fetchFeedTitles(subscription) {
  return (await fetchFeedEvents(subscription)).map(({ summary }) => summary).sort();
}

function updateEvent({ advisor, event }, changes) {
  const body = { ...EVENT_FIELDS, baseVersion: event.version, ...changes };
  return fetchBody(server, advisor, 'PUT', `/v1/events/${event.id}`, body);
}

test('the feed is served as text/calendar without a bearer token', async () => {
  const { subscription } = await createFeedFixture();

  const { statusCode, headers } = await requestFeed(subscription);

  assert.deepEqual([statusCode, headers['content-type']], [200, 'text/calendar; charset=utf-8']);
});

test('a series is listed as UTC occurrences across the start of daylight saving', async () => {
  const { subscription } = await createFeedFixture({ rrule: 'FREQ=WEEKLY;COUNT=2' });

  const startLines = (await fetchFeedText(subscription)).match(/^DTSTART.*Z/gm);

  assert.deepEqual(startLines, ['DTSTART:20270313T140000Z', 'DTSTART:20270320T130000Z']);
});

test('an all-day August 14–16 event has dates and an exclusive DTEND', async () => {
  const { subscription } = await createFeedFixture({
    allDay: true,
    startDate: '2027-08-14',
    startTime: null,
    endDate: '2027-08-16',
    endTime: null,
  });

  assert.match(
    await fetchFeedText(subscription),
    /DTSTART;VALUE=DATE:20270814\r\nDTEND;VALUE=DATE:20270817\r\n/,
  );
});

test('another parser reads back commas, line breaks and emoji', async () => {
  const title = 'Pancakes, eggs; more 🥞';
  const description = `Bring:\n- a plate, a fork\n${'🥞é'.repeat(60)}`;
  const venue = { name: 'Hall; east door', address: '410 Alder St, Cedar Falls, IA' };
  const { subscription } = await createFeedFixture({ title, description, venue });

  const [event] = await fetchFeedEvents(subscription);

  assert.deepEqual(
    [event.summary, event.description, event.location],
    [title, description, 'Hall; east door, 410 Alder St, Cedar Falls, IA'],
  );
});

test('an itinerary without a venue of its own is located at the first one of its agenda', async () => {
  const { startDate, startTime, endDate, endTime } = EVENT_FIELDS;
  const venue = { name: 'Grand Hall', address: '12 Oak St' };
  const agendaSessions = [{ title: 'Check-in', startDate, startTime, endDate, endTime, venue }];
  const { subscription } = await createFeedFixture({ venue: null, agendaSessions });

  const [{ location }] = await fetchFeedEvents(subscription);

  assert.equal(location, 'Grand Hall, 12 Oak St');
});

test('no line is longer than 75 octets', async () => {
  const description = `${'a'.repeat(200)}${'🥞'.repeat(50)}`;
  const { subscription } = await createFeedFixture({ description });

  const lines = (await fetchFeedText(subscription)).split('\r\n');

  assert.equal(Math.max(...lines.map((line) => Buffer.byteLength(line))), 75);
});

test('line breaks in a calendar name or a description cannot start a property', async () => {
  const text = 'Hall\r\nX-INJECTED:1\rX-INJECTED:2\nX-INJECTED:3';
  const { member, calendarId } = await createFeedFixture({ description: text }, { name: text });

  const feedText = await fetchFeedText(await createSubscription(member, { calendarId }));

  assert.doesNotMatch(feedText, /^X-INJECTED/m);
});

test('a moved event keeps its UID and has a higher SEQUENCE', async () => {
  const fixture = await createFeedFixture();
  const [before] = await fetchFeedEvents(fixture.subscription);

  await updateEvent(fixture, { startDate: '2027-03-20', endDate: '2027-03-20' });

  const events = await fetchFeedEvents(fixture.subscription);
  assert.deepEqual(
    events.map(({ uid, sequence, start }) => [
      uid,
      sequence - before.sequence,
      start.toISOString(),
    ]),
    [[before.uid, 1, '2027-03-20T13:00:00.000Z']],
  );
});

for (const scope of ['this', 'following']) {
  test(`an edit with the scope "${scope}" keeps the date’s UID and raises its SEQUENCE`, async () => {
    const fixture = await createFeedFixture({ rrule: 'FREQ=WEEKLY;COUNT=2' });
    const { id: occurrenceId, startDate, endDate } = fixture.occurrences[1];

    await updateEvent(fixture, { scope, occurrenceId, startDate, endDate, title: 'Waffles' });

    const [, { uid, sequence, summary }] = await fetchFeedEvents(fixture.subscription);
    assert.deepEqual([uid, Number(sequence), summary], [occurrenceId, 2, 'Waffles']);
  });
}

test('a cancelled event says so in its title and has no STATUS', async () => {
  const { advisor, occurrence, subscription } = await createFeedFixture();

  await fetchBody(server, advisor, 'POST', `/v1/occurrences/${occurrence.id}/cancel`, {
    baseVersion: occurrence.version,
  });

  assert.deepEqual(await fetchFeedTitles(subscription), ['Cancelled: Pancake Breakfast']);
  assert.doesNotMatch(await fetchFeedText(subscription), /^STATUS/m);
});

test('an unchanged feed answers its ETag with 304 an hour later', async () => {
  const { subscription } = await createFeedFixture();
  const { etag } = (await requestFeed(subscription)).headers;
  server.clock.setTime('2027-03-01T19:00:00Z');

  assert.equal((await requestFeed(subscription, { 'if-none-match': etag })).statusCode, 304);
});

test('an edit changes the ETag', async () => {
  const fixture = await createFeedFixture();
  const { etag } = (await requestFeed(fixture.subscription)).headers;

  await updateEvent(fixture, { title: 'Waffle Breakfast' });

  const { statusCode } = await requestFeed(fixture.subscription, { 'if-none-match': etag });
  assert.equal(statusCode, 200);
});

test('the feed of all calendars follows the user’s current follows', async () => {
  const { member, calendarId, subscription } = await createFeedFixture();
  const other = await createEventFixture(server, { title: 'Car Wash' });

  await fetchBody(server, member, 'PUT', `/v1/me/follows/${other.calendarId}`);
  await fetchBody(server, member, 'DELETE', `/v1/me/follows/${calendarId}`);

  assert.deepEqual(await fetchFeedTitles(subscription), ['Car Wash']);
});

test('the feed of one calendar leaves out the followed ones', async () => {
  const { member } = await createEventFixture(server);
  const { calendarId } = await createEventFixture(server, { title: 'Car Wash' });

  const subscription = await createSubscription(member, { calendarId });

  assert.deepEqual(await fetchFeedTitles(subscription), ['Car Wash']);
});

test('a removed member’s feed loses the members-only events', async () => {
  const fixture = await createFeedFixture();
  await publishEvent(server, fixture, { title: 'Pool Party', visibility: 'members' });
  assert.deepEqual(await fetchFeedTitles(fixture.subscription), [
    'Pancake Breakfast',
    'Pool Party',
  ]);

  await server.pool.query("update memberships set status = 'removed' where user_id = $1", [
    fixture.member.id,
  ]);

  assert.deepEqual(await fetchFeedTitles(fixture.subscription), ['Pancake Breakfast']);
});

test('a deleted account’s feed responds 404', async () => {
  const { member, subscription } = await createFeedFixture();

  await server.pool.query('update users set deleted_at = now() where id = $1', [member.id]);

  assert.equal((await requestFeed(subscription)).statusCode, 404);
});

test('a user gets the same url again, and another user a different one', async () => {
  const { advisor, member, subscription } = await createFeedFixture();

  assert.equal((await createSubscription(member, {})).url, subscription.url);
  assert.notEqual((await createSubscription(advisor, {})).url, subscription.url);
});

test('a revoked url responds 404, also after subscribing again', async () => {
  const { member, subscription } = await createFeedFixture();

  await fetchBody(server, member, 'DELETE', `/v1/me/subscriptions/${subscription.id}`);
  await createSubscription(member);

  assert.equal((await requestFeed(subscription)).statusCode, 404);
});

test('a user cannot revoke the subscription of another', async () => {
  const { advisor, subscription } = await createFeedFixture();

  const url = `/v1/me/subscriptions/${subscription.id}`;

  assert.equal((await server.request(advisor, 'DELETE', url)).statusCode, 404);
});

test('the list holds the caller’s own subscriptions, without their tokens', async () => {
  const { advisor, member, subscription } = await createFeedFixture();
  await createSubscription(advisor);

  const { items } = await fetchBody(server, member, 'GET', '/v1/me/subscriptions');

  assert.deepEqual(items, [{ id: subscription.id, calendarId: null }]);
});

test('subscribing to an unknown calendar responds 404', async () => {
  const { member } = await createEventFixture(server);

  const body = { calendarId: crypto.randomUUID() };

  assert.equal(
    (await server.request(member, 'POST', '/v1/me/subscriptions', body)).statusCode,
    404,
  );
});
