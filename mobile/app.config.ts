import palette from '@chanjang/core/src/design/palette.json';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const APPLICATION_ID = 'app.chanjang.desk';
const ASYNC_STORAGE_QUOTA_MB = 256;
const BLUETOOTH_USAGE = {
  en: 'Chanjang uses Bluetooth to send order slips to your receipt printer.',
  ko: '주문서를 영수증 프린터로 보내기 위해 블루투스를 사용합니다.',
};
const CAMERA_USAGE = {
  en: 'Chanjang uses the camera to take photos of your dishes for the order page.',
  ko: '주문 페이지에 올릴 반찬 사진을 찍기 위해 카메라를 사용합니다.',
};
const PHOTO_LIBRARY_USAGE = {
  en: 'Chanjang shows the photos that you choose on your order page.',
  ko: '선택한 사진을 주문 페이지에 올리기 위해 사진 보관함을 사용합니다.',
};

function getUsageDescriptions(locale: 'en' | 'ko'): Record<string, string> {
  return {
    NSBluetoothAlwaysUsageDescription: BLUETOOTH_USAGE[locale],
    NSCameraUsageDescription: CAMERA_USAGE[locale],
    NSPhotoLibraryUsageDescription: PHOTO_LIBRARY_USAGE[locale],
  };
}

/** Raises Android's default quota of 6 MB, which the replica of a shop with 150 orders a day already exceeds. */
function withAsyncStorageQuota(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_QUOTA_MB),
    );
    return gradleConfig;
  });
}

/** `mobileDirectory` is the path of this directory, relative to the Expo project that uses the config. */
export function createAppConfig(mobileDirectory: string): ExpoConfig {
  const imageDirectory = `${mobileDirectory}/assets/images`;
  // The host name of the server's PUBLIC_URL. iOS offers passkeys only for an associated domain.
  const passkeyDomain = process.env.PASSKEY_DOMAIN;

  return withAsyncStorageQuota({
    name: 'Chanjang',
    slug: 'chanjang',
    scheme: 'chanjang',
    version: '2.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    primaryColor: palette.primaryDark,
    icon: `${imageDirectory}/icon.png`,
    locales: {
      en: {
        ios: { CFBundleDisplayName: 'Chanjang', ...getUsageDescriptions('en') },
        android: { app_name: 'Chanjang' },
      },
      ko: {
        ios: { CFBundleDisplayName: '찬장', ...getUsageDescriptions('ko') },
        android: { app_name: '찬장' },
      },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '2',
      associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 2,
      // A restored backup would copy the device id and its queued mutations to a second phone.
      allowBackup: false,
      // Expo's template requests these. Its WRITE_EXTERNAL_STORAGE stays, because the camera needs it up to Android 9.
      blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        monochromeImage: `${imageDirectory}/adaptive-icon.png`,
        backgroundColor: palette.primary,
      },
    },
    plugins: [
      'expo-router',
      'expo-font',
      // iOS 27 stops an app without the scene life cycle at launch. Expo SDK 58 enables it by default.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      [
        'expo-image-picker',
        { cameraPermission: CAMERA_USAGE.en, photosPermission: PHOTO_LIBRARY_USAGE.en, microphonePermission: false },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'ko'] }],
      [
        'expo-splash-screen',
        { image: `${imageDirectory}/logo.png`, imageWidth: 128, backgroundColor: palette.primary },
      ],
      '@react-native-community/datetimepicker',
      [
        'react-native-ble-plx',
        { neverForLocation: true, modes: ['central'], bluetoothAlwaysPermission: BLUETOOTH_USAGE.en },
      ],
    ],
  });
}

export default createAppConfig('.');
