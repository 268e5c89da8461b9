import { getOrderingState, type Menu, type OrderingState } from '@chanjang/core';
import { useSyncExternalStore } from 'react';

const CLOCK_INTERVAL_MS = 1000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Renders the caller again when the start time or the closing time of `menu` passes. */
export function useOrderingState(menu: Menu): OrderingState {
  return useSyncExternalStore(subscribeToClock, () => getOrderingState(menu, new Date()));
}
