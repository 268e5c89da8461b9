import { customerSchema, type Customer, type CustomersById } from '@chanjang/core';
import { z } from 'zod';

import {
  parseStoredValue,
  selectWithinBudget,
  STORAGE_BUDGET_BYTES,
  type KeyValueStorage,
  type StorageRow,
} from '@/lib/storage/keyValueStorage';

const FORMAT_VERSION = 1;
const CHUNK_COUNT = 32;
const HEADER_KEY = 'customers';
const CHUNK_KEYS = Array.from({ length: CHUNK_COUNT }, (_, index) => `${HEADER_KEY}/${index}`);
const STATUSES = customerSchema.shape.status.options;

export const DIRECTORY_KEYS = [HEADER_KEY, ...CHUNK_KEYS];

export type DirectorySnapshot = { customersById: CustomersById; cursor?: string; lastAppliedSequence: number };

/** A stored directory is valid only for the deviceId that its lastAppliedSequence refers to. */
export type DirectoryScope = { storeId: string; deviceId: string };

type CustomerTuple = [
  id: string,
  statusIndex: number,
  mergedIntoId: string,
  name: string,
  phone: string,
  aliases: string[],
  region: string,
  address: string,
  note: string,
  prepaidBalance: number,
  orderCount: number,
  totalSpent: number,
  lastOrderTime: number,
];

const headerSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  deviceId: z.string(),
  cursor: z.string().optional(),
  lastAppliedSequence: z.int(),
});

const chunkSchema = z.object({ isComplete: z.boolean(), tuples: z.custom<CustomerTuple[]>(Array.isArray) });

function getLastOrderTime({ lastOrderAt }: Customer): number {
  return lastOrderAt ? Date.parse(lastOrderAt) : 0;
}

function encodeCustomer(customer: Customer): CustomerTuple {
  return [
    customer.id,
    STATUSES.indexOf(customer.status),
    customer.mergedIntoId ?? '',
    customer.name,
    customer.phone ?? '',
    customer.aliases,
    customer.region ?? '',
    customer.address ?? '',
    customer.note ?? '',
    customer.prepaidBalance,
    customer.orderCount,
    customer.totalSpent,
    getLastOrderTime(customer),
  ];
}

function decodeCustomer(tuple: CustomerTuple, storeId: string): Customer {
  const [id, statusIndex, mergedIntoId, name, phone, aliases, region, address, note, ...figures] = tuple;
  const [prepaidBalance, orderCount, totalSpent, lastOrderTime] = figures;
  return {
    id,
    storeId,
    status: STATUSES[statusIndex] ?? 'active',
    mergedIntoId: mergedIntoId || null,
    name,
    phone: phone || null,
    aliases,
    region: region || null,
    address: address || null,
    note: note || null,
    prepaidBalance,
    orderCount,
    totalSpent,
    lastOrderAt: lastOrderTime ? new Date(lastOrderTime).toISOString() : null,
  };
}

/** The last byte of a UUID is uniformly distributed, so chunks are of similar size. */
function getChunkKey(customerId: string): string {
  return `${HEADER_KEY}/${parseInt(customerId.slice(-2), 16) % CHUNK_COUNT}`;
}

/** Past its share of the budget, a chunk keeps the customers who ordered most recently. */
function serializeChunk(customers: Customer[]): string {
  const sortedCustomers = [...customers].sort((first, second) => getLastOrderTime(second) - getLastOrderTime(first));
  const tuples = selectWithinBudget(
    sortedCustomers.map(encodeCustomer),
    STORAGE_BUDGET_BYTES.customerDirectory / CHUNK_COUNT,
  );
  return JSON.stringify({ isComplete: tuples.length === customers.length, tuples });
}

/** An incomplete directory is returned without its cursor, so that the next refresh downloads all customers. */
export async function readDirectory(
  storage: KeyValueStorage,
  scope: DirectoryScope,
): Promise<DirectorySnapshot | null> {
  const header = parseStoredValue(await storage.getItem(HEADER_KEY), headerSchema);
  if (header?.deviceId !== scope.deviceId) return null;

  const chunks = (await storage.multiGet(CHUNK_KEYS)).map(([, text]) => parseStoredValue(text, chunkSchema));
  const customers = chunks.flatMap((chunk) => chunk?.tuples ?? []).map((tuple) => decodeCustomer(tuple, scope.storeId));
  return {
    customersById: new Map(customers.map((customer) => [customer.id, customer])),
    cursor: chunks.every((chunk) => chunk?.isComplete) ? header.cursor : undefined,
    lastAppliedSequence: header.lastAppliedSequence,
  };
}

/** Writes the header and the chunks in which `snapshot` differs from storedSnapshot, in one operation. */
export async function writeDirectory(
  storage: KeyValueStorage,
  { deviceId }: DirectoryScope,
  snapshot: DirectorySnapshot,
  storedSnapshot: DirectorySnapshot | null,
): Promise<void> {
  const { customersById, cursor, lastAppliedSequence } = snapshot;
  const customers = [...customersById.values()];
  const changedKeys = storedSnapshot
    ? customers
        .filter((customer) => customer !== storedSnapshot.customersById.get(customer.id))
        .map(({ id }) => getChunkKey(id))
    : CHUNK_KEYS;

  const changedChunks = new Map<string, Customer[]>(changedKeys.map((key) => [key, []]));
  for (const customer of customers) changedChunks.get(getChunkKey(customer.id))?.push(customer);

  const chunkRows = [...changedChunks].map(([key, chunk]): StorageRow => [key, serializeChunk(chunk)]);
  const header = { version: FORMAT_VERSION, deviceId, cursor, lastAppliedSequence };
  await storage.multiSet([...chunkRows, [HEADER_KEY, JSON.stringify(header)]]);
}
