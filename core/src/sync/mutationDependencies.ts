import { deriveCopiedItemId, deriveMenuDayId } from '../id/derivedIds';
import type { Mutation } from './mutation';

/** Menu mutations are upserts, so their ids may have existed before. */
function listCreatedIds(mutation: Mutation): string[] {
  switch (mutation.type) {
    case 'createOrder':
      return [mutation.expectedOrder.id];
    case 'createCustomer':
      return [mutation.body.id];
    case 'createSale':
      return [mutation.body.id, ...listItemIds(mutation.body)];
    case 'updateSale':
      return listItemIds(mutation.body);
    case 'saveMenuDay':
      return [deriveMenuDayId(mutation.storeId, mutation.date), ...listItemIds(mutation.body)];
    case 'copyMenuDay': {
      const menuDayId = deriveMenuDayId(mutation.storeId, mutation.body.date);
      return [menuDayId, ...listItemIds(mutation.source).map((itemId) => deriveCopiedItemId(menuDayId, itemId))];
    }
    default:
      return [];
  }
}

function listItemIds({ items = [] }: { items?: { id: string }[] }): string[] {
  return items.map(({ id }) => id);
}

function listLineItemIds({ lines = [] }: { lines?: { menuItemId: string }[] }): string[] {
  return lines.map(({ menuItemId }) => menuItemId);
}

/** Returns the ids that must exist on the server before it can apply `mutation`. */
function listReferencedIds(mutation: Mutation): (string | null | undefined)[] {
  switch (mutation.type) {
    case 'createOrder': {
      const { customerId, menuDayId, saleId } = mutation.body;
      return [customerId, menuDayId, saleId, ...listLineItemIds(mutation.body)];
    }
    case 'updateOrder':
      return [mutation.order.id, mutation.body.customerId, ...listLineItemIds(mutation.body)];
    case 'updateCustomer':
    case 'addPrepaidEntry':
      return [mutation.customerId];
    case 'copyMenuDay':
      return [mutation.source.id];
    case 'createSale':
      return (mutation.body.items ?? []).map(({ sourceItemId }) => sourceItemId);
    case 'updateSale':
      return [mutation.saleId];
    case 'setSoldOut':
    case 'addProduction':
      return [mutation.menuItemId];
    default:
      return 'order' in mutation ? [mutation.order.id] : [];
  }
}

/** Whether the entity of `mutation` cannot exist on the server without it. */
export function isCreation({ type }: Mutation): boolean {
  return type === 'createOrder' || type === 'createCustomer' || type === 'createSale';
}

/** Returns the `candidates`, given in sequence order, that refer directly or indirectly to what `mutation` creates. */
export function listDependentMutations(mutation: Mutation, candidates: Mutation[]): Mutation[] {
  const createdIds = new Set(listCreatedIds(mutation));
  const dependents: Mutation[] = [];
  for (const candidate of candidates) {
    if (candidate.id === mutation.id || !listReferencedIds(candidate).some((id) => id && createdIds.has(id))) continue;
    dependents.push(candidate);
    for (const id of listCreatedIds(candidate)) createdIds.add(id);
  }
  return dependents;
}
