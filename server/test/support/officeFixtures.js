import { insertInstallationRecord } from '../../dev/records.js';
import { createCalendarFixture, createMember, createUser, fetchBody } from './fixtures.js';

/** Both are relative to the test clock's initial time. */
export const CURRENT_TERM = { termStart: '2027-01-01', termEnd: '2027-06-30' };
export const EXPIRED_TERM = { termStart: '2026-09-01', termEnd: '2027-02-28' };

export const CALENDAR_REQUEST_FIELDS = {
  name: 'Bluff City Assembly',
  organization: 'rainbow',
  address: '215 Locust St, Dubuque, IA',
  contactRole: 'advisor',
};

export function createAdmin(server) {
  return createUser(server, { displayName: 'Pat Admin', isAdmin: true });
}

export function requestCalendar(server, user, overrides) {
  const fields = { ...CALENDAR_REQUEST_FIELDS, ...overrides };
  return fetchBody(server, user, 'POST', '/v1/me/calendar-requests', fields);
}

export async function listOffices(server, { calendarId, advisor }) {
  return (await fetchBody(server, advisor, 'GET', `/v1/calendars/${calendarId}/offices`)).offices;
}

/** Returns a new member who holds an office with the officer role, by default the first office. */
export async function createOfficer(server, calendarId, { displayName = 'Eli Brandt', ...term }) {
  const officer = await createMember(server, calendarId, { displayName, age: 17 });
  await insertInstallationRecord(server.pool, { calendarId, userId: officer.id, ...term });
  return officer;
}

/** Returns a calendar fixture with `calendarUrl`, `offices`, and `officer` in the first of them. */
export async function createOfficeFixture(server, term = CURRENT_TERM, calendarOverrides = {}) {
  const fixture = await createCalendarFixture(server, calendarOverrides);
  const officer = await createOfficer(server, fixture.calendarId, term);
  const offices = await listOffices(server, fixture);
  const calendarUrl = `/v1/calendars/${fixture.calendarId}`;
  const installationUrl = `${calendarUrl}/installations/${offices[0].installations[0].id}`;
  return { ...fixture, officer, offices, calendarUrl, installationUrl };
}
