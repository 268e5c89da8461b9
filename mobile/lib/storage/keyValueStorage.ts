import type { z } from 'zod';

/** The part of AsyncStorage that the data layer uses. */
export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [key: string, value: string | null])[]>;
  multiSet: (rows: StorageRow[]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
};

export type StorageRow = [key: string, value: string];

export class StorageError extends Error {
  constructor(cause: unknown) {
    super('A device storage operation failed.', { cause });
    this.name = 'StorageError';
  }
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}

/** Handles the failure of an operation that the app can continue without, such as a write to a cache. */
export function logStorageError(cause: unknown): void {
  console.warn(new StorageError(cause));
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns null when `text` is absent, is not JSON or does not match `schema`. */
export function parseStoredValue<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Returns the values of the keys that start with keyPrefix, except those that do not match `schema`. */
export async function readStoredValues<Value>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const rows = keys.length > 0 ? await storage.multiGet(keys) : [];
  return rows.map(([, text]) => parseStoredValue(text, schema)).filter((value) => value !== null);
}
