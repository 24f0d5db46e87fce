import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Parwell',
  slug: 'parwell-preview',
  scheme: 'parwell',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
