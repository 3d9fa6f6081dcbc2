import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMember, fetchBody } from '../support/fixtures.js';
import {
  createOfficeFixture,
  createOfficer,
  CURRENT_TERM,
  EXPIRED_TERM,
  listOffices,
} from '../support/officeFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const APRIL_TERM = { termStart: '2027-04-01', termEnd: '2027-09-30' };
const AUGUST_TERM = { termStart: '2027-08-01', termEnd: '2028-01-31' };

/** Returns the terms of one office as "name start end". */
async function listTerms(fixture, officeIndex = 0) {
  const { installations } = (await listOffices(server, fixture))[officeIndex];
  return installations.map((term) => `${term.displayName} ${term.termStart} ${term.termEnd}`);
}

function installMember({ advisor, member, calendarUrl, offices }, fields, officeIndex = 0) {
  const url = `${calendarUrl}/offices/${offices[officeIndex].id}/installations`;
  return server.request(advisor, 'POST', url, { userId: member.id, ...fields });
}

/** A slate that puts the fixture's member in each office of `officeIndexes`. */
function createSlate({ member, offices }, term, officeIndexes = [0]) {
  const assignments = officeIndexes.map((index) => ({
    officeId: offices[index].id,
    userId: member.id,
  }));
  return { ...term, assignments };
}

function postSlate({ advisor, calendarUrl }, slate, resource = 'slates') {
  return server.request(advisor, 'POST', `${calendarUrl}/${resource}`, slate);
}

function putTerm({ advisor, installationUrl }, changes, baseTerm = CURRENT_TERM) {
  return server.request(advisor, 'PUT', installationUrl, { ...baseTerm, ...changes, baseTerm });
}

function markContinuing({ advisor, calendarUrl, offices }) {
  const url = `${calendarUrl}/offices/${offices[0].id}`;
  return fetchBody(server, advisor, 'PATCH', url, { isContinuing: true });
}

test('installing a successor ends the term of the holder on the day before', async () => {
  const fixture = await createOfficeFixture(server);

  await installMember(fixture, APRIL_TERM);

  assert.deepEqual(await listTerms(fixture), [
    'Eli Brandt 2027-01-01 2027-03-31',
    'Max Meyer 2027-04-01 2027-09-30',
  ]);
});

test('installing in one office leaves the other offices as they are', async () => {
  const fixture = await createOfficeFixture(server);

  await installMember(fixture, APRIL_TERM, 1);

  assert.deepEqual(await listTerms(fixture), ['Eli Brandt 2027-01-01 2027-06-30']);
});

test('an office lists its past, current and future terms in order', async () => {
  const fixture = await createOfficeFixture(server);
  await installMember(fixture, AUGUST_TERM);

  const { body } = await installMember(fixture, { termStart: '2026-07-01', termEnd: '2026-12-31' });

  const statuses = body.offices[0].installations.map(({ status }) => status);
  assert.deepEqual(statuses, ['past', 'current', 'future']);
});

test('a term that ends before it starts is refused at termEnd', async () => {
  const fixture = await createOfficeFixture(server);

  const { body } = await installMember(fixture, { ...APRIL_TERM, termEnd: '2027-03-31' });

  assert.equal(body.details.fields[0].field, 'termEnd');
});

test('a member of another calendar cannot be installed', async () => {
  const { member } = await createOfficeFixture(server);
  const fixture = await createOfficeFixture(server);

  assert.equal((await installMember({ ...fixture, member }, APRIL_TERM)).statusCode, 404);
});

test('a user whose join request is pending cannot be installed', async () => {
  const fixture = await createOfficeFixture(server);
  const member = await createMember(server, fixture.calendarId, { status: 'requested' });

  assert.equal((await installMember({ ...fixture, member }, APRIL_TERM)).statusCode, 404);
});

test('a hand-over also ends the term of an office that it leaves vacant', async () => {
  const fixture = await createOfficeFixture(server);

  await postSlate(fixture, createSlate(fixture, APRIL_TERM, [1]));

  assert.deepEqual(await listTerms(fixture, 0), ['Eli Brandt 2027-01-01 2027-03-31']);
  assert.deepEqual(await listTerms(fixture, 1), ['Max Meyer 2027-04-01 2027-09-30']);
});

test('a hand-over does not extend a term that ends earlier', async () => {
  const fixture = await createOfficeFixture(server);

  await postSlate(fixture, createSlate(fixture, AUGUST_TERM));

  assert.deepEqual(await listTerms(fixture), [
    'Eli Brandt 2027-01-01 2027-06-30',
    'Max Meyer 2027-08-01 2028-01-31',
  ]);
});

test('a hand-over keeps the holder of a continuing office', async () => {
  const fixture = await createOfficeFixture(server);
  await markContinuing(fixture);

  const { body } = await postSlate(fixture, createSlate(fixture, APRIL_TERM, [1]));

  assert.equal(body.offices[0].installations[0].termEnd, '2027-06-30');
});

test('a hand-over replaces the holder of a continuing office that it assigns', async () => {
  const fixture = await createOfficeFixture(server);
  await markContinuing(fixture);

  const { body } = await postSlate(fixture, createSlate(fixture, APRIL_TERM));

  assert.equal(body.offices[0].installations[0].termEnd, '2027-03-31');
});

test('a hand-over that overlaps a future term names it and changes no office', async () => {
  const fixture = await createOfficeFixture(server);
  await createOfficer(server, fixture.calendarId, { ...AUGUST_TERM, sortOrder: 2 });

  const { body } = await postSlate(fixture, createSlate(fixture, APRIL_TERM, [0, 1]));

  assert.equal(body.code, 'TERM_OVERLAP');
  assert.equal(body.details.title, 'Senior Councilor');
  assert.deepEqual(await listTerms(fixture), ['Eli Brandt 2027-01-01 2027-06-30']);
});

test('a slate with an office of another calendar is refused', async () => {
  const { offices } = await createOfficeFixture(server);
  const fixture = await createOfficeFixture(server);

  const response = await postSlate(fixture, createSlate({ ...fixture, offices }, APRIL_TERM));

  assert.equal(response.statusCode, 404);
});

test('of two concurrent hand-overs for the same term, one is installed', async () => {
  const fixture = await createOfficeFixture(server);
  const slate = createSlate(fixture, APRIL_TERM);

  const responses = await Promise.all([postSlate(fixture, slate), postSlate(fixture, slate)]);

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 409]);
});

test('a preview reports the outcome of each office and writes nothing', async () => {
  const fixture = await createOfficeFixture(server);
  await markContinuing(fixture);
  await createOfficer(server, fixture.calendarId, { ...CURRENT_TERM, sortOrder: 2 });

  const { body } = await postSlate(
    fixture,
    createSlate(fixture, APRIL_TERM, [1]),
    'slate-previews',
  );

  const outcomes = body.items.slice(0, 3).map(({ outcome }) => outcome);
  assert.deepEqual(outcomes, ['continuing', 'installed', 'vacant']);
  assert.equal(body.items[1].shortenedInstallation.termEnd, '2027-06-30');
  assert.deepEqual(await listTerms(fixture, 1), ['Eli Brandt 2027-01-01 2027-06-30']);
});

test('a term can be extended', async () => {
  const fixture = await createOfficeFixture(server);

  await putTerm(fixture, { termEnd: '2027-12-31' });

  assert.deepEqual(await listTerms(fixture), ['Eli Brandt 2027-01-01 2027-12-31']);
});

test('a term cannot be extended into the next one', async () => {
  const fixture = await createOfficeFixture(server);
  await installMember(fixture, AUGUST_TERM);

  assert.equal((await putTerm(fixture, { termEnd: '2027-08-01' })).body.code, 'TERM_OVERLAP');
});

test('an edit of a term that has changed since is refused with the stored dates', async () => {
  const fixture = await createOfficeFixture(server);
  await putTerm(fixture, { termEnd: '2027-05-31' });

  const { body } = await putTerm(fixture, { termStart: '2027-01-15' });

  assert.equal(body.code, 'TERM_CHANGED');
  assert.deepEqual(body.details, { termStart: '2027-01-01', termEnd: '2027-05-31' });
});

test('an officer cannot extend their own term', async () => {
  const fixture = await createOfficeFixture(server);

  const response = await putTerm(
    { ...fixture, advisor: fixture.officer },
    { termEnd: '2030-01-01' },
  );

  assert.equal(response.statusCode, 403);
});

test('the past term of a removed member cannot be extended to today', async () => {
  const fixture = await createOfficeFixture(server, EXPIRED_TERM);
  const removeUrl = `${fixture.calendarUrl}/members/${fixture.officer.id}/remove`;
  await fetchBody(server, fixture.advisor, 'POST', removeUrl, { isBlocked: false });

  assert.equal((await putTerm(fixture, { termEnd: '2027-03-01' }, EXPIRED_TERM)).statusCode, 404);
});

test('an installation of another calendar is refused', async () => {
  const { advisor, calendarUrl } = await createOfficeFixture(server);
  const [foreignOffice] = (await createOfficeFixture(server)).offices;
  const installationUrl = `${calendarUrl}/installations/${foreignOffice.installations[0].id}`;

  assert.equal((await putTerm({ advisor, installationUrl }, {})).statusCode, 404);
  assert.equal((await server.request(advisor, 'POST', `${installationUrl}/end`)).statusCode, 404);
  assert.equal((await server.request(advisor, 'DELETE', installationUrl)).statusCode, 404);
});

test('ending a term makes yesterday its last day', async () => {
  const fixture = await createOfficeFixture(server);

  await fetchBody(server, fixture.advisor, 'POST', `${fixture.installationUrl}/end`);

  assert.deepEqual(await listTerms(fixture), ['Eli Brandt 2027-01-01 2027-02-28']);
});

test('ending a term on its first day deletes it', async () => {
  const fixture = await createOfficeFixture(server, { ...CURRENT_TERM, termStart: '2027-03-01' });

  await fetchBody(server, fixture.advisor, 'POST', `${fixture.installationUrl}/end`);

  assert.deepEqual(await listTerms(fixture), []);
});

test('a past term can be deleted', async () => {
  const fixture = await createOfficeFixture(server, EXPIRED_TERM);

  await fetchBody(server, fixture.advisor, 'DELETE', fixture.installationUrl);

  assert.deepEqual(await listTerms(fixture), []);
});
