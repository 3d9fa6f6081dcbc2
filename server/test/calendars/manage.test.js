import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertInstallationRecord } from '../../dev/records.js';
import {
  createCalendarFixture,
  createEventFixture,
  createMember,
  fetchBody,
  getErrorResult,
} from '../support/fixtures.js';
import { createInvite, createRequester } from '../support/membershipFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const updateCalendar = ({ calendarId, advisor }, fields) =>
  server.request(advisor, 'PUT', `/v1/calendars/${calendarId}`, { baseVersion: 1, ...fields });
const getSummary = (user, calendarId) =>
  fetchBody(server, user, 'GET', `/v1/calendars/${calendarId}/manage-summary`);

test('a new address moves the calendar to the coordinates of its city, not its ZIP code', async () => {
  const fixture = await createCalendarFixture(server, { city: 'Tucson', state: 'AZ' });

  const { body } = await updateCalendar(fixture, { address: '12 Elm St 50613-1234' });

  assert.deepEqual(
    [body.city, body.region, body.geo],
    ['Cedar Falls', 'Iowa', { lat: 42.528, lng: -92.445 }],
  );
});

test('an omitted visibility keeps the stored one', async () => {
  const fixture = await createCalendarFixture(server, { visibility: 'members' });

  const { body } = await updateCalendar(fixture, { description: 'New' });

  assert.deepEqual([body.description, body.visibility], ['New', 'members']);
});

test('a stale save responds 409 with the stored calendar', async () => {
  const fixture = await createCalendarFixture(server);
  await updateCalendar(fixture, { timeZone: 'America/Denver' });

  const { body } = await updateCalendar(fixture, { timeZone: 'America/New_York' });

  assert.deepEqual([body.code, body.details.timeZone], ['VERSION_CONFLICT', 'America/Denver']);
});

for (const [fields, code] of [
  [{ address: 'Behind the school' }, 'UNKNOWN_PLACE'],
  [{ timeZone: 'America/Nowhere' }, 'VALIDATION_FAILED'],
  [{ timeZone: 'america/denver' }, 'UNKNOWN_TIME_ZONE'],
  [{ name: ' ' }, 'VALIDATION_FAILED'],
]) {
  test(`${JSON.stringify(fields)} responds 400 ${code}`, async () => {
    const response = await updateCalendar(await createCalendarFixture(server), fields);

    assert.deepEqual(getErrorResult(response), [400, code]);
  });
}

test('the summary of an advisor has every count', async () => {
  const { calendarId, advisor, member } = await createEventFixture(server, {
    rrule: 'FREQ=WEEKLY',
  });
  await createRequester(server, calendarId);
  await insertInstallationRecord(server.pool, {
    calendarId,
    userId: member.id,
    termStart: '2027-01-01',
    termEnd: '2027-06-30',
  });

  assert.deepEqual(await getSummary(advisor, calendarId), {
    requestCount: 1,
    suggestionCount: 0,
    upcomingEventCount: 1,
    memberCount: 2,
    roleCount: 5,
    termEnd: '2027-06-30',
    termHourTotal: 0,
    visibility: 'public',
    setup: {
      hasMeetingSchedule: true,
      hasEvents: true,
      hasInvited: false,
      hasOfficeRoles: true,
      hasInstallations: true,
    },
  });
});

test('no setup step of a new calendar is done', async () => {
  const { calendarId, advisor } = await createCalendarFixture(server, { meetingSchedule: '' });

  const { setup } = await getSummary(advisor, calendarId);

  assert.deepEqual(Object.values(setup), [false, false, false, false, false]);
});

test('an invite completes its setup step', async () => {
  const fixture = await createCalendarFixture(server);

  await createInvite(server, fixture);

  assert.equal((await getSummary(fixture.advisor, fixture.calendarId)).setup.hasInvited, true);
});

test('a member who joins after the calendar was created completes the invite step', async () => {
  const { calendarId, advisor } = await createCalendarFixture(server);
  server.clock.setTime('2027-03-02T18:00:00Z');

  await createMember(server, calendarId);

  assert.equal((await getSummary(advisor, calendarId)).setup.hasInvited, true);
});

test('the summary of an officer has only the counts of their permissions', async () => {
  const { calendarId } = await createCalendarFixture(server);
  const officer = await createMember(server, calendarId, { preset: 'officer' });

  assert.deepEqual(await getSummary(officer, calendarId), {
    suggestionCount: 0,
    upcomingEventCount: 0,
  });
});
