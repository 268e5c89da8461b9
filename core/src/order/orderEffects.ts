import type { Order } from './schemas';
import { omitVoided } from './voiding';

/** An order before and after a write. `before` is null for a new order. */
export type OrderChange = { before: Order | null; after: Order };

type Contribution = [key: string | null, value: number];

/**
 * Returns, by key, the non-zero differences between what the orders contribute after and before the changes.
 * A cancelled order contributes nothing, so one calculation serves creation, edits and cancellation.
 */
function sumDifferences(
  changes: OrderChange[],
  listContributions: (order: Order) => Contribution[],
): Map<string, number> {
  const differences = new Map<string, number>();

  function addOrder(order: Order | null, sign: 1 | -1): void {
    if (order === null || order.status === 'cancelled') return;
    for (const [key, value] of listContributions(order)) {
      if (key !== null) differences.set(key, (differences.get(key) ?? 0) + sign * value);
    }
  }

  for (const { before, after } of changes) {
    addOrder(before, -1);
    addOrder(after, 1);
  }
  return new Map([...differences].filter(([, difference]) => difference !== 0));
}

/** Returns the change of orderedQty by menu item id. */
export function calculateStockChanges(changes: OrderChange[]): Map<string, number> {
  return sumDifferences(changes, (order) => order.lines.map((line) => [line.menuItemId, line.qty]));
}

/** Returns the change of prepaidBalance that prepaidApplied causes, by customer id. */
export function calculateBalanceChanges(changes: OrderChange[]): Map<string, number> {
  return sumDifferences(changes, (order) => [[order.customerId, -order.prepaidApplied]]);
}

/** Returns the change of the prepaidBalance of after.customerId that refunds kept as credit cause. */
export function calculateCreditChange({ before, after }: OrderChange): number {
  const sumCredits = (order: Order | null): number =>
    omitVoided(order?.payments ?? []).reduce((sum, { isCredit, amount }) => (isCredit ? sum - amount : sum), 0);
  return sumCredits(after) - sumCredits(before);
}

/** Returns the change of orderCount by customer id. */
export function calculateOrderCountChanges(changes: OrderChange[]): Map<string, number> {
  return sumDifferences(changes, (order) => [[order.customerId, 1]]);
}

/** Returns the change of totalSpent by customer id. */
export function calculateSpendingChanges(changes: OrderChange[]): Map<string, number> {
  return sumDifferences(changes, (order) => [[order.customerId, order.total]]);
}
