import type { Store } from '@chanjang/core';

import { logStorageError, type KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { MutationQueueStore } from '@/store/mutationQueueStore';

import { createReplica, type Replica } from './replica/createReplica';
import { isReplicaKey, openReplicaStorage, type ReplicaStorage } from './replica/openReplicaStorage';
import type { Device } from './types';
import { convertVersion1Caches } from './upgrade/convertVersion1Caches';
import { isVersion1CacheKey } from './upgrade/readVersion1Caches';

type ReplicaOptions = { deviceId: string; store: Store; queueStore: MutationQueueStore };

async function removeKeys(storage: KeyValueStorage, isRemoved: (key: string) => boolean): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(isRemoved);
  if (keys.length > 0) await storage.multiRemove(keys);
}

export function clearStoredReplica(storage: KeyValueStorage): Promise<void> {
  return removeKeys(storage, (key) => isReplicaKey(key) || isVersion1CacheKey(key));
}

/** Restores the replica and the clock's correction from storage, or else converts the caches of release 1.0.0. */
export async function openReplica(
  device: Device,
  { deviceId, store, queueStore }: ReplicaOptions,
): Promise<{ replica: Replica; storage: ReplicaStorage }> {
  const replica = createReplica(queueStore, store);
  const storage = await openReplicaStorage(device.storage, deviceId);
  if (storage.storedReplica) {
    device.clock.store.setState(storage.storedReplica.clockCorrection);
    replica.applyPull({ ...storage.storedReplica, isSnapshot: true });
    // A failed write may have interrupted the conversion below.
    await removeKeys(device.storage, isVersion1CacheKey).catch(logStorageError);
    return { replica, storage };
  }

  const mutations = queueStore.getState().overlay;
  const content = await convertVersion1Caches(device.storage, { deviceId, store, mutations });
  if (content) {
    replica.applyPull({ ...content, isSnapshot: true });
    const pull = { ...content, clockCorrection: device.clock.store.getState() };
    await storage
      .savePull(pull, { serverRows: replica.serverRows, isCompacting: false })
      .then(() => removeKeys(device.storage, isVersion1CacheKey))
      .catch(logStorageError);
  }
  return { replica, storage };
}
