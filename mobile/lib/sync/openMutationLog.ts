import type { Conflict, Mutation, MutationInput } from '@chanjang/core';
import pLimit from 'p-limit';
import { z } from 'zod';

import { errorBodySchema } from '@/lib/api/errors';
import {
  parseStoredValue,
  readStoredValues,
  type KeyValueStorage,
  type StorageRow,
} from '@/lib/storage/keyValueStorage';
import type { MutationLists, RejectedMutation } from '@/store/mutationQueueStore';

import type { Device } from './types';
import { upgradeMutation } from './upgrade/upgradeEntities';

const CONFLICTS_PREFIX = 'conflicts/';
const FORMAT_VERSION = 1;
/** An entry of version 1 holds entities of release 1.0.0. */
const ENTRY_VERSION = 2;

const headerSchema = z.object({ version: z.literal(FORMAT_VERSION), deviceId: z.string(), lastSequence: z.int() });

const entrySchema = z.object({
  version: z.literal([1, ENTRY_VERSION]),
  status: z.enum(['pending', 'applied', 'rejected']),
  mutation: z.custom<Mutation>(Boolean),
  error: errorBodySchema.optional(),
});
type Entry = z.infer<typeof entrySchema>;

const conflictRowSchema = z.object({ version: z.literal(FORMAT_VERSION), conflict: z.custom<Conflict>(Boolean) });

type MutationAuthor = Pick<Mutation, 'userId' | 'storeId'>;

export type MutationLog = {
  /** Owns the sequence numbers. It is stored in one row with the last of them, so neither outlives the other. */
  deviceId: string;
  initialLists: MutationLists;
  /** Assigns ids and sequence numbers, and stores the mutations in one write. Calls resolve in order. */
  appendMutations: (inputs: MutationInput[]) => Promise<Mutation[]>;
  /** Stores rejected mutations as pending, with their ids and new sequence numbers. */
  requeueMutations: (mutations: Mutation[]) => Promise<Mutation[]>;
  /** The conflicts are stored in the same write, so a restart cannot lose them. */
  markApplied: (mutation: Mutation, conflicts: Conflict[]) => Promise<void>;
  markRejected: (rejections: RejectedMutation[]) => Promise<void>;
  removeMutations: (mutations: Mutation[]) => Promise<void>;
  addConflicts: (conflicts: Conflict[]) => Promise<void>;
  removeConflicts: (conflicts: Conflict[]) => Promise<void>;
};

function upgradeEntry(entry: Entry): Entry {
  return entry.version === 1 ? { ...entry, mutation: upgradeMutation(entry.mutation) } : entry;
}

function groupEntries(entries: Entry[]): Omit<MutationLists, 'conflicts'> {
  return {
    pending: entries.filter(({ status }) => status === 'pending').map(({ mutation }) => mutation),
    overlay: entries.filter(({ status }) => status !== 'rejected').map(({ mutation }) => mutation),
    rejected: entries.flatMap(({ mutation, error }) => (error ? [{ mutation, error }] : [])),
  };
}

async function filterKeysByStatus(
  storage: KeyValueStorage,
  keys: string[],
  statuses: Entry['status'][],
): Promise<string[]> {
  const rows = keys.length > 0 ? await storage.multiGet(keys) : [];
  return rows.flatMap(([key, text]) => {
    const entry = parseStoredValue(text, entrySchema);
    return entry && statuses.includes(entry.status) ? key : [];
  });
}

export async function countUnsentMutations(storage: KeyValueStorage, keys: string[]): Promise<number> {
  return (await filterKeysByStatus(storage, keys, ['pending', 'rejected'])).length;
}

/** Removes the applied mutations and the conflicts among the rows of `keys`. */
export async function removeSentMutations(storage: KeyValueStorage, keys: string[]): Promise<void> {
  const conflictKeys = keys.filter((key) => key.startsWith(CONFLICTS_PREFIX));
  const sentKeys = [...conflictKeys, ...(await filterKeysByStatus(storage, keys, ['applied']))];
  if (sentKeys.length > 0) await storage.multiRemove(sentKeys);
}

/**
 * Reads the stored mutations of `author`, one row each. Rejects when the read fails, so no write can precede a
 * successful read. A row that cannot be parsed is skipped and stays in storage.
 */
export async function openMutationLog(
  { storage, clock, generateId }: Pick<Device, 'storage' | 'clock' | 'generateId'>,
  author: MutationAuthor,
): Promise<MutationLog> {
  const headerKey = `mutations/${author.userId}/${author.storeId}`;
  const entryKeyPrefix = `${headerKey}/`;
  const conflictKeyPrefix = `${CONFLICTS_PREFIX}${author.userId}/${author.storeId}/`;

  const header = parseStoredValue(await storage.getItem(headerKey), headerSchema);
  const entries = (await readStoredValues(storage, entryKeyPrefix, entrySchema)).map(upgradeEntry);
  entries.sort((first, second) => first.mutation.sequence - second.mutation.sequence);
  const conflicts = (await readStoredValues(storage, conflictKeyPrefix, conflictRowSchema)).map((row) => row.conflict);

  const deviceId = header?.deviceId ?? generateId();
  let lastSequence = Math.max(header?.lastSequence ?? 0, entries.at(-1)?.mutation.sequence ?? 0);
  const runAppend = pLimit(1);

  function buildHeaderRow(): StorageRow {
    return [headerKey, JSON.stringify({ version: FORMAT_VERSION, deviceId, lastSequence })];
  }

  function buildEntryRow(entry: Omit<Entry, 'version'>): StorageRow {
    return [entryKeyPrefix + entry.mutation.id, JSON.stringify({ version: ENTRY_VERSION, ...entry })];
  }

  function buildConflictRow(conflict: Conflict): StorageRow {
    return [conflictKeyPrefix + conflict.id, JSON.stringify({ version: FORMAT_VERSION, conflict })];
  }

  function allocateSequence(): number {
    lastSequence += 1;
    return lastSequence;
  }

  function buildMutation(input: MutationInput): Mutation {
    return {
      ...input,
      ...author,
      id: generateId(),
      sequence: allocateSequence(),
      createdAt: clock.now().toISOString(),
    };
  }

  async function storePending(mutations: Mutation[]): Promise<Mutation[]> {
    const rows = [buildHeaderRow(), ...mutations.map((mutation) => buildEntryRow({ status: 'pending', mutation }))];
    await runAppend(() => storage.multiSet(rows));
    return mutations;
  }

  if (!header) await storage.multiSet([buildHeaderRow()]);

  return {
    deviceId,
    initialLists: { ...groupEntries(entries), conflicts },
    appendMutations: (inputs) => storePending(inputs.map(buildMutation)),
    requeueMutations: (mutations) =>
      storePending(mutations.map((mutation) => ({ ...mutation, sequence: allocateSequence() }))),
    markApplied: (mutation, newConflicts) =>
      storage.multiSet([buildEntryRow({ status: 'applied', mutation }), ...newConflicts.map(buildConflictRow)]),
    markRejected: (rejections) =>
      storage.multiSet(rejections.map((rejection) => buildEntryRow({ status: 'rejected', ...rejection }))),
    addConflicts: (newConflicts) => storage.multiSet(newConflicts.map(buildConflictRow)),
    removeConflicts: (oldConflicts) => storage.multiRemove(oldConflicts.map(({ id }) => conflictKeyPrefix + id)),
    removeMutations: (mutations) => storage.multiRemove(mutations.map(({ id }) => entryKeyPrefix + id)),
  };
}
