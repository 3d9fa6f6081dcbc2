import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertMemberRecord } from '../../dev/records.js';
import { insertGuardianship } from '../../src/modules/guardianships/repository.js';
import {
  addDependent,
  addSecondGuardian,
  admitDependent,
  createClaimant,
  createFamilyFixture,
  getRsvpUrl,
  TEEN_FIELDS,
} from '../support/familyFixtures.js';
import {
  createCalendarFixture,
  createEventFixture,
  createMember,
  createUser,
  fetchBody,
  getErrorResult,
  getOccurrence,
  getProfile,
  listOccurrences,
} from '../support/fixtures.js';
import {
  createInvite,
  getMembershipUrl,
  listCalendarItems,
} from '../support/membershipFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const NO_ACCESS = { memberCalendarIds: [], followedCalendarIds: [], goingCount: 0 };

function answerGoing({ guardian, occurrence }, user, guestCount) {
  const body = { answer: 'going', guestCount };
  return server.request(guardian, 'PUT', getRsvpUrl(occurrence, user), body);
}

function removeMember({ advisor, calendarId }, user, body = {}) {
  const url = `/v1/calendars/${calendarId}/members/${user.id}/remove`;
  return fetchBody(server, advisor, 'POST', url, body);
}

function admitGuardian({ calendarId, guardian }) {
  return insertMemberRecord(
    server.pool,
    { calendarId, userId: guardian.id },
    server.clock.getTime(),
  );
}

const getBlockUrl = ({ calendarId }, user) =>
  `/v1/calendars/${calendarId}/blocked-users/${user.id}`;

function blockGuardian(fixture, user) {
  return fetchBody(server, fixture.advisor, 'PUT', getBlockUrl(fixture, user));
}

async function getGuardianAccess({ guardian, advisor, occurrence }) {
  const { memberCalendarIds, followedCalendarIds } = await getProfile(server, guardian);
  const { goingCount } = await getOccurrence(server, advisor, occurrence.id);
  return { memberCalendarIds, followedCalendarIds, goingCount };
}

async function joinWithNewDependent(guardian, calendarId, body = {}) {
  const dependent = await addDependent(server, guardian);
  return server.request(guardian, 'PUT', getMembershipUrl(calendarId, dependent), body);
}

test('an advisor sees whose child asks to join, with their contact details', async () => {
  const { calendarId, advisor } = await createCalendarFixture(server);
  const guardian = await createUser(server, { displayName: 'Maya Brandt' });

  await joinWithNewDependent(guardian, calendarId);

  const [request] = await listCalendarItems(server, advisor, calendarId, 'join-requests');
  assert.deepEqual(request.guardians, [
    { userId: guardian.id, displayName: 'Maya Brandt', email: guardian.email, phone: null },
  ]);
});

test('a member does not see the guardians of a dependent', async () => {
  const { calendarId, member } = await createFamilyFixture(server);

  const members = await listCalendarItems(server, member, calendarId, 'members');

  assert.deepEqual(members.find(({ isDependent }) => isDependent).guardians, []);
});

test('the events of a dependent appear in the feed of their guardian', async () => {
  const { guardian } = await createFamilyFixture(server);

  const [occurrence] = await listOccurrences(server, guardian);

  assert.equal(occurrence.title, 'Pancake Breakfast');
});

test('a guardian with 2 guests and a dependent add 4 to goingCount', async () => {
  const fixture = await createFamilyFixture(server);

  await answerGoing(fixture, fixture.guardian, 2);
  const { body } = await answerGoing(fixture, fixture.dependent);

  assert.equal(body.goingCount, 4);
});

test('a guardian cannot answer for a sibling who may not see the event', async () => {
  const fixture = await createFamilyFixture(server);
  const sibling = await addDependent(server, fixture.guardian, TEEN_FIELDS);

  const response = await answerGoing(fixture, sibling);

  assert.deepEqual(getErrorResult(response), [403, 'MEMBERSHIP_REQUIRED']);
});

test('a guardian answers a public event for a dependent who is not a member', async () => {
  const { occurrence } = await createEventFixture(server);
  const guardian = await createUser(server);
  const dependent = await addDependent(server, guardian);

  const { body } = await answerGoing({ guardian, occurrence }, dependent);

  assert.deepEqual(body.rsvps, [{ userId: dependent.id, answer: 'going', guestCount: 0 }]);
});

test('a guardian is notified when an event that their dependent answered is cancelled', async () => {
  const fixture = await createFamilyFixture(server);
  const { guardian, dependent, advisor, occurrence, calendarId } = fixture;
  await fetchBody(server, guardian, 'DELETE', `/v1/me/follows/${calendarId}`);
  await answerGoing(fixture, dependent);

  const cancelUrl = `/v1/occurrences/${occurrence.id}/cancel`;
  await fetchBody(server, advisor, 'POST', cancelUrl, { baseVersion: 1 });
  await server.runQueuedJobs();

  const { items } = await fetchBody(server, guardian, 'GET', '/v1/me/notifications');
  assert.equal(items.filter(({ type }) => /cancel/i.test(type)).length, 1);
});

test('removing a dependent ends the access, follow and RSVP of their guardian', async () => {
  const fixture = await createFamilyFixture(server);
  await answerGoing(fixture, fixture.guardian);

  await removeMember(fixture, fixture.dependent);

  assert.deepEqual(await getGuardianAccess(fixture), NO_ACCESS);
});

test('a guardian keeps their feed while another dependent is a member', async () => {
  const fixture = await createFamilyFixture(server);
  const { guardian, dependent, calendarId } = fixture;
  const sibling = await addDependent(server, guardian, TEEN_FIELDS);
  await admitDependent(server, { ...fixture, dependent: sibling });

  await fetchBody(server, guardian, 'DELETE', getMembershipUrl(calendarId, dependent));

  assert.equal((await listOccurrences(server, guardian)).length, 1);
});

test('a blocked adult cannot ask to join through a dependent', async () => {
  const fixture = await createCalendarFixture(server);
  const adult = await createMember(server, fixture.calendarId);
  await removeMember(fixture, adult, { isBlocked: true });

  const response = await joinWithNewDependent(adult, fixture.calendarId);

  assert.deepEqual(getErrorResult(response), [403, 'JOIN_BLOCKED']);
});

const BLOCK_ACTIONS = {
  directly: (fixture) => blockGuardian(fixture, fixture.guardian),
  async 'while removing them'(fixture) {
    await admitGuardian(fixture);
    await removeMember(fixture, fixture.guardian, { isBlocked: true });
  },
  async 'while declining them'({ calendarId, advisor, guardian }) {
    const declineUrl = `/v1/calendars/${calendarId}/join-requests/${guardian.id}/decline`;
    await fetchBody(server, guardian, 'PUT', getMembershipUrl(calendarId, guardian), {});
    await fetchBody(server, advisor, 'POST', declineUrl, { reason: 'No.', isBlocked: true });
  },
};

for (const [description, applyBlock] of Object.entries(BLOCK_ACTIONS)) {
  test(`blocking a guardian ${description} ends their access, follow and RSVP`, async () => {
    const fixture = await createFamilyFixture(server);
    await answerGoing(fixture, fixture.guardian);

    await applyBlock(fixture);

    assert.deepEqual(await getGuardianAccess(fixture), NO_ACCESS);
  });
}

test('a blocked guardian cannot open a members-only event of their dependent', async () => {
  const fixture = await createFamilyFixture(server);

  await blockGuardian(fixture, fixture.guardian);

  const url = `/v1/occurrences/${fixture.occurrence.id}`;
  assert.equal((await server.request(fixture.guardian, 'GET', url)).statusCode, 404);
});

test('blocking one guardian leaves the feed of the other', async () => {
  const fixture = await createFamilyFixture(server);

  await blockGuardian(fixture, await addSecondGuardian(server, fixture));

  assert.equal((await listOccurrences(server, fixture.guardian)).length, 1);
});

test('a guardian asks to join for a sibling whose other guardian is blocked', async () => {
  const fixture = await createFamilyFixture(server);
  const guardian = await createUser(server);
  const sibling = await addDependent(server, guardian, TEEN_FIELDS);
  await insertGuardianship(server.pool, {
    guardianId: fixture.guardian.id,
    dependentId: sibling.id,
  });
  await blockGuardian(fixture, fixture.guardian);

  const url = getMembershipUrl(fixture.calendarId, sibling);
  const { body } = await server.request(guardian, 'PUT', url, {});

  assert.equal(body.status, 'requested');
});

test('a blocked guardian cannot turn their dependent into an account', async () => {
  const fixture = await createFamilyFixture(server, TEEN_FIELDS);
  await blockGuardian(fixture, fixture.guardian);

  const url = `${fixture.dependent.url}/conversion`;
  const response = await server.request(fixture.guardian, 'POST', url, { email: 'a@example.org' });

  assert.deepEqual(getErrorResult(response), [409, 'GUARDIAN_BLOCKED']);
});

test('a blocked guardian cannot confirm a second guardian', async () => {
  const fixture = await createFamilyFixture(server);
  const claimant = await createClaimant(server, fixture);
  await blockGuardian(fixture, fixture.guardian);

  const url = `${fixture.dependent.url}/guardians/${claimant.id}`;
  const response = await server.request(fixture.guardian, 'PUT', url);

  assert.deepEqual(getErrorResult(response), [409, 'GUARDIAN_BLOCKED']);
});

test('blocking a guardian ends their own membership', async () => {
  const fixture = await createFamilyFixture(server);
  await admitGuardian(fixture);

  await blockGuardian(fixture, fixture.guardian);

  assert.deepEqual((await getProfile(server, fixture.guardian)).memberships, []);
});

test('unblocking a guardian restores their access', async () => {
  const fixture = await createFamilyFixture(server);
  const { guardian, advisor, calendarId } = fixture;
  await blockGuardian(fixture, guardian);

  await fetchBody(server, advisor, 'DELETE', getBlockUrl(fixture, guardian));

  assert.deepEqual((await getProfile(server, guardian)).memberCalendarIds, [calendarId]);
});

test('a guardian without a dependent in the calendar cannot be blocked', async () => {
  const { guardian } = await createFamilyFixture(server);
  const otherFixture = await createCalendarFixture(server);

  const url = getBlockUrl(otherFixture, guardian);
  const response = await server.request(otherFixture.advisor, 'PUT', url);

  assert.deepEqual(getErrorResult(response), [404, 'NOT_FOUND']);
});

test('an instant invite admits a dependent', async () => {
  const fixture = await createCalendarFixture(server);
  const { code } = await createInvite(server, fixture, 'instant');
  const adult = await createUser(server);

  const { body } = await joinWithNewDependent(adult, fixture.calendarId, { inviteCode: code });

  assert.equal(body.status, 'active');
});

test('an instant invite gives only a request to the dependent of a removed adult', async () => {
  const fixture = await createCalendarFixture(server);
  const { code } = await createInvite(server, fixture, 'instant');
  const adult = await createMember(server, fixture.calendarId);
  await removeMember(fixture, adult);

  const { body } = await joinWithNewDependent(adult, fixture.calendarId, { inviteCode: code });

  assert.equal(body.status, 'requested');
});
