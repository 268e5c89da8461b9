import { formatWon, type Locale, type LocalizedText } from '../locale/locale';
import { priceBasket } from './pricing';
import type { Order, OrderLine } from './schemas';

/** A row of a bill. `amount` is negative. */
type Deduction = { label: string; amount: number };

const DEDUCTION_LABELS = {
  freeAmount: { en: 'Free items', ko: '서비스' },
  bundleSavings: { en: 'Bundle savings', ko: '묶음 할인' },
  manualDiscount: { en: 'Discount', ko: '할인' },
  correctionAmount: { en: 'Corrections', ko: '정정' },
} satisfies Record<string, LocalizedText>;

/** Returns the non-zero rows that lead from the lines and the delivery fee to order.total. */
export function listDeductions(
  order: Pick<Order, 'lines' | 'bundles' | 'manualDiscount' | 'correctionAmount'>,
  locale: Locale,
): Deduction[] {
  const { freeAmount, bundleSavings } = priceBasket(order);
  return [
    { label: DEDUCTION_LABELS.freeAmount[locale], amount: -freeAmount },
    { label: DEDUCTION_LABELS.bundleSavings[locale], amount: -bundleSavings },
    { label: DEDUCTION_LABELS.manualDiscount[locale], amount: -order.manualDiscount },
    { label: DEDUCTION_LABELS.correctionAmount[locale], amount: -order.correctionAmount },
  ].filter(({ amount }) => amount < 0);
}

/** Returns text such as "Mild, 7,500 won each, 1 free", or null for a line without options. */
export function formatLineOptions(
  line: Pick<OrderLine, 'qty' | 'freeQty' | 'customUnitPrice' | 'note'>,
  locale: Locale,
): string | null {
  const { qty, freeQty, customUnitPrice, note } = line;
  const texts = note ? [note] : [];
  // The amount of a single unit already shows its price.
  if (customUnitPrice !== null && qty > 1) {
    const price = formatWon(customUnitPrice, locale);
    texts.push({ en: `${price} each`, ko: `개당 ${price}` }[locale]);
  }
  if (freeQty > 0) texts.push({ en: `${freeQty} free`, ko: `서비스 ${freeQty}개 포함` }[locale]);
  return texts.length > 0 ? texts.join(', ') : null;
}
