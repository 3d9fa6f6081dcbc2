import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { startTestServer } from '../support/testServer.js';
import { getExpectedStatus, SUCCESS } from './access.js';
import { callOperation, createScenario } from './scenario.js';

const ENTRIES_URL = new URL('entries/', import.meta.url);

function listOperations() {
  const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url)));
  return Object.entries(paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, { operationId }]) => ({ operationId, method, path })),
  );
}

/** Each file in entries/ maps an operationId to an Entry (see access.js) or to a list of them. */
async function loadEntries() {
  const modules = await Promise.all(
    readdirSync(ENTRIES_URL).map((fileName) => import(new URL(fileName, ENTRIES_URL))),
  );
  return Object.assign({}, ...modules.map((module) => module.default));
}

/** Returns the texts of the scenario that no response to `caller` may contain. */
function listHiddenTexts({ privateText, callers }, { groups, email: ownEmail }) {
  const otherEmails = callers
    .map(({ email }) => email)
    .filter((email) => email && email !== ownEmail);
  return [
    ...(groups.includes('viewer') ? [] : [privateText]),
    ...(groups.includes('advisor') ? [] : otherEmails),
  ];
}

async function checkEntry(operation, entry, visibility) {
  const scenario = await createScenario(server, visibility);
  await entry.setUp?.(scenario);
  const actual = {};
  const expected = {};

  for (const caller of scenario.callers) {
    const { statusCode, body } = await callOperation(operation, entry, scenario, caller);
    actual[caller.name] = statusCode < 300 ? SUCCESS : statusCode;
    expected[caller.name] = getExpectedStatus(entry, caller);

    const disclosedText = listHiddenTexts(scenario, caller).find((text) => body.includes(text));
    assert.ok(!disclosedText, `The response to ${caller.name} contains ${disclosedText}: ${body}`);
  }

  assert.deepEqual(actual, expected);
  assert.ok(Object.values(actual).includes(SUCCESS), 'No caller proves that the request is valid');
}

// The webhook secret requires the other gateway settings; the fake sender opens no connection.
const server = await startTestServer({
  SMS_WEBHOOK_SECRET: crypto.randomUUID(),
  SMS_GATEWAY_URL: 'https://unused.invalid',
  SMS_GATEWAY_USERNAME: 'unused',
  SMS_GATEWAY_PASSWORD: 'unused',
  SMS_FROM: 'unused',
});
const operations = listOperations();
const entriesByOperationId = await loadEntries();

test('the entries match the operations in openapi.json', () => {
  assert.deepEqual(
    Object.keys(entriesByOperationId).sort(),
    operations.map(({ operationId }) => operationId).sort(),
  );
});

for (const operation of operations) {
  const entries = [entriesByOperationId[operation.operationId] ?? []].flat();

  for (const entry of entries) {
    const groups = entry.allowed ?? entry.visibleTo;
    const audience = groups?.join(', ') ?? (entry.isPublic ? 'anyone' : 'any account');
    const visibilities = entry.visibleTo?.includes('viewer') ? ['members', 'public'] : ['members'];

    for (const visibility of visibilities) {
      test(`${operation.operationId} allows ${audience} (visibility: ${visibility})`, () =>
        checkEntry(operation, entry, visibility));
    }
  }
}
