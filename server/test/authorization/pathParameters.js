import { createAuthSession } from '../../src/modules/authSessions/service.js';
import { createPermissionFlags } from '../../src/modules/permissions/schemas.js';
import { suggestChanges } from '../suggestions/fixtures.js';
import { createMember, fetchBody, publishEvent } from '../support/fixtures.js';
import { addManualHours, listOwnEntries } from '../support/hourFixtures.js';
import { createInvite } from '../support/membershipFixtures.js';
import { CURRENT_TERM, requestCalendar } from '../support/officeFixtures.js';
import { uploadPoster } from '../support/posters.js';

export function postAsAdvisor({ server, advisor, calendarId }, path, body) {
  return fetchBody(server, advisor, 'POST', `/v1/calendars/${calendarId}/${path}`, body);
}

export function publishScenarioEvent(scenario, overrides) {
  return publishEvent(scenario.server, scenario, { title: scenario.privateText, ...overrides });
}

async function publishPosterEvent(scenario) {
  const { posterUrl } = await uploadPoster(scenario.server, scenario.advisor, scenario.calendarId);
  return publishScenarioEvent(scenario, { posterUrl });
}

export function createRoleFields() {
  return { name: crypto.randomUUID(), preset: 'member', permissions: createPermissionFlags([]) };
}

export async function createOfficeId(scenario) {
  return (await postAsAdvisor(scenario, 'offices', { title: 'Sentinel' })).offices.at(-1).id;
}

function createSubscription({ server, member }) {
  return fetchBody(server, member, 'POST', '/v1/me/subscriptions', {});
}

/** Creates the resource that each path parameter names by default, and returns its value. */
export const PATH_PARAMETERS = {
  calendarId: ({ calendarId }) => calendarId,
  eventId: async (scenario) => (await publishScenarioEvent(scenario)).event.id,
  occurrenceId: async (scenario) => (await publishScenarioEvent(scenario)).occurrence.id,
  userId: async ({ server, calendarId }) => (await createMember(server, calendarId)).id,
  roleId: async (scenario) => (await postAsAdvisor(scenario, 'roles', createRoleFields())).id,
  inviteId: async (scenario) => (await createInvite(scenario.server, scenario)).id,
  code: async (scenario) => (await createInvite(scenario.server, scenario)).code,
  subscriptionId: async (scenario) => (await createSubscription(scenario)).id,
  officeId: createOfficeId,

  async posterId(scenario) {
    return (await publishPosterEvent(scenario)).event.posterUrl.split('/').at(-1);
  },

  async suggestionId(scenario) {
    const { server, member } = scenario;
    const target = await publishScenarioEvent(scenario);
    return (await suggestChanges(server, member, target, { startTime: '09:00' })).body.id;
  },

  async installationId(scenario) {
    const path = `offices/${await createOfficeId(scenario)}/installations`;
    const body = { ...CURRENT_TERM, userId: scenario.member.id };
    return (await postAsAdvisor(scenario, path, body)).offices.at(-1).installations[0].id;
  },

  async entryId({ server, calendarId, advisor, member }) {
    await addManualHours(server, { calendarId, serviceLead: advisor, member });
    return (await listOwnEntries(server, member)).find(({ version }) => version === 1).id;
  },

  async calendarRequestId({ server, member }) {
    const { items } = await fetchBody(server, member, 'GET', '/v1/me/calendar-requests');
    const pendingRequest = items.find(({ status }) => status === 'pending');
    return (pendingRequest ?? (await requestCalendar(server, member))).id;
  },

  async reportId(scenario) {
    const { server, member } = scenario;
    const { occurrence } = await publishPosterEvent(scenario);
    const url = `/v1/occurrences/${occurrence.id}/reports`;
    await fetchBody(server, member, 'POST', url, { category: 'spam' });
    const { rows } = await server.pool.query('select id from reports where occurrence_id = $1', [
      occurrence.id,
    ]);
    return rows[0].id;
  },

  async authSessionId({ server, member }) {
    const now = server.clock.getTime();
    await createAuthSession(server.pool, server.app.tokenSigner, { userId: member.id, now });
    const { items } = await fetchBody(server, member, 'GET', '/v1/me/auth-sessions');
    return items.find(({ isCurrent }) => !isCurrent).id;
  },
};
