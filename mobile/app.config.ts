import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Pondok',
  slug: 'pondok',
  version: '0.1.0',
  scheme: 'pondok',
  userInterfaceStyle: 'automatic',
  experiments: { baseUrl: '/app' },
  web: { output: 'single' },
};

export default config;
