import {once} from 'node:events';
import {createServer} from 'node:http';

import {createApp} from './app.js';
import {openDatabase} from './database.js';
import {createStoreHealth} from './storeHealth.js';
import {createVerificationService} from './verification.js';

// Process managers commonly send SIGKILL 10 s after SIGTERM.
const EXIT_TIMEOUT_MS = 9000;
const DRAIN_TIMEOUT_MS = 8000;
const IDLE_CHECK_INTERVAL_MS = 100;

// Closes a connection whose request has not fully arrived after 10 s.
const HTTP_SERVER_OPTIONS = {
  headersTimeout: 10000,
  requestTimeout: 10000,
  connectionsCheckingInterval: 1000,
};

/** Stops accepting connections and waits for the requests in flight. */
async function drainConnections(httpServer) {
  // close() ends only the keep-alive connections that are idle at that moment.
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const drainTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

/**
 * Starts the HTTP server on a database that is already migrated.
 * @returns {Promise<{port: number, stopServer: () => Promise<void>}>}
 */
export async function startServer({config, verifiers, storeProbes, logger}) {
  const database = openDatabase({databaseUrl: config.databaseUrl, logger});
  const verificationService = createVerificationService({
    verifiers,
    database,
    logger,
  });
  const storeHealth = createStoreHealth(storeProbes);
  const app = createApp({
    config,
    database,
    storeHealth,
    verificationService,
    logger,
  });
  const httpServer = createServer(HTTP_SERVER_OPTIONS, app);
  await once(httpServer.listen(config.port, config.host), 'listening');

  async function stopServer() {
    await drainConnections(httpServer);
    await database.close();
  }

  return {port: httpServer.address().port, stopServer};
}

/**
 * Resolves on SIGINT or SIGTERM, and ends the process if it is still running
 * EXIT_TIMEOUT_MS later: a frozen database never closes its sockets. Repeated
 * signals are ignored.
 */
export async function waitForShutdownSignal(logger) {
  const signalName = await new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  setTimeout(() => {
    logger.fatal(`Shutdown did not finish within ${EXIT_TIMEOUT_MS} ms`);
    process.exit(1);
  }, EXIT_TIMEOUT_MS).unref();
  return signalName;
}
