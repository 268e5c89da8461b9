const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro config of an Expo project at `projectRoot` that renders this app. */
function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: require.resolve('./global.css'),
    configPath: require.resolve('./tailwind.config.ts'),
    // NativeWind's default of 14 would make `p-4` 14 dp and `h-11` 38.5 dp.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
