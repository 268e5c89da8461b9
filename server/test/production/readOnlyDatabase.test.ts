import { buildOrderRequest } from '@chanjang/dev/test/shopFixture';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { startShop, terminateServerConnections } from './startShop';

/** Applies to the sessions that start afterwards. */
function setReadOnly({ database, deployment }, isReadOnly) {
  const databaseName = sql.id(new URL(deployment.databaseUrl).pathname.slice(1));
  const statement = sql`alter database ${databaseName} set default_transaction_read_only = ${sql.lit(isReadOnly)}`;
  return database
    .transaction()
    .setAccessMode('read write')
    .execute((transaction) => statement.execute(transaction));
}

/** The owner's session is old enough that a request would record its use. */
async function startReadOnlyShop() {
  const context = await startShop();
  await sql`update sessions set last_used_at = now() - interval '2 hours'`.execute(context.database);
  await setReadOnly(context, true);
  await terminateServerConnections(context.database);
  await vi.waitFor(() => context.shop.guest.get(`/link/${context.menuDay.linkToken}`), 20_000);
  return context;
}

it('returns 200 for reads and 503 for writes and the health check', async () => {
  const { shop, menuDay } = await startReadOnlyShop();

  expect({
    read: (await shop.owner.send('GET', `/menu-days/${shop.today}`)).statusCode,
    staffOrder: (await shop.owner.send('POST', '/orders', buildOrderRequest(menuDay))).statusCode,
    linkOrder: (await shop.submitLinkOrder(menuDay)).statusCode,
    health: (await shop.guest.send('GET', '/health')).statusCode,
  }).toEqual({ read: 200, staffOrder: 503, linkOrder: 503, health: 503 });
});

it('accepts and announces a retried order once the database is writable, without a restart', async () => {
  const context = await startReadOnlyShop();
  const createOrder = () => context.shop.createOrder(context.menuDay, {}, { 'idempotency-key': 'key-1' });
  await expect(createOrder()).rejects.toThrow('503');

  await setReadOnly(context, false);
  await vi.waitFor(createOrder, 20_000);

  await expect
    .poll(() => context.deployment.chatMessages.at(-1).text)
    .toBe('New order #1 · Guest · 1 item · 6,000 won · Pickup');
});
