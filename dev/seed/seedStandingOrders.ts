import { listStatusSteps, toBusinessDate, type OrderStatus } from '@chanjang/core';
import { createCustomer } from '@chanjang/server/src/modules/customerDirectory/createCustomer';
import { createDish } from '@chanjang/server/src/modules/catalog/changeCatalog';
import { changeOrder } from '@chanjang/server/src/modules/orderDesk/changeOrder';
import { listOrdersOnDate } from '@chanjang/server/src/modules/orders/queries';
import { createStandingOrder } from '@chanjang/server/src/modules/standingOrders/changeStandingOrder';
import { listStandingOrders } from '@chanjang/server/src/modules/standingOrders/queries';
import type { MutationContext } from '@chanjang/server/src/modules/sync/executeMutation';

const OFFICES = [
  { name: '다온세무회계', address: '중동 센트럴타워 7층', weekdays: [1, 2, 3, 4, 5], requestedTime: '11:30', qty: 12 },
  { name: '바른치과', address: '상동 메디컬빌딩 3층', weekdays: [1, 3, 5, 6], requestedTime: '12:30', qty: 6 },
];

/** Two offices order a lunchbox that is on no menu, and pay once a month. Does nothing if they exist. */
export async function seedStandingOrders(context: MutationContext): Promise<void> {
  if ((await listStandingOrders(context.transaction, context.store.id)).length > 0) return;
  const dishId = await createDish(context, { name: '정식 도시락', price: 8500 });
  for (const { name, address, qty, ...schedule } of OFFICES) {
    await createStandingOrder(context, {
      ...schedule,
      customerId: await createCustomer(context, { name, address }),
      startsOn: toBusinessDate(context.now),
      fulfilment: 'delivery',
      deliveryFee: 0,
      lines: [{ dishId, qty, customUnitPrice: 8000 }],
    });
  }
}

/** Call it right after the menu day opens, when its only orders are those of the standing orders. */
export async function advanceDueOrders(
  context: MutationContext,
  date: string,
  targetStatus: OrderStatus,
): Promise<void> {
  for (const order of await listOrdersOnDate(context.transaction, context.store.id, { date })) {
    for (const status of listStatusSteps(order.status, targetStatus)) {
      await changeOrder(context, { type: 'changeOrderStatus', order, body: { status } });
    }
  }
}
