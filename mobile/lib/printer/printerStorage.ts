import { z } from 'zod';

import { LIST_TYPES } from '@/lib/slip/buildListSlips';
import { OUTPUT_MODES, PAPER_WIDTHS } from '@/lib/slip/types';
import {
  countBytes,
  parseStoredValue,
  StorageError,
  throwStorageError,
  type KeyValueStorage,
} from '@/lib/storage/keyValueStorage';
import { STORE_DATA_KEYS } from '@/lib/storage/storeDataKeys';

import { PrinterError } from './errors';

const PRINTER_KEY = 'printer';
const FORMAT_VERSION = 1;
/** About 1,200 jobs. */
const QUEUE_BUDGET_BYTES = 105_000;

const printerSchema = z.object({
  deviceId: z.string(),
  name: z.string(),
  paperWidth: z.literal(PAPER_WIDTHS),
  outputMode: z.enum(OUTPUT_MODES),
});
export type Printer = z.infer<typeof printerSchema>;

/** A job names what to print and holds no content, so a slip that waited shows the order as it is by then. */
const printJobSchema = z.union([
  z.object({ type: z.literal('order'), date: z.string(), orderId: z.string() }),
  z.object({ type: z.enum(LIST_TYPES), date: z.string() }),
]);
export type PrintJob = z.infer<typeof printJobSchema>;

const storedPrinterSchema = z.object({ version: z.literal(FORMAT_VERSION), printer: printerSchema.nullable() });
const storedQueueSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  storeId: z.string(),
  jobs: z.array(printJobSchema),
});

export async function readPrinter(storage: KeyValueStorage): Promise<Printer | null> {
  const text = await storage.getItem(PRINTER_KEY).catch(throwStorageError);
  return parseStoredValue(text, storedPrinterSchema)?.printer ?? null;
}

export async function writePrinter(storage: KeyValueStorage, printer: Printer | null): Promise<void> {
  const text = JSON.stringify({ version: FORMAT_VERSION, printer });
  await storage.multiSet([[PRINTER_KEY, text]]).catch(throwStorageError);
}

export async function readJobs(storage: KeyValueStorage, storeId: string): Promise<PrintJob[]> {
  const text = await storage.getItem(STORE_DATA_KEYS.printQueue).catch(throwStorageError);
  if (text === null) return [];
  const queue = parseStoredValue(text, storedQueueSchema);
  if (!queue) throw new StorageError(`${STORE_DATA_KEYS.printQueue} is not in format version ${FORMAT_VERSION}.`);
  return queue.storeId === storeId ? queue.jobs : [];
}

export async function writeJobs(storage: KeyValueStorage, storeId: string, jobs: PrintJob[]): Promise<void> {
  const text = JSON.stringify({ version: FORMAT_VERSION, storeId, jobs });
  if (countBytes(text) > QUEUE_BUDGET_BYTES) throw new PrinterError('queueFull');
  await storage.multiSet([[STORE_DATA_KEYS.printQueue, text]]).catch(throwStorageError);
}
