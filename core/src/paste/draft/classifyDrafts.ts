import { toBusinessDate } from '../../date/businessDate';
import { deriveRepeatKey } from '../../id/derivedIds';
import { getOrderMenuId } from '../../order/orderFields';
import { parseIndexedMessage } from '../order/parseOrderMessage';
import { countRecordedMessages, hasOnlyDetails, isRepetition, mergeFollowUp } from './followUps';
import { matchSender, type SenderIndex } from './matchSender';
import { isFromStore, parseDatedMessage, STATUS_BY_KIND, type ParsedThread } from './parseThread';
import { createSenderHistories, type SenderHistory } from './senderHistory';
import type { ExistingOrder, OrderDraft } from './types';

/** What the user has decided about a thread. */
export type ThreadDecisions = {
  /** The messages that are to be orders of their own. A saved message is ordered again under deriveRepeatKey. */
  promotedKeys: ReadonlySet<string>;
  /** The messages that are left out or handled. */
  excludedKeys: ReadonlySet<string>;
  /** The messages that were saved from this copy of the thread. */
  savedKeys: ReadonlySet<string>;
  /** Earlier days' messages count from this date on. */
  sinceDate: string | null;
  findChosenCustomerId: (draft: OrderDraft) => string | undefined;
};

type ClassifyOptions = Partial<ThreadDecisions> & {
  senderIndex: SenderIndex;
  /** The orders of every recent menu, including cancelled and pending ones, or their messages are proposed again. */
  existingOrders: ExistingOrder[];
};

type Classification = ClassifyOptions & { thread: ParsedThread; ordersById: Map<string, ExistingOrder> };

function promoteDraft(draft: OrderDraft, thread: ParsedThread): OrderDraft {
  const { parsedOrder, requestedDate } = parseDatedMessage(draft, thread);
  const issues = parsedOrder.issues.filter(({ reason }) => reason !== 'change');
  // The store's own message is an order on behalf of a customer, whom the user must choose.
  const sender = isFromStore(draft, thread.storeName) ? null : draft.sender;
  return { ...draft, sender, requestedDate, status: 'order', parsedOrder: { ...parsedOrder, kind: 'order', issues } };
}

/** Returns a copy of messageDraft for each order that it gave, and one for an order that it may still give. */
function copyWithRepeats(
  messageDraft: OrderDraft,
  classification: Classification,
  linkedOrderIds: string[] = [],
): OrderDraft[] {
  const { thread, ordersById, promotedKeys, savedKeys, sinceDate } = classification;
  const { messageKey, sender, date, parsedOrder } = messageDraft;
  const isIncluded = date !== null && typeof sinceDate === 'string' && date >= sinceDate;
  const status = isIncluded ? STATUS_BY_KIND[parsedOrder.kind] : messageDraft.status;
  const draft: OrderDraft = { ...messageDraft, status, linkedOrderIds, linkedDraftKeys: [] };
  if (!ordersById.has(messageKey)) return [promotedKeys?.has(messageKey) ? promoteDraft(draft, thread) : draft];

  const savedDraft: OrderDraft = { ...draft, status: 'alreadySaved', linkedOrderIds: [messageKey] };
  // Without a sender, the same text in a later paste may be another customer's.
  const isAnonymous = sender === null && parsedOrder.phone === null && !savedKeys?.has(messageKey);
  if (!isAnonymous && !promotedKeys?.size) return [savedDraft];
  const repeatDraft = { ...messageDraft, messageKey: deriveRepeatKey(messageKey) };
  const isRepeated = isAnonymous || promotedKeys?.has(repeatDraft.messageKey);
  return isRepeated ? [savedDraft, ...copyWithRepeats(repeatDraft, classification, [messageKey])] : [savedDraft];
}

/** Returns true when `order` already includes the message: as an applied change, or as an order of another date. */
function isRecordedIn(
  order: ExistingOrder,
  draft: OrderDraft,
  { drafts }: SenderHistory,
  thread: ParsedThread,
): boolean {
  const recordedCount = countRecordedMessages(order, draft.text);
  if (recordedCount === 0) return false;
  if (getOrderMenuId(order) !== thread.menuId) {
    // An order that is older than the message came from another message with the same text.
    return order.businessDate !== thread.date && draft.date !== null && toBusinessDate(order.createdAt) >= draft.date;
  }
  const isPasted = order.source === 'comment' || order.source === 'text';
  const originalCount = isPasted && `${order.rawMessage}\n`.startsWith(`${draft.text}\n`) ? 1 : 0;
  const earlierCount = drafts.filter(({ text, messageKey }) => text === draft.text && messageKey !== order.id).length;
  return recordedCount > originalCount + earlierCount;
}

/** Returns the part of a sender's history that a new message can change. */
function selectOpenOrders({ orders, drafts }: SenderHistory, { thread, excludedKeys }: Classification): SenderHistory {
  return {
    orders: orders.filter((order) => getOrderMenuId(order) === thread.menuId && order.status !== 'cancelled'),
    drafts: drafts.filter(({ status, messageKey }) => status === 'order' && !excludedKeys?.has(messageKey)),
  };
}

/** Makes the message of a sender with open orders a possible duplicate or a change, unless it is courtesy. */
function linkToOpenOrders(draft: OrderDraft, { orders, drafts }: SenderHistory, thread: ParsedThread): void {
  const repeatedOrders = orders.filter((order) => isRepetition(draft, order));
  const repeatedDrafts = drafts.filter(({ parsedOrder }) => isRepetition(draft, parsedOrder));
  if (repeatedOrders.length > 0 || repeatedDrafts.length > 0) {
    draft.linkedOrderIds = repeatedOrders.map(({ id }) => id);
    draft.linkedDraftKeys = repeatedDrafts.map(({ messageKey }) => messageKey);
    return;
  }
  if (parseIndexedMessage(draft.text, thread.menuIndex, { hasExistingOrder: true }).kind === 'other') return;
  draft.status = 'change';
  draft.linkedOrderIds = orders.map(({ id }) => id);
  draft.linkedDraftKeys = drafts.map(({ messageKey }) => messageKey);
  for (const changedDraft of drafts) changedDraft.linkedDraftKeys.push(draft.messageKey);
}

/** Sets the status and links of an unsaved draft. Returns the drafts that were merged into another. */
function relateToHistory(draft: OrderDraft, history: SenderHistory, classification: Classification): OrderDraft[] {
  const { thread } = classification;
  const recordingOrder = history.orders.find((order) => isRecordedIn(order, draft, history, thread));
  if (recordingOrder) {
    draft.status = 'alreadySaved';
    draft.linkedOrderIds = [recordingOrder.id];
    return [];
  }
  if (draft.status === 'earlierDay' || draft.requestedDate !== null || isFromStore(draft, thread.storeName)) return [];

  const openOrders = selectOpenOrders(history, classification);
  const latestDraft = openOrders.drafts.at(-1);
  if (latestDraft && mergeFollowUp(latestDraft, draft, thread)) return [draft];
  if (latestDraft || openOrders.orders.length > 0) {
    linkToOpenOrders(draft, openOrders, thread);
    return [];
  }
  // An address may precede its order.
  const leadingDetails = history.drafts.filter((earlier) => earlier.status === 'notOrder' && hasOnlyDetails(earlier));
  return draft.status === 'order' ? leadingDetails.filter((details) => mergeFollowUp(draft, details, thread)) : [];
}

/** Matches a parsed thread against the current customers and orders. It leaves `thread` unchanged, so it can rerun. */
export function classifyDrafts(thread: ParsedThread, options: ClassifyOptions): OrderDraft[] {
  const { senderIndex, existingOrders, promotedKeys, findChosenCustomerId } = options;
  const ordersById = new Map(existingOrders.map((order) => [order.id, order]));
  const classification = { ...options, thread, ordersById };
  const drafts = thread.messageDrafts.flatMap((draft) => copyWithRepeats(draft, classification));

  // An order from this thread counts only for the messages after its own.
  const messageKeys = new Set(drafts.map(({ messageKey }) => messageKey));
  const { getHistory, recordDraft } = createSenderHistories(
    existingOrders.filter(({ id }) => !messageKeys.has(id)),
    (draft) =>
      findChosenCustomerId?.(draft) ?? (draft.senderMatch.kind === 'match' ? draft.senderMatch.customerId : undefined),
  );

  const mergedDrafts = new Set<OrderDraft>();
  for (const draft of drafts) {
    if (draft.status === 'earlierDay' && draft.parsedOrder.kind === 'other') continue;
    draft.senderMatch = matchSender(draft, draft.parsedOrder, senderIndex);
    const savedOrder = ordersById.get(draft.messageKey);
    if (!savedOrder && !promotedKeys?.has(draft.messageKey)) {
      for (const mergedDraft of relateToHistory(draft, getHistory(draft), classification))
        mergedDrafts.add(mergedDraft);
    }
    recordDraft(draft, savedOrder);
  }
  return drafts.filter((draft) => !mergedDrafts.has(draft));
}
