import { addCalendarDays, toBusinessDate } from '../../date/businessDate';
import type { Menu } from '../../menu/schemas';
import { toComparisonKey } from '../../validation/normalizeText';
import { buildMenuIndex, type MenuIndex } from '../order/menuIndex';
import { createEmptyParsedOrder, parseIndexedMessage } from '../order/parseOrderMessage';
import { splitIndexedThread } from '../thread/splitThread';
import type { ThreadMessage } from '../thread/types';
import { findRequestedDate, omitRequestedDay } from './requestedDate';
import type { OrderDraft } from './types';

type ThreadInput = {
  text: string;
  menu: Menu;
  /** The business date of the menu's orders. */
  date: string;
  /** Messages sent under this name are not orders. */
  storeName: string;
  now: Date;
};

export type PreparedThread = Pick<ThreadInput, 'date' | 'storeName'> & {
  menuId: string;
  menuIndex: MenuIndex;
  today: string;
  /** The source of the thread's orders: 'text' for a chat. */
  source: 'comment' | 'text';
  messages: ThreadMessage[];
  earlierMessages: Set<ThreadMessage>;
};

/** messageDrafts has the result of parseThreadMessage for each message. */
export type ParsedThread = PreparedThread & { messageDrafts: OrderDraft[] };

export const STATUS_BY_KIND = { order: 'order', change: 'change', other: 'notOrder' } as const;
/** A KakaoTalk export shows one of these names on the messages of the person who exported it. */
const EXPORTER_NAMES = ['회원님', 'you'];

export function isFromStore({ sender }: ThreadMessage, storeName: string): boolean {
  return sender !== null && [...EXPORTER_NAMES, toComparisonKey(storeName)].includes(toComparisonKey(sender));
}

/** Ordering starts at the first message with the menu's link, or else on the menu's date or its cutoff's date. */
function listEarlierMessages(messages: ThreadMessage[], menu: Menu): ThreadMessage[] {
  const menuDate = menu.kind === 'day' ? menu.date : toBusinessDate(menu.startsAt);
  const cutoffDate = menu.kind === 'day' && menu.cutoffAt ? toBusinessDate(menu.cutoffAt) : menuDate;
  const postIndex = messages.findIndex(({ text }) => text.includes(menu.linkToken));
  const firstDate = postIndex === -1 && cutoffDate < menuDate ? cutoffDate : menuDate;
  const messagesBeforePost = postIndex === -1 ? messages : messages.slice(0, postIndex);
  return messagesBeforePost.filter(({ date }) => date !== null && date < firstDate);
}

/** Splits the text into messages, which a caller can then parse in batches. */
export function prepareThread({ text, menu, date, storeName, now }: ThreadInput): PreparedThread {
  const menuIndex = buildMenuIndex(menu.items);
  const { messages, isChat } = splitIndexedThread(text, menu.id, menuIndex, now);
  return {
    menuId: menu.id,
    menuIndex,
    date,
    today: toBusinessDate(now),
    storeName,
    source: isChat ? 'text' : 'comment',
    messages,
    earlierMessages: new Set(listEarlierMessages(messages, menu)),
  };
}

/** Parses a message for the thread's date: "내일", written on the evening before, is not another day. */
export function parseDatedMessage(
  { text, date }: ThreadMessage,
  thread: PreparedThread,
): Pick<OrderDraft, 'parsedOrder' | 'requestedDate'> {
  const parsedOrder = parseIndexedMessage(text, thread.menuIndex);
  if (!parsedOrder.issues.some(({ reason }) => reason === 'otherDay')) return { parsedOrder, requestedDate: null };
  const requestedDate = findRequestedDate(text, date ?? thread.today);
  if (requestedDate !== thread.date) return { parsedOrder, requestedDate };
  return { parsedOrder: omitRequestedDay(parsedOrder), requestedDate: null };
}

/** Most of an export is earlier weeks, written for other menus, so only the previous day is worth parsing. */
function isRecent({ date }: ThreadMessage, thread: PreparedThread): boolean {
  return date === null || date >= addCalendarDays(thread.date < thread.today ? thread.date : thread.today, -1);
}

/** The result depends on neither customers nor orders. classifyDrafts adds what does. */
export function parseThreadMessage(message: ThreadMessage, thread: PreparedThread): OrderDraft {
  const isEarlier = thread.earlierMessages.has(message);
  const isSkipped = isFromStore(message, thread.storeName) || (isEarlier && !isRecent(message, thread));
  const reading = isSkipped
    ? { parsedOrder: createEmptyParsedOrder(), requestedDate: null }
    : parseDatedMessage(message, thread);
  return {
    ...message,
    ...reading,
    status: isEarlier ? 'earlierDay' : STATUS_BY_KIND[reading.parsedOrder.kind],
    senderMatch: { kind: 'none' },
    linkedOrderIds: [],
    linkedDraftKeys: [],
  };
}
