import type { ExpoConfig } from 'expo/config';

import en from './src/i18n/en/permissions.json';
import es from './src/i18n/es/permissions.json';
import fr from './src/i18n/fr/permissions.json';

const APPLICATION_ID = 'app.dupla.padel';
// The Expo CLI cannot load src/theme. These are its `primary` and `background`.
const PRIMARY_COLOR = '#0C6A57';
const BACKGROUND_COLOR = '#EFEADF';

/** iOS takes the text of its permission prompts from the app. Android supplies its own. */
function createLocale({ location, calendar }: typeof en): { ios: Record<string, string> } {
  return {
    ios: {
      NSLocationWhenInUseUsageDescription: location,
      NSCalendarsUsageDescription: calendar,
      NSCalendarsFullAccessUsageDescription: calendar,
    },
  };
}

const locales = { en: createLocale(en), es: createLocale(es), fr: createLocale(fr) };
const mapKeys = { ios: process.env.GOOGLE_MAPS_IOS_API_KEY, android: process.env.GOOGLE_MAPS_ANDROID_API_KEY };

const config: ExpoConfig = {
  name: 'Dupla',
  slug: 'dupla',
  version: '1.0.0',
  scheme: 'dupla',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  locales,
  extra: { isMapKeyMissing: { ios: !mapKeys.ios, android: !mapKeys.android } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the session token out of AsyncStorage.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: PRIMARY_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-calendar', { calendarPermission: en.calendar, remindersPermission: false }],
    ['react-native-maps', { iosGoogleMapsApiKey: mapKeys.ios, androidGoogleMapsApiKey: mapKeys.android }],
  ],
};

export default config;
