import type { Menu, Store } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { getMenu } from '../menus/queries';
import type { NumberedOrder } from '../orders/queries';
import { getStore } from '../stores/queries';
import { runStoreTransaction } from '../stores/storeTransaction';
import { batchByKey } from './batchByKey';
import { placeLinkOrders, type LinkSubmission } from './placeLinkOrders';
import { getLink } from './queries';

/** 50 orders of 100 lines stay below PostgreSQL's limit of 65,535 parameters in one statement. */
const MAX_ORDERS_PER_TRANSACTION = 50;

export type LinkTarget = { store: Store; menu: Menu };

/** Both methods throw 'not_found' for an unknown token. */
export type LinkService = {
  getTarget: (token: string) => Promise<LinkTarget>;
  placeOrder: (token: string, submission: LinkSubmission) => Promise<NumberedOrder>;
};

async function getLinkTarget(executor: Executor, token: string): Promise<LinkTarget> {
  const { storeId, menuId } = await getLink(executor, token);
  const [store, menu] = await Promise.all([getStore(executor, storeId), getMenu(executor, storeId, menuId)]);
  return { store, menu };
}

/**
 * Customers open a link together, seconds after it is posted. Concurrent reads of one link share their queries, and
 * concurrent orders share a transaction. Nothing is cached: every result is read after its request arrived.
 */
export function createLinkService(dependencies: Pick<Dependencies, 'database' | 'clock'>): LinkService {
  const { database } = dependencies;

  const readTarget = batchByKey<null, LinkTarget>(async (token, reads) => {
    const target = await getLinkTarget(database, token);
    return reads.map(() => target);
  }, Infinity);

  const placeOrder = batchByKey<LinkSubmission, NumberedOrder>(async (token, submissions) => {
    const link = await getLink(database, token);
    return runStoreTransaction(dependencies, link.storeId, (context) => placeLinkOrders(context, link, submissions));
  }, MAX_ORDERS_PER_TRANSACTION);

  return { getTarget: (token) => readTarget(token, null), placeOrder };
}
