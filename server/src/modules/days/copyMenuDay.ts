import { randomBytes } from 'node:crypto';
import {
  copyMenuItems,
  deriveCopiedItemId,
  deriveMenuDayId,
  generateLinkToken,
  type CopyMenuDayRequest,
} from '@chanjang/core';
import { saveReplacedItemIds } from '../standingOrders/replacedItems';
import type { MutationContext } from '../sync/executeMutation';
import { applyMenuRule } from '../menus/applyMenuRule';
import { insertDeletedItems, listDeletedItemIds, listDeletedItems } from '../menus/itemQueries';
import { findMenuDay, getMenuDay } from '../menus/queries';
import { saveMenu } from '../menus/saveMenu';

/** The copies are deleted too. An offline order restores one that its device still displayed. */
async function copyDeletedItems(context: MutationContext, sourceId: string, targetId: string): Promise<void> {
  const items = await listDeletedItems(context.transaction, sourceId);
  const copies = items.map((item) => ({ ...item, id: deriveCopiedItemId(targetId, item.id), menuId: targetId }));
  await insertDeletedItems(context, copies);
}

export async function copyMenuDay(
  context: MutationContext,
  sourceId: string,
  request: CopyMenuDayRequest,
): Promise<string> {
  const { transaction, store } = context;
  const targetId = deriveMenuDayId(store.id, request.date);
  const source = await getMenuDay(transaction, store.id, sourceId);
  const before = await findMenuDay(transaction, store.id, targetId);
  const deletedItemIds = await listDeletedItemIds(transaction, targetId);

  const body = { ...request, linkToken: request.linkToken ?? generateLinkToken(randomBytes) };
  const menus = await applyMenuRule(context, { type: 'copyMenuDay', source, body, deletedItemIds }, before && [before]);
  for (const after of menus) await saveMenu(context, { before, after }, request.linkToken);
  const copiedSource = { ...source, ...request.displayedSource };
  await saveReplacedItemIds(context, before, (emptyMenuDay) => copyMenuItems(copiedSource, emptyMenuDay));
  if (context.isSavedOffline && !request.displayedSource) await copyDeletedItems(context, sourceId, targetId);
  return targetId;
}
