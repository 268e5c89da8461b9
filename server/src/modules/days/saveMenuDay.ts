import { randomBytes } from 'node:crypto';
import {
  applyMenuDayChanges,
  deriveMenuDayId,
  generateLinkToken,
  isClosedPastDay,
  type SaveMenuDayRequest,
} from '@chanjang/core';
import { fillOpenedMenuDay } from '../standingOrders/createDueOrders';
import { saveReplacedItemIds } from '../standingOrders/replacedItems';
import type { MutationContext } from '../sync/executeMutation';
import { applyMenuRule } from '../menus/applyMenuRule';
import { findMenuDay } from '../menus/queries';
import { assignItemIds, includeEarlierDeletions, saveMenu } from '../menus/saveMenu';

export async function saveMenuDay(
  context: MutationContext,
  date: string,
  request: SaveMenuDayRequest,
): Promise<string> {
  const { transaction, store } = context;
  const menuDayId = deriveMenuDayId(store.id, date);
  const before = await findMenuDay(transaction, store.id, menuDayId);

  const changes = await includeEarlierDeletions(transaction, menuDayId, request);
  const linkToken = request.linkToken ?? before?.linkToken ?? generateLinkToken(randomBytes);
  const body = { ...assignItemIds(changes), linkToken };
  const menus = await applyMenuRule(context, { type: 'saveMenuDay', date, body }, before && [before]);
  for (const after of menus) await saveMenu(context, { before, after }, request.linkToken);
  await saveReplacedItemIds(context, before, (emptyMenuDay) => applyMenuDayChanges(emptyMenuDay, body));
  const isOpened = before?.status !== 'open' && request.status === 'open';
  if (isOpened && !(before && isClosedPastDay(before, context.now))) await fillOpenedMenuDay(context, date);
  return menuDayId;
}
