import { formatWon, type Locale, type Quote } from '@chanjang/core';

export const BILL_ROWS = ['subtotal', 'discount', 'deliveryFee'] as const;

/** Returns null for a row that is hidden. Both the server and the script render these. */
export function formatBillAmounts(
  { subtotal, discount, deliveryFee }: Quote,
  isDelivery: boolean,
  locale: Locale,
): Record<(typeof BILL_ROWS)[number], string | null> {
  return {
    subtotal: formatWon(subtotal, locale),
    discount: discount > 0 ? formatWon(-discount, locale) : null,
    deliveryFee: isDelivery ? formatWon(deliveryFee, locale) : null,
  };
}
