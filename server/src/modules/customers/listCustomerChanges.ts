import { idSchema, type CustomerChanges } from '@chanjang/core';
import { z } from 'zod';
import type { Executor } from '../../database/connection';
import { selectCustomers } from './queries';

/** A cursor is "<revision>.<customer id>". The default precedes every customer. */
export const customerChangeCursorSchema = z
  .string()
  .default('0.00000000-0000-0000-0000-000000000000')
  .transform((cursor) => cursor.split('.'))
  .pipe(z.tuple([z.coerce.number<string>().int(), idSchema]));

/** Revisions increase in commit order, so paging by (revision, id) never skips a change. */
export async function listCustomerChanges(
  executor: Executor,
  storeId: string,
  { cursor, limit }: { cursor: z.infer<typeof customerChangeCursorSchema>; limit: number },
): Promise<Omit<CustomerChanges, 'lastAppliedSequence'>> {
  const rows = await selectCustomers(executor, storeId)
    .select('revision')
    .where((eb) => eb(eb.refTuple('revision', 'id'), '>', eb.tuple(...cursor)))
    .orderBy('revision')
    .orderBy('id')
    .limit(limit)
    .execute();
  const lastRow = rows.at(-1);
  return {
    customers: rows.map(({ revision, ...customer }) => customer),
    cursor: (lastRow ? [lastRow.revision, lastRow.id] : cursor).join('.'),
    hasMore: rows.length === limit,
  };
}
