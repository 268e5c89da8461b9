import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';

const DETAILS = { requestedTime: '17:30', payerName: '김철수', cashReceiptNumber: '1234567890' };

it('stores the details of a staff order', async () => {
  const shop = await createOpenShop();

  expect(await shop.createOrder(shop.menuDay, DETAILS)).toMatchObject(DETAILS);
});

it('stores the details of a link order', async () => {
  const shop = await createOpenShop();

  await shop.submitLinkOrder(shop.menuDay, DETAILS);

  expect(await shop.listOrders()).toMatchObject([DETAILS]);
});

it.each([
  ['123-45-67890', '1234567890'],
  ['010 0000 1234', '01000001234'],
  [' ', null],
])('stores the cashReceiptNumber %j as %j', async (cashReceiptNumber, expectedNumber) => {
  const shop = await createOpenShop();

  expect((await shop.createOrder(shop.menuDay, { cashReceiptNumber })).cashReceiptNumber).toBe(expectedNumber);
});

it.each([
  [{ requestedTime: '24:00' }, 'Enter a time such as 17:30'],
  [{ requestedTime: '17:30:00' }, 'Enter a time such as 17:30'],
  [{ cashReceiptNumber: '1234' }, 'Enter a mobile number or a 10-digit business number'],
])('rejects %j', async (fields, expectedMessage) => {
  const shop = await createOpenShop();
  const order = await shop.createOrder(shop.menuDay);

  const response = await shop.editOrder(order, fields);

  expect(response).toMatchObject({ statusCode: 400, body: { message: expect.stringContaining(expectedMessage) } });
});

it('records a cleared requestedTime in the history', async () => {
  const shop = await createOpenShop();
  const order = await shop.createOrder(shop.menuDay, DETAILS);

  const { body } = await shop.editOrder(order, { requestedTime: null });

  expect(body).toMatchObject({
    ...DETAILS,
    requestedTime: null,
    editEvents: [{ field: 'requestedTime', from: '17:30', to: null }],
  });
});

it.each([
  [{ payerName: '김철수', cashReceiptNumber: '1234567890' }, 200],
  [{ requestedTime: '17:30' }, 409],
])('answers %j on a completed order with %i', async (fields, expectedStatusCode) => {
  const shop = await createOpenShop();
  const order = await shop.createOrder(shop.menuDay);
  for (const status of ['confirmed', 'ready', 'completed']) await shop.changeStatus(order, status);

  expect((await shop.editOrder(order, fields)).statusCode).toBe(expectedStatusCode);
});

it('clears payerName, cashReceiptNumber and their history when the customer is anonymized', async () => {
  const shop = await createOpenShop();
  const customer = await shop.createCustomer();
  const order = await shop.createOrder(shop.menuDay, { customerId: customer.id });
  await shop.editOrder(order, DETAILS);

  await shop.owner.delete(`/customers/${customer.id}`);

  expect(JSON.stringify(await shop.listOrders())).not.toMatch(/김철수|1234567890/);
});
