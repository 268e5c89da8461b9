import { randomUUID } from 'node:crypto';
import { buildOrderRequest } from './shopFixture';

export async function completeOrder(client, { id }) {
  await client.patch(`/orders/${id}/status`, { status: 'confirmed' });
  await client.patch(`/orders/${id}/status`, { status: 'ready' });
  return client.patch(`/orders/${id}/status`, { status: 'completed' });
}

/** Records one entry of each kind that can be voided, and returns their ids as buildRouteExamples takes them. */
export async function createMoneyEntries(client, menu, customerId) {
  const { id } = await completeOrder(client, await client.post('/orders', buildOrderRequest(menu)));
  const ids = {
    completedOrderId: id,
    paymentId: randomUUID(),
    correctionId: randomUUID(),
    prepaidEntryId: randomUUID(),
  };
  const cash = { amount: 1000, method: 'cash' };
  await client.post(`/orders/${id}/payments`, { id: ids.paymentId, ...cash });
  await client.post(`/orders/${id}/corrections`, { id: ids.correctionId, amount: 500, reason: 'Late' });
  await client.post(`/customers/${customerId}/prepaid-entries`, { id: ids.prepaidEntryId, kind: 'top_up', ...cash });
  return ids;
}
