import type { Store } from './schemas';

export type DeliveryFeePolicy = Pick<Store, 'defaultDeliveryFee' | 'freeDeliveryThreshold'>;

/** Returns the fee of a link delivery order, which is also the default fee of a staff delivery order. */
export function calculateDeliveryFee(policy: DeliveryFeePolicy, netSubtotal: number): number {
  const isFree = policy.freeDeliveryThreshold !== null && netSubtotal >= policy.freeDeliveryThreshold;
  return isFree ? 0 : policy.defaultDeliveryFee;
}
