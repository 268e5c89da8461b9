import { DomainError, LIMITS, type Menu, type Store } from '@chanjang/core';
import { millisecondsInHour } from 'date-fns/constants';
import type { Dependencies } from '../../dependencies';
import { createDistinctValueLimit } from '../../distinctValueLimit';
import { getMenu } from '../menus/queries';
import { listOpenMenuIds } from '../menus/scheduleQueries';
import type { NumberedOrder } from '../orders/queries';
import { getLink, type OrderLink } from '../stores/linkQueries';
import { getStore } from '../stores/queries';
import { runStoreTransaction } from '../stores/storeTransaction';
import { batchByKey } from './batchByKey';
import { placeLinkOrders, type LinkSubmission } from './placeLinkOrders';
import { listPublicDishes, type PublicDish } from './queries';

/** 50 orders of 100 lines stay below PostgreSQL's limit of 65,535 parameters in one statement. */
const MAX_ORDERS_PER_TRANSACTION = 50;

/** menuId selects one menu behind a store link. The link of a menu day or sale ignores it. */
export type LinkAddress = { token: string; menuId?: string };

/** `menus` has exactly one element, except for a store link without a menuId, where it has the open menus. */
export type LinkTarget = { store: Store; menus: Menu[] };

/** Only the order page shows the photos and labels of dishes, so only it reads them. */
type PageTarget = LinkTarget & { dishes: PublicDish[] };

/** Each method throws 'not_found' for an unknown or replaced token. */
export type LinkService = {
  getTarget: (address: LinkAddress) => Promise<LinkTarget>;
  getPageTarget: (address: LinkAddress) => Promise<PageTarget>;
  placeOrder: (address: LinkAddress, submission: LinkSubmission) => Promise<NumberedOrder>;
};

/** A store link accepts an order only when it leads to exactly one menu. */
export function requireSingleMenu<MenuOrId>([menu, ...otherMenus]: MenuOrId[]): MenuOrId {
  if (menu === undefined || otherMenus.length > 0) throw new DomainError('ordering_closed');
  return menu;
}

/**
 * Customers open a link together, seconds after it is posted. Concurrent reads of one link share their queries, and
 * concurrent orders share a transaction. Nothing is cached: every result is read after its request arrived.
 */
export function createLinkService(dependencies: Pick<Dependencies, 'database' | 'clock'>): LinkService {
  const { database, clock } = dependencies;
  const recordNewPhone = createDistinctValueLimit(LIMITS.linkNewPhonesPerHour, millisecondsInHour);

  async function resolveAddress(addressJson: string): Promise<{ link: OrderLink; menuIds: string[] }> {
    const address: LinkAddress = JSON.parse(addressJson);
    const link = await getLink(database, address.token);
    const menuId = link.menuId ?? address.menuId;
    return { link, menuIds: menuId ? [menuId] : await listOpenMenuIds(database, link.storeId, clock.now()) };
  }

  const readTarget = batchByKey<null, LinkTarget>(async (addressJson, reads) => {
    const { link, menuIds } = await resolveAddress(addressJson);
    const [store, ...menus] = await Promise.all([
      getStore(database, link.storeId),
      ...menuIds.map((menuId) => getMenu(database, link.storeId, menuId)),
    ]);
    return reads.map(() => ({ store, menus }));
  }, Infinity);

  const readPageTarget = batchByKey<null, PageTarget>(async (addressJson, reads) => {
    const { store, menus } = await readTarget(addressJson, null);
    const target = { store, menus, dishes: await listPublicDishes(database, menus) };
    return reads.map(() => target);
  }, Infinity);

  const placeOrder = batchByKey<LinkSubmission, NumberedOrder>(async (addressJson, submissions) => {
    const { link, menuIds } = await resolveAddress(addressJson);
    const menuLink = { ...link, menuId: requireSingleMenu(menuIds) };
    return runStoreTransaction(dependencies, link.storeId, (context) =>
      placeLinkOrders({ ...context, recordNewPhone }, menuLink, submissions),
    );
  }, MAX_ORDERS_PER_TRANSACTION);

  return {
    getTarget: (address) => readTarget(JSON.stringify(address), null),
    getPageTarget: (address) => readPageTarget(JSON.stringify(address), null),
    placeOrder: (address, submission) => placeOrder(JSON.stringify(address), submission),
  };
}
