import type { Bundle } from '../menu/schemas';
import { calculateBundleSavings, calculateLineAmount } from '../order/pricing';
import type { Correction, Order, OrderLine } from '../order/schemas';
import { omitVoided } from '../order/voiding';

export type OrderCharges = Pick<Order, 'lines' | 'bundles' | 'manualDiscount' | 'deliveryFee' | 'corrections'>;

/** Whether each order line is VAT-exempt, by its id. Only the server has these. */
export type TaxFlags = Map<string, boolean>;

/** The part of an order's total that one line earned. `line` is null for the delivery fee. */
export type RevenueShare = { line: OrderLine | null; discount: number; correctionAmount: number; total: number };

/** Splits `amount` in proportion to `weights`. Each part is the difference of two rounded running sums, so none is lost. */
function splitAmount(amount: number, weights: number[]): number[] {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  const getAmountUpTo = (weight: number): number => (weight === 0 ? 0 : Math.round((amount * weight) / totalWeight));
  let runningWeight = 0;
  return weights.map((weight) => {
    runningWeight += weight;
    return getAmountUpTo(runningWeight) - getAmountUpTo(runningWeight - weight);
  });
}

/** Takes `amount` off `shares`, in proportion to getMaxAmount and up to it. Returns what could not be taken. */
function deductAmount(
  shares: RevenueShare[],
  field: 'discount' | 'correctionAmount',
  amount: number,
  getMaxAmount = (share: RevenueShare): number => share.total,
): number {
  const maxAmounts = shares.map(getMaxAmount);
  const deductedAmount = Math.min(
    amount,
    maxAmounts.reduce((sum, maxAmount) => sum + maxAmount, 0),
  );
  const parts = splitAmount(deductedAmount, maxAmounts);
  shares.forEach((share, index) => {
    share[field] += parts[index] ?? 0;
    share.total -= parts[index] ?? 0;
  });
  return amount - deductedAmount;
}

function buildLineShare(line: OrderLine): RevenueShare {
  const discount = calculateLineAmount({ ...line, qty: line.freeQty });
  return { line, discount, correctionAmount: 0, total: calculateLineAmount(line) - discount };
}

function isInBundle({ line }: RevenueShare, bundle: Bundle): boolean {
  return line !== null && line.customUnitPrice === null && bundle.menuItemIds.includes(line.menuItemId);
}

/** Returns what the units that `correction` names had earned, up to what is left of the share. */
function priceCorrectedUnits({ line, total, correctionAmount }: RevenueShare, correction: Correction): number {
  if (line === null || total === 0) return 0;
  const qty = correction.lines.find(({ menuItemId }) => menuItemId === line.menuItemId)?.qty ?? 0;
  return Math.min(total, Math.ceil(((total + correctionAmount) * qty) / (line.qty - line.freeQty)));
}

/**
 * Returns shares whose totals add up to the order's. Free units, bundle savings and a correction of named lines lower
 * their own lines. manualDiscount is spread over all lines, and the rest of a correction also over the delivery fee.
 */
export function listRevenueShares(order: OrderCharges): RevenueShare[] {
  const shares = order.lines.map(buildLineShare);
  for (const bundle of order.bundles) {
    const bundleShares = shares.filter((share) => isInBundle(share, bundle));
    deductAmount(bundleShares, 'discount', calculateBundleSavings(order.lines, bundle));
  }
  deductAmount(shares, 'discount', order.manualDiscount);

  if (order.deliveryFee > 0) shares.push({ line: null, discount: 0, correctionAmount: 0, total: order.deliveryFee });
  for (const correction of omitVoided(order.corrections)) {
    const restAmount = deductAmount(shares, 'correctionAmount', correction.amount, (share) =>
      priceCorrectedUnits(share, correction),
    );
    deductAmount(shares, 'correctionAmount', restAmount);
  }
  return shares;
}

/** A delivery fee is taxable. */
export function isShareTaxExempt({ line }: RevenueShare, taxFlags: TaxFlags): boolean {
  return line !== null && taxFlags.get(line.id) === true;
}

export function calculateTaxExemptAmount(order: OrderCharges, taxFlags: TaxFlags): number {
  return listRevenueShares(order)
    .filter((share) => isShareTaxExempt(share, taxFlags))
    .reduce((sum, share) => sum + share.total, 0);
}
