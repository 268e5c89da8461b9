import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

type CountBadgeProps = { count: number };

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;

  return (
    <View className="h-[18px] min-w-[18px] items-center justify-center rounded-full bg-primary-dark px-1">
      <Text variant="badge" color="white" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
