import {pino} from 'pino';

import {loadConfig} from './config.js';
import {runMigrations} from './migrate.js';
import {startServer, waitForShutdownSignal} from './server.js';
import {createAppleProbe, createAppleVerifier} from './verifiers/apple.js';
import {
  createGoogleAuthClient,
  createGoogleProbe,
  createGoogleVerifier,
} from './verifiers/google.js';

const logger = pino();

async function runServer() {
  const config = loadConfig(process.env);
  const verifiers = {
    apple: createAppleVerifier(config.apple),
    google: createGoogleVerifier({
      authClient: createGoogleAuthClient(config.googleServiceAccount),
      logger,
    }),
  };
  const storeProbes = {
    apple: createAppleProbe(config.apple),
    google: createGoogleProbe(verifiers.google),
  };
  const shutdownSignal = waitForShutdownSignal(logger);
  await runMigrations({databaseUrl: config.databaseUrl, logger});
  const {port, stopServer} = await startServer({
    config,
    verifiers,
    storeProbes,
    logger,
  });
  logger.info(`Listening on port ${port}`);

  logger.info(`Received ${await shutdownSignal}; shutting down`);
  await stopServer();
}

runServer().catch(error => {
  logger.fatal(error);
  process.exitCode = 1;
});
