import { randomBytes } from 'node:crypto';
import { applyMenuDayChanges, buildEmptyMenuDay, generateLinkToken, type SaveMenuDayRequest } from '@chanjang/core';
import type { StoreContext } from '../stores/storeTransaction';
import { findMenuDay } from './queries';
import { assignItemIds, saveMenu } from './saveMenu';

export async function saveMenuDay(context: StoreContext, date: string, request: SaveMenuDayRequest): Promise<string> {
  const { transaction, store } = context;
  const emptyMenuDay = buildEmptyMenuDay(store.id, date, request.linkToken ?? generateLinkToken(randomBytes));
  const before = await findMenuDay(transaction, store.id, emptyMenuDay.id);
  const after = applyMenuDayChanges(before ?? emptyMenuDay, assignItemIds(request));
  await saveMenu(context, { before, after }, request.linkToken);
  return after.id;
}
