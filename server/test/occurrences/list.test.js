import assert from 'node:assert/strict';
import { test } from 'node:test';
import { occurrencePageSchema } from '../../src/modules/occurrences/schemas.js';
import { putEvent } from '../support/eventEdits.js';
import {
  createEventFixture,
  createUser,
  fetchBody,
  getErrorResult,
  getOccurrence,
  GUEST,
  listOccurrences,
  publishEvent,
} from '../support/fixtures.js';
import { uploadPoster } from '../support/posters.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function listTitles(user, query) {
  return (await listOccurrences(server, user, query)).map(({ title }) => title);
}

test('the default list holds only followed calendars', async () => {
  const { member } = await createEventFixture(server, { title: 'Followed' });
  await createEventFixture(server, { title: 'Not followed' });

  assert.deepEqual(await listTitles(member), ['Followed']);
});

test('a user who follows nothing gets an empty list', async () => {
  await createEventFixture(server);

  assert.deepEqual(await listTitles(await createUser(server)), []);
});

test('pages of simultaneous occurrences neither repeat nor skip one', async () => {
  const first = await createEventFixture(server, { rrule: 'FREQ=DAILY;COUNT=3' });
  const second = await createEventFixture(server, { rrule: 'FREQ=DAILY;COUNT=3' });
  const url = `/v1/occurrences?calendarIds=${first.calendarId},${second.calendarId}&limit=3`;

  const firstPage = await fetchBody(server, GUEST, 'GET', url);
  const lastPage = await fetchBody(server, GUEST, 'GET', `${url}&cursor=${firstPage.nextCursor}`);

  const ids = new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id));
  assert.deepEqual([ids.size, lastPage.nextCursor], [6, null]);
});

test('a repeated calendar id lists its occurrences once', async () => {
  const { calendarId } = await createEventFixture(server);
  const url = `/v1/occurrences?calendarIds=${calendarId}&calendarIds=${calendarId}`;

  assert.equal((await fetchBody(server, GUEST, 'GET', url)).items.length, 1);
});

test('a date range includes a multi-day event that overlaps it', async () => {
  const { member } = await createEventFixture(server, { title: 'Camp', endDate: '2027-03-20' });

  const titles = await listTitles(member, { fromDate: '2027-03-20', toDate: '2027-03-25' });

  assert.deepEqual(titles, ['Camp']);
});

test('a date range selects by local date, not by UTC date', async () => {
  const { member } = await createEventFixture(server, {
    title: 'Late',
    startTime: '22:00',
    endTime: '23:00',
  });

  assert.deepEqual(await listTitles(member, { fromDate: '2027-03-13', toDate: '2027-03-13' }), [
    'Late',
  ]);
  assert.deepEqual(await listTitles(member, { fromDate: '2027-03-14' }), []);
});

test('type filters the list', async () => {
  const fixture = await createEventFixture(server);
  await publishEvent(server, fixture, { title: 'Cleanup', type: 'service' });

  assert.deepEqual(await listTitles(fixture.member, { type: 'service' }), ['Cleanup']);
});

test('search matches every word across title and venue', async () => {
  const fixture = await createEventFixture(server, { title: 'Bowling' });
  await publishEvent(server, fixture, { title: 'Bowling Night', venue: { name: 'Maple Lanes' } });

  assert.deepEqual(await listTitles(fixture.member, { search: 'maple  BOWL' }), ['Bowling Night']);
});

test('search treats % as text', async () => {
  const fixture = await createEventFixture(server);
  await publishEvent(server, fixture, { title: '50% off' });

  assert.deepEqual(await listTitles(fixture.member, { search: '%' }), ['50% off']);
});

for (const [search, title] of [
  ['mothers day cafe', 'Mother’s Day Café'],
  ['Mother’s CAFÉ', "Mother's Day Cafe"],
  ['St. Patrick', 'St Patrick Parade'],
]) {
  test(`search "${search}" matches "${title}"`, async () => {
    const fixture = await createEventFixture(server);
    await publishEvent(server, fixture, { title });

    assert.deepEqual(await listTitles(fixture.member, { search }), [title]);
  });
}

test('search finds a match in each calendar', async () => {
  const first = await createEventFixture(server, { title: 'Bowling', startTime: '08:00' });
  const second = await createEventFixture(server, { title: 'Bowling Night', startTime: '09:00' });
  const query = { calendarIds: [first.calendarId, second.calendarId], search: 'bowling' };

  assert.deepEqual(await listTitles(GUEST, query), ['Bowling', 'Bowling Night']);
});

test('the dates of two series alternate in start order', async () => {
  const rrule = 'FREQ=DAILY;COUNT=2';
  const fixture = await createEventFixture(server, { title: 'Late', startTime: '10:00', rrule });
  await publishEvent(server, fixture, { title: 'Early', rrule });

  assert.deepEqual(await listTitles(fixture.member), ['Early', 'Late', 'Early', 'Late']);
});

test('hidden occurrences do not shorten a page', async () => {
  const hiddenSeries = { visibility: 'members', rrule: 'FREQ=DAILY;COUNT=5' };
  const fixture = await createEventFixture(server, hiddenSeries);
  const dates = { startDate: '2027-03-20', endDate: '2027-03-20' };
  await publishEvent(server, fixture, { title: 'Car Wash', ...dates });
  const query = { calendarIds: fixture.calendarId, limit: 1 };

  assert.deepEqual(await listTitles(GUEST, query), ['Car Wash']);
});

test('a malformed cursor responds 400', async () => {
  const response = await server.request(GUEST, 'GET', '/v1/occurrences?cursor=abc');

  assert.deepEqual(getErrorResult(response), [400, 'INVALID_CURSOR']);
});

// PostgreSQL serializes a page, so no response schema checks it at run time.
test('a page has exactly the fields and formats of its schema', async () => {
  const title = 'A "quoted" \\ title 🥞';
  const fixture = await createEventFixture(server, { title });
  const { calendarId, advisor, member, occurrence } = fixture;
  const venue = { name: 'Masonic Center', address: '410 Alder St, Cedar Falls, IA' };
  const { posterUrl } = await uploadPoster(server, advisor, calendarId);
  await putEvent(server, fixture, { startTime: '09:00', venue, posterUrl });
  const rsvpUrl = `/v1/occurrences/${occurrence.id}/rsvps/${member.id}`;
  await fetchBody(server, member, 'PUT', rsvpUrl, { answer: 'going' });
  const session = { title: 'Lunch', startDate: '2027-03-20', startTime: '12:00', endTime: '13:00' };
  await publishEvent(server, fixture, { agendaSessions: [{ ...session, venue }] });

  const page = await fetchBody(server, member, 'GET', '/v1/occurrences');

  assert.deepEqual(page, occurrencePageSchema.parse(page));
  assert.equal(page.items[0].title, title);
  assert.equal(page.items[0].rescheduledFrom, '2027-03-13T14:00:00.000Z');
});

test('an occurrence read by its id equals its item in a page', async () => {
  const { member, occurrence } = await createEventFixture(server, { rrule: 'FREQ=DAILY;COUNT=2' });
  const rsvpUrl = `/v1/occurrences/${occurrence.id}/rsvps/${member.id}`;
  await fetchBody(server, member, 'PUT', rsvpUrl, { answer: 'going' });
  await fetchBody(server, member, 'PUT', `/v1/me/bookmarks/${occurrence.id}`);
  const items = await listOccurrences(server, member);

  const details = await Promise.all(items.map(({ id }) => getOccurrence(server, member, id)));

  assert.equal(details.length, 2);
  assert.deepEqual(details, items);
});
