import {
  createLineSchema,
  CUSTOMER_SORTS,
  LIMITS,
  pageLimitSchema,
  parseCustomerSearch,
  type CustomerList,
  type CustomerSort,
} from '@chanjang/core';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Executor } from '../../database/connection';
import { toPage } from '../../database/rows';
import { customerCursorSchema } from './customerCursor';
import { selectCustomers } from '../customers/queries';

const SORT_VALUES: Record<CustomerSort, RawBuilder<number>> = {
  lastOrder: sql`coalesce((extract(epoch from last_order_at) * 1000)::bigint, 0)`,
  totalSpent: sql`total_spent`,
};

export const customerListQuerySchema = z.object({
  search: createLineSchema(LIMITS.nameLength)
    .optional()
    .describe('Part of a name, an alias or a phone number, or Hangul initials, as in the app'),
  region: createLineSchema(LIMITS.nameLength).optional(),
  sort: z.enum(CUSTOMER_SORTS).default('lastOrder'),
  limit: pageLimitSchema,
  cursor: customerCursorSchema.optional(),
});

function buildNameCondition({ source }: RegExp): RawBuilder<boolean> {
  return sql`(name ~* ${source} or exists (select from unnest(aliases) as alias where alias ~* ${source}))`;
}

function buildSearchCondition(search: string): RawBuilder<boolean> {
  const { textPattern, phoneDigits, namePattern } = parseCustomerSearch(search);
  if (phoneDigits === null) return buildNameCondition(textPattern);
  const hasPhone = sql`strpos(array_to_string(array_prepend(phone, other_phones), ' '), ${phoneDigits}) > 0`;
  return sql`(${buildNameCondition(textPattern)} or (${hasPhone} and ${buildNameCondition(namePattern)}))`;
}

export async function listCustomers(
  executor: Executor,
  storeId: string,
  { search, region, sort, limit, cursor }: z.infer<typeof customerListQuerySchema>,
): Promise<CustomerList> {
  const sortValue = SORT_VALUES[sort];
  let query = selectCustomers(executor, storeId).select(sortValue.as('sortValue')).where('status', '=', 'active');
  if (search) query = query.where(buildSearchCondition(search));
  if (region) query = query.where('region', '=', region);
  if (cursor) query = query.where(sql<boolean>`(${sortValue}, id) < (${cursor[0]}, ${cursor[1]})`);

  const customers = await query
    .orderBy('sortValue', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { rows, nextCursor } = toPage(customers, limit, (row) => `${row.sortValue}.${row.id}`);
  return { customers: rows.map(({ sortValue, ...customer }) => customer), nextCursor };
}
