import supertest from 'supertest';

import {
  getDatabaseName,
  queryMaintenanceDatabase,
} from '../../dev/server/databaseAdmin.mjs';
import {
  postVerification,
  setUpTestServer,
} from '../../dev/testing/server/testServer';

const startTestServer = setUpTestServer();

test('completes a request in flight during shutdown', async () => {
  const {baseUrl, verifiers, stopServer} = await startTestServer();
  verifiers.apple.mockImplementation(async () => {
    stopServer();
    await expect(fetch(`${baseUrl}/health`)).rejects.toThrow('fetch failed');
    return {status: 'purchased', paymentId: 'payment-1'};
  });

  const response = await postVerification(baseUrl);

  expect(response.body.unlocked).toBe(true);
});

// A restart terminates every connection and refuses new ones. These tests do
// the same to one database, since others may be using the PostgreSQL server.
describe('database restart', () => {
  let server;

  const setConnectionsAllowed = isAllowed =>
    queryMaintenanceDatabase(
      server.databaseUrl,
      `ALTER DATABASE ${getDatabaseName(server.databaseUrl)} ALLOW_CONNECTIONS ${isAllowed}`,
    );

  beforeEach(async () => {
    server = await startTestServer();
    await postVerification(server.baseUrl);
    await setConnectionsAllowed(false);
    await queryMaintenanceDatabase(
      server.databaseUrl,
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [getDatabaseName(server.databaseUrl)],
    );
  });

  afterEach(() => setConnectionsAllowed(true));

  test('fails the health check during the outage', async () => {
    const response = await supertest(server.baseUrl).get('/health');

    expect(response.status).toBe(503);
  });

  test('responds 503 to a verification during the outage', async () => {
    const response = await postVerification(server.baseUrl);

    expect(response.status).toBe(503);
  });

  test('verifies again after the outage', async () => {
    await postVerification(server.baseUrl);
    await setConnectionsAllowed(true);

    const response = await postVerification(server.baseUrl);

    expect(response.body.unlocked).toBe(true);
  });
});
