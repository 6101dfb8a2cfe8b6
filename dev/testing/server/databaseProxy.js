import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import pg from 'pg';

/**
 * Starts a loopback TCP proxy to `databaseUrl`. A frozen connection stays open
 * and transfers nothing, as with a stopped PostgreSQL process.
 */
export async function startDatabaseProxy(databaseUrl) {
  const {host, port, user, password, database} = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const sockets = [];

  const server = createServer({allowHalfOpen: true}, clientSocket => {
    const databaseSocket = connect(target);
    for (const socket of [clientSocket, databaseSocket]) {
      socket.on('error', () => socket.destroy());
      sockets.push(socket);
    }
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(
    `postgresql://127.0.0.1:${server.address().port}/${database}`,
  );
  proxyUrl.username = user;
  proxyUrl.password = password ?? '';

  return {
    databaseUrl: proxyUrl.href,
    freezeConnections: () => sockets.forEach(socket => socket.unpipe()),
    stopProxy() {
      sockets.forEach(socket => socket.destroy());
      server.close();
    },
  };
}
