import { getOrderMenuId } from '../../order/orderFields';
import { deriveRepeatKey } from '../../id/derivedIds';
import { parseIndexedMessage } from '../order/parseOrderMessage';
import { linkDrafts, requireReview } from './linkDrafts';
import { buildSenderIndex, matchSender, type MatchableCustomer, type SenderIndex } from './matchSender';
import { mergeFollowUps } from './mergeFollowUps';
import { isFromStore, parseThreadMessage, prepareThread, type PreparedThread, type ThreadInput } from './parseThread';
import type { ExistingOrder, OrderDraft } from './types';

export type OrderDraftsInput = ThreadInput & {
  customers: MatchableCustomer[];
  /** Include cancelled and pending orders, or their messages are proposed again. Other menus' orders are ignored. */
  existingOrders: ExistingOrder[];
};

/** messageDrafts has the result of parseThreadMessage for each message. */
export type ParsedThread = PreparedThread & { messageDrafts: OrderDraft[] };

type ClassifyOptions = Pick<OrderDraftsInput, 'existingOrders'> & {
  senderIndex: SenderIndex;
  /** The keys of messages that the user turned into orders. A saved message is ordered again under deriveRepeatKey. */
  promotedKeys?: ReadonlySet<string>;
};

function checkDraft(draft: OrderDraft): void {
  const { parsedOrder, senderMatch, sender } = draft;
  if (parsedOrder.needsReview || parsedOrder.lines.length === 0) requireReview(draft, 'messageIssues');
  if (senderMatch.kind === 'candidates') requireReview(draft, 'ambiguousSender');
  if (senderMatch.kind === 'none' && sender === null && parsedOrder.phone === null)
    requireReview(draft, 'missingSender');
}

function promoteDraft(draft: OrderDraft, thread: PreparedThread): OrderDraft {
  if (draft.status === 'clear') return draft;
  const parsedOrder = parseIndexedMessage(draft.text, thread.menuIndex);
  const issues = parsedOrder.issues.filter(({ reason }) => reason !== 'change');
  // The store's own message is an order on behalf of a customer, whom the user must choose.
  const sender = isFromStore(draft, thread.storeName) ? null : draft.sender;
  return { ...draft, sender, status: 'clear', parsedOrder: { ...parsedOrder, kind: 'order', issues } };
}

/** Matches a parsed thread against the current customers and orders. It leaves `thread` unchanged, so it can rerun. */
export function classifyDrafts(thread: ParsedThread, options: ClassifyOptions): OrderDraft[] {
  const { senderIndex, existingOrders, promotedKeys = new Set() } = options;
  const menuOrders = existingOrders.filter((order) => getOrderMenuId(order) === thread.menuId);
  const ordersById = new Map(menuOrders.map((order) => [order.id, order]));

  function copyWithRepeats(messageDraft: OrderDraft, messageKey: string): OrderDraft[] {
    const draft = { ...messageDraft, messageKey, reviewReasons: [], linkedOrderIds: [], linkedDraftKeys: [] };
    if (!ordersById.has(messageKey)) return [promotedKeys.has(messageKey) ? promoteDraft(draft, thread) : draft];

    const savedDraft: OrderDraft = { ...promoteDraft(draft, thread), status: 'alreadySaved' };
    if (promotedKeys.size === 0) return [savedDraft];
    const repeatKey = deriveRepeatKey(messageKey);
    return promotedKeys.has(repeatKey) ? [savedDraft, ...copyWithRepeats(messageDraft, repeatKey)] : [savedDraft];
  }

  const messageDrafts = thread.messageDrafts.flatMap((draft) => copyWithRepeats(draft, draft.messageKey));
  const drafts = mergeFollowUps(messageDrafts, ordersById, thread.menuIndex);
  for (const draft of drafts) {
    if (draft.status !== 'earlierDay') draft.senderMatch = matchSender(draft, draft.parsedOrder, senderIndex);
    if (draft.status === 'clear') checkDraft(draft);
  }
  linkDrafts(drafts, ordersById);
  return drafts;
}

/** Returns a draft for each message of a pasted thread, in message order. allocateStock checks the stock. */
export function buildOrderDrafts({ customers, existingOrders, ...input }: OrderDraftsInput): OrderDraft[] {
  const thread = prepareThread(input);
  const messageDrafts = thread.messages.map((message) => parseThreadMessage(message, thread));
  return classifyDrafts({ ...thread, messageDrafts }, { senderIndex: buildSenderIndex(customers), existingOrders });
}
