import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCalendarFixture,
  createMember,
  createUser,
  getErrorResult,
} from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('the profile lists the effective permissions of each membership', async () => {
  const { calendarId } = await createCalendarFixture(server);
  const scribe = await createMember(server, calendarId, { preset: 'scribe' });

  const { body } = await server.request(scribe, 'GET', '/v1/me');

  assert.deepEqual(body.memberships[0].permissions, {
    editEvents: true,
    reviewSuggestions: false,
    reviewRequests: false,
    manageMembers: false,
    recordHours: true,
  });
});

test('homeZipCode accepts ZIP+4 and sets homeGeo', async () => {
  const user = await createUser(server);

  const { body } = await server.request(user, 'PATCH', '/v1/me', { homeZipCode: '50613-1234' });

  assert.deepEqual([body.homeGeo.zipCode, body.homeGeo.city], ['50613', 'Cedar Falls']);
});

test('an unassigned homeZipCode responds 400', async () => {
  const user = await createUser(server);

  const response = await server.request(user, 'PATCH', '/v1/me', { homeZipCode: '00000' });

  assert.deepEqual(getErrorResult(response), [400, 'UNKNOWN_ZIP_CODE']);
});

test('a change of some settings keeps the others', async () => {
  const user = await createUser(server);
  await server.request(user, 'PATCH', '/v1/me', { digest: 'weekly', defaultReminders: [1440, 60] });

  const { body } = await server.request(user, 'PATCH', '/v1/me', { notifyNew: false });

  assert.deepEqual(
    [body.digest, body.defaultReminders, body.notifyNew, body.notifyChanges],
    ['weekly', [1440, 60], false, true],
  );
});

test('a blank displayName responds 400', async () => {
  const user = await createUser(server);

  const response = await server.request(user, 'PATCH', '/v1/me', { displayName: '  ' });

  assert.equal(response.statusCode, 400);
});

for (const [age, isAdult] of [
  [17, false],
  [18, true],
]) {
  test(`isAdult is ${isAdult} at ${age}`, async () => {
    const { body } = await server.request(await createUser(server, { age }), 'GET', '/v1/me');

    assert.equal(body.isAdult, isAdult);
  });
}
