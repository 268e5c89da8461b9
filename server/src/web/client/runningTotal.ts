import { calculateQuote, formatWon, type Locale, type Quote } from '@chanjang/core';
import { BILL_ROWS, formatBillAmounts } from '../orderForm/billAmounts';
import { formatBundleStatus } from '../orderForm/bundleStatus';
import type { DisplayedMenu } from '../orderForm/displayedMenu';
import { readTypedQtys } from '../orderForm/fieldNames';
import { requireElement, setText } from './dom';

function getDeliveryHint(menu: DisplayedMenu, { netSubtotal, deliveryFee }: Quote): string {
  const { locale, minDeliverySubtotal, freeDeliveryThreshold } = menu;
  if (netSubtotal < minDeliverySubtotal) {
    const amount = formatWon(minDeliverySubtotal - netSubtotal, locale);
    return { en: `Add ${amount} to order delivery`, ko: `${amount} 더 담으면 배달할 수 있어요` }[locale];
  }
  if (deliveryFee === 0) return { en: 'Delivery is free', ko: '배달비 무료' }[locale];

  const fee = formatWon(deliveryFee, locale);
  if (freeDeliveryThreshold === null) return { en: `Includes ${fee} for delivery`, ko: `배달비 ${fee} 포함` }[locale];
  const amount = formatWon(freeDeliveryThreshold - netSubtotal, locale);
  return { en: `Add ${amount} for free delivery`, ko: `배달비 ${fee} 포함 · ${amount} 더 담으면 무료` }[locale];
}

/** Remembered details are far down the page, so the submit bar repeats them. */
function describeRecipient(formData: FormData): string {
  const fulfilment = formData.get('fulfilment');
  const fulfilmentLabel = document.getElementById(`${fulfilment}-label`)?.textContent;
  const address = fulfilment === 'delivery' && formData.get('address');
  return [formData.get('name'), fulfilmentLabel, address].filter(Boolean).join(' · ');
}

function renderBill(quote: Quote, isDelivery: boolean, locale: Locale): void {
  const amounts = formatBillAmounts(quote, isDelivery, locale);
  for (const name of BILL_ROWS) {
    const row = requireElement(`[data-bill-row="${name}"]`);
    row.hidden = amounts[name] === null;
    setText(row.querySelector('dd'), amounts[name] ?? '');
  }
}

export function renderRunningTotal(form: HTMLFormElement, menu: DisplayedMenu): void {
  const formData = new FormData(form);
  const isDelivery = formData.get('fulfilment') === 'delivery';
  const quote = calculateQuote(menu, readTypedQtys([...formData]), isDelivery);
  const hasItems = quote.totalQty > 0;

  const textsById = {
    total: formatWon(quote.total, menu.locale),
    'total-qty': hasItems ? String(quote.totalQty) : '',
    recipient: hasItems && formData.get('name') ? describeRecipient(formData) : '',
    'bundle-status': formatBundleStatus(menu, quote, menu.locale),
    'delivery-hint': hasItems && isDelivery && menu.isDeliveryEnabled ? getDeliveryHint(menu, quote) : '',
  };
  for (const [id, text] of Object.entries(textsById)) setText(document.getElementById(id), text);
  renderBill(quote, isDelivery, menu.locale);
}
