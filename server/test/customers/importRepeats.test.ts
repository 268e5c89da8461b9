import { describe, expect, it } from 'vitest';
import { database } from '../support/testServer';
import { buildCsv, createImportShop } from './importHelpers';

const PHONE = '01000001001';
const OTHER_PHONE = '01000001002';
const NO_CHANGES = { createdCount: 0, updatedCount: 0, openingBalanceTotal: 0 };

/** Returns a shop that has imported `rows`, and its first customer. */
async function importRows(...rows) {
  const shop = await createImportShop();
  await shop.importFile(buildCsv(...rows));
  const [customer] = await shop.listCustomers();
  return { shop, customer, repeatImport: () => shop.importFile(buildCsv(...rows)) };
}

describe('an unchanged row', () => {
  it.each([
    ['its phone number', `Kim,${PHONE},,5000`, { phone: OTHER_PHONE }],
    ['its address', `Kim,${PHONE},중동 1,5000`, { address: '상동 2' }],
    ['its name', `Kim,${PHONE},,5000`, { name: 'Lee' }],
    ['the name of a customer without a phone number', '도담맘,,,5000', { name: '윤도담' }],
  ])('changes nothing after %s was edited in the app', async (_description, row, edit) => {
    const { shop, customer, repeatImport } = await importRows(row);
    await shop.owner.patch(`/customers/${customer.id}`, edit);

    expect(await repeatImport()).toMatchObject({ ...NO_CHANGES, unchangedCount: 1 });
  });

  it('changes nothing after its customer was merged with that of another row', async () => {
    const { shop, repeatImport } = await importRows(`Kim,${PHONE},중동 1,5000`, `Lee,${OTHER_PHONE},상동 2,3000`);
    const [target, source] = await shop.listCustomers();
    await shop.owner.post(`/customers/${target.id}/merge`, { sourceId: source.id });

    expect(await repeatImport()).toMatchObject({ ...NO_CHANGES, unchangedCount: 2 });
  });

  it('does not restore a deleted customer', async () => {
    const { shop, customer, repeatImport } = await importRows(`Kim,${PHONE},,`);
    await shop.owner.delete(`/customers/${customer.id}`);

    expect(await repeatImport()).toMatchObject({ ...NO_CHANGES, questions: [{ code: 'deleted_customer' }] });
  });

  it.each([
    [[`Kim,${PHONE},중동 1,1000`, 'Kim,,,2000', 'Kim,,상동 2,3000']],
    [['Kim,,중동 1,1000', 'Kim,,,2000', 'Kim,,상동 2,3000']],
    [[`Kim,${PHONE},,1000`, `Kim,${OTHER_PHONE},중동 1,2000`, 'Kim,,상동 2,3000']],
  ])('has the same result the second time among %j', async (rows) => {
    const shop = await createImportShop();
    const { errors } = await shop.importFile(buildCsv(...rows));

    expect(await shop.importFile(buildCsv(...rows))).toMatchObject({ ...NO_CHANGES, errors });
  });
});

it('clears the recorded values of a deleted customer', async () => {
  const { shop, customer } = await importRows(`Kim,${PHONE},중동 1,`);

  await shop.owner.delete(`/customers/${customer.id}`);

  const query = database.selectFrom('importRecords').select('values').where('storeId', '=', shop.store.id);
  expect(await query.execute()).toEqual([{ values: null }]);
});

describe('a changed row', () => {
  it('applies only the cells that changed in the file', async () => {
    const { shop, customer } = await importRows(`Kim,${PHONE},중동 1,`);
    await shop.owner.patch(`/customers/${customer.id}`, { address: '상동 2', phone: OTHER_PHONE });

    await shop.importFile(buildCsv(`Lee,${PHONE},중동 1,`));

    expect(await shop.listCustomers()).toMatchObject([{ name: 'Lee', phone: OTHER_PHONE, address: '상동 2' }]);
  });

  it('is previewed with its old and new values', async () => {
    const { shop } = await importRows(`Kim,${PHONE},중동 1,`);

    const { updatedRows } = await shop.importFile(buildCsv(`Kim,${PHONE},중동 2,`), '?dryRun');

    expect(updatedRows[0].changes).toEqual([{ field: 'address', from: '중동 1', to: '중동 2' }]);
  });

  it.each([
    ['phone number', `Kim,${PHONE},중동 1,5000`, `Kim,${OTHER_PHONE},중동 1,5000`],
    ['phone number, without an address,', `Kim,${PHONE},,5000`, `Kim,${OTHER_PHONE},,5000`],
    ['name, without a phone number,', '도담맘,,중동 1,', '윤도담,,중동 1,'],
    ['name, with only a balance,', '도담맘,,,5000', '윤도담,,,5000'],
  ])('is a question when its %s changed', async (_description, row, changedRow) => {
    const { shop, customer } = await importRows(row);

    expect(await shop.importFile(buildCsv(changedRow))).toMatchObject({
      ...NO_CHANGES,
      questions: [{ rowNumber: 2, candidates: [{ id: customer.id }] }],
    });
  });
});

describe('the question about a changed phone number', () => {
  const CHANGED_FILE = buildCsv(`Kim,${OTHER_PHONE},중동 1,5000`);

  async function answerQuestion(action) {
    const { shop, customer } = await importRows(`Kim,${PHONE},중동 1,5000`);
    await shop.importWithOptions(CHANGED_FILE, { answers: [{ rowNumber: 2, action, customerId: customer.id }] });
    return shop;
  }

  it.each([
    ['update', [OTHER_PHONE]],
    ['keep', [PHONE]],
    ['create', [PHONE, OTHER_PHONE]],
  ])('answered with %s leaves the customers %j', async (action, expectedPhones) => {
    const shop = await answerQuestion(action);

    expect(await shop.listCustomers()).toMatchObject(
      expectedPhones.map((phone) => ({ phone, otherPhones: [], prepaidBalance: 5000 })),
    );
  });

  it('is not asked again after an answer', async () => {
    const shop = await answerQuestion('keep');

    expect(await shop.importFile(CHANGED_FILE)).toMatchObject({ unchangedCount: 1, questions: [] });
  });

  it('is listed in errors while it has no answer', async () => {
    const { shop } = await importRows(`Kim,${PHONE},중동 1,5000`);

    expect((await shop.importFile(CHANGED_FILE)).errors).toMatchObject([{ rowNumber: 2, code: 'different_phone' }]);
  });
});
