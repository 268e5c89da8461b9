import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field, Text, useIsNarrowScreen } from '@/components/ui';
import type { StandingOrderValues } from '@/lib/standingOrder/standingOrderForm';
import { WEEKDAYS } from '@/lib/standingOrder/useStandingOrderText';

type WeekdaysFieldProps = { control: Control<StandingOrderValues> };

export function WeekdaysField({ control }: WeekdaysFieldProps): ReactElement {
  const { t } = useTranslation('standingOrders');
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const isNarrowScreen = useIsNarrowScreen();
  const isSelected = (weekday: number): boolean => field.value.includes(weekday);

  function toggleWeekday(toggledWeekday: number): void {
    field.onChange(
      WEEKDAYS.filter((weekday) => (weekday === toggledWeekday ? !isSelected(weekday) : isSelected(weekday))),
    );
  }

  return (
    <Field label={t('field.weekdays')} error={fieldState.error && t('weekdayRequired')}>
      <View className="-mx-0.5 flex-row flex-wrap gap-y-1">
        {WEEKDAYS.map((weekday) => (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected(weekday)}
            onPress={() => toggleWeekday(weekday)}
            className={clsx('px-0.5 active:opacity-60', isNarrowScreen ? 'w-1/4' : 'flex-1')}
          >
            <View
              className={clsx(
                'min-h-11 items-center justify-center rounded-xl border',
                isSelected(weekday) ? 'border-primary-dark bg-primary-dark' : 'border-border-strong bg-card',
              )}
            >
              <Text variant="label" color={isSelected(weekday) ? 'white' : 'textMuted'}>
                {t(`weekday.${weekday}`)}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
