import { createDataHandlers } from './handlers';
import {
  createSample,
  getJsonSchema,
  OPERATIONS,
  validateBody,
  validateParameters,
} from './openapi';
import { createErrorResponse, createJsonResponse } from './responses';

function readQuery(searchParams) {
  const entries = [...searchParams.keys()].map((name) => {
    const values = searchParams.getAll(name);
    return [name, values.length > 1 ? values : values[0]];
  });
  return Object.fromEntries(entries);
}

async function parseRequest(request) {
  const { pathname, searchParams } = new URL(request.url);
  const operation = OPERATIONS.find(
    ({ method, pathPattern }) => method === request.method && pathPattern.test(pathname),
  );
  if (!operation)
    throw new Error(`openapi.json has no operation for ${request.method} ${pathname}`);

  const { operationId } = operation;
  const params = { ...operation.pathPattern.exec(pathname).groups, ...readQuery(searchParams) };
  validateParameters(operation.parameterSchema, params, `Parameters of ${operationId}`);

  const bodySchema = getJsonSchema(operation.requestBody);
  const body = bodySchema && (await request.json());
  if (bodySchema) validateBody(bodySchema, body, `Request body of ${operationId}`);

  return {
    operation,
    call: { operationId, params, body, isSignedIn: request.headers.has('authorization') },
  };
}

/**
 * An in-memory stand-in for the API, with the routes of openapi.json. `data` holds `profile`,
 * `calendars` and `occurrences`. A route without a handler returns an empty sample of its schema.
 */
export function createFakeApiServer(initialData) {
  const data = JSON.parse(JSON.stringify(initialData));
  const handlers = createDataHandlers(data);
  const calls = [];

  async function createResponse(operation, call) {
    if (!operation.isPublic && !call.isSignedIn) return createErrorResponse(401, 'UNAUTHENTICATED');

    const schema = getJsonSchema(operation.responses[operation.successStatus]);
    const handleCall = handlers[call.operationId] ?? (() => schema && createSample(schema));
    const result = await handleCall(call);
    return result instanceof Response
      ? result
      : createJsonResponse(operation.successStatus, result);
  }

  async function handleRequest(request) {
    const { operation, call } = await parseRequest(request);
    calls.push(call);

    const response = await createResponse(operation, call);
    const schema = getJsonSchema(
      operation.responses[response.status] ?? operation.responses.default,
    );
    if (schema && response.status !== 204) {
      validateBody(schema, await response.clone().json(), `Response of ${call.operationId}`);
    }
    return response;
  }

  const server = {
    data,
    isReachable: true,
    /** Contract violations and handler exceptions, which the app would see as network errors. */
    errors: [],

    async fetch(request) {
      if (!server.isReachable) throw new TypeError('Network request failed');
      return handleRequest(request).catch((error) => {
        server.errors.push(error);
        throw error;
      });
    },

    /** `handler({ params, body })` returns a success body or a Response, possibly as a promise. */
    setHandler(operationId, handler) {
      if (!OPERATIONS.some((operation) => operation.operationId === operationId)) {
        throw new Error(`openapi.json has no operationId "${operationId}"`);
      }
      handlers[operationId] = handler;
    },

    listCalls: (operationId) => calls.filter((call) => call.operationId === operationId),
  };
  return server;
}
