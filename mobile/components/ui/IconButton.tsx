import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { colors, tones, type ColorName, type Tone } from '@/constants/colors';

import { Icon } from './Icon';

type IconButtonProps = {
  icon: LucideIcon;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: () => void;
  /** Gives the button a tinted background. */
  tone?: Tone;
  color?: ColorName;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, tone, color = 'text', disabled }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx('h-11 w-11 items-center justify-center rounded-xl active:opacity-50', disabled && 'opacity-30')}
      style={tone && { backgroundColor: colors[tones[tone].background] }}
    >
      <Icon icon={icon} size={tone ? 20 : 22} color={tone ? tones[tone].foreground : color} />
    </Pressable>
  );
}
