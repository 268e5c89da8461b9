import { calculateQuote, formatWon, type Quote } from '@chanjang/core';
import { formatBundleStatus } from '../orderForm/bundleStatus';
import type { DisplayedMenu } from '../orderForm/displayedMenu';
import { readTypedQtys } from '../orderForm/fieldNames';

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

function setText(elementId: string, text: string): void {
  const element = document.getElementById(elementId);
  // Rewriting the same total would make a screen reader announce it on every keystroke.
  if (element && element.textContent !== text) element.textContent = text;
}

export function renderRunningTotal(form: HTMLFormElement, menu: DisplayedMenu): void {
  const formData = new FormData(form);
  const isDelivery = formData.get('fulfilment') === 'delivery';
  const quote = calculateQuote(menu, readTypedQtys([...formData]), isDelivery);
  const hasItems = quote.totalQty > 0;

  setText('subtotal', formatWon(quote.netSubtotal, menu.locale));
  setText('delivery-fee', formatWon(quote.deliveryFee, menu.locale));
  setText('total', formatWon(quote.total, menu.locale));
  setText('total-qty', hasItems ? String(quote.totalQty) : '');
  setText('recipient', hasItems && formData.get('name') ? describeRecipient(formData) : '');
  setText('bundle-status', formatBundleStatus(menu, quote, menu.locale));
  setText('delivery-hint', hasItems && isDelivery && menu.isDeliveryEnabled ? getDeliveryHint(menu, quote) : '');
}
