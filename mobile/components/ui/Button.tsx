import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { colors, type ColorName } from '@/constants/colors';

import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary-dark', color: 'white' },
  secondary: { className: 'border border-border-strong bg-card', color: 'text' },
  tinted: { className: 'bg-primary-tint', color: 'primaryDark' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
  text: { className: 'bg-transparent', color: 'primaryDark' },
} satisfies Record<string, { className: string; color: ColorName }>;

const SIZE_CLASS_NAMES = { large: 'min-h-[52px] px-4', small: 'min-h-11 px-3.5', compact: 'min-h-11 px-1' };

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** 'large' is 52 dp high, the others 44 dp. 'compact' has little padding, for buttons that stretch to fill a row. */
  size?: keyof typeof SIZE_CLASS_NAMES;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** For a `label` that is ambiguous without the row around it. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { className: variantClassName, color } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-1.5 rounded-xl py-1.5 active:opacity-70',
        SIZE_CLASS_NAMES[size],
        variantClassName,
        disabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} size={18} color={color} strokeWidth={2.25} />}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
