import createClient from 'openapi-fetch';
import { ApiError } from './errors';

const MAX_PAGE_SIZE = 200;

async function readApiError(response) {
  // A proxy in front of the API answers with HTML.
  const body = await response.json().catch(() => ({
    code: response.status === 413 ? 'PAYLOAD_TOO_LARGE' : 'SERVICE_UNAVAILABLE',
    message: `Response with status ${response.status} has no JSON body`,
  }));
  return new ApiError(response.status, body);
}

/**
 * Returns a client whose calls reject with an ApiError unless the status is 2xx.
 * @returns {import('openapi-fetch').Client<import('./schema').paths>}
 */
export function createApiClient({ connection, authHeaders, onTokenRejected }) {
  const client = createClient({
    baseUrl: connection.apiUrl,
    fetch: connection.sendRequest,
    headers: authHeaders,
  });
  client.use({
    async onResponse({ response }) {
      if (response.ok) return;
      const error = await readApiError(response);
      if (error.code === 'UNAUTHENTICATED') onTokenRejected();
      throw error;
    },
  });
  return client;
}

/**
 * Returns the response body of a client call.
 * @template Body
 * @param {Promise<{ data?: Body }>} call
 * @returns {Promise<Body>}
 */
export async function readBody(call) {
  return (await call).data;
}

/** Returns the items of every page. `requestPage` receives the `cursor` and `limit` parameters. */
export async function fetchAllItems(requestPage) {
  const items = [];
  let cursor;
  do {
    const page = await readBody(requestPage({ cursor, limit: MAX_PAGE_SIZE }));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
