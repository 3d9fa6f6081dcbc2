// Loopback servers for the production senders. Each records the ids of what it has accepted.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

// Keeps delivery jobs running for long enough that a kill interrupts some.
const RELAY_LATENCY_MS = 100;

export async function startMailReceiver() {
  const messageIds = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ messageId }) => {
        messageIds.push(messageId);
        callback();
      }, callback);
    },
  });
  // A killed worker resets its connections.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const url = `smtp://127.0.0.1:${listener.address().port}`;
  return { url, messageIds, stop: () => server.close() };
}

export async function startPushReceiver() {
  const collapseIds = [];

  async function acceptPushes(request, response) {
    const { notifications } = await json(request);
    await setTimeout(RELAY_LATENCY_MS);
    if (response.destroyed) return;
    collapseIds.push(...notifications.map((notification) => notification.collapse_id));
    response.end(JSON.stringify({ logs: [] }));
  }

  const server = createServer((request, response) =>
    acceptPushes(request, response).catch(() => response.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${server.address().port}/api/push`;
  return { url, collapseIds, stop: () => server.close() };
}
