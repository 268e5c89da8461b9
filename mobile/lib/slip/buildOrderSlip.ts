import {
  calculateLineAmount,
  calculatePaymentBalance,
  formatBusinessDate,
  formatLineOptions,
  formatNumber,
  formatOrderNumber,
  formatPhone,
  formatTimeOfDay,
  formatWon,
  getOrderCustomerName,
  isOrderPrinted,
  listDeductions,
  type Locale,
  type Order,
  type Store,
} from '@chanjang/core';

import { resources } from '../../locales';
import type { Slip, SlipBlock } from './types';

type SlipStore = Pick<Store, 'name' | 'locale' | 'bankAccount'>;

function getReprintOrCancelLabel(order: Order, locale: Locale): string | null {
  const { mark } = resources[locale].slip;
  if (order.status === 'cancelled') return mark.cancelled;
  if (order.printedHash === null) return null;
  return isOrderPrinted(order) ? mark.reprint : mark.changed;
}

function buildHeader(order: Order, { name, locale }: SlipStore): SlipBlock[] {
  const { fulfilment } = resources[locale].common;
  const mark = getReprintOrCancelLabel(order, locale);
  const blocks: SlipBlock[] = [
    { type: 'text', text: name, style: 'bold', isCentered: true },
    { type: 'text', text: formatBusinessDate(order.businessDate, locale), isCentered: true },
  ];
  if (mark) blocks.push({ type: 'text', text: `** ${mark} **`, style: 'bold', isCentered: true });
  blocks.push({ type: 'row', label: formatOrderNumber(order), value: fulfilment[order.fulfilment], style: 'large' });
  if (order.requestedTime !== null) {
    blocks.push({ type: 'row', label: '', value: formatTimeOfDay(order.requestedTime, locale), style: 'large' });
  }
  return blocks;
}

function buildCustomer(order: Order): SlipBlock[] {
  const name = getOrderCustomerName(order);
  const blocks: SlipBlock[] = [];
  if (name) blocks.push({ type: 'row', label: name, value: formatPhone(order.customerPhone ?? ''), style: 'bold' });
  if (order.fulfilment === 'delivery' && order.address) blocks.push({ type: 'text', text: order.address });
  return blocks;
}

function buildItems({ lines }: Order, locale: Locale): SlipBlock[] {
  const amountLength = formatNumber(Math.max(...lines.map(calculateLineAmount))).length;
  const blocks: SlipBlock[] = [];
  for (const line of lines) {
    const amount = formatNumber(calculateLineAmount(line)).padStart(amountLength);
    blocks.push({ type: 'row', label: line.nameSnapshot, value: `x${line.qty}  ${amount}` });
    const options = formatLineOptions(line, locale);
    if (options !== null) blocks.push({ type: 'text', text: `> ${options}`, style: 'bold' });
  }
  return blocks;
}

function buildBill(order: Order, locale: Locale): SlipBlock[] {
  const { common, slip } = resources[locale];
  const buildRowUnlessZero = (label: string, amount: number): SlipBlock[] =>
    amount === 0 ? [] : [{ type: 'row', label, value: formatNumber(amount) }];

  return [
    ...buildRowUnlessZero(common.amount.deliveryFee, order.deliveryFee),
    ...listDeductions(order, locale).flatMap(({ label, amount }) => buildRowUnlessZero(label, amount)),
    { type: 'row', label: common.amount.total, value: formatNumber(order.total), style: 'bold' },
    ...buildRowUnlessZero(common.amount.prepaid, -order.prepaidApplied),
    ...buildRowUnlessZero(slip.amountPaid, -order.amountPaid),
  ];
}

function buildBalance(order: Order, { locale, bankAccount }: SlipStore): SlipBlock[] {
  const { amount, paymentStatus } = resources[locale].common;
  const { amountOutstanding, refundDue } = calculatePaymentBalance(order);
  const blocks: SlipBlock[] = [];

  if (amountOutstanding > 0) {
    blocks.push({ type: 'row', label: amount.due, value: formatWon(amountOutstanding, locale), style: 'bold' });
    if (bankAccount) blocks.push({ type: 'text', text: bankAccount });
  } else if (refundDue > 0) {
    blocks.push({ type: 'row', label: paymentStatus.refundDue, value: formatWon(refundDue, locale), style: 'bold' });
  } else if (order.status !== 'cancelled') {
    blocks.push({ type: 'row', label: '', value: paymentStatus.paid, style: 'bold' });
  }
  return blocks;
}

function buildMemo({ memo }: Order, locale: Locale): SlipBlock[] {
  if (!memo) return [];
  return [{ type: 'rule' }, { type: 'text', text: `${resources[locale].slip.memo}: ${memo}`, style: 'bold' }];
}

export function buildOrderSlip(order: Order, store: SlipStore): Slip {
  return [
    ...buildHeader(order, store),
    ...buildCustomer(order),
    { type: 'rule' },
    ...buildItems(order, store.locale),
    { type: 'rule' },
    ...buildBill(order, store.locale),
    ...buildBalance(order, store),
    ...buildMemo(order, store.locale),
  ];
}
