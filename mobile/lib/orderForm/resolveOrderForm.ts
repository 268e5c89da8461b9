import {
  applyLineInputs,
  applyOrderEdit,
  buildCustomer,
  buildOrder,
  calculateStockChanges,
  findStockShortages,
  listPhones,
  mergeDefined,
  normalizePhone,
  normalizeSingleLine,
  normalizeText,
  priceBasket,
  type buildCreateOrderMutation,
  type Customer,
  type LineChange,
  type Menu,
  type Order,
  type OrderEditOptions,
  type StockShortage,
  type Store,
  type UpdateOrderRequest,
} from '@chanjang/core';

import { calculateManualDiscount, NO_DISCOUNT } from './discountInput';
import { convertOrderToInput, diffInputs, type OrderInput } from './orderInput';

/** Generated once for a form, so that saving again cannot create a second order or customer. */
export type OrderFormIds = { orderId: string; temporaryNumber: string; newCustomerId: string };

export type OrderFormContext = {
  menu: Menu;
  /** The current state of the order that is being edited. */
  order?: Order;
  store: Pick<Store, 'id' | 'regions' | 'defaultDeliveryFee' | 'freeDeliveryThreshold'>;
  userId: string;
  ids: OrderFormIds;
  customers: Customer[];
  findCustomer: (customerId: string | null) => Customer | undefined;
};

export type OrderFormValues = Required<Omit<OrderInput, 'deliveryFee'>> & Pick<OrderInput, 'deliveryFee'>;

type ResolvedInput = {
  values: OrderFormValues;
  customer: Customer | null;
  /** True when saving creates `customer`. */
  isNewCustomer: boolean;
};

export type ResolvedOrderForm = OrderFormContext &
  ResolvedInput & {
    /** The order as it will be saved. */
    preview: Order;
    shortages: StockShortage[];
  };

export function findCustomerByPhone(customers: Customer[], phoneText: string): Customer | undefined {
  const phone = normalizePhone(phoneText);
  return customers.find((customer) => listPhones(customer).includes(phone));
}

function resolveCustomerChoice({ customer: choice }: OrderInput, context: OrderFormContext): Customer | null {
  const { order, store, ids, customers, findCustomer } = context;
  if (choice?.kind === 'new') {
    const request = {
      id: ids.newCustomerId,
      name: normalizeSingleLine(choice.name),
      phone: normalizePhone(choice.phone) || null,
    };
    // newCustomerId exists when an earlier save created the customer and then had its order rejected.
    return (
      findCustomer(ids.newCustomerId) ?? findCustomerByPhone(customers, choice.phone) ?? buildCustomer(request, store)
    );
  }
  if (choice?.kind !== 'existing') return null;

  const customer = findCustomer(choice.id);
  if (choice.id !== order?.customerId) return customer?.status === 'active' ? customer : null;
  // A link order can reach the device before its customer does.
  return (
    customer ?? buildCustomer({ id: choice.id, name: order.customerName ?? '', phone: order.customerPhone }, store)
  );
}

/** Returns the fields that `input` has for each line, in menu order, without items that are not on `menu`. */
function toLineChanges(input: OrderInput, menu: Menu): LineChange[] {
  const { quantities, lineOptions = {} } = input;
  return menu.items
    .filter(({ id }) => id in quantities || id in lineOptions)
    .map(({ id }) => {
      const qty = quantities[id];
      const { freeQty, customUnitPrice, note } = lineOptions[id] ?? {};
      // The quantity can be lowered after the free units were entered.
      return { menuItemId: id, qty, freeQty: freeQty && Math.min(freeQty, qty ?? Infinity), customUnitPrice, note };
    });
}

function toManualDiscount({ values, menu, order, ids }: OrderFormContext & ResolvedInput): number {
  const { id, lines, bundles } = order ?? { id: ids.orderId, lines: [], bundles: menu.bundles };
  const basket = { lines: applyLineInputs({ id, lines }, toLineChanges(values, menu), menu.items), bundles };
  return calculateManualDiscount(values.discount, priceBasket(basket).netSubtotal);
}

function resolveInput(input: OrderInput, context: OrderFormContext): ResolvedInput {
  const { ids } = context;
  const customer = resolveCustomerChoice(input, context);
  const isCreated = context.findCustomer(ids.newCustomerId) !== undefined;
  const defaults: OrderFormValues = {
    source: 'phone',
    customer: { kind: 'none' },
    quantities: {},
    lineOptions: {},
    discount: NO_DISCOUNT,
    fulfilment: 'pickup',
    address: customer?.address ?? '',
    requestedTime: null,
    memo: '',
    rawMessage: '',
    payerName: '',
    cashReceiptNumber: '',
  };
  const values = mergeDefined(defaults, input);
  return {
    values: isCreated && customer ? { ...values, customer: { kind: 'existing', id: customer.id } } : values,
    customer,
    isNewCustomer: customer?.id === ids.newCustomerId && !isCreated,
  };
}

function toRequestText(text: string | undefined): string | null | undefined {
  return text === undefined ? undefined : normalizeText(text) || null;
}

function toFeeFields({ deliveryFee }: OrderInput): Pick<UpdateOrderRequest, 'deliveryFee' | 'isDeliveryFeeManual'> {
  return deliveryFee === undefined ? {} : { deliveryFee: deliveryFee || 0, isDeliveryFeeManual: true };
}

function toDetailFields(
  input: OrderInput,
): Pick<UpdateOrderRequest, 'requestedTime' | 'memo' | 'rawMessage' | 'payerName' | 'cashReceiptNumber'> {
  const { requestedTime, memo, rawMessage, payerName, cashReceiptNumber } = input;
  return {
    requestedTime,
    memo: toRequestText(memo),
    rawMessage: toRequestText(rawMessage),
    payerName: toRequestText(payerName),
    cashReceiptNumber: toRequestText(cashReceiptNumber && normalizePhone(cashReceiptNumber)),
  };
}

export function toCreateOptions(
  form: OrderFormContext & ResolvedInput,
  now: string,
): Parameters<typeof buildCreateOrderMutation>[0] {
  const { values, customer, menu, store, ids, userId } = form;
  const request = {
    id: ids.orderId,
    temporaryNumber: ids.temporaryNumber,
    source: values.source,
    lines: toLineChanges(values, menu).flatMap(({ qty, ...line }) => (qty ? { ...line, qty } : [])),
    manualDiscount: toManualDiscount(form),
    fulfilment: values.fulfilment,
    address: values.fulfilment === 'delivery' ? toRequestText(values.address) : null,
    ...toFeeFields(values),
    ...toDetailFields(values),
  };
  return { request, menu, customer, store, authorship: { by: userId, at: now } };
}

/** The request lists only the fields that differ from `order`, and with another customer the displayed address. */
export function toEditOptions(order: Order, form: OrderFormContext & ResolvedInput, now: string): OrderEditOptions {
  const { values, customer, menu, store } = form;
  const changes = diffInputs(values, convertOrderToInput(order));
  const lines = toLineChanges(changes, menu);
  const isDelivery = values.fulfilment === 'delivery';
  const request: UpdateOrderRequest = {
    source: order.source === 'link' ? undefined : changes.source,
    customerId: changes.customer && (customer?.id ?? null),
    lines: lines.length > 0 ? lines : undefined,
    manualDiscount: changes.discount && toManualDiscount(form),
    fulfilment: changes.fulfilment,
    address: isDelivery ? toRequestText(changes.customer ? values.address : changes.address) : undefined,
    ...(isDelivery && toFeeFields(changes)),
    ...toDetailFields(changes),
  };
  return { request, menuItems: menu.items, customer, store, editedAt: now };
}

/** Fills in the defaults of `input` and computes everything that the form displays. */
export function resolveOrderForm(input: OrderInput, context: OrderFormContext, now: string): ResolvedOrderForm {
  const { menu, order } = context;
  const form = { ...context, ...resolveInput(input, context) };
  const preview = order
    ? applyOrderEdit(order, toEditOptions(order, form, now))
    : buildOrder(toCreateOptions(form, now));
  const stockChanges = calculateStockChanges([{ before: order ?? null, after: preview }]);
  return { ...form, preview, shortages: findStockShortages(menu.items, stockChanges) };
}
