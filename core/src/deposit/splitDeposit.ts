import type { AllocationRequest, DepositSuggestion, OrderShare, PayableOrder } from './schemas';

/** A shortfall is small up to a transfer fee, or up to this share of the deposit. */
const SMALL_SHORTFALL_AMOUNT = 1000;
const SMALL_SHORTFALL_RATIO = 0.05;

export type DepositSplit = Pick<DepositSuggestion, 'orders' | 'shortfall'> & { excess: number };

/** Pays `orders` in their given order until `amount` is used up. */
export function splitDeposit(amount: number, orders: PayableOrder[]): DepositSplit {
  const shares: OrderShare[] = [];
  let excess = amount;
  let shortfall = 0;
  for (const { orderId, number, businessDate, amountOutstanding } of orders) {
    if (excess === 0) break;
    const shareAmount = Math.min(excess, amountOutstanding);
    shares.push({ orderId, number, businessDate, amount: shareAmount, isRecorded: false });
    excess -= shareAmount;
    shortfall = amountOutstanding - shareAmount;
  }
  return { orders: shares, shortfall, excess };
}

export function isSmallShortfall(shortfall: number, depositAmount: number): boolean {
  return shortfall > 0 && shortfall <= Math.max(SMALL_SHORTFALL_AMOUNT, depositAmount * SMALL_SHORTFALL_RATIO);
}

/** Returns the request that pays `orders` and waives the shortfall of the last one. */
export function buildWaivingRequest({ orders, shortfall }: Omit<DepositSplit, 'excess'>): AllocationRequest {
  return { orders: orders.map((order) => (order === orders.at(-1) ? { ...order, waivedAmount: shortfall } : order)) };
}

export function sumAllocatedAmount({ orders, topUp }: AllocationRequest): number {
  return orders.reduce((sum, { amount }) => sum + amount, topUp?.amount ?? 0);
}
