import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertInstallationRecord } from '../../dev/records.js';
import {
  createCalendarFixture,
  createEventFixture,
  createMember,
  fetchBody,
  getOccurrence,
  publishEvent,
} from '../support/fixtures.js';
import {
  findOwnMembership,
  findPresetRole,
  getMembershipUrl,
  grantMemberPermissions,
  listCalendarItems,
} from '../support/membershipFixtures.js';
import { CURRENT_TERM } from '../support/officeFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const listMembers = (user, calendarId) => listCalendarItems(server, user, calendarId, 'members');
const removeMember = (user, calendarId, member, body = {}) =>
  server.request(user, 'POST', `/v1/calendars/${calendarId}/members/${member.id}/remove`, body);

test('an advisor sees the email and age group of a member', async () => {
  const { calendarId, advisor, member } = await createCalendarFixture(server);

  const [, { email, isAdult }] = await listMembers(advisor, calendarId);

  assert.deepEqual([email, isAdult], [member.email, false]);
});

test('manageMembers shows names without contact details', async () => {
  const { calendarId, member } = await createCalendarFixture(server);
  await grantMemberPermissions(server, calendarId, ['manageMembers']);

  const [{ displayName, email, phone, isAdult }] = await listMembers(member, calendarId);

  assert.deepEqual([displayName, email, phone, isAdult], ['Ada Albright', null, null, null]);
});

test('a member is listed with the role of their current office', async () => {
  const fixture = await createCalendarFixture(server);
  const { calendarId, advisor, member } = fixture;
  await insertInstallationRecord(server.pool, { calendarId, userId: member.id, ...CURRENT_TERM });

  const [, { officeRoleIds }] = await listMembers(advisor, calendarId);

  assert.deepEqual(officeRoleIds, [(await findPresetRole(server, fixture, 'officer')).id]);
});

test('the member list omits a deleted account', async () => {
  const { calendarId, advisor, member } = await createCalendarFixture(server);
  await server.pool.query('update users set deleted_at = now() where id = $1', [member.id]);

  assert.equal((await listMembers(advisor, calendarId)).length, 1);
});

test('two pages list each of 200 members once, even with equal names', async () => {
  const { calendarId, advisor } = await createCalendarFixture(server);
  for (let index = 0; index < 198; index += 1) await createMember(server, calendarId);
  const url = `/v1/calendars/${calendarId}/members?limit=100`;

  const firstPage = await fetchBody(server, advisor, 'GET', url);
  const lastPage = await fetchBody(server, advisor, 'GET', `${url}&cursor=${firstPage.nextCursor}`);

  const userIds = new Set([...firstPage.items, ...lastPage.items].map(({ userId }) => userId));
  assert.deepEqual([userIds.size, lastPage.nextCursor], [200, null]);
});

test('removal ends the current term yesterday, deletes future terms and keeps past ones', async () => {
  const { calendarId, advisor, member } = await createCalendarFixture(server);
  for (const year of [2026, 2027, 2028]) {
    const term = { termStart: `${year}-01-01`, termEnd: `${year}-06-30` };
    await insertInstallationRecord(server.pool, { calendarId, userId: member.id, ...term });
  }

  await removeMember(advisor, calendarId, member);

  const { rows } = await server.pool.query(
    'select term_end from installations where user_id = $1 order by term_end',
    [member.id],
  );
  assert.deepEqual(rows, [{ term_end: '2026-06-30' }, { term_end: '2027-02-28' }]);
});

test('removal deletes only the future RSVPs to members-only events', async () => {
  const fixture = await createEventFixture(server, { visibility: 'members' });
  const { calendarId, advisor, member } = fixture;
  const futureDates = { startDate: '2027-04-03', endDate: '2027-04-03' };
  const events = [
    fixture,
    await publishEvent(server, fixture, futureDates),
    await publishEvent(server, fixture, { ...futureDates, visibility: 'members' }),
  ];
  for (const { occurrence } of events) {
    await fetchBody(server, member, 'PUT', `/v1/occurrences/${occurrence.id}/rsvps/${member.id}`, {
      answer: 'going',
    });
  }
  server.clock.setTime('2027-03-20T18:00:00Z');

  await removeMember(advisor, calendarId, member);

  const occurrences = await Promise.all(
    events.map(({ occurrence }) => getOccurrence(server, advisor, occurrence.id)),
  );
  assert.deepEqual(
    occurrences.map(({ goingCount }) => goingCount),
    [1, 1, 0],
  );
});

test('a removed officer who is approved again has no permissions', async () => {
  const { calendarId, advisor } = await createCalendarFixture(server);
  const officer = await createMember(server, calendarId, { preset: 'officer' });
  await removeMember(advisor, calendarId, officer);

  await fetchBody(server, officer, 'PUT', getMembershipUrl(calendarId, officer), {});
  await fetchBody(
    server,
    advisor,
    'POST',
    `/v1/calendars/${calendarId}/join-requests/${officer.id}/approve`,
  );

  assert.equal((await findOwnMembership(server, officer)).permissions.editEvents, false);
});

for (const [description, preset, body, expected] of [
  ['removes a member', 'member', {}, 204],
  ['cannot block a member', 'member', { isBlocked: true }, 403],
  ['cannot remove an advisor', 'advisor', {}, 403],
]) {
  test(`manageMembers ${description}`, async () => {
    const { calendarId, member } = await createCalendarFixture(server);
    await grantMemberPermissions(server, calendarId, ['manageMembers']);
    const target = await createMember(server, calendarId, { preset });

    assert.equal((await removeMember(member, calendarId, target, body)).statusCode, expected);
  });
}

test('removing the member of another calendar responds 404', async () => {
  const { calendarId, advisor } = await createCalendarFixture(server);
  const { member } = await createCalendarFixture(server);

  assert.equal((await removeMember(advisor, calendarId, member)).statusCode, 404);
});
