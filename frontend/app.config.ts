import type { ExpoConfig } from 'expo/config'

const canvas = '#000000'

const config: ExpoConfig = {
  name: 'Deal Workspace',
  slug: 'deal-workspace',
  scheme: 'dealworkspace',
  version: '0.2.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: canvas,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.dealworkspace', supportsTablet: true },
  android: {
    package: 'app.dealworkspace',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: canvas,
    },
    permissions: ['CAMERA', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM'],
    // Expo's template and the libraries' own manifests ask for these. The app uses none.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  // The server that the sign-in screen offers on a phone.
  extra: { serverUrl: process.env.SERVER_URL },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-font',
    // The app's own backup rules already leave out the preferences that hold the token.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    'expo-localization',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: canvas },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Deal Workspace adds the deadlines that you choose to your calendar, and moves them when a date changes.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Deal Workspace uses the camera to scan documents and photograph repairs.',
        photosPermission: 'Deal Workspace attaches the photos that you choose to a deal.',
        microphonePermission: false,
      },
    ],
    './plugins/withNotifee',
    './plugins/withFolding',
    './plugins/withAndroidResources',
  ],
}

export default config
