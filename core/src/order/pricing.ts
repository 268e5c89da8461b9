import type { Bundle, MenuItem } from '../menu/schemas';
import type { Order, OrderLine } from './schemas';

export type PricedLine = Pick<OrderLine, 'menuItemId' | 'unitPrice' | 'qty'> &
  Partial<Pick<OrderLine, 'freeQty' | 'customUnitPrice'>>;

/** An order, or the contents of an order form. */
export type Basket = { lines: PricedLine[]; bundles: Bundle[] };

type BasketPrice = {
  subtotal: number;
  freeAmount: number;
  bundleSavings: number;
  /** subtotal less freeAmount and bundleSavings. The delivery minimum and the free-delivery threshold compare it. */
  netSubtotal: number;
};

type PricingInput = Basket & Pick<Order, 'deliveryFee'> & Partial<Pick<Order, 'manualDiscount' | 'correctionAmount'>>;

export type OrderPrice = Pick<
  Order,
  'subtotal' | 'deliveryFee' | 'manualDiscount' | 'discount' | 'correctionAmount' | 'total'
>;

function sumAmounts(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

export function getUnitPrice(item: Pick<MenuItem, 'price' | 'salePrice'>): number {
  return item.salePrice ?? item.price;
}

export function getLineUnitPrice(line: PricedLine): number {
  return line.customUnitPrice ?? line.unitPrice;
}

/** Includes the free units, whose value is part of the order's discount. */
export function calculateLineAmount(line: PricedLine): number {
  return getLineUnitPrice(line) * line.qty;
}

/** Returns the units that count towards `bundle`, highest unitPrice first. */
export function listBundleUnits(lines: PricedLine[], bundle: Bundle): Pick<PricedLine, 'unitPrice' | 'qty'>[] {
  return lines
    .filter(({ menuItemId }) => bundle.menuItemIds.includes(menuItemId))
    .filter(({ customUnitPrice = null }) => customUnitPrice === null)
    .map(({ unitPrice, qty, freeQty = 0 }) => ({ unitPrice, qty: qty - freeQty }))
    .sort((first, second) => second.unitPrice - first.unitPrice);
}

/** Each full group of bundle.qty units costs the lower of bundle.price and its own sum. */
export function calculateBundleSavings(lines: PricedLine[], bundle: Bundle): number {
  let savings = 0;
  let group = { qty: 0, amount: 0 };
  for (const { unitPrice, qty } of listBundleUnits(lines, bundle)) {
    for (let index = 0; index < qty; index++) {
      group.qty += 1;
      group.amount += unitPrice;
      if (group.qty < bundle.qty) continue;
      savings += Math.max(0, group.amount - bundle.price);
      group = { qty: 0, amount: 0 };
    }
  }
  return savings;
}

export function priceBasket({ lines, bundles }: Basket): BasketPrice {
  const subtotal = sumAmounts(lines.map(calculateLineAmount));
  const freeAmount = sumAmounts(lines.map((line) => getLineUnitPrice(line) * (line.freeQty ?? 0)));
  const bundleSavings = sumAmounts(bundles.map((bundle) => calculateBundleSavings(lines, bundle)));
  return { subtotal, freeAmount, bundleSavings, netSubtotal: subtotal - freeAmount - bundleSavings };
}

/** Prices every order and quote. manualDiscount is lowered to netSubtotal, so discount never exceeds subtotal. */
export function priceOrder(input: PricingInput): OrderPrice {
  const { deliveryFee, correctionAmount = 0 } = input;
  const { subtotal, freeAmount, bundleSavings, netSubtotal } = priceBasket(input);
  const manualDiscount = Math.min(input.manualDiscount ?? 0, netSubtotal);
  const discount = freeAmount + bundleSavings + manualDiscount;
  const total = Math.max(0, subtotal + deliveryFee - discount - correctionAmount);
  return { subtotal, deliveryFee, manualDiscount, discount, correctionAmount, total };
}

/** Prepaid never replaces money that has already been paid. */
export function calculatePrepaidApplied(availablePrepaid: number, total: number, amountPaid: number): number {
  return Math.min(availablePrepaid, Math.max(0, total - amountPaid));
}
