import type { ExpoConfig } from 'expo/config';
import brand from './constants/brand.json';

const env = process.env as Record<string, string | undefined>;
const appId = env.KVARTAL_APP_ID ?? 'app.kvartal';

const PERMISSION_TEXTS = {
  en: {
    location: 'Kvartal uses your location to sort listings by distance from you.',
    photos: 'Kvartal uses the photos that you choose for your listing.',
  },
  ru: {
    location: 'Геопозиция нужна, чтобы отсортировать объявления по расстоянию от вас.',
    photos: 'Выбранные фотографии будут добавлены в ваше объявление.',
  },
};

export default {
  name: 'Kvartal',
  slug: 'kvartal',
  scheme: 'kvartal',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    ru: {
      ios: {
        CFBundleDisplayName: 'Квартал',
        NSLocationWhenInUseUsageDescription: PERMISSION_TEXTS.ru.location,
        NSPhotoLibraryUsageDescription: PERMISSION_TEXTS.ru.photos,
      },
      android: { app_name: 'Квартал' },
    },
  },
  ios: { bundleIdentifier: appId, supportsTablet: true, usesAppleSignIn: true },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: brand.navy,
    },
    googleServicesFile: env.KVARTAL_GOOGLE_SERVICES_FILE,
    // The template and the libraries add these. Photos come through the system's own picker.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: brand.sky }],
    ['react-native-maps', { androidGoogleMapsApiKey: env.KVARTAL_ANDROID_MAPS_KEY }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 240,
        backgroundColor: brand.mist,
        dark: { backgroundColor: brand.night },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.en.photos,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
} satisfies ExpoConfig;
