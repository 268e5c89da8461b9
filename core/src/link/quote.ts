import type { Bundle } from '../menu/schemas';
import { getUnitPrice, priceBasket, priceOrder, type OrderPrice, type PricedLine } from '../order/pricing';
import { calculateDeliveryFee, type DeliveryFeePolicy } from '../store/deliveryFee';
import { LIMITS } from '../validation/limits';
import { normalizeUnicode } from '../validation/normalizeText';
import type { LinkItem } from './schemas';

type PriceList = DeliveryFeePolicy & { items: Pick<LinkItem, 'id' | 'price' | 'salePrice'>[]; bundles: Bundle[] };

export type Quote = OrderPrice & { lines: PricedLine[]; totalQty: number; netSubtotal: number };

/** Blank text is 0. Full-width digits and the counter 개 are accepted. Returns NaN for any other text. */
export function parseTypedQty(text: string): number {
  const match = /^(?:(\d+)\s*개?)?$/.exec(normalizeUnicode(text, 'NFKC').trim());
  return match ? Number(match[1] ?? 0) : NaN;
}

/** Returns the amounts that the order page displays. typedQtys is keyed by item id; an invalid one counts as 0. */
export function calculateQuote(priceList: PriceList, typedQtys: Record<string, string>, isDelivery: boolean): Quote {
  const { items, bundles } = priceList;
  const lines = items
    .map((item) => ({
      menuItemId: item.id,
      unitPrice: getUnitPrice(item),
      qty: parseTypedQty(typedQtys[item.id] ?? ''),
    }))
    .filter(({ qty }) => qty > 0 && qty <= LIMITS.lineQty);
  const totalQty = lines.reduce((sum, line) => sum + line.qty, 0);
  const { netSubtotal } = priceBasket({ lines, bundles });
  const deliveryFee = isDelivery && totalQty > 0 ? calculateDeliveryFee(priceList, netSubtotal) : 0;
  return { ...priceOrder({ lines, bundles, deliveryFee }), lines, totalQty, netSubtotal };
}
