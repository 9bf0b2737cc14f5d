import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import english from './src/i18n/locales/en.json';

const APPLICATION_ID = 'app.tolka';
const BRAND_COLOR = '#1550C9';
const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');

/** The strings that the operating system shows, for each interface language. */
function readNativeStrings(): ExpoConfig['locales'] {
  const entries = readdirSync(LOCALES_DIRECTORY).map(fileName => {
    const json = readFileSync(path.join(LOCALES_DIRECTORY, fileName), 'utf8');
    const { native }: typeof english = JSON.parse(json);
    const strings = {
      android: { incoming_text_label: native.translateMenuLabel },
      ios: {
        NSCameraUsageDescription: native.cameraPermission,
        NSMicrophoneUsageDescription: native.microphonePermission,
        NSPhotoLibraryUsageDescription: native.photosPermission,
      },
    };
    return [path.basename(fileName, '.json'), strings];
  });
  const locales = Object.fromEntries(entries);
  // Android looks Hebrew and Indonesian resources up under their legacy codes.
  return {
    ...locales,
    iw: { android: locales.he.android },
    in: { android: locales.id.android },
  };
}

// Both platforms block cleartext traffic in a release build.
if (
  process.env.NODE_ENV === 'production' &&
  !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
) {
  throw new Error(
    'A release build requires EXPO_PUBLIC_API_URL, the https:// address of the backend',
  );
}

const { translateMenuLabel, ...permissionTexts } = english.native;
const { cameraPermission, microphonePermission } = permissionTexts;

const config: ExpoConfig = {
  name: 'Tolka',
  slug: 'tolka',
  scheme: 'tolka',
  version,
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  // Each screen sets its own orientation; the full-screen view can rotate.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: readNativeStrings(),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the history off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The template and libraries declare these; the system pickers need none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  plugins: [
    ['expo-router', { root: './src/routes', sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: BRAND_COLOR,
      },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      { cameraPermission, microphonePermission, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', permissionTexts],
    ['./plugins/withIncomingText', { label: translateMenuLabel }],
    './plugins/withStorageSize',
  ],
};

export default config;
