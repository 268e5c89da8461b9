import {
  calculateCashReceiptDue,
  calculatePaymentBalance,
  listNameKeys,
  listPhones,
  selectClearanceSales,
  selectMenuDaysFrom,
  type ChangedRows,
  type Customer,
  type Dish,
  type EntityReader,
  type Menu,
  type Order,
  type RowType,
  type StandingOrder,
  type Store,
} from '@chanjang/core';

import { createTable, type Table } from './createTable';

/** Items are rows of their own on the server and in storage, and part of their menu everywhere else. */
export type EntityType = Exclude<RowType, 'menuItems'>;
export type Entities = { [Type in EntityType]: Type extends 'menus' ? Menu : ChangedRows[Type][number] };

/** What screens display: the server's entities with the queue applied. */
export type EntityTables = {
  stores: Table<Store>;
  /** In order of date or startsAt. */
  menus: Table<Menu, 'kind' | 'date' | 'itemId' | 'dishId'>;
  /** In order of business date and number, and then of entry on this device. */
  orders: Table<
    Order,
    'businessDate' | 'customerId' | 'saleId' | 'standingOrderId' | 'status' | 'paymentState' | 'cashReceiptState'
  >;
  customers: Table<Customer, 'status' | 'phone'>;
  /** In order of name. */
  dishes: Table<Dish, 'status' | 'nameKey'>;
  standingOrders: Table<StandingOrder, 'customerId'>;
};

export function getPaymentState(order: Order): 'outstanding' | 'refundDue' | 'settled' {
  const { amountOutstanding, refundDue } = calculatePaymentBalance(order);
  if (amountOutstanding > 0) return 'outstanding';
  return refundDue > 0 ? 'refundDue' : 'settled';
}

function compareTexts(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function compareMenus(first: Menu, second: Menu): number {
  const getSortKey = (menu: Menu): string => (menu.kind === 'day' ? menu.date : menu.startsAt + menu.id);
  return compareTexts(getSortKey(first), getSortKey(second));
}

export function compareOrders(first: Order, second: Order): number {
  const getNumber = (order: Order): number => order.number ?? Number.MAX_SAFE_INTEGER;
  return compareTexts(first.businessDate, second.businessDate) || getNumber(first) - getNumber(second);
}

export function createEntityTables(): EntityTables {
  return {
    stores: createTable({}),
    menus: createTable(
      {
        kind: (menu) => [menu.kind],
        date: (menu) => (menu.kind === 'day' ? [menu.date] : []),
        itemId: (menu) => menu.items.map((item) => item.id),
        dishId: (menu) => menu.items.map((item) => item.dishId),
      },
      compareMenus,
    ),
    orders: createTable(
      {
        businessDate: (order) => [order.businessDate],
        customerId: (order) => [order.customerId],
        saleId: (order) => [order.saleId],
        status: (order) => [order.status],
        standingOrderId: (order) => [order.standingOrderId],
        paymentState: (order) => [getPaymentState(order)],
        cashReceiptState: (order) => (calculateCashReceiptDue(order) === 0 ? [] : ['due']),
      },
      compareOrders,
    ),
    customers: createTable({ status: (customer) => [customer.status], phone: (customer) => listPhones(customer) }),
    dishes: createTable({ status: (dish) => [dish.status], nameKey: (dish) => listNameKeys(dish) }, (first, second) =>
      compareTexts(first.name, second.name),
    ),
    standingOrders: createTable({ customerId: (standingOrder) => [standingOrder.customerId] }),
  };
}

export function createTableReader(tables: EntityTables, store: Store): EntityReader {
  const { menus, orders, customers, dishes, standingOrders } = tables;
  return {
    store,
    findMenu: menus.find,
    findMenuByItemId: (menuItemId) => menus.listBy('itemId', menuItemId)[0],
    listClearanceSales: (sourceItemId) => selectClearanceSales(menus.listBy('kind', 'sale'), sourceItemId),
    listMenusWithDish: (dishId) => menus.listBy('dishId', dishId),
    findDish: dishes.find,
    listDishes: dishes.listAll,
    listDishesByName: (nameKey) => dishes.listBy('nameKey', nameKey),
    countDishes: () => ({
      activeCount: dishes.listBy('status', 'active').length,
      recordCount: dishes.listAll().length,
    }),
    listMenuDays: (fromDate) => selectMenuDaysFrom(menus.listBy('kind', 'day'), fromDate),
    findStandingOrder: standingOrders.find,
    listStandingOrders: standingOrders.listAll,
    findOrder: orders.find,
    findCustomer: customers.find,
    findCustomerByPhone: (phone) => customers.listBy('phone', phone)[0],
  };
}

/** Returns the customer with customerId or, for a merged record, the customer that it was merged into. */
export function resolveCustomer(tables: EntityTables, customerId: string | null | undefined): Customer | undefined {
  const customer = customerId ? tables.customers.find(customerId) : undefined;
  return customer?.mergedIntoId ? resolveCustomer(tables, customer.mergedIntoId) : customer;
}
