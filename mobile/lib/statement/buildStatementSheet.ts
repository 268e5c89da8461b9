import { calculatePaymentBalance, formatOrderNumber, type Locale, type Order } from '@chanjang/core';

import type { SpreadsheetCell, SpreadsheetSheet } from '@/lib/export/buildSpreadsheet';
import { i18n } from '@/lib/i18n/i18n';

import { listOrderRows, listSellerRows, listSummaryRows, type StatementDocument } from './statementRows';

const COLUMNS = ['date', 'number', 'item', 'qty', 'unitPrice', 'amount', 'total', 'outstanding'] as const;

/** Only the first row has the order's total and outstanding amount, so that each column can be summed. */
function buildOrderRows(order: Order, locale: Locale): SpreadsheetCell[][] {
  return listOrderRows(order, locale).map(({ label, qty = null, unitPrice = null, amount }, index) => [
    order.businessDate,
    formatOrderNumber(order),
    label,
    qty,
    unitPrice,
    amount,
    ...(index === 0 ? [order.total, calculatePaymentBalance(order).amountOutstanding] : []),
  ]);
}

export function buildStatementSheet({ statement, range, customerName, store }: StatementDocument): SpreadsheetSheet {
  const { locale } = store;
  const t = i18n.getFixedT(locale, 'statement');

  return {
    name: t('title'),
    rows: [
      [t('title'), `${range.from} ~ ${range.to}`],
      [t('customer'), customerName],
      [],
      ...listSummaryRows(statement, locale).map(({ label, amount }) => [label, amount]),
      [t('amountToSend'), statement.amountToSend],
      ...(statement.refundDue > 0 ? [[t('refundDue'), statement.refundDue]] : []),
      [],
      ...listSellerRows(store).map(({ label, text }) => [label, text]),
      [],
      COLUMNS.map((column) => t(`column.${column}`)),
      ...statement.orders.flatMap((order) => buildOrderRows(order, locale)),
    ],
  };
}
