import type { Sale } from '../menu/schemas';

export const SALE_PHASES = ['scheduled', 'running', 'ended'] as const;
export type SalePhase = (typeof SALE_PHASES)[number];

/** A sale is running exactly while its link accepts orders, so a draft is scheduled until endsAt. */
export function getSalePhase(sale: Pick<Sale, 'status' | 'startsAt' | 'endsAt'>, now: Date): SalePhase {
  if (sale.status === 'closed' || now >= new Date(sale.endsAt)) return 'ended';
  return sale.status === 'draft' || now < new Date(sale.startsAt) ? 'scheduled' : 'running';
}
