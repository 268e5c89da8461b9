import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { createApiClient } from '@chanjang/dev/test/apiClient';
import { expect, inject, it, onTestFinished } from 'vitest';
import { connectDatabase } from '../src/database/connection';
import { startConnectionWatchdog } from '../src/database/connectionWatchdog';
import { buildServerForTest } from './support/isolatedServer';

const PING_TIMEOUT_MS = 1000;

/** Starts a TCP proxy to the test database. stallConnections stops forwarding on the open sockets without closing them. */
async function startDatabaseProxy() {
  const url = new URL(inject('databaseUrl'));
  const { hostname, port } = url;
  const sockets = [];
  const server = createServer((clientSocket) => {
    const databaseSocket = connect(Number(port || 5432), hostname);
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    clientSocket.on('error', () => databaseSocket.destroy());
    sockets.push(clientSocket, databaseSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    databaseUrl: url.href,
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
    waitForPing: () =>
      new Promise((resolve) => {
        server.on('connection', (socket) => socket.on('data', (data) => data.includes('select 1') && resolve(data)));
      }),
  };
}

async function startStalledServer() {
  const proxy = await startDatabaseProxy();
  const database = await connectDatabase(proxy.databaseUrl);
  onTestFinished(() => database.destroy());
  const { app, transport } = buildServerForTest({ database, config: { logLevel: 'silent' } });
  onTestFinished(startConnectionWatchdog(database.pool, app.log, PING_TIMEOUT_MS));
  await proxy.waitForPing();
  const guest = createApiClient(transport);
  await guest.send('GET', '/health');
  proxy.stallConnections();
  return { getHealthStatus: async () => (await guest.send('GET', '/health')).statusCode };
}

it('returns 503 when the database stops responding', async () => {
  const { getHealthStatus } = await startStalledServer();

  expect(await getHealthStatus()).toBe(503);
});

it('replaces the connections that stopped responding', async () => {
  const { getHealthStatus } = await startStalledServer();

  await expect.poll(getHealthStatus, { timeout: 10_000 }).toBe(200);
});
