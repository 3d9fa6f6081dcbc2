import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEventFixture, createUser, fetchBody } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const putReminder = (user, { id }, offsets) =>
  server.request(user, 'PUT', `/v1/me/reminders/${id}`, { offsets });

function fetchSavedPage(user, query = {}) {
  return fetchBody(server, user, 'GET', `/v1/me/saved-occurrences?${new URLSearchParams(query)}`);
}

async function listSavedOffsets(user) {
  const { items } = await fetchSavedPage(user);
  return items.map(({ startDate, reminderOffsets }) => [startDate, reminderOffsets]);
}

test('offsets are stored once each, longest first', async () => {
  const { member, occurrence } = await createEventFixture(server);

  await putReminder(member, occurrence, [0, 10_080, 0]);

  assert.deepEqual(await listSavedOffsets(member), [['2027-03-13', [10_080, 0]]]);
});

test('an empty list replaces the earlier offsets', async () => {
  const { member, occurrence } = await createEventFixture(server);
  await putReminder(member, occurrence, [60]);

  await putReminder(member, occurrence, []);

  assert.deepEqual(await listSavedOffsets(member), [['2027-03-13', []]]);
});

test('DELETE removes the reminder', async () => {
  const { member, occurrence } = await createEventFixture(server);
  await putReminder(member, occurrence, [60]);

  await fetchBody(server, member, 'DELETE', `/v1/me/reminders/${occurrence.id}`);

  assert.deepEqual(await listSavedOffsets(member), []);
});

for (const offsets of [[-1], [10_081], [1.5], [1, 2, 3, 4], null]) {
  test(`the offsets ${JSON.stringify(offsets)} respond 400`, async () => {
    const { member, occurrence } = await createEventFixture(server);

    assert.equal((await putReminder(member, occurrence, offsets)).statusCode, 400);
  });
}

test('a reminder on a hidden occurrence responds 404', async () => {
  const { occurrence } = await createEventFixture(server, { visibility: 'members' });

  assert.equal((await putReminder(await createUser(server), occurrence, [60])).statusCode, 404);
});

test('a user does not see the offsets of another', async () => {
  const { advisor, member, occurrence } = await createEventFixture(server);
  await putReminder(member, occurrence, [60]);

  await fetchBody(server, advisor, 'PUT', `/v1/me/bookmarks/${occurrence.id}`);

  assert.deepEqual(await listSavedOffsets(advisor), [['2027-03-13', null]]);
});

test('the saved list holds an answered occurrence a year ahead', async () => {
  const { member, occurrences } = await createEventFixture(server, { rrule: 'FREQ=YEARLY' });

  const url = `/v1/occurrences/${occurrences[1].id}/rsvps/${member.id}`;
  await fetchBody(server, member, 'PUT', url, { answer: 'maybe', guestCount: 0 });

  assert.deepEqual(await listSavedOffsets(member), [['2028-03-13', null]]);
});

test('the saved list holds an occurrence that a dependent answered', async () => {
  const { advisor, member, occurrence } = await createEventFixture(server);
  const url = `/v1/occurrences/${occurrence.id}/rsvps/${member.id}`;
  await fetchBody(server, member, 'PUT', url, { answer: 'going', guestCount: 0 });

  await server.pool.query('insert into guardianships (guardian_id, dependent_id) values ($1, $2)', [
    advisor.id,
    member.id,
  ]);

  assert.deepEqual(await listSavedOffsets(advisor), [['2027-03-13', null]]);
});

test('a removed member’s saved list loses the members-only occurrences', async () => {
  const { member, occurrence } = await createEventFixture(server, { visibility: 'members' });
  await putReminder(member, occurrence, [60]);

  await server.pool.query("update memberships set status = 'removed' where user_id = $1", [
    member.id,
  ]);

  assert.deepEqual(await listSavedOffsets(member), []);
});

test('the saved list leaves out past occurrences', async () => {
  const { member, occurrence } = await createEventFixture(server);
  await putReminder(member, occurrence, [60]);

  server.clock.setTime('2027-03-15T18:00:00Z');

  assert.deepEqual(await listSavedOffsets(member), []);
});

test('the saved list continues at nextCursor', async () => {
  const { member, occurrences } = await createEventFixture(server, { rrule: 'FREQ=DAILY;COUNT=2' });
  for (const occurrence of occurrences) await putReminder(member, occurrence, [60]);

  const { nextCursor } = await fetchSavedPage(member, { limit: 1 });
  const lastPage = await fetchSavedPage(member, { limit: 1, cursor: nextCursor });

  assert.deepEqual([lastPage.items[0].startDate, lastPage.nextCursor], ['2027-03-14', null]);
});
