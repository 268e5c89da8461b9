import type { Mutation, MutationInput } from '@chanjang/core';
import { z } from 'zod';

import { errorBodySchema } from '@/lib/api/errors';
import { parseStoredValue, type StorageRow } from '@/lib/storage/keyValueStorage';
import type { MutationLists, RejectedMutation } from '@/store/mutationQueueStore';

import type { Device } from './types';

const FORMAT_VERSION = 1;

const headerSchema = z.object({ version: z.literal(FORMAT_VERSION), deviceId: z.string(), lastSequence: z.int() });

const entrySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  status: z.enum(['pending', 'applied', 'rejected']),
  mutation: z.custom<Mutation>(Boolean),
  error: errorBodySchema.optional(),
});
type Entry = z.infer<typeof entrySchema>;

export type MutationAuthor = Pick<Mutation, 'userId' | 'storeId'>;

export type MutationLog = {
  /** Owns the sequence numbers. It is stored in one row with the last of them, so neither outlives the other. */
  deviceId: string;
  initialLists: MutationLists;
  /** Assigns ids and sequence numbers, and stores the mutations in one write. Calls resolve in order. */
  appendMutations: (inputs: MutationInput[]) => Promise<Mutation[]>;
  markApplied: (mutation: Mutation) => Promise<void>;
  markRejected: (rejection: RejectedMutation) => Promise<void>;
  removeMutations: (mutations: Mutation[]) => Promise<void>;
};

function groupEntries(entries: Entry[]): MutationLists {
  return {
    pending: entries.filter(({ status }) => status === 'pending').map(({ mutation }) => mutation),
    overlay: entries.filter(({ status }) => status !== 'rejected').map(({ mutation }) => mutation),
    rejected: entries.flatMap(({ mutation, error }) => (error ? [{ mutation, error }] : [])),
  };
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

  const header = parseStoredValue(await storage.getItem(headerKey), headerSchema);
  const entryKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(entryKeyPrefix));
  const entryRows = entryKeys.length > 0 ? await storage.multiGet(entryKeys) : [];
  const entries = entryRows
    .flatMap(([, text]) => parseStoredValue(text, entrySchema) ?? [])
    .sort((first, second) => first.mutation.sequence - second.mutation.sequence);

  const deviceId = header?.deviceId ?? generateId();
  let lastSequence = Math.max(header?.lastSequence ?? 0, entries.at(-1)?.mutation.sequence ?? 0);
  let previousAppend: Promise<unknown> = Promise.resolve();

  function buildHeaderRow(): StorageRow {
    return [headerKey, JSON.stringify({ version: FORMAT_VERSION, deviceId, lastSequence })];
  }

  function buildEntryRow(entry: Omit<Entry, 'version'>): StorageRow {
    return [entryKeyPrefix + entry.mutation.id, JSON.stringify({ version: FORMAT_VERSION, ...entry })];
  }

  function buildMutation(input: MutationInput): Mutation {
    lastSequence += 1;
    return { ...input, ...author, id: generateId(), sequence: lastSequence, createdAt: clock.now().toISOString() };
  }

  async function appendMutations(inputs: MutationInput[]): Promise<Mutation[]> {
    const mutations = inputs.map(buildMutation);
    const rows = [buildHeaderRow(), ...mutations.map((mutation) => buildEntryRow({ status: 'pending', mutation }))];
    const append = previousAppend.then(() => storage.multiSet(rows));
    previousAppend = Promise.allSettled([append]);
    await append;
    return mutations;
  }

  if (!header) await storage.multiSet([buildHeaderRow()]);

  return {
    deviceId,
    initialLists: groupEntries(entries),
    appendMutations,
    markApplied: (mutation) => storage.multiSet([buildEntryRow({ status: 'applied', mutation })]),
    markRejected: (rejection) => storage.multiSet([buildEntryRow({ status: 'rejected', ...rejection })]),
    removeMutations: (mutations) => storage.multiRemove(mutations.map(({ id }) => entryKeyPrefix + id)),
  };
}
