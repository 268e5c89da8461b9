// The preconditions that bind only customers, both when they place an order and when they change it.
import { findRegion, findRegionByName } from '../customer/region';
import { toTimestamp } from '../date/businessDate';
import { DomainError } from '../error/domainError';
import type { Menu } from '../menu/schemas';
import { priceBasket } from '../order/pricing';
import { CUSTOMER_AUTHOR, type Order } from '../order/schemas';
import type { Store } from '../store/schemas';
import type { RuleContext } from '../sync/mutationDefinition';
import type { LinkOrderRequest } from './schemas';

/** A customer can neither override a shortage nor claim that an order was saved offline. */
export const CUSTOMER_CONTEXT: Omit<RuleContext, 'entities' | 'now'> = {
  member: { userId: CUSTOMER_AUTHOR, role: 'staff' },
  mutationId: null,
  isSavedOffline: false,
};

const TIME_LIST_FIELDS = { pickup: 'pickupTimes', delivery: 'deliveryTimes' } as const;

/** Returns the times of the store's list that have not passed. */
export function listOfferedTimes(
  store: Store,
  { fulfilment, businessDate }: Pick<Order, 'fulfilment' | 'businessDate'>,
  now: Date,
): string[] {
  return store[TIME_LIST_FIELDS[fulfilment]].filter((time) => toTimestamp(businessDate, time) > now.toISOString());
}

/** Returns no regions when delivery is not restricted. */
export function listDeliveryRegions(store: Store): string[] {
  return store.isDeliveryRestricted ? store.regions : [];
}

/** A store without a list for the fulfilment accepts any time. */
export function assertTimeOffered(order: Order, store: Store, now: Date): void {
  if (order.requestedTime === null || store[TIME_LIST_FIELDS[order.fulfilment]].length === 0) return;
  if (!listOfferedTimes(store, order, now).includes(order.requestedTime)) throw new DomainError('time_unavailable');
}

/**
 * Returns the region of `order`. A restricted delivery needs one in its address or in chosenRegion. The customer's
 * stored region does not count, since the response would then reveal that the phone number is known.
 */
export function requireDeliveryRegion(order: Order, chosenRegion: string | null, store: Store): string | null {
  const regions = listDeliveryRegions(store);
  if (order.fulfilment === 'pickup' || regions.length === 0) return order.region;
  const region = findRegion(order.address, regions) ?? findRegionByName(chosenRegion, regions);
  if (region === null) throw new DomainError('outside_delivery_regions');
  return region;
}

export function assertDeliveryAllowed(order: Order, store: Store): void {
  if (order.fulfilment === 'pickup') return;
  if (!store.isDeliveryEnabled) throw new DomainError('delivery_unavailable');
  if (priceBasket(order).netSubtotal < store.minDeliverySubtotal) {
    throw new DomainError('below_delivery_minimum', { amount: store.minDeliverySubtotal });
  }
}

export function assertItemsVisible({ items }: Menu, lines: { menuItemId: string }[]): void {
  const hiddenItem = items.find((item) => item.hiddenReason && lines.some((line) => line.menuItemId === item.id));
  if (hiddenItem) throw new DomainError('item_not_found', { menuItemId: hiddenItem.id });
}

export function assertOrderAsDisplayed(
  { lines, total }: Order,
  { expectedItemNames = {}, expectedTotal = total }: Pick<LinkOrderRequest, 'expectedItemNames' | 'expectedTotal'>,
): void {
  for (const { menuItemId, nameSnapshot } of lines) {
    const expectedName = expectedItemNames[menuItemId] ?? nameSnapshot;
    if (expectedName !== nameSnapshot) throw new DomainError('item_renamed', { menuItemId, name: nameSnapshot });
  }
  if (expectedTotal !== total) throw new DomainError('total_changed', { amount: total });
}
