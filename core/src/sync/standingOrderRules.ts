import { toBusinessDate } from '../date/businessDate';
import { DomainError } from '../error/domainError';
import { deriveDueOrderId } from '../id/derivedIds';
import type { MenuDay } from '../menu/schemas';
import { applyStandingOrderEdit, getOrderAction, type StandingOrderChange } from '../standingOrder/editStandingOrder';
import type { UpdateStandingOrderRequest } from '../standingOrder/requests';
import { getEffectiveStatus, isDueOn, omitEnded } from '../standingOrder/schedule';
import type { StandingOrder } from '../standingOrder/schemas';
import { normalizeLines } from '../standingOrder/standingLines';
import { LIMITS } from '../validation/limits';
import { requireCustomer } from './customerRules';
import { changeOrderStatus } from './definitions/changeOrderStatus';
import { applyDueOrderCreation, applyDueOrderEdit } from './dueOrderRules';
import type { EntityLists, EntityReader } from './entities';
import { getAuthorship, type RuleContext } from './mutationDefinition';
import { openChangeSet } from './openChangeSet';

function assertValidStandingOrder(standingOrder: StandingOrder, entities: EntityReader, today: string): void {
  const { id, customerId, startsOn, endsOn, fulfilment, address } = standingOrder;
  const customer = requireCustomer(entities, customerId);
  if (customer.status !== 'active') throw new DomainError('customer_removed');
  if (endsOn !== null && endsOn < startsOn) throw new DomainError('invalid_standing_period');

  const status = getEffectiveStatus(standingOrder, today);
  if (status === 'active' && fulfilment === 'delivery' && !address && !customer.address) {
    throw new DomainError('address_required');
  }
  const otherCount = omitEnded(entities.listStandingOrders(), today).filter((other) => other.id !== id).length;
  if (status !== 'ended' && otherCount >= LIMITS.standingOrdersPerStore) {
    throw new DomainError('too_many_standing_orders');
  }
}

function applyChangeToDay(
  change: StandingOrderChange,
  menuDay: MenuDay,
  { updatesOrders, keptDates = [] }: UpdateStandingOrderRequest,
  context: RuleContext,
): EntityLists {
  const { date, status } = menuDay;
  const order = context.entities.findOrder(deriveDueOrderId(change.after.id, date));
  if (!order) {
    return status === 'open' && isDueOn(change.after, date)
      ? applyDueOrderCreation(change.after, menuDay, context)
      : {};
  }
  if (!updatesOrders || order.status !== 'new' || keptDates.includes(date)) return {};

  const action = getOrderAction(change, date);
  if (action === 'cancel') return changeOrderStatus.applyMutation({ order, body: { status: 'cancelled' } }, context);
  return action === 'edit' ? applyDueOrderEdit(order, change, menuDay, context) : {};
}

/** Edits `before`, which may be new, and applies the change to the menu days from today onwards. */
export function applyStandingOrderChange(
  before: StandingOrder,
  request: UpdateStandingOrderRequest,
  ruleContext: RuleContext,
): EntityLists {
  const { context, addChanges, getChanges } = openChangeSet(ruleContext);
  const { entities } = context;
  const today = toBusinessDate(getAuthorship(context, request.at).at);
  const edited = applyStandingOrderEdit(before, request, entities.findDish);
  // While a standing order has ended, its dishes can be merged or lose their sizes.
  const isEnded = getEffectiveStatus(edited, today) === 'ended';
  const after = isEnded ? edited : { ...edited, lines: normalizeLines(entities.findDish, edited.lines) };
  assertValidStandingOrder(after, entities, today);

  for (const menuDay of entities.listMenuDays(today)) {
    addChanges(applyChangeToDay({ before, after }, menuDay, request, context));
  }
  return { ...getChanges(), standingOrders: [after] };
}
