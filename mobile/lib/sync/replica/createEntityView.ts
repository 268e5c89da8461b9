import { applyQueuedMutation, getCustomerFields, type Mutation, type Store } from '@chanjang/core';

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

type EntityView = {
  tables: EntityTables;
  /**
   * changedKeys are the entities whose server rows changed. rejectedMutations change only orders, and no stock or
   * balance, because the server may never accept them. The cost depends only on the arguments.
   */
  updateTables: (changedKeys: EntityKey[], rejectedMutations: Mutation[], queuedMutations: Mutation[]) => void;
};

/** initialStore serves the rules until the first pull. */
export function createEntityView(serverRows: ServerRows, initialStore: Store): EntityView {
  const tables = createEntityTables();
  const tablesByType: { [Type in EntityType]: Table<Entities[Type]> } = tables;
  const allEntityTypes = Object.keys(tables) as EntityType[];
  let appliedMutations: Mutation[] = [];
  let appliedRejectionCount = 0;
  /** The entities that appliedMutations have created or changed. */
  let overriddenKeys: EntityKey[] = [];

  function setEntity<Type extends EntityType>(type: Type, id: string, entity: Entities[Type] | undefined): void {
    tablesByType[type].set(id, entity);
  }

  function restoreServerEntities(changedKeys: EntityKey[]): void {
    for (const { type, id } of [...changedKeys, ...overriddenKeys])
      setEntity(type, id, serverRows.findEntity(type, id));
    appliedMutations = [];
    overriddenKeys = [];
  }

  function applyMutation(mutation: Mutation, entityTypes: EntityType[]): void {
    const reader = createTableReader(tables, tables.stores.find(initialStore.id) ?? initialStore);
    const listsByType: { [Type in EntityType]?: Entities[Type][] } = applyQueuedMutation(mutation, reader);
    for (const type of entityTypes) {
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

  function updateTables(changedKeys: EntityKey[], rejectedMutations: Mutation[], queuedMutations: Mutation[]): void {
    const mutations = [...rejectedMutations, ...queuedMutations];
    const isOnlyAppended =
      appliedRejectionCount === rejectedMutations.length &&
      appliedMutations.every((mutation, index) => mutation === mutations[index]);
    if (changedKeys.length > 0 || !isOnlyAppended) restoreServerEntities(changedKeys);
    for (const mutation of mutations.slice(appliedMutations.length)) {
      applyMutation(mutation, rejectedMutations.includes(mutation) ? ['orders'] : allEntityTypes);
    }
    appliedMutations = mutations;
    appliedRejectionCount = rejectedMutations.length;
    updateCustomerFields();
    for (const table of Object.values(tables)) table.commit();
  }

  return { tables, updateTables };
}
