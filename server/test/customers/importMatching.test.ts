import { listInvariantViolations } from '@chanjang/dev/test/storeInvariants';
import { describe, expect, it } from 'vitest';
import { database } from '../support/testServer';
import { buildCsv, createImportShop } from './importHelpers';

const PHONE = '01000001001';
const OTHER_PHONE = '01000001002';

it.each(['?dryRun', '?dryRun=true', '?dryRun=1'])('saves nothing with %s', async (query) => {
  const shop = await createImportShop();

  expect((await shop.importFile('name\nKim', query)).createdCount).toBe(1);
  expect(await shop.listCustomers()).toEqual([]);
});

describe('existing customers', () => {
  it('changes nothing when a file is imported again', async () => {
    const shop = await createImportShop();
    const content = buildCsv(`Kim,${PHONE},,5000`, '도담맘,,,3000', 'Lee,,중동 1,', 'Lee,,상동 2,');
    await shop.importFile(content);

    expect(await shop.importFile(content)).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 4 });
  });

  it('creates each customer once when two imports run together', async () => {
    const shop = await createImportShop();
    const content = buildCsv('도담맘,,,3000');

    await Promise.all([shop.importFile(content), shop.importFile(content)]);

    expect(await shop.listCustomers()).toMatchObject([{ prepaidBalance: 3000 }]);
  });

  it('keeps a replaced name as an alias', async () => {
    const shop = await createImportShop();
    await shop.createCustomer({ name: '도담맘', phone: PHONE });

    await shop.importFile(buildCsv(`김민지,${PHONE},,`));

    expect(await shop.listCustomers()).toMatchObject([{ name: '김민지', aliases: ['도담맘'] }]);
  });

  it('keeps a field whose cell is empty', async () => {
    const shop = await createImportShop();
    await shop.createCustomer({ phone: PHONE, address: '중동 1' });

    await shop.importFile(buildCsv(`Lee,${PHONE},,`));

    expect(await shop.listCustomers()).toMatchObject([{ name: 'Lee', address: '중동 1' }]);
  });

  it('adds a phone number to the customer who had only that name', async () => {
    const shop = await createImportShop();
    await shop.importFile(buildCsv('도담맘,,,3000'));

    await shop.importFile(buildCsv(`도담맘,${PHONE},,3000`));

    expect(await shop.listCustomers()).toMatchObject([{ phone: PHONE, prepaidBalance: 3000 }]);
  });

  it.each([
    ['a nickname', '도담맘,,,3000'],
    ['a second phone number', `도담맘,${OTHER_PHONE},,3000`],
  ])('does not recreate %s that was merged', async (_description, row) => {
    const shop = await createImportShop();
    await shop.importFile(buildCsv(row));
    const [source] = await shop.listCustomers();
    const target = await shop.createCustomer({ phone: PHONE });
    await shop.owner.post(`/customers/${target.id}/merge`, { sourceId: source.id });

    await shop.importFile(buildCsv(row));

    expect(await shop.listCustomers()).toMatchObject([{ name: 'Kim', phone: PHONE, prepaidBalance: 3000 }]);
  });

  it('asks about a row without a phone number whose name is stored with another address', async () => {
    const shop = await createImportShop();
    await shop.createCustomer({ name: '도담맘', address: '상동 2' });

    const result = await shop.importFile(buildCsv('도담맘,,중동 1,3000'));

    expect(result).toMatchObject({ createdCount: 0, errors: [{ code: 'possible_duplicate' }] });
  });

  it('rejects a row without a phone number whose name several customers have', async () => {
    const shop = await createImportShop();
    await shop.createCustomer();
    await shop.createCustomer();

    expect((await shop.importFile(buildCsv('Kim,,,3000'))).errors).toMatchObject([{ code: 'ambiguous_name' }]);
  });
});

describe('repeats within a file', () => {
  it('rejects a repeated phone number and names the first row', async () => {
    const shop = await createImportShop();

    const { errors } = await shop.importFile(buildCsv(`Kim,${PHONE},,5000`, 'Lee,010-0000-1001,,3000'));

    expect(errors).toMatchObject([
      { rowNumber: 3, message: 'Row 2 has the same phone number. Combine the two rows, with their balances' },
    ]);
  });

  it('rejects a repeated name without a phone number', async () => {
    const shop = await createImportShop();

    const result = await shop.importFile(buildCsv('도담맘,,,5000', '도담 맘,,,3000'));

    expect(result).toMatchObject({ createdCount: 1, errors: [{ rowNumber: 3, code: 'duplicate_name' }] });
  });

  it.each([
    ['neither has', 'Kim,,중동 1,'],
    ['one has', `Kim,${PHONE},중동 1,`],
  ])('creates two customers of one name at different addresses when %s a phone number', async (_description, row) => {
    const shop = await createImportShop();

    expect((await shop.importFile(buildCsv('Kim,,상동 2,', row))).createdCount).toBe(2);
  });

  it('stores a second phone number in otherPhones', async () => {
    const shop = await createImportShop();

    await shop.importFile(`이름,집전화,휴대폰\n김,032-123-0001,${PHONE}`);

    expect(await shop.listCustomers()).toMatchObject([{ phone: PHONE, otherPhones: ['0321230001'], note: null }]);
  });

  it('keeps a second phone number in the note when it identifies another customer', async () => {
    const shop = await createImportShop();

    await shop.importFile(`name,phone 1,phone 2\nKim,${PHONE},${OTHER_PHONE}\nLee,${OTHER_PHONE},`);

    expect(await shop.listCustomers()).toMatchObject([
      { phone: PHONE, otherPhones: [], note: 'Other phone: 010-0000-1002' },
      { phone: OTHER_PHONE },
    ]);
  });
});

describe('opening balances', () => {
  it('writes a ledger entry for a customer who has none', async () => {
    const shop = await createImportShop();
    const { id } = await shop.createCustomer({ phone: PHONE });

    await shop.importFile(buildCsv(`Kim,${PHONE},,5000`));

    const { entries } = await shop.owner.get(`/customers/${id}/prepaid-entries`);
    expect(entries).toMatchObject([{ kind: 'import', amount: 5000 }]);
  });

  it('skips and reports the balance of a customer who has ledger entries', async () => {
    const shop = await createImportShop();
    await shop.createCustomer({ phone: PHONE, prepaidBalance: 1000 });

    const { skippedBalances } = await shop.importFile(buildCsv(`Kim,${PHONE},,5000`));

    expect(skippedBalances).toEqual([{ rowNumber: 2, name: 'Kim', amount: 5000, currentBalance: 1000 }]);
    expect(await shop.listCustomers()).toMatchObject([{ prepaidBalance: 1000 }]);
  });

  it('saves every balance of a file that spans several batches', async () => {
    const shop = await createImportShop();
    const content = buildCsv(...Array.from({ length: 2100 }, (_, index) => `Kim ${index},,,1000`));

    await shop.importFile(content);

    expect((await shop.importFile(content)).skippedBalances).toHaveLength(2100);
    expect(await listInvariantViolations(database, shop.store.id)).toEqual([]);
  });
});
