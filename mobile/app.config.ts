import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Kvartal',
  slug: 'kvartal',
  scheme: 'kvartal',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
} satisfies ExpoConfig;
