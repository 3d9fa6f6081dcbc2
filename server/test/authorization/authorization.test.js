import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getExpectedStatus, SUCCESS } from './access.js';
import { listOperations, loadEntries, startServerWithWebhook } from './operations.js';
import { callOperation, createScenario } from './scenario.js';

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

const server = await startServerWithWebhook();
const operations = listOperations();
const entriesByOperationId = await loadEntries();

const operationIds = operations.map(({ operationId }) => operationId);

test('every operation in openapi.json has an entry', () => {
  const missingIds = operationIds.filter((id) => !entriesByOperationId[id]);

  assert.deepEqual(missingIds, []);
});

test('every entry has an operation in openapi.json', () => {
  const unknownIds = Object.keys(entriesByOperationId).filter((id) => !operationIds.includes(id));

  assert.deepEqual(unknownIds, []);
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
