import { linkDishes } from '../../dish/linkDishes';
import { DomainError } from '../../error/domainError';
import { deriveCopiedItemId, deriveMenuDayId } from '../../id/derivedIds';
import { copyMenuItems, hasItemsFromOtherSource } from '../../menu/copyMenuDay';
import { assertValidMenu } from '../../menu/editMenu';
import { copyMenuDayRequestSchema, type CopyMenuDayRequest } from '../../menu/requests';
import type { MenuDay } from '../../menu/schemas';
import { replaceStandingItems } from '../../standingOrder/standingItems';
import { findOrBuildMenuDay, listItemIds } from '../menuRules';
import type { MutationDefinition } from '../mutationDefinition';

type Request = {
  source: MenuDay;
  body: CopyMenuDayRequest & { linkToken: string };
  /** The items that were deleted from the target. Only the server has them. */
  deletedItemIds?: string[];
};

export const copyMenuDay: MutationDefinition<Request> = {
  bodySchema: copyMenuDayRequestSchema,
  getRoute: ({ source }) => ({ method: 'POST', path: `/menu-days/${source.id}/copy` }),
  listCreatedIds({ source, body }, storeId) {
    const menuDayId = deriveMenuDayId(storeId, body.date);
    return [menuDayId, ...listItemIds(source).map((itemId) => deriveCopiedItemId(menuDayId, itemId))];
  },
  listReferencedIds: ({ source }) => [source.id],

  applyMutation({ source: storedSource, body, deletedItemIds }, { entities, isSavedOffline }) {
    const source = { ...storedSource, ...body.displayedSource };
    const target = findOrBuildMenuDay(entities, body.date, body.linkToken);
    // An offline device may already have sold the copied items, so its copy joins what another device created.
    if (!isSavedOffline && hasItemsFromOtherSource(target, source)) throw new DomainError('menu_day_not_empty');

    const menuDay = copyMenuItems(source, target, deletedItemIds);
    assertValidMenu(menuDay);
    const { menu, ...catalogChanges } = linkDishes(menuDay, menuDay.items, { entities, isSavedOffline });
    return { menus: [replaceStandingItems(target, { ...menuDay, items: menu.items })], ...catalogChanges };
  },
};
