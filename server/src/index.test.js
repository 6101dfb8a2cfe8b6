import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {
  createTemporaryDatabase,
  queryDatabase,
} from '../../dev/server/databaseAdmin.mjs';
import {
  createAppleSigner,
  generatePrivateKeyPem,
} from '../../dev/testing/server/appleSigner';
import {startDatabaseProxy} from '../../dev/testing/server/databaseProxy';
import {
  spawnDevelopmentServer,
  spawnServerProcess,
} from '../../dev/testing/server/serverProcess';
import {postVerification} from '../../dev/testing/server/testServer';
import TEST_RECEIPTS from '../../dev/testReceipts.json';
import {loadConfig} from './config';

let temporaryDirectory;
let database;
let environment;
let server;

function writeTemporaryFile(name, content) {
  const filePath = path.join(temporaryDirectory, name);
  writeFileSync(filePath, content);
  return filePath;
}

const postTestReceipt = () =>
  postVerification(server.baseUrl, {receiptId: TEST_RECEIPTS.purchased});
const listRows = () =>
  queryDatabase(database.databaseUrl, 'SELECT * FROM entitlement');

beforeAll(async () => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'emberbeat-server-'));
  database = await createTemporaryDatabase();
  const {rootCertificate} = await createAppleSigner();
  const serviceAccount = JSON.stringify({
    client_email: 'server@example.test',
    private_key: generatePrivateKeyPem(),
  });
  environment = {
    DATABASE_URL: database.databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    TRUSTED_PROXY_COUNT: '1',
    APPLE_APP_ID: '1234',
    APPLE_ISSUER_ID: 'test-issuer',
    APPLE_KEY_ID: 'test-key',
    APPLE_PRIVATE_KEY_FILE: writeTemporaryFile(
      'key.p8',
      generatePrivateKeyPem(),
    ),
    APPLE_ROOT_CERTIFICATE_FILE: writeTemporaryFile(
      'root.cer',
      rootCertificate,
    ),
    GOOGLE_SERVICE_ACCOUNT_FILE: writeTemporaryFile(
      'account.json',
      serviceAccount,
    ),
  };
});

afterEach(() => server?.stopProcess());

afterAll(async () => {
  rmSync(temporaryDirectory, {recursive: true});
  await database?.dropDatabase();
});

describe('configuration', () => {
  test.each([
    'DATABASE_URL',
    'TRUSTED_PROXY_COUNT',
    'APPLE_APP_ID',
    'APPLE_ISSUER_ID',
    'APPLE_KEY_ID',
    'APPLE_PRIVATE_KEY_FILE',
    'APPLE_ROOT_CERTIFICATE_FILE',
    'GOOGLE_SERVICE_ACCOUNT_FILE',
  ])('requires %s', name => {
    expect(() => loadConfig({...environment, [name]: undefined})).toThrow(
      `${name}: is not set`,
    );
  });

  test.each([
    ['PORT', '70000'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['APPLE_PRIVATE_KEY_FILE', 'missing.p8'],
    ['APPLE_ROOT_CERTIFICATE_FILE', __filename],
    ['GOOGLE_SERVICE_ACCOUNT_FILE', require.resolve('../package.json')],
  ])('rejects an invalid %s', (name, value) => {
    expect(() => loadConfig({...environment, [name]: value})).toThrow(name);
  });

  test('adds the default user to DATABASE_URL', () => {
    const DATABASE_URL = 'postgresql://localhost/emberbeat';

    const {databaseUrl} = loadConfig({...environment, DATABASE_URL});

    expect(databaseUrl).toMatch(/\?user=.+/);
  });
});

describe('production entry point', () => {
  const spawnProductionServer = overrides =>
    spawnServerProcess(['server/src/index.js'], {...environment, ...overrides});

  test('exits naming a missing variable', async () => {
    server = await spawnProductionServer({APPLE_KEY_ID: ''});

    expect(await server.exitCode).toBe(1);
    expect(server.getStartupOutput()).toContain('APPLE_KEY_ID: is not set');
  });

  test('refuses the test receipt', async () => {
    server = await spawnProductionServer({NODE_ENV: 'development'});

    const response = await postTestReceipt();

    expect(response.body.unlocked).toBe(false);
    expect(await listRows()).toEqual([]);
  });

  test('exits with code 0 on SIGTERM', async () => {
    server = await spawnProductionServer();

    expect(await server.stopProcess()).toBe(0);
  });

  test('exits on SIGTERM while the database is frozen', async () => {
    const proxy = await startDatabaseProxy(database.databaseUrl);
    server = await spawnProductionServer({DATABASE_URL: proxy.databaseUrl});
    await fetch(`${server.baseUrl}/health`);
    proxy.freezeConnections();

    const exitCode = await server.stopProcess().finally(proxy.stopProxy);

    expect(exitCode).toBe(1);
  });
});

describe('development entry point', () => {
  test('creates its database when it is missing', async () => {
    const {databaseUrl, dropDatabase} = await createTemporaryDatabase();
    await dropDatabase();
    server = await spawnDevelopmentServer([], {DATABASE_URL: databaseUrl});

    const response =
      await Promise.resolve(postTestReceipt()).finally(dropDatabase);

    expect(response.body.unlocked).toBe(true);
  });

  test('names DATABASE_URL in one line when PostgreSQL is unreachable', async () => {
    server = await spawnDevelopmentServer([], {
      DATABASE_URL: `postgresql:///emberbeat?host=${temporaryDirectory}`,
    });

    expect(server.getStartupOutput()).toMatch(/^.*DATABASE_URL.*\n$/);
  });
});
