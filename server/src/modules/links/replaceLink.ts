import { randomBytes } from 'node:crypto';
import { DomainError, generateLinkToken, type Menu } from '@chanjang/core';
import { getMenu } from '../menus/queries';
import { saveMenu } from '../menus/saveMenu';
import type { StoreContext } from '../stores/storeTransaction';
import { addLink, revokeLinks } from '../stores/linkQueries';

export async function replaceStoreLink(
  { transaction, store, publishChange }: StoreContext,
  storeId: string,
): Promise<string> {
  if (storeId !== store.id) throw new DomainError('not_found');
  const linkToken = generateLinkToken(randomBytes);
  await revokeLinks(transaction, { storeId, menuId: null });
  await addLink(transaction, { token: linkToken, storeId, menuId: null });
  await transaction.updateTable('stores').set({ linkToken }).where('id', '=', storeId).execute();
  publishChange({ topic: 'store' });
  return storeId;
}

export async function replaceMenuLink(context: StoreContext, kind: Menu['kind'], menuId: string): Promise<string> {
  const { transaction, store } = context;
  const before = await getMenu(transaction, store.id, menuId);
  if (before.kind !== kind) throw new DomainError('not_found');
  await revokeLinks(transaction, { storeId: store.id, menuId });
  await saveMenu(context, { before, after: { ...before, linkToken: generateLinkToken(randomBytes) } });
  return menuId;
}
