import { countCorrectedQty } from './correction';
import { calculateBundleSavings, listBundleUnits, priceBasket } from './pricing';
import type { Correction, Order, OrderLine } from './schemas';

const SMALLEST_COIN = 10;

/** Returns how many units of `line` were charged and have not been corrected. */
export function countRefundableQty(order: Order, line: OrderLine): number {
  return Math.max(0, line.qty - line.freeQty - countCorrectedQty(order, line.menuItemId));
}

/** The units that count towards a bundle share its savings in proportion to their prices. Not rounded. */
function calculateNetUnitPrice({ lines, bundles }: Order, line: OrderLine): number {
  if (line.customUnitPrice !== null) return line.customUnitPrice;
  const bundle = bundles.find(({ menuItemIds }) => menuItemIds.includes(line.menuItemId));
  if (!bundle || line.unitPrice === 0) return line.unitPrice;

  const grossAmount = listBundleUnits(lines, bundle).reduce((sum, { unitPrice, qty }) => sum + unitPrice * qty, 0);
  return line.unitPrice * (1 - calculateBundleSavings(lines, bundle) / grossAmount);
}

/**
 * Returns what getQty(line) units of each line cost, after their share of the discounts. A share is rounded to
 * SMALLEST_COIN, so that it can be refunded in cash.
 */
function priceUnits(order: Order, getQty: (line: OrderLine) => number): number {
  const { netSubtotal, bundleSavings } = priceBasket(order);
  if (netSubtotal === 0) return 0;
  const netAmount = order.lines
    .map((line) => calculateNetUnitPrice(order, line) * Math.min(getQty(line), line.qty - line.freeQty))
    .reduce((sum, amount) => sum + amount, 0);
  const amount = Math.round(netAmount * (1 - order.manualDiscount / netSubtotal));
  const allUnitsAmount = netSubtotal - order.manualDiscount;
  if (amount === allUnitsAmount || bundleSavings + order.manualDiscount === 0) return amount;
  return Math.min(Math.round(amount / SMALLEST_COIN) * SMALLEST_COIN, allUnitsAmount);
}

/**
 * Returns what the customer was charged for selectedLines. It is the difference of two running sums, so the rounded
 * amounts of successive corrections add up to exactly what all the items cost.
 */
export function priceCorrectionLines(order: Order, selectedLines: Correction['lines']): number {
  const selectedQtys = new Map(selectedLines.map(({ menuItemId, qty }) => [menuItemId, qty]));
  const getQtyBefore = ({ menuItemId }: OrderLine): number => countCorrectedQty(order, menuItemId);
  const getQtyAfter = (line: OrderLine): number => getQtyBefore(line) + (selectedQtys.get(line.menuItemId) ?? 0);
  return Math.min(order.total, priceUnits(order, getQtyAfter) - priceUnits(order, getQtyBefore));
}
