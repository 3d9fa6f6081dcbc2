import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { insertInstallationRecord } from '../../dev/records.js';
import { createMember, publishEvent } from '../support/fixtures.js';
import {
  addManualHours,
  createServiceFixture,
  markMemberPresent,
} from '../support/hourFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function getReport({ serviceLead, calendarId }, path) {
  return server.request(serviceLead, 'GET', `/v1/calendars/${calendarId}/${path}`);
}

async function exportRows(fixture, report) {
  return parse((await getReport(fixture, `hour-export?report=${report}`)).rawBody, { bom: true });
}

/** The member has attended a service event and a meeting, and has one manual entry. */
async function createRecordedFixture() {
  const fixture = await createServiceFixture(server);
  const meeting = await publishEvent(server, fixture, {
    title: 'Stated Meeting',
    type: 'meeting',
    startDate: '2027-02-23',
    endDate: '2027-02-23',
  });
  await markMemberPresent(server, fixture);
  await markMemberPresent(server, { ...fixture, ...meeting });
  await addManualHours(server, fixture);
  return fixture;
}

test('totals list every active member, most hours first', async () => {
  const { body } = await getReport(await createRecordedFixture(), 'hour-totals');

  assert.deepEqual(
    body.members.map(({ displayName, hours, attendanceCount }) => [
      displayName,
      hours,
      attendanceCount,
    ]),
    [
      ['Max Meyer', 4, 2],
      ['Ada Albright', 0, 0],
      ['Lee Lead', 0, 0],
    ],
  );
});

test('a date range includes both of its ends', async () => {
  const fixture = await createRecordedFixture();

  const { body } = await getReport(fixture, 'hour-totals?fromDate=2027-02-20&toDate=2027-02-20');

  assert.equal(body.totalHours, 1.5);
});

test('a reversed date range is refused', async () => {
  const fixture = await createServiceFixture(server);

  const { body } = await getReport(fixture, 'hour-totals?fromDate=2027-02-20&toDate=2027-02-19');

  assert.equal(body.code, 'INVALID_DATE_RANGE');
});

test('the term is the half year when no officer is installed', async () => {
  const { body } = await getReport(await createServiceFixture(server), 'hour-totals');

  assert.deepEqual([body.fromDate, body.toDate], ['2027-01-01', '2027-06-30']);
});

test('the term has the dates that most current officers share', async () => {
  const fixture = await createServiceFixture(server);
  const { calendarId, member } = fixture;
  const slate = { calendarId, userId: member.id, termStart: '2026-11-15', termEnd: '2027-03-14' };
  await insertInstallationRecord(server.pool, { ...slate, sortOrder: 1 });
  await insertInstallationRecord(server.pool, { ...slate, sortOrder: 2 });
  await insertInstallationRecord(server.pool, { ...slate, sortOrder: 3, termStart: '2027-02-01' });

  const { body } = await getReport(fixture, 'hour-totals');

  assert.deepEqual([body.fromDate, body.toDate], ['2026-11-15', '2027-03-14']);
});

test('a removed member stays in the totals', async () => {
  const fixture = await createRecordedFixture();
  await server.pool.query(`update memberships set status = 'removed' where user_id = $1`, [
    fixture.member.id,
  ]);

  const [{ hours, isActive }] = (await getReport(fixture, 'hour-totals')).body.members;

  assert.deepEqual([hours, isActive], [4, false]);
});

test('a deleted account appears in neither the totals nor the export', async () => {
  const fixture = await createRecordedFixture();
  await server.pool.query('update users set deleted_at = now() where id = $1', [fixture.member.id]);

  assert.equal((await getReport(fixture, 'hour-totals')).body.members.length, 2);
  assert.equal((await exportRows(fixture, 'hours')).length, 1);
});

test('the entries of one member include attendance without hours', async () => {
  const fixture = await createRecordedFixture();
  await addManualHours(server, fixture, { userIds: [fixture.advisor.id] });

  const { body } = await getReport(fixture, `hour-entries?userId=${fixture.member.id}`);

  assert.deepEqual(
    body.items.map(({ hours }) => hours),
    [2.5, 0, 1.5],
  );
});

test('the hours export has one row per entry with hours', async () => {
  assert.deepEqual(await exportRows(await createRecordedFixture(), 'hours'), [
    ['Date', 'Member', 'Activity', 'Hours', 'Recorded by', 'Corrected by'],
    ['2027-02-20', 'Max Meyer', 'Raking leaves', '1.5', 'Lee Lead', ''],
    ['2027-02-27', 'Max Meyer', 'Trail Cleanup', '2.5', 'Lee Lead', ''],
  ]);
});

test('the attendance export has one row per attendee and event', async () => {
  assert.deepEqual(await exportRows(await createRecordedFixture(), 'attendance'), [
    ['Date', 'Event', 'Member', 'Recorded by'],
    ['2027-02-23', 'Stated Meeting', 'Max Meyer', 'Lee Lead'],
    ['2027-02-27', 'Trail Cleanup', 'Max Meyer', 'Lee Lead'],
  ]);
});

for (const [displayName, expectedCell] of [
  ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
  ['@Sam', "'@Sam"],
  ['Zoë "Z" Muñoz, Jr.', 'Zoë "Z" Muñoz, Jr.'],
]) {
  test(`the name ${displayName} is exported as the text ${expectedCell}`, async () => {
    const fixture = await createServiceFixture(server);
    const member = await createMember(server, fixture.calendarId, { displayName });
    await addManualHours(server, { ...fixture, member });

    const [, row] = await exportRows(fixture, 'hours');

    assert.equal(row[1], expectedCell);
  });
}

test('an export starts with the UTF-8 byte order mark', async () => {
  const { rawBody } = await getReport(await createRecordedFixture(), 'hour-export');

  assert.equal(rawBody.subarray(0, 3).toString('hex'), 'efbbbf');
});
