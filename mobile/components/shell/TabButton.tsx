import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type PressableProps } from 'react-native';

import { CountBadge, Icon, Text } from '@/components/ui';

/** The tab bar has a fixed height, which a larger label would overflow. */
const MAX_LABEL_SCALE = 1.3;

export type Tab = { label: string; icon: LucideIcon; badgeCount?: number };

type TabButtonProps = Tab & { isSelected: boolean; onPress: PressableProps['onPress'] };

export function TabButton({ label, icon, badgeCount = 0, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation('ui');
  const color = isSelected ? 'primaryDark' : 'textMuted';

  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? t('tabWithCount', { label, badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <View
        className={clsx('h-8 w-11 items-center justify-center rounded-2xl', isSelected ? 'bg-primary-tint' : 'bg-card')}
      >
        <Icon icon={icon} size={22} color={color} strokeWidth={isSelected ? 2.25 : 1.75} />
        <View className="absolute -top-0.5 left-7 w-10 items-start">
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}
