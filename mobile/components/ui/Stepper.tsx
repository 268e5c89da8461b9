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
  max: number;
  /** Opens a keypad, for typing a large quantity. */
  onValuePress?: () => void;
};

export function Stepper({ label, value, onChange, max, onValuePress }: StepperProps): ReactElement {
  const { t } = useTranslation('ui');

  return (
    <View className={clsx('flex-row items-center rounded-xl', value === 0 ? 'bg-neutral-tint' : 'bg-primary-tint')}>
      <IconButton
        icon={Minus}
        label={t('stepper.decrease', { label })}
        disabled={value <= 0}
        onPress={() => onChange(value - 1)}
      />
      <Pressable
        role="button"
        aria-label={t('stepper.value', { label, value })}
        disabled={!onValuePress}
        onPress={() => onValuePress?.()}
        className="min-h-11 min-w-11 grow justify-center active:opacity-50"
      >
        <Text variant="heading" color={value === 0 ? 'textMuted' : 'text'} className="text-center">
          {value}
        </Text>
      </Pressable>
      <IconButton
        icon={Plus}
        color="primaryDark"
        label={t('stepper.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
