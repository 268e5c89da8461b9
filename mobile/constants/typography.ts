import type { TextStyle } from 'react-native';

import pretendardBold from '@/assets/fonts/Pretendard-Bold.otf';
import pretendardExtraBold from '@/assets/fonts/Pretendard-ExtraBold.otf';
import pretendardMedium from '@/assets/fonts/Pretendard-Medium.otf';

/** One family per weight: Android ignores `fontWeight` for a font that is loaded at run time. */
const fontFamilies = {
  medium: 'Pretendard-Medium',
  bold: 'Pretendard-Bold',
  extraBold: 'Pretendard-ExtraBold',
};

export const fontAssets = {
  [fontFamilies.medium]: pretendardMedium,
  [fontFamilies.bold]: pretendardBold,
  [fontFamilies.extraBold]: pretendardExtraBold,
};

export const textStyles = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  figure: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Has no `lineHeight`, which misaligns the text of a single-line input on iOS. */
export const inputTextStyle = { fontFamily: fontFamilies.medium, fontSize: 16 } satisfies TextStyle;

export const MAX_FONT_SCALE = 2;
