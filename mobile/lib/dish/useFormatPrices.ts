import { listDishItems, type Dish } from '@chanjang/core';

import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

/** Returns a function that formats the usual price of a dish, or that of each of its sizes. */
export function useFormatPrices(): (dish: Dish) => string {
  const { formatWon } = useFormatters();
  return (dish) =>
    joinDetails(listDishItems(dish).map(({ sizeLabel, price }) => `${sizeLabel ?? ''} ${formatWon(price)}`.trim()));
}
