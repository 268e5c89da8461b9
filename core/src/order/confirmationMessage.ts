import { formatBusinessDate } from '../date/formatDate';
import { formatWon } from '../locale/locale';
import type { Store } from '../store/schemas';
import { formatLineOptions, listDeductions } from './bill';
import { formatFulfilment } from './formatFulfilment';
import { formatItemQty } from './lines';
import { formatOrderNumber, getOrderCustomerName } from './orderFields';
import { calculatePaymentBalance } from './payment';
import { calculateLineAmount } from './pricing';
import type { Order, OrderLine } from './schemas';

const TEXTS = {
  en: {
    formatGreeting: (name: string | null) =>
      name ? `Thank you for your order, ${name}.` : 'Thank you for your order.',
    deliveryFee: 'Delivery fee',
    total: 'Total',
    prepaid: 'From prepaid balance',
    paid: 'Paid',
    outstanding: 'To pay',
    refundDue: 'We will refund',
    bankAccount: 'Bank account',
  },
  ko: {
    formatGreeting: (name: string | null) => `${name?.replace(/\s*님$/, '') ?? '고객'}님, 주문 감사합니다.`,
    deliveryFee: '배달비',
    total: '합계',
    prepaid: '선불금 사용',
    paid: '결제하신 금액',
    outstanding: '결제하실 금액',
    refundDue: '돌려드릴 금액',
    bankAccount: '입금 계좌',
  },
};

/** Returns the plain text that staff paste into the customer's chat, in store.locale. */
export function formatConfirmationMessage(order: Order, store: Pick<Store, 'name' | 'locale' | 'bankAccount'>): string {
  const { locale, bankAccount } = store;
  const texts = TEXTS[locale];
  const { amountOutstanding, refundDue } = calculatePaymentBalance(order);

  function formatAmountLine(label: string, amount: number): string {
    return `${label}: ${formatWon(amount, locale)}`;
  }

  function formatOrderLine(line: OrderLine): string {
    const text = formatAmountLine(formatItemQty(line.nameSnapshot, line.qty), calculateLineAmount(line));
    const options = formatLineOptions(line, locale);
    return options === null ? text : `${text} (${options})`;
  }

  const lines = [
    `[${store.name}] ${texts.formatGreeting(getOrderCustomerName(order))}`,
    `${formatOrderNumber(order)} · ${formatBusinessDate(order.businessDate, locale)} · ${formatFulfilment(order, locale)}`,
    order.fulfilment === 'delivery' ? order.address : null,
    '',
    ...order.lines.map(formatOrderLine),
    order.deliveryFee > 0 ? formatAmountLine(texts.deliveryFee, order.deliveryFee) : null,
    ...listDeductions(order, locale).map(({ label, amount }) => formatAmountLine(label, amount)),
    '',
    formatAmountLine(texts.total, order.total),
    order.prepaidApplied > 0 ? formatAmountLine(texts.prepaid, order.prepaidApplied) : null,
    order.amountPaid > 0 ? formatAmountLine(texts.paid, order.amountPaid) : null,
    refundDue > 0 ? formatAmountLine(texts.refundDue, refundDue) : null,
    refundDue > 0 || amountOutstanding === order.total ? null : formatAmountLine(texts.outstanding, amountOutstanding),
    amountOutstanding > 0 && bankAccount ? `${texts.bankAccount}: ${bankAccount}` : null,
  ];
  return lines.filter((line) => line !== null).join('\n');
}
