import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

type CardProps = {
  children: ReactNode;
  /** Makes the whole card one button. A screen reader cannot reach other controls inside such a card. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** False for content that runs to the card's edges, such as rows with dividers. */
  isPadded?: boolean;
  isSelected?: boolean;
  className?: string;
};

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isPadded = true,
  isSelected,
  className,
}: CardProps): ReactElement {
  const cardClassName = clsx(
    'overflow-hidden rounded-2xl border bg-card',
    isSelected ? 'border-primary-dark' : 'border-border',
    isPadded && 'p-4',
    className,
  );

  if (!onPress)
    return (
      <View aria-label={accessibilityLabel} className={cardClassName}>
        {children}
      </View>
    );

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className={clsx(cardClassName, 'active:opacity-70')}
    >
      {children}
    </Pressable>
  );
}
