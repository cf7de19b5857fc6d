import type { ExpoConfig } from 'expo/config';
import { ios as purposes } from './locales/en.json';
import { version } from './package.json';

const APP_ID = 'app.floorplan.controller';

const config: ExpoConfig = {
  name: 'Floorplan',
  slug: 'floorplan',
  scheme: 'floorplan',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: { en: './locales/en.json', it: './locales/it.json' },
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      ...purposes,
      // A hub at home usually speaks plain http, often under a name such as ha.lan, which
      // NSAllowsLocalNetworking does not cover. With both keys set, iOS ignores this one.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#B36040',
    },
    // The template and the libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  web: { output: 'single' },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F7F3EE',
        dark: { backgroundColor: '#1E1C1A' },
      },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-calendar', { remindersPermission: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
