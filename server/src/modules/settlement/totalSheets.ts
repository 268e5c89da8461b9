import { ORDER_SOURCES, SETTLEMENT_TOTAL_FIELDS, type Settlement } from '@chanjang/core';
import type { WorkbookSheet } from '../files/writeWorkbook';
import type { ExportTexts } from './exportTexts';

const DAY_FIELDS = [...SETTLEMENT_TOTAL_FIELDS, 'refundDue'] as const;

/** Returns the sheets that repeat the Settlement screen. */
export function buildTotalSheets(settlement: Settlement, texts: ExportTexts): WorkbookSheet[] {
  const { from, to, pickup, delivery, overall, refundDue, orderCountBySource, days, moneyReceived, topItems } =
    settlement;
  const { sheet, total, column } = texts;
  const summaryRows = [
    ...SETTLEMENT_TOTAL_FIELDS.map((field) => [total[field], pickup[field], delivery[field], overall[field]]),
    [total.refundDue, null, null, refundDue],
    [],
    [column.source, total.orderCount],
    ...ORDER_SOURCES.map((source) => [texts.source[source], orderCountBySource[source]]),
  ];

  return [
    {
      name: sheet.summary,
      header: [`${from} ~ ${to}`, texts.fulfilment.pickup, texts.fulfilment.delivery, column.overall],
      rowBatches: [summaryRows],
    },
    {
      name: sheet.days,
      header: [column.date, ...DAY_FIELDS.map((field) => total[field])],
      rowBatches: [days.map((day) => [day.date, ...DAY_FIELDS.map((field) => day[field])])],
    },
    {
      name: sheet.moneyReceived,
      header: [column.date, column.method, column.payments, column.topUps],
      rowBatches: [
        moneyReceived.map((row) => [row.date, texts.method[row.method], row.paymentAmount, row.topUpAmount]),
      ],
    },
    {
      name: sheet.items,
      header: [column.item, column.qty, column.amount],
      rowBatches: [topItems.map(({ name, qty, amount }) => [name, qty, amount])],
    },
  ];
}
