import { createDeployment } from '@chanjang/dev/test/deployment';
import { readSignInCode } from '@chanjang/dev/test/shopFixture';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { buildXlsx } from '../files/workbooks';
import { startShop } from './startShop';

function buildFileForm(content) {
  const form = new FormData();
  form.append('file', new Blob([content]));
  return form;
}

it('serves the order page with its stylesheet', async () => {
  const { shop, menuDay } = await startShop();

  const [stylesheetPath] = (await shop.guest.get(`/order/${menuDay.linkToken}`)).match(/\/assets\/[^"]+\.css[^"]*/);

  expect((await shop.guest.send('GET', stylesheetPath)).headers['content-type']).toContain('text/css');
});

it('has no development routes', async () => {
  const { shop } = await startShop();

  expect((await shop.guest.send('GET', '/dev/chats/1001/messages')).statusCode).toBe(404);
});

it('gives each address of a host 2 seconds to connect', async () => {
  const deployment = await createDeployment();
  onTestFinished(() => deployment.stop());
  const script = `
    import { getDefaultAutoSelectFamilyAttemptTimeout } from 'node:net';
    process.on('exit', () => console.log('attempt timeout', getDefaultAutoSelectFamilyAttemptTimeout()));`;
  const variables = { NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(script)}` };
  const instance = await deployment.startInstance({ variables });
  await instance.transport({ method: 'GET', url: '/health' });

  instance.child.kill('SIGTERM');
  await instance.exit;

  expect(instance.log).toContain('attempt timeout 2000');
});

it('logs no code, token, phone number or address, even for a database error', async () => {
  const { instance, database, shop, menuDay } = await startShop();
  const customerFields = { phone: '01000007777', fulfilment: 'delivery', address: 'Riverside 902' };
  const code = await readSignInCode(instance.transport, shop.owner.email);

  await sql`alter table customers add constraint reject_every_row check (false)`.execute(database);
  await shop.submitLinkOrder(menuDay, customerFields);
  await shop.owner.send('GET', `/customers?search=${customerFields.phone}`);
  instance.child.kill('SIGTERM');
  await instance.exit;

  const secrets = [
    code,
    shop.owner.token,
    shop.owner.email,
    menuDay.linkToken,
    customerFields.phone,
    customerFields.address,
  ];
  expect(instance.log).toContain('reject_every_row');
  expect(secrets.filter((secret) => instance.log.replace(/"(time|pid)":\d+/g, '').includes(secret))).toEqual([]);
});

it('reads an uploaded workbook in its worker', async () => {
  const { shop } = await startShop();
  const form = buildFileForm(buildXlsx({ List: [['name'], ['Kim']] }));

  expect((await shop.owner.post('/customers/import', form)).createdCount).toBe(1);
});

it('encodes and serves a photo', async () => {
  const { shop, menuDay } = await startShop();
  const content = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();

  const dish = await shop.owner.put(`/dishes/${menuDay.items[0].dishId}/photo`, buildFileForm(content));

  expect((await shop.guest.send('GET', dish.thumbnailUrl)).headers['content-type']).toBe('image/webp');
});
