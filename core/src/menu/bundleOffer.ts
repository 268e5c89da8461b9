import { formatWon, type Locale } from '../locale/locale';
import { calculateBundleSavings, getUnitPrice, listBundleUnits, type Basket } from '../order/pricing';
import type { Bundle, MenuItem } from './schemas';

type PricedItem = Pick<MenuItem, 'id' | 'price' | 'salePrice'>;

/** Returns text such as "3 for 10,000 won". */
export function formatBundle({ qty, price }: Pick<Bundle, 'qty' | 'price'>, locale: Locale): string {
  const amount = formatWon(price, locale);
  return { en: `${qty} for ${amount}`, ko: `${qty}개 ${amount}` }[locale];
}

/** Returns the names of the items of `bundle`, in menu order. */
export function formatBundleItems(bundle: Bundle, items: Pick<MenuItem, 'id' | 'name'>[]): string {
  return items
    .filter(({ id }) => bundle.menuItemIds.includes(id))
    .map(({ name }) => name)
    .join(', ');
}

/** Returns text such as "Any 3 for 10,000 won: Spinach, Anchovies". */
export function formatBundleOffer(bundle: Bundle, items: Pick<MenuItem, 'id' | 'name'>[], locale: Locale): string {
  const prefix = { en: 'Any', ko: '골라 담아' }[locale];
  return `${prefix} ${formatBundle(bundle, locale)}: ${formatBundleItems(bundle, items)}`;
}

/** True when one more of availableItems would fill a group of `bundle` and save money. */
function isOneUnitShort(bundle: Bundle, { lines }: Basket, availableItems: PricedItem[]): boolean {
  const unitCount = listBundleUnits(lines, bundle).reduce((count, { qty }) => count + qty, 0);
  if ((unitCount + 1) % bundle.qty !== 0) return false;
  const [highestPricedLine] = availableItems
    .filter(({ id }) => bundle.menuItemIds.includes(id))
    .map((item) => ({ menuItemId: item.id, unitPrice: getUnitPrice(item), qty: 1 }))
    .sort((first, second) => second.unitPrice - first.unitPrice);
  if (!highestPricedLine) return false;
  return calculateBundleSavings([...lines, highestPricedLine], bundle) > calculateBundleSavings(lines, bundle);
}

/** Returns null unless one more unit completes a bundle of `basket`. */
export function formatBundleHint(basket: Basket, availableItems: PricedItem[], locale: Locale): string | null {
  const bundle = basket.bundles.find((candidate) => isOneUnitShort(candidate, basket, availableItems));
  if (!bundle) return null;
  const offer = formatBundle(bundle, locale);
  return { en: `Add 1 more to get ${offer}`, ko: `1개 더 담으면 ${offer}이에요` }[locale];
}
