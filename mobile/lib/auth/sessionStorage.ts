import type { Account } from '@chanjang/core';
import { z } from 'zod';

import { parseStoredValue } from '@/lib/storage/keyValueStorage';
import { STORE_DATA_KEYS } from '@/lib/storage/storeDataKeys';
import { clearStoredReplica } from '@/lib/sync/openReplica';
import type { Device } from '@/lib/sync/types';
import { upgradeStore } from '@/lib/sync/upgrade/upgradeEntities';

export const TOKEN_KEY = 'session-token';
/** Version 1 holds a store of release 1.0.0. */
const FORMAT_VERSION = 2;

const storedAccountSchema = z
  .object({ version: z.literal([1, FORMAT_VERSION]), account: z.custom<Account>(Boolean) })
  .transform(({ version, account }) =>
    version === 1 ? { ...account, store: account.store && upgradeStore(account.store) } : account,
  );

export async function readSession({
  secureStorage,
  storage,
}: Device): Promise<{ token: string | null; account?: Account }> {
  const [token, accountText] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    storage.getItem(STORE_DATA_KEYS.account),
  ]);
  return { token, account: parseStoredValue(accountText, storedAccountSchema) ?? undefined };
}

/** The previous account is removed first, so that `token` is never restored with another user's account. */
export async function writeToken({ secureStorage, storage }: Device, token: string): Promise<void> {
  await storage.multiRemove([STORE_DATA_KEYS.account]);
  await secureStorage.setItem(TOKEN_KEY, token);
}

export async function writeAccount({ storage }: Device, account: Account): Promise<void> {
  await storage.multiSet([[STORE_DATA_KEYS.account, JSON.stringify({ version: FORMAT_VERSION, account })]]);
}

/** Removes the print queue, pasted threads and all stored server data. Mutation queues stay. */
export async function clearStoreData({ storage }: Device): Promise<void> {
  await Promise.all([storage.multiRemove(Object.values(STORE_DATA_KEYS)), clearStoredReplica(storage)]);
}

export async function clearSession(device: Device): Promise<void> {
  await Promise.all([device.secureStorage.removeItem(TOKEN_KEY), clearStoreData(device)]);
}
