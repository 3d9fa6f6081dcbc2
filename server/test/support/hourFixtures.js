import { createEventFixture, createMember, fetchBody } from './fixtures.js';

/** Two and a half hours, two days before the test clock's initial time. */
const SERVICE_EVENT_FIELDS = {
  title: 'Trail Cleanup',
  type: 'service',
  startDate: '2027-02-27',
  startTime: '09:00',
  endDate: '2027-02-27',
  endTime: '11:30',
};

export const ENTRY_FIELDS = { title: 'Raking leaves', date: '2027-02-20', hours: 1.5 };

/** Returns an event fixture for a past service event, with a `serviceLead`. */
export async function createServiceFixture(server, eventOverrides) {
  const fixture = await createEventFixture(server, { ...SERVICE_EVENT_FIELDS, ...eventOverrides });
  const serviceLead = await createMember(server, fixture.calendarId, {
    preset: 'serviceLead',
    displayName: 'Lee Lead',
  });
  return { ...fixture, serviceLead };
}

/** Marks the fixture's member present, as its service lead; returns the entry. */
export function markMemberPresent(server, { serviceLead, occurrence, member }) {
  const url = `/v1/occurrences/${occurrence.id}/attendance/${member.id}`;
  return fetchBody(server, serviceLead, 'PUT', url, {});
}

/** Enters hours without an event for the fixture's member, as its service lead. */
export function addManualHours(server, { serviceLead, calendarId, member }, overrides) {
  const body = { ...ENTRY_FIELDS, userIds: [member.id], ...overrides };
  return fetchBody(server, serviceLead, 'POST', `/v1/calendars/${calendarId}/hour-entries`, body);
}

export async function listOwnEntries(server, user) {
  return (await fetchBody(server, user, 'GET', `/v1/users/${user.id}/hour-entries`)).items;
}
