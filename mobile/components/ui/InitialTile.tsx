import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, tones, type Tone } from '@/constants/colors';
import { getInitial } from '@/lib/text/getInitial';

import { Text } from './Text';

type InitialTileProps = { name: string; tone?: Tone; size?: number };

export function InitialTile({ name, tone = 'primary', size = 40 }: InitialTileProps): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background] }}
    >
      <Text variant={size > 40 ? 'title' : 'heading'} color={foreground} allowFontScaling={false}>
        {getInitial(name)}
      </Text>
    </View>
  );
}
