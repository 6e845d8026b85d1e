import type { ExpoConfig } from 'expo/config';
import brand from './constants/brand.json';

const env = process.env as Record<string, string | undefined>;
const appId = env.KVARTAL_APP_ID ?? 'app.kvartal';
/** Shared links lead to the backend. Only an HTTPS site can vouch for the app that opens them. */
const backend = env.EXPO_PUBLIC_API_URL ? new URL(env.EXPO_PUBLIC_API_URL) : null;
const linkHosts = backend?.protocol === 'https:' ? [backend.hostname] : [];

const PERMISSION_TEXTS = {
  en: {
    location: 'Kvartal uses your location to sort listings by distance from you.',
    motion: 'Kvartal’s location library can read motion data. The app itself never asks for it.',
    photos: 'Kvartal uses the photos that you choose for your listing.',
  },
  ru: {
    location: 'Геопозиция нужна, чтобы отсортировать объявления по расстоянию от вас.',
    motion:
      'Библиотека геопозиции умеет читать данные о движении. Само приложение их не запрашивает.',
    photos: 'Выбранные фотографии будут добавлены в ваше объявление.',
  },
};

export default {
  name: 'Kvartal',
  slug: 'kvartal',
  scheme: 'kvartal',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    ru: {
      ios: {
        CFBundleDisplayName: 'Квартал',
        NSLocationWhenInUseUsageDescription: PERMISSION_TEXTS.ru.location,
        NSMotionUsageDescription: PERMISSION_TEXTS.ru.motion,
        NSPhotoLibraryUsageDescription: PERMISSION_TEXTS.ru.photos,
      },
      android: { app_name: 'Квартал' },
    },
  },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: brand.navy,
    },
    googleServicesFile: env.KVARTAL_GOOGLE_SERVICES_FILE,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/listing/' }],
    })),
    // The template and the libraries add these. Photos come through the system's own picker.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { hasAndroidMapsKey: Boolean(env.KVARTAL_ANDROID_MAPS_KEY) },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    'expo-background-task',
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
        // The library links CoreMotion, and the App Store refuses such an upload without a text.
        motionUsagePermission: PERMISSION_TEXTS.en.motion,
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
