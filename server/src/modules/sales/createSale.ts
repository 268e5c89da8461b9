import { randomBytes, randomUUID } from 'node:crypto';
import { generateLinkToken, type CreateSaleRequest } from '@chanjang/core';
import { applyMenuRule } from '../menus/applyMenuRule';
import { assignItemIds, saveMenu } from '../menus/saveMenu';
import { saveItemStock } from '../menus/updateMenuItem';
import type { MutationContext } from '../sync/executeMutation';
import { findSale, getSourceMenus } from './queries';

export async function createSale(context: MutationContext, request: CreateSaleRequest): Promise<string> {
  const { transaction, store } = context;
  const { id = randomUUID(), linkToken = generateLinkToken(randomBytes) } = request;
  const existingSale = await findSale(transaction, store.id, id);
  const menus = existingSale ? [existingSale] : await getSourceMenus(transaction, store.id, request.items ?? []);

  const body = { ...assignItemIds(request), id, linkToken };
  const [sale, ...sourceMenus] = await applyMenuRule(context, { type: 'createSale', body }, menus);
  if (sale) await saveMenu(context, { before: undefined, after: sale });
  await saveItemStock(context, menus, sourceMenus);
  return id;
}
