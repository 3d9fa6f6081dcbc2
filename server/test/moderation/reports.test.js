import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEditor, TUESDAY_SERIES } from '../support/eventEdits.js';
import {
  createCalendarFixture,
  createEventFixture,
  EVENT_FIELDS,
  fetchBody,
  GUEST,
  listOccurrences,
  publishEvent,
} from '../support/fixtures.js';
import { listNotifications, listTitles } from '../support/notificationFixtures.js';
import { createAdmin } from '../support/officeFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const admin = await createAdmin(server);

function reportEvent(user, occurrence, fields = { category: 'privacy' }) {
  return server.request(user, 'POST', `/v1/occurrences/${occurrence.id}/reports`, fields);
}

async function listQueueItems(listName) {
  return (await fetchBody(server, admin, 'GET', `/v1/admin/${listName}?limit=200`)).items;
}

async function listReports(targetId) {
  return (await listQueueItems('reports')).filter((report) => report.targetId === targetId);
}

async function isQueued(listName, id) {
  return (await listQueueItems(listName)).some((item) => item.id === id);
}

function sendTakedown(method, targetType, targetId) {
  return server.request(admin, method, `/v1/admin/takedowns/${targetType}/${targetId}`);
}

async function createSplitSeriesFixture(calendarOverrides) {
  const fixture = await createEventFixture(server, TUESDAY_SERIES, calendarOverrides);
  const changes = { startTime: '09:00' };
  await createEditor(server, fixture).saveEdit(fixture.occurrences[2], 'following', changes);
  return fixture;
}

test('a report keeps the text that was reported after the event is edited', async () => {
  const { advisor, member, event, occurrence } = await createEventFixture(server, {
    description: 'Sam is home alone until 6.',
  });
  await reportEvent(member, occurrence);

  const changes = { ...EVENT_FIELDS, description: '', baseVersion: 1 };
  await fetchBody(server, advisor, 'PUT', `/v1/events/${event.id}`, changes);

  assert.equal((await listReports(event.id))[0].content, 'Sam is home alone until 6.');
});

test('a report stays in the queue after its event is deleted', async () => {
  const { advisor, member, event, occurrence } = await createEventFixture(server);
  await reportEvent(member, occurrence);

  await fetchBody(server, advisor, 'DELETE', `/v1/events/${event.id}?baseVersion=1`);

  assert.equal((await listReports(event.id))[0].isTargetDeleted, true);
});

test('a report follows its date when the series is split', async () => {
  const fixture = await createEventFixture(server, TUESDAY_SERIES);
  const occurrence = fixture.occurrences[2];
  await reportEvent(fixture.member, occurrence);
  const editor = createEditor(server, fixture);

  await editor.saveEdit(occurrence, 'following', { title: 'Renamed' });

  const { eventId } = await editor.reloadOccurrence(occurrence);
  assert.notEqual(eventId, fixture.event.id);
  assert.equal((await listReports(eventId)).length, 1);
});

test('reporting an event twice leaves one report, with the later category', async () => {
  const { member, event, occurrence } = await createEventFixture(server);
  await reportEvent(member, occurrence, { category: 'spam', note: 'Not ours.' });

  await reportEvent(member, occurrence, { category: 'safety' });

  const reports = (await listReports(event.id)).map(({ category, note }) => ({ category, note }));
  assert.deepEqual(reports, [{ category: 'safety', note: 'Not ours.' }]);
});

test('the report of a members-only event gives the admin no link to it', async () => {
  const { member, event, occurrence } = await createEventFixture(server, { visibility: 'members' });

  await reportEvent(member, occurrence);

  assert.equal((await listReports(event.id))[0].occurrenceId, null);
});

test('a 21st open report is refused', async () => {
  const fixture = await createEventFixture(server);
  for (let count = 0; count < 20; count += 1) {
    await reportEvent(fixture.member, (await publishEvent(server, fixture)).occurrence);
  }

  const { body } = await reportEvent(fixture.member, fixture.occurrence);

  assert.equal(body.code, 'REPORT_LIMIT_REACHED');
});

test('a dismissed report leaves the queue and its event stays visible', async () => {
  const { member, event, occurrence } = await createEventFixture(server);
  await reportEvent(member, occurrence);
  const [report] = await listReports(event.id);

  await fetchBody(server, admin, 'POST', `/v1/admin/reports/${report.id}/dismiss`);

  assert.deepEqual(await listReports(event.id), []);
  assert.equal((await server.request(GUEST, 'GET', `/v1/events/${event.id}`)).statusCode, 200);
});

test('an admin is notified of a report once, without its text', async () => {
  const newAdmin = await createAdmin(server);
  const { member, occurrence } = await createEventFixture(server);

  await reportEvent(member, occurrence, { category: 'privacy', note: 'It names my son.' });
  await reportEvent(member, occurrence);

  const notifications = await listNotifications(server, newAdmin);
  assert.deepEqual(
    notifications.map(({ title, body, path }) => ({ title, body, path })),
    [{ title: 'New report', body: 'An event is waiting for review.', path: '/admin' }],
  );
});

for (const [description, isDismissed, runTime, expectedCount] of [
  ['keeps a closed report for 90 days', true, '2027-05-30T18:00:00Z', 1],
  ['deletes a closed report after 90 days', true, '2027-05-30T18:00:01Z', 0],
  ['keeps an open report of any age', false, '2028-03-01T18:00:00Z', 1],
]) {
  test(`pruneReports ${description}`, async () => {
    const { member, event, occurrence } = await createEventFixture(server);
    await reportEvent(member, occurrence);
    const [{ id }] = await listReports(event.id);
    if (isDismissed) await fetchBody(server, admin, 'POST', `/v1/admin/reports/${id}/dismiss`);
    server.clock.setTime(runTime);

    await server.runJob('pruneReports');

    const { rowCount } = await server.pool.query('select from reports where id = $1', [id]);
    assert.equal(rowCount, expectedCount);
  });
}

for (const [targetType, expected] of [
  ['calendar', 'Tallgrass Chapter was taken down'],
  ['event', 'Pancake Breakfast was taken down'],
]) {
  test(`an advisor is notified once of the takedown of their ${targetType}`, async () => {
    const { calendarId, advisor, event } = await createEventFixture(server);
    const targetId = targetType === 'event' ? event.id : calendarId;

    await sendTakedown('PUT', targetType, targetId);
    await sendTakedown('PUT', targetType, targetId);

    assert.deepEqual(await listTitles(server, advisor), [expected]);
  });
}

test('a takedown hides an event even from its advisor', async () => {
  const { advisor, event } = await createEventFixture(server);

  await sendTakedown('PUT', 'event', event.id);

  assert.deepEqual(await listOccurrences(server, advisor), []);
});

test('a takedown hides every part of a split series', async () => {
  const { member, event } = await createSplitSeriesFixture();

  await sendTakedown('PUT', 'event', event.id);

  assert.deepEqual(await listOccurrences(server, member), []);
});

test('a split series is listed as one takedown, which restores every part', async () => {
  const { member, event } = await createSplitSeriesFixture({ name: 'Split Rock Chapter' });
  await sendTakedown('PUT', 'event', event.id);
  const takedowns = (await listQueueItems('takedowns')).filter(
    ({ calendarName }) => calendarName === 'Split Rock Chapter',
  );
  assert.equal(takedowns.length, 1);

  await sendTakedown('DELETE', 'event', takedowns[0].id);

  assert.equal((await listOccurrences(server, member)).length, 4);
});

test('a takedown closes every report of its target', async () => {
  const { calendarId, advisor, member } = await createCalendarFixture(server);
  for (const user of [advisor, member]) {
    const url = `/v1/calendars/${calendarId}/reports`;
    await fetchBody(server, user, 'POST', url, { category: 'spam' });
  }

  await sendTakedown('PUT', 'calendar', calendarId);

  assert.deepEqual(await listReports(calendarId), []);
  assert.equal(await isQueued('takedowns', calendarId), true);
});

test('a takedown hides a calendar and its events', async () => {
  const { calendarId, member } = await createEventFixture(server);

  await sendTakedown('PUT', 'calendar', calendarId);

  assert.equal(
    (await server.request(member, 'GET', `/v1/calendars/${calendarId}`)).statusCode,
    404,
  );
  assert.deepEqual(await listOccurrences(server, member), []);
});

for (const targetType of ['calendar', 'event']) {
  test(`undoing the takedown of the ${targetType} returns its event to the feed`, async () => {
    const { calendarId, member, event } = await createEventFixture(server);
    const targetId = targetType === 'event' ? event.id : calendarId;
    await sendTakedown('PUT', targetType, targetId);

    await sendTakedown('DELETE', targetType, targetId);

    assert.equal((await listOccurrences(server, member)).length, 1);
    assert.equal(await isQueued('takedowns', targetId), false);
  });
}

test('a takedown of an unknown id responds 404', async () => {
  assert.equal((await sendTakedown('PUT', 'event', crypto.randomUUID())).statusCode, 404);
});
