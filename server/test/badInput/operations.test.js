import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getExpectedStatus, SUCCESS } from '../authorization/access.js';
import { CALLERS } from '../authorization/callers.js';
import {
  listOperations,
  loadEntries,
  startServerWithWebhook,
} from '../authorization/operations.js';
import { createRequest, createScenario } from '../authorization/scenario.js';
import { createRandomPicker } from '../support/picker.js';
import { combineMutations, listMutations } from './mutations.js';

const SEED = process.env.BAD_INPUT_SEED ?? '1';
const PAIR_COUNT = Number(process.env.BAD_INPUT_PAIR_COUNT ?? 3);

const server = await startServerWithWebhook();
const entriesByOperationId = await loadEntries();
let requestCount = 0;

async function createValidRequest(operation) {
  const [entry] = [entriesByOperationId[operation.operationId]].flat();
  const callerName = Object.keys(CALLERS).findLast(
    (name) => getExpectedStatus(entry, { ...CALLERS[name], token: true }) === SUCCESS,
  );
  // Requests about a dependent take theirs from the guardian, whoever sends them.
  const callerNames = operation.path.includes('guardian') ? ['guardian', callerName] : [callerName];
  const scenario = await createScenario(server, 'members', callerNames);
  const caller = scenario.callers.find(({ name }) => name === callerName);
  await entry.setUp?.(scenario);
  return createRequest(operation, entry, scenario, caller);
}

function sendRequest({ method, path }, { params, query = {}, body, headers }) {
  const encodeParameter = (_, name) => encodeURIComponent(String(params[name]).toWellFormed());
  const search = new URLSearchParams(
    Object.entries(query).filter(([, value]) => value !== undefined),
  );
  const isJson = body !== undefined && !(body instanceof FormData);
  requestCount += 1;

  return server.app.inject({
    method,
    url: `${path.replace(/\{(\w+)\}/g, encodeParameter)}?${search}`,
    body: isJson ? JSON.stringify(body) : body,
    headers: isJson ? { ...headers, 'content-type': 'application/json' } : headers,
    // A new client address each time keeps the rate limits from answering for the handler.
    remoteAddress: `127.1.${(requestCount >> 8) & 255}.${requestCount & 255}`,
  });
}

const isSuccess = ({ statusCode }) => statusCode < 300;
const isRefusedBySchema = ({ body }) => body.startsWith('{"code":"VALIDATION_FAILED"');

/** Returns `{ mutation, response }` for each of `mutations`. */
async function sendMutations(operation, mutations) {
  const results = [];
  let validRequest = await createValidRequest(operation);
  let hasWritten = false;

  for (const mutation of mutations) {
    let response = await sendRequest(operation, mutation.apply(validRequest));

    // An earlier write may have used up the version, code or row, so the refusal proves nothing.
    if (hasWritten && response.statusCode > 400 && response.statusCode < 500) {
      validRequest = await createValidRequest(operation);
      hasWritten = false;
      response = await sendRequest(operation, mutation.apply(validRequest));
    }
    hasWritten ||= isSuccess(response) && operation.method !== 'get';
    results.push({ mutation, response });
  }
  return results;
}

/** Pairs mutations that the schema lets through, since any other would hide its partner. */
function pickPairs({ operationId }, results) {
  const pickItem = createRandomPicker(`${SEED}/${operationId}`);
  const handledResults = results.filter(({ response }) => !isRefusedBySchema(response));
  const pickMutation = () => pickItem(handledResults).mutation;
  const length = Math.min(PAIR_COUNT, handledResults.length ** 2);
  return Array.from({ length }, () => combineMutations(pickMutation(), pickMutation()));
}

const operationsWithInput = listOperations().filter(
  ({ parameters, requestBody }) => parameters || requestBody,
);

for (const operation of operationsWithInput) {
  test(`${operation.operationId} responds to bad input without a 5xx`, async () => {
    const validRequest = await createValidRequest(operation);
    const validResponse = await sendRequest(operation, validRequest);
    assert.ok(isSuccess(validResponse), `The unchanged request fails: ${validResponse.body}`);

    const results = await sendMutations(operation, listMutations(operation, validRequest));
    const pairResults = await sendMutations(operation, pickPairs(operation, results));

    const failures = [...results, ...pairResults]
      .filter(({ response }) => response.statusCode >= 500)
      .map(({ mutation }) => mutation.description);
    assert.deepEqual(failures, []);
  });
}
