import { calculateSubtotal, getUnitPrice } from '../order/pricing';
import { calculateDeliveryFee, type DeliveryFeePolicy } from '../store/deliveryFee';
import { normalizeUnicode } from '../validation/normalizeText';
import type { LinkItem } from './schemas';

type PriceList = DeliveryFeePolicy & { items: Pick<LinkItem, 'id' | 'price' | 'salePrice'>[] };

export type Quote = { totalQty: number; subtotal: number; deliveryFee: number; total: number };

/** Blank text is 0. Full-width digits and the counter 개 are accepted. Returns NaN for any other text. */
export function parseTypedQty(text: string): number {
  const match = /^(?:(\d+)\s*개?)?$/.exec(normalizeUnicode(text, 'NFKC').trim());
  return match ? Number(match[1] ?? 0) : NaN;
}

/** Returns the amounts that the order page displays. typedQtys is keyed by item id; an invalid one counts as 0. */
export function calculateQuote(priceList: PriceList, typedQtys: Record<string, string>, isDelivery: boolean): Quote {
  const lines = priceList.items.map((item) => ({
    unitPrice: getUnitPrice(item),
    qty: parseTypedQty(typedQtys[item.id] ?? '') || 0,
  }));
  const totalQty = lines.reduce((sum, line) => sum + line.qty, 0);
  const subtotal = calculateSubtotal(lines);
  const deliveryFee = isDelivery && totalQty > 0 ? calculateDeliveryFee(priceList, subtotal) : 0;
  return { totalQty, subtotal, deliveryFee, total: subtotal + deliveryFee };
}
