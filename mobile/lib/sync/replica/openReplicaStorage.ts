import { ROW_TYPES } from '@chanjang/core';
import { z } from 'zod';

import type { ClockCorrection } from '@/lib/clock/serverClock';
import { logStorageError, parseStoredValue, type KeyValueStorage } from '@/lib/storage/keyValueStorage';

import type { Checkpoint, ReplicaContent } from './createReplica';
import type { ServerRow, ServerRows } from './serverRows';

/** Increase it when rows of the previous version would break a screen. The device then downloads them again. */
const FORMAT_VERSION = 1;
const HEADER_KEY = 'replica';
const SEGMENT_KEY_PREFIX = `${HEADER_KEY}/`;
/** 16 orders of the maximum size stay below Android's limit of about 2 MB for a value. */
const SEGMENT_ROW_COUNT = 16;
const MAX_OUTDATED_ROW_COUNT = 1000;
const CLOCK_TOLERANCE_MS = 10_000;

const headerSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** The device to which checkpoint.lastAppliedSequence refers. */
  deviceId: z.string(),
  checkpoint: z.custom<Checkpoint>(Boolean),
  clockCorrection: z.custom<ClockCorrection>(Boolean),
  /** The replica consists of the segmentCount segments whose index is below nextIndex and not in obsoleteIndexes. */
  segmentCount: z.int(),
  nextIndex: z.int(),
  obsoleteIndexes: z.array(z.int()),
});
type Header = z.infer<typeof headerSchema>;

const segmentSchema = z.custom<ServerRow[]>(Array.isArray);
type Segment = { index: number; rows: ServerRow[] };

export type StoredReplica = ReplicaContent & { clockCorrection: ClockCorrection };

export type ReplicaStorage = {
  /** Null when the device has no complete replica. */
  storedReplica: StoredReplica | null;
  /**
   * Stores the rows of a pull, and those of earlier calls that failed. isCompacting also deletes the stored rows that
   * serverRows no longer has, which a removed row requires. Calls must not overlap.
   */
  savePull: (pull: StoredReplica, options: { serverRows: ServerRows; isCompacting: boolean }) => Promise<void>;
  /** Makes later writes fail, so that none follows a sign-out. */
  close: () => void;
};

export function isReplicaKey(key: string): boolean {
  return key === HEADER_KEY || key.startsWith(SEGMENT_KEY_PREFIX);
}

function getSegmentKey(index: number): string {
  return SEGMENT_KEY_PREFIX + index;
}

function splitIntoSegments(rows: ServerRow[], firstIndex: number): Segment[] {
  return Array.from({ length: Math.ceil(rows.length / SEGMENT_ROW_COUNT) }, (_, offset) => ({
    index: firstIndex + offset,
    rows: rows.slice(offset * SEGMENT_ROW_COUNT, (offset + 1) * SEGMENT_ROW_COUNT),
  }));
}

async function listStoredIndexes(storage: KeyValueStorage): Promise<number[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(SEGMENT_KEY_PREFIX));
  return keys.map((key) => Number(key.slice(SEGMENT_KEY_PREFIX.length))).sort((first, second) => first - second);
}

/** Returns null unless every segment of `header` is readable. */
async function readSegments(
  storage: KeyValueStorage,
  header: Header,
  storedIndexes: number[],
): Promise<Segment[] | null> {
  const obsoleteIndexes = new Set(header.obsoleteIndexes);
  const indexes = storedIndexes.filter((index) => index < header.nextIndex && !obsoleteIndexes.has(index));
  const texts = new Map(indexes.length > 0 ? await storage.multiGet(indexes.map(getSegmentKey)) : []);
  const segments = indexes.flatMap((index) => {
    const rows = parseStoredValue(texts.get(getSegmentKey(index)) ?? null, segmentSchema);
    return rows ? { index, rows } : [];
  });
  return segments.length === header.segmentCount ? segments : null;
}

/**
 * Stores a replica as a log of immutable segments, in which a later version of a row replaces an earlier one. A pull
 * appends its rows and then commits them by writing the header, since multiSet is not atomic on iOS. One key for each
 * row would be simpler, but iOS rewrites all values below 1 KB whenever one of them changes.
 */
export async function openReplicaStorage(storage: KeyValueStorage, deviceId: string): Promise<ReplicaStorage> {
  const storedIndexes = await listStoredIndexes(storage);
  const storedHeader = parseStoredValue(await storage.getItem(HEADER_KEY), headerSchema);
  const storedSegments =
    storedHeader?.deviceId === deviceId && (await readSegments(storage, storedHeader, storedIndexes));

  let header = storedSegments ? storedHeader : null;
  let segments = storedSegments || [];
  let nextIndex = Math.max(storedHeader?.nextIndex ?? 0, (storedIndexes.at(-1) ?? -1) + 1);
  const committedIndexes = new Set(segments.map(({ index }) => index));
  let obsoleteIndexes = storedIndexes.filter((index) => !committedIndexes.has(index));
  let unsavedRows: ServerRow[] = [];
  let isCompactionDue = false;
  let isClosed = false;

  async function writeValues(values: [key: string, value: unknown][]): Promise<void> {
    if (isClosed) throw new Error('The replica storage is closed.');
    if (values.length > 0) await storage.multiSet(values.map(([key, value]) => [key, JSON.stringify(value)]));
  }

  async function removeObsoleteSegments(): Promise<void> {
    if (obsoleteIndexes.length === 0 || isClosed) return;
    await storage.multiRemove(obsoleteIndexes.map(getSegmentKey));
    obsoleteIndexes = [];
  }

  /** Replaces replacedSegments with segments of `rows`. After a failure, the stored replica is as it was. */
  async function commitRows(pull: StoredReplica, rows: ServerRow[], replacedSegments: Set<Segment>): Promise<void> {
    const newSegments = splitIntoSegments(rows, nextIndex);
    const nextSegments = [...segments.filter((segment) => !replacedSegments.has(segment)), ...newSegments];
    nextIndex += newSegments.length;
    const nextHeader: Header = {
      version: FORMAT_VERSION,
      deviceId,
      checkpoint: pull.checkpoint,
      clockCorrection: pull.clockCorrection,
      segmentCount: nextSegments.length,
      nextIndex,
      obsoleteIndexes: [...obsoleteIndexes, ...[...replacedSegments].map(({ index }) => index)],
    };

    // The new segments are obsolete unless both writes succeed.
    obsoleteIndexes = [...obsoleteIndexes, ...newSegments.map(({ index }) => index)];
    await writeValues(newSegments.map((segment) => [getSegmentKey(segment.index), segment.rows]));
    await writeValues([[HEADER_KEY, nextHeader]]);
    header = nextHeader;
    segments = nextSegments;
    obsoleteIndexes = nextHeader.obsoleteIndexes;
  }

  function isStored({ checkpoint, clockCorrection }: StoredReplica): boolean {
    return (
      header?.checkpoint.cursor === checkpoint.cursor &&
      Math.abs(header.clockCorrection.offsetMs - clockCorrection.offsetMs) < CLOCK_TOLERANCE_MS
    );
  }

  const savePull: ReplicaStorage['savePull'] = async (pull, { serverRows, isCompacting }) => {
    const storedRowCount = segments.reduce((count, segment) => count + segment.rows.length, 0);
    isCompactionDue ||= isCompacting || storedRowCount - serverRows.countRows() > MAX_OUTDATED_ROW_COUNT;
    unsavedRows = [...unsavedRows, ...pull.rows].filter(serverRows.hasRow);
    if (unsavedRows.length === 0 && !isCompactionDue && isStored(pull)) return;

    const sparseSegments = isCompactionDue
      ? segments.filter(({ rows }) => rows.filter(serverRows.hasRow).length < SEGMENT_ROW_COUNT)
      : [];
    const rows = [...sparseSegments.flatMap((segment) => segment.rows).filter(serverRows.hasRow), ...unsavedRows];
    // With one type in a segment, a changed customer does not make a later compaction rewrite 15 orders.
    rows.sort((first, second) => ROW_TYPES.indexOf(first.type) - ROW_TYPES.indexOf(second.type));
    try {
      await commitRows(pull, rows, new Set(sparseSegments));
      unsavedRows = [];
      isCompactionDue = false;
    } finally {
      await removeObsoleteSegments().catch(logStorageError);
    }
  };

  function closeStorage(): void {
    isClosed = true;
  }

  const storedReplica = header && { ...header, rows: segments.flatMap((segment) => segment.rows) };
  return { storedReplica, savePull, close: closeStorage };
}
