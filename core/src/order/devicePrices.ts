import type { UpdateOrderRequest } from './requests';

/** Discards the prices, bundles and automatic fee that a device showed, so that the current ones apply. */
export function omitDevicePrices<Request extends UpdateOrderRequest>(request: Request): Request {
  return {
    ...request,
    lines: request.lines?.map(({ unitPrice, ...line }) => line),
    bundles: undefined,
    deliveryFee: request.isDeliveryFeeManual === false ? undefined : request.deliveryFee,
  };
}
