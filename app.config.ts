import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Pipit',
  slug: 'pipit',
  scheme: 'pipit',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.pipit.mobile' },
  android: { package: 'app.pipit.mobile' },
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
