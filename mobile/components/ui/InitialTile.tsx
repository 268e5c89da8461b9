import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, tones, type Tone } from '@/constants/colors';

import { Text } from './Text';

type InitialTileProps = { name: string; tone?: Tone; size?: number };

export function InitialTile({ name, tone = 'primary', size = 40 }: InitialTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  // Array.from splits by code point, so an emoji stays whole.
  const initial = Array.from(name.trim())[0] ?? '?';

  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background] }}
    >
      <Text variant={size > 40 ? 'title' : 'heading'} color={foreground} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
