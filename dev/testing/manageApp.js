import { buildSample } from '../fakeApiServer/openapi';
import { buildAdvisorProfile, buildCalendar, buildPage, CALENDAR_ID, createId } from './builders';
import { createTestApp } from './testApp';

export const MEMBER = buildSample('Member', {
  userId: createId(),
  displayName: 'André Muñoz',
  isAdult: false,
});

export const ROLE = buildSample('Role', { id: createId(), name: 'Greeter', version: 1 });

const LISTS = {
  listMembers: [MEMBER, buildSample('Member', { displayName: 'Theo Bell' })],
  listRoles: [ROLE, buildSample('Role', { name: 'Advisor', preset: 'advisor' })],
  listJoinRequests: [buildSample('JoinRequest', { displayName: 'Tyler Novak' })],
  listBlockedUsers: [buildSample('BlockedUser', { displayName: 'Pat Doyle' })],
  listInvites: [
    buildSample('Invite', { code: 'K7M4QX9D', url: 'https://example.org/invite/K7M4QX9D' }),
  ],
};

/** Opens `path` under Manage as an advisor, with sample rows in each list. */
export async function launchManage(path, { setup, ...options } = {}) {
  const app = createTestApp({ profile: buildAdvisorProfile(), ...options });
  for (const [operationId, items] of Object.entries(LISTS)) {
    app.api.setHandler(operationId, () => buildPage(items));
  }
  app.api.setHandler('getManageSummary', () => ({
    requestCount: 2,
    suggestionCount: 1,
    upcomingEventCount: 12,
    setup,
  }));
  app.api.setHandler('updateCalendar', () => buildCalendar());
  await app.launchApp(`/calendars/${CALENDAR_ID}/manage${path}`);
  return app;
}
