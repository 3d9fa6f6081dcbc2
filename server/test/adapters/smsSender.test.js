import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { createDevConfig } from '../../dev/config.js';
import { createSmsSender } from '../../src/adapters/smsSender.js';
import { startLoopbackServer } from '../support/loopbackServer.js';

async function sendThroughGateway(t, handleRequest, timeoutMs = 10_000) {
  const smsSender = createSmsSender({
    SMS_GATEWAY_URL: await startLoopbackServer(t, handleRequest),
    SMS_GATEWAY_USERNAME: 'account',
    SMS_GATEWAY_PASSWORD: 'secret',
    SMS_FROM: '+13195550100',
    SEND_TIMEOUT_MS: timeoutMs,
  });
  await smsSender.sendText({ to: '+13195550142', text: 'a&b=c' });
}

test('sendText posts a form with basic credentials', async (t) => {
  let received;

  await sendThroughGateway(t, async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    received = { authorization: request.headers.authorization, form };
    response.writeHead(201).end('{}');
  });

  assert.deepEqual(received, {
    authorization: 'Basic YWNjb3VudDpzZWNyZXQ=',
    form: { To: '+13195550142', From: '+13195550100', Body: 'a&b=c' },
  });
});

for (const [status, isPermanent] of [
  [400, true],
  [401, false],
  [503, false],
]) {
  test(`status ${status} rejects without quoting the response`, async (t) => {
    await assert.rejects(
      sendThroughGateway(t, (request, response) => response.writeHead(status).end('+13195550142')),
      {
        name: 'DeliveryError',
        message: `SMS gateway responded with status ${status}`,
        isPermanent,
      },
    );
  });
}

test('a gateway that never responds times out', async (t) => {
  await assert.rejects(
    sendThroughGateway(t, () => {}, 50),
    { name: 'DeliveryError', message: /TimeoutError/ },
  );
});

test('a partial gateway configuration is refused', () => {
  assert.throws(
    () => createDevConfig({ SMS_FROM: '+13195550100' }),
    /all or none of SMS_GATEWAY_URL/,
  );
});
