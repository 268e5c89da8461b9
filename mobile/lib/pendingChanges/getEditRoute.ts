import type { Href } from 'expo-router';

import { getCustomerRoute } from '@/lib/customer/navigation';
import { getMenuEditorRoute } from '@/lib/menu/navigation';
import { getOrderDetailRoute } from '@/lib/order/navigation';
import { getSaleRoute } from '@/lib/sale/navigation';
import type { RejectedMutation } from '@/store/mutationQueueStore';

/** Returns the screen on which the user can correct a rejected mutation. The order form opens with its values. */
export function getEditRoute({ mutation, error }: RejectedMutation): Href {
  const rejectedMutationId = mutation.id;
  switch (mutation.type) {
    case 'createOrder':
      return { pathname: '/orders/new', params: { date: mutation.expectedOrder.businessDate, rejectedMutationId } };
    case 'updateOrder': {
      if (error.code === 'order_not_editable') return getOrderDetailRoute(mutation.order);
      const { id, businessDate } = mutation.order;
      return { pathname: '/orders/[id]/edit', params: { id, date: businessDate, rejectedMutationId } };
    }
    case 'saveMenuDay':
      return getMenuEditorRoute(mutation.date);
    case 'copyMenuDay':
      return getMenuEditorRoute(mutation.body.date);
    case 'createSale':
      return '/sales';
    case 'updateSale':
      return getSaleRoute(mutation.saleId);
    case 'setSoldOut':
      return '/menu';
    case 'addProduction':
      return '/status';
    case 'createCustomer':
      return '/customers';
    case 'updateCustomer':
    case 'addPrepaidEntry':
      return getCustomerRoute(mutation.customerId);
    default:
      return getOrderDetailRoute(mutation.order);
  }
}
