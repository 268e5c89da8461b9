import type { DaySnapshot, Sale } from '@chanjang/core';

import { useSales } from './hooks';
import { useSalesByPhase } from './useSalesByPhase';

/**
 * Returns the sales of `day`, latest start first, and then those of other dates that have not ended, such as a
 * pre-order. The sale with selectedId is included even when it has ended.
 */
export function useShareableSales(day: DaySnapshot | undefined, selectedId: string | undefined): Sale[] {
  const { running, scheduled, ended } = useSalesByPhase(useSales().sales);
  const daySales = [...(day?.sales ?? [])].sort((first, second) => second.startsAt.localeCompare(first.startsAt));
  const otherSales = [...running, ...scheduled, ...ended.filter(({ id }) => id === selectedId)];
  return [...daySales, ...otherSales.filter((sale) => !daySales.some(({ id }) => id === sale.id))];
}
