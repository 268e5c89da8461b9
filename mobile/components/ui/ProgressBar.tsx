import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, type ColorName } from '@/constants/colors';

type ProgressBarProps = { label: string; value: number; max: number; color?: ColorName; isThin?: boolean };

export function ProgressBar({ label, value, max, color = 'primary', isThin }: ProgressBarProps): ReactElement {
  const ratio = max > 0 ? Math.min(Math.max(value / max, 0), 1) : 0;
  const percent = Math.round(ratio * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx('overflow-hidden rounded-full bg-border', isThin ? 'h-0.5' : 'h-2')}
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}
