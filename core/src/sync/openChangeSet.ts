import type { Customer } from '../customer/schemas';
import type { Menu } from '../menu/schemas';
import type { Order } from '../order/schemas';
import type { EntityLists } from './entities';
import type { RuleContext } from './mutationDefinition';

type ChangeSet = {
  /** Its findMenu, findOrder and findCustomer return the changed entities. */
  context: RuleContext;
  addChanges: (changes: EntityLists) => void;
  getChanges: () => EntityLists;
};

/** Collects the results of several order rules, so that each sees the stock and balances that the earlier ones left. */
export function openChangeSet({ entities, ...context }: RuleContext): ChangeSet {
  const menus = new Map<string, Menu>();
  const orders = new Map<string, Order>();
  const customers = new Map<string, Customer>();

  return {
    context: {
      ...context,
      entities: {
        ...entities,
        findMenu: (menuId) => menus.get(menuId) ?? entities.findMenu(menuId),
        findOrder: (orderId) => orders.get(orderId) ?? entities.findOrder(orderId),
        findCustomer: (customerId) => customers.get(customerId) ?? entities.findCustomer(customerId),
      },
    },
    addChanges(changes) {
      for (const menu of changes.menus ?? []) menus.set(menu.id, menu);
      for (const order of changes.orders ?? []) orders.set(order.id, order);
      for (const customer of changes.customers ?? []) customers.set(customer.id, customer);
    },
    getChanges: () => ({
      menus: [...menus.values()],
      orders: [...orders.values()],
      customers: [...customers.values()],
    }),
  };
}
