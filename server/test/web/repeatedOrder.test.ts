import { expect, it } from 'vitest';
import { createShop, guest, setTime } from '../support/testServer';
import { findLinkPath, loadOrderForm, readOrderForm } from './orderForm';

const QUESTION = 'You have already sent this exact order';

/** Returns a three-day sale with one order, and a function that sends that order again from a newly loaded page. */
async function createSaleWithOrder() {
  const shop = await createShop();
  const sale = await shop.openSale({ endsAt: '2027-03-12T20:00:00+09:00' });
  const repeatOrder = async () => (await loadOrderForm(sale))();
  await repeatOrder();
  return { shop, sale, repeatOrder };
}

it('asks before repeating an order of ten minutes ago', async () => {
  const { repeatOrder } = await createSaleWithOrder();
  setTime('2027-03-10T10:10:00+09:00');

  expect((await repeatOrder()).body).toContain(QUESTION);
});

it('does not lead whoever repeats an order to the first confirmation', async () => {
  const { shop, repeatOrder } = await createSaleWithOrder();
  const [order] = await shop.listOrders();

  const question = await repeatOrder();
  const repeat = await readOrderForm(question.body)();

  expect(question.body + (await guest.get(repeat.headers.location))).not.toContain(order.id);
});

it("places a repeat of yesterday's order", async () => {
  const { shop, repeatOrder } = await createSaleWithOrder();
  setTime('2027-03-11T10:00:00+09:00');

  await repeatOrder();

  expect(await shop.listOrders('2027-03-11')).toHaveLength(1);
});

it('places a repeat of a cancelled order', async () => {
  const { shop, repeatOrder } = await createSaleWithOrder();
  const [order] = await shop.listOrders();
  await shop.owner.patch(`/orders/${order.id}/status`, { status: 'cancelled' });

  await repeatOrder();

  expect(await shop.listOrders()).toMatchObject([{ status: 'cancelled' }, { status: 'new' }]);
});

it('places a cancelled order again from the page that Back has restored', async () => {
  const shop = await createShop();
  const submitForm = await loadOrderForm(await shop.openMenuDay());
  await guest.send('POST', `${(await submitForm()).headers.location}/cancel`);

  await submitForm();

  expect(await shop.listOrders()).toMatchObject([{ status: 'cancelled' }, { status: 'new' }]);
});

it("asks before a second repeat of yesterday's order", async () => {
  const { repeatOrder } = await createSaleWithOrder();
  setTime('2027-03-11T10:00:00+09:00');
  await repeatOrder();

  expect((await repeatOrder()).body).toContain(QUESTION);
});

it("creates one order for simultaneous posts that repeat yesterday's order", async () => {
  const { shop, sale } = await createSaleWithOrder();
  setTime('2027-03-11T10:00:00+09:00');
  const submitForm = await loadOrderForm(sale);

  await Promise.all([submitForm(), submitForm()]);

  expect(await shop.listOrders('2027-03-11')).toHaveLength(1);
});

it('places the same order through "Order more" and the menu choice of the store link', async () => {
  const shop = await createShop();
  await shop.openMenuDay();
  const { headers } = await (await loadOrderForm(shop.store))();
  await shop.openSale();
  const confirmationPage = await guest.get(headers.location);
  const choicePage = await guest.get(findLinkPath(confirmationPage, 'Order more'));
  const submitForm = readOrderForm(await guest.get(findLinkPath(choicePage, 'Menu for')));

  await submitForm();

  expect(await shop.listOrders()).toHaveLength(2);
});
