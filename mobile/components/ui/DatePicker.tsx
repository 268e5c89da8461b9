import { toBusinessDate } from '@chanjang/core';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/lib/services/types';
import { useServices } from '@/lib/services/ServicesProvider';

type DatePickerProps = Omit<DateTimePickerProps, 'mode' | 'value'> & { value: string | null };

function clampDate(businessDate: string, minDate?: string, maxDate?: string): string {
  if (minDate && businessDate < minDate) return minDate;
  if (maxDate && businessDate > maxDate) return maxDate;
  return businessDate;
}

/** The platform's calendar, open while it is mounted. A null `value` starts at today in Korea. */
export function DatePicker({ value, ...pickerProps }: DatePickerProps): ReactElement {
  const { DateTimePicker } = useServices();
  const initialDate = clampDate(value || toBusinessDate(new Date()), pickerProps.minDate, pickerProps.maxDate);

  return <DateTimePicker {...pickerProps} mode="date" value={initialDate} />;
}
