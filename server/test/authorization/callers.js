import { insertInstallationRecord, insertMemberRecord } from '../../dev/records.js';
import { insertBookmark } from '../../src/modules/bookmarks/repository.js';
import { insertFollow } from '../../src/modules/follows/repository.js';
import { upsertRsvp } from '../../src/modules/rsvps/repository.js';
import { addDependent, TEEN_FIELDS } from '../support/familyFixtures.js';
import { createCalendarFixture, createMember, createUser, fetchBody } from '../support/fixtures.js';
import {
  createAdmin,
  createOfficer,
  CURRENT_TERM,
  EXPIRED_TERM,
} from '../support/officeFixtures.js';

/** A former officer, who answered and bookmarked the scenario's event before being removed. */
async function createRemovedMember({ server, calendarId, advisor, occurrence }) {
  const user = await createOfficer(server, calendarId, { ...CURRENT_TERM, sortOrder: 3 });
  const participation = { userId: user.id, occurrenceId: occurrence.id };
  await upsertRsvp(server.pool, { ...participation, answer: 'going', guestCount: 0 });
  await insertBookmark(server.pool, participation);

  const removalUrl = `/v1/calendars/${calendarId}/members/${user.id}/remove`;
  await fetchBody(server, advisor, 'POST', removalUrl, {});
  return user;
}

/** Follows the calendar and has a pending join request, neither of which grants access. */
async function createNonMember({ server, calendarId }) {
  const user = await createMember(server, calendarId, { status: 'requested' });
  await insertFollow(server.pool, { userId: user.id, calendarId });
  return user;
}

/** Not a member. Their `dependent` is a current officer, whose permissions they must not get. */
async function createGuardian({ server, calendarId }) {
  const guardian = await createUser(server);
  const dependent = await addDependent(server, guardian, TEEN_FIELDS);
  const member = { calendarId, userId: dependent.id };
  await insertMemberRecord(server.pool, member, server.clock.getTime());
  await insertInstallationRecord(server.pool, { ...member, ...CURRENT_TERM, sortOrder: 4 });
  return { ...guardian, dependent };
}

/**
 * Every operation is called by each of these. `create(fixture)` returns a user with a `token`, or
 * the `headers` of a caller without an account. The rules in access.js refer to `groups`:
 *
 * - viewer: sees the calendar's content. On a public calendar every caller is one.
 * - member: also sees its people, as an active member or the guardian of one.
 * - owner: the user who owns the suggestion, subscription, hour entry or other personal resource.
 */
export const CALLERS = {
  guest: { groups: [], create: () => ({ headers: {} }) },
  nonMember: { groups: [], create: createNonMember },
  removedMember: { groups: ['minor'], create: createRemovedMember },
  otherCalendarAdvisor: {
    groups: [],
    create: async ({ server }) => (await createCalendarFixture(server)).advisor,
  },
  member: { groups: ['viewer', 'member', 'owner', 'minor'], create: ({ member }) => member },
  expiredOfficer: {
    groups: ['viewer', 'member', 'minor'],
    create: ({ server, calendarId }) => createOfficer(server, calendarId, EXPIRED_TERM),
  },
  officer: {
    groups: ['viewer', 'member', 'officer', 'minor'],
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
  unrelatedAdult: { groups: [], create: ({ server }) => createUser(server) },
  // After the callers who are refused, because its requests can delete the dependent.
  guardian: { groups: ['viewer', 'member', 'guardian'], create: createGuardian },
  // Last, because the requests of the other callers are prepared with this account.
  advisor: { groups: ['viewer', 'member', 'advisor'], create: ({ advisor }) => advisor },
};
