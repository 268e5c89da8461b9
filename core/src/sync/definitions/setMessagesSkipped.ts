import { skippedMessagesRequestSchema, type SkippedMessagesRequest } from '../../menu/requests';
import { LIMITS } from '../../validation/limits';
import { requireEntity } from '../entities';
import type { MutationDefinition } from '../mutationDefinition';

type Request = { menuId: string; body: SkippedMessagesRequest };

/** Beyond LIMITS.skippedMessagesPerMenu, the menu drops its oldest keys. */
export const setMessagesSkipped: MutationDefinition<Request> = {
  bodySchema: skippedMessagesRequestSchema,
  getRoute: ({ menuId }) => ({ method: 'PATCH', path: `/menus/${menuId}/skipped-messages` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ menuId }) => [menuId],

  applyMutation({ menuId, body: { messageKeys, isSkipped } }, { entities }) {
    const menu = requireEntity(entities.findMenu(menuId));
    const skippedMessageKeys = isSkipped
      ? [...new Set([...menu.skippedMessageKeys, ...messageKeys])].slice(-LIMITS.skippedMessagesPerMenu)
      : menu.skippedMessageKeys.filter((messageKey) => !messageKeys.includes(messageKey));
    return { menus: [{ ...menu, skippedMessageKeys }] };
  },
};
