import { listPhones } from '../customer/phone';
import type { Customer } from '../customer/schemas';
import { countDishes, listNameKeys, type CatalogReader, type DishCounts } from '../dish/catalog';
import type { Dish } from '../dish/schemas';
import { DomainError } from '../error/domainError';
import type { Menu, MenuDay, Sale } from '../menu/schemas';
import type { Order } from '../order/schemas';
import { selectClearanceSales } from '../sale/clearanceStock';
import type { StandingOrder } from '../standingOrder/schemas';
import type { Store } from '../store/schemas';

/** The lookups that a rule may make. The phone answers from its replica, and the server from the rows that it loaded. */
export type EntityReader = CatalogReader & {
  /** The menu has its items, without the deleted ones. */
  findMenu: (menuId: string) => Menu | undefined;
  findMenuByItemId: (menuItemId: string) => Menu | undefined;
  listClearanceSales: (sourceItemId: string) => Sale[];
  listMenusWithDish: (dishId: string) => Menu[];
  /** In order of date. */
  listMenuDays: (fromDate: string) => MenuDay[];
  findStandingOrder: (standingOrderId: string) => StandingOrder | undefined;
  listStandingOrders: () => StandingOrder[];
  findOrder: (orderId: string) => Order | undefined;
  /** Also returns a merged, deleted or anonymized record. */
  findCustomer: (customerId: string) => Customer | undefined;
  findCustomerByPhone: (phone: string) => Customer | undefined;
};

export type EntityLists = {
  menus?: Menu[];
  orders?: Order[];
  customers?: Customer[];
  dishes?: Dish[];
  standingOrders?: StandingOrder[];
  stores?: Store[];
};

/** dishCounts is that of the whole catalog, when `dishes` is a part of it. */
export type LoadedEntities = EntityLists & { dishCounts?: DishCounts };

export function selectMenuDaysFrom(menus: Menu[], fromDate: string): MenuDay[] {
  return menus.filter((menu) => menu.kind === 'day').filter(({ date }) => date >= fromDate);
}

/** Each lookup scans a list, so pass only the entities that one mutation needs. */
export function createEntityReader(
  store: Store,
  { menus = [], orders = [], customers = [], dishes = [], dishCounts, standingOrders = [] }: LoadedEntities,
): EntityReader {
  return {
    store,
    findMenu: (menuId) => menus.find(({ id }) => id === menuId),
    findMenuByItemId: (menuItemId) => menus.find(({ items }) => items.some(({ id }) => id === menuItemId)),
    listClearanceSales: (sourceItemId) => selectClearanceSales(menus, sourceItemId),
    listMenusWithDish: (dishId) => menus.filter(({ items }) => items.some((item) => item.dishId === dishId)),
    findDish: (dishId) => dishes.find(({ id }) => id === dishId),
    listDishes: () => dishes,
    listDishesByName: (nameKey) => dishes.filter((dish) => listNameKeys(dish).includes(nameKey)),
    countDishes: () => dishCounts ?? countDishes(dishes),
    listMenuDays: (fromDate) => selectMenuDaysFrom(menus, fromDate),
    findStandingOrder: (standingOrderId) => standingOrders.find(({ id }) => id === standingOrderId),
    listStandingOrders: () => standingOrders,
    findOrder: (orderId) => orders.find(({ id }) => id === orderId),
    findCustomer: (customerId) => customers.find(({ id }) => id === customerId),
    findCustomerByPhone: (phone) => customers.find((customer) => listPhones(customer).includes(phone)),
  };
}

export function mergeById<Entity extends { id: string }>(entities: Entity[] = [], changes: Entity[] = []): Entity[] {
  return [...new Map([...entities, ...changes].map((entity) => [entity.id, entity])).values()];
}

/** Returns `entities` with each of `changes` added, or in place of its earlier version. */
export function mergeEntities(entities: EntityLists, changes: EntityLists): Required<EntityLists> {
  return {
    menus: mergeById(entities.menus, changes.menus),
    orders: mergeById(entities.orders, changes.orders),
    customers: mergeById(entities.customers, changes.customers),
    dishes: mergeById(entities.dishes, changes.dishes),
    standingOrders: mergeById(entities.standingOrders, changes.standingOrders),
    stores: mergeById(entities.stores, changes.stores),
  };
}

export function requireEntity<Entity>(entity: Entity | undefined): Entity {
  if (entity === undefined) throw new DomainError('not_found');
  return entity;
}
