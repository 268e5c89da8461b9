import type { FieldEdit } from '../edit/fieldEdits';
import { calculatePaymentBalance, type PaymentBalance } from '../order/payment';
import type { Order, OrderStatus, StockShortfall } from '../order/schemas';
import type { EntityReader } from './entities';
import type { OrderReference } from './orderRules';

type AmountDifference = { expectedAmount: number; actualAmount: number };

type OrderDifferences = {
  /** Release 1.0.0 stored no shortfalls. */
  stock: { shortfalls?: StockShortfall[] };
  amountDue: AmountDifference;
  total: AmountDifference;
  /** The refund that a correction recorded. */
  refund: AmountDifference;
  /** With the writes of another device, `amount` too much has been paid. */
  overpayment: { amount: number };
  /** With the writes of another device, a refund has left `amount` outstanding. */
  excessRefund: { amount: number };
  /** Each `from` is a value that the device replaced without having displayed it. */
  overwrite: { edits: FieldEdit[] };
  /** The device completed or cancelled the order while it displayed each `from`, and the server had `to`. */
  finalStatus: { status: OrderStatus; edits: FieldEdit[]; balance: PaymentBalance };
  /** The server stored the order without these values, because its customer had been removed. */
  customerRemoved: Partial<Record<'name' | 'phone' | 'address' | 'memo', string | null>>;
  /** The server no longer has the order, as after a restored backup. */
  missingOrder: { missingOrder: Order };
};

type CustomerDifferences = {
  customerOverwrite: { edits: FieldEdit[] };
  /** The phone number of a new customer belonged to existingName, whose record received the new details. */
  customerMerged: { existingName: string };
  removedCustomerTopUp: { amount: number };
};

type ToUnion<FieldsByKind> = { [Kind in keyof FieldsByKind]: { kind: Kind } & FieldsByKind[Kind] }[keyof FieldsByKind];

export type OrderDifference = ToUnion<OrderDifferences>;

type ConflictFields = {
  /** A later conflict with the same id replaces an earlier one. */
  id: string;
  /** The sequence of the mutation that had the conflict. */
  sequence?: number;
  customerName: string | null;
};

export type OrderConflict = ConflictFields & OrderDifference & { order: OrderReference };
export type CustomerConflict = ConflictFields & ToUnion<CustomerDifferences> & { customerId: string };

/** A difference between an entity as the device displayed it and as the server stored it. Devices store conflicts. */
export type Conflict = OrderConflict | CustomerConflict;

/** Whether the cause of `conflict` is gone, or the personal data that it holds has been removed from the store. */
export function hasConflictEnded(conflict: Conflict, entities: EntityReader, lastAppliedSequence: number): boolean {
  // Until then, `entities` may lack the other device's write that caused the conflict.
  if ((conflict.sequence ?? 0) > lastAppliedSequence) return false;

  switch (conflict.kind) {
    case 'stock':
      return entities.findOrder(conflict.order.id)?.hasStockConflict === false;
    case 'overpayment':
    case 'excessRefund': {
      const order = entities.findOrder(conflict.order.id);
      const field = conflict.kind === 'overpayment' ? 'refundDue' : 'amountOutstanding';
      return order !== undefined && calculatePaymentBalance(order)[field] === 0;
    }
    case 'overwrite':
      return entities.findOrder(conflict.order.id)?.isAnonymized === true;
    case 'customerOverwrite': {
      const status = entities.findCustomer(conflict.customerId)?.status;
      return status === 'deleted' || status === 'anonymized';
    }
    default:
      return false;
  }
}
