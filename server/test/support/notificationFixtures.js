import { createUser, fetchBody, sendRequest } from './fixtures.js';

export function updateSettings(server, user, settings) {
  return fetchBody(server, user, 'PATCH', '/v1/me', settings);
}

export function reportTimeZone(server, user, timeZone = 'America/Chicago') {
  return fetchBody(server, user, 'PUT', '/v1/me/time-zone', { timeZone });
}

/** Returns a user who follows the calendar and is not a member. */
export async function createFollower(server, { calendarId }, settings = {}) {
  const user = await createUser(server);
  await fetchBody(server, user, 'PUT', `/v1/me/follows/${calendarId}`);
  await updateSettings(server, user, settings);
  return user;
}

/** Registers a push token for the auth session of `user`, and returns its value. */
export async function registerPushToken(server, user, overrides) {
  const token = { value: crypto.randomUUID(), platform: 'ios', ...overrides };
  await fetchBody(server, user, 'PUT', '/v1/me/push-token', token);
  return token.value;
}

export function putAnswer(server, user, occurrence, answer = 'going') {
  const url = `/v1/occurrences/${occurrence.id}/rsvps/${user.id}`;
  return fetchBody(server, user, 'PUT', url, { answer });
}

/** Cancels the first version of the fixture's occurrence, as its advisor. */
export function cancelFixture(server, { advisor, occurrence }) {
  const url = `/v1/occurrences/${occurrence.id}/cancel`;
  return sendRequest(server, advisor, 'POST', url, { baseVersion: occurrence.version });
}

export function getInbox(server, user, search = '') {
  return fetchBody(server, user, 'GET', `/v1/me/notifications${search}`);
}

/** Runs the queued jobs, and returns the inbox items of `user`, newest first. */
export async function listNotifications(server, user) {
  await server.runQueuedJobs();
  return (await getInbox(server, user)).items;
}

export async function listTitles(server, user) {
  return (await listNotifications(server, user)).map(({ title }) => title);
}

/** Runs the queued jobs, and returns the title of each push to `token`, or "background". */
export async function listPushTitles(server, token) {
  await server.runQueuedJobs();
  return server.adapters.pushSender.messages
    .filter((push) => push.token === token)
    .map(({ alert }) => alert?.title ?? 'background');
}
