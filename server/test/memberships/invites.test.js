import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCalendarFixture,
  createUser,
  fetchBody,
  getErrorResult,
  GUEST,
} from '../support/fixtures.js';
import {
  createInvite,
  createRequester,
  findOwnMembership,
  getMembershipUrl,
  grantMemberPermissions,
  listCalendarItems,
} from '../support/membershipFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const previewInvite = (code) =>
  server.request(GUEST, 'GET', `/v1/invites/${encodeURIComponent(code)}`);
const joinByInvite = (user, calendarId, { code }) =>
  server.request(user, 'PUT', getMembershipUrl(calendarId, user), { inviteCode: code });

async function createInviteFixture(kind, calendarOverrides) {
  const fixture = await createCalendarFixture(server, calendarOverrides);
  return {
    ...fixture,
    url: `/v1/calendars/${fixture.calendarId}`,
    invite: await createInvite(server, fixture, kind),
  };
}

test('a standard invite creates a request marked as invited', async () => {
  const { calendarId, advisor, invite } = await createInviteFixture('standard');

  await createRequester(server, calendarId, { inviteCode: invite.code });

  const [request] = await listCalendarItems(server, advisor, calendarId, 'join-requests');
  assert.equal(request.isInvited, true);
});

test('an instant invite admits a pending requester at once', async () => {
  const { calendarId, invite } = await createInviteFixture('instant');
  const user = await createRequester(server, calendarId);

  await joinByInvite(user, calendarId, invite);

  assert.equal((await findOwnMembership(server, user)).status, 'active');
});

test('an instant invite from before a removal only creates a request', async () => {
  const { calendarId, url, advisor, member, invite } = await createInviteFixture('instant');
  await fetchBody(server, advisor, 'POST', `${url}/members/${member.id}/remove`, {});

  const response = await joinByInvite(member, calendarId, invite);

  assert.equal(response.body.status, 'requested');
});

test('an invite does not admit a blocked user', async () => {
  const { calendarId, url, advisor, member, invite } = await createInviteFixture('instant');
  await fetchBody(server, advisor, 'POST', `${url}/members/${member.id}/remove`, {
    isBlocked: true,
  });

  assert.deepEqual(getErrorResult(await joinByInvite(member, calendarId, invite)), [
    403,
    'JOIN_BLOCKED',
  ]);
});

test('the invite of another calendar is not valid', async () => {
  const { invite } = await createInviteFixture('instant');
  const { calendarId } = await createCalendarFixture(server);

  const response = await joinByInvite(await createUser(server), calendarId, invite);

  assert.deepEqual(getErrorResult(response), [404, 'INVITE_NOT_VALID']);
});

for (const [kind, expiresAt] of [
  ['standard', '2027-03-31T18:00:00Z'],
  ['instant', '2027-03-02T18:00:00Z'],
]) {
  test(`the ${kind} invite expires at ${expiresAt}`, async () => {
    const { invite } = await createInviteFixture(kind);

    server.clock.setTime(Date.parse(expiresAt) - 1);
    assert.equal((await previewInvite(invite.code)).statusCode, 200);
    server.clock.setTime(expiresAt);
    assert.equal((await previewInvite(invite.code)).statusCode, 404);
  });
}

test('a code ignores case and spaces', async () => {
  const { invite } = await createInviteFixture();

  const response = await previewInvite(` ${[...invite.code.toLowerCase()].join(' ')}`);

  assert.equal(response.body.code, invite.code);
});

test('a preview reveals no details of a members-only calendar', async () => {
  const { invite } = await createInviteFixture('standard', { visibility: 'members' });

  const { calendar } = (await previewInvite(invite.code)).body;

  assert.deepEqual([calendar.name, calendar.address], ['Tallgrass Chapter', undefined]);
});

test('a code with a NUL character is not valid', async () => {
  assert.deepEqual(getErrorResult(await previewInvite('AAAA\0AAA')), [404, 'INVITE_NOT_VALID']);
});

test('a revoked invite is not valid', async () => {
  const { url, advisor, invite } = await createInviteFixture();

  await fetchBody(server, advisor, 'DELETE', `${url}/invites/${invite.id}`);

  assert.equal((await previewInvite(invite.code)).statusCode, 404);
});

test('revoking the invite of another calendar responds 404', async () => {
  const { invite } = await createInviteFixture();
  const { url, advisor } = await createInviteFixture();

  const response = await server.request(advisor, 'DELETE', `${url}/invites/${invite.id}`);

  assert.equal(response.statusCode, 404);
});

test('a reviewer who is not an advisor cannot create an instant invite', async () => {
  const { calendarId, url, member } = await createInviteFixture('instant');
  await grantMemberPermissions(server, calendarId, ['reviewRequests']);

  const response = await server.request(member, 'POST', `${url}/invites`, { kind: 'instant' });

  assert.equal(response.statusCode, 403);
});

test('a reviewer who is not an advisor sees no instant invite', async () => {
  const { calendarId, member } = await createInviteFixture('instant');
  await grantMemberPermissions(server, calendarId, ['reviewRequests']);

  assert.deepEqual(await listCalendarItems(server, member, calendarId, 'invites'), []);
});

test('the invite page links to the app and shows the code', async () => {
  const { invite } = await createInviteFixture();

  const page = await fetchBody(server, GUEST, 'GET', new URL(invite.url).pathname);

  assert.ok(page.includes(`href="trestle://invite/${invite.code}"`));
  assert.ok(page.includes(`${invite.code.slice(0, 4)} ${invite.code.slice(4)}`));
});

test('the invite page escapes the calendar name', async () => {
  const { invite } = await createInviteFixture('standard', { name: '"><script>' });

  const page = await fetchBody(server, GUEST, 'GET', `/invite/${invite.code}`);

  assert.doesNotMatch(page, /<script>/);
});

test('the page of an unknown code responds 404 with "Invite not valid"', async () => {
  const response = await server.request(GUEST, 'GET', '/invite/AAAAAAAA');

  assert.equal(response.statusCode, 404);
  assert.match(response.body, /<h1>Invite not valid<\/h1>/);
});
