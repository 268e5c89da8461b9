import { create } from 'zustand';

type CounterState = { lastSaleOrderIds: string[] };

/** Outlives the Counter screen, so the last sale is still there after a look at another screen. */
export const useCounterStore = create<CounterState>(() => ({ lastSaleOrderIds: [] }));
