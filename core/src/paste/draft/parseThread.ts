import type { Menu } from '../../menu/schemas';
import { normalizeSingleLine, toComparisonKey } from '../../validation/normalizeText';
import { buildMenuIndex, type MenuIndex } from '../order/menuIndex';
import { createEmptyParsedOrder, parseIndexedMessage } from '../order/parseOrderMessage';
import type { ParsedOrder } from '../order/types';
import { isChatLine } from '../thread/splitChat';
import { splitIndexedThread } from '../thread/splitThread';
import type { ThreadMessage } from '../thread/types';
import { listEarlierMessages } from './earlierMessages';
import type { DraftStatus, OrderDraft } from './types';

export type ThreadInput = {
  text: string;
  menu: Menu;
  /** Messages sent under this name are not orders. */
  storeName: string;
  now: Date;
  /** Messages dated before this business date are set aside. The default is derived from the menu. */
  sinceDate?: string;
};

export type PreparedThread = {
  menuId: string;
  menuIndex: MenuIndex;
  storeName: string;
  /** The source of the thread's orders: 'text' for a chat. */
  source: 'comment' | 'text';
  messages: ThreadMessage[];
  earlierMessages: Set<ThreadMessage>;
};

const STATUS_BY_KIND = { order: 'clear', change: 'change', other: 'notOrder' } as const;
/** A KakaoTalk export shows this name on the messages of the person who exported it. */
const EXPORTER_NAME = '회원님';

function createDraft(message: ThreadMessage, status: DraftStatus, parsedOrder: ParsedOrder): OrderDraft {
  const links = { linkedOrderIds: [], linkedDraftKeys: [] };
  return { ...message, status, reviewReasons: [], parsedOrder, senderMatch: { kind: 'none' }, ...links };
}

export function isFromStore({ sender }: ThreadMessage, storeName: string): boolean {
  return sender !== null && (sender === EXPORTER_NAME || toComparisonKey(sender) === toComparisonKey(storeName));
}

/** Splits the text into messages, which a caller can then parse in batches. */
export function prepareThread({ text, menu, storeName, now, sinceDate }: ThreadInput): PreparedThread {
  const menuIndex = buildMenuIndex(menu.items);
  const messages = splitIndexedThread(text, menu.id, menuIndex, now);
  const earlierMessages = new Set(listEarlierMessages(messages, menu, now, sinceDate));
  const isChat = text.split('\n').some((line) => isChatLine(normalizeSingleLine(line)));
  return { menuId: menu.id, menuIndex, storeName, source: isChat ? 'text' : 'comment', messages, earlierMessages };
}

/** The result depends on neither customers nor orders. classifyDrafts adds what does. */
export function parseThreadMessage(message: ThreadMessage, thread: PreparedThread): OrderDraft {
  // Most of an export is earlier weeks, written for other menus, so those messages are not parsed.
  if (thread.earlierMessages.has(message)) return createDraft(message, 'earlierDay', createEmptyParsedOrder());
  const parsedOrder = isFromStore(message, thread.storeName)
    ? createEmptyParsedOrder()
    : parseIndexedMessage(message.text, thread.menuIndex);
  return createDraft(message, STATUS_BY_KIND[parsedOrder.kind], parsedOrder);
}
