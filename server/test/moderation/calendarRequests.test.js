import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCalendarFixture, createUser, fetchBody, getProfile } from '../support/fixtures.js';
import { listTitles } from '../support/notificationFixtures.js';
import {
  CALENDAR_REQUEST_FIELDS,
  createAdmin,
  listOffices,
  requestCalendar,
} from '../support/officeFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const admin = await createAdmin(server);

const REQUESTS_URL = '/v1/me/calendar-requests';
const QUEUE_URL = '/v1/admin/calendar-requests';

async function createRequestFixture({ age = 40, ...fields } = {}) {
  const requester = await createUser(server, { age });
  return { requester, request: await requestCalendar(server, requester, fields) };
}

function postRequest(user, overrides) {
  return server.request(user, 'POST', REQUESTS_URL, { ...CALENDAR_REQUEST_FIELDS, ...overrides });
}

function decideRequest(request, decision, body = {}) {
  return server.request(admin, 'POST', `${QUEUE_URL}/${request.id}/${decision}`, body);
}

async function findQueuedRequest({ id }) {
  const { items } = await fetchBody(server, admin, 'GET', `${QUEUE_URL}?limit=200`);
  return items.find((request) => request.id === id);
}

async function getMembership(user) {
  return (await getProfile(server, user)).memberships[0];
}

async function listSimilarNames(query) {
  const url = `/v1/similar-calendars?${new URLSearchParams(query)}`;
  return (await fetchBody(server, admin, 'GET', url)).items.map(({ name }) => name);
}

for (const address of ['Saint Louis, MO', '63101-1234', '12 Olive St, St. Louis MO']) {
  test(`the address "${address}" places the request in St. Louis`, async () => {
    const { request } = await createRequestFixture({ address });

    assert.match(`${request.city}, ${request.state}`, /^(St\.|Saint) Louis, MO$/);
  });
}

test('an address without a known city is refused', async () => {
  const { body } = await postRequest(await createUser(server), { address: '12 Qzx Lane, Qzxq' });

  assert.equal(body.code, 'UNKNOWN_PLACE');
});

test('a second pending request for the same name is refused', async () => {
  const { requester } = await createRequestFixture();

  const { body } = await postRequest(requester, { name: ' bluff city assembly ' });

  assert.equal(body.code, 'CALENDAR_REQUEST_EXISTS');
});

test('a sixth pending request is refused', async () => {
  const user = await createUser(server);
  for (const name of 'ABCDE') await requestCalendar(server, user, { name });

  assert.equal((await postRequest(user)).body.code, 'CALENDAR_REQUEST_LIMIT_REACHED');
});

test('the queue shows who made a request, without their birth date', async () => {
  const { requester, request } = await createRequestFixture({ age: 15 });

  assert.deepEqual((await findQueuedRequest(request)).requester, {
    displayName: 'Robin Turner',
    email: requester.email,
    isAdult: false,
  });
});

test('the second page of the queue continues after the first', async () => {
  await createRequestFixture();
  await createRequestFixture();
  const getPage = (query) => fetchBody(server, admin, 'GET', `${QUEUE_URL}?${query}`);
  const { nextCursor } = await getPage('limit=1');

  const secondPage = await getPage(`limit=1&cursor=${nextCursor}`);

  assert.deepEqual(secondPage.items, (await getPage('limit=2')).items.slice(1));
});

test('a withdrawn request leaves the queue', async () => {
  const { requester, request } = await createRequestFixture();

  await fetchBody(server, requester, 'DELETE', `${REQUESTS_URL}/${request.id}`);

  assert.equal(await findQueuedRequest(request), undefined);
});

test('approval creates a members-only calendar in the time zone of its address', async () => {
  const { requester, request } = await createRequestFixture({ address: '1 King St, Honolulu, HI' });

  const { body } = await decideRequest(request, 'approve');

  const calendar = await fetchBody(server, requester, 'GET', `/v1/calendars/${body.calendarId}`);
  assert.equal(calendar.visibility, 'members');
  assert.equal(calendar.timeZone, 'Pacific/Honolulu');
});

test('approval creates the preset roles and the starter offices of the organization', async () => {
  const { requester, request } = await createRequestFixture({ organization: 'jobsDaughters' });

  const { calendarId } = (await decideRequest(request, 'approve')).body;

  const offices = await listOffices(server, { calendarId, advisor: requester });
  const roles = await fetchBody(server, requester, 'GET', `/v1/calendars/${calendarId}/roles`);
  assert.equal(offices[0].title, 'Honored Queen');
  assert.equal(roles.items.length, 5);
});

test('approval makes an adult requester the advisor', async () => {
  const { requester, request } = await createRequestFixture();

  await decideRequest(request, 'approve');

  assert.equal((await getMembership(requester)).isAdvisor, true);
});

test('the request of a youth is not approved without an advisor', async () => {
  const { request } = await createRequestFixture({ age: 15 });

  assert.equal((await decideRequest(request, 'approve')).body.code, 'ADVISOR_REQUIRED');
});

test('for a youth, the named adult becomes the advisor and the youth a member', async () => {
  const { requester, request } = await createRequestFixture({ age: 15 });
  const adult = await createUser(server);

  await decideRequest(request, 'approve', { advisorEmail: ` ${adult.email.toUpperCase()} ` });

  const { status, isAdvisor } = await getMembership(requester);
  assert.deepEqual({ status, isAdvisor }, { status: 'active', isAdvisor: false });
  assert.equal((await getMembership(adult)).isAdvisor, true);
});

test('the adult who is named as the advisor is notified', async () => {
  const { request } = await createRequestFixture({ age: 15 });
  const adult = await createUser(server);

  await decideRequest(request, 'approve', { advisorEmail: adult.email });

  assert.deepEqual(await listTitles(server, adult), ['You’re now an advisor']);
});

test('a requester who becomes the advisor gets one notification', async () => {
  const { requester, request } = await createRequestFixture();

  await decideRequest(request, 'approve', { advisorEmail: requester.email });

  assert.deepEqual(await listTitles(server, requester), ['Your calendar request was approved']);
});

test('naming a youth as the advisor creates nothing', async () => {
  const { requester, request } = await createRequestFixture({ age: 15 });

  const { body } = await decideRequest(request, 'approve', { advisorEmail: requester.email });

  assert.equal(body.code, 'ADVISOR_NOT_ADULT');
  assert.equal(await getMembership(requester), undefined);
  assert.equal((await findQueuedRequest(request)).status, 'pending');
});

test('of two concurrent approvals, one succeeds', async () => {
  const { request } = await createRequestFixture();

  const responses = await Promise.all([1, 2].map(() => decideRequest(request, 'approve')));

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 409]);
});

test('the requester sees the reason for a decline', async () => {
  const { requester, request } = await createRequestFixture();

  await decideRequest(request, 'decline', { reason: 'Already listed.' });

  const [{ status, reason }] = (await fetchBody(server, requester, 'GET', REQUESTS_URL)).items;
  assert.deepEqual({ status, reason }, { status: 'declined', reason: 'Already listed.' });
});

test('a decline needs a reason', async () => {
  const { request } = await createRequestFixture();

  assert.equal((await decideRequest(request, 'decline', { reason: ' ' })).statusCode, 400);
});

test('a unit number is similar within its state only', async () => {
  const organization = 'jobsDaughters';
  await createCalendarFixture(server, { name: 'Bethel No. 42', organization });
  const query = { organization, name: 'bethel #42' };

  assert.deepEqual(await listSimilarNames({ ...query, address: 'Ames, IA' }), ['Bethel No. 42']);
  assert.deepEqual(await listSimilarNames({ ...query, address: 'Tampa, FL' }), []);
});

test('a calendar in the same city is similar within its organization only', async () => {
  await createCalendarFixture(server, { name: 'Capitol Chapter', city: 'Saint Paul', state: 'MN' });
  const query = { name: 'North End', address: '5 Main St, St. Paul, MN' };

  assert.deepEqual(await listSimilarNames({ ...query, organization: 'demolay' }), [
    'Capitol Chapter',
  ]);
  assert.deepEqual(await listSimilarNames({ ...query, organization: 'rainbow' }), []);
});
