import { Buffer } from 'node:buffer';

import { screen, waitFor } from '@testing-library/react-native';
import { readSheet } from 'read-excel-file/node';

import { buildSpreadsheet } from '@/lib/export/buildSpreadsheet';
import { buildCustomerSheet } from '@/lib/export/customerExport';
import { usePreferencesStore } from '@/store/preferencesStore';

import { createShop, renderApp } from '../flow';
import { pressButton, pressControl } from '../interactions';
import { selectOption } from '../pickers';

async function exportFile({ services }, format) {
  await pressButton('Export');
  await pressButton(format);
  await waitFor(() => expect(services.shareFile).toHaveBeenCalled());
  return services.shareFile.mock.lastCall[0];
}

async function previewFile(shop, content) {
  const pickFile = async () => ({ name: 'customers', formValue: Buffer.from(content) });
  const app = await renderApp({ user: shop.owner, url: '/customers/import', services: { pickFile } });
  await pressButton('Choose file');
  return app;
}

async function listCustomers(shop) {
  return (await shop.owner.get('/customers')).customers;
}

it('acceptance check 12: the spreadsheet of one region contains only its customers', async () => {
  const shop = await createShop();
  await shop.createCustomer({ name: 'Kim', phone: '01000001001', address: '중동 1', prepaidBalance: 10_000 });
  await shop.createCustomer({ name: '=1+1', phone: null, address: '중동 2' });
  await shop.createCustomer({ name: 'Lee', address: '상동 3' });
  const app = await renderApp({ user: shop.owner, url: '/customers' });
  await screen.findByText('Lee');

  await selectOption('Region', '중동');
  const file = await exportFile(app, 'Spreadsheet');

  expect(await readSheet(Buffer.from(file.content))).toEqual([
    [
      'Name',
      'Phone',
      'Region',
      'Address',
      'Nicknames',
      'Note',
      'Prepaid balance',
      'Orders',
      'Total spent',
      'Last order',
    ],
    ['=1+1', null, '중동', '중동 2', null, null, 0, 0, 0, null],
    ['Kim', '010-0000-1001', '중동', '중동 1', null, null, 10_000, 0, 0, null],
  ]);
});

it('exports a text list offline', async () => {
  const shop = await createShop();
  await shop.createCustomer({ phone: '01000001001', address: '중동 1' });
  const app = await renderApp({ user: shop.owner, url: '/customers' });
  await screen.findByText('Kim');
  await app.goOffline();

  expect((await exportFile(app, 'Text list')).content).toBe('\uFEFFKim / 010-0000-1001 / 중동 / 중동 1\n');
});

it.each(['en', 'ko'])('imports its own export in the language %s unchanged', async (locale) => {
  const fields = {
    name: '=1+1',
    phone: '021230001',
    region: '상동',
    address: '중동 1, "뒷문" <2층> & 옥상',
    aliases: ['도담맘', 'Kim, 902호'],
    note: '덜 맵게\n\n땅콩 알레르기 🥜',
    prepaidBalance: 10_000,
  };
  const customer = await (await createShop()).createCustomer(fields);
  usePreferencesStore.setState({ localeOverride: locale });
  const content = buildSpreadsheet([buildCustomerSheet([customer])]);
  usePreferencesStore.setState({ localeOverride: 'en' });
  const newShop = await createShop();

  await previewFile(newShop, content);
  await pressButton('Import 1 customer');

  await screen.findByText('Imported 1 customer');
  expect(await listCustomers(newShop)).toMatchObject([fields]);
});

it('previews columns and rejected rows without saving', async () => {
  const shop = await createShop();

  await previewFile(shop, '성명,연락처\n김가람,01000001001\n이나래,123');

  expect(await screen.findByText('성명 → Name')).toBeOnTheScreen();
  expect(await screen.findByText('"123" is not a phone number of 9–11 digits')).toBeOnTheScreen();
  expect(await listCustomers(shop)).toEqual([]);
});

it('imports a file whose name column the owner assigns', async () => {
  await previewFile(await createShop(), '누구,전화\n김가람,01000001001');
  await screen.findByText(/^No header row with a name column/);

  await selectOption('누구', 'Name');
  await pressButton('Import 1 customer');

  expect(await screen.findByText('Imported 1 customer')).toBeOnTheScreen();
});

it('shows the old and new value after a question is answered', async () => {
  const shop = await createShop();
  await shop.createCustomer({ phone: '01000001001', address: '중동 1' });
  await previewFile(shop, 'name,phone,address\nKim,01000001002,중동 1');

  await pressControl('radio', 'Use the file');

  expect(await screen.findByText('Phone: 010-0000-1001 → 010-0000-1002')).toBeOnTheScreen();
});

it('reports the imported customers when the import is retried after a lost response', async () => {
  const app = await previewFile(await createShop(), 'name\nKim');
  await screen.findByText('Import 1 customer');
  app.loseNextWriteResponse();
  await pressButton('Import 1 customer');
  await screen.findByRole('alert');

  await pressButton('Import 1 customer');

  expect(await screen.findByText('Imported 1 customer')).toBeOnTheScreen();
});
