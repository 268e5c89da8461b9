import { randomBytes, randomUUID } from 'node:crypto';
import {
  buildCounterSaleMutations,
  buildCreateOrderMutation,
  buildUpdateOrderMutation,
  generateLinkToken,
  generateTemporaryNumber,
  listMenus,
  toOrderReference,
} from '@chanjang/core';
import { buildOrderRequest } from '@chanjang/dev/test/shopFixture';
import { resolveCustomer } from '@/lib/sync/replica/entityTables';

function findCustomer(phone, customerId) {
  return resolveCustomer(phone.getReplica(), customerId) ?? null;
}

/** By default, a pickup order for one of the first item of today's menu, as `phone` shows it. */
export function buildNewOrder(phone, { menu = phone.getDay().menuDay, customerId, ...fields } = {}) {
  const { store, member } = phone.getSessionState().account;
  return buildCreateOrderMutation({
    request: buildOrderRequest(menu, {
      id: randomUUID(),
      temporaryNumber: generateTemporaryNumber(randomBytes),
      ...fields,
    }),
    menu,
    customer: findCustomer(phone, customerId),
    store,
    authorship: { by: member.userId, at: phone.getCurrentTime() },
  });
}

export function buildCounterSale(phone, { menu, qtyByItemId, customerId }) {
  const { store, member } = phone.getSessionState().account;
  const authorship = { by: member.userId, at: phone.getCurrentTime() };
  const basket = { menus: [menu], qtyByItemId, customer: findCustomer(phone, customerId), store, authorship };
  return buildCounterSaleMutations(basket, 'card', {
    generateId: randomUUID,
    createTemporaryNumber: () => generateTemporaryNumber(randomBytes),
  });
}

export function buildOrderEdit(phone, order, request) {
  return buildUpdateOrderMutation(order, {
    request,
    menuItems: listMenus(phone.getDay(order.businessDate)).flatMap(({ items }) => items),
    customer: findCustomer(phone, order.customerId),
    store: phone.getSessionState().account.store,
    editedAt: phone.getCurrentTime(),
  });
}

export function buildPayment(order, amount, paidAt = new Date().toISOString()) {
  const body = { id: randomUUID(), amount, method: 'cash', paidAt };
  return { type: 'recordPayment', order: toOrderReference(order), body };
}

export function buildProduction(item, delta) {
  return { type: 'addProduction', menuItemId: item.id, itemName: item.name, body: { delta } };
}

export function buildNewCustomer(fields = {}) {
  return { type: 'createCustomer', body: { id: randomUUID(), name: 'Lee', ...fields } };
}

export function buildTopUp(customerId, amount) {
  return { type: 'addPrepaidEntry', customerId, body: { id: randomUUID(), kind: 'top_up', amount, method: 'cash' } };
}

export function buildMenuChange(date, changes) {
  return { type: 'saveMenuDay', date, body: { linkToken: generateLinkToken(randomBytes), ...changes } };
}

export function buildNewMenuItem(date, name) {
  return buildMenuChange(date, { status: 'open', items: [{ id: randomUUID(), name, price: 5000 }] });
}
