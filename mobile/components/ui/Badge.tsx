import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, tones, type Tone } from '@/constants/colors';

import { Icon } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon; className?: string };

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <View
      className={clsx('flex-row items-center gap-1 rounded-md px-2 py-1', className)}
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon icon={icon} size={12} color={foreground} strokeWidth={2.5} />}
      <Text variant="badge" color={foreground} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
