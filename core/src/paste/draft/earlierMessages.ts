import { toBusinessDate } from '../../date/businessDate';
import type { Menu } from '../../menu/schemas';
import type { ThreadMessage } from '../thread/types';

function listMessagesBefore(messages: ThreadMessage[], firstDate: string): ThreadMessage[] {
  return messages.filter(({ date }) => date !== null && date < firstDate);
}

/**
 * Returns the messages that were written for an earlier menu. Without sinceDate, ordering starts at the first message
 * with the menu's link, or else on the earliest of the menu's date, its cutoff's date and today.
 */
export function listEarlierMessages(
  messages: ThreadMessage[],
  menu: Menu,
  now: Date,
  sinceDate?: string,
): ThreadMessage[] {
  if (sinceDate) return listMessagesBefore(messages, sinceDate);
  const menuDate = menu.kind === 'day' ? menu.date : toBusinessDate(menu.startsAt);
  const postIndex = messages.findIndex(({ text }) => text.includes(menu.linkToken));
  if (postIndex !== -1) return listMessagesBefore(messages.slice(0, postIndex), menuDate);

  const cutoffDate = menu.kind === 'day' && menu.cutoffAt ? toBusinessDate(menu.cutoffAt) : menuDate;
  const [firstDate = menuDate] = [menuDate, cutoffDate, toBusinessDate(now)].sort();
  return listMessagesBefore(messages, firstDate);
}
