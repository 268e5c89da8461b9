import type { Sale } from '@chanjang/core';
import { useShallow } from 'zustand/react/shallow';

import { useReplica } from '@/lib/sync/replicaHooks';

/** The sales of the offline window. Unlike useSales, it sends no request. */
export function useReplicaSales(): Sale[] {
  return useReplica(useShallow(({ menus }) => menus.listBy('kind', 'sale').filter((menu) => menu.kind === 'sale')));
}
