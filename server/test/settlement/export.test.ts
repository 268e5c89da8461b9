import { addCalendarDays } from '@chanjang/core';
import { completeOrder } from '@chanjang/dev/test/moneyEntries';
import { buildBundleMenuFields } from '@chanjang/dev/test/shopFixture';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { read, utils } from 'xlsx';
import { createMoneyShop } from '../support/moneyShop';
import { createOpenShop } from '../support/openShop';
import { app, database } from '../support/testServer';

const sumColumn = (rows, column) => rows.reduce((sum, row) => sum + row[column], 0);

/** Returns the rows of each sheet, by sheet name. A row is keyed by the header. */
async function readExport({ owner, today }, { from = today, language = 'en' } = {}) {
  const { rawPayload } = await app.inject({
    url: `/settlement/export?from=${from}&to=${today}`,
    headers: { authorization: `Bearer ${owner.token}`, 'accept-language': language },
  });
  const sheets = Object.entries(read(rawPayload).Sheets);
  return Object.fromEntries(sheets.map(([name, sheet]) => [name, utils.sheet_to_json(sheet)]));
}

it('has a row for each order line', async () => {
  const shop = await createMoneyShop();
  await shop.sendCorrection({ amount: 500 });

  expect((await readExport(shop))['Order lines']).toEqual([
    {
      Date: shop.today,
      'Order number': 1,
      Customer: 'Kim',
      Item: 'Japchae',
      Quantity: 2,
      'Unit price': 6000,
      Amount: 12_000,
      Discounts: 0,
      Corrections: 500,
      Revenue: 11_500,
      'Taxable sales': 11_500,
      'VAT-exempt sales': 0,
    },
  ]);
});

it('has a row for each payment and top-up', async () => {
  const shop = await createMoneyShop({ prepaidBalance: 4000, cashAmount: 8000 });

  expect((await readExport(shop)).Payments).toMatchObject([
    { Kind: 'Payment', Method: 'Cash', Amount: 8000, Customer: 'Kim', 'Order date': shop.today, 'Order number': 1 },
    { Kind: 'Top-up', Method: 'Cash', Amount: 4000, Customer: 'Kim' },
  ]);
});

it.each(['=1+1', '007', '<b>김&이</b> "🍱"', '_x0041_'])('keeps the name %j as text', async (name) => {
  const shop = await createOpenShop({ item: { name } });
  await shop.createOrder(shop.menuDay);

  expect((await readExport(shop))['Order lines'][0].Item).toBe(name);
});

it('has every sheet for a range without orders', async () => {
  expect(Object.keys(await readExport(await createOpenShop()))).toHaveLength(6);
});

it('follows Accept-Language', async () => {
  expect(await readExport(await createOpenShop(), { language: 'ko' })).toHaveProperty('주문 내역');
});

it('names the limit for more than 100,000 orders', async () => {
  const { owner, store, today } = await createMoneyShop();
  await database.updateTable('dailyOrderTotals').set({ orderCount: 100_001 }).where('storeId', '=', store.id).execute();

  const { body } = await owner.send('GET', `/settlement/export?from=${today}&to=${today}`);

  expect(body.message).toBe('An export holds at most 100,000 orders. Choose fewer days');
});

const orderArbitrary = fc.record({
  dayIndex: fc.nat(1),
  quantities: fc.array(fc.integer({ min: 2, max: 4 }), { minLength: 1, maxLength: 3 }),
  firstLineOptions: fc.constantFrom({}, { freeQty: 1 }, { customUnitPrice: 3333 }),
  fulfilment: fc.constantFrom('pickup', 'delivery'),
  manualDiscount: fc.nat(1000),
  amount: fc.integer({ min: 1, max: 2000 }),
  operation: fc.constantFrom('edited', 'cancelled', 'paymentVoided', 'corrected', 'lineCorrected'),
});

async function createRandomOrder(shop, menuDay, { quantities, firstLineOptions, amount, operation, ...fields }) {
  const lines = quantities.map((qty, index) => ({ menuItemId: menuDay.items[index].id, qty }));
  const firstUnit = { ...lines[0], qty: 1 };
  const order = await shop.createOrder(menuDay, {
    ...fields,
    lines: lines.with(0, { ...lines[0], ...firstLineOptions }),
    address: '중동 1',
  });
  const path = `/orders/${order.id}`;
  const { payments } = await shop.owner.post(`${path}/payments`, { amount: order.total, method: 'transfer' });

  if (operation === 'edited') return shop.owner.patch(path, { lines: [firstUnit] });
  if (operation === 'cancelled') return shop.owner.patch(`${path}/status`, { status: 'cancelled' });
  if (operation === 'paymentVoided') return shop.owner.delete(`${path}/payments/${payments[0].id}`);
  await completeOrder(shop.owner, order);
  const correctedLines = operation === 'lineCorrected' ? [firstUnit] : [];
  return shop.owner.post(`${path}/corrections`, {
    amount,
    reason: 'Spoiled',
    lines: correctedLines,
    refundMethod: 'cash',
  });
}

it('has rows that add up to the settlement, in which taxable and exempt sales add up to the total', async () => {
  const exemptAmounts = [];
  const ordersArbitrary = fc.noBias(fc.array(orderArbitrary, { minLength: 6, maxLength: 10 }));
  const property = fc.asyncProperty(ordersArbitrary, fc.nat(1), async (inputs, changedDayIndex) => {
    const shop = await createOpenShop(buildBundleMenuFields());
    const from = addCalendarDays(shop.today, -1);
    const menuDays = [await shop.openMenuDay({ date: from, ...buildBundleMenuFields() }), shop.menuDay];
    const [firstDishPath, secondDishPath] = shop.menuDay.items.map(({ dishId }) => `/dishes/${dishId}`);
    await shop.updateStore({ defaultDeliveryFee: 3000 });
    await shop.createCustomer({ prepaidBalance: 5000 });
    await shop.owner.patch(firstDishPath, { isTaxExempt: true });
    for (const { dayIndex, ...input } of inputs) await createRandomOrder(shop, menuDays[dayIndex], input);
    await shop.owner.patch(secondDishPath, { isTaxExempt: true, taxChangeFrom: menuDays[changedDayIndex].date });

    const { overall, moneyReceived } = await shop.owner.get(`/settlement?from=${from}&to=${shop.today}`);
    const { 'Order lines': lineRows, Payments: paymentRows } = await readExport(shop, { from });

    exemptAmounts.push(overall.taxExemptAmount);
    expect(overall.taxableAmount + overall.taxExemptAmount).toBe(overall.total);
    expect(overall).toMatchObject({
      subtotal: sumColumn(lineRows, 'Amount') - overall.deliveryFee,
      discount: sumColumn(lineRows, 'Discounts'),
      correctionAmount: sumColumn(lineRows, 'Corrections'),
      total: sumColumn(lineRows, 'Revenue'),
      taxableAmount: sumColumn(lineRows, 'Taxable sales'),
      taxExemptAmount: sumColumn(lineRows, 'VAT-exempt sales'),
    });
    expect(sumColumn(paymentRows, 'Amount')).toBe(
      sumColumn(moneyReceived, 'paymentAmount') + sumColumn(moneyReceived, 'topUpAmount'),
    );
  });

  await fc.assert(property, { seed: 20_270_310, numRuns: 10 });

  expect(exemptAmounts).not.toContain(0);
}, 120_000);
