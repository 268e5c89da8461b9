import type { ReactElement } from 'react';

import { getToday } from '@/lib/day/useToday';
import type { DateTimePickerProps } from '@/lib/services/types';
import { useServices } from '@/lib/services/ServicesProvider';

type DatePickerProps = Omit<DateTimePickerProps, 'mode' | 'value'> & { value: string | null };

/** The platform's calendar, open while it is mounted. A null `value` starts at today in Korea. */
export function DatePicker({ value, ...pickerProps }: DatePickerProps): ReactElement {
  const { DateTimePicker } = useServices();

  return <DateTimePicker {...pickerProps} mode="date" value={value || getToday()} />;
}
