import type { Account, Member } from '@chanjang/core';

import { countUnsentMutations, removeSentMutations } from '@/lib/sync/openMutationLog';
import type { Device } from '@/lib/sync/types';

// A row that outlives a session, such as a queued mutation, has the ids of its user and its store in its key.

/** In secure storage. Its value is the key of a row that must exist in `storage`. */
const MARKER_KEY = 'storage-marker';

/** The row holds the member id, which differs after a removal and a new invite. */
function getMembershipKey({ userId, storeId }: Member): string {
  return `memberships/${userId}/${storeId}`;
}

async function listKeysWithIds({ storage }: Device, ids: string[]): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => ids.some((id) => key.includes(id)));
}

/** Resolves to the number of unsent mutations among the removed rows. */
async function removeRows({ storage, secureStorage }: Device, keys: string[]): Promise<number> {
  if (keys.length === 0) return 0;
  const unsentCount = await countUnsentMutations(storage, keys);
  const markedKey = await secureStorage.getItem(MARKER_KEY);
  if (markedKey !== null && keys.includes(markedKey)) await secureStorage.removeItem(MARKER_KEY);
  await storage.multiRemove(keys);
  return unsentCount;
}

/** Call it before the first mutation of `member` is stored. */
export async function recordMembership({ storage, secureStorage }: Device, member: Member): Promise<void> {
  const key = getMembershipKey(member);
  if ((await storage.getItem(key)) === null) await storage.multiSet([[key, member.id]]);
  await secureStorage.setItem(MARKER_KEY, key);
}

/**
 * Resolves to true once after `storage` has been erased. AsyncStorage on Android deletes a database that it cannot
 * open, and reports no error.
 */
export async function detectStorageLoss({ storage, secureStorage }: Device): Promise<boolean> {
  const markedKey = await secureStorage.getItem(MARKER_KEY);
  if (markedKey === null || (await storage.getItem(markedKey)) !== null) return false;
  await secureStorage.removeItem(MARKER_KEY);
  return true;
}

/** Resolves to the number of the user's mutations that stay. */
export async function keepOnlyUnsentMutations(device: Device, { user }: Account): Promise<number> {
  const userKeys = await listKeysWithIds(device, [user.id]);
  await removeSentMutations(device.storage, userKeys);
  return countUnsentMutations(device.storage, userKeys);
}

/** Removes the user's rows and, if isStoreDeleted, other users' rows of that store. Resolves as removeRows does. */
export async function removeAccountRows(
  device: Device,
  { user, member }: Account,
  { isStoreDeleted }: { isStoreDeleted: boolean },
): Promise<number> {
  const ids = member && isStoreDeleted ? [user.id, member.storeId] : [user.id];
  return removeRows(device, await listKeysWithIds(device, ids));
}

/**
 * Removes the rows of each membership of the user other than account.member, which must come from the server.
 * Resolves as removeRows does.
 */
export async function removeEndedMemberships(device: Device, { user, member }: Account): Promise<number> {
  const storedMemberId = member && (await device.storage.getItem(getMembershipKey(member)));
  if (member && storedMemberId === member.id) return 0;

  const userKeys = await listKeysWithIds(device, [user.id]);
  // Release 1.0.0 stored no member id, so its rows of the current store count as the current membership's.
  const keepsCurrentStore = member !== null && storedMemberId === null;
  return removeRows(device, keepsCurrentStore ? userKeys.filter((key) => !key.includes(member.storeId)) : userKeys);
}
