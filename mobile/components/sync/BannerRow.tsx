import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';

const TONE_CLASS_NAMES = { warning: 'border-warning/20 bg-warning-tint', danger: 'border-danger/15 bg-danger-tint' };

type BannerRowProps = {
  tone: keyof typeof TONE_CLASS_NAMES;
  icon: LucideIcon;
  message: string;
  detail?: string;
  onPress?: () => void;
};

export function BannerRow({ tone, icon, message, detail, onPress }: BannerRowProps): ReactElement {
  return (
    <Pressable
      role={onPress ? 'button' : 'status'}
      aria-live="polite"
      onPress={onPress}
      className={clsx(
        'min-h-11 flex-row items-center gap-2 border-b px-4 py-2',
        TONE_CLASS_NAMES[tone],
        onPress && 'active:opacity-70',
      )}
    >
      <Icon icon={icon} size={18} color={tone} />
      <View className="flex-1">
        <Text variant="label" color={tone}>
          {message}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color={tone} />}
    </Pressable>
  );
}
