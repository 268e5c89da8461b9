import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useFormatters } from '@/lib/i18n/useFormatters';

import { Text } from './Text';

type AmountRowProps = {
  label: string;
  /** A number is formatted as won; a string is shown as it is. */
  value: number | string;
  /** 'total' is the tinted box that ends a bill. */
  variant?: 'plain' | 'strong' | 'total';
  valueColor?: ColorName;
};

export function AmountRow({ label, value, variant = 'plain', valueColor }: AmountRowProps): ReactElement {
  const { formatWon } = useFormatters();
  const valueText = typeof value === 'number' ? formatWon(value) : value;
  const isPlain = variant === 'plain';
  const isTotal = variant === 'total';
  const textVariant = isPlain ? 'body' : 'bodyStrong';

  return (
    <View
      accessible
      aria-label={`${label}: ${valueText}`}
      className={clsx(
        'flex-row items-center justify-between gap-3',
        isTotal && 'rounded-xl bg-primary-tint px-3.5 py-3',
      )}
    >
      <Text variant={textVariant} color={isPlain ? 'textMuted' : 'text'} className="shrink">
        {label}
      </Text>
      <Text
        variant={isTotal ? 'title' : textVariant}
        color={valueColor ?? (isTotal ? 'primaryDark' : 'text')}
        className="max-w-[70%] text-right"
      >
        {valueText}
      </Text>
    </View>
  );
}
