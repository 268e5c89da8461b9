import {
  calculateLineAmount,
  getLineUnitPrice,
  isShareTaxExempt,
  listRevenueShares,
  type Settlement,
  type TaxFlags,
} from '@chanjang/core';
import type { Executor } from '../../database/connection';
import type { WorkbookRow, WorkbookSheet } from '../files/writeWorkbook';
import { readChargedOrders, selectOrders, type ChargedOrder } from '../orders/queries';
import { readTaxFlags } from '../orders/taxFlags';
import type { ExportTexts } from './exportTexts';

function listExportedOrders(executor: Executor, storeId: string, date: string): Promise<ChargedOrder[]> {
  return readChargedOrders(
    selectOrders(executor, storeId)
      .where('businessDate', '=', date)
      .where('status', '<>', 'cancelled')
      .orderBy('number'),
  );
}

function buildOrderRows(order: ChargedOrder, taxFlags: TaxFlags, texts: ExportTexts): WorkbookRow[] {
  return listRevenueShares(order).map((share) => {
    const { line, discount, correctionAmount, total } = share;
    const itemCells = line
      ? [line.nameSnapshot, line.qty, getLineUnitPrice(line), calculateLineAmount(line)]
      : [texts.deliveryFee, null, null, order.deliveryFee];
    const taxCells = isShareTaxExempt(share, taxFlags) ? [0, total] : [total, 0];
    return [
      order.businessDate,
      order.number,
      order.customerName,
      ...itemCells,
      discount,
      correctionAmount,
      total,
      ...taxCells,
    ];
  });
}

/** Returns a sheet with a row for each line and each delivery fee. It reads one date at a time. */
export function buildLineSheet(
  executor: Executor,
  storeId: string,
  { days }: Settlement,
  texts: ExportTexts,
): WorkbookSheet {
  const { column, total } = texts;

  async function* readRowBatches(): AsyncIterable<WorkbookRow[]> {
    for (const { date } of days.filter((day) => day.orderCount > 0)) {
      const orders = await listExportedOrders(executor, storeId, date);
      const taxFlags = await readTaxFlags(
        executor,
        orders.map((order) => order.id),
      );
      yield orders.flatMap((order) => buildOrderRows(order, taxFlags, texts));
    }
  }

  return {
    name: texts.sheet.lines,
    header: [
      column.date,
      column.orderNumber,
      column.customer,
      column.item,
      column.qty,
      column.unitPrice,
      column.amount,
      total.discount,
      total.correctionAmount,
      total.total,
      total.taxableAmount,
      total.taxExemptAmount,
    ],
    rowBatches: readRowBatches(),
  };
}
