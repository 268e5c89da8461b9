import { getSalePhase, type Sale, type SalePhase } from '@chanjang/core';
import { useSyncExternalStore } from 'react';

import { getCurrentTime } from '@/lib/clock/serverClock';
import { subscribeToClock } from '@/lib/menu/subscribeToClock';

/** Renders the caller again when a sale starts or ends. `sales` is latest endsAt first; each group is nearest first. */
export function useSalesByPhase(sales: Sale[]): Record<SalePhase, Sale[]> {
  // Snapshots are compared by identity, so this one is a string.
  const snapshot = useSyncExternalStore(subscribeToClock, () =>
    sales.map((sale) => getSalePhase(sale, getCurrentTime())).join(','),
  );
  const phases = snapshot.split(',');

  function listSales(phase: SalePhase): Sale[] {
    return sales.filter((_, index) => phases[index] === phase);
  }

  return {
    draft: listSales('draft').reverse(),
    scheduled: listSales('scheduled').reverse(),
    running: listSales('running').reverse(),
    ended: listSales('ended'),
  };
}
