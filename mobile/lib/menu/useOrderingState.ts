import { getOrderingState, type Menu, type OrderingState } from '@chanjang/core';
import { useSyncExternalStore } from 'react';

import { getCurrentTime } from '@/lib/clock/serverClock';

import { subscribeToClock } from './subscribeToClock';

/** Renders the caller again when the start time or the closing time of `menu` passes. */
export function useOrderingState(menu: Menu): OrderingState {
  return useSyncExternalStore(subscribeToClock, () => getOrderingState(menu, getCurrentTime()));
}
