import { getOrderLineId, type TaxFlags } from '@chanjang/core';
import { sql } from 'kysely';
import type { Executor } from '../../database/connection';

export type TaxFlagRow = { orderId: string; menuItemId: string; isTaxExempt: boolean };

export function toTaxFlags(rows: TaxFlagRow[]): TaxFlags {
  return new Map(rows.map((row) => [getOrderLineId(row.orderId, row.menuItemId), row.isTaxExempt]));
}

export async function readTaxFlags(executor: Executor, orderIds: string[]): Promise<TaxFlags> {
  const rows = await executor
    .selectFrom('orderLines')
    .select(['orderId', 'menuItemId', 'isTaxExempt'])
    .where('orderId', '=', sql<string>`any(${orderIds}::uuid[])`)
    .execute();
  return toTaxFlags(rows);
}
