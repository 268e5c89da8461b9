import { randomBytes, randomUUID } from 'node:crypto';
import {
  applySaleCreation,
  DomainError,
  generateLinkToken,
  isEmptyClearance,
  listSourceItemIds,
  type CreateSaleRequest,
} from '@chanjang/core';
import { assignItemIds, saveMenu } from '../menus/saveMenu';
import type { MutationContext } from '../sync/executeMutation';
import { findSale } from './queries';
import { listSourceItems, saveSourceItems } from './sourceItems';

export async function createSale(context: MutationContext, request: CreateSaleRequest): Promise<string> {
  const { transaction, store, isSavedOffline } = context;
  const { id = randomUUID(), linkToken = generateLinkToken(randomBytes) } = request;
  if (await findSale(transaction, store.id, id)) return id;

  const sourceItemIds = listSourceItemIds(request.items ?? []);
  const storedItems = await listSourceItems(context, sourceItemIds);
  if (storedItems.length < sourceItemIds.length) throw new DomainError('item_not_found');

  const { sale, sourceItems } = applySaleCreation(store.id, { ...assignItemIds(request), id, linkToken }, storedItems);
  // An offline device has displayed the link and may have entered orders, so its sale is stored, as sold out.
  if (isEmptyClearance(sale) && !isSavedOffline) throw new DomainError('no_surplus');

  await saveMenu(context, { before: undefined, after: sale });
  await saveSourceItems(context, sourceItems);
  return id;
}
