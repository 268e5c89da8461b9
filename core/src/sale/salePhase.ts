import { getOrderingState, hasOrderingPeriodEnded, type OrderingState, type SaleSchedule } from '../menu/schedule';

export const SALE_PHASES = ['draft', 'scheduled', 'running', 'ended'] as const;
export type SalePhase = (typeof SALE_PHASES)[number];

const PHASES_BY_ORDERING_STATE: Record<OrderingState, SalePhase> = {
  draft: 'draft',
  scheduled: 'scheduled',
  open: 'running',
  closed: 'ended',
};

/** A draft that was not opened within its period counts as ended. */
export function getSalePhase(sale: SaleSchedule, now: Date): SalePhase {
  return hasOrderingPeriodEnded(sale, now) ? 'ended' : PHASES_BY_ORDERING_STATE[getOrderingState(sale, now)];
}
