import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEventFixture, fetchBody, getOccurrence } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const sendBookmark = (user, method, { id }) =>
  fetchBody(server, user, method, `/v1/me/bookmarks/${id}`);

async function listBookmarkDates(user) {
  const { items } = await fetchBody(server, user, 'GET', '/v1/me/bookmarks');
  return items.map(({ startDate }) => startDate);
}

test('bookmarks are listed soonest first', async () => {
  const { member, occurrences } = await createEventFixture(server, { rrule: 'FREQ=DAILY;COUNT=3' });

  await sendBookmark(member, 'PUT', occurrences[2]);
  await sendBookmark(member, 'PUT', occurrences[0]);

  assert.deepEqual(await listBookmarkDates(member), ['2027-03-13', '2027-03-15']);
});

test('DELETE removes a bookmark', async () => {
  const { member, occurrence } = await createEventFixture(server);
  await sendBookmark(member, 'PUT', occurrence);

  await sendBookmark(member, 'DELETE', occurrence);

  assert.deepEqual(await listBookmarkDates(member), []);
});

test('isBookmarked is true only for the user who saved the occurrence', async () => {
  const { advisor, member, occurrence } = await createEventFixture(server);

  await sendBookmark(member, 'PUT', occurrence);

  assert.equal((await getOccurrence(server, member, occurrence.id)).isBookmarked, true);
  assert.equal((await getOccurrence(server, advisor, occurrence.id)).isBookmarked, false);
});
