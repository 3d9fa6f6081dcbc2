import { createEventFixture, createUser, fetchBody } from './fixtures.js';
import { getMembershipUrl } from './membershipFixtures.js';

/** Eleven and thirteen years old at the test clock's initial time. */
export const DEPENDENT_FIELDS = { displayName: 'Nora Brandt', birthYear: 2015, birthMonth: 6 };
export const TEEN_FIELDS = { displayName: 'Eli Brandt', birthYear: 2014, birthMonth: 2 };

/** Returns the dependent with its `url`. */
export async function addDependent(server, guardian, overrides) {
  const fields = { ...DEPENDENT_FIELDS, ...overrides };
  const dependent = await fetchBody(server, guardian, 'POST', '/v1/me/dependents', fields);
  return { ...dependent, url: `/v1/me/dependents/${dependent.id}` };
}

export async function admitDependent(server, { calendarId, advisor, guardian, dependent }) {
  await fetchBody(server, guardian, 'PUT', getMembershipUrl(calendarId, dependent), {});
  const approvalUrl = `/v1/calendars/${calendarId}/join-requests/${dependent.id}/approve`;
  await fetchBody(server, advisor, 'POST', approvalUrl);
}

/** An event on a members-only calendar, with a `dependent` who is a member and a `guardian` who is not. */
export async function createFamilyFixture(server, dependentOverrides, guardianOverrides) {
  const eventFixture = await createEventFixture(server, {}, { visibility: 'members' });
  const guardian = await createUser(server, { displayName: 'Maya Brandt', ...guardianOverrides });
  const dependent = await addDependent(server, guardian, dependentOverrides);
  const fixture = { ...eventFixture, guardian, dependent };
  await admitDependent(server, fixture);
  return fixture;
}

export async function createGuardianCode(server, { guardian, dependent }) {
  return (await fetchBody(server, guardian, 'POST', `${dependent.url}/guardian-invite`)).code;
}

/** Returns a new adult who has used a guardian code and is not yet confirmed. */
export async function createClaimant(server, fixture, overrides) {
  const claimant = await createUser(server, { displayName: 'Daniel Brandt', ...overrides });
  const code = await createGuardianCode(server, fixture);
  await fetchBody(server, claimant, 'POST', '/v1/me/guardian-claims', { code });
  return claimant;
}

export async function addSecondGuardian(server, { guardian, dependent }, overrides) {
  const claimant = await createClaimant(server, { guardian, dependent }, overrides);
  await fetchBody(server, guardian, 'PUT', `${dependent.url}/guardians/${claimant.id}`);
  return claimant;
}

export function getRsvpUrl(occurrence, user) {
  return `/v1/occurrences/${occurrence.id}/rsvps/${user.id}`;
}
