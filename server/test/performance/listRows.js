import { PATH_PARAMETERS, publishScenarioEvent } from '../authorization/pathParameters.js';
import { addDependent, admitDependent, getRsvpUrl } from '../support/familyFixtures.js';
import { createCalendarFixture, createMember, fetchBody } from '../support/fixtures.js';
import { createRequester } from '../support/membershipFixtures.js';
import { requestCalendar } from '../support/officeFixtures.js';

const RESOURCE_PARAMETERS = [
  'roleId',
  'inviteId',
  'suggestionId',
  'installationId',
  'entryId',
  'reportId',
  'authSessionId',
];

async function addPeople(scenario) {
  const { server, calendarId, advisor, occurrence } = scenario;
  await createRequester(server, calendarId);

  const dependent = await addDependent(server, advisor, { displayName: crypto.randomUUID() });
  await admitDependent(server, { ...scenario, guardian: advisor, dependent });
  await fetchBody(server, advisor, 'PUT', getRsvpUrl(occurrence, dependent), { answer: 'going' });

  const blockedUser = await createMember(server, calendarId);
  const removalUrl = `/v1/calendars/${calendarId}/members/${blockedUser.id}/remove`;
  await fetchBody(server, advisor, 'POST', removalUrl, { isBlocked: true });
}

async function addEvents(scenario) {
  const { server, member } = scenario;
  const venue = { name: crypto.randomUUID() };
  const { occurrence } = await publishScenarioEvent(scenario, { venue });
  await fetchBody(server, member, 'PUT', `/v1/me/bookmarks/${occurrence.id}`);

  const { event } = await publishScenarioEvent(scenario);
  await server.pool.query('update events set taken_down_at = now() where id = $1', [event.id]);
}

async function addCalendars({ server, member }) {
  await requestCalendar(server, member, { name: crypto.randomUUID() });

  const { calendarId, advisor } = await createCalendarFixture(server);
  await fetchBody(server, member, 'PUT', `/v1/me/follows/${calendarId}`);
  await fetchBody(server, member, 'POST', '/v1/me/subscriptions', { calendarId });
  await server.pool.query('delete from users where id = $1', [advisor.id]);
}

/** Adds at least one row to each list that the scenario's advisor, who is also its `member`, reads. */
export async function addListRows(scenario) {
  for (const name of RESOURCE_PARAMETERS) await PATH_PARAMETERS[name](scenario);
  await addPeople(scenario);
  await addEvents(scenario);
  await addCalendars(scenario);
}
