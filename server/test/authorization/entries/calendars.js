import { createMember } from '../../support/fixtures.js';
import { createRequester } from '../../support/membershipFixtures.js';
import { ADVISORS, createOwnUserEntries, EDITORS, MEMBERS, PUBLIC, SIGNED_IN } from '../access.js';
import { createRoleFields, postAsAdvisor } from '../pathParameters.js';

async function createRequesterParams({ server, calendarId }) {
  return { userId: (await createRequester(server, calendarId)).id };
}

async function createBlockedUserParams(scenario) {
  const { id } = await createMember(scenario.server, scenario.calendarId);
  await postAsAdvisor(scenario, `members/${id}/remove`, { isBlocked: true });
  return { userId: id };
}

export default {
  searchPlaces: { ...PUBLIC, query: { query: 'Ames' } },
  suggestAddresses: { ...SIGNED_IN, query: { query: 'Ames' } },

  listCalendars: PUBLIC,
  getCalendar: PUBLIC,
  updateCalendar: { ...ADVISORS, body: { baseVersion: 1, meetingSchedule: 'Sundays at 2' } },
  getManageSummary: EDITORS,
  followCalendar: SIGNED_IN,
  unfollowCalendar: SIGNED_IN,

  joinCalendar: createOwnUserEntries({ body: {} }),
  leaveCalendar: createOwnUserEntries({
    // The last advisor cannot leave.
    setUp: ({ server, calendarId }) => createMember(server, calendarId, { preset: 'advisor' }),
  }),
  listJoinRequests: ADVISORS,
  approveJoinRequest: { ...ADVISORS, params: createRequesterParams },
  declineJoinRequest: { ...ADVISORS, params: createRequesterParams, body: { reason: 'Full.' } },

  listInvites: ADVISORS,
  createInvite: { ...ADVISORS, body: {} },
  revokeInvite: ADVISORS,
  previewInvite: PUBLIC,

  listMembers: MEMBERS,
  removeMember: { ...ADVISORS, body: {} },
  listBlockedUsers: ADVISORS,
  unblockUser: { ...ADVISORS, params: createBlockedUserParams },

  listRoles: ADVISORS,
  createRole: { ...ADVISORS, body: createRoleFields },
  updateRole: { ...ADVISORS, body: () => ({ ...createRoleFields(), baseVersion: 1 }) },
  deleteRole: ADVISORS,
  assignRole: ADVISORS,
  unassignRole: ADVISORS,
};
