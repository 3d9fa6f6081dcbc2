import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` on a free loopback port until the test `t` ends; returns its URL. */
export async function startLoopbackServer(t, handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
