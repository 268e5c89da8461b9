import { toBusinessDate, toTimeOfDay, toTimestamp } from '@chanjang/core';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentTime } from '@/lib/clock/serverClock';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useServices } from '@/lib/services/ServicesProvider';

import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

export type TimeFieldProps = FieldProps & {
  /** A time of day in Korea, 'HH:mm'. */
  value: string | null;
  onChange: (timeOfDay: string) => void;
  /** Adds a button that clears the field. */
  onClear?: () => void;
};

export function TimeField({ value, onChange, onClear, ...fieldProps }: TimeFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { formatTime } = useFormatters();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const now = getCurrentTime();

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={value ? formatTime(toTimestamp(toBusinessDate(now), value)) : null}
        placeholder={t('time.choose')}
        icon={Clock}
        hasError={Boolean(fieldProps.error)}
        onPress={() => setIsPickerOpen(true)}
        onClear={onClear}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={fieldProps.label}
          value={value || toTimeOfDay(now.toISOString())}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
