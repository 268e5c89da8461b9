import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

type DividerProps = { isVertical?: boolean; className?: string };

export function Divider({ isVertical, className }: DividerProps): ReactElement {
  return <View className={clsx('self-stretch bg-border', isVertical ? 'w-px' : 'h-px', className)} />;
}
