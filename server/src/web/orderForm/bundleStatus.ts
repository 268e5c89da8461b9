import { formatBundleHint, formatWon, priceBasket, type Locale, type Quote } from '@chanjang/core';
import type { DisplayedMenu } from './displayedMenu';

/** Returns what the bundles save and whether one more item completes one. Both the server and the script render it. */
export function formatBundleStatus(
  { items, bundles }: Pick<DisplayedMenu, 'items' | 'bundles'>,
  { lines }: Quote,
  locale: Locale,
): string {
  const { bundleSavings } = priceBasket({ lines, bundles });
  const savings = formatWon(bundleSavings, locale);
  const savingsText = bundleSavings > 0 && { en: `You save ${savings}`, ko: `묶음 할인 ${savings}` }[locale];
  const availableItems = items.filter((item) => !item.soldOut);
  return [savingsText, formatBundleHint({ lines, bundles }, availableItems, locale)].filter(Boolean).join(' · ');
}
