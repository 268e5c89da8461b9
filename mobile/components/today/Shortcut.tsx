import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { IconTile, Text, useIsNarrowScreen } from '@/components/ui';
import type { Tone } from '@/constants/colors';

type ShortcutProps = { label: string; icon: LucideIcon; tone: Tone; onPress: () => void };

export function Shortcut({ label, icon, tone, onPress }: ShortcutProps): ReactElement {
  const isNarrow = useIsNarrowScreen();

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx('items-center gap-1 rounded-xl py-2 active:bg-background', isNarrow ? 'w-1/3' : 'w-1/5')}
    >
      <IconTile icon={icon} tone={tone} />
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
