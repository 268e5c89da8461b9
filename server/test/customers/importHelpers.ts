import { readFileSync } from 'node:fs';
import { createShop } from '../support/testServer';

export function buildCsv(...rows) {
  return ['name,phone,address,balance', ...rows].join('\n');
}

export function readFixture(name) {
  return readFileSync(new URL(`fixtures/${name}`, import.meta.url));
}

export function buildUpload(content, options?) {
  const form = new FormData();
  if (options) form.append('options', JSON.stringify(options));
  form.append('file', new Blob([content]), 'customers');
  return form;
}

export async function createImportShop() {
  const shop = await createShop();
  return {
    ...shop,

    /** Resolves to the response body, also for a rejected file. */
    async importFile(content, query = '', headers?) {
      return (await shop.owner.send('POST', `/customers/import${query}`, buildUpload(content), headers)).body;
    },

    importWithOptions: (content, options) => shop.owner.post('/customers/import', buildUpload(content, options)),

    /** Resolves to the customers in order of phone number, name and address. */
    async listCustomers() {
      const { customers } = await shop.owner.get('/customers');
      const getSortKey = ({ phone, name, address }) => [phone, name, address].join();
      return customers.sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)));
    },
  };
}
