import {
  deduplicateRegions,
  DomainError,
  findRegionByName,
  LIMITS,
  mergeDefined,
  type UpdateStoreRequest,
} from '@chanjang/core';
import type { Dependencies } from '../../dependencies';
import { sendTestNotification } from '../notifications/sendTestNotification';
import { getStore, updateStoreRow } from '../stores/queries';
import type { StoreContext } from '../stores/storeTransaction';
import { updateRegions } from './updateRegions';

/**
 * Sends a test message to a newly connected chat, and returns `request` with the id that received it. Runs before
 * updateStore, so the store is not locked meanwhile.
 */
export async function verifyNewChat(
  { database, notifier }: Dependencies,
  storeId: string,
  request: UpdateStoreRequest,
): Promise<UpdateStoreRequest> {
  if (!request.notifyChatId) return request;
  const store = await getStore(database, storeId);
  if (request.notifyChatId === store.notifyChatId) return request;
  return { ...request, notifyChatId: await sendTestNotification(notifier, mergeDefined(store, request)) };
}

type RegionChanges = Pick<UpdateStoreRequest, 'regions' | 'addedRegions' | 'removedRegions' | 'renamedRegions'>;

function applyRegionChanges(storedRegions: string[], changes: RegionChanges): string[] {
  const { addedRegions = [], removedRegions = [], renamedRegions = [] } = changes;
  const baseRegions =
    changes.regions ?? storedRegions.map((region) => renamedRegions.find(({ from }) => from === region)?.to ?? region);
  const keptRegions = baseRegions.filter((region) => !findRegionByName(region, removedRegions));
  const regions = deduplicateRegions([...keptRegions, ...addedRegions]);
  if (regions.length > LIMITS.regionsPerStore) throw new DomainError('too_many_regions');
  return regions;
}

export async function updateStore(context: StoreContext, request: UpdateStoreRequest): Promise<string> {
  const { addedRegions, removedRegions, renamedRegions, ...fields } = request;
  const regions = applyRegionChanges(context.store.regions, request);
  await updateStoreRow(context.transaction, mergeDefined(context.store, { ...fields, regions }));
  const changesRegions = fields.regions ?? addedRegions ?? removedRegions ?? renamedRegions;
  if (changesRegions) await updateRegions(context, regions, renamedRegions);
  context.publishChange({ topic: 'store' });
  return context.store.id;
}
