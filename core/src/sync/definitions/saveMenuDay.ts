import { linkDishes } from '../../dish/linkDishes';
import { deriveMenuDayId } from '../../id/derivedIds';
import { applyMenuDayChanges, assertValidMenu, listItemInputs } from '../../menu/editMenu';
import { saveMenuDayRequestSchema, type SaveMenuDayRequest, type WithItemIds } from '../../menu/requests';
import { isClosedPastDay } from '../../standingOrder/dueOrders';
import { replaceStandingItems } from '../../standingOrder/standingItems';
import { applyDueOrders } from '../dueOrderRules';
import { findOrBuildMenuDay, listItemIds } from '../menuRules';
import type { MutationDefinition } from '../mutationDefinition';

/** body.linkToken is the token that the device displays: that of the existing day, or a generated one. */
type Request = { date: string; body: WithItemIds<SaveMenuDayRequest> & { linkToken: string } };

export const saveMenuDay: MutationDefinition<Request> = {
  bodySchema: saveMenuDayRequestSchema,
  getRoute: ({ date }) => ({ method: 'PUT', path: `/menu-days/${date}` }),
  listCreatedIds: ({ date, body }, storeId) => [deriveMenuDayId(storeId, date), ...listItemIds(body)],
  listReferencedIds: () => [],

  applyMutation({ date, body }, context) {
    const { entities, isSavedOffline } = context;
    const before = findOrBuildMenuDay(entities, date, body.linkToken);
    // A device that displayed another token had created the day itself, as a draft.
    const isOwnDraft = isSavedOffline && body.linkToken !== before.linkToken && body.status !== 'open';
    const displayedStatus = body.displayedStatus ?? (isOwnDraft ? 'draft' : before.status);
    const menuDay = applyMenuDayChanges(before, { ...body, displayedStatus });
    assertValidMenu(menuDay);
    const { menu, ...catalogChanges } = linkDishes(menuDay, listItemInputs(body), { entities, isSavedOffline });
    const after = replaceStandingItems(before, { ...menuDay, items: menu.items });
    const isOpened = before.status !== 'open' && after.status === 'open';
    const createsOrders = isOpened && !isClosedPastDay(before, context.now);
    return { ...(createsOrders ? applyDueOrders(after, context).changes : { menus: [after] }), ...catalogChanges };
  },
};
