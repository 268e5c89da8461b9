import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { DateTimePickerProps } from '@/lib/services/types';

type PickerMode = DateTimePickerProps['mode'];

/** A date without a daylight saving transition, so that every time of day exists on it. */
const TIME_REFERENCE_DATE = '2024-01-15';

/**
 * The native picker displays a Date in the phone's time zone. Both conversions use that zone,
 * so the picker shows and returns the digits of `value` wherever the phone is.
 */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
