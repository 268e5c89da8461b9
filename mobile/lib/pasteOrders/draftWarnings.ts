import { getOrderMenuId, toBusinessDate, type Order, type OrderDraft } from '@chanjang/core';

import { isEmptyInput } from '@/lib/orderForm/orderInput';
import type { ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';

import type { DraftCorrection } from './pasteReview';

/** A possible problem that the user can dismiss. `key` identifies its cause, so a new cause warns again. */
export type DraftWarning = { key: string } & (
  | { reason: 'duplicateOrder'; order: Order }
  | { reason: 'duplicateDraft' | 'changedLater'; text: string }
  | { reason: 'extended' | 'removedItem' }
);

type WarningLister = (draft: OrderDraft, form: ResolvedOrderForm, correction: DraftCorrection) => DraftWarning[];

/** Returns a key for each line of rawMessage. A later line may be the edited text of the first message. */
function listMessageLineKeys({ customerId, rawMessage }: Order): string[] {
  return rawMessage?.split('\n').map((line) => `${customerId}:${line}`) ?? [];
}

function findCustomerOrder(orders: Order[], { menu, customer }: ResolvedOrderForm): Order | undefined {
  return orders.find(
    (order) => order.customerId === customer?.id && getOrderMenuId(order) === menu.id && order.status !== 'cancelled',
  );
}

function listCorrectionWarnings(
  draft: OrderDraft,
  form: ResolvedOrderForm,
  correction: DraftCorrection,
): DraftWarning[] {
  const warnings = Object.entries(correction.input.quantities)
    .filter(([itemId, qty]) => qty > 0 && !form.menu.items.some(({ id }) => id === itemId))
    .map(([itemId]): DraftWarning => ({ reason: 'removedItem', key: itemId }));
  const isExtended = !isEmptyInput(correction.input) && correction.textLength !== draft.text.length;
  return isExtended ? [...warnings, { reason: 'extended', key: `length:${draft.text.length}` }] : warnings;
}

/** A link to a draft that is not among linkableDrafts gives no warning. */
export function createWarningLister(linkableDrafts: OrderDraft[], orders: Order[], menuId: string): WarningLister {
  const draftsByKey = new Map(linkableDrafts.map((draft) => [draft.messageKey, draft]));
  const ordersById = new Map(orders.map((order) => [order.id, order]));
  // A message has a different key on each menu, so an order that it gave on another menu is found by its text.
  const otherMenuOrders = new Map(
    orders
      .filter((order) => getOrderMenuId(order) !== menuId && order.status !== 'cancelled')
      .flatMap((order) => listMessageLineKeys(order).map((lineKey) => [lineKey, order] as const)),
  );

  return (draft, form, correction) => {
    const linkedOrders = draft.linkedOrderIds.map((orderId) => ordersById.get(orderId));
    const otherMenuOrder = correction.isMoved
      ? findCustomerOrder(orders, form)
      : otherMenuOrders.get(listMessageLineKeys(form.preview)[0] ?? '');
    // A regular writes the same text every day, so an order that is older than the message is no duplicate.
    const isOlder =
      !correction.isMoved &&
      otherMenuOrder &&
      draft.date !== null &&
      toBusinessDate(otherMenuOrder.createdAt) < draft.date;
    const orderWarnings = [...linkedOrders, isOlder ? undefined : otherMenuOrder]
      .filter((order) => order !== undefined)
      .map((order): DraftWarning => ({ reason: 'duplicateOrder', key: order.id, order }));
    const draftWarnings = draft.linkedDraftKeys
      .flatMap((messageKey) => draftsByKey.get(messageKey) ?? [])
      .map(({ status, messageKey, text }): DraftWarning => {
        return { reason: status === 'change' ? 'changedLater' : 'duplicateDraft', key: messageKey, text };
      });
    return [...orderWarnings, ...draftWarnings, ...listCorrectionWarnings(draft, form, correction)].filter(
      ({ key }) => !correction.closedKeys.includes(key),
    );
  };
}
