import path from 'node:path';

import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { colors } from './constants/colors';

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export default {
  content: [path.join(__dirname, '{app,components}/**/*.{ts,tsx}')],
  presets: [nativewindPreset],
  // The app has no dark theme. With the default, 'media', NativeWind follows the system's color scheme.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.entries(colors).map(([name, value]) => [toKebabCase(name), value])),
    },
  },
} satisfies Config;
