import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDevConfig } from '../../dev/config.js';
import { createApiServer } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { createPool } from '../../src/database/pool.js';
import { getErrorResult, GUEST } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Returns how many more requests the rate limit allows each of `forwardedAddresses`, in turn. */
async function listRemainingCounts(remoteAddress, forwardedAddresses) {
  const remainingCounts = [];
  for (const address of forwardedAddresses) {
    const { headers } = await server.app.inject({
      url: '/v1/invites/AAAAAAAA',
      remoteAddress,
      headers: { 'x-forwarded-for': address },
    });
    remainingCounts.push(Number(headers['x-ratelimit-remaining']));
  }
  return remainingCounts;
}

test('GET /health responds 200 when the database answers', async () => {
  const response = await server.request(GUEST, 'GET', '/health');

  assert.deepEqual([response.statusCode, response.body], [200, { status: 'ok' }]);
});

test('GET /health responds 503 when the database refuses connections', async () => {
  const config = {
    ...server.config,
    DATABASE_URL: 'postgres://127.0.0.1:1/none',
    LOG_LEVEL: 'silent',
  };
  const app = await createApiServer({
    config,
    pool: createPool(config),
    adapters: server.adapters,
  });

  const response = await app.inject('/health');

  assert.deepEqual([response.statusCode, response.json().code], [503, 'SERVICE_UNAVAILABLE']);
});

test('a route that is not public rejects a guest', async () => {
  const response = await server.request(GUEST, 'GET', '/v1/me');

  assert.deepEqual(getErrorResult(response), [401, 'UNAUTHENTICATED']);
});

test('an unknown path responds 404 in the error format', async () => {
  const response = await server.request(GUEST, 'GET', '/v1/unknown');

  assert.deepEqual(getErrorResult(response), [404, 'NOT_FOUND']);
});

test('malformed JSON responds 400', async () => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/v1/auth/password',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  });

  assert.deepEqual([response.statusCode, response.json().code], [400, 'BAD_REQUEST']);
});

test('a validation error names the field and its limit', async () => {
  const response = await server.request(GUEST, 'GET', '/v1/calendars?limit=201');

  assert.match(response.body.message, /^limit: .*200/);
});

test('parseConfig has no default JWT_SECRET', () => {
  assert.throws(() => parseConfig({}), /JWT_SECRET/);
});

test('an empty setting takes its default', () => {
  assert.equal(createDevConfig({ PORT: '' }).PORT, 3000);
});

test('clients behind a proxy on loopback have separate rate limits', async () => {
  assert.deepEqual(await listRemainingCounts('127.0.0.1', ['192.0.2.1', '192.0.2.2']), [199, 199]);
});

test('X-Forwarded-For from an untrusted address is ignored', async () => {
  assert.deepEqual(await listRemainingCounts('192.0.2.9', ['192.0.2.3', '192.0.2.4']), [199, 198]);
});
