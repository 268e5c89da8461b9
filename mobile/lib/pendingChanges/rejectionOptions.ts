import { ERROR_DEFINITIONS, isErrorCode, type ErrorCode, type Mutation } from '@chanjang/core';
import type { Href } from 'expo-router';

import { getCustomerRoute } from '@/lib/customer/navigation';
import { getDishRoute } from '@/lib/dish/navigation';
import { getMenuEditorRoute } from '@/lib/menu/navigation';
import { getOrderDetailRoute } from '@/lib/order/navigation';
import { getSaleRoute } from '@/lib/sale/navigation';
import { getStandingOrderRoute } from '@/lib/standingOrder/navigation';
import type { RejectedMutation } from '@/store/mutationQueueStore';

export type RejectionOptions = {
  /** 'now' after a server failure, 'afterFix' when the user can remove the cause, and 'never' otherwise. */
  retry: 'now' | 'afterFix' | 'never';
  /** 'edit' is a form that opens with the values of the mutation, and 'open' the screen of its entity. */
  screen: { action: 'edit' | 'open'; route: Href } | null;
};

/** The rejections whose cause is other data, which the user can change before sending the same request again. */
const FIXABLE_CODES: ErrorCode[] = [
  'insufficient_balance',
  'refund_exceeds_payments',
  'payment_has_refund',
  'phone_in_use',
  'combined_note_too_long',
  'too_many_items',
  'too_many_dishes',
  'too_many_categories',
  'dish_name_in_use',
  'dish_size_not_found',
  'dish_has_standing_orders',
  'conflicting_standing_lines',
  'too_many_standing_orders',
];

function getRetryOption(code: string): RejectionOptions['retry'] {
  if (!isErrorCode(code) || ERROR_DEFINITIONS[code].httpStatus >= 500) return 'now';
  return FIXABLE_CODES.includes(code) ? 'afterFix' : 'never';
}

function getEntityRoute(mutation: Exclude<Mutation, { type: 'createOrder' }>): Href {
  switch (mutation.type) {
    case 'saveMenuDay':
    case 'createDueOrders':
      return getMenuEditorRoute(mutation.date);
    case 'copyMenuDay':
      return getMenuEditorRoute(mutation.body.date);
    case 'createSale':
      return '/sales';
    case 'updateSale':
      return getSaleRoute(mutation.saleId);
    case 'updateDish':
    case 'mergeDishes':
      return getDishRoute(mutation.dishId);
    case 'createDish':
    case 'updateCategories':
      return '/dishes';
    case 'setSoldOut':
      return '/menu';
    case 'addProduction':
    case 'raiseProduction':
      return '/status';
    case 'setMessagesSkipped':
      return '/paste-orders';
    case 'createStandingOrder':
      return '/standing-orders';
    case 'updateStandingOrder':
      return getStandingOrderRoute(mutation.standingOrderId);
    case 'createCustomer':
      return '/customers';
    case 'updateCustomer':
    case 'addPrepaidEntry':
      return getCustomerRoute(mutation.customerId);
    case 'voidPrepaidEntry':
      return getCustomerRoute(mutation.entry.customerId);
    default:
      return getOrderDetailRoute(mutation.order);
  }
}

function getScreenOption({ mutation, error }: RejectedMutation): RejectionOptions['screen'] {
  const rejectedMutationId = mutation.id;
  if (mutation.type === 'createOrder') {
    const params = { date: mutation.expectedOrder.businessDate, rejectedMutationId };
    return { action: 'edit', route: { pathname: '/orders/new', params } };
  }
  if (error.code === 'not_found') return null;
  if (mutation.type === 'updateOrder' && error.code !== 'order_not_editable') {
    const params = { id: mutation.order.id, date: mutation.order.businessDate, rejectedMutationId };
    return { action: 'edit', route: { pathname: '/orders/[id]/edit', params } };
  }
  return error.code === 'customer_removed' ? null : { action: 'open', route: getEntityRoute(mutation) };
}

/** Returns the actions that can succeed. A mutation that `blocker` blocks is sent again only together with it. */
export function getRejectionOptions(rejection: RejectedMutation, blocker?: RejectedMutation): RejectionOptions {
  return { retry: getRetryOption((blocker ?? rejection).error.code), screen: getScreenOption(rejection) };
}
