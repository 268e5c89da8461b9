import { calculateDeliveryFee, type DeliveryFeePolicy } from '../store/deliveryFee';
import { priceBasket, type Basket } from './pricing';
import type { Fulfilment, Order } from './schemas';

type OrderFee = Pick<Order, 'deliveryFee' | 'isDeliveryFeeManual'>;
type FeeRequest = Partial<OrderFee> & { fulfilment: Fulfilment };

/** A requested deliveryFee counts as typed, unless isDeliveryFeeManual is false. */
export function resolveOrderFee(request: FeeRequest, basket: Basket, policy: DeliveryFeePolicy): OrderFee {
  if (request.fulfilment === 'pickup') return { deliveryFee: 0, isDeliveryFeeManual: false };
  return {
    deliveryFee: request.deliveryFee ?? calculateDeliveryFee(policy, priceBasket(basket).netSubtotal),
    isDeliveryFeeManual: request.isDeliveryFeeManual ?? request.deliveryFee !== undefined,
  };
}

function crossesThreshold(before: Basket, after: Basket, { freeDeliveryThreshold }: DeliveryFeePolicy): boolean {
  if (freeDeliveryThreshold === null) return false;
  const wasFree = priceBasket(before).netSubtotal >= freeDeliveryThreshold;
  const isFree = priceBasket(after).netSubtotal >= freeDeliveryThreshold;
  return wasFree !== isFree;
}

/** The fee stays unless the edit sets it, changes the fulfilment, or takes a fee that nobody typed across the threshold. */
export function resolveEditedOrderFee(
  order: Basket & OrderFee & Pick<Order, 'fulfilment'>,
  request: FeeRequest,
  basket: Basket,
  policy: DeliveryFeePolicy,
): OrderFee {
  const isDeliveryFeeManual = request.isDeliveryFeeManual ?? order.isDeliveryFeeManual;
  const isFeeRequested = request.deliveryFee !== undefined || request.isDeliveryFeeManual === false;
  const followsThreshold = !isDeliveryFeeManual && crossesThreshold(order, basket, policy);
  if (isFeeRequested || followsThreshold || request.fulfilment !== order.fulfilment) {
    return resolveOrderFee(request, basket, policy);
  }
  return { deliveryFee: order.deliveryFee, isDeliveryFeeManual };
}
