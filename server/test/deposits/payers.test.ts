import { buildAlert } from '@chanjang/dev/seed/buildAlert';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { database } from '../support/testServer';
import { buildBankCsv, createDepositShop, createOwedShop, DEPOSIT_TIME } from './depositShop';

/** The relative 박철수 has paid the order of `customer`. */
async function createPaidShop() {
  const shop = await createOwedShop({ payerName: '박철수' });
  await shop.payOrder();
  return shop;
}

describe('the payer of a confirmed deposit', () => {
  it('identifies the customer next time', async () => {
    const shop = await createPaidShop();
    await shop.addOrder(3);

    expect((await shop.createDeposit('박철수', 18_000)).suggestions).toMatchObject([{ isCertain: true }]);
  });

  it('is forgotten when the deposit is undone', async () => {
    const shop = await createPaidShop();

    expect((await shop.sendUndo(shop.deposit)).body.suggestions).toMatchObject([{ reason: 'amount_only' }]);
  });

  it('identifies the customer that remains after a merge', async () => {
    const shop = await createPaidShop();
    const target = await shop.createCustomer({ name: '도담맘' });
    await shop.createOrder(shop.menuDay, { customerId: target.id, qty: 3 });

    await shop.owner.post(`/customers/${target.id}/merge`, { sourceId: shop.customer.id });

    const { suggestions } = await shop.createDeposit('박철수', 18_000);
    expect(suggestions).toMatchObject([{ isCertain: true, customerName: '도담맘' }]);
  });
});

it('identifies an order by its payerName', async () => {
  const shop = await createDepositShop();
  await shop.createOrder(shop.menuDay, { payerName: '박철수' });

  expect((await shop.createDeposit('박철수', 6000)).suggestions).toMatchObject([{ isCertain: true }]);
});

describe('anonymizing a customer', () => {
  it('clears their name and their payers from all deposits', async () => {
    const shop = await createPaidShop();
    await shop.createDeposit('한솔비', 700);
    await shop.createDeposit('박철수', 800);

    await shop.owner.delete(`/customers/${shop.customer.id}`);

    const { rows } = await sql`select * from deposits where store_id = ${shop.store.id}`.execute(database);
    expect(rows).toHaveLength(3);
    expect(JSON.stringify(rows)).not.toMatch(/박철수|한솔비/);
  });

  it('keeps the name on an unmatched deposit that a same-name customer may have sent', async () => {
    const shop = await createOwedShop();
    const sameNameCustomer = await shop.createCustomer({ name: '한솔비' });

    await shop.owner.delete(`/customers/${sameNameCustomer.id}`);

    expect((await shop.getDeposit(shop.deposit)).payerName).toBe('한솔비');
  });

  it('is not reversed by the file row of their deposit', async () => {
    const shop = await createDepositShop();
    const customer = await shop.createCustomer({ name: '한솔비' });
    await shop.importText(buildAlert({ depositedAt: DEPOSIT_TIME, payerName: '한솔비', amount: 700, balance: null }));
    await shop.owner.delete(`/customers/${customer.id}`);

    await shop.importFile(buildBankCsv(['2027.03.10 09:03:22', '한솔비', 700, 100_000]));

    expect(await shop.listDeposits()).toMatchObject([{ payerName: null }]);
  });
});

describe('ignoring', () => {
  async function createIgnoringShop(scope) {
    const shop = await createDepositShop();
    const deposit = await shop.createDeposit('오가람', 500_000);
    await shop.owner.put(`/deposits/${deposit.id}/ignored`, { scope });
    return { ...shop, deposit };
  }

  it.each([
    ['deposit', 1],
    ['payer', 0],
  ])('a %s leaves %i of its later deposits unmatched', async (scope, expectedCount) => {
    const shop = await createIgnoringShop(scope);

    await shop.createDeposit('오가람', 300_000);

    expect(await shop.listDeposits('unmatched')).toHaveLength(expectedCount);
  });

  it('a payer ends when one of its deposits is restored', async () => {
    const shop = await createIgnoringShop('payer');

    await shop.owner.delete(`/deposits/${shop.deposit.id}/ignored`);
    await shop.createDeposit('오가람', 300_000);

    expect(await shop.listDeposits('unmatched')).toHaveLength(2);
  });

  it('earlier deposits leaves the later ones', async () => {
    const shop = await createDepositShop();
    await shop.createDeposit('A', 1000, '2027-03-01T00:00:00Z');
    const { id } = await shop.createDeposit('B', 1000, '2027-03-02T00:00:00Z');
    await shop.createDeposit('C', 1000, '2027-03-03T00:00:00Z');

    await shop.owner.put(`/deposits/${id}/ignored`, { scope: 'earlier' });

    expect(await shop.listDeposits('unmatched')).toMatchObject([{ payerName: 'C' }]);
  });

  it.each([
    ['GET', '/deposits'],
    ['GET', '/deposits?status=ignored'],
    ['GET', '/deposits/summary'],
    ['DELETE', '/deposits/:id/allocations'],
    ['DELETE', '/deposits/:id/ignored'],
  ])('hides the deposit from staff in %s %s', async (method, path) => {
    const { addStaff, deposit } = await createIgnoringShop('deposit');

    const response = await (await addStaff()).send(method, path.replace(':id', deposit.id));

    expect(JSON.stringify(response.body)).not.toMatch(/오가람|500000/);
  });
});

it('pages through deposits of one minute without a gap or a repeat', async () => {
  const shop = await createDepositShop();
  for (const payerName of ['A', 'B', 'C']) await shop.createDeposit(payerName, 1000);

  const firstPage = await shop.owner.get('/deposits?limit=2');
  const secondPage = await shop.owner.get(`/deposits?limit=2&cursor=${firstPage.nextCursor}`);

  const payerNames = [...firstPage.deposits, ...secondPage.deposits].map((deposit) => deposit.payerName);
  expect(payerNames.sort()).toEqual(['A', 'B', 'C']);
});
