import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {pino} from 'pino';
import supertest from 'supertest';

import {startServer} from '../../../server/src/server';
import {
  createTemporaryDatabase,
  queryDatabase,
} from '../../server/databaseAdmin.mjs';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server');

export function createTestLogger() {
  const lines = [];
  const logger = pino({level: 'trace'}, {write: line => lines.push(line)});
  return {logger, getLogText: () => lines.join('')};
}

/** Posts a valid verification request, with `overrides` applied to its body. */
export const postVerification = (baseUrl, overrides) =>
  supertest(baseUrl)
    .post('/entitlement/verify')
    .send({installId: randomUUID(), receiptId: 'apple:token', ...overrides});

const createMockVerifier = () =>
  jest.fn(async () => ({status: 'purchased', paymentId: 'payment-1'}));

const createMockStoreClients = () => ({
  verifiers: {apple: createMockVerifier(), google: createMockVerifier()},
  storeProbes: {apple: jest.fn(), google: jest.fn()},
});

/**
 * Registers Jest hooks that give the test file a migrated database of its own,
 * emptied after each test. Returns a function that starts a server on it.
 */
export function setUpTestServer() {
  let database;
  let stopServer;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    // Jest cannot import node-pg-migrate, which is an ES module.
    execFileSync(
      process.execPath,
      [require.resolve('node-pg-migrate/bin/node-pg-migrate'), 'up'],
      {
        cwd: SERVER_DIRECTORY,
        env: {...process.env, DATABASE_URL: database.databaseUrl},
      },
    );
  });

  afterEach(async () => {
    await stopServer();
    await queryDatabase(database.databaseUrl, 'DELETE FROM entitlement');
  });

  afterAll(() => database?.dropDatabase());

  return async function startTestServer(
    configOverrides,
    {verifiers, storeProbes} = createMockStoreClients(),
  ) {
    const {databaseUrl} = database;
    const {logger, getLogText} = createTestLogger();
    const config = {
      databaseUrl,
      host: '127.0.0.1',
      port: 0,
      trustedProxyCount: 0,
      rateLimitPerMinute: 1000,
      ...configOverrides,
    };
    const server = await startServer({config, verifiers, storeProbes, logger});
    let shutdown;
    stopServer = () => (shutdown ??= server.stopServer());

    return {
      baseUrl: `http://127.0.0.1:${server.port}`,
      databaseUrl,
      verifiers,
      storeProbes,
      getLogText,
      listRows: () => queryDatabase(databaseUrl, 'SELECT * FROM entitlement'),
      stopServer,
    };
  };
}
