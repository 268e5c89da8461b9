import { CUSTOMER_AUTHOR, type Locale, type Menu } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import type { Tables } from '../../database/tables';

export type Link = Tables['links'];

export async function getLink(executor: Executor, token: string): Promise<Link> {
  return requireRow(await executor.selectFrom('links').selectAll().where('token', '=', token).executeTakeFirst());
}

/** Does nothing when the menu already has the token. A token of another menu violates the primary key. */
export async function addLink(executor: Executor, link: Link): Promise<void> {
  const existingLink = await executor
    .selectFrom('links')
    .select('token')
    .where('token', '=', link.token)
    .where('menuId', '=', link.menuId)
    .executeTakeFirst();
  if (!existingLink) await executor.insertInto('links').values(link).execute();
}

export async function findLinkLocale(executor: Executor, token: string): Promise<Locale | undefined> {
  const store = await executor
    .selectFrom('links')
    .innerJoin('stores', 'stores.id', 'links.storeId')
    .select('locale')
    .where('token', '=', token)
    .executeTakeFirst();
  return store?.locale;
}

/** Returns the number of link orders on `menu` by customer id. */
export async function countLinkOrders(
  executor: Executor,
  menu: Menu,
  customerIds: string[],
): Promise<Map<string | null, number>> {
  if (customerIds.length === 0) return new Map();
  const rows = await executor
    .selectFrom('orders')
    .select((eb) => ['customerId', eb.fn.countAll<number>().as('orderCount')])
    .where('customerId', 'in', customerIds)
    .where(menu.kind === 'day' ? 'menuDayId' : 'saleId', '=', menu.id)
    .where('createdBy', '=', CUSTOMER_AUTHOR)
    .groupBy('customerId')
    .execute();
  return new Map(rows.map((row) => [row.customerId, row.orderCount]));
}
