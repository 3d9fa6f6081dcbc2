import assert from 'node:assert/strict';
import { insertCalendarRecord, insertMemberRecord, insertUserRecord } from '../../dev/records.js';
import { createAuthSession } from '../../src/modules/authSessions/service.js';

export const GUEST = null;

/** Saturday, twelve days after the test clock's initial time. */
export const EVENT_FIELDS = {
  title: 'Pancake Breakfast',
  type: 'fundraiser',
  allDay: false,
  startDate: '2027-03-13',
  startTime: '08:00',
  endDate: '2027-03-13',
  endTime: '11:00',
};

/** Sends a request as `user` (or GUEST); `body` of the result is parsed when it is JSON. */
export async function sendRequest({ app }, user, method, url, body) {
  const headers = user ? { authorization: `Bearer ${user.token}` } : {};
  const response = await app.inject({ method, url, headers, body });
  const isJson = response.headers['content-type']?.startsWith('application/json');
  return {
    statusCode: response.statusCode,
    headers: response.headers,
    rawBody: response.rawPayload,
    body: isJson ? response.json() : response.body,
  };
}

/** Returns the response body, and fails the test unless the status is 2xx. */
export async function fetchBody(server, user, method, url, body) {
  const response = await sendRequest(server, user, method, url, body);
  assert.ok(response.statusCode < 300, `${method} ${url}: ${JSON.stringify(response.body)}`);
  return response.body;
}

export const getErrorResult = ({ statusCode, body }) => [statusCode, body.code];

/** Returns a signed-in adult: `{ id, token, email, displayName }`. */
export async function createUser({ app, pool, adapters }, overrides = {}) {
  const now = adapters.clock.getTime();
  const email = `${crypto.randomUUID()}@example.org`;
  const user = { displayName: 'Robin Turner', email, age: 30, ...overrides };
  const id = await insertUserRecord(pool, user, now);
  return {
    ...user,
    id,
    token: await createAuthSession(pool, app.tokenSigner, { userId: id, now }),
  };
}

export function getProfile(server, user) {
  return fetchBody(server, user, 'GET', '/v1/me');
}

export async function createMember(server, calendarId, { preset, status, ...overrides } = {}) {
  const user = await createUser(server, overrides);
  const member = { calendarId, userId: user.id, preset, status };
  await insertMemberRecord(server.pool, member, server.adapters.clock.getTime());
  return user;
}

/** Returns a public calendar in the Chicago zone: `{ calendarId, advisor, member }`. */
export async function createCalendarFixture(server, overrides = {}) {
  const calendar = {
    name: 'Tallgrass Chapter',
    organization: 'demolay',
    city: 'Cedar Falls',
    state: 'IA',
    address: '410 Alder St, Cedar Falls, IA',
    description: 'Leadership, service and friendship.',
    meetingSchedule: 'Tuesdays at 7',
    visibility: 'public',
    ...overrides,
  };
  const now = server.adapters.clock.getTime();
  const calendarId = await insertCalendarRecord(server.pool, calendar, now);
  return {
    calendarId,
    advisor: await createMember(server, calendarId, {
      preset: 'advisor',
      displayName: 'Ada Albright',
    }),
    member: await createMember(server, calendarId, { displayName: 'Max Meyer', age: 16 }),
  };
}

export async function listOccurrences(server, user, query = {}) {
  const search = new URLSearchParams({ limit: 200, ...query });
  const { items } = await fetchBody(server, user, 'GET', `/v1/occurrences?${search}`);
  return items;
}

export function getOccurrence(server, user, occurrenceId) {
  return fetchBody(server, user, 'GET', `/v1/occurrences/${occurrenceId}`);
}

/** Publishes as the fixture's advisor; returns `{ event, occurrences, occurrence }`. */
export async function publishEvent(server, { calendarId, advisor }, overrides = {}) {
  const url = `/v1/calendars/${calendarId}/events`;
  const event = await fetchBody(server, advisor, 'POST', url, { ...EVENT_FIELDS, ...overrides });
  const query = { calendarIds: calendarId, fromDate: event.startDate };
  const calendarOccurrences = await listOccurrences(server, advisor, query);
  const occurrences = calendarOccurrences.filter(({ eventId }) => eventId === event.id);
  return { event, occurrences, occurrence: occurrences[0] };
}

/** Returns a calendar fixture with one published event. */
export async function createEventFixture(server, eventOverrides, calendarOverrides) {
  const calendarFixture = await createCalendarFixture(server, calendarOverrides);
  return { ...calendarFixture, ...(await publishEvent(server, calendarFixture, eventOverrides)) };
}
