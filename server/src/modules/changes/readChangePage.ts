import {
  addOlderDate,
  advanceWindow,
  LIMITS,
  mergeById,
  ROW_TYPES,
  type ChangedRows,
  type ChangePage,
  type OfflineWindow,
} from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { encodeCursor, type ChangeCursor, type Pull, type RowKey } from './changeCursor';
import { getRevisionTokens, listRowKeys, listSalesOutsideWindow } from './queries';
import { ROW_SOURCES, type PullScope } from './rowSources';

type ChangeRequest = { cursor?: ChangeCursor; date?: string; now: Date };

/** Continues the pull of `cursor`, or starts one at `revision`, the store's current revision. */
function planPull({ cursor, date, now }: ChangeRequest, revision: number): { pull: Pull; window: OfflineWindow } {
  const window = cursor?.pull ? cursor.window : advanceWindow(cursor?.window, now);
  const pull: Pull = cursor?.pull ?? {
    sinceRevision: cursor?.revision ?? revision,
    sinceDate: (cursor?.window ?? window).fromDate,
    isSnapshot: cursor === undefined,
    addedDates: [],
  };
  if (date === undefined || date >= window.fromDate || pull.addedDates.includes(date)) return { pull, window };

  const extendedWindow = addOlderDate(window, date);
  const addedDates = extendedWindow.olderDates.filter((olderDate) => [date, ...pull.addedDates].includes(olderDate));
  // The rows of `date` can precede lastKey.
  return { pull: { ...pull, addedDates, lastKey: undefined }, window: extendedWindow };
}

/** Returns `rows` in the order of `ids`, since the order in which they were loaded depends on the query plan. */
function sortByIds(rows: { id: string }[], ids: string[]): { id: string }[] {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}

async function loadRows(executor: Executor, scope: PullScope, keys: RowKey[]): Promise<ChangedRows> {
  const entries = [];
  for (const type of ROW_TYPES) {
    const ids = keys.filter((key) => key.type === type).map((key) => key.id);
    const loadedRows = ids.length === 0 ? [] : await ROW_SOURCES[type].loadRows(executor, scope, ids);
    entries.push([type, sortByIds(loadedRows, ids)]);
  }
  const rows: ChangedRows = Object.fromEntries(entries);

  for (const { items, ...sale } of await listSalesOutsideWindow(executor, scope, rows.orders)) {
    const itemRows = items.map((item) => ({ ...item, isDeleted: false }));
    rows.menus = mergeById(rows.menus, [{ ...sale, isDeleted: false }]);
    rows.menuItems = mergeById(rows.menuItems, itemRows);
  }
  return rows;
}

/** Call it in one database snapshot. */
export async function readChangePage(
  executor: Executor,
  storeId: string,
  request: ChangeRequest,
): Promise<Omit<ChangePage, 'lastAppliedSequence'>> {
  const { cursor, now } = request;
  const { revision, token, cursorToken } = await getRevisionTokens(executor, storeId, cursor?.revision);
  // A restored database assigns the revisions after its backup again, with other tokens.
  const isReset = cursor !== undefined && (cursor.revision > revision || cursor.token !== cursorToken);
  const { pull, window } = planPull({ ...request, cursor: isReset ? undefined : cursor }, revision);

  const scope = { ...pull, storeId, window };
  const keys = await listRowKeys(executor, scope, LIMITS.pageSize + 1);
  const pageKeys = keys.slice(0, LIMITS.pageSize);
  const hasMore = keys.length > pageKeys.length;
  const nextPull = hasMore ? { ...pull, lastKey: pageKeys.at(-1) } : undefined;
  return {
    ...(await loadRows(executor, scope, pageKeys)),
    cursor: encodeCursor({ revision, token, window, pull: nextPull }),
    hasMore,
    isReset,
    serverTime: now.toISOString(),
    window,
  };
}
