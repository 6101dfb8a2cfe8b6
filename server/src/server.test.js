import {once} from 'node:events';
import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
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

test('responds 408 to 2,000 stalled requests', async () => {
  const {baseUrl} = await startTestServer({rateLimitPerMinute: 2000});
  const partialHeaders =
    'POST /entitlement/verify HTTP/1.1\r\nHost: localhost\r\n';
  const partialBody = `${partialHeaders}Content-Type: application/json\r\nContent-Length: 99\r\n\r\n{`;
  const responses = [];

  for (const content of [
    '',
    partialHeaders,
    ...Array(1998).fill(partialBody),
  ]) {
    const socket = connect(new URL(baseUrl).port, '127.0.0.1');
    await once(socket, 'connect');
    socket.write(content);
    // Resolves when the server closes the connection.
    responses.push(text(socket));
  }

  const statusLines = (await Promise.all(responses)).map(
    response => response.split('\r\n')[0],
  );
  expect([...new Set(statusLines)]).toEqual(['HTTP/1.1 408 Request Timeout']);
}, 60000);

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
