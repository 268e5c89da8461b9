import { randomBytes } from 'node:crypto';
import {
  buildEmptyMenuDay,
  copyMenuItems,
  DomainError,
  generateLinkToken,
  hasItemsFromOtherSource,
  type CopyMenuDayRequest,
} from '@chanjang/core';
import type { MutationContext } from '../sync/executeMutation';
import { listDeletedItemIds } from './itemQueries';
import { findMenuDay, getMenuDay } from './queries';
import { saveMenu } from './saveMenu';

export async function copyMenuDay(
  context: MutationContext,
  sourceId: string,
  request: CopyMenuDayRequest,
): Promise<string> {
  const { transaction, store, isSavedOffline } = context;
  const source = await getMenuDay(transaction, store.id, sourceId);
  const emptyMenuDay = buildEmptyMenuDay(store.id, request.date, request.linkToken ?? generateLinkToken(randomBytes));
  const before = await findMenuDay(transaction, store.id, emptyMenuDay.id);

  // An offline device may already have sold the copied items, so its copy joins what another device created.
  if (before && !isSavedOffline && hasItemsFromOtherSource(before, source)) throw new DomainError('menu_day_not_empty');

  const after = copyMenuItems(source, before ?? emptyMenuDay, await listDeletedItemIds(transaction, emptyMenuDay.id));
  await saveMenu(context, { before, after }, request.linkToken);
  return after.id;
}
