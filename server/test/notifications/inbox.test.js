import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSuggestionFixture } from '../suggestions/fixtures.js';
import { createTwoStepUser, verifyEmail } from '../support/accounts.js';
import {
  createCalendarFixture,
  createUser,
  fetchBody,
  GUEST,
  publishEvent,
} from '../support/fixtures.js';
import { createRequester, getMembershipUrl } from '../support/membershipFixtures.js';
import {
  getInbox,
  listNotifications,
  listPushTitles,
  listTitles,
  registerPushToken,
} from '../support/notificationFixtures.js';
import {
  createAdmin,
  createOfficeFixture,
  EXPIRED_TERM,
  requestCalendar,
} from '../support/officeFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const REFUSAL = { reason: 'Not this term.' };

/** Returns a member with one notification from each of March 1, 2 and 3. */
async function createInboxOwner() {
  const fixture = await createCalendarFixture(server);
  for (const day of [1, 2, 3]) {
    server.clock.setTime(`2027-03-0${day}T18:00:00Z`);
    await publishEvent(server, fixture, { title: `Event ${day}` });
  }
  await server.runQueuedJobs();
  return fixture.member;
}

test('a join request notifies its reviewers once, however often it is sent', async () => {
  const { calendarId, advisor, member } = await createCalendarFixture(server);

  const requester = await createRequester(server, calendarId);
  await fetchBody(server, requester, 'PUT', getMembershipUrl(calendarId, requester), {});

  assert.deepEqual(await listTitles(server, advisor), ['New request to join']);
  assert.deepEqual(await listTitles(server, member), []);
});

test('a notification that names a deleted account is hidden', async () => {
  const { calendarId, advisor } = await createCalendarFixture(server);
  const requester = await createRequester(server, calendarId);

  await fetchBody(server, requester, 'DELETE', '/v1/me');

  assert.deepEqual((await getInbox(server, advisor)).items, []);
});

test('a calendar request notifies the admins', async () => {
  const admin = await createAdmin(server);

  await requestCalendar(server, await createUser(server));

  assert.deepEqual(await listTitles(server, admin), ['New calendar request']);
});

for (const [action, body] of Object.entries({ approve: {}, decline: REFUSAL })) {
  test(`the author of a join request is notified that it was ${action}d`, async () => {
    const { calendarId, advisor } = await createCalendarFixture(server);
    const requester = await createRequester(server, calendarId);

    const url = `/v1/calendars/${calendarId}/join-requests/${requester.id}/${action}`;
    await fetchBody(server, advisor, 'POST', url, body);

    assert.deepEqual(await listTitles(server, requester), [`Your request to join was ${action}d`]);
  });

  test(`the author of a calendar request is notified that it was ${action}d`, async () => {
    const requester = await createUser(server);
    const { id } = await requestCalendar(server, requester);

    const url = `/v1/admin/calendar-requests/${id}/${action}`;
    await fetchBody(server, await createAdmin(server), 'POST', url, body);

    assert.deepEqual(await listTitles(server, requester), [`Your calendar request was ${action}d`]);
  });
}

test('a suggestion notifies its reviewers', async () => {
  const { advisor, suggestion } = await createSuggestionFixture(server);

  const [{ body, path }] = await listNotifications(server, advisor);

  assert.equal(body, 'Max Meyer suggested a change to Pancake Breakfast.');
  assert.equal(path, `/suggestions/${suggestion.id}`);
});

for (const [action, body, status] of [
  ['apply', { baseVersion: 1 }, 'applied'],
  ['decline', REFUSAL, 'declined'],
]) {
  test(`the author of a suggestion is notified that it was ${status}`, async () => {
    const { advisor, member, url } = await createSuggestionFixture(server, {
      changes: { title: 'Waffles' },
    });
    await server.runQueuedJobs();

    await fetchBody(server, advisor, 'POST', `${url}/${action}`, body);

    assert.equal((await listTitles(server, member))[0], `Your suggestion was ${status}`);
  });
}

const TERMS = { begun: { termStart: '2027-03-01', termEnd: '2027-08-31' }, ended: EXPIRED_TERM };
for (const [transition, term] of Object.entries(TERMS)) {
  test(`a holder is notified once that a term has ${transition}`, async () => {
    const { officer } = await createOfficeFixture(server, term);

    await server.runJob('evaluateTerms');
    await server.runJob('evaluateTerms');

    assert.deepEqual(await listTitles(server, officer), [
      `Your term as Master Councilor has ${transition}`,
    ]);
  });
}

test('a request to turn two-step off is pushed to the owner', async () => {
  const user = await createTwoStepUser(server);
  const token = await registerPushToken(server, user);

  await verifyEmail(server, user.email, 'twoStepReset');

  assert.deepEqual(await listPushTitles(server, token), [
    'Someone asked to turn off two-step sign-in',
  ]);
});

test('a token moves to the account that registered it last, without its unsent pushes', async () => {
  const [first, second] = [
    await createCalendarFixture(server),
    await createCalendarFixture(server),
  ];
  const value = await registerPushToken(server, first.advisor);
  await createRequester(server, first.calendarId);

  await registerPushToken(server, second.member, { value });
  await createRequester(server, first.calendarId);
  await publishEvent(server, second);

  assert.deepEqual(await listPushTitles(server, value), ['New: Pancake Breakfast']);
});

const TOKEN_REMOVALS = {
  'signing out': (user) => fetchBody(server, user, 'POST', '/v1/auth/sign-out'),
  unregistering: (user, value) =>
    fetchBody(server, GUEST, 'POST', '/v1/push-token-removals', { value }),
};
for (const [description, removeToken] of Object.entries(TOKEN_REMOVALS)) {
  test(`${description} ends the pushes to a device`, async () => {
    const fixture = await createCalendarFixture(server);
    const token = await registerPushToken(server, fixture.member);

    await removeToken(fixture.member, token);
    await publishEvent(server, fixture);

    assert.deepEqual(await listPushTitles(server, token), []);
  });
}

test('the inbox pages from the newest', async () => {
  const user = await createInboxOwner();

  const firstPage = await getInbox(server, user, '?limit=2');
  const secondPage = await getInbox(server, user, `?limit=2&cursor=${firstPage.nextCursor}`);

  const titles = [...firstPage.items, ...secondPage.items].map(({ title }) => title);
  assert.deepEqual(titles, ['New: Event 3', 'New: Event 2', 'New: Event 1']);
});

test('marking one notification read lowers unreadCount', async () => {
  const user = await createInboxOwner();
  const [{ id }] = await listNotifications(server, user);

  await fetchBody(server, user, 'POST', `/v1/me/notifications/${id}/read`);

  assert.equal((await getInbox(server, user)).unreadCount, 2);
});

test('marking all read leaves out notifications after createdUntil', async () => {
  const user = await createInboxOwner();

  await fetchBody(server, user, 'POST', '/v1/me/notifications/read', {
    createdUntil: '2027-03-02T18:00:00Z',
  });

  const { items } = await getInbox(server, user);
  assert.deepEqual(
    items.map(({ isRead }) => isRead),
    [false, true, true],
  );
});

test('notifications are pruned after 90 days', async () => {
  const user = await createInboxOwner();

  server.clock.setTime('2027-05-31T19:00:00Z');
  await server.runJob('pruneNotifications');

  assert.deepEqual(await listTitles(server, user), ['New: Event 3']);
});
