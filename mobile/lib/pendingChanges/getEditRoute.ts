import type { OrderReference } from '@chanjang/core';
import type { Href } from 'expo-router';

import type { RejectedMutation } from '@/store/mutationQueueStore';

function getOrderRoute({ id, businessDate }: OrderReference): Href {
  return { pathname: '/orders/[id]', params: { id, date: businessDate } };
}

/** Returns the screen on which the user can correct a rejected mutation. The order form opens with its values. */
export function getEditRoute({ mutation, error }: RejectedMutation): Href {
  const rejectedMutationId = mutation.id;
  switch (mutation.type) {
    case 'createOrder':
      return { pathname: '/orders/new', params: { date: mutation.expectedOrder.businessDate, rejectedMutationId } };
    case 'updateOrder': {
      if (error.code === 'order_not_editable') return getOrderRoute(mutation.order);
      const { id, businessDate } = mutation.order;
      return { pathname: '/orders/[id]/edit', params: { id, date: businessDate, rejectedMutationId } };
    }
    case 'saveMenuDay':
      return { pathname: '/menu', params: { date: mutation.date } };
    case 'copyMenuDay':
      return { pathname: '/menu', params: { date: mutation.body.date } };
    case 'createSale':
      return '/sales';
    case 'updateSale':
      return { pathname: '/sales/[id]', params: { id: mutation.saleId } };
    case 'setSoldOut':
      return '/menu';
    case 'addProduction':
      return '/status';
    case 'createCustomer':
      return '/customers';
    case 'updateCustomer':
    case 'addPrepaidEntry':
      return { pathname: '/customers/[id]', params: { id: mutation.customerId } };
    default:
      return getOrderRoute(mutation.order);
  }
}
