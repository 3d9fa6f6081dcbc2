import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser, fetchBody, GUEST } from '../support/fixtures.js';
import {
  addManualHours,
  createServiceFixture,
  ENTRY_FIELDS,
  listOwnEntries,
  markMemberPresent,
} from '../support/hourFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function putEntry(user, { id, version, title, date }, hours) {
  const body = { baseVersion: version, title, date, hours };
  return server.request(user, 'PUT', `/v1/hour-entries/${id}`, body);
}

function deleteEntry(user, { id, version }) {
  return server.request(user, 'DELETE', `/v1/hour-entries/${id}?baseVersion=${version}`);
}

async function createGuardian(dependent) {
  const guardian = await createUser(server, { displayName: 'Pat Parent' });
  await server.pool.query('insert into guardianships (guardian_id, dependent_id) values ($1, $2)', [
    guardian.id,
    dependent.id,
  ]);
  return guardian;
}

test('a request repeated with its idempotencyKey adds the hours once', async () => {
  const fixture = await createServiceFixture(server);
  const idempotencyKey = crypto.randomUUID();

  await addManualHours(server, fixture, { idempotencyKey });
  await addManualHours(server, fixture, { idempotencyKey });

  assert.equal((await listOwnEntries(server, fixture.member)).length, 1);
});

test('a request repeated with its idempotencyKey and other hours stores the later ones', async () => {
  const fixture = await createServiceFixture(server);
  const idempotencyKey = crypto.randomUUID();

  await addManualHours(server, fixture, { idempotencyKey, hours: 1 });
  await addManualHours(server, fixture, { idempotencyKey, hours: 2 });

  const [{ hours }] = await listOwnEntries(server, fixture.member);
  assert.equal(hours, 2);
});

for (const [overrides, expectedCode] of [
  [{ hours: 1.1 }, 'VALIDATION_FAILED'],
  [{ hours: 0 }, 'VALIDATION_FAILED'],
  [{ hours: 200.25 }, 'VALIDATION_FAILED'],
  [{ title: ' ' }, 'VALIDATION_FAILED'],
  [{ date: '2027-03-02' }, 'FUTURE_DATE'],
  [{ userIds: ['00000000-0000-4000-8000-000000000001'] }, 'NOT_ACTIVE_MEMBER'],
]) {
  test(`an entry with ${JSON.stringify(overrides)} is refused with ${expectedCode}`, async () => {
    const { serviceLead, member, calendarId } = await createServiceFixture(server);
    const url = `/v1/calendars/${calendarId}/hour-entries`;
    const fields = { ...ENTRY_FIELDS, userIds: [member.id], ...overrides };

    const { body } = await server.request(serviceLead, 'POST', url, fields);

    assert.equal(body.code, expectedCode);
  });
}

test('a correction names both the recorder and the corrector', async () => {
  const fixture = await createServiceFixture(server);

  const { body } = await putEntry(fixture.advisor, await markMemberPresent(server, fixture), 3.25);

  assert.deepEqual(
    [body.hours, body.recordedByName, body.correctedByName],
    [3.25, 'Lee Lead', 'Ada Albright'],
  );
});

test('attendance can be corrected to no hours', async () => {
  const fixture = await createServiceFixture(server);

  const { body } = await putEntry(fixture.advisor, await markMemberPresent(server, fixture), 0);

  assert.equal(body.hours, 0);
});

test('a manual entry cannot be corrected to no hours', async () => {
  const fixture = await createServiceFixture(server);
  await addManualHours(server, fixture);
  const [entry] = await listOwnEntries(server, fixture.member);

  const { statusCode, body } = await putEntry(fixture.advisor, entry, 0);

  assert.deepEqual([statusCode, body.code], [400, 'VALIDATION_FAILED']);
});

test('of two simultaneous corrections, one is refused with the stored entry', async () => {
  const fixture = await createServiceFixture(server);
  const entry = await markMemberPresent(server, fixture);

  const responses = await Promise.all([
    putEntry(fixture.advisor, entry, 3),
    putEntry(fixture.serviceLead, entry, 4),
  ]);

  const [saved, refused] = responses.toSorted((a, b) => a.statusCode - b.statusCode);
  assert.equal(refused.body.code, 'VERSION_CONFLICT');
  assert.deepEqual(refused.body.details, saved.body);
});

test('a deletion removes the entry', async () => {
  const fixture = await createServiceFixture(server);

  await deleteEntry(fixture.advisor, await markMemberPresent(server, fixture));

  assert.deepEqual(await listOwnEntries(server, fixture.member), []);
});

test('a deletion that has not seen a correction is refused', async () => {
  const fixture = await createServiceFixture(server);
  const entry = await markMemberPresent(server, fixture);
  await putEntry(fixture.advisor, entry, 3);

  assert.equal((await deleteEntry(fixture.serviceLead, entry)).body.code, 'VERSION_CONFLICT');
});

test('entries are paged newest first', async () => {
  const fixture = await createServiceFixture(server);
  await addManualHours(server, fixture);
  await markMemberPresent(server, fixture);
  const url = `/v1/users/${fixture.member.id}/hour-entries?limit=1`;

  const first = await fetchBody(server, fixture.member, 'GET', url);
  const second = await fetchBody(
    server,
    fixture.member,
    'GET',
    `${url}&cursor=${first.nextCursor}`,
  );

  assert.deepEqual(
    [first.items[0].title, second.items[0].title, second.nextCursor],
    ['Trail Cleanup', 'Raking leaves', null],
  );
});

test('a guardian gets their own totals and then those of each dependent', async () => {
  const fixture = await createServiceFixture(server);
  await markMemberPresent(server, fixture);
  await addManualHours(server, fixture, { date: '2026-12-31' });
  const guardian = await createGuardian(fixture.member);

  const { people } = await fetchBody(server, guardian, 'GET', '/v1/me/hour-totals');

  const { calendarId, member } = fixture;
  assert.deepEqual(people, [
    { userId: guardian.id, displayName: 'Pat Parent', totalHours: 0, calendars: [] },
    {
      userId: member.id,
      displayName: 'Max Meyer',
      totalHours: 4,
      calendars: [{ calendarId, calendarName: 'Tallgrass Chapter', termHours: 2.5, totalHours: 4 }],
    },
  ]);
});

/** Returns the distinct statuses that `user` gets from each group of routes. */
async function collectStatuses(user, fixture) {
  const { calendarId, occurrence, member } = fixture;
  const entry = await markMemberPresent(server, fixture);
  const calendarUrl = `/v1/calendars/${calendarId}`;
  const attendanceUrl = `/v1/occurrences/${occurrence.id}/attendance`;
  const listStatuses = async (...requests) => [
    ...new Set((await Promise.all(requests)).map(({ statusCode }) => statusCode)),
  ];

  return {
    read: await listStatuses(server.request(user, 'GET', `/v1/users/${member.id}/hour-entries`)),
    correct: await listStatuses(putEntry(user, entry, 9), deleteEntry(user, entry)),
    manage: await listStatuses(
      server.request(user, 'GET', attendanceUrl),
      server.request(user, 'PUT', `${attendanceUrl}/${member.id}`, {}),
      server.request(user, 'GET', `${calendarUrl}/hour-totals`),
      server.request(user, 'GET', `${calendarUrl}/hour-entries`),
      server.request(user, 'GET', `${calendarUrl}/hour-export`),
      server.request(user, 'POST', `${calendarUrl}/hour-entries`, {
        ...ENTRY_FIELDS,
        userIds: [member.id],
      }),
    ),
  };
}

const READ_ONLY = { read: [200], correct: [403], manage: [403] };
const HIDDEN = { read: [404], correct: [404], manage: [403] };

for (const [description, getCaller, expectedStatuses] of [
  ['a member can only read their own hours', ({ member }) => member, READ_ONLY],
  [
    'a guardian can only read the hours of a dependent',
    ({ member }) => createGuardian(member),
    READ_ONLY,
  ],
  ['an unrelated adult sees no hours', () => createUser(server), HIDDEN],
  [
    'the advisor of another chapter sees no hours',
    async () => (await createServiceFixture(server)).advisor,
    HIDDEN,
  ],
  ['a guest sees no hours', () => GUEST, { read: [401], correct: [401], manage: [401] }],
]) {
  test(description, async () => {
    const fixture = await createServiceFixture(server);

    assert.deepEqual(await collectStatuses(await getCaller(fixture), fixture), expectedStatuses);
  });
}
