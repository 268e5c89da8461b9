import type { UpdateOrderRequest } from './requests';

export type PricedRequest = Pick<UpdateOrderRequest, 'lines' | 'deliveryFee' | 'isDeliveryFeeManual'>;

/** Discards the prices, bundles and automatic fee that a device showed, so that the current ones apply. */
export function omitDevicePrices<Request extends PricedRequest>(request: Request): Request {
  return {
    ...request,
    lines: request.lines?.map(({ unitPrice, ...line }) => line),
    bundles: undefined,
    deliveryFee: request.isDeliveryFeeManual === false ? undefined : request.deliveryFee,
  };
}
