import type { CreateCustomerRequest, PrepaidEntryRequest, UpdateCustomerRequest } from '../customer/schemas';
import type { CreateSaleRequest, SaveMenuDayRequest, UpdateSaleRequest, WithItemIds } from '../menu/requests';
import type { MenuDay } from '../menu/schemas';
import type { OrderCustomer } from '../order/buildOrder';
import type { MarkPrintedRequest } from '../order/printed';
import type { CreateOrderRequest, OrderStatusRequest, PaymentRequest, UpdateOrderRequest } from '../order/requests';
import type { Order } from '../order/schemas';

export type BalanceChange = { customerId: string; amount: number };

export type OrderReference = Pick<Order, 'id' | 'businessDate' | 'number' | 'temporaryNumber'>;

/**
 * The fields of each mutation type. `body` is sent as it is. The other fields identify the target or record what the
 * device showed, so that each kind of server data can include the mutation without reading any other kind.
 */
type MutationFields = {
  /** body.linkToken is the token that the device displays: that of the existing day, or a generated one. */
  saveMenuDay: { date: string; body: WithItemIds<SaveMenuDayRequest> & { linkToken: string } };
  copyMenuDay: { source: MenuDay; body: { date: string; linkToken: string } };
  createSale: { body: WithItemIds<CreateSaleRequest> & { id: string; linkToken: string } };
  updateSale: { saleId: string; body: WithItemIds<UpdateSaleRequest> };
  setSoldOut: { menuItemId: string; itemName: string; body: { soldOut: boolean } };
  addProduction: { menuItemId: string; itemName: string; body: { delta: number } };
  createOrder: { body: CreateOrderRequest; expectedOrder: Order; balanceChanges: BalanceChange[] };
  updateOrder: {
    order: OrderReference;
    body: UpdateOrderRequest;
    customer: OrderCustomer | null;
    /** By the menuItemId of each of body.lines. */
    itemNames: Record<string, string>;
    expectedAmountDue: number;
    balanceChanges: BalanceChange[];
  };
  changeOrderStatus: { order: OrderReference; body: OrderStatusRequest; balanceChanges: BalanceChange[] };
  recordPayment: { order: OrderReference; body: Required<PaymentRequest> };
  resolveStockConflict: { order: OrderReference; body?: undefined };
  markPrinted: { order: OrderReference; body: MarkPrintedRequest };
  createCustomer: { body: CreateCustomerRequest & { id: string } };
  updateCustomer: { customerId: string; body: UpdateCustomerRequest };
  addPrepaidEntry: { customerId: string; body: PrepaidEntryRequest & { id: string } };
};

export type MutationType = keyof MutationFields;

/** A write as a screen describes it. */
export type MutationInput<Type extends MutationType = MutationType> = {
  [Key in Type]: { type: Key } & MutationFields[Key];
}[Type];

export type MutationMetadata = {
  /** Sent as the Idempotency-Key. */
  id: string;
  /** Increases with each mutation of a device. */
  sequence: number;
  storeId: string;
  userId: string;
  createdAt: string;
};

/** A write in the queue of a device. */
export type Mutation<Type extends MutationType = MutationType> = MutationInput<Type> & MutationMetadata;
