import { findRegion, findRegionByName, type Customer, type UpdateStoreRequest } from '@chanjang/core';
import { sql } from 'kysely';
import type { StoreContext } from '../stores/storeTransaction';

type AddressedRow = Pick<Customer, 'id' | 'region' | 'address'>;

/**
 * Customers and orders follow a renamed region and leave a removed one. A customer or an open delivery order without a
 * region is then matched by address. context.store has the regions before the change.
 */
export async function updateRegions(
  { transaction, store, revision, publishChange }: StoreContext,
  regions: string[],
  renamedRegions: UpdateStoreRequest['renamedRegions'] = [],
): Promise<void> {
  const newNames = new Map(
    store.regions.map((region) => {
      const name = renamedRegions.find(({ from }) => from === region)?.to ?? region;
      return [region, findRegionByName(name, regions)];
    }),
  );
  const changedRegions = store.regions.filter((region) => newNames.get(region) !== region);

  async function saveRegions(table: 'customers' | 'orders', rows: AddressedRow[]): Promise<void> {
    const changes = rows.flatMap(({ id, region, address }) => {
      const newRegion = (region && newNames.get(region)) ?? findRegion(address, regions);
      return newRegion === region ? [] : { id, region: newRegion };
    });
    await sql`
      update ${sql.table(table)} as changed_rows set region = changes.region, revision = ${revision}
      from unnest(
        ${changes.map(({ id }) => id)}::uuid[],
        ${changes.map(({ region }) => region)}::text[]
      ) as changes (id, region)
      where changed_rows.id = changes.id
    `.execute(transaction);
    publishChange({ topic: table });
  }

  const customers = await transaction
    .selectFrom('customers')
    .select(['id', 'region', 'address'])
    .where('storeId', '=', store.id)
    .where(sql<boolean>`(region = any(${changedRegions}) or (region is null and address is not null))`)
    .execute();
  await saveRegions('customers', customers);

  const isOpenDelivery = sql`fulfilment = 'delivery' and status not in ('completed', 'cancelled')`;
  const orders = await transaction
    .selectFrom('orders')
    .select(['id', 'region', 'address'])
    .where('storeId', '=', store.id)
    .where(sql<boolean>`(region = any(${changedRegions}) or (region is null and ${isOpenDelivery}))`)
    .execute();
  await saveRegions('orders', orders);
}
