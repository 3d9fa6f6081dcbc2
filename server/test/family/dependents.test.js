import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEmail, getLastCode, listMessages, verifyEmail } from '../support/accounts.js';
import {
  addDependent,
  addSecondGuardian,
  createFamilyFixture,
  DEPENDENT_FIELDS,
  getRsvpUrl,
  TEEN_FIELDS,
} from '../support/familyFixtures.js';
import {
  createUser,
  fetchBody,
  getErrorResult,
  getOccurrence,
  getProfile,
} from '../support/fixtures.js';
import { addManualHours, listOwnEntries } from '../support/hourFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function postDependent(user, overrides) {
  return server.request(user, 'POST', '/v1/me/dependents', { ...DEPENDENT_FIELDS, ...overrides });
}

function startConversion({ guardian, dependent }, email = createEmail()) {
  return server.request(guardian, 'POST', `${dependent.url}/conversion`, { email });
}

function confirmConversion({ guardian, dependent }, code) {
  return server.request(guardian, 'POST', `${dependent.url}/conversion/confirm`, { code });
}

async function requestConversionCode(fixture, email = createEmail()) {
  await startConversion(fixture, email);
  return getLastCode(server, email);
}

async function convertDependent(fixture, email) {
  return confirmConversion(fixture, await requestConversionCode(fixture, email));
}

test('dependents are listed oldest first, with their ages', async () => {
  const guardian = await createUser(server);
  await addDependent(server, guardian);
  await addDependent(server, guardian, TEEN_FIELDS);

  const { items } = await fetchBody(server, guardian, 'GET', '/v1/me/dependents');

  assert.deepEqual(
    items.map(({ displayName, age, canHaveAccount }) => [displayName, age, canHaveAccount]),
    [
      ['Eli Brandt', 13, true],
      ['Nora Brandt', 11, false],
    ],
  );
});

test('a minor cannot add a dependent', async () => {
  const response = await postDependent(await createUser(server, { age: 17 }));

  assert.deepEqual(getErrorResult(response), [403, 'ADULT_REQUIRED']);
});

test('a birth month in the future is refused', async () => {
  const response = await postDependent(await createUser(server), { birthYear: 2027 });

  assert.deepEqual(getErrorResult(response), [400, 'VALIDATION_FAILED']);
});

test('sending the same dependent twice at once adds one', async () => {
  const guardian = await createUser(server);

  const responses = await Promise.all([postDependent(guardian), postDependent(guardian)]);

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [201, 409]);
});

test('a thirteenth dependent is refused', async () => {
  const guardian = await createUser(server);
  for (let birthMonth = 1; birthMonth <= 12; birthMonth += 1) {
    await addDependent(server, guardian, { birthMonth });
  }

  const response = await postDependent(guardian, TEEN_FIELDS);

  assert.deepEqual(getErrorResult(response), [409, 'TOO_MANY_DEPENDENTS']);
});

test('a change of name keeps the birth year', async () => {
  const guardian = await createUser(server);
  const { url } = await addDependent(server, guardian);

  const dependent = await fetchBody(server, guardian, 'PATCH', url, { displayName: ' Zoë Lind ' });

  assert.deepEqual([dependent.displayName, dependent.birthYear], ['Zoë Lind', 2015]);
});

test('a dependent cannot be changed into a duplicate of their sibling', async () => {
  const guardian = await createUser(server);
  await addDependent(server, guardian);
  const { url } = await addDependent(server, guardian, TEEN_FIELDS);

  const response = await server.request(guardian, 'PATCH', url, DEPENDENT_FIELDS);

  assert.deepEqual(getErrorResult(response), [409, 'DEPENDENT_EXISTS']);
});

test('deleting a dependent removes their RSVP and the access of their guardian', async () => {
  const { guardian, dependent, advisor, occurrence } = await createFamilyFixture(server);
  await fetchBody(server, guardian, 'PUT', getRsvpUrl(occurrence, dependent), { answer: 'going' });

  await fetchBody(server, guardian, 'DELETE', dependent.url);

  const { dependents, memberCalendarIds, followedCalendarIds } = await getProfile(server, guardian);
  assert.deepEqual([dependents, memberCalendarIds, followedCalendarIds], [[], [], []]);
  assert.equal((await getOccurrence(server, advisor, occurrence.id)).goingCount, 0);
});

test('a deleted dependent is purged', async () => {
  const { guardian, dependent } = await createFamilyFixture(server);

  await fetchBody(server, guardian, 'DELETE', dependent.url);
  await server.runQueuedJobs();

  const { rowCount } = await server.pool.query('select from users where id = $1', [dependent.id]);
  assert.equal(rowCount, 0);
});

test('a converted dependent signs in by email and keeps their history', async () => {
  const fixture = await createFamilyFixture(server, TEEN_FIELDS);
  const { guardian, dependent, advisor, calendarId, occurrence } = fixture;
  await fetchBody(server, guardian, 'PUT', getRsvpUrl(occurrence, dependent), { answer: 'going' });
  await addManualHours(server, { calendarId, serviceLead: advisor, member: dependent });
  const email = createEmail();

  await convertDependent(fixture, email);

  const { token, user } = await verifyEmail(server, email);
  assert.equal(user.memberships[0].status, 'active');
  assert.equal((await getOccurrence(server, { token }, occurrence.id)).rsvps[0].answer, 'going');
  assert.equal((await listOwnEntries(server, { ...user, token }))[0].hours, 1.5);
});

test('conversion ends the guardianship and its access', async () => {
  const fixture = await createFamilyFixture(server, TEEN_FIELDS);

  await convertDependent(fixture);

  const { dependents, memberCalendarIds } = await getProfile(server, fixture.guardian);
  assert.deepEqual([dependents, memberCalendarIds], [[], []]);
});

test('a converted dependent is mailed how to sign in', async () => {
  const email = createEmail();

  await convertDependent(await createFamilyFixture(server, TEEN_FIELDS), email);
  await server.runQueuedJobs();

  assert.equal(listMessages(server, email).at(-1).subject, 'Your Trestle account is ready');
});

test('the other guardian is notified of a conversion', async () => {
  const fixture = await createFamilyFixture(server, TEEN_FIELDS);
  const secondGuardian = await addSecondGuardian(server, fixture);

  await convertDependent(fixture);

  const { items } = await fetchBody(server, secondGuardian, 'GET', '/v1/me/notifications');
  assert.equal(items[0].title, 'Eli Brandt now has their own account');
});

test('conversion is refused until the month of the thirteenth birthday is over', async () => {
  const fixture = await createFamilyFixture(server, { birthYear: 2014, birthMonth: 3 });

  assert.deepEqual(getErrorResult(await startConversion(fixture)), [403, 'UNDER_MINIMUM_AGE']);
});

test('conversion requires a recent sign-in', async () => {
  const fixture = await createFamilyFixture(server, TEEN_FIELDS);
  server.clock.setTime('2027-03-01T18:11:00Z');

  assert.equal((await startConversion(fixture)).body.code, 'RECENT_SIGN_IN_REQUIRED');
});

test('the address of another account leaves the dependent unchanged', async () => {
  const fixture = await createFamilyFixture(server, TEEN_FIELDS);

  const response = await convertDependent(fixture, fixture.guardian.email);

  assert.deepEqual(getErrorResult(response), [409, 'CONTACT_IN_USE']);
  assert.equal((await getProfile(server, fixture.guardian)).dependents.length, 1);
});

test('a conversion code does not convert a sibling', async () => {
  const { guardian, dependent } = await createFamilyFixture(server, TEEN_FIELDS);
  const sibling = await addDependent(server, guardian, { birthYear: 2012 });
  const code = await requestConversionCode({ guardian, dependent });

  const response = await confirmConversion({ guardian, dependent: sibling }, code);

  assert.deepEqual(getErrorResult(response), [401, 'CODE_NOT_ACCEPTED']);
});
