import {
  appendLineNote,
  calculateLineAmount,
  formatItemQty,
  formatPhone,
  getLineUnitPrice,
  listDeductions,
  type DateRange,
  type Locale,
  type Order,
  type Statement,
  type Store,
} from '@chanjang/core';

import { i18n } from '@/lib/i18n/i18n';

/** What the customer receives. Its language is store.locale. */
export type StatementDocument = { statement: Statement; range: DateRange; customerName: string; store: Store };

type AmountRow = { label: string; amount: number };

/** Only the row of an order line has `qty` and `unitPrice`. */
export type OrderRow = AmountRow & { qty?: number; unitPrice?: number };

export function formatRowLabel({ label, qty }: OrderRow): string {
  return qty === undefined ? label : formatItemQty(label, qty);
}

/** Returns rows that add up to order.total. */
export function listOrderRows(order: Order, locale: Locale): OrderRow[] {
  const t = i18n.getFixedT(locale, 'common');
  return [
    ...order.lines.map((line) => ({
      label: appendLineNote(line.nameSnapshot, line.note),
      qty: line.qty,
      unitPrice: getLineUnitPrice(line),
      amount: calculateLineAmount(line),
    })),
    ...(order.deliveryFee > 0 ? [{ label: t('amount.deliveryFee'), amount: order.deliveryFee }] : []),
    ...listDeductions(order, locale),
  ];
}

/** Returns rows that add up to statement.amountToSend. */
export function listSummaryRows(statement: Statement, locale: Locale): AmountRow[] {
  const t = i18n.getFixedT(locale, 'statement');
  const optionalRows = [
    { label: t('prepaidApplied'), amount: -statement.prepaidApplied },
    { label: t('amountCollected'), amount: -statement.amountCollected },
    { label: t('earlierOutstanding'), amount: statement.earlierOutstanding },
  ];
  return [
    { label: t('total', { count: statement.orders.length }), amount: statement.total },
    ...optionalRows.filter(({ amount }) => amount !== 0),
  ];
}

/** Returns the details that the store has entered. */
export function listSellerRows({
  name,
  phone,
  bankAccount,
  businessInfo,
  locale,
}: Store): { label: string; text: string }[] {
  const t = i18n.getFixedT(locale, 'statement', 'seller');
  return [
    { label: t('bankAccount'), text: bankAccount },
    { label: t('name'), text: name },
    { label: t('representativeName'), text: businessInfo?.representativeName },
    { label: t('registrationNumber'), text: businessInfo?.registrationNumber },
    { label: t('address'), text: businessInfo?.address },
    { label: t('phone'), text: phone && formatPhone(phone) },
    { label: t('email'), text: businessInfo?.email },
  ].flatMap(({ label, text }) => (text ? { label, text } : []));
}
