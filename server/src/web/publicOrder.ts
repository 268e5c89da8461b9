import {
  calculatePaymentBalance,
  countCustomerChanges,
  getSubmittedText,
  linkOrderReceiptSchema,
  orderSchema,
  type Order,
  type PaymentBalance,
} from '@chanjang/core';
import type { z } from 'zod';

const publicFieldsSchema = orderSchema
  .pick({
    id: true,
    status: true,
    businessDate: true,
    fulfilment: true,
    requestedTime: true,
    lines: true,
    bundles: true,
    manualDiscount: true,
    correctionAmount: true,
    amountPaid: true,
  })
  .extend(linkOrderReceiptSchema.omit({ lines: true, confirmationPath: true }).shape);

/** Until the store confirms the order, this is the same for known and unknown phone numbers. */
export type PublicOrder = z.infer<typeof publicFieldsSchema> &
  PaymentBalance &
  Pick<Order, 'prepaidApplied' | 'memo' | 'payerName'> & { maskedName: string | null; isChanged: boolean };

/** Returns "김*지" for "김민지" or "김민지(중동)", "김*" for "김민", and null for a name without letters or digits. */
function maskName(name: string): string | null {
  const characters = name.replace(/\(.*?\)/g, '').match(/[\p{L}\p{N}]/gu);
  if (!characters) return null;
  return `${characters[0]}*${characters.length > 2 ? characters.at(-1) : ''}`;
}

export function toPublicOrder(order: Order): PublicOrder {
  const isConfirmed = order.status !== 'new' && order.status !== 'cancelled';
  const prepaidApplied = isConfirmed ? order.prepaidApplied : 0;
  return {
    ...publicFieldsSchema.parse(order),
    ...calculatePaymentBalance({ ...order, amountDue: order.total - prepaidApplied }),
    prepaidApplied,
    memo: getSubmittedText(order, 'memo'),
    payerName: getSubmittedText(order, 'payerName'),
    maskedName: order.submittedName && maskName(order.submittedName),
    isChanged: countCustomerChanges(order) > 0,
  };
}
