import {
  applyStandingOrderEdit,
  getOrderAction,
  isDueOn,
  isFinalStatus,
  sumLineQty,
  type FindDish,
  type Order,
  type StandingLine,
  type StandingOrder,
  type UpdateStandingOrderRequest,
} from '@chanjang/core';

export type ChangeRequest = UpdateStandingOrderRequest & { lines?: StandingLine[] };

export type AffectedOrder = {
  order: Order;
  action: 'edit' | 'cancel';
  /** False for today's order, which may have been handed over, and for an edit of a quantity that staff have changed. */
  isPreselected: boolean;
};

/** What the user must know or decide before `request` is sent. */
export type ChangePlan = {
  request: ChangeRequest;
  unconfirmedOrders: AffectedOrder[];
  /** They stay as they are. */
  confirmedOrders: Order[];
  /** The change makes today due, without naming that date. */
  addsToday: boolean;
};

type PlanOptions = {
  /** The orders that the standing order has created. */
  orders: Order[];
  today: string;
  findDish: FindDish;
};

export function planChange(
  before: StandingOrder,
  request: ChangeRequest,
  { orders, today, findDish }: PlanOptions,
): ChangePlan {
  const { lines = before.lines, ...fields } = request;
  const { startsOn, addedSkippedDates = [], removedSkippedDates = [] } = request;
  const after = { ...applyStandingOrderEdit(before, fields, findDish), lines };

  const affectedOrders = orders.flatMap((order) => {
    const date = order.businessDate;
    const action = date >= today && !isFinalStatus(order.status) ? getOrderAction({ before, after }, date) : null;
    const overwritesEdit = action === 'edit' && request.lines && sumLineQty(order.lines) !== sumLineQty(before.lines);
    const isPreselected = (date > today && !overwritesEdit) || addedSkippedDates.includes(date);
    return action ? { order, action, isPreselected } : [];
  });
  const hasToday = isDueOn(before, today) || orders.some((order) => order.businessDate === today);
  return {
    request,
    unconfirmedOrders: affectedOrders.filter(({ order }) => order.status === 'new'),
    confirmedOrders: affectedOrders.map(({ order }) => order).filter((order) => order.status !== 'new'),
    addsToday: !hasToday && isDueOn(after, today) && ![startsOn, ...removedSkippedDates].includes(today),
  };
}
