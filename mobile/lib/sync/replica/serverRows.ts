import { ROW_TYPES, type ChangedRows, type Menu, type MenuItem, type RowType } from '@chanjang/core';

import { createTable } from './createTable';
import type { Entities, EntityType } from './entityTables';

/** A row as the change feed sends it and as the device stores it. */
export type ServerRow<Type extends RowType = RowType> = {
  [Key in Type]: { type: Key; fields: ChangedRows[Key][number] };
}[Type];

export type EntityKey = { type: EntityType; id: string };

/** Server data only: no queued mutation ever changes it. */
export type ServerRows = {
  setRow: (row: ServerRow) => void;
  removeRow: (row: ServerRow) => void;
  /** False once `row` has been replaced or removed. */
  hasRow: (row: ServerRow) => boolean;
  listRows: () => ServerRow[];
  countRows: () => number;
  findEntity: <Type extends EntityType>(type: Type, id: string) => Entities[Type] | undefined;
};

/** Returns the rows grouped by type. A later version of a row follows an earlier one. */
export function listPageRows(pages: Partial<ChangedRows>[]): ServerRow[] {
  return ROW_TYPES.flatMap((type) =>
    pages.flatMap((page) => (page[type] ?? []).map((fields) => ({ type, fields }) as ServerRow)),
  );
}

export function getEntityKey(row: ServerRow): EntityKey {
  return row.type === 'menuItems' ? { type: 'menus', id: row.fields.menuId } : { type: row.type, id: row.fields.id };
}

export function createServerRows(): ServerRows {
  const rows = new Map<string, ServerRow>();
  const menuItems = createTable<MenuItem, 'menuId'>(
    { menuId: (item) => [item.menuId] },
    (first, second) => first.sort - second.sort,
  );
  const getRowKey = ({ type, fields }: ServerRow): string => `${type}/${fields.id}`;

  function setMenuItem(itemId: string, item: MenuItem | undefined): void {
    menuItems.set(itemId, item);
    menuItems.commit();
  }

  function removeRow(row: ServerRow): void {
    rows.delete(getRowKey(row));
    if (row.type === 'menuItems') setMenuItem(row.fields.id, undefined);
  }

  function setRow(row: ServerRow): void {
    if ('isDeleted' in row.fields && row.fields.isDeleted) return removeRow(row);
    rows.set(getRowKey(row), row);
    if (row.type !== 'menuItems') return;
    const { isDeleted, ...item } = row.fields;
    setMenuItem(item.id, item);
  }

  function findEntity<Type extends EntityType>(type: Type, id: string): Entities[Type] | undefined {
    const row = rows.get(`${type}/${id}`);
    if (row?.type !== 'menus') return row?.fields as Entities[Type] | undefined;
    const { isDeleted, ...fields } = row.fields;
    const menu: Menu = { ...fields, items: menuItems.listBy('menuId', id) };
    return menu as Entities[Type];
  }

  return {
    setRow,
    removeRow,
    hasRow: (row) => rows.get(getRowKey(row)) === row,
    listRows: () => [...rows.values()],
    countRows: () => rows.size,
    findEntity,
  };
}
