import {once} from 'node:events';
import {createServer} from 'node:http';

import {createApp} from './app.js';
import {openDatabase} from './database.js';
import {createVerificationService} from './verification.js';

const SHUTDOWN_TIMEOUT_MS = 10000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections and waits for the requests in flight. */
async function drainConnections(httpServer) {
  // close() ends only the keep-alive connections that are idle at that moment.
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const shutdownTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}

/**
 * Starts the HTTP server on a database that is already migrated.
 * @returns {Promise<{port: number, stopServer: () => Promise<void>}>}
 */
export async function startServer({config, verifiers, logger}) {
  const database = openDatabase({databaseUrl: config.databaseUrl, logger});
  const verificationService = createVerificationService({
    verifiers,
    database,
    logger,
  });
  const app = createApp({config, database, verificationService, logger});
  const httpServer = createServer(app);
  await once(httpServer.listen(config.port, config.host), 'listening');

  async function stopServer() {
    await drainConnections(httpServer);
    await database.close();
  }

  return {port: httpServer.address().port, stopServer};
}

/** Resolves on SIGINT or SIGTERM. Repeated signals are ignored. */
export function waitForShutdownSignal() {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
