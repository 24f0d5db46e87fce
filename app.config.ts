import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#2563EB';

const config: ExpoConfig = {
  name: 'Parwell',
  slug: 'parwell',
  scheme: 'parwell',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'com.parwell.app', supportsTablet: true },
  android: {
    package: 'com.parwell.app',
    // A cloud backup would copy the session token off the device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { apiBaseUrl: process.env.API_BASE_URL },
};

export default config;
