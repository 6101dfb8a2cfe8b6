// The entitlement server with fake store verifiers, on loopback only.
// --temporary-database: use a new database and drop it on exit.
import {parseArgs} from 'node:util';
import {pino} from 'pino';

import {runMigrations} from '../../server/src/migrate.js';
import {startServer, waitForShutdownSignal} from '../../server/src/server.js';
import {
  createTemporaryDatabase,
  ensureDevelopmentDatabase,
} from './databaseAdmin.mjs';
import {createFakeVerifier} from './verifier.fake.mjs';

const DEFAULT_PORT = 8787;
// Every local client shares one address, the benchmark included.
const RATE_LIMIT_PER_MINUTE = 1000000;

async function prepareDatabase(isTemporary) {
  try {
    return isTemporary
      ? await createTemporaryDatabase()
      : {databaseUrl: await ensureDevelopmentDatabase()};
  } catch (error) {
    throw new Error(
      `cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to its address.`,
    );
  }
}

async function serveUntilShutdown(databaseUrl) {
  const logger = pino({level: process.env.LOG_LEVEL || 'warn'});
  const shutdownSignal = waitForShutdownSignal(logger);
  await runMigrations({databaseUrl, logger});
  const {port, stopServer} = await startServer({
    config: {
      databaseUrl,
      host: '127.0.0.1',
      port: Number(process.env.ENTITLEMENT_PORT || DEFAULT_PORT),
      trustedProxyCount: 0,
      rateLimitPerMinute: RATE_LIMIT_PER_MINUTE,
    },
    verifiers: {
      apple: createFakeVerifier('apple'),
      google: createFakeVerifier('google'),
    },
    storeProbes: {apple: async () => {}, google: async () => {}},
    logger,
  });
  console.log(`Entitlement server with fake stores. Listening on port ${port}`);
  await shutdownSignal;
  await stopServer();
}

async function runDevelopmentServer() {
  const {values} = parseArgs({
    options: {'temporary-database': {type: 'boolean'}},
  });
  const database = await prepareDatabase(values['temporary-database']);
  try {
    await serveUntilShutdown(database.databaseUrl);
  } finally {
    await database.dropDatabase?.();
  }
}

runDevelopmentServer().catch(error => {
  console.error(`Entitlement server failed: ${error.message}`);
  process.exitCode = 1;
});
