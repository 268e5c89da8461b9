import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, type ColorName } from '@/constants/colors';

type ProgressBarProps = { label: string; value: number; max: number; color?: ColorName };

export function ProgressBar({ label, value, max, color = 'primary' }: ProgressBarProps): ReactElement {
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
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}
