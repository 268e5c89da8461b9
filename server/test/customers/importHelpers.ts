import XLSX from 'xlsx';
import { createShop } from '../support/testServer';

/** `sheets` maps each sheet name to its rows. */
export function buildXlsx(sheets, bookType = 'xlsx') {
  const workbook = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows), name);
  }
  return XLSX.write(workbook, { type: 'buffer', bookType, bookSST: true });
}

export async function createImportShop() {
  const shop = await createShop();
  return {
    ...shop,

    /** Resolves to the response body, also for a refused file. */
    async importFile(content, query = '', headers?) {
      const form = new FormData();
      form.append('file', new Blob([content]), 'customers');
      return (await shop.owner.send('POST', `/customers/import${query}`, form, headers)).body;
    },

    /** Resolves to the customers in order of phone number, name and address. */
    async listCustomers() {
      const { customers } = await shop.owner.get('/customers');
      const getSortKey = ({ phone, name, address }) => [phone, name, address].join();
      return customers.sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)));
    },
  };
}
