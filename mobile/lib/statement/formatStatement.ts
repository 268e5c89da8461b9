import { formatBusinessDate, formatOrderNumber, formatWon } from '@chanjang/core';

import { i18n } from '@/lib/i18n/i18n';

import {
  formatRowLabel,
  listOrderRows,
  listSellerRows,
  listSummaryRows,
  type OrderRow,
  type StatementDocument,
} from './statementRows';

/** Returns a message for the customer. The amount and the account come first, because chat apps fold a long message. */
export function formatStatement({ statement, range, customerName, store }: StatementDocument): string {
  const { locale } = store;
  const t = i18n.getFixedT(locale, 'statement');

  function formatRow(row: OrderRow): string {
    return `${formatRowLabel(row)}: ${formatWon(row.amount, locale)}`;
  }

  return [
    `[${store.name}] ${t('title')}`,
    `${customerName} · ${range.from} ~ ${range.to}`,
    '',
    ...listSummaryRows(statement, locale).map(formatRow),
    formatRow({ label: t('amountToSend'), amount: statement.amountToSend }),
    ...(statement.refundDue > 0 ? [formatRow({ label: t('refundDue'), amount: statement.refundDue })] : []),
    '',
    ...listSellerRows(store).map(({ label, text }) => `${label}: ${text}`),
    ...statement.orders.flatMap((order) => [
      '',
      formatRow({
        label: `${formatBusinessDate(order.businessDate, locale, range.to)} ${formatOrderNumber(order)}`,
        amount: order.total,
      }),
      ...listOrderRows(order, locale).map((row) => `· ${formatRow(row)}`),
    ]),
  ].join('\n');
}
