import { toComparisonKey } from '../../validation/normalizeText';
import type { MenuIndex } from '../order/menuIndex';
import { parseIndexedMessage } from '../order/parseOrderMessage';
import { appendToGroup } from '../text/appendToGroup';
import type { ExistingOrder, OrderDraft } from './types';

/** "배달이요", an address, a phone number or a request, without any dish. */
function hasOnlyDetails({ parsedOrder }: OrderDraft): boolean {
  const { kind, fulfilment, address, phoneSuffix, memo } = parsedOrder;
  return kind === 'other' && (fulfilment ?? address ?? phoneSuffix ?? memo) !== null;
}

/** "2개요", without any dish. */
function hasOnlyQuantity({ parsedOrder: { lines, issues } }: OrderDraft): boolean {
  const [issue] = issues;
  return lines.length === 0 && issues.length === 1 && issue?.reason === 'unclearQty' && issue.choices.length === 0;
}

function containsText(text: string | null, part: string | null): boolean {
  return toComparisonKey(text ?? '').includes(toComparisonKey(part ?? ''));
}

/** Returns true when the order was saved with the follow-up, or has since been edited to match it. */
function isAppliedToOrder(followUp: OrderDraft, order: ExistingOrder): boolean {
  if (containsText(order.rawMessage, followUp.text)) return true;
  const { fulfilment, address, memo, phone } = followUp.parsedOrder;
  if (hasOnlyQuantity(followUp) || phone !== null || (fulfilment ?? order.fulfilment) !== order.fulfilment)
    return false;
  return containsText(order.address, address) && containsText(order.memo, memo);
}

/** Maps the messageKey of each order to the other messages of its sender that complete it. */
function groupFollowUps(drafts: OrderDraft[]): Map<string, OrderDraft[]> {
  const followUpsByOrderKey = new Map<string, OrderDraft[]>();
  const latestOrderBySender = new Map<string, OrderDraft>();
  const leadingDetailsBySender = new Map<string, OrderDraft[]>();
  for (const draft of drafts) {
    const { sender } = draft;
    if (sender === null || draft.status === 'earlierDay') continue;
    const latestOrder = latestOrderBySender.get(sender);
    const isSaved = draft.status === 'alreadySaved';
    if (latestOrder && !isSaved && (hasOnlyDetails(draft) || hasOnlyQuantity(draft))) {
      appendToGroup(followUpsByOrderKey, latestOrder.messageKey, draft);
    } else if (isSaved || draft.parsedOrder.kind === 'order') {
      if (!latestOrder) followUpsByOrderKey.set(draft.messageKey, leadingDetailsBySender.get(sender) ?? []);
      latestOrderBySender.set(sender, draft);
    } else if (hasOnlyDetails(draft)) {
      appendToGroup(leadingDetailsBySender, sender, draft);
    }
  }
  return followUpsByOrderKey;
}

/**
 * Appends each follow-up to its order's draft, which keeps its messageKey, and returns the remaining drafts.
 * A follow-up that adds something to a saved order becomes a change instead.
 */
export function mergeFollowUps(
  drafts: OrderDraft[],
  ordersById: Map<string, ExistingOrder>,
  index: MenuIndex,
): OrderDraft[] {
  const followUpsByOrderKey = groupFollowUps(drafts);
  const mergedDrafts = new Set<OrderDraft>();
  for (const draft of drafts) {
    const savedOrder = ordersById.get(draft.messageKey);
    const texts = [draft.text];
    for (const followUp of followUpsByOrderKey.get(draft.messageKey) ?? []) {
      if (savedOrder && !isAppliedToOrder(followUp, savedOrder)) {
        followUp.status = 'change';
      } else {
        texts.push(followUp.text);
        mergedDrafts.add(followUp);
      }
    }
    if (texts.length === 1) continue;
    draft.text = texts.join('\n');
    draft.parsedOrder = parseIndexedMessage(draft.text, index);
  }
  return drafts.filter((draft) => !mergedDrafts.has(draft));
}
