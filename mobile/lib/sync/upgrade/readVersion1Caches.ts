import { buildStatusEvent, getOrderLineId, type Customer, type Menu, type Order } from '@chanjang/core';
import { z } from 'zod';

import { parseStoredValue, readStoredValues, type KeyValueStorage } from '@/lib/storage/keyValueStorage';

import { upgradeCustomer, upgradeMenu, upgradeOrder } from './upgradeEntities';
import type { CustomerV1, MenuV1, OrderV1, StatusEventV1 } from './version1';

const QUERY_CACHE_KEY = 'query-cache';
const DIRECTORY_KEY = 'customers';
const CUSTOMER_STATUSES = ['active', 'anonymized', 'deleted', 'merged'] as const;

type OrderTuple = [
  values: unknown[],
  lines: [menuItemId: string, nameSnapshot: string, unitPrice: number, qty: number][],
  statusEvents: [from: StatusEventV1['from'], to: StatusEventV1['to'], by: string, at: string][],
];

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

const queryCacheSchema = z.object({
  /** "<version>/<deviceId>/<the field names of an OrderTuple's values>" */
  buster: z.string(),
  clientState: z.object({
    queries: z.array(z.object({ state: z.object({ data: z.unknown(), dataUpdatedAt: z.number() }) })),
  }),
});

const daySchema = z.object({
  date: z.string(),
  menuDay: z.custom<MenuV1 | null>(),
  sales: z.custom<MenuV1[]>(Array.isArray),
  orderTuples: z.custom<OrderTuple[]>(Array.isArray),
  lastAppliedSequence: z.int(),
  isPartial: z.boolean().default(false),
});

const directorySchema = z.object({ deviceId: z.string(), lastAppliedSequence: z.int() });
const chunkSchema = z.object({ tuples: z.custom<CustomerTuple[]>(Array.isArray) });

export type CachedDay = {
  date: string;
  menus: Menu[];
  orders: Order[];
  lastAppliedSequence: number;
  isPartial: boolean;
  fetchedAt: number;
};
export type CachedDirectory = { customers: Customer[]; lastAppliedSequence: number };

export function isVersion1CacheKey(key: string): boolean {
  return key === QUERY_CACHE_KEY || key.split('/')[0] === DIRECTORY_KEY;
}

function decodeOrder([values, lines, statusEvents]: OrderTuple, fieldNames: string[]): OrderV1 {
  const fields = Object.fromEntries(fieldNames.map((name, index) => [name, values[index]])) as OrderV1;
  const orderId = fields.id;
  return {
    ...fields,
    lines: lines.map(([menuItemId, nameSnapshot, unitPrice, qty]) => {
      return { id: getOrderLineId(orderId, menuItemId), orderId, menuItemId, nameSnapshot, unitPrice, qty };
    }),
    statusEvents: statusEvents.map(([from, to, by, at]) => buildStatusEvent(orderId, from, to, { by, at })),
  };
}

function decodeCustomer(tuple: CustomerTuple, storeId: string): CustomerV1 {
  const [id, statusIndex, mergedIntoId, name, phone, aliases, region, address, note, ...figures] = tuple;
  const [prepaidBalance, orderCount, totalSpent, lastOrderTime] = figures;
  return {
    id,
    storeId,
    status: CUSTOMER_STATUSES[statusIndex] ?? 'active',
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

export async function readCachedDays(storage: KeyValueStorage, deviceId: string): Promise<CachedDay[]> {
  const cache = parseStoredValue(await storage.getItem(QUERY_CACHE_KEY), queryCacheSchema);
  const [, cacheDeviceId, fieldList = ''] = cache?.buster.split('/') ?? [];
  if (!cache || cacheDeviceId !== deviceId) return [];

  const days = cache.clientState.queries.flatMap(({ state }) => {
    const day = daySchema.safeParse(state.data).data;
    return day ? { ...day, fetchedAt: state.dataUpdatedAt } : [];
  });
  return days.map(({ menuDay, sales, orderTuples, ...fields }) => ({
    ...fields,
    menus: (menuDay ? [menuDay, ...sales] : sales).map(upgradeMenu),
    orders: orderTuples.map((tuple) => upgradeOrder(decodeOrder(tuple, fieldList.split(',')))),
  }));
}

export async function readCachedDirectory(
  storage: KeyValueStorage,
  deviceId: string,
  storeId: string,
): Promise<CachedDirectory> {
  const header = parseStoredValue(await storage.getItem(DIRECTORY_KEY), directorySchema);
  if (header?.deviceId !== deviceId) return { customers: [], lastAppliedSequence: 0 };

  const tuples = (await readStoredValues(storage, `${DIRECTORY_KEY}/`, chunkSchema)).flatMap((chunk) => chunk.tuples);
  const customers = tuples.map((tuple) => upgradeCustomer(decodeCustomer(tuple, storeId)));
  return { customers, lastAppliedSequence: header.lastAppliedSequence };
}
