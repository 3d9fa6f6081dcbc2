import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCalendarFixture,
  createMember,
  createUser,
  fetchBody,
  getErrorResult,
  getProfile,
} from '../support/fixtures.js';
import {
  createRequester,
  findOwnMembership,
  getMembershipUrl,
  grantMemberPermissions,
  listCalendarItems,
} from '../support/membershipFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createRequestFixture() {
  const fixture = await createCalendarFixture(server, { visibility: 'members' });
  const { calendarId, advisor } = fixture;
  const requester = await createRequester(server, calendarId, { note: ' New in town ' });
  const requestUrl = `/v1/calendars/${calendarId}/join-requests/${requester.id}`;
  return {
    ...fixture,
    requester,
    membershipUrl: getMembershipUrl(calendarId, requester),
    listRequests: (user = advisor) => listCalendarItems(server, user, calendarId, 'join-requests'),
    approveRequest: (user = advisor) => server.request(user, 'POST', `${requestUrl}/approve`),
    declineRequest: (body, user = advisor) =>
      server.request(user, 'POST', `${requestUrl}/decline`, body),
  };
}

test('an advisor sees the note and email of a request', async () => {
  const { requester, listRequests } = await createRequestFixture();

  const [{ note, email, isInvited }] = await listRequests();

  assert.deepEqual([note, email, isInvited], ['New in town', requester.email, false]);
});

test('a reviewer who is not an advisor sees no contact details', async () => {
  const { calendarId, member, listRequests } = await createRequestFixture();
  await grantMemberPermissions(server, calendarId, ['reviewRequests']);

  const [{ email, phone }] = await listRequests(member);

  assert.deepEqual([email, phone], [null, null]);
});

test('approval makes a member who follows the calendar and has the default role', async () => {
  const { calendarId, requester, approveRequest } = await createRequestFixture();

  await approveRequest();

  const profile = await getProfile(server, requester);
  const members = await listCalendarItems(server, requester, calendarId, 'members');
  assert.deepEqual(profile.followedCalendarIds, [calendarId]);
  assert.equal(members.find(({ userId }) => userId === requester.id).roles[0].name, 'Member');
});

test('a requester cannot approve their own request', async () => {
  const { requester, approveRequest } = await createRequestFixture();

  assert.equal((await approveRequest(requester)).statusCode, 403);
});

test('of two simultaneous decisions, one responds 409', async () => {
  const { approveRequest, declineRequest } = await createRequestFixture();

  const responses = await Promise.all([approveRequest(), declineRequest({ reason: 'Not yet' })]);

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [204, 409]);
});

test('declining requires a reason', async () => {
  const { declineRequest } = await createRequestFixture();

  assert.equal((await declineRequest({ reason: '  ' })).statusCode, 400);
});

test('a declined requester sees the reason', async () => {
  const { requester, declineRequest } = await createRequestFixture();

  await declineRequest({ reason: 'Visit us first' });

  const { status, declineReason } = await findOwnMembership(server, requester);
  assert.deepEqual([status, declineReason], ['declined', 'Visit us first']);
});

test('clearing a declined request removes it from the profile', async () => {
  const { requester, membershipUrl, declineRequest } = await createRequestFixture();
  await declineRequest({ reason: 'Visit us first' });

  await fetchBody(server, requester, 'DELETE', membershipUrl);

  assert.equal(await findOwnMembership(server, requester), undefined);
});

test('clearing a declined request keeps its block', async () => {
  const { requester, membershipUrl, declineRequest } = await createRequestFixture();
  await declineRequest({ reason: 'No', isBlocked: true });
  await fetchBody(server, requester, 'DELETE', membershipUrl);

  const response = await server.request(requester, 'PUT', membershipUrl, {});

  assert.deepEqual(getErrorResult(response), [403, 'JOIN_BLOCKED']);
});

test('an unblocked user can ask again', async () => {
  const { calendarId, advisor, requester, membershipUrl, declineRequest } =
    await createRequestFixture();
  await declineRequest({ reason: 'No', isBlocked: true });
  const [{ userId }] = await listCalendarItems(server, advisor, calendarId, 'blocked-users');

  await fetchBody(server, advisor, 'DELETE', `/v1/calendars/${calendarId}/blocked-users/${userId}`);

  assert.equal((await fetchBody(server, requester, 'PUT', membershipUrl, {})).status, 'requested');
});

test('a withdrawn request leaves the list', async () => {
  const { requester, membershipUrl, listRequests } = await createRequestFixture();

  await fetchBody(server, requester, 'DELETE', `${membershipUrl}?expectedStatus=requested`);

  assert.deepEqual(await listRequests(), []);
});

test('withdrawing a request that was just approved responds 409', async () => {
  const { requester, membershipUrl, approveRequest } = await createRequestFixture();
  await approveRequest();

  const response = await server.request(
    requester,
    'DELETE',
    `${membershipUrl}?expectedStatus=requested`,
  );

  assert.deepEqual(getErrorResult(response), [409, 'MEMBERSHIP_CHANGED']);
});

test('a member who asks again stays a member', async () => {
  const { calendarId, member } = await createCalendarFixture(server);

  await fetchBody(server, member, 'PUT', getMembershipUrl(calendarId, member), {});

  assert.equal((await findOwnMembership(server, member)).status, 'active');
});

test('a note of 301 characters responds 400', async () => {
  const { requester, membershipUrl } = await createRequestFixture();

  const response = await server.request(requester, 'PUT', membershipUrl, { note: 'a'.repeat(301) });

  assert.equal(response.body.details.fields[0].field, 'note');
});

for (const [method, body] of [['PUT', {}], ['DELETE']]) {
  test(`${method} on the membership of another user responds 403`, async () => {
    const { membershipUrl } = await createRequestFixture();

    const response = await server.request(await createUser(server), method, membershipUrl, body);

    assert.equal(response.statusCode, 403);
  });
}

test('of the last two advisors leaving at once, one stays', async () => {
  const { calendarId, advisor } = await createCalendarFixture(server);
  const advisors = [advisor, await createMember(server, calendarId, { preset: 'advisor' })];

  const responses = await Promise.all(
    advisors.map((user) => server.request(user, 'DELETE', getMembershipUrl(calendarId, user))),
  );

  assert.deepEqual(responses.map(getErrorResult).sort(), [
    [204, undefined],
    [409, 'LAST_ADVISOR'],
  ]);
});
