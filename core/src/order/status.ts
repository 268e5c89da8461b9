import type { Authorship, Order, OrderStatus, StatusEvent } from './schemas';

/** A status that a forward step leads to. */
export type ForwardStatus = Exclude<OrderStatus, 'new' | 'cancelled'>;

/** The forward step from each status. A status with a forward step can also move to 'cancelled'. */
const NEXT_STATUS: Record<OrderStatus, ForwardStatus | null> = {
  new: 'confirmed',
  confirmed: 'ready',
  ready: 'completed',
  completed: null,
  cancelled: null,
};

export function getNextStatus(status: OrderStatus): ForwardStatus | null {
  return NEXT_STATUS[status];
}

/** An order in a final status can be neither edited nor cancelled. */
export function isFinalStatus(status: OrderStatus): boolean {
  return NEXT_STATUS[status] === null;
}

export function canChangeStatus(from: OrderStatus, to: OrderStatus): boolean {
  return to === 'cancelled' ? !isFinalStatus(from) : NEXT_STATUS[from] === to;
}

export function hasReachedStatus(order: Order, status: OrderStatus): boolean {
  return order.statusEvents.some((event) => event.to === status);
}

/** Only a counter sale starts as completed. */
export function isCounterSale(order: Pick<Order, 'statusEvents'>): boolean {
  return order.statusEvents.some((event) => event.from === null && event.to === 'completed');
}

/** Returns the single steps that lead from `from` to `to`, or no steps when `to` is unreachable. */
export function listStatusSteps(from: OrderStatus, to: OrderStatus): OrderStatus[] {
  if (canChangeStatus(from, to)) return [to];
  const nextStatus = NEXT_STATUS[from];
  if (nextStatus === null) return [];
  const laterSteps = listStatusSteps(nextStatus, to);
  return laterSteps.length > 0 ? [nextStatus, ...laterSteps] : [];
}

export function buildStatusEvent(
  orderId: string,
  from: OrderStatus | null,
  to: OrderStatus,
  { by, at }: Authorship,
): StatusEvent {
  // An order reaches each status at most once.
  return { id: `${orderId}:${to}`, orderId, from, to, by, at };
}

export function applyStatusChange(order: Order, status: OrderStatus, authorship: Authorship): Order {
  const event = buildStatusEvent(order.id, order.status, status, authorship);
  return { ...order, status, updatedAt: authorship.at, statusEvents: [...order.statusEvents, event] };
}
