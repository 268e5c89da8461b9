import type { SkippedMessagesRequest } from '@chanjang/core';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';
import { getMenu, upsertMenuRow } from '../menus/queries';
import { getChangeDate } from '../menus/saveMenu';

export async function setMessagesSkipped(
  context: MutationContext,
  menuId: string,
  body: SkippedMessagesRequest,
): Promise<string> {
  const menus = [await getMenu(context.transaction, context.store.id, menuId)];
  for (const menu of applyRule(context, { type: 'setMessagesSkipped', menuId, body }, { menus }).menus) {
    await upsertMenuRow(context, menu, false);
    context.publishChange({ topic: 'menus', date: getChangeDate(menu) });
  }
  return menuId;
}
