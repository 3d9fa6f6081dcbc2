import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import pg from 'pg';
import { listOperations } from '../authorization/operations.js';
import { createEventFixture, fetchBody } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';
import { addListRows } from './listRows.js';

// Lists that are not shaped as a page.
const OTHER_LIST_IDS = [
  'exportHourEntries',
  'getAttendance',
  'getCalendarHourTotals',
  'getFamilyHourTotals',
  'getOfficeRoster',
  'getProfile',
  'getSubscriptionFeed',
];
const GAZETTEER_LIST_IDS = ['searchPlaces', 'suggestAddresses'];
const QUERY_STRINGS = { listSimilarCalendars: '?organization=demolay&name=Tallgrass' };

function isDatabaseList({ method, operationId, responses }) {
  if (method !== 'get' || GAZETTEER_LIST_IDS.includes(operationId)) return false;
  const schema = responses[200]?.content['application/json']?.schema;
  return Boolean(schema?.properties?.items) || OTHER_LIST_IDS.includes(operationId);
}

/** One user is the advisor, the member and an admin, and so may read every list. */
async function createScenario() {
  const fixture = await createEventFixture(server);
  const { calendarId, advisor, occurrence } = fixture;
  await server.pool.query('update users set is_admin = true where id = $1', [advisor.id]);
  const { url } = await fetchBody(server, advisor, 'POST', '/v1/me/subscriptions', {});
  const token = url.split('/').at(-2);

  const params = { calendarId, occurrenceId: occurrence.id, userId: advisor.id, token };
  return { ...fixture, server, member: advisor, privateText: 'Food Drive', params };
}

/** Returns the `queryCount` and the `bodyLength` of each list, by operation id. */
async function readLists({ advisor, params }) {
  const readings = {};
  for (const { operationId, path } of operations) {
    const url = path.replace(/\{(\w+)\}/g, (_, name) => params[name]);
    const query = mock.method(pg.Client.prototype, 'query');
    const body = await fetchBody(server, advisor, 'GET', url + (QUERY_STRINGS[operationId] ?? ''));
    readings[operationId] = {
      queryCount: query.mock.callCount(),
      bodyLength: JSON.stringify(body).length,
    };
    query.mock.restore();
  }
  return readings;
}

const server = await startTestServer();
const operations = listOperations().filter(isDatabaseList);

const scenario = await createScenario();
await addListRows(scenario);
const shortLists = await readLists(scenario);
await addListRows(scenario);
const longLists = await readLists(scenario);

for (const { operationId } of operations) {
  test(`${operationId} runs the same number of queries for more rows`, () => {
    const [shortList, longList] = [shortLists[operationId], longLists[operationId]];

    assert.ok(longList.bodyLength > shortList.bodyLength, 'addListRows adds no row to this list');
    assert.notEqual(shortList.queryCount, 0);
    assert.equal(longList.queryCount, shortList.queryCount);
  });
}
