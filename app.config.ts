import type { ExpoConfig } from 'expo/config';

// Expo loads this file outside the bundler, so the page colours of constants/theme.ts are repeated.
const LIGHT_PAGE = '#FBF8F2';
const DARK_PAGE = '#0D0C0B';
const ACCENT = '#FF7A1A';

const APP_ID = 'app.vernimap';

/** On a public server, sign-in links open the app directly. */
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const appLinkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).host] : [];

const config: ExpoConfig = {
  name: 'Vernimap',
  slug: 'vernimap',
  version: '1.1.0',
  scheme: 'vernimap',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains:
      appLinkHosts.length > 0 ? appLinkHosts.map((host) => `applinks:${host}`) : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/monochrome-icon.png',
      backgroundColor: ACCENT,
    },
    intentFilters: appLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, path: '/sign-in/verify' },
    })),
    // The system's pickers need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // By default a release build answers vernimap://_sitemap with a list of all routes.
    ['expo-router', { sitemap: false }],
    // The text is English only, and mirroring would move works to the wrong end of their wall.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Vernimap uses your location to show the exhibitions around you and to walk you to the door.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Vernimap uses the photos that you choose as pictures of works and exhibitions.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_PAGE,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: DARK_PAGE },
      },
    ],
  ],
};

export default config;
