import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, type ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from '@/constants/typography';

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName };

/** `variant` and `color` set the typeface, size and color. `className` is for layout only. */
export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[textStyles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
