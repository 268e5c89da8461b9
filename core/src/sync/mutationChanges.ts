import type { MutationInput } from './mutation';
import type { ChangeEvent } from './protocol';

function listOrderChanges(date: string): ChangeEvent[] {
  return [{ topic: 'orders', date }, { topic: 'customers' }];
}

/** Returns what the sending device must refetch once the server has applied `mutation`. */
export function listMutationChanges(mutation: MutationInput): ChangeEvent[] {
  switch (mutation.type) {
    case 'saveMenuDay':
      return [{ topic: 'menus', date: mutation.date }];
    case 'copyMenuDay':
      return [{ topic: 'menus', date: mutation.body.date }];
    case 'createSale':
    case 'updateSale':
    case 'setSoldOut':
    case 'addProduction':
      return [{ topic: 'menus' }];
    case 'createOrder':
      return listOrderChanges(mutation.expectedOrder.businessDate);
    case 'updateOrder':
    case 'changeOrderStatus':
    case 'recordPayment':
    case 'resolveStockConflict':
      return listOrderChanges(mutation.order.businessDate);
    case 'markPrinted':
      return [{ topic: 'orders', date: mutation.order.businessDate }];
    case 'createCustomer':
    case 'updateCustomer':
    case 'addPrepaidEntry':
      return [{ topic: 'customers' }];
  }
}
