import { formatTimeOfDay } from '../date/formatDate';
import type { Locale, LocalizedText } from '../locale/locale';
import type { Fulfilment, Order } from './schemas';

const FULFILMENT_LABELS: Record<Fulfilment, LocalizedText> = {
  pickup: { en: 'Pickup', ko: '포장' },
  delivery: { en: 'Delivery', ko: '배달' },
};

/** Returns "Delivery 5:30 PM", or "Delivery" when requestedTime is null. */
export function formatFulfilment(
  { fulfilment, requestedTime }: Pick<Order, 'fulfilment' | 'requestedTime'>,
  locale: Locale,
): string {
  const label = FULFILMENT_LABELS[fulfilment][locale];
  return requestedTime === null ? label : `${label} ${formatTimeOfDay(requestedTime, locale)}`;
}
