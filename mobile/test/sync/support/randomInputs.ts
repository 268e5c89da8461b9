import { buildMadeAsOrderedRequests, buildStatusMutations, deriveMessageKey, isFinalStatus } from '@chanjang/core';
import {
  buildCounterSale,
  buildMenuChange,
  buildNewCustomer,
  buildNewMenuItem,
  buildNewOrder,
  buildOrderEdit,
  buildPayment,
  buildProduction,
} from './mutationInputs';
import { buildRandomDishInput, DISH_NAMES } from './randomDishInputs';
import { buildRandomCorrection, buildRandomLedgerInput, listVoidBuilders } from './randomMoneyInputs';
import { buildRandomStandingInput } from './randomStandingInputs';

/** Few numbers, so that two phones often create the same customer. */
const PHONE_NUMBERS = ['01011110001', '01011110002'];

function listOrderBuilders(random, phone, order) {
  const buildRandomPayment = () => buildPayment(order, random.pickElement([1000, 6000, -1000]), phone.getCurrentTime());
  const moneyBuilders = [buildRandomPayment, ...listVoidBuilders(phone, order)];
  if (order.status === 'completed' && order.total > 0) {
    return [...moneyBuilders, () => buildRandomCorrection(random, phone, order)];
  }
  if (isFinalStatus(order.status)) return moneyBuilders;
  const lines = [{ menuItemId: order.lines[0].menuItemId, qty: random.pickInteger(1, 4) }];
  const status = random.pickElement(['completed', 'cancelled']);
  return [
    ...moneyBuilders,
    () => buildOrderEdit(phone, order, { lines }),
    () => buildStatusMutations(order, status, phone.getCurrentTime()),
  ];
}

function listMenuBuilders(random, phone, menu, customerId) {
  const { id, name } = random.pickElement(menu.items);
  const lines = [{ menuItemId: id, qty: random.pickInteger(1, 3) }];
  return [
    () => buildNewOrder(phone, { menu, lines }),
    () => buildNewOrder(phone, { menu, lines, customerId }),
    () =>
      buildNewOrder(phone, { menu, lines, customerId, fulfilment: 'delivery', address: '중동 1', deliveryFee: 3000 }),
    () => buildMenuChange(menu.date, { items: [{ id, name, price: random.pickInteger(1, 9) * 1000 }] }),
    () =>
      buildCounterSale(phone, { menu, qtyByItemId: { [id]: 2 }, customerId: random.pickElement([customerId, null]) }),
    () => ({
      type: 'setMessagesSkipped',
      menuId: menu.id,
      body: {
        messageKeys: [deriveMessageKey(menu.id, 'Hello', random.pickInteger(0, 1))],
        isSkipped: random.pickBoolean(70),
      },
    }),
  ];
}

/** Leaves out the items whose production the phones count. */
function listMadeAsOrderedBuilders(menuDay, ownItemIds) {
  const items = menuDay.items.filter(({ id }) => !ownItemIds.includes(id));
  return buildMadeAsOrderedRequests([{ ...menuDay, items }], menuDay.date).map((body) => () => ({
    type: 'raiseProduction',
    body,
  }));
}

/** Sorted by phone number, since the order of the table depends on random ids. */
export function listActiveCustomers(phone) {
  const customers = phone.getReplica().customers.listBy('status', 'active');
  return customers.toSorted((first, second) => first.phone.localeCompare(second.phone));
}

/**
 * Returns a write based on what `phone` shows. The server rejects a staff member's menu changes, which gives rejected
 * mutations with dependents. Each phone counts the production of its own item, so that it knows the correct figure.
 */
export function buildRandomInput(random, { phone, ownItem }, date, ownItemIds) {
  if (random.pickBoolean(20)) return buildRandomDishInput(random, phone, date);
  const { menuDay, orders } = phone.getDay(date);
  const customers = listActiveCustomers(phone);
  const customerId = customers.length > 0 ? random.pickElement(customers).id : undefined;
  if (customerId && random.pickBoolean(25)) return buildRandomStandingInput(random, phone, date, customerId);

  const buildInput = random.pickElement([
    () => buildProduction(ownItem, random.pickInteger(1, 9)),
    () => buildNewCustomer({ phone: random.pickElement(PHONE_NUMBERS) }),
    ...(customerId ? [() => buildRandomLedgerInput(random, phone, customerId)] : []),
    () => buildNewMenuItem(date, random.pickElement(DISH_NAMES)),
    ...(menuDay ? listMadeAsOrderedBuilders(menuDay, ownItemIds) : []),
    ...(menuDay?.items.length > 0 ? listMenuBuilders(random, phone, menuDay, customerId) : []),
    ...(orders.length > 0 ? listOrderBuilders(random, phone, random.pickElement(orders)) : []),
  ]);
  return buildInput();
}
