import { DomainError, LIMITS, type DateRange, type Locale } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { writeWorkbook } from '../files/writeWorkbook';
import { EXPORT_TEXTS } from './exportTexts';
import { getSettlement } from './getSettlement';
import { buildLineSheet } from './lineSheet';
import { buildPaymentSheet } from './paymentSheet';
import { buildTotalSheets } from './totalSheets';

/** Returns the chunks of an .xlsx file. Call it and read them in one snapshot, so that the rows add up to the totals. */
export async function exportSettlement(
  executor: Executor,
  storeId: string,
  range: DateRange,
  locale: Locale,
): Promise<AsyncIterable<Uint8Array>> {
  const settlement = await getSettlement(executor, storeId, range);
  if (settlement.overall.orderCount > LIMITS.exportOrders) throw new DomainError('export_too_large');

  const texts = EXPORT_TEXTS[locale];
  return writeWorkbook([
    ...buildTotalSheets(settlement, texts),
    buildLineSheet(executor, storeId, settlement, texts),
    buildPaymentSheet(executor, storeId, settlement, texts),
  ]);
}
