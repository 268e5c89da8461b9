import {
  applyQueuedMutation,
  getCustomerFields,
  type EntityLists,
  type Mutation,
  type Order,
  type Store,
} from '@chanjang/core';

import type { Table } from './createTable';
import {
  createEntityTables,
  createTableReader,
  resolveCustomer,
  type Entities,
  type EntityTables,
  type EntityType,
} from './entityTables';
import type { EntityKey, ServerRows } from './serverRows';

/** What the device displays on top of the server's rows: a queued mutation, or the order of a rejected one. */
export type LocalChange = Mutation | Order;

type EntityView = {
  tables: EntityTables;
  /** changedKeys are the entities whose server rows changed. The cost depends only on the two arguments. */
  updateTables: (changedKeys: EntityKey[], localChanges: LocalChange[]) => void;
};

/** initialStore serves the rules until the first pull. */
export function createEntityView(serverRows: ServerRows, initialStore: Store): EntityView {
  const tables = createEntityTables();
  const tablesByType: { [Type in EntityType]: Table<Entities[Type]> } = tables;
  let appliedChanges: LocalChange[] = [];
  /** The entities that appliedChanges have created or changed. */
  let overriddenKeys: EntityKey[] = [];

  function setEntity<Type extends EntityType>(type: Type, id: string, entity: Entities[Type] | undefined): void {
    tablesByType[type].set(id, entity);
  }

  function restoreServerEntities(changedKeys: EntityKey[]): void {
    for (const { type, id } of [...changedKeys, ...overriddenKeys])
      setEntity(type, id, serverRows.findEntity(type, id));
    appliedChanges = [];
    overriddenKeys = [];
  }

  function applyLocalChange(change: LocalChange): void {
    const reader = createTableReader(tables, tables.stores.find(initialStore.id) ?? initialStore);
    const entityLists: EntityLists = 'sequence' in change ? applyQueuedMutation(change, reader) : { orders: [change] };
    const listsByType: { [Type in EntityType]?: Entities[Type][] } = entityLists;
    for (const type of Object.keys(tables) as EntityType[]) {
      for (const entity of listsByType[type] ?? []) {
        setEntity(type, entity.id, entity);
        overriddenKeys.push({ type, id: entity.id });
      }
    }
  }

  /** An order's row does not change with its customer's name or phone, so those come from the customer's row. */
  function updateCustomerFields(): void {
    const orders = [
      ...tables.orders.listChangedIds().flatMap((orderId) => tables.orders.find(orderId) ?? []),
      ...tables.customers.listChangedIds().flatMap((customerId) => tables.orders.listBy('customerId', customerId)),
    ];
    for (const order of new Set(orders)) {
      const customer = resolveCustomer(tables, order.customerId);
      if (customer) tables.orders.set(order.id, { ...order, ...getCustomerFields(customer) });
    }
  }

  function updateTables(changedKeys: EntityKey[], localChanges: LocalChange[]): void {
    const isOnlyAppended = appliedChanges.every((change, index) => change === localChanges[index]);
    if (changedKeys.length > 0 || !isOnlyAppended) restoreServerEntities(changedKeys);
    for (const change of localChanges.slice(appliedChanges.length)) applyLocalChange(change);
    appliedChanges = localChanges;
    updateCustomerFields();
    for (const table of Object.values(tables)) table.commit();
  }

  return { tables, updateTables };
}
