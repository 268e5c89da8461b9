import type { Menu } from '../../menu/schemas';
import { toComparisonKey } from '../../validation/normalizeText';
import { buildMenuIndex } from '../order/menuIndex';
import { createEmptyParsedOrder, parseIndexedMessage } from '../order/parseOrderMessage';
import type { ParsedOrder } from '../order/types';
import { splitIndexedThread } from '../thread/splitThread';
import type { ThreadMessage } from '../thread/types';
import { listEarlierMessages } from './earlierMessages';
import { linkDrafts, requireReview } from './linkDrafts';
import { buildSenderIndex, matchSender, type MatchableCustomer } from './matchSender';
import { mergeFollowUps } from './mergeFollowUps';
import type { DraftStatus, ExistingOrder, OrderDraft } from './types';

export type OrderDraftsInput = {
  text: string;
  menu: Menu;
  customers: MatchableCustomer[];
  /** Include cancelled and pending orders, or their messages are proposed again. Other menus' orders are ignored. */
  existingOrders: ExistingOrder[];
  /** Messages sent under this name are not orders. */
  storeName: string;
  now: Date;
  /** Messages dated before this business date are set aside. The default is derived from the menu. */
  sinceDate?: string;
};

const STATUS_BY_KIND = { order: 'clear', change: 'change', other: 'notOrder' } as const;
/** A KakaoTalk export shows this name on the messages of the person who exported it. */
const EXPORTER_NAME = '회원님';

function createDraft(message: ThreadMessage, status: DraftStatus, parsedOrder: ParsedOrder): OrderDraft {
  const links = { linkedOrderIds: [], linkedDraftKeys: [] };
  return { ...message, status, reviewReasons: [], parsedOrder, senderMatch: { kind: 'none' }, ...links };
}

function isFromStore({ sender }: ThreadMessage, storeName: string): boolean {
  return sender !== null && (sender === EXPORTER_NAME || toComparisonKey(sender) === toComparisonKey(storeName));
}

function checkDraft(draft: OrderDraft): void {
  const { parsedOrder, senderMatch, sender } = draft;
  if (parsedOrder.needsReview || parsedOrder.lines.length === 0) requireReview(draft, 'messageIssues');
  if (senderMatch.kind === 'candidates') requireReview(draft, 'ambiguousSender');
  if (senderMatch.kind === 'none' && sender === null && parsedOrder.phone === null)
    requireReview(draft, 'missingSender');
}

/** Returns a draft for each message of a pasted thread, in message order. allocateStock checks the stock. */
export function buildOrderDrafts(input: OrderDraftsInput): OrderDraft[] {
  const { text, menu, customers, existingOrders, storeName, now, sinceDate } = input;
  const menuIndex = buildMenuIndex(menu.items);
  const senderIndex = buildSenderIndex(customers);
  const menuOrders = existingOrders.filter((order) => (order.saleId ?? order.menuDayId) === menu.id);
  const ordersById = new Map(menuOrders.map((order) => [order.id, order]));

  const messages = splitIndexedThread(text, menu.id, menuIndex, now);
  const earlierMessages = new Set(listEarlierMessages(messages, menu, now, sinceDate));
  const messageDrafts = messages.map((message) => {
    const isSaved = ordersById.has(message.messageKey);
    // Most of an export is earlier weeks, written for other menus, so those messages are not parsed.
    if (!isSaved && earlierMessages.has(message)) return createDraft(message, 'earlierDay', createEmptyParsedOrder());
    const parsedOrder = isFromStore(message, storeName)
      ? createEmptyParsedOrder()
      : parseIndexedMessage(message.text, menuIndex);
    return createDraft(message, isSaved ? 'alreadySaved' : STATUS_BY_KIND[parsedOrder.kind], parsedOrder);
  });

  const drafts = mergeFollowUps(messageDrafts, ordersById, menuIndex);
  for (const draft of drafts) {
    if (draft.status !== 'earlierDay') draft.senderMatch = matchSender(draft, draft.parsedOrder, senderIndex);
    if (draft.status === 'clear') checkDraft(draft);
  }
  linkDrafts(drafts, ordersById);
  return drafts;
}
