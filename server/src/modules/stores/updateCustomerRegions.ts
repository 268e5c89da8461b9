import { findRegion, type Customer, type UpdateStoreRequest } from '@chanjang/core';
import { sql } from 'kysely';
import { selectCustomers } from '../customers/queries';
import type { StoreContext } from './storeTransaction';

/**
 * Customers follow a renamed region and leave a removed one. A customer without a region is then matched by address.
 * context.store has the regions before the change.
 */
export async function updateCustomerRegions(
  { transaction, store, revision, publishChange }: StoreContext,
  regions: string[],
  renamedRegions: UpdateStoreRequest['renamedRegions'] = [],
): Promise<void> {
  function getNewRegion({ region, address }: Customer): string | null {
    if (region !== null && !store.regions.includes(region)) return region;
    const renamedRegion = renamedRegions.find(({ from }) => from === region)?.to ?? region;
    return regions.find((name) => name === renamedRegion) ?? findRegion(address, regions);
  }

  const customers = await selectCustomers(transaction, store.id).where('status', '=', 'active').execute();
  const changes = customers
    .map((customer) => ({ customer, region: getNewRegion(customer) }))
    .filter(({ customer, region }) => region !== customer.region);
  await sql`
    update customers set region = changes.region, revision = ${revision}
    from unnest(
      ${changes.map(({ customer }) => customer.id)}::uuid[],
      ${changes.map(({ region }) => region)}::text[]
    ) as changes (id, region)
    where customers.id = changes.id
  `.execute(transaction);
  publishChange({ topic: 'customers' });
  publishChange({ topic: 'orders' });
}
