import type { Bundle } from '../menu/schemas';
import { resolveEditedOrderFee } from '../order/orderFee';
import { getUnitPrice, priceBasket, priceOrder, type OrderPrice, type PricedLine } from '../order/pricing';
import type { Order } from '../order/schemas';
import { calculateDeliveryFee, type DeliveryFeePolicy } from '../store/deliveryFee';
import { LIMITS } from '../validation/limits';
import { normalizeUnicode } from '../validation/normalizeText';
import type { LinkItem } from './schemas';

type ChangedOrder = Pick<Order, 'fulfilment' | 'deliveryFee' | 'isDeliveryFeeManual' | 'manualDiscount'> & {
  lines: PricedLine[];
};

type PriceList = DeliveryFeePolicy & {
  items: Pick<LinkItem, 'id' | 'price' | 'salePrice'>[];
  bundles: Bundle[];
  /** The order that the customer is changing. It keeps its prices and what staff have granted. */
  changedOrder?: ChangedOrder;
};

export type Quote = OrderPrice & { lines: PricedLine[]; totalQty: number; netSubtotal: number };

/** Blank text is 0. Full-width digits and the counter 개 are accepted. Returns NaN for any other text. */
export function parseTypedQty(text: string): number {
  const match = /^(?:(\d+)\s*개?)?$/.exec(normalizeUnicode(text, 'NFKC').trim());
  return match ? Number(match[1] ?? 0) : NaN;
}

function quoteDeliveryFee(priceList: PriceList, lines: PricedLine[]): number {
  const { bundles, changedOrder } = priceList;
  const basket = { lines, bundles };
  if (!changedOrder) return calculateDeliveryFee(priceList, priceBasket(basket).netSubtotal);
  return resolveEditedOrderFee({ ...changedOrder, bundles }, { fulfilment: 'delivery' }, basket, priceList).deliveryFee;
}

/** Returns the amounts that the order page displays. typedQtys is keyed by item id; an invalid one counts as 0. */
export function calculateQuote(priceList: PriceList, typedQtys: Record<string, string>, isDelivery: boolean): Quote {
  const { items, bundles, changedOrder } = priceList;
  const lines = items
    .map((item) => ({
      menuItemId: item.id,
      unitPrice: getUnitPrice(item),
      ...changedOrder?.lines.find((line) => line.menuItemId === item.id),
      qty: parseTypedQty(typedQtys[item.id] ?? ''),
    }))
    .filter(({ qty }) => qty > 0 && qty <= LIMITS.lineQty);
  const totalQty = lines.reduce((sum, line) => sum + line.qty, 0);
  const { netSubtotal } = priceBasket({ lines, bundles });
  const deliveryFee = isDelivery && totalQty > 0 ? quoteDeliveryFee(priceList, lines) : 0;
  const price = priceOrder({ lines, bundles, deliveryFee, manualDiscount: changedOrder?.manualDiscount });
  return { ...price, lines, totalQty, netSubtotal };
}
