import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { colors } from '@/constants/colors';
import { useLocale } from '@/lib/i18n/useLocale';

import { formatPickerValue, parsePickerValue } from './pickerValue';
import type { DateTimePickerProps } from '@/lib/services/types';

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, onPick, onClose } = props;
  const locale = useLocale();
  const [draftValue, setDraftValue] = useState(value);

  return (
    <PickerSheet title={title} onConfirm={() => onPick(draftValue)} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={parsePickerValue(mode, draftValue)}
        locale={locale}
        themeVariant="light"
        accentColor={colors.primaryDark}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setDraftValue(formatPickerValue(mode, date))}
      />
    </PickerSheet>
  );
}
