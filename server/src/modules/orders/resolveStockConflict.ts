import { getAuthorship, type MutationContext } from '../sync/executeMutation';
import { getOrder } from './queries';
import { saveChangedOrder } from './saveOrders';

export async function resolveStockConflict(context: MutationContext, orderId: string): Promise<string> {
  const order = await getOrder(context.transaction, context.store.id, orderId);
  await saveChangedOrder(
    context,
    { before: order, after: { ...order, hasStockConflict: false } },
    getAuthorship(context),
  );
  return orderId;
}
