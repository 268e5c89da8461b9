import type { CustomerChanges } from '@chanjang/core';
import type { z } from 'zod';
import type { Executor } from '../../database/connection';
import { customerCursorSchema } from './customerCursor';
import { selectCustomers } from './queries';

/** The sort value is the revision. The default precedes every customer. */
export const customerChangeCursorSchema = customerCursorSchema.prefault('0.00000000-0000-0000-0000-000000000000');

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
