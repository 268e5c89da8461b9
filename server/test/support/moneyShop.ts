import { completeOrder } from '@chanjang/dev/test/moneyEntries';
import { createOpenShop } from './openShop';

/** A shop whose `customer` has a completed `order` of 2 Japchae for 12,000 won, of which cashAmount is paid. */
export async function createMoneyShop({ prepaidBalance = 0, cashAmount = 0 } = {}) {
  const shop = await createOpenShop();
  const { owner, today } = shop;
  const customer = await shop.createCustomer({ prepaidBalance });
  const { id } = await completeOrder(owner, await shop.createOrder(shop.menuDay, { customerId: customer.id, qty: 2 }));
  const orderPath = `/orders/${id}`;
  const ledgerPath = `/customers/${customer.id}/prepaid-entries`;
  if (cashAmount > 0) await owner.post(`${orderPath}/payments`, { amount: cashAmount, method: 'cash' });

  return {
    ...shop,
    customer,
    order: await owner.get(orderPath),
    orderPath,
    ledgerPath,
    sendPayment: (fields) => owner.send('POST', `${orderPath}/payments`, { method: 'cash', ...fields }),
    sendCorrection: (fields) => owner.send('POST', `${orderPath}/corrections`, { reason: 'Spoiled', ...fields }),
    getBalance: async () => (await owner.get(`/customers/${customer.id}`)).prepaidBalance,
    getSettlement: () => owner.get(`/settlement?from=${today}&to=${today}`),
  };
}
