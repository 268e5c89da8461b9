import { ADDITION } from '../vocabulary/intent';
import { parseDatedMessage, type PreparedThread } from './parseThread';
import type { ExistingOrder, OrderDraft } from './types';

/** A draft is parsed again after each merge, so its length is limited. */
const MAX_MERGED_LENGTH = 500;

/** "배달이요", an address, a phone number or a request, without any dish. */
export function hasOnlyDetails({ parsedOrder }: OrderDraft): boolean {
  const { kind, fulfilment, address, phoneSuffix, memo } = parsedOrder;
  return kind !== 'order' && (fulfilment ?? address ?? phoneSuffix ?? memo) !== null;
}

/** "2개요", without any dish. */
function hasOnlyQuantity({ parsedOrder: { lines, issues } }: OrderDraft): boolean {
  const [issue] = issues;
  return lines.length === 0 && issues.length === 1 && issue?.reason === 'unclearQty' && issue.choices.length === 0;
}

/** Appends followUp to `draft` if it completes the order without raising an issue. Returns whether it did. */
export function mergeFollowUp(draft: OrderDraft, followUp: OrderDraft, thread: PreparedThread): boolean {
  const text = `${draft.text}\n${followUp.text}`;
  if (text.length > MAX_MERGED_LENGTH || !(hasOnlyDetails(followUp) || hasOnlyQuantity(followUp))) return false;
  // "하나 더요" adds to the quantity instead of stating it.
  if (hasOnlyQuantity(followUp) && ADDITION.test(followUp.text)) return false;
  const reading = parseDatedMessage({ ...draft, text }, thread);
  const { kind, issues } = reading.parsedOrder;
  if (kind !== 'order' || issues.length > draft.parsedOrder.issues.length) return false;
  Object.assign(draft, reading, { text });
  return true;
}

/** Returns true when `draft` asks for exactly what `order` has, without saying that it is an addition. */
export function isRepetition(
  { text, parsedOrder }: OrderDraft,
  order: ExistingOrder | OrderDraft['parsedOrder'],
): boolean {
  const { lines, fulfilment } = parsedOrder;
  if (lines.length === 0 || lines.length !== order.lines.length || ADDITION.test(text)) return false;
  if (fulfilment !== null && fulfilment !== order.fulfilment) return false;
  return lines.every((line) =>
    order.lines.some(({ menuItemId, qty }) => menuItemId === line.menuItemId && qty === line.qty),
  );
}

/** Returns how often `text` occurs as whole lines of the order's rawMessage, which lists the messages behind the order. */
export function countRecordedMessages({ rawMessage }: ExistingOrder, text: string): number {
  const wrapLines = (lines: string): string => `\n${lines.replace(/\n/g, '\n\n')}\n`;
  return wrapLines(rawMessage ?? '').split(wrapLines(text)).length - 1;
}
