import { ORDER_SOURCES, SETTLEMENT_TOTAL_FIELDS, type Settlement } from '@chanjang/core';

import type { SpreadsheetSheet } from '@/lib/export/buildSpreadsheet';
import { i18n } from '@/lib/i18n/i18n';

export function buildSettlementSheets(settlement: Settlement): SpreadsheetSheet[] {
  const t = i18n.getFixedT(null, ['settlement', 'common']);
  const { from, to, pickup, delivery, overall, refundDue, orderCountBySource, days, moneyReceived, topItems } =
    settlement;
  const dayFields = ['date', ...SETTLEMENT_TOTAL_FIELDS, 'refundDue'] as const;

  return [
    {
      name: t('export.summary'),
      rows: [
        [`${from} ~ ${to}`, t('common:fulfilment.pickup'), t('common:fulfilment.delivery'), t('overall')],
        ...SETTLEMENT_TOTAL_FIELDS.map((field) => [
          t(`field.${field}`),
          pickup[field],
          delivery[field],
          overall[field],
        ]),
        [t('field.refundDue'), null, null, refundDue],
        [],
        [t('sources.title'), t('field.orderCount')],
        ...ORDER_SOURCES.map((source) => [t(`common:source.${source}`), orderCountBySource[source]]),
      ],
    },
    {
      name: t('daily.title'),
      rows: [dayFields.map((field) => t(`field.${field}`)), ...days.map((day) => dayFields.map((field) => day[field]))],
    },
    {
      name: t('money.title'),
      rows: [
        [t('field.date'), t('money.method'), t('money.payments'), t('money.topUps')],
        ...moneyReceived.map((row) => [
          row.date,
          t(`common:paymentMethod.${row.method}`),
          row.paymentAmount,
          row.topUpAmount,
        ]),
      ],
    },
    {
      name: t('items.title'),
      rows: [
        [t('items.name'), t('items.qty'), t('items.amount')],
        ...topItems.map(({ name, qty, amount }) => [name, qty, amount]),
      ],
    },
  ];
}
