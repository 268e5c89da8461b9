import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { formatPickerValue, parsePickerValue } from './pickerValue';
import type { DateTimePickerProps } from '@/lib/services/types';

/** Uses the imperative API: the library's component resets the selection whenever its parent renders. */
export function AndroidDateTimePicker({ mode, value, onPick, onClose }: DateTimePickerProps): null {
  const handleResult = useEffectEvent((date: Date | null) => {
    if (date) onPick(formatPickerValue(mode, date));
    onClose();
  });

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      onValueChange: (_event, date) => handleResult(date),
      onDismiss: () => handleResult(null),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
