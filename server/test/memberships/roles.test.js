import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPermissionFlags, PERMISSION_NAMES } from '../../src/modules/permissions/schemas.js';
import {
  createCalendarFixture,
  createMember,
  fetchBody,
  getErrorResult,
} from '../support/fixtures.js';
import {
  findOwnMembership,
  findPresetRole,
  grantMemberPermissions,
} from '../support/membershipFixtures.js';
import { listTitles } from '../support/notificationFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const ROLE_FIELDS = {
  name: 'Greeter',
  preset: 'member',
  permissions: createPermissionFlags(['reviewRequests']),
  baseVersion: 1,
};

async function createRoleFixture(preset) {
  const fixture = await createCalendarFixture(server);
  const role = await findPresetRole(server, fixture, preset);
  const url = `/v1/calendars/${fixture.calendarId}`;
  return {
    ...fixture,
    role,
    rolesUrl: `${url}/roles`,
    roleUrl: `${url}/roles/${role.id}`,
    getAssignmentUrl: (user, roleId = role.id) => `${url}/members/${user.id}/roles/${roleId}`,
  };
}

test('a new role grants its permissions once assigned', async () => {
  const { advisor, member, rolesUrl, getAssignmentUrl } = await createRoleFixture('member');
  const role = await fetchBody(server, advisor, 'POST', rolesUrl, ROLE_FIELDS);

  await fetchBody(server, advisor, 'PUT', getAssignmentUrl(member, role.id));

  assert.deepEqual((await findOwnMembership(server, member)).permissions, ROLE_FIELDS.permissions);
});

test('deleting a role ends its permissions', async () => {
  const { calendarId, advisor, roleUrl } = await createRoleFixture('officer');
  const officer = await createMember(server, calendarId, { preset: 'officer' });

  await fetchBody(server, advisor, 'DELETE', roleUrl);

  assert.equal((await findOwnMembership(server, officer)).permissions.editEvents, false);
});

test('a stale save responds 409 with the stored role', async () => {
  const { advisor, roleUrl } = await createRoleFixture('officer');
  await fetchBody(server, advisor, 'PUT', roleUrl, ROLE_FIELDS);

  const { body } = await server.request(advisor, 'PUT', roleUrl, { ...ROLE_FIELDS, name: 'Usher' });

  assert.deepEqual(
    [body.code, body.details.name, body.details.version],
    ['VERSION_CONFLICT', 'Greeter', 2],
  );
});

test('a role name is unique without regard to case', async () => {
  const { advisor, roleUrl } = await createRoleFixture('officer');

  const response = await server.request(advisor, 'PUT', roleUrl, {
    ...ROLE_FIELDS,
    name: ' SCRIBE',
  });

  assert.deepEqual(getErrorResult(response), [409, 'ROLE_NAME_TAKEN']);
});

test('a member with every permission cannot create, edit or assign a role', async () => {
  const { calendarId, member, rolesUrl, roleUrl, getAssignmentUrl } =
    await createRoleFixture('officer');
  await grantMemberPermissions(server, calendarId, PERMISSION_NAMES);

  const responses = await Promise.all([
    server.request(member, 'POST', rolesUrl, ROLE_FIELDS),
    server.request(member, 'PUT', roleUrl, ROLE_FIELDS),
    server.request(member, 'PUT', getAssignmentUrl(member)),
  ]);

  assert.deepEqual(
    responses.map(({ statusCode }) => statusCode),
    [403, 403, 403],
  );
});

test('a role cannot take the advisor preset', async () => {
  const { advisor, roleUrl } = await createRoleFixture('officer');

  const response = await server.request(advisor, 'PUT', roleUrl, {
    ...ROLE_FIELDS,
    preset: 'advisor',
  });

  assert.equal(response.statusCode, 400);
});

for (const [method, body] of [['PUT', ROLE_FIELDS], ['DELETE']]) {
  test(`${method} on the advisor role responds 409`, async () => {
    const { advisor, roleUrl } = await createRoleFixture('advisor');

    const response = await server.request(advisor, method, roleUrl, body);

    assert.deepEqual(getErrorResult(response), [409, 'ADVISOR_ROLE_FIXED']);
  });
}

test('a youth cannot become an advisor', async () => {
  const { advisor, member, getAssignmentUrl } = await createRoleFixture('advisor');

  const response = await server.request(advisor, 'PUT', getAssignmentUrl(member));

  assert.deepEqual(getErrorResult(response), [409, 'ADVISOR_NOT_ADULT']);
});

test('a member who is given the advisor role is notified', async () => {
  const { calendarId, advisor, getAssignmentUrl } = await createRoleFixture('advisor');
  const adult = await createMember(server, calendarId);

  await fetchBody(server, advisor, 'PUT', getAssignmentUrl(adult));

  assert.deepEqual(await listTitles(server, adult), ['You’re now an advisor']);
});

test('the last advisor cannot step down', async () => {
  const { advisor, getAssignmentUrl } = await createRoleFixture('advisor');

  const response = await server.request(advisor, 'DELETE', getAssignmentUrl(advisor));

  assert.deepEqual(getErrorResult(response), [409, 'LAST_ADVISOR']);
});

test('an advisor steps down after appointing another adult', async () => {
  const { calendarId, advisor, getAssignmentUrl } = await createRoleFixture('advisor');
  await fetchBody(server, advisor, 'PUT', getAssignmentUrl(await createMember(server, calendarId)));

  await fetchBody(server, advisor, 'DELETE', getAssignmentUrl(advisor));

  assert.equal((await findOwnMembership(server, advisor)).isAdvisor, false);
});

test('the role or member of another calendar responds 404', async () => {
  const { advisor, member, rolesUrl, getAssignmentUrl } = await createRoleFixture('officer');
  const foreign = await createRoleFixture('officer');

  const responses = await Promise.all([
    server.request(advisor, 'PUT', getAssignmentUrl(member, foreign.role.id)),
    server.request(advisor, 'PUT', getAssignmentUrl(foreign.member)),
    server.request(advisor, 'PUT', `${rolesUrl}/${foreign.role.id}`, ROLE_FIELDS),
    server.request(advisor, 'DELETE', `${rolesUrl}/${foreign.role.id}`),
  ]);

  assert.deepEqual(
    responses.map(({ statusCode }) => statusCode),
    [404, 404, 404, 404],
  );
});
