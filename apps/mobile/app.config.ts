import type { ExpoConfig } from 'expo/config';

const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;
const projectId = process.env.EAS_PROJECT_ID;
const googleServicesFile = process.env.GOOGLE_SERVICES_JSON;

const config: ExpoConfig = {
  name: 'Workforce',
  slug: 'workforce-erp',
  version: '1.0.0',
  scheme: 'workforce',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { es: './assets/locales/es.json' },
  ios: { bundleIdentifier: 'mx.workforce.erp' },
  android: {
    package: 'mx.workforce.erp',
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: '#2B5C8A' },
    googleServicesFile,
    // A restored database could not be opened: its key never leaves the device.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      // expo-notifications needs it only for scheduled local notifications.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  extra: {
    eas: { projectId },
    hasAndroidMapKey: Boolean(androidGoogleMapsApiKey),
    hasGoogleServicesFile: Boolean(googleServicesFile),
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        cameraPermission: "The camera photographs the documents of an employee's record.",
        // Never requested, but the App Store requires the text from an app that links the API.
        photosPermission: "The photos that you choose are added to an employee's record.",
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks the app.' }],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location confirms that you are at the plant, only while the app is open.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2B5C8A' }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default config;
