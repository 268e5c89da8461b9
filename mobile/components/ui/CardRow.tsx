import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

type CardRowProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** Consecutive rows of a VirtualList look like one Card with dividers. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-border bg-card',
        isFirst && 'rounded-t-2xl border-t',
        isLast && 'rounded-b-2xl',
      )}
    >
      {children}
    </View>
  );
}
