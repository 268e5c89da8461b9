import { buildSenderIndex, classifyDrafts, parseThreadMessage, prepareThread } from '../src/index';

/** Returns the drafts of a thread that is pasted at noon on the menu's date, unless options.now says otherwise. */
export function classifyText(text, menu, options = {}) {
  const { customers = [], now = new Date(`${menu.date}T03:00:00Z`), ...classifyOptions } = options;
  const thread = prepareThread({ text, menu, date: menu.date, storeName: '소담찬방', now });
  const messageDrafts = thread.messages.map((message) => parseThreadMessage(message, thread));
  return classifyDrafts(
    { ...thread, messageDrafts },
    { senderIndex: buildSenderIndex(customers), existingOrders: [], ...classifyOptions },
  );
}
