import { linkDishes } from '../../dish/linkDishes';
import { DomainError } from '../../error/domainError';
import { assertValidMenu, listItemInputs } from '../../menu/editMenu';
import { updateSaleRequestSchema, type UpdateSaleRequest, type WithItemIds } from '../../menu/requests';
import { applySaleUpdate } from '../../sale/editSale';
import { findSourceItems, listItemIds, replaceMenuItems } from '../menuRules';
import type { MutationDefinition } from '../mutationDefinition';

export const updateSale: MutationDefinition<{ saleId: string; body: WithItemIds<UpdateSaleRequest> }> = {
  bodySchema: updateSaleRequestSchema,
  getRoute: ({ saleId }) => ({ method: 'PATCH', path: `/sales/${saleId}` }),
  listCreatedIds: ({ body }) => listItemIds(body),
  listReferencedIds: ({ saleId }) => [saleId],

  applyMutation({ saleId, body }, { entities, isSavedOffline }) {
    const before = entities.findMenu(saleId);
    if (before?.kind !== 'sale') throw new DomainError('not_found');

    const { sale, sourceItems } = applySaleUpdate(before, body, findSourceItems(entities, before.items));
    assertValidMenu(sale);
    const { menu, ...catalogChanges } = linkDishes(sale, listItemInputs(body), { entities, isSavedOffline });
    return { menus: [menu, ...replaceMenuItems(entities, sourceItems)], ...catalogChanges };
  },
};
