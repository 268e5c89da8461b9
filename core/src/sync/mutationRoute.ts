import { z } from 'zod';
import {
  createCustomerRequestSchema,
  prepaidEntryRequestSchema,
  updateCustomerRequestSchema,
} from '../customer/schemas';
import {
  copyMenuDayRequestSchema,
  createSaleRequestSchema,
  productionRequestSchema,
  saveMenuDayRequestSchema,
  soldOutRequestSchema,
  updateSaleRequestSchema,
} from '../menu/requests';
import { markPrintedRequestSchema } from '../order/printed';
import {
  createOrderRequestSchema,
  orderStatusRequestSchema,
  paymentRequestSchema,
  updateOrderRequestSchema,
} from '../order/requests';
import type { MutationInput } from './mutation';

export type MutationRoute = { method: 'POST' | 'PUT' | 'PATCH' | 'DELETE'; path: string; bodySchema: z.ZodType };

/** Returns the HTTP route that receives mutation.body, and the schema with which the server validates it. */
export function getMutationRoute(mutation: MutationInput): MutationRoute {
  switch (mutation.type) {
    case 'saveMenuDay':
      return { method: 'PUT', path: `/menu-days/${mutation.date}`, bodySchema: saveMenuDayRequestSchema };
    case 'copyMenuDay':
      return { method: 'POST', path: `/menu-days/${mutation.source.id}/copy`, bodySchema: copyMenuDayRequestSchema };
    case 'createSale':
      return { method: 'POST', path: '/sales', bodySchema: createSaleRequestSchema };
    case 'updateSale':
      return { method: 'PATCH', path: `/sales/${mutation.saleId}`, bodySchema: updateSaleRequestSchema };
    case 'setSoldOut':
      return { method: 'PATCH', path: `/menu-items/${mutation.menuItemId}`, bodySchema: soldOutRequestSchema };
    case 'addProduction':
      return {
        method: 'POST',
        path: `/menu-items/${mutation.menuItemId}/production`,
        bodySchema: productionRequestSchema,
      };
    case 'createOrder':
      return { method: 'POST', path: '/orders', bodySchema: createOrderRequestSchema };
    case 'updateOrder':
      return { method: 'PATCH', path: `/orders/${mutation.order.id}`, bodySchema: updateOrderRequestSchema };
    case 'changeOrderStatus':
      return { method: 'PATCH', path: `/orders/${mutation.order.id}/status`, bodySchema: orderStatusRequestSchema };
    case 'recordPayment':
      return { method: 'POST', path: `/orders/${mutation.order.id}/payments`, bodySchema: paymentRequestSchema };
    case 'resolveStockConflict':
      return { method: 'DELETE', path: `/orders/${mutation.order.id}/stock-conflict`, bodySchema: z.undefined() };
    case 'markPrinted':
      return { method: 'PUT', path: `/orders/${mutation.order.id}/printed`, bodySchema: markPrintedRequestSchema };
    case 'createCustomer':
      return { method: 'POST', path: '/customers', bodySchema: createCustomerRequestSchema };
    case 'updateCustomer':
      return { method: 'PATCH', path: `/customers/${mutation.customerId}`, bodySchema: updateCustomerRequestSchema };
    case 'addPrepaidEntry':
      return {
        method: 'POST',
        path: `/customers/${mutation.customerId}/prepaid-entries`,
        bodySchema: prepaidEntryRequestSchema,
      };
  }
}
