const path = require('node:path');

// Absolute, so that dev/app.config.js can reuse this configuration from its own directory.
const resolveAsset = (fileName) => path.join(__dirname, 'assets', fileName);
const usageTexts = require('./assets/locales/en.json').ios;

// `colors.primary` of src/constants/theme.js, which Node cannot import.
const PRIMARY_COLOR = '#2563B8';

module.exports = {
  name: 'Nidelle',
  slug: 'nidelle',
  version: '1.0.0',
  scheme: 'nidelle',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: PRIMARY_COLOR,
  icon: resolveAsset('icon.png'),
  locales: { en: './assets/locales/en.json', fr: './assets/locales/fr.json' },
  ios: { bundleIdentifier: 'app.nidelle', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.nidelle',
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      backgroundImage: resolveAsset('adaptive-icon-background.png'),
    },
    // A restored backup would hold a user's cache and queue without the session that owns them.
    allowBackup: false,
    // Libraries declare these for features that the app does not use. Up to Android 9, the camera needs
    // WRITE_EXTERNAL_STORAGE.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: resolveAsset('splash-icon.png'), imageWidth: 200, backgroundColor: '#ECE9FB' },
    ],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: PRIMARY_COLOR } } } },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: usageTexts.NSCameraUsageDescription,
        photosPermission: usageTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: resolveAsset('notification-icon.png'), color: PRIMARY_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-share-intent',
      {
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
        },
        iosShareExtensionName: 'Add to Nidelle',
        androidIntentFilters: ['text/*'],
      },
    ],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
  },
};
