// Bad input that openapi.json does not describe: web pages, malformed paths and huge bodies.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCalendarFixture, GUEST } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const ENCODED_VALUES = ['', '%00', '%ED%A0%80', '%', '..%2F', 'a&token=b', 'x'.repeat(5000)];
const PAGES = [
  'GET /assets/',
  'GET /calendars/',
  'GET /occurrences/',
  'GET /ics/calendars/',
  'GET /ics/occurrences/',
  'GET /invite/',
  'GET /sign-in/link?token=',
  'GET /delete-account/confirm?token=',
  'POST /delete-account?',
  'POST /delete-account/confirm?',
  'POST /delete-account/code?',
  'POST /two-step-reset/',
  'POST /unsubscribe/',
];

const server = await startTestServer();

async function postBatch(drafts) {
  const { calendarId, advisor } = await createCalendarFixture(server);
  const url = `/v1/calendars/${calendarId}/event-batches`;
  return (await server.request(advisor, 'POST', url, { source: 'paste', drafts })).body;
}

for (const page of PAGES) {
  test(`${page} responds to bad input without a 5xx`, async () => {
    const [method, urlPrefix] = page.split(' ');

    for (const value of ENCODED_VALUES) {
      const { statusCode } = await server.app.inject({
        method,
        url: urlPrefix + value,
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        body: `email=${value}&linkToken=${value}&flowToken=${value}&code=${value}`,
      });

      assert.ok(statusCode < 500, `Status ${statusCode} for "${value.slice(0, 20)}"`);
    }
  });
}

test('a path with invalid percent-encoding responds 400 in the error format', async () => {
  const { statusCode, body } = await server.request(GUEST, 'GET', '/v1/invites/%E0');

  assert.deepEqual([statusCode, body.code], [400, 'BAD_REQUEST']);
});

test('an overlong list is refused before its items are validated', async () => {
  const { message } = await postBatch(Array(2001).fill({}));

  assert.equal(message, 'drafts: No list may have more than 2000 items');
});

test('many short lists are refused before their items are validated', async () => {
  const { message } = await postBatch(Array(1000).fill({ agendaSessions: Array(100).fill({}) }));

  assert.equal(message, 'body: Expected at most 50000 list items in all');
});

test('a validation error names at most 20 fields', async () => {
  const { details } = await postBatch(Array(100).fill({}));

  assert.equal(details.fields.length, 20);
});

test('deeply nested JSON responds 400', async () => {
  const { statusCode } = await server.app.inject({
    method: 'POST',
    url: '/v1/auth/password',
    headers: { 'content-type': 'application/json' },
    body: `${'{"email":'.repeat(50_000)}1${'}'.repeat(50_000)}`,
  });

  assert.equal(statusCode, 400);
});
