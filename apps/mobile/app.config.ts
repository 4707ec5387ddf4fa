import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { firebaseFiles } from './plugins/firebaseFiles';

const appId = process.env.APP_ID ?? 'com.example.foodrideparcel';
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
// Expo reads this file alone as TypeScript, so it cannot import the theme.
const GREEN = '#2E7D32';

const crashlytics: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const config: ExpoConfig = {
  name: 'Food Ride Parcel',
  slug: 'food-ride-parcel',
  scheme: 'foodrideparcel',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, googleServicesFile: firebaseFiles.ios },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: GREEN },
    // A backup would carry addresses and recipients past a sign-out.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    config: mapsKey ? { googleMaps: { apiKey: mapsKey } } : undefined,
  },
  web: { output: 'single', lang: 'en', favicon: './assets/icon.png', themeColor: GREEN },
  extra: { googleMaps: Boolean(mapsKey) },
  plugins: [
    // Mods run last to first, so this one sees what expo-notifications added.
    './plugins/withoutRemotePush',
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: GREEN }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: GREEN }],
    ['expo-av', { microphonePermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos of your store and its dishes.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location sets your pickup point and finds what is near. A driver’s is shared with their customer during a job.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ...(firebaseFiles.android || firebaseFiles.ios ? crashlytics : []),
  ],
};

export default config;
