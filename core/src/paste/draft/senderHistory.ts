import { appendToGroup } from '../text/appendToGroup';
import type { ExistingOrder, OrderDraft } from './types';

/** What is known about one sender at one point of a thread. Each list is oldest first. */
export type SenderHistory = {
  /** The saved orders on any menu, including cancelled ones. */
  orders: ExistingOrder[];
  /** The drafts of the sender's earlier messages. */
  drafts: OrderDraft[];
};

export type SenderHistories = {
  getHistory: (draft: OrderDraft) => SenderHistory;
  recordDraft: (draft: OrderDraft, savedOrder?: ExistingOrder) => void;
};

/** A message is compared with this many of its sender's latest orders and drafts. */
const MAX_HISTORY_LENGTH = 20;

function listLatestValues<Value>(groups: Map<string, Value[]>, keys: string[]): Value[] {
  return [...new Set(keys.flatMap((key) => groups.get(key)?.slice(-MAX_HISTORY_LENGTH) ?? []))];
}

/** initialOrders count from the first message on. findCustomerId returns undefined for an unknown sender. */
export function createSenderHistories(
  initialOrders: ExistingOrder[],
  findCustomerId: (draft: OrderDraft) => string | undefined,
): SenderHistories {
  const ordersByKey = new Map<string, ExistingOrder[]>();
  const draftsByKey = new Map<string, OrderDraft[]>();
  for (const order of [...initialOrders].sort((left, right) => (left.createdAt < right.createdAt ? -1 : 1))) {
    if (order.customerId !== null) appendToGroup(ordersByKey, order.customerId, order);
  }

  /** Both keys are needed: one message may match a customer by its phone number while the sender's others do not. */
  function listKeys(draft: OrderDraft): string[] {
    return [findCustomerId(draft), draft.sender].filter((key) => typeof key === 'string');
  }

  return {
    getHistory(draft) {
      const keys = listKeys(draft);
      return { orders: listLatestValues(ordersByKey, keys), drafts: listLatestValues(draftsByKey, keys) };
    },
    recordDraft(draft, savedOrder) {
      for (const key of listKeys(draft)) {
        appendToGroup(draftsByKey, key, draft);
        if (savedOrder) appendToGroup(ordersByKey, key, savedOrder);
      }
    },
  };
}
