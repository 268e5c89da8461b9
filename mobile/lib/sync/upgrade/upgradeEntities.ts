// A new required field of an entity is a type error here. Give it the value that the database migration gives it.
import type { Customer, Menu, MenuItem, Mutation, Order, OrderLine, Payment, Store } from '@chanjang/core';

import type { CustomerV1, MenuItemV1, MenuV1, OrderLineV1, OrderV1, PaymentV1, StoreV1 } from './version1';

export function upgradeStore(store: StoreV1): Store {
  return {
    ...store,
    dishCategories: [],
    usualCutoff: null,
    areLinksPaused: false,
    maxLinkOrderTotal: null,
    isDeliveryRestricted: false,
    pickupTimes: [],
    deliveryTimes: [],
    businessInfo: null,
    terms: null,
    refundPolicy: null,
    privacyPolicy: null,
    logoPhotoId: null,
    notifiesCounterSales: true,
  };
}

function upgradeMenuItem(item: MenuItemV1): MenuItem {
  // The first pull supplies dishId and sizeLabel.
  return { ...item, dishId: null, sizeLabel: null, producedQtyByDate: {}, hiddenReason: null };
}

export function upgradeMenu(menu: MenuV1): Menu {
  return { ...menu, items: menu.items.map(upgradeMenuItem), bundles: [], skippedMessageKeys: [] };
}

function upgradeOrderLine(line: OrderLineV1): OrderLine {
  return { ...line, freeQty: 0, customUnitPrice: null, note: null };
}

function upgradePayment(payment: PaymentV1, index: number, payments: PaymentV1[]): Payment {
  const expectedAmountPaid = payments.slice(0, index).reduce((sum, { amount }) => sum + amount, 0);
  return { ...payment, expectedAmountPaid, isCredit: false, voidedAt: null, voidedBy: null };
}

export function upgradeOrder(order: OrderV1): Order {
  return {
    ...order,
    lines: order.lines.map(upgradeOrderLine),
    payments: order.payments.map(upgradePayment),
    // The first pull replaces this with the region of the order's own address.
    region: order.fulfilment === 'delivery' ? order.customerRegion : null,
    requestedTime: null,
    payerName: null,
    cashReceiptNumber: null,
    cashReceiptAmount: 0,
    bundles: [],
    manualDiscount: 0,
    standingOrderId: null,
    discount: 0,
    correctionAmount: 0,
    corrections: [],
    isDeliveryFeeManual: false,
    editEvents: [],
    stockShortfalls: [],
    isAnonymized: order.customerName === '',
  };
}

export function upgradeCustomer(customer: CustomerV1): Customer {
  return { ...customer, otherPhones: [] };
}

/** Leaves `body` unchanged, since the server may have recorded its hash under the mutation's idempotency key. */
export function upgradeMutation(mutation: Mutation): Mutation {
  if (mutation.type === 'createOrder') return { ...mutation, expectedOrder: upgradeOrder(mutation.expectedOrder) };
  if (mutation.type !== 'copyMenuDay') return mutation;
  const source = upgradeMenu(mutation.source);
  return source.kind === 'day' ? { ...mutation, source } : mutation;
}
