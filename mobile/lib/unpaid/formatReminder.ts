import {
  calculatePaymentBalance,
  formatBusinessDate,
  formatOrderNumber,
  formatWon,
  summarizeOrders,
  toBusinessDate,
  type Order,
  type Store,
} from '@chanjang/core';

import { getCurrentTime } from '@/lib/clock/serverClock';
import { i18n } from '@/lib/i18n/i18n';

/** Returns a message for the customer, in the store's language. */
export function formatReminder(customerName: string, orders: Order[], { name, bankAccount, locale }: Store): string {
  const t = i18n.getFixedT(locale, 'unpaid', 'reminder');
  const today = toBusinessDate(getCurrentTime());
  const orderLines = orders.map((order) => {
    const amount = formatWon(calculatePaymentBalance(order).amountOutstanding, locale);
    return `· ${formatBusinessDate(order.businessDate, locale, today)} ${formatOrderNumber(order)}: ${amount}`;
  });
  return [
    t('greeting', { name: customerName, storeName: name }),
    t('request'),
    '',
    ...orderLines,
    t('total', { amount: formatWon(summarizeOrders(orders).amountOutstanding, locale) }),
    ...(bankAccount ? [t('bankAccount', { bankAccount })] : []),
    '',
    t('closing'),
  ].join('\n');
}
