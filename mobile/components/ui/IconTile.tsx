import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, tones, type Tone } from '@/constants/colors';

import { Icon } from './Icon';

type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'primary', size = 36 }: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background] }}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}
