import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { IconTile, Text } from '@/components/ui';
import type { Tone } from '@/constants/colors';

type ShortcutProps = { label: string; icon: LucideIcon; tone: Tone; onPress: () => void };

export function Shortcut({ label, icon, tone, onPress }: ShortcutProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center gap-1.5 rounded-xl px-1 py-2.5 active:bg-background"
    >
      <IconTile icon={icon} tone={tone} size={44} />
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
