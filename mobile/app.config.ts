// Allows this file to import TypeScript modules.
import 'tsx/cjs';
import { APP_ID, LANGUAGES, PUSH_CHANNEL } from '@splitstep/shared/api/values';
import type { ExpoConfig } from 'expo/config';
import { parseApiUrl } from './src/api/parseApiUrl';
import { brandColors } from './src/constants/brand';

const isDevelopment = process.env.NODE_ENV === 'development';
const apiUrl = parseApiUrl(process.env.API_URL, { allowHttp: isDevelopment });
const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;
const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST;

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

const calendarUsageDescription = {
  en: 'Splitstep adds a booking to your calendar when you ask it to.',
  es: 'Splitstep añade una reserva a tu calendario cuando se lo pides.',
};

// These plugins fail the prebuild of a platform that has no Firebase configuration file.
const firebasePlugins =
  androidFirebaseFile || iosFirebaseFile
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
  name: 'Splitstep',
  slug: 'splitstep',
  scheme: 'splitstep',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: brandColors.shell,
  primaryColor: brandColors.hero,
  icon: './assets/icon.png',
  extra: { apiUrl },
  locales: {
    en: { ios: { NSCalendarsUsageDescription: calendarUsageDescription.en } },
    es: { ios: { NSCalendarsUsageDescription: calendarUsageDescription.es } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    googleServicesFile: androidFirebaseFile,
    // The offline cache contains personal data.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    // Requested by the project template or by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    // React Native Firebase requires dynamic frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    [
      'expo-calendar',
      { calendarPermission: calendarUsageDescription.en, remindersPermission: false },
    ],
    ['expo-localization', { supportedLocales: [...LANGUAGES] }],
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: brandColors.hero, defaultChannel: PUSH_CHANNEL },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 112, backgroundColor: brandColors.hero },
    ],
    ...firebasePlugins,
  ],
};

export default config;
