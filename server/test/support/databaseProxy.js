import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards a loopback port to the server of `databaseUrl`, so that faults affect no other client. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();

  function forwardSocket(source, destination) {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer((clientSocket) => {
    const databaseSocket = connect(Number(port) || DEFAULT_POSTGRES_PORT, hostname);
    forwardSocket(clientSocket, databaseSocket);
    forwardSocket(databaseSocket, clientSocket);
  });
  const listenOn = (proxyPort) => once(server.listen(proxyPort, '127.0.0.1'), 'listening');
  await listenOn(0);

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  function cutConnections() {
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    cutConnections,
    /** Discards the traffic of the open connections, as when a host loses power. */
    stallConnections() {
      for (const socket of sockets) socket.unpipe().resume();
    },
    stop() {
      server.close();
      cutConnections();
    },
    restart: () => listenOn(Number(url.port)),
  };
}
