import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { colors, type ColorName } from '@/constants/colors';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName; strokeWidth?: number };

/** A decorative icon. The control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'textMuted',
  strokeWidth = 2,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
