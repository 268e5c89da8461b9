import { createDeposit } from '@chanjang/dev/test/deposits';
import { createOpenShop } from '../support/openShop';

/** 09:03 on 2027-03-10 in Korea, shortly before the server's time. */
export const DEPOSIT_TIME = '2027-03-10T00:03:00.000Z';

/** Each row is [time, payer, deposit, balance]. */
export function buildBankCsv(...rows) {
  const lines = rows.map(([time, payerName, amount, balance = '']) => [time, payerName, 0, amount, balance].join());
  return ['거래일시,보낸분/받는분,출금액,입금액,잔액', ...lines].join('\n');
}

export function buildBankUpload(content, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([content]), 'bank');
  return form;
}

/** A shop whose one item costs 6,000 won. */
export async function createDepositShop() {
  const shop = await createOpenShop();
  const { owner } = shop;
  const listDeposits = async (status?) =>
    (await owner.get(status ? `/deposits?status=${status}` : '/deposits')).deposits;

  return {
    ...shop,
    listDeposits,
    importText: (text) => owner.post('/deposits/import-text', { text }),
    /** Resolves to the response body, also for a rejected file. */
    importFile: async (content, fields?) =>
      (await owner.send('POST', '/deposits/import', buildBankUpload(content, fields))).body,
    createDeposit: (payerName, amount, depositedAt = DEPOSIT_TIME) =>
      createDeposit(owner, { payerName, amount, depositedAt }),
    getDeposit: async ({ id }) => (await listDeposits()).find((deposit) => deposit.id === id),
    getOrder: ({ id }) => owner.get(`/orders/${id}`),
    sendAllocation: ({ id }, body, client = owner) =>
      client.send('POST', `/deposits/${id}/allocations`, { orders: [], ...body }),
    sendUndo: ({ id }, client = owner) => client.send('DELETE', `/deposits/${id}/allocations`),
  };
}

/** Adds `customer` 한솔비 with an `order` for 12,000 won, and an unmatched `deposit` from payerName. */
export async function createOwedShop({ payerName = '한솔비', amount = 12_000 } = {}) {
  const shop = await createDepositShop();
  const customer = await shop.createCustomer({ name: '한솔비' });
  const addOrder = (qty = 2) => shop.createOrder(shop.menuDay, { customerId: customer.id, qty });
  const order = await addOrder();
  const deposit = await shop.createDeposit(payerName, amount);
  const payOrder = (fields = {}, client?) =>
    shop.sendAllocation(deposit, { orders: [{ orderId: order.id, amount, ...fields }] }, client);
  return { ...shop, customer, order, deposit, addOrder, payOrder };
}
