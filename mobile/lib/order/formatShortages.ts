import { describeError, type Locale, type StockShortage } from '@chanjang/core';

/** Returns one line for each shortage. */
export function formatShortages(shortages: StockShortage[], locale: Locale): string {
  return shortages
    .map((details) => `${details.name}: ${describeError({ code: 'insufficient_stock', details }, locale)}`)
    .join('\n');
}
