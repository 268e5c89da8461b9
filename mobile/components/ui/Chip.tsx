import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  count?: number;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** 'checkbox' for an on/off filter. ChipGroup uses 'radio'. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  count,
  icon,
  trailingIcon,
  role = 'button',
  accessibilityLabel,
}: ChipProps): ReactElement {
  const color = isSelected ? 'primaryDark' : 'textMuted';

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? (count === undefined ? label : `${label} ${count}`)}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={clsx(
          'min-h-[38px] min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3.5',
          isSelected ? 'border-primary-dark bg-primary-tint' : 'border-border-strong bg-card',
        )}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="label" color={isSelected ? 'primaryDark' : 'text'}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}
