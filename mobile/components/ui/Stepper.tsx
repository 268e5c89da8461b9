import { clsx } from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

type StepperProps = {
  /** What is counted. The buttons are named "Increase <label>" and "Decrease <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  /** Makes the figure a button, for typing a large quantity. */
  onValuePress?: () => void;
  disabled?: boolean;
};

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  onValuePress,
  disabled,
}: StepperProps): ReactElement {
  const { t } = useTranslation('ui');
  const valueLabel = t('stepper.value', { label, value });
  const figure = (
    <Text variant="heading" color={value === 0 ? 'textMuted' : 'text'} className="text-center">
      {value}
    </Text>
  );

  return (
    <View className={clsx('flex-row items-center rounded-xl', value === 0 ? 'bg-neutral-tint' : 'bg-primary-tint')}>
      <IconButton
        icon={Minus}
        label={t('stepper.decrease', { label })}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      {onValuePress ? (
        <Pressable
          role="button"
          aria-label={valueLabel}
          disabled={disabled}
          onPress={() => onValuePress()}
          className="min-h-11 min-w-11 grow justify-center active:opacity-50"
        >
          {figure}
        </Pressable>
      ) : (
        <View accessible aria-label={valueLabel} aria-live="polite" className="min-w-7 grow">
          {figure}
        </View>
      )}
      <IconButton
        icon={Plus}
        color="primaryDark"
        label={t('stepper.increase', { label })}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
