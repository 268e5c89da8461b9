import palette from '@chanjang/core/src/design/palette.json';

/** For color props. In class names the same tokens are kebab-case: `bg-primary-tint`. */
export const colors = { ...palette, white: '#FFFFFF' };

export type ColorName = keyof typeof colors;

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  primary: { foreground: 'primaryDark', background: 'primaryTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  info: { foreground: 'info', background: 'infoTint' },
  success: { foreground: 'success', background: 'successTint' },
  neutral: { foreground: 'neutral', background: 'neutralTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
