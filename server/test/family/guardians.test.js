import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDependent,
  addSecondGuardian,
  createClaimant,
  createFamilyFixture,
  createGuardianCode,
  TEEN_FIELDS,
} from '../support/familyFixtures.js';
import {
  createUser,
  fetchBody,
  getErrorResult,
  getProfile,
  listOccurrences,
} from '../support/fixtures.js';
import { getMembershipUrl } from '../support/membershipFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const getFamily = (user) => fetchBody(server, user, 'GET', '/v1/me/dependents');

async function claimCode(code, user) {
  const claimant = user ?? (await createUser(server));
  return server.request(claimant, 'POST', '/v1/me/guardian-claims', { code });
}

function confirmGuardian({ guardian, dependent }, user) {
  return server.request(guardian, 'PUT', `${dependent.url}/guardians/${user.id}`);
}

function removeGuardian({ guardian, dependent }, user) {
  return server.request(guardian, 'DELETE', `${dependent.url}/guardians/${user.id}`);
}

async function findNotification(user, type) {
  await server.runQueuedJobs();
  const { items } = await fetchBody(server, user, 'GET', '/v1/me/notifications');
  return items.find((item) => item.type === type);
}

test('using a code grants nothing before confirmation', async () => {
  const fixture = await createFamilyFixture(server);

  const claimant = await createClaimant(server, fixture);

  assert.deepEqual(await getFamily(claimant), {
    items: [],
    nextCursor: null,
    pendingClaimCount: 1,
  });
  assert.deepEqual(
    await listOccurrences(server, claimant, { calendarIds: fixture.calendarId }),
    [],
  );
});

test('the guardian is notified of a claimant, and sees their address', async () => {
  const fixture = await createFamilyFixture(server);

  const claimant = await createClaimant(server, fixture);

  const { title } = await findNotification(fixture.guardian, 'guardianRequested');
  const { items } = await getFamily(fixture.guardian);
  assert.equal(title, 'Daniel Brandt used your guardian code');
  assert.equal(items[0].guardianInvite.claimant.email, claimant.email);
});

test('a confirmed guardian has the events of the dependent in their feed', async () => {
  const secondGuardian = await addSecondGuardian(server, await createFamilyFixture(server));

  assert.equal((await listOccurrences(server, secondGuardian)).length, 1);
});

test('advisors are notified of a second guardian, and members are not', async () => {
  const fixture = await createFamilyFixture(server);

  await addSecondGuardian(server, fixture);

  const { title } = await findNotification(fixture.advisor, 'guardianAdded');
  assert.equal(title, 'Nora Brandt has a second guardian');
  assert.equal(await findNotification(fixture.member, 'guardianAdded'), undefined);
});

test('the notification to advisors does not name a guardian who deleted their account', async () => {
  const fixture = await createFamilyFixture(server);
  const secondGuardian = await addSecondGuardian(server, fixture);

  await fetchBody(server, secondGuardian, 'DELETE', '/v1/me');

  assert.doesNotMatch((await findNotification(fixture.advisor, 'guardianAdded')).body, /Daniel/);
});

test('the notification to advisors opens Requests while the dependent is not yet a member', async () => {
  const { calendarId, advisor, guardian } = await createFamilyFixture(server);
  const dependent = await addDependent(server, guardian, TEEN_FIELDS);
  await fetchBody(server, guardian, 'PUT', getMembershipUrl(calendarId, dependent), {});

  await addSecondGuardian(server, { guardian, dependent });

  const { path } = await findNotification(advisor, 'guardianAdded');
  assert.equal(path, `/calendars/${calendarId}/manage/requests`);
});

test('a confirmed guardian is notified', async () => {
  const secondGuardian = await addSecondGuardian(server, await createFamilyFixture(server));

  const { title } = await findNotification(secondGuardian, 'guardianConfirmed');

  assert.equal(title, 'You’re now a guardian of Nora Brandt');
});

test('a guardian is notified when the other one deletes their dependent', async () => {
  const fixture = await createFamilyFixture(server);
  const secondGuardian = await addSecondGuardian(server, fixture);

  await fetchBody(server, secondGuardian, 'DELETE', fixture.dependent.url);

  const { title } = await findNotification(fixture.guardian, 'dependentDeleted');
  assert.equal(title, 'Daniel Brandt deleted a child’s profile');
});

test('a code ignores case, spaces and hyphens', async () => {
  const code = await createGuardianCode(server, await createFamilyFixture(server));

  const response = await claimCode(` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());

  assert.equal(response.statusCode, 204);
});

test('of two people who use one code at once, one succeeds', async () => {
  const code = await createGuardianCode(server, await createFamilyFixture(server));

  const responses = await Promise.all([claimCode(code), claimCode(code)]);

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [204, 404]);
});

test('a code expires after 7 days', async () => {
  const code = await createGuardianCode(server, await createFamilyFixture(server));
  server.clock.setTime('2027-03-08T18:00:00Z');

  assert.deepEqual(getErrorResult(await claimCode(code)), [404, 'INVITE_NOT_VALID']);
});

test('a minor cannot use a code', async () => {
  const code = await createGuardianCode(server, await createFamilyFixture(server));

  const response = await claimCode(code, await createUser(server, { age: 17 }));

  assert.deepEqual(getErrorResult(response), [403, 'ADULT_REQUIRED']);
});

test('a guardian who enters their own code does not use it up', async () => {
  const fixture = await createFamilyFixture(server);
  const code = await createGuardianCode(server, fixture);

  const response = await claimCode(code, fixture.guardian);

  assert.deepEqual(getErrorResult(response), [409, 'ALREADY_GUARDIAN']);
  assert.equal((await claimCode(code)).statusCode, 204);
});

test('only the person who used the code can be confirmed', async () => {
  const fixture = await createFamilyFixture(server);
  await createClaimant(server, fixture);

  const response = await confirmGuardian(fixture, await createUser(server));

  assert.deepEqual(getErrorResult(response), [409, 'CLAIM_NOT_PENDING']);
});

test('a rejected claimant cannot be confirmed', async () => {
  const fixture = await createFamilyFixture(server);
  const claimant = await createClaimant(server, fixture);

  await fetchBody(server, fixture.guardian, 'DELETE', `${fixture.dependent.url}/guardian-invite`);

  assert.equal((await confirmGuardian(fixture, claimant)).body.code, 'CLAIM_NOT_PENDING');
});

test('a claimant whom the chapter blocks cannot be confirmed', async () => {
  const fixture = await createFamilyFixture(server);
  const claimant = await createClaimant(server, fixture);
  const declineUrl = `/v1/calendars/${fixture.calendarId}/join-requests/${claimant.id}/decline`;
  await fetchBody(server, claimant, 'PUT', getMembershipUrl(fixture.calendarId, claimant), {});
  await fetchBody(server, fixture.advisor, 'POST', declineUrl, { reason: 'No.', isBlocked: true });

  assert.equal((await confirmGuardian(fixture, claimant)).body.code, 'GUARDIAN_BLOCKED');
});

test('a removed guardian loses the dependent and their calendars', async () => {
  const fixture = await createFamilyFixture(server);
  const secondGuardian = await addSecondGuardian(server, fixture);

  await removeGuardian(fixture, secondGuardian);

  const profile = await getProfile(server, secondGuardian);
  const { dependents, memberCalendarIds, followedCalendarIds } = profile;
  assert.deepEqual([dependents, memberCalendarIds, followedCalendarIds], [[], [], []]);
});

test('the second guardian cannot remove the first', async () => {
  const { guardian: firstGuardian, dependent } = await createFamilyFixture(server);
  const guardian = await addSecondGuardian(server, { guardian: firstGuardian, dependent });

  assert.equal((await removeGuardian({ guardian, dependent }, firstGuardian)).statusCode, 403);
});

test('the second guardian can remove themselves', async () => {
  const { guardian: firstGuardian, dependent } = await createFamilyFixture(server);
  const guardian = await addSecondGuardian(server, { guardian: firstGuardian, dependent });

  assert.equal((await removeGuardian({ guardian, dependent }, guardian)).statusCode, 204);
});

test('the last guardian cannot be removed', async () => {
  const fixture = await createFamilyFixture(server);

  const response = await removeGuardian(fixture, fixture.guardian);

  assert.deepEqual(getErrorResult(response), [409, 'LAST_GUARDIAN']);
});

test('a dependent outlasts the account of one of two guardians', async () => {
  const fixture = await createFamilyFixture(server);
  const secondGuardian = await addSecondGuardian(server, fixture);

  await fetchBody(server, fixture.guardian, 'DELETE', '/v1/me');
  await server.runQueuedJobs();

  assert.equal((await getFamily(secondGuardian)).items[0].guardians.length, 1);
});

test('two guardians who delete their accounts at once leave no dependent', async () => {
  const fixture = await createFamilyFixture(server);
  const guardians = [fixture.guardian, await addSecondGuardian(server, fixture)];

  await Promise.all(guardians.map((user) => fetchBody(server, user, 'DELETE', '/v1/me')));
  await server.runQueuedJobs();

  const result = await server.pool.query('select from users where id = $1', [fixture.dependent.id]);
  assert.equal(result.rowCount, 0);
});
