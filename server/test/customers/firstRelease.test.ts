import { readFileSync } from 'node:fs';
import { signInUser } from '@chanjang/dev/test/shopFixture';
import { afterAll, describe, expect, it } from 'vitest';
import { buildDevServer } from '@chanjang/dev/api/buildDevServer';
import { createInjectTransport } from '../support/injectTransport';
import { createIsolatedDatabase } from '../support/isolatedServer';
import { buildUpload, readFixture } from './importHelpers';

const RELEASE_DUMP = readFileSync(
  new URL('../../../mobile/test/sync/fixtures/release-1.0.0/database.sql', import.meta.url),
);

// No test here writes, so they share the migrated store.
const { database } = await createIsolatedDatabase(`${RELEASE_DUMP}\n${readFixture('release-1.0.0.sql')}`);
const app = buildDevServer({ database });
afterAll(() => app.close());
const owner = await signInUser(createInjectTransport(app), 'importer@example.com');
const { customers } = await owner.get('/customers');
const getCustomer = (name) => customers.find((customer) => customer.name === name);

describe('a file that release 1.0.0 imported', () => {
  const previewFile = () => owner.post('/customers/import?dryRun', buildUpload(readFixture('release-1.0.0.csv')));

  it('changes nothing when it is imported again', async () => {
    expect(await previewFile()).toMatchObject({ createdCount: 0, updatedCount: 0, openingBalanceTotal: 0 });
  });

  it('gives a question for each row whose customer was edited or deleted', async () => {
    expect((await previewFile()).questions).toMatchObject([
      { name: '이나래', code: 'different_phone' },
      { name: '박다솜', code: 'different_phone' },
      { name: '도담맘', code: 'different_name', candidates: [{ name: '윤도담' }] },
      { name: '최라온', code: 'deleted_customer' },
      { name: '한바다', code: 'different_values' },
    ]);
  });
});

describe('a phone number in a note of release 1.0.0', () => {
  it('moves to otherPhones', () => {
    expect(getCustomer('정마루')).toMatchObject({ otherPhones: ['01000002007'], note: '덜 맵게\n다른 주소: 상동 7' });
  });

  it('stays in the note when it has a remark or identifies another customer', () => {
    expect(getCustomer('김가람')).toMatchObject({
      otherPhones: ['0321230001'],
      note: '다른 번호: 010-0000-2008\n다른 번호: 032-123-0001 (낮에만)',
    });
  });
});

describe('the region of data from release 1.0.0', () => {
  it('comes from the address of each order', async () => {
    const { orders } = await owner.get(`/customers/${getCustomer('한바다').id}/orders`);

    expect(orders).toMatchObject([
      { fulfilment: 'pickup', region: null },
      { address: '역곡동 3', region: null },
      { address: '상동로 9 (중동)', region: '중동' },
    ]);
  });

  it('is corrected for a customer who was filed under the name of a road', () => {
    expect(getCustomer('오새봄')).toMatchObject({ address: '중동로 108 (상동)', region: '상동' });
  });
});
