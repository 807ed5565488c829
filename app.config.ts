import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { UNUSED_PERMISSIONS } from './plugins/unusedPermissions';
import { palettes } from './src/theme';

const APP_ID = 'app.pipit.mobile';

// Sign-in links arrive at this path on the Firebase project's Hosting domain.
const linkHosts = [process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN].filter(Boolean);
const LINK_PATH = '/__/auth/links';

const config: ExpoConfig = {
  name: 'Pipit',
  slug: 'pipit',
  scheme: 'pipit',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A baby's readings go to the family's own Firebase project, and not into a Google Drive backup as well.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: palettes.light.gradientFrom,
    },
    // Without it the scheduled "no readings" notification may come an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: LINK_PATH }],
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: palettes.light.background,
        dark: { backgroundColor: palettes.dark.background },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Pipit uses the camera when you take a photo for a note.',
        photosPermission: 'Pipit adds the photos that you choose to a note.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: palettes.light.accent }],
    [
      'react-native-ble-plx',
      {
        isBackgroundEnabled: true,
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Pipit uses Bluetooth to receive readings from your baby’s body sensor and bottle.',
      },
    ],
    './plugins/withMonitoringService',
  ],
};

export default config;
