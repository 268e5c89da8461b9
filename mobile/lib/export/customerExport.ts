import {
  formatAliasList,
  formatPhoneList,
  IMPORT_FIELDS,
  listPhones,
  toBusinessDate,
  type Customer,
} from '@chanjang/core';

import { i18n } from '@/lib/i18n/i18n';

import type { SpreadsheetCell, SpreadsheetSheet } from './buildSpreadsheet';

const COLUMNS = [...IMPORT_FIELDS, 'orderCount', 'totalSpent', 'lastOrderAt'] as const;

/** Tells text viewers that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

function buildRow(customer: Customer): SpreadsheetCell[] {
  const cells = {
    ...customer,
    phone: formatPhoneList(listPhones(customer)) || null,
    aliases: formatAliasList(customer.aliases) || null,
    lastOrderAt: customer.lastOrderAt && toBusinessDate(customer.lastOrderAt),
  };
  return COLUMNS.map((column) => cells[column]);
}

/** The import recognizes these headers in both languages. */
export function buildCustomerSheet(customers: Customer[]): SpreadsheetSheet {
  const headerRow = COLUMNS.map((column) => i18n.t(`customers:field.${column}`));
  return { name: i18n.t('customers:title'), rows: [headerRow, ...customers.map(buildRow)] };
}

export function formatCustomerList(customers: Customer[]): string {
  const lines = customers.map((customer) =>
    [customer.name, formatPhoneList(listPhones(customer)), customer.region, customer.address]
      .filter(Boolean)
      .join(' / '),
  );
  return `${BYTE_ORDER_MARK}${lines.join('\n')}\n`;
}
