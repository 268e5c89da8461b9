import { expect, it } from 'vitest';
import { createImportShop } from './importHelpers';

const HEADERS = { 'idempotency-key': 'key-1' };

async function createShopAfterImport() {
  const shop = await createImportShop();
  await shop.importFile('name\nKim', '', HEADERS);
  return shop;
}

it('returns the counts of the first import for a repeated key', async () => {
  const shop = await createShopAfterImport();

  expect(await shop.importFile('name\nKim', '', HEADERS)).toMatchObject({ createdCount: 1, unchangedCount: 0 });
});

it('does not restore a deleted customer for a repeated key', async () => {
  const shop = await createShopAfterImport();
  const [customer] = await shop.listCustomers();
  await shop.owner.delete(`/customers/${customer.id}`);

  await shop.importFile('name\nKim', '', HEADERS);

  expect(await shop.listCustomers()).toEqual([]);
});

it('rejects the same key with a different file', async () => {
  const shop = await createShopAfterImport();

  expect((await shop.importFile('name\nLee', '', HEADERS)).code).toBe('idempotency_key_reused');
});
