// Expo compiles only the config file itself; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../mobile/app.config';

const mobileConfig = createAppConfig('../mobile');

/** Has its own application id and scheme, so that it installs beside the released app. */
export default {
  ...mobileConfig,
  name: 'Chanjang Dev',
  // The localized names would replace `name` on the home screen.
  locales: undefined,
  slug: 'chanjang-dev',
  scheme: 'chanjang-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...mobileConfig.ios, bundleIdentifier: `${mobileConfig.ios?.bundleIdentifier}.dev` },
  android: { ...mobileConfig.android, package: `${mobileConfig.android?.package}.dev` },
  web: { bundler: 'metro', output: 'single' },
} satisfies ExpoConfig;
