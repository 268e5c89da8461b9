import { buildStatusMutations, calculateSlipHash, isOrderPrinted } from '@chanjang/core';
import { readOrderForm } from '@chanjang/server/test/web/orderForm';
import { expect, it } from 'vitest';
import { startShopPhone } from './support/startShopPhone';

async function startPhoneWithLinkOrder() {
  const { phone, shop, menu } = await startShopPhone();
  const { confirmationPath } = (await shop.submitLinkOrder(menu)).body;
  await phone.pullChanges();
  const getDisplayedOrder = () => phone.getDay(menu.date).orders[0];
  return {
    phone,
    shop,
    getDisplayedOrder,
    changeQty: async (qty) => readOrderForm(await shop.guest.get(`${confirmationPath}/change`))({ qty }),
    confirmOrder: () =>
      phone.saveMutation(buildStatusMutations(getDisplayedOrder(), 'confirmed', shop.store.createdAt)),
  };
}

it("rejects a confirmation that was saved offline before the customer's change", async () => {
  const { phone, changeQty, confirmOrder, getDisplayedOrder } = await startPhoneWithLinkOrder();
  phone.goOffline();
  await confirmOrder();
  await changeQty('3');

  await phone.syncChanges();

  expect(getDisplayedOrder()).toMatchObject({ status: 'new', lines: [{ qty: 3 }] });
  expect(phone.getQueueState().rejected).toMatchObject([{ error: { code: 'changed_by_customer' } }]);
});

it('confirms a change that the phone has displayed', async () => {
  const { phone, shop, changeQty, confirmOrder } = await startPhoneWithLinkOrder();
  await changeQty('3');
  await phone.pullChanges();

  await confirmOrder();

  expect(await shop.listOrders()).toMatchObject([{ status: 'confirmed' }]);
});

it("reports a customer's change in the pull that receives it", async () => {
  const { phone, changeQty } = await startPhoneWithLinkOrder();
  await changeQty('3');

  await phone.pullChanges();

  const { customerUpdatedOrders } = phone.getSessionState().syncEngine.puller.store.getState();
  expect(customerUpdatedOrders).toMatchObject([{ lines: [{ qty: 3 }] }]);
});

it("outdates a printed slip with a customer's change", async () => {
  const { phone, shop, changeQty, getDisplayedOrder } = await startPhoneWithLinkOrder();
  const order = getDisplayedOrder();
  await shop.owner.put(`/orders/${order.id}/printed`, { printedHash: calculateSlipHash(order) });

  await changeQty('3');
  await phone.pullChanges();

  expect(getDisplayedOrder().printedHash).not.toBeNull();
  expect(isOrderPrinted(getDisplayedOrder())).toBe(false);
});
