import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, ErrorNotice, Sheet } from '@/components/ui';
import { TimeField } from '@/components/ui/TimeField';
import { useMembership } from '@/lib/auth/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useUpdateStore } from '@/lib/settings/hooks';

const SUGGESTED_TIMES = Array.from({ length: 11 }, (_, index) => `${10 + index}:00`);

export type TimeListField = 'pickupTimes' | 'deliveryTimes';

type TimeListSheetProps = { field: TimeListField; onClose: () => void };

export function TimeListSheet({ field, onClose }: TimeListSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { formatTimeOfDay } = useFormatters();
  const storedTimes = useMembership().store[field];
  const { mutate: updateStore, isPending, error } = useUpdateStore({ successMessage: t('common:result.saved') });
  const [times, setTimes] = useState(storedTimes);
  const isDirty = times.join() !== storedTimes.join();
  const chipTimes = [...new Set([...SUGGESTED_TIMES, ...storedTimes, ...times])].sort();

  function setTimeSelected(time: string, isSelected: boolean): void {
    const otherTimes = times.filter((otherTime) => otherTime !== time);
    setTimes(isSelected ? [...otherTimes, time].sort() : otherTimes);
  }

  return (
    <Sheet title={t(`times.${field}`)} subtitle={t('times.hint')} isDirty={isDirty} onClose={onClose}>
      <View className="flex-row flex-wrap gap-x-2">
        {chipTimes.map((time) => (
          <Chip
            key={time}
            role="checkbox"
            label={formatTimeOfDay(time)}
            isSelected={times.includes(time)}
            onPress={() => setTimeSelected(time, !times.includes(time))}
          />
        ))}
      </View>
      <TimeField label={t('times.add')} value={null} onChange={(time) => setTimeSelected(time, true)} />
      <ErrorNotice error={error} />
      <Button
        label={t('common:action.save')}
        isLoading={isPending}
        onPress={isDirty ? () => updateStore({ [field]: times }, { onSuccess: onClose }) : onClose}
      />
    </Sheet>
  );
}
