import { linkDishes } from '../../dish/linkDishes';
import { DomainError } from '../../error/domainError';
import { assertValidMenu, listItemInputs } from '../../menu/editMenu';
import { createSaleRequestSchema } from '../../menu/requests';
import { applySaleCreation, isEmptyClearance, listSourceItemIds, type NewSaleRequest } from '../../sale/editSale';
import { findSourceItems, listItemIds, replaceMenuItems } from '../menuRules';
import type { MutationDefinition } from '../mutationDefinition';

export const createSale: MutationDefinition<{ body: NewSaleRequest }> = {
  bodySchema: createSaleRequestSchema,
  getRoute: () => ({ method: 'POST', path: '/sales' }),
  isCreation: true,
  listCreatedIds: ({ body }) => [body.id, ...listItemIds(body)],
  listReferencedIds: ({ body }) => listSourceItemIds(body.items ?? []),

  applyMutation({ body }, { entities, isSavedOffline }) {
    if (entities.findMenu(body.id)?.kind === 'sale') return {};

    const { sale, sourceItems } = applySaleCreation(
      entities.store.id,
      body,
      findSourceItems(entities, body.items ?? []),
    );
    // An offline device has displayed the link and may have entered orders, so its sale is stored, as sold out.
    if (isEmptyClearance(sale) && !isSavedOffline) throw new DomainError('no_surplus');
    assertValidMenu(sale);
    const { menu, ...catalogChanges } = linkDishes(sale, listItemInputs(body), { entities, isSavedOffline });
    return { menus: [menu, ...replaceMenuItems(entities, sourceItems)], ...catalogChanges };
  },
};
