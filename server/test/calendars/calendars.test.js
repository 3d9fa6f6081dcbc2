import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCalendarFixture,
  createUser,
  fetchBody,
  getProfile,
  GUEST,
} from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const getCalendar = (user, calendarId) =>
  fetchBody(server, user, 'GET', `/v1/calendars/${calendarId}`);

test('the calendar list shows only the name, organization and city of a calendar', async () => {
  const { calendarId } = await createCalendarFixture(server, { visibility: 'members' });

  const { items } = await fetchBody(server, GUEST, 'GET', '/v1/calendars');

  assert.deepEqual(
    items.find(({ id }) => id === calendarId),
    {
      id: calendarId,
      name: 'Tallgrass Chapter',
      organization: 'demolay',
      city: 'Cedar Falls',
      state: 'IA',
      region: 'Iowa',
      geo: { lat: 42.528, lng: -92.445 },
      timeZone: 'America/Chicago',
      visibility: 'members',
    },
  );
});

test('the second page of the calendar list continues the first', async () => {
  await Promise.all([createCalendarFixture(server), createCalendarFixture(server)]);
  const listCalendars = (query) => fetchBody(server, GUEST, 'GET', `/v1/calendars?${query}`);

  const firstPage = await listCalendars('limit=1');
  const secondPage = await listCalendars(`limit=1&cursor=${firstPage.nextCursor}`);

  const { items } = await listCalendars('limit=2');
  assert.deepEqual([...firstPage.items, ...secondPage.items], items);
});

test('a guest sees the address of a public calendar', async () => {
  const { calendarId } = await createCalendarFixture(server);

  assert.equal((await getCalendar(GUEST, calendarId)).address, '410 Alder St, Cedar Falls, IA');
});

test('a non-member sees no details of a members-only calendar', async () => {
  const { calendarId } = await createCalendarFixture(server, { visibility: 'members' });

  const calendar = await getCalendar(await createUser(server), calendarId);

  const { description, address, meetingSchedule, memberCount } = calendar;
  assert.deepEqual([description, address, meetingSchedule, memberCount], [null, null, null, null]);
});

test('a member sees the details of a members-only calendar', async () => {
  const { calendarId, member } = await createCalendarFixture(server, { visibility: 'members' });

  assert.equal((await getCalendar(member, calendarId)).meetingSchedule, 'Tuesdays at 7');
});

test('following twice stores one follow', async () => {
  const { calendarId } = await createCalendarFixture(server);
  const user = await createUser(server);

  await fetchBody(server, user, 'PUT', `/v1/me/follows/${calendarId}`);
  await fetchBody(server, user, 'PUT', `/v1/me/follows/${calendarId}`);

  assert.deepEqual((await getProfile(server, user)).followedCalendarIds, [calendarId]);
});

test('unfollowing keeps the membership', async () => {
  const { calendarId, member } = await createCalendarFixture(server);

  await fetchBody(server, member, 'DELETE', `/v1/me/follows/${calendarId}`);

  const { followedCalendarIds, memberships } = await getProfile(server, member);
  assert.deepEqual([followedCalendarIds, memberships[0].status], [[], 'active']);
});

test('following an unknown calendar responds 404', async () => {
  const user = await createUser(server);

  const response = await server.request(user, 'PUT', `/v1/me/follows/${crypto.randomUUID()}`);

  assert.equal(response.statusCode, 404);
});
