import { addCalendarDays } from '@chanjang/core';
import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';

/** A shop that sells Kimchi for 4,000 won and Japchae for 6,000 won. */
async function createTaxShop({ isTaxExempt }) {
  const shop = await createOpenShop({ items: [{ name: 'Kimchi', price: 4000 }, {}] });
  const updateKimchi = (fields) => shop.owner.send('PATCH', `/dishes/${shop.menuDay.items[0].dishId}`, fields);
  await updateKimchi({ isTaxExempt });

  async function getTaxSplit(date = shop.today) {
    const { taxableAmount, taxExemptAmount } = (await shop.owner.get(`/settlement?from=${date}&to=${date}`)).overall;
    return { taxableAmount, taxExemptAmount };
  }
  return { ...shop, updateKimchi, getTaxSplit };
}

it('spreads a discount over both kinds of sales, and counts the delivery fee as taxable', async () => {
  const shop = await createTaxShop({ isTaxExempt: true });
  const delivery = { fulfilment: 'delivery', address: '중동 1', deliveryFee: 3000 };

  await shop.createOrder(shop.menuDay, { lines: shop.toLines(1, 1), manualDiscount: 1000, ...delivery });

  expect(await shop.getTaxSplit()).toEqual({ taxableAmount: 8400, taxExemptAmount: 3600 });
});

it('gives the line of a link order the flag of its dish', async () => {
  const shop = await createTaxShop({ isTaxExempt: true });

  await shop.submitLinkOrder(shop.menuDay);

  expect(await shop.getTaxSplit()).toEqual({ taxableAmount: 0, taxExemptAmount: 4000 });
});

it('takes a cancelled order out of both', async () => {
  const shop = await createTaxShop({ isTaxExempt: true });

  await shop.changeStatus(await shop.createOrder(shop.menuDay, { lines: shop.toLines(1, 1) }), 'cancelled');

  expect(await shop.getTaxSplit()).toEqual({ taxableAmount: 0, taxExemptAmount: 0 });
});

describe("a change of a dish's flag", () => {
  it('leaves existing lines alone without taxChangeFrom, also when they are edited', async () => {
    const shop = await createTaxShop({ isTaxExempt: true });
    const order = await shop.createOrder(shop.menuDay);

    await shop.updateKimchi({ isTaxExempt: false });
    await shop.editOrder(order, { lines: shop.toLines(2, 1) });

    expect(await shop.getTaxSplit()).toEqual({ taxableAmount: 6000, taxExemptAmount: 8000 });
  });

  it("changes the dish's lines from taxChangeFrom on", async () => {
    const shop = await createTaxShop({ isTaxExempt: false });
    await shop.createOrder(shop.menuDay, { lines: shop.toLines(1, 1) });

    await shop.updateKimchi({ isTaxExempt: true, taxChangeFrom: shop.today });

    expect(await shop.getTaxSplit()).toEqual({ taxableAmount: 6000, taxExemptAmount: 4000 });
  });

  it('leaves the orders before taxChangeFrom alone', async () => {
    const shop = await createTaxShop({ isTaxExempt: false });
    const yesterday = addCalendarDays(shop.today, -1);
    await shop.createOrder(await shop.openMenuDay({ date: yesterday, items: [{ name: 'Kimchi', price: 4000 }] }));

    await shop.updateKimchi({ isTaxExempt: true, taxChangeFrom: shop.today });

    expect(await shop.getTaxSplit(yesterday)).toEqual({ taxableAmount: 4000, taxExemptAmount: 0 });
  });

  it('adds nothing for a cancelled order', async () => {
    const shop = await createTaxShop({ isTaxExempt: false });
    await shop.changeStatus(await shop.createOrder(shop.menuDay), 'cancelled');

    const { statusCode } = await shop.updateKimchi({ isTaxExempt: true, taxChangeFrom: shop.today });

    expect(statusCode).toBe(200);
    expect(await shop.getTaxSplit()).toEqual({ taxableAmount: 0, taxExemptAmount: 0 });
  });

  it('is undone by the opposite change from the same date', async () => {
    const shop = await createTaxShop({ isTaxExempt: false });
    await shop.createOrder(shop.menuDay);
    await shop.updateKimchi({ isTaxExempt: true, taxChangeFrom: shop.today });

    await shop.updateKimchi({ isTaxExempt: false, taxChangeFrom: shop.today });

    expect(await shop.getTaxSplit()).toEqual({ taxableAmount: 4000, taxExemptAmount: 0 });
  });

  it('cannot start after today', async () => {
    const shop = await createTaxShop({ isTaxExempt: false });

    const { body } = await shop.updateKimchi({ isTaxExempt: true, taxChangeFrom: addCalendarDays(shop.today, 1) });

    expect(body.code).toBe('tax_date_in_future');
  });
});
