import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Deal Workspace',
  slug: 'deal-workspace',
  scheme: 'dealworkspace',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.dealworkspace', supportsTablet: true },
  android: { package: 'app.dealworkspace' },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router', 'expo-sqlite', 'expo-font', 'expo-localization'],
}

export default config
