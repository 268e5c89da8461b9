import { listCreatedIds, type ChangePage, type Mutation, type Order } from '@chanjang/core';

import type { MutationQueue } from './createMutationQueue';
import type { Replica } from './replica/createReplica';

type DownloadedPull = {
  /** The replica before the pull. */
  replica: Replica;
  queue: MutationQueue;
  pages: ChangePage[];
  isSnapshot: boolean;
  /** The mutations that the server had acknowledged when the pull began. */
  appliedMutations: Mutation[];
};

function listOrderIds(pages: ChangePage[]): string[] {
  return pages.flatMap((page) => page.orders.map(({ id }) => id));
}

/** Returns the orders that the server once had, that it lacks after `pages`, and that the queue will not send again. */
export function listMissingOrders({ replica, queue, pages, isSnapshot, appliedMutations }: DownloadedPull): Order[] {
  const lastAppliedSequence = pages.at(-1)?.lastAppliedSequence ?? 0;
  const settledMutations = new Set(appliedMutations.filter(({ sequence }) => sequence <= lastAppliedSequence));
  const isServerOrder = ({ id }: Order): boolean => replica.serverRows.findEntity('orders', id) !== undefined;

  // After a restore, a later mutation can take lastAppliedSequence past one that was undone before any pull.
  const acknowledgedOrders = [...settledMutations]
    .flatMap((mutation) => (mutation.type === 'createOrder' ? mutation.expectedOrder : []))
    .filter((order) => !isServerOrder(order))
    .map((order) => replica.orders.find(order.id) ?? order);
  const expectedOrders = [...acknowledgedOrders, ...(isSnapshot ? replica.orders.listAll().filter(isServerOrder) : [])];
  if (expectedOrders.length === 0) return [];

  const remainingMutations = queue.store.getState().overlay.filter((mutation) => !settledMutations.has(mutation));
  const existingIds = new Set([...listOrderIds(pages), ...remainingMutations.flatMap(listCreatedIds)]);
  return expectedOrders.filter(({ id }) => !existingIds.has(id));
}

/** Another device's queue can send a missing order again. Its conflict must end, or staff would enter a duplicate. */
export function dismissReturnedOrders(queue: MutationQueue, pages: ChangePage[]): void {
  const orderIds = new Set(listOrderIds(pages));
  const { conflicts } = queue.store.getState();
  const endedConflicts = conflicts.filter(
    (conflict) => conflict.kind === 'missingOrder' && orderIds.has(conflict.order.id),
  );
  if (endedConflicts.length > 0) void queue.dismissConflicts(endedConflicts);
}
