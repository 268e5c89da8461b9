import type { Customer } from '../customer/schemas';
import { DomainError } from '../error/domainError';
import { getOrderBusinessDate } from '../menu/schedule';
import type { Menu } from '../menu/schemas';
import type { DeliveryFeePolicy } from '../store/deliveryFee';
import type { Store } from '../store/schemas';
import { LIMITS } from '../validation/limits';
import { isCustomerMismatch } from './customerMismatch';
import { applyLineInputs } from './lines';
import { resolveOrderRegion } from './orderAddress';
import { resolveOrderFee } from './orderFee';
import { getMenuIdFields } from './orderFields';
import { calculatePrepaidApplied, priceOrder } from './pricing';
import type { CreateOrderRequest } from './requests';
import type { Authorship, Order, OrderSource } from './schemas';
import { buildStatusEvent } from './status';

export type OrderCustomer = Pick<
  Customer,
  'id' | 'status' | 'name' | 'aliases' | 'phone' | 'region' | 'address' | 'prepaidBalance'
>;

export type NewOrderRequest = Omit<CreateOrderRequest, 'source'> & {
  id: string;
  source: OrderSource;
  /** The name that a customer typed. Such an order spends a balance only if it passes the identity check. */
  submittedName?: string;
  standingOrderId?: string;
};

export type OrderStore = DeliveryFeePolicy & Pick<Store, 'regions'>;

export type BuildOrderOptions = {
  request: NewOrderRequest;
  menu: Menu;
  customer: OrderCustomer | null;
  store: OrderStore;
  authorship: Authorship;
};

export function getCustomerFields(
  customer: OrderCustomer | null,
): Pick<Order, 'customerId' | 'customerName' | 'customerPhone' | 'customerRegion' | 'isAnonymized'> {
  return {
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? null,
    customerPhone: customer?.phone ?? null,
    customerRegion: customer?.region ?? null,
    isAnonymized: customer?.status === 'anonymized' || customer?.status === 'deleted',
  };
}

/** Computes a new order. The server adds the number; neither stock nor limits are checked here. */
export function buildOrder({ request, menu, customer, store, authorship }: BuildOrderOptions): Order {
  const isDelivery = request.fulfilment === 'delivery';
  const lines = applyLineInputs({ id: request.id, lines: [] }, request.lines, menu.items);
  const bundles = request.bundles ?? menu.bundles;
  const { deliveryFee, isDeliveryFeeManual } = resolveOrderFee(request, { lines, bundles }, store);
  const price = priceOrder({ lines, bundles, deliveryFee, manualDiscount: request.manualDiscount });
  const { submittedName = null } = request;
  const hasCustomerMismatch =
    submittedName !== null && customer !== null && isCustomerMismatch({ ...request, name: submittedName }, customer);
  const availablePrepaid = customer && !hasCustomerMismatch ? customer.prepaidBalance : 0;
  const prepaidApplied = calculatePrepaidApplied(availablePrepaid, price.total, 0);
  const status = request.isCounterSale ? 'completed' : 'new';
  const address = request.address ?? (isDelivery && customer ? customer.address : null);

  return {
    id: request.id,
    storeId: menu.storeId,
    number: null,
    temporaryNumber: request.temporaryNumber ?? null,
    businessDate: getOrderBusinessDate(menu, authorship.at),
    ...getMenuIdFields(menu),
    standingOrderId: request.standingOrderId ?? null,
    ...getCustomerFields(customer),
    submittedName,
    source: request.source,
    fulfilment: request.fulfilment,
    address,
    region: resolveOrderRegion({ fulfilment: request.fulfilment, address }, customer, store.regions),
    requestedTime: request.requestedTime ?? null,
    payerName: request.payerName ?? null,
    cashReceiptNumber: request.cashReceiptNumber ?? null,
    cashReceiptAmount: 0,
    ...price,
    isDeliveryFeeManual,
    bundles,
    prepaidApplied,
    amountDue: price.total - prepaidApplied,
    amountPaid: 0,
    status,
    memo: request.memo ?? null,
    rawMessage: request.rawMessage ?? null,
    hasStockConflict: false,
    stockShortfalls: [],
    hasCustomerMismatch,
    printedHash: null,
    createdBy: authorship.by,
    createdAt: authorship.at,
    updatedAt: authorship.at,
    lines,
    statusEvents: [buildStatusEvent(request.id, null, status, authorship)],
    editEvents: [],
    payments: [],
    corrections: [],
  };
}

/** Checks the limits that depend on the menu, the customer or the stored order as well as on the request. */
export function assertValidOrder(order: Order): void {
  if (order.lines.length === 0) throw new DomainError('lines_required');
  if (order.lines.length > LIMITS.linesPerOrder) throw new DomainError('too_many_lines');
  if (order.total > LIMITS.orderTotal) throw new DomainError('total_too_large');
  if (order.fulfilment === 'delivery' && !order.address && !order.isAnonymized)
    throw new DomainError('address_required');
}
