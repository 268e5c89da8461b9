import type { DisplayedMenu } from '../orderForm/displayedMenu';
import type { RememberedOrder } from '../rememberedOrder';
import { cloneTemplate, setText } from './dom';
import { readStoredCustomer, writeStoredCustomer } from './storage';

const MAX_STORED_ORDERS = 30;
const MAX_ORDER_LINKS = 3;
const MAX_ORDERED_BEFORE_ITEMS = 4;

function listStoreOrders(storeId: string | undefined): RememberedOrder[] {
  return (readStoredCustomer().orders ?? []).filter((order) => order.storeId === storeId && !order.isCancelled);
}

/** Stores nothing unless this browser has placed `order` with "Remember my details". */
export function rememberOrder(order: RememberedOrder): void {
  const customer = readStoredCustomer();
  const { values, orders = [] } = customer;
  if (orders.some(({ path }) => path === order.path)) {
    writeStoredCustomer({ ...customer, orders: orders.map((stored) => (stored.path === order.path ? order : stored)) });
  } else if (customer.isAwaitingConfirmation) {
    writeStoredCustomer({ values, orders: [order, ...orders].slice(0, MAX_STORED_ORDERS) });
  }
}

/** Adds a link to the confirmation of each remembered order for today or later. */
export function renderRecentOrders(): void {
  const template = document.querySelector<HTMLTemplateElement>('#recent-order-template');
  if (!template) return;
  const { storeId, today = '' } = template.dataset;
  const orders = listStoreOrders(storeId).filter((order) => order.businessDate >= today);
  for (const { path, label } of orders.slice(0, MAX_ORDER_LINKS)) {
    const link = cloneTemplate(template);
    link.setAttribute('href', path);
    setText(link.querySelector('[data-slot="label"]'), label);
    template.before(link);
  }
}

/** Returns the available items that this browser has ordered most often. Names match across menus; item ids do not. */
export function listItemsOrderedBefore({ store, items }: DisplayedMenu): DisplayedMenu['items'] {
  const orders = listStoreOrders(store.id);
  const countOrders = (name: string): number => orders.filter((order) => order.itemNames.includes(name)).length;
  return items
    .filter((item) => !item.soldOut && countOrders(item.name) > 0)
    .sort((first, second) => countOrders(second.name) - countOrders(first.name))
    .slice(0, MAX_ORDERED_BEFORE_ITEMS);
}
