import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';

/** menuId is null for the permanent link of a store. */
export type OrderLink = { token: string; storeId: string; menuId: string | null };
export type MenuLink = OrderLink & { menuId: string };

export async function getLink(executor: Executor, token: string): Promise<OrderLink> {
  const link = await executor
    .selectFrom('links')
    .select(['token', 'storeId', 'menuId'])
    .where('token', '=', token)
    .where('isRevoked', 'is', false)
    .executeTakeFirst();
  return requireRow(link);
}

/** Does nothing when the menu has the token, even a revoked one. A token of another menu violates the primary key. */
export async function addLink(executor: Executor, link: OrderLink): Promise<void> {
  const existingLink = await executor
    .selectFrom('links')
    .select('token')
    .where('token', '=', link.token)
    .where('menuId', 'is not distinct from', link.menuId)
    .executeTakeFirst();
  if (!existingLink) await executor.insertInto('links').values(link).execute();
}

export async function revokeLinks(executor: Executor, { storeId, menuId }: Omit<OrderLink, 'token'>): Promise<void> {
  await executor
    .updateTable('links')
    .set({ isRevoked: true })
    .where('storeId', '=', storeId)
    .where('menuId', 'is not distinct from', menuId)
    .execute();
}
