import type { ParsedLine } from '../order/types';
import { appendToGroup } from '../text/appendToGroup';
import type { DraftReviewReason, ExistingOrder, OrderDraft } from './types';

/** A message is compared with this many of its customer's latest orders and drafts. */
const MAX_LINKS = 10;

export function requireReview(draft: OrderDraft, reason: DraftReviewReason): void {
  draft.status = 'needsReview';
  if (!draft.reviewReasons.includes(reason)) draft.reviewReasons.push(reason);
}

function hasSameLines(left: ParsedLine[], right: ParsedLine[]): boolean {
  if (left.length === 0 || left.length !== right.length) return false;
  return left.every((line) => right.some(({ menuItemId, qty }) => menuItemId === line.menuItemId && qty === line.qty));
}

/** Both keys are needed: one message may match a customer by its phone number while the sender's others match nobody. */
function listAuthorKeys({ senderMatch, sender }: OrderDraft): string[] {
  return [senderMatch.kind === 'match' ? senderMatch.customerId : null, sender].filter((key) => key !== null);
}

function listLatestValues<Value>(groups: Map<string, Value[]>, keys: string[]): Value[] {
  return [...new Set(keys.flatMap((key) => groups.get(key)?.slice(-MAX_LINKS) ?? []))];
}

function linkChange(change: OrderDraft, orders: ExistingOrder[], earlierDrafts: OrderDraft[]): void {
  change.linkedOrderIds = orders.map(({ id }) => id);
  change.linkedDraftKeys = earlierDrafts.map(({ messageKey }) => messageKey);
  for (const draft of earlierDrafts) {
    requireReview(draft, 'changedLater');
    draft.linkedDraftKeys.push(change.messageKey);
  }
}

function linkDuplicates(draft: OrderDraft, orders: ExistingOrder[], earlierDrafts: OrderDraft[]): void {
  const { lines } = draft.parsedOrder;
  draft.linkedOrderIds = orders
    .filter(
      (order) => order.status !== 'cancelled' && (hasSameLines(lines, order.lines) || order.rawMessage === draft.text),
    )
    .map(({ id }) => id);
  draft.linkedDraftKeys = earlierDrafts
    .filter(({ parsedOrder }) => hasSameLines(lines, parsedOrder.lines))
    .map(({ messageKey }) => messageKey);
  if (draft.linkedOrderIds.length > 0 || draft.linkedDraftKeys.length > 0) requireReview(draft, 'possibleDuplicate');
}

/** Links each change and each repeated order to its author's saved orders and earlier drafts. Mutates `drafts`. */
export function linkDrafts(drafts: OrderDraft[], ordersById: Map<string, ExistingOrder>): void {
  const ordersByAuthor = new Map<string, ExistingOrder[]>();
  const draftsByAuthor = new Map<string, OrderDraft[]>();
  for (const order of ordersById.values()) {
    if (order.customerId !== null) appendToGroup(ordersByAuthor, order.customerId, order);
  }

  for (const draft of drafts) {
    const authorKeys = listAuthorKeys(draft);
    const orders = listLatestValues(ordersByAuthor, authorKeys);
    const earlierDrafts = listLatestValues(draftsByAuthor, authorKeys);
    const savedOrder = ordersById.get(draft.messageKey);
    if (savedOrder) {
      draft.linkedOrderIds = [savedOrder.id];
      for (const key of authorKeys) appendToGroup(ordersByAuthor, key, savedOrder);
    } else if (draft.status === 'change') {
      linkChange(draft, orders, earlierDrafts);
    } else if (draft.status === 'clear' || draft.status === 'needsReview') {
      linkDuplicates(draft, orders, earlierDrafts);
      for (const key of authorKeys) appendToGroup(draftsByAuthor, key, draft);
    }
  }
}
