import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { superviseTask } from '../superviseTask';

const DEFAULT_PING_TIMEOUT_MS = 5000;

/**
 * A database that stops responding without closing its sockets would block every pooled connection indefinitely.
 * The watchdog pings it every pingTimeoutMs on a separate connection, and destroys the sockets of `pool` when a ping
 * times out. Unlike a query timeout, this never interrupts a slow query. The returned function stops the watchdog.
 */
export function startConnectionWatchdog(
  pool: pg.Pool,
  log: FastifyBaseLogger,
  pingTimeoutMs = DEFAULT_PING_TIMEOUT_MS,
): () => Promise<void> {
  const pooledClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => pooledClients.add(client));
  pool.on('remove', (client) => pooledClients.delete(client));

  async function sendPing(pingClient: pg.Client): Promise<void> {
    const timer = setTimeout(() => {
      log.error(`PostgreSQL did not respond within ${pingTimeoutMs} ms; destroying all connections`);
      for (const client of [pingClient, ...pooledClients]) client.connection.stream.destroy();
    }, pingTimeoutMs);
    await pingClient.query('select 1').finally(() => clearTimeout(timer));
  }

  async function pingUntilFailure(signal: AbortSignal): Promise<void> {
    const pingClient = new pg.Client(pool.options);
    pingClient.on('error', (error) => log.warn({ err: error }, 'watchdog connection failed'));
    await pingClient.connect();
    try {
      while (!signal.aborted) {
        await sendPing(pingClient);
        await sleep(pingTimeoutMs, undefined, { signal });
      }
    } finally {
      await pingClient.end();
    }
  }

  return superviseTask('connection watchdog', pingUntilFailure, log);
}
