import { stringify } from 'node:querystring';
import { addCalendarDays, toTimestamp } from '@chanjang/core';
import { generateEmail, generatePhone } from './shopFixture';

/**
 * Returns a well-formed request for each API route, by "<method> <route pattern>". `ids` names existing entities.
 * The access tests, the invalid-input tests and the benchmarks all iterate over these.
 */
export function buildRouteExamples(date, ids) {
  const { storeId, memberId, inviteCode, passkeyId, menuDayId, menuItemId, saleId, saleItemId } = ids;
  const { customerId, duplicateCustomerId, orderId, alertOrderId, linkToken } = ids;
  const { completedOrderId, paymentId, correctionId, prepaidEntryId, depositId } = ids;
  const { standingOrderId, dishId, duplicateDishId } = ids;
  const lines = [{ menuItemId, qty: 1, unitPrice: 6000 }];
  const delivery = { fulfilment: 'delivery', address: '중동 푸른마을 101동 902호', memo: '문 앞에 놓아 주세요' };
  const orderFields = { ...delivery, customerId, source: 'text', deliveryFee: 3000, rawMessage: '잡채 하나', lines };
  const item = { name: 'Japchae', description: '300 g', price: 6000, closingQty: 99_999, soldOut: false };
  const timestamp = toTimestamp(date, '00:00');
  const saleFields = {
    title: 'Clearance',
    startsAt: timestamp,
    endsAt: toTimestamp(date, '23:59'),
    fulfilmentDate: date,
  };
  const customerFields = {
    name: 'Kim',
    phone: generatePhone(),
    aliases: ['도담맘'],
    region: '중동',
    address: '중동 1',
    note: 'Mild',
  };
  const dishFields = {
    name: 'Glass noodles',
    price: 6000,
    closingQty: 20,
    category: '볶음',
    origin: '돼지고기: 국내산',
    allergens: ['pork'],
    aliases: ['당면'],
    sizes: [{ label: '대', price: 9000 }],
  };
  const standingFields = {
    ...delivery,
    weekdays: [1, 3, 5],
    startsOn: addCalendarDays(date, 7),
    endsOn: addCalendarDays(date, 90),
    skippedDates: [addCalendarDays(date, 14)],
    requestedTime: '11:30',
    lines: [{ dishId, qty: 10, customUnitPrice: 5500 }],
  };
  const credential = { id: 'AAAA', rawId: 'AAAA', type: 'public-key' };

  const examples = {
    'GET /health': {},
    'GET /openapi.json': {},
    'GET /.well-known/apple-app-site-association': {},
    'GET /.well-known/assetlinks.json': {},
    'GET /auth/methods': {},
    'POST /auth/passkey-options': {},
    'POST /auth/request-code': { body: { email: generateEmail() } },
    'POST /auth/verify': { body: { email: generateEmail(), code: '123456' } },
    'GET /link/:token': { parameter: linkToken },
    'POST /link/:token': { parameter: linkToken, body: { ...delivery, name: 'Kim', phone: generatePhone(), lines } },

    'GET /me': {},
    'PATCH /me': { body: { displayName: 'Sodam' } },
    'DELETE /me': { query: { storeName: 'Another name' } },
    'DELETE /auth/session': {},
    'GET /passkeys': {},
    'POST /passkeys/options': {},
    'POST /passkeys': {
      body: {
        name: 'iPhone',
        credential: { ...credential, response: { clientDataJSON: 'e30', attestationObject: '' } },
      },
    },
    'DELETE /passkeys/:id': { parameter: passkeyId },

    'POST /stores': {
      body: { name: 'Sodam', regions: ['중동'], defaultDeliveryFee: 3000, locale: 'ko', displayName: 'Nam' },
    },
    'PATCH /stores/:id': {
      parameter: storeId,
      body: {
        name: 'Sodam',
        regions: ['중동', '상동'],
        phone: '0320000000',
        bankAccount: '농협 000',
        notifyChatId: '1001',
        usualCutoff: { daysBefore: 0, time: '23:59' },
        freeDeliveryThreshold: 30_000,
      },
    },
    'DELETE /stores/:id': { parameter: storeId },
    'POST /stores/:id/replace-link': { parameter: storeId },
    'PUT /stores/:id/logo': { parameter: storeId },
    'DELETE /stores/:id/logo': { parameter: storeId },
    'GET /members': {},
    'DELETE /members/:id': { parameter: memberId },
    'GET /invites': {},
    'POST /invites': { body: {} },
    'DELETE /invites/:code': { parameter: inviteCode },
    'POST /invites/redeem': { body: { code: 'ABCDEF', displayName: 'Jisu' } },
    'POST /notifications/test': {},
    'GET /notification-alerts': { query: { limit: 50, cursor: 0 } },
    'POST /notification-alerts/:id/resend': { parameter: alertOrderId },
    'DELETE /notification-alerts/:id': { parameter: alertOrderId },

    'GET /menu-days': { query: { limit: 14, cursor: date } },
    'GET /menu-days/:date': { parameter: date },
    'PUT /menu-days/:date': {
      parameter: date,
      body: {
        status: 'open',
        cutoffAt: null,
        notice: 'Pickup from 4',
        items: [{ ...item, id: menuItemId, dishId, sizeLabel: '대' }],
      },
    },
    'POST /menu-days/:id/copy': { parameter: menuDayId, body: { date: addCalendarDays(date, 1) } },
    'POST /menu-days/:id/replace-link': { parameter: menuDayId },
    'PATCH /menus/:id/skipped-messages': {
      parameter: menuDayId,
      body: { messageKeys: [crypto.randomUUID()], isSkipped: true },
    },
    'PATCH /menu-items/:id': { parameter: menuItemId, body: { soldOut: false } },
    'POST /menu-items/:id/production': { parameter: menuItemId, body: { delta: 1 } },
    'GET /dishes': {},
    'GET /dishes/:id': { parameter: dishId },
    'POST /dishes': { body: { ...dishFields, name: 'Bulgogi' } },
    'PATCH /dishes/:id': { parameter: dishId, body: dishFields },
    'POST /dishes/:id/merge': { parameter: dishId, body: { sourceId: duplicateDishId } },
    'PUT /dishes/:id/photo': { parameter: dishId },
    'DELETE /dishes/:id/photo': { parameter: dishId },
    'PATCH /dish-categories': { body: { renamed: { from: '볶음', to: '메인' }, sortedNames: ['메인'] } },
    'GET /standing-orders': {},
    'GET /standing-orders/:id': { parameter: standingOrderId },
    'POST /standing-orders': { body: { ...standingFields, customerId } },
    'PATCH /standing-orders/:id': {
      parameter: standingOrderId,
      body: { ...standingFields, updatesOrders: true, keptDates: [date] },
    },
    'POST /menu-days/:date/due-orders': { parameter: addCalendarDays(date, 7), body: {} },
    'GET /sales': { query: { limit: 50 } },
    'GET /sales/:id': { parameter: saleId },
    'POST /sales': { body: { ...saleFields, status: 'open', items: [{ ...item, salePrice: 4000 }] } },
    'PATCH /sales/:id': {
      parameter: saleId,
      body: { ...saleFields, items: [{ ...item, id: saleItemId, salePrice: 4000 }] },
    },
    'DELETE /sales/:id': { parameter: saleId },
    'POST /sales/:id/replace-link': { parameter: saleId },

    'GET /changes': { query: { date: addCalendarDays(date, -30) } },
    'POST /status-board/production': { body: { date, items: [{ menuItemId, minProducedQty: 5 }] } },
    'GET /status-board': { query: { date } },
    'GET /orders': { query: { date, limit: 50, cursor: 0 } },
    'GET /orders/:id': { parameter: orderId },
    'POST /orders': { body: { ...orderFields, menuDayId, temporaryNumber: 'P-7KQ2M', createdAt: timestamp } },
    'PATCH /orders/:id': { parameter: orderId, body: orderFields },
    'PATCH /orders/:id/status': { parameter: orderId, body: { status: 'confirmed', at: timestamp } },
    'POST /orders/:id/payments': { parameter: orderId, body: { amount: 1000, method: 'cash', paidAt: timestamp } },
    'DELETE /orders/:id/payments/:paymentId': {
      parameter: completedOrderId,
      childParameter: paymentId,
      query: { at: timestamp },
    },
    'POST /orders/:id/corrections': {
      parameter: completedOrderId,
      body: {
        amount: 1000,
        reason: 'Spoiled',
        lines: [{ menuItemId, qty: 1 }],
        refundMethod: 'cash',
        createdAt: timestamp,
      },
    },
    'DELETE /orders/:id/corrections/:correctionId': { parameter: completedOrderId, childParameter: correctionId },
    'PUT /orders/:id/printed': { parameter: orderId, body: { printedHash: '0123abcd' } },
    'DELETE /orders/:id/stock-conflict': { parameter: orderId },

    'GET /settlement': { query: { from: addCalendarDays(date, -30), to: date } },
    'GET /settlement/export': { query: { from: date, to: date } },
    'GET /cash-receipts': { query: { limit: 50 } },
    'PUT /orders/:id/cash-receipt': { parameter: orderId, body: { amount: 1000 } },
    'GET /customers/:id/statement': { parameter: customerId, query: { from: addCalendarDays(date, -30), to: date } },
    'GET /unpaid-balances': { query: { limit: 50, cursor: 0 } },
    'GET /unpaid-orders': { query: { customerId, limit: 50 } },

    'POST /deposits/import': {},
    'POST /deposits/import-text': { body: { text: '32,000원 입금\n한솔비 → 내 토스뱅크 통장' } },
    'GET /deposits': { query: { status: 'unmatched', limit: 50 } },
    'GET /deposits/summary': {},
    'GET /deposits/:id/choices': { parameter: depositId, query: { customerId } },
    'POST /deposits/confirm': { body: { depositIds: [depositId] } },
    'POST /deposits/:id/allocations': {
      parameter: depositId,
      body: { orders: [{ orderId, amount: 1000, waivedAmount: 0 }], topUp: { customerId, amount: 1000 } },
    },
    'DELETE /deposits/:id/allocations': { parameter: depositId },
    'PUT /deposits/:id/ignored': { parameter: depositId, body: { scope: 'payer' } },
    'DELETE /deposits/:id/ignored': { parameter: depositId },

    'GET /customers/:id': { parameter: customerId },
    'GET /customers/:id/orders': { parameter: customerId, query: { limit: 50 } },
    'GET /customers/:id/prepaid-entries': { parameter: customerId, query: { limit: 50, cursor: 2 ** 40 } },
    'GET /customers/:id/most-ordered-items': { parameter: customerId },
    'GET /customers': { query: { search: '김', region: '중동', sort: 'totalSpent', limit: 50 } },
    'DELETE /customers/:id': { parameter: duplicateCustomerId },
    'POST /customers/:id/merge': { parameter: customerId, body: { sourceId: duplicateCustomerId } },
    'POST /customers/import': { query: { dryRun: true } },
    'POST /customers': { body: customerFields },
    'PATCH /customers/:id': { parameter: customerId, body: customerFields },
    'DELETE /customers/:id/prepaid-entries/:entryId': { parameter: customerId, childParameter: prepaidEntryId },
    'POST /customers/:id/prepaid-entries': {
      parameter: customerId,
      body: { kind: 'top_up', amount: 10_000, bonus: 500, method: 'cash', note: 'Event', createdAt: timestamp },
    },
  };
  return Object.entries(examples).map(([route, example]) => ({ route, ...example }));
}

function escapeValue(value) {
  return encodeURIComponent(String(value).toWellFormed());
}

/** Sends an example through an API client and resolves to the response. */
export function sendExample(client, { route, parameter, childParameter, query, body }, headers?) {
  const [method, pattern] = route.split(' ');
  const parameters = [parameter, childParameter];
  const path = pattern.replace(/:\w+/g, () => escapeValue(parameters.shift()));
  return client.send(
    method,
    query ? `${path}?${stringify(query, '&', '=', { encodeURIComponent: escapeValue })}` : path,
    body,
    headers,
  );
}
