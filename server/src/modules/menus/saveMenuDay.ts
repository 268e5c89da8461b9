import { randomBytes } from 'node:crypto';
import { deriveMenuDayId, generateLinkToken, type SaveMenuDayRequest } from '@chanjang/core';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';
import { findMenuDay } from './queries';
import { assignItemIds, includeEarlierDeletions, saveMenu } from './saveMenu';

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
  const { menus } = applyRule(context, { type: 'saveMenuDay', date, body }, { menus: before && [before] });
  for (const after of menus) await saveMenu(context, { before, after }, request.linkToken);
  return menuDayId;
}
