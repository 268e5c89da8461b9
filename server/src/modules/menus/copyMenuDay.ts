import { randomBytes } from 'node:crypto';
import { deriveMenuDayId, generateLinkToken, type CopyMenuDayRequest } from '@chanjang/core';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';
import { listDeletedItemIds } from './itemQueries';
import { findMenuDay, getMenuDay } from './queries';
import { saveMenu } from './saveMenu';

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
  const rows = { menus: before && [before] };
  const { menus } = applyRule(context, { type: 'copyMenuDay', source, body, deletedItemIds }, rows);
  for (const after of menus) await saveMenu(context, { before, after }, request.linkToken);
  return targetId;
}
