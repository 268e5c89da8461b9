import { toTimeOfDay } from '@chanjang/core';
import { addHours } from 'date-fns/addHours';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionLink, IconButton } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useServices } from '@/lib/services/ServicesProvider';

type RequestedTimeFieldProps = { value: string | null; onChange: (requestedTime: string | null) => void };

function getNextFullHour(): string {
  const [hour] = toTimeOfDay(addHours(getCurrentTime(), 1).toISOString()).split(':');
  return `${hour}:00`;
}

/** A link instead of a TimeField, so that it takes no row of the form. */
export function RequestedTimeField({ value, onChange }: RequestedTimeFieldProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'ui']);
  const { formatTimeOfDay } = useFormatters();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('field.requestedTime');

  return (
    <View className="flex-row items-center">
      <ActionLink
        action={{ label: value ? formatTimeOfDay(value) : label, icon: Clock, onPress: () => setIsPickerOpen(true) }}
      />
      {value !== null && (
        <IconButton icon={X} color="placeholder" label={t('ui:clearField', { label })} onPress={() => onChange(null)} />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={value ?? getNextFullHour()}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
