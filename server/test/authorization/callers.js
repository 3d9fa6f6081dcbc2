import { createCalendarFixture, createMember, fetchBody } from '../support/fixtures.js';
import {
  createAdmin,
  createOfficer,
  CURRENT_TERM,
  EXPIRED_TERM,
} from '../support/officeFixtures.js';

/** A former officer, who answered and bookmarked the scenario's event before being removed. */
async function createRemovedMember({ server, calendarId, advisor, occurrence }) {
  const user = await createOfficer(server, calendarId, { ...CURRENT_TERM, sortOrder: 3 });
  const rsvpUrl = `/v1/occurrences/${occurrence.id}/rsvps/${user.id}`;
  await fetchBody(server, user, 'PUT', rsvpUrl, { answer: 'going' });
  await fetchBody(server, user, 'PUT', `/v1/me/bookmarks/${occurrence.id}`);

  const removalUrl = `/v1/calendars/${calendarId}/members/${user.id}/remove`;
  await fetchBody(server, advisor, 'POST', removalUrl, {});
  return user;
}

/** Follows the calendar and has a pending join request, neither of which grants access. */
async function createNonMember({ server, calendarId }) {
  const user = await createMember(server, calendarId, { status: 'requested' });
  await fetchBody(server, user, 'PUT', `/v1/me/follows/${calendarId}`);
  return user;
}

/**
 * Every operation is called by each of these. `create(fixture)` returns a user with a `token`, or
 * the `headers` of a caller without an account. The rules in access.js refer to `groups`:
 *
 * - viewer: sees the calendar's content. On a public calendar every caller is one.
 * - owner: the user who owns the suggestion, subscription, hour entry or other personal resource.
 */
export const CALLERS = {
  guest: { groups: [], create: () => ({ headers: {} }) },
  nonMember: { groups: [], create: createNonMember },
  removedMember: { groups: [], create: createRemovedMember },
  otherCalendarAdvisor: {
    groups: [],
    create: async ({ server }) => (await createCalendarFixture(server)).advisor,
  },
  member: { groups: ['viewer', 'member', 'owner'], create: ({ member }) => member },
  expiredOfficer: {
    groups: ['viewer', 'member'],
    create: ({ server, calendarId }) => createOfficer(server, calendarId, EXPIRED_TERM),
  },
  officer: {
    groups: ['viewer', 'member', 'officer'],
    create: ({ server, calendarId }) =>
      createOfficer(server, calendarId, { ...CURRENT_TERM, sortOrder: 2 }),
  },
  admin: { groups: ['admin'], create: ({ server }) => createAdmin(server) },
  smsGateway: {
    groups: ['smsGateway'],
    create: ({ server }) => ({
      headers: { authorization: `Basic ${btoa(`gateway:${server.config.SMS_WEBHOOK_SECRET}`)}` },
    }),
  },
  // Last, because the requests of the other callers are prepared with this account.
  advisor: { groups: ['viewer', 'member', 'advisor'], create: ({ advisor }) => advisor },
};
