import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser, EVENT_FIELDS, fetchBody, GUEST } from '../support/fixtures.js';
import {
  createOfficeFixture,
  CURRENT_TERM,
  EXPIRED_TERM,
  listOffices,
} from '../support/officeFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function getRoleId({ advisor, calendarUrl }, preset) {
  const { items } = await fetchBody(server, advisor, 'GET', `${calendarUrl}/roles`);
  return items.find((role) => role.preset === preset).id;
}

function patchOffice({ advisor, calendarUrl, offices }, changes, officeId = offices[0].id) {
  return server.request(advisor, 'PATCH', `${calendarUrl}/offices/${officeId}`, changes);
}

function putOrder({ advisor, calendarUrl }, offices) {
  const officeIds = offices.map(({ id }) => id);
  return server.request(advisor, 'PUT', `${calendarUrl}/office-order`, { officeIds });
}

function postEvent({ officer, calendarUrl }) {
  return server.request(officer, 'POST', `${calendarUrl}/events`, EVENT_FIELDS);
}

async function getFirstOfficer(user, { calendarUrl }) {
  return (await fetchBody(server, user, 'GET', `${calendarUrl}/officers`)).items[0];
}

test('a new office is added last, without a role', async () => {
  const { advisor, calendarUrl } = await createOfficeFixture(server);

  const { offices } = await fetchBody(server, advisor, 'POST', `${calendarUrl}/offices`, {
    title: ' Sentinel ',
  });

  assert.equal(offices.at(-1).title, 'Sentinel');
  assert.equal(offices.at(-1).roleId, null);
});

test('the 61st office is refused', async () => {
  const { advisor, calendarUrl, offices } = await createOfficeFixture(server);
  const postOffice = () =>
    server.request(advisor, 'POST', `${calendarUrl}/offices`, { title: 'Preceptor' });
  for (let count = offices.length; count < 60; count += 1) await postOffice();

  assert.equal((await postOffice()).body.code, 'OFFICE_LIMIT_REACHED');
});

test('renaming an office keeps its role', async () => {
  const { body } = await patchOffice(await createOfficeFixture(server), { title: 'President' });

  assert.equal(body.offices[0].title, 'President');
  assert.equal(body.offices[0].roleName, 'Officer');
});

test('linking an office to another role changes what its holder can do', async () => {
  const fixture = await createOfficeFixture(server);

  await patchOffice(fixture, { roleId: await getRoleId(fixture, 'serviceLead') });

  assert.equal((await postEvent(fixture)).statusCode, 403);
});

test('an office cannot grant the advisor role', async () => {
  const fixture = await createOfficeFixture(server);

  const { body } = await patchOffice(fixture, { roleId: await getRoleId(fixture, 'advisor') });

  assert.equal(body.code, 'ADVISOR_ROLE_NOT_LINKABLE');
});

test('an officer cannot link their own office to another role', async () => {
  const fixture = await createOfficeFixture(server);
  const roleId = await getRoleId(fixture, 'scribe');

  const response = await patchOffice({ ...fixture, advisor: fixture.officer }, { roleId });

  assert.equal(response.statusCode, 403);
});

test('a role of another calendar is refused', async () => {
  const roleId = await getRoleId(await createOfficeFixture(server), 'scribe');

  const response = await patchOffice(await createOfficeFixture(server), { roleId });

  assert.equal(response.statusCode, 404);
});

test('an office of another calendar is refused', async () => {
  const fixture = await createOfficeFixture(server);
  const [foreignOffice] = (await createOfficeFixture(server)).offices;
  const foreignUrl = `${fixture.calendarUrl}/offices/${foreignOffice.id}`;

  assert.equal((await patchOffice(fixture, { title: 'Guide' }, foreignOffice.id)).statusCode, 404);
  assert.equal((await server.request(fixture.advisor, 'DELETE', foreignUrl)).statusCode, 404);
  assert.equal((await putOrder(fixture, fixture.offices.with(0, foreignOffice))).statusCode, 404);
});

test('removing an office withdraws its permissions', async () => {
  const fixture = await createOfficeFixture(server);
  const { advisor, calendarUrl, offices } = fixture;

  await fetchBody(server, advisor, 'DELETE', `${calendarUrl}/offices/${offices[0].id}`);

  assert.equal((await postEvent(fixture)).statusCode, 403);
});

test('the calendar page follows a new office order', async () => {
  const fixture = await createOfficeFixture(server);

  await putOrder(fixture, fixture.offices.toReversed());

  assert.equal((await getFirstOfficer(GUEST, fixture)).title, 'Marshal');
});

test('an order that omits an office changes nothing', async () => {
  const fixture = await createOfficeFixture(server);

  const { body } = await putOrder(fixture, fixture.offices.slice(1));

  assert.equal(body.code, 'OFFICE_ORDER_INCOMPLETE');
  assert.deepEqual(await listOffices(server, fixture), fixture.offices);
});

test('a member sees the full name of a holder', async () => {
  const fixture = await createOfficeFixture(server);

  assert.equal((await getFirstOfficer(fixture.member, fixture)).holderName, 'Eli Brandt');
});

for (const [displayName, expected] of [
  ['Eli Brandt', 'Eli B.'],
  ['Mary  Ann  Álvarez', 'Mary Á.'],
  ['Sam Ruiz, Jr.', 'Sam R.'],
  ['Wren', 'Wren'],
]) {
  test(`a guest sees the holder "${displayName}" as "${expected}"`, async () => {
    const fixture = await createOfficeFixture(server, { ...CURRENT_TERM, displayName });

    assert.equal((await getFirstOfficer(GUEST, fixture)).holderName, expected);
  });
}

test('to a non-member, an office held by a dependent looks vacant', async () => {
  const fixture = await createOfficeFixture(server);
  await server.pool.query('update users set is_dependent = true, email = null where id = $1', [
    fixture.officer.id,
  ]);

  assert.deepEqual(await getFirstOfficer(await createUser(server), fixture), {
    officeId: fixture.offices[0].id,
    title: 'Master Councilor',
    holderName: null,
    termEnd: null,
  });
});

test('a members-only calendar hides its offices from a non-member', async () => {
  const fixture = await createOfficeFixture(server, CURRENT_TERM, { visibility: 'members' });
  const nonMember = await createUser(server);

  const response = await server.request(nonMember, 'GET', `${fixture.calendarUrl}/officers`);

  assert.equal(response.statusCode, 404);
});

test('the calendar page omits a holder whose term has ended', async () => {
  const fixture = await createOfficeFixture(server, EXPIRED_TERM);

  assert.equal((await getFirstOfficer(fixture.member, fixture)).holderName, null);
});

test('a deleted account is listed neither as a holder nor in the history', async () => {
  const fixture = await createOfficeFixture(server);

  await server.pool.query('update users set deleted_at = now() where id = $1', [
    fixture.officer.id,
  ]);

  assert.equal((await getFirstOfficer(fixture.member, fixture)).holderName, null);
  assert.deepEqual((await listOffices(server, fixture))[0].installations, []);
});
