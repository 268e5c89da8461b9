import { randomUUID } from 'node:crypto';
import { completeOrder } from '@chanjang/dev/test/moneyEntries';

const at = '2027-03-10T00:30:00.000Z';

/** 18,000 won, of which 4,000 is prepaid and 14,000 is paid in cash. */
async function createPaidOrder({ owner, menuDay, customer, createOrder }) {
  const order = await completeOrder(owner, await createOrder(menuDay, { customerId: customer.id, qty: 3 }));
  return owner.post(`/orders/${order.id}/payments`, { amount: 14_000, method: 'cash' });
}

function buildCorrection(fields) {
  return { id: randomUUID(), amount: 6000, reason: 'Spoiled', createdAt: at, ...fields };
}

async function buildEntryVoid({ owner, customer }, fields) {
  const path = `/customers/${customer.id}/prepaid-entries`;
  await owner.post(path, { amount: 3000, method: 'cash', ...fields });
  return { entry: (await owner.get(path)).entries.find(({ kind }) => kind === fields.kind), at };
}

/** The part of CONTRACT_CASES that moves money. */
export const MONEY_CONTRACT_CASES = {
  recordPayment: {
    'in cash': ({ order }) => ({ order, body: { id: randomUUID(), amount: 2000, method: 'cash', paidAt: at } }),
    'of a refund as credit': async (shop) => ({
      order: await createPaidOrder(shop),
      body: { id: randomUUID(), amount: -2000, method: 'prepaid', paidAt: at },
    }),
  },
  voidPayment: {
    'in cash': async (shop) => {
      const order = await createPaidOrder(shop);
      return { order, paymentId: order.payments[0].id, at };
    },
  },
  correctOrder: {
    'of a line, with money back': async (shop) => ({
      order: await createPaidOrder(shop),
      body: buildCorrection({ lines: shop.toLines(1), refundMethod: 'cash' }),
    }),
    'with credit': async (shop) => ({
      order: await createPaidOrder(shop),
      body: buildCorrection({ refundMethod: 'prepaid' }),
    }),
  },
  voidCorrection: {
    'with credit': async (shop) => {
      const order = await createPaidOrder(shop);
      const correction = buildCorrection({ refundMethod: 'prepaid' });
      await shop.owner.post(`/orders/${order.id}/corrections`, correction);
      return { order, correctionId: correction.id, at };
    },
  },
  recordCashReceipt: {
    'of an amount': ({ order }) => ({ order, body: { amount: 2000 } }),
  },
  addPrepaidEntry: {
    'of a top-up with a bonus': ({ customer }) => ({
      customerId: customer.id,
      body: { id: randomUUID(), kind: 'top_up', amount: 50_000, bonus: 5000, method: 'cash' },
    }),
    'of a withdrawal': ({ customer }) => ({
      customerId: customer.id,
      body: { id: randomUUID(), kind: 'withdrawal', amount: 1000, method: 'cash' },
    }),
    'of an adjustment': ({ customer }) => ({
      customerId: customer.id,
      body: { id: randomUUID(), kind: 'adjustment', amount: -1000 },
    }),
  },
  voidPrepaidEntry: {
    'of a top-up with a bonus': (shop) => buildEntryVoid(shop, { kind: 'top_up', bonus: 300 }),
    'of a withdrawal': (shop) => buildEntryVoid(shop, { kind: 'withdrawal' }),
  },
};
