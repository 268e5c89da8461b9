import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Text } from './Text';

/** A longer value does not fit a quarter of a 360 dp screen in the 'figure' variant. */
const MAX_LARGE_VALUE_LENGTH = 4;

type FigureProps = { label: string; value: string; color?: ColorName };

/** A large value under its label: one of the equal columns of a row. */
export function Figure({ label, value, color }: FigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label} ${value}`} className="flex-1 px-0.5">
      <Text variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit className="text-center">
        {label}
      </Text>
      <View className="grow justify-center">
        <Text
          variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'figure'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="text-center"
        >
          {value}
        </Text>
      </View>
    </View>
  );
}
