import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMember, createUser, fetchBody } from '../support/fixtures.js';
import {
  createServiceFixture,
  listOwnEntries,
  markMemberPresent,
} from '../support/hourFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const FUTURE_DATES = { startDate: '2027-03-06', endDate: '2027-03-06' };

function getAttendance(user, occurrence) {
  return server.request(user, 'GET', `/v1/occurrences/${occurrence.id}/attendance`);
}

function putAttendance(user, occurrence, attendee, body = {}) {
  const url = `/v1/occurrences/${occurrence.id}/attendance/${attendee.id}`;
  return server.request(user, 'PUT', url, body);
}

test('the roster lists active members, with those who answered going first', async () => {
  const { calendarId, serviceLead, member, occurrence } = await createServiceFixture(
    server,
    FUTURE_DATES,
  );
  await createMember(server, calendarId, { status: 'requested' });
  const rsvpUrl = `/v1/occurrences/${occurrence.id}/rsvps/${member.id}`;
  await fetchBody(server, member, 'PUT', rsvpUrl, { answer: 'going' });

  const { body } = await getAttendance(serviceLead, occurrence);

  assert.deepEqual(
    body.roster.map(({ displayName, answer, entry }) => [displayName, answer, entry]),
    [
      ['Max Meyer', 'going', null],
      ['Ada Albright', null, null],
      ['Lee Lead', null, null],
    ],
  );
});

test('the roster shows who recorded each attendee', async () => {
  const fixture = await createServiceFixture(server);
  await markMemberPresent(server, fixture);

  const { body } = await getAttendance(fixture.advisor, fixture.occurrence);

  assert.equal(body.roster.at(-1).entry.recordedByName, 'Lee Lead');
});

for (const [description, eventFields, expectedHours] of [
  ['a service event of 150 minutes', {}, 2.5],
  ['a service event of 100 minutes', { endTime: '10:40' }, 1.75],
  ['a service event of 5 minutes', { endTime: '09:05' }, 0.25],
  ['an all-day service event', { allDay: true, startTime: null, endTime: null }, 8],
  ['a service event over two days', { startDate: '2027-02-26' }, 16],
  ['a service event over two months', { startDate: '2027-01-01' }, 200],
  ['a meeting', { type: 'meeting' }, 0],
]) {
  test(`attending ${description} earns ${expectedHours} hours`, async () => {
    const fixture = await createServiceFixture(server, eventFields);

    assert.equal((await markMemberPresent(server, fixture)).hours, expectedHours);
  });
}

test('attendance opens at the start of the occurrence', async () => {
  const { serviceLead, member, occurrence } = await createServiceFixture(server, FUTURE_DATES);

  server.clock.setTime('2027-03-06T14:59:59Z');
  const early = await putAttendance(serviceLead, occurrence, member);
  server.clock.setTime('2027-03-06T15:00:00Z');
  const onTime = await putAttendance(serviceLead, occurrence, member);

  assert.deepEqual([early.body.code, onTime.statusCode], ['OCCURRENCE_NOT_STARTED', 200]);
});

test('a cancelled occurrence takes no attendance', async () => {
  const { advisor, member, occurrence } = await createServiceFixture(server, FUTURE_DATES);
  const cancelUrl = `/v1/occurrences/${occurrence.id}/cancel`;
  await fetchBody(server, advisor, 'POST', cancelUrl, { baseVersion: 1 });
  server.clock.setTime('2027-03-07T00:00:00Z');

  const { body } = await putAttendance(advisor, occurrence, member);

  assert.equal(body.code, 'OCCURRENCE_CANCELLED');
});

test('a non-member cannot be marked present', async () => {
  const { serviceLead, occurrence } = await createServiceFixture(server);

  const { body } = await putAttendance(serviceLead, occurrence, await createUser(server));

  assert.equal(body.code, 'NOT_ACTIVE_MEMBER');
});

test('two recorders marking the same members at once create one entry each', async () => {
  const { advisor, serviceLead, member, occurrence } = await createServiceFixture(server);

  const responses = await Promise.all([
    putAttendance(advisor, occurrence, member),
    putAttendance(serviceLead, occurrence, member),
    putAttendance(advisor, occurrence, serviceLead),
    putAttendance(serviceLead, occurrence, serviceLead),
  ]);

  assert.deepEqual(
    responses.map(({ statusCode }) => statusCode),
    [200, 200, 200, 200],
  );
  assert.equal(new Set(responses.map(({ body }) => body.id)).size, 2);
});

test('a second recorder does not overwrite the hours of the first', async () => {
  const { advisor, serviceLead, member, occurrence } = await createServiceFixture(server);
  await putAttendance(serviceLead, occurrence, member, { hours: 1.25 });

  const { body } = await putAttendance(advisor, occurrence, member);

  assert.deepEqual([body.hours, body.recordedByName], [1.25, 'Lee Lead']);
});

test('deleting the event keeps the hours, with its title and date', async () => {
  const fixture = await createServiceFixture(server);
  await markMemberPresent(server, fixture);

  await fetchBody(
    server,
    fixture.advisor,
    'DELETE',
    `/v1/events/${fixture.event.id}?baseVersion=1`,
  );

  const [{ title, date, hours }] = await listOwnEntries(server, fixture.member);
  assert.deepEqual([title, date, hours], ['Trail Cleanup', '2027-02-27', 2.5]);
});

for (const [description, sql, expectedName] of [
  ['leaves the chapter', 'delete from memberships where user_id = $1', 'Lee Lead'],
  ['deletes their account', 'update users set deleted_at = now() where id = $1', null],
  ['is purged', 'delete from users where id = $1', null],
]) {
  test(`the hours remain after their recorder ${description}`, async () => {
    const fixture = await createServiceFixture(server);
    await markMemberPresent(server, fixture);

    await server.pool.query(sql, [fixture.serviceLead.id]);

    const [{ hours, recordedByName }] = await listOwnEntries(server, fixture.member);
    assert.deepEqual([hours, recordedByName], [2.5, expectedName]);
  });
}
