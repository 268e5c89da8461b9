import { randomBytes, randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  buildCorrectionMutation,
  buildStatusMutations,
  calculateSlipHash,
  generateLinkToken,
  toOrderReference,
} from '@chanjang/core';
import {
  buildNewCustomer,
  buildNewMenuItem,
  buildNewOrder,
  buildOrderEdit,
  buildPayment,
  buildProduction,
  buildTopUp,
} from '@/test/sync/support/mutationInputs';

const generateToken = () => generateLinkToken(randomBytes);

function listMenuMutations({ today, menu, sale }) {
  const [firstItem, secondItem, thirdItem] = menu.items;
  const saleItem = { id: randomUUID(), name: '배추김치', price: 20_000, salePrice: 18_000 };
  const { startsAt, endsAt } = sale;
  return [
    buildNewMenuItem(addCalendarDays(today, 1), '고사리나물'),
    { type: 'copyMenuDay', source: menu, body: { date: addCalendarDays(today, 2), linkToken: generateToken() } },
    {
      type: 'createSale',
      body: { id: randomUUID(), linkToken: generateToken(), title: '김장', startsAt, endsAt, items: [saleItem] },
    },
    { type: 'updateSale', saleId: sale.id, body: { title: '마감 세일' } },
    buildProduction(firstItem, 12),
    { type: 'raiseProduction', body: { date: today, items: [{ menuItemId: secondItem.id, minProducedQty: 3 }] } },
    { type: 'setSoldOut', menuItemId: thirdItem.id, itemName: thirdItem.name, body: { soldOut: true } },
    { type: 'setMessagesSkipped', menuId: menu.id, body: { messageKeys: [randomUUID()], isSkipped: true } },
  ];
}

function listCatalogMutations({ today, menu, customer, standingOrder }) {
  const { dishId, name: dishName } = menu.items[1];
  const duplicateDish = { id: randomUUID(), name: '무생채', price: 3500 };
  const date = addCalendarDays(today, 3);
  const schedule = { weekdays: [1, 2, 3, 4, 5, 6, 7], startsOn: date, endsOn: date, fulfilment: 'pickup' };
  return [
    { type: 'createDish', body: duplicateDish },
    { type: 'updateDish', dishId, dishName, body: { origin: '무: 국내산', isTaxExempt: true } },
    { type: 'mergeDishes', dishId, dishName, sourceName: duplicateDish.name, body: { sourceId: duplicateDish.id } },
    { type: 'updateCategories', body: { renamed: { from: '볶음', to: '메인' } } },
    {
      type: 'createStandingOrder',
      body: { ...schedule, id: randomUUID(), customerId: customer.id, lines: [{ dishId, qty: 2 }] },
    },
    { type: 'updateStandingOrder', standingOrderId: standingOrder.id, customerId: customer.id, body: { memo: '3층' } },
    { type: 'createDueOrders', date, body: { linkToken: generateToken() } },
  ];
}

async function listCustomerMutations({ owner, customer }, at) {
  const { entries } = await owner.get(`/customers/${customer.id}/prepaid-entries`);
  return [
    buildNewCustomer({ name: '박다솜', phone: '01000000004' }),
    { type: 'updateCustomer', customerId: customer.id, body: { otherPhones: ['0320000001'] } },
    buildTopUp(customer.id, 50_000),
    { type: 'voidPrepaidEntry', entry: { ...entries.find(({ kind }) => kind === 'top_up'), bonus: 0 }, at },
  ];
}

function listOrderMutations({ customer, correctedOrder, linkOrder }, phone, at) {
  const delivery = buildNewOrder(phone, { qty: 3, customerId: customer.id, fulfilment: 'delivery', address: '중동 1' });
  const counterSale = buildNewOrder(phone, { source: 'instore', isCounterSale: true });
  const wrongPayment = buildPayment(counterSale.expectedOrder, 350);
  const order = toOrderReference(correctedOrder);
  const [correction] = correctedOrder.corrections;
  const newCorrection = { id: randomUUID(), amount: 2000, reason: '상함', refundMethod: 'cash' };
  return [
    delivery,
    buildOrderEdit(phone, delivery.expectedOrder, { memo: '문 앞', requestedTime: '17:00' }),
    counterSale,
    wrongPayment,
    { type: 'voidPayment', order: wrongPayment.order, paymentId: wrongPayment.body.id, amount: 350, at },
    buildPayment(counterSale.expectedOrder, 3500),
    buildCorrectionMutation(correctedOrder, newCorrection, { by: correctedOrder.createdBy, at }),
    { type: 'voidCorrection', order, correctionId: correction.id, amount: correction.amount, at },
    { type: 'recordCashReceipt', order, body: { amount: 11_000 } },
    ...buildStatusMutations(linkOrder, 'confirmed', at),
    { type: 'markPrinted', order: toOrderReference(linkOrder), body: { printedHash: calculateSlipHash(linkOrder) } },
    { type: 'resolveStockConflict', order: toOrderReference(linkOrder) },
  ];
}

/** Leaves `phone` with a stock conflict, a rejected mutation, and a pending mutation of every type. */
export async function queueMutations(shop, phone) {
  phone.goOffline();
  await phone.saveMutation(buildNewOrder(phone, { menu: shop.sale, qty: 2 }));
  await phone.saveMutation(buildOrderEdit(phone, shop.correctedOrder, { memo: '완료 후 수정' }));
  await phone.syncChanges();

  phone.goOffline();
  const at = phone.getCurrentTime();
  const mutations = [
    ...(await listCustomerMutations(shop, at)),
    ...listOrderMutations(shop, phone, at),
    ...listMenuMutations(shop),
    ...listCatalogMutations(shop),
  ];
  for (const mutation of mutations) await phone.saveMutation(mutation);
}
