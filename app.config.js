const { version } = require('./package.json');

const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;
const cameraPermission =
  'The camera takes photos and videos of the items in your collection, and reads their barcodes.';
const microphonePermission =
  'The microphone records voice notes and the sound of videos for your items.';

module.exports = {
  name: 'Collectible Catalog',
  slug: 'collectible-catalog',
  scheme: 'collectible-catalog',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.collectiblecatalog',
    supportsTablet: true,
    infoPlist: {
      // Without it, Save Image in the share sheet ends the app.
      NSPhotoLibraryAddUsageDescription:
        'A picture that you share is added to your photos when you choose Save Image.',
    },
  },
  android: {
    package: 'app.collectiblecatalog',
    adaptiveIcon: { foregroundImage: './assets/figure.png', backgroundColor: '#FFCCA7' },
    // Libraries and Expo's template ask for these, and the app needs none of them.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_MEDIA_IMAGES',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  experiments: { reactCompiler: true },
  web: { favicon: './assets/favicon.png', output: 'single' },
  // The key itself is stripped from the config that the running app can read.
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/figure.png',
        imageWidth: 200,
        backgroundColor: '#FFCCA7',
        dark: { image: './assets/figure.png', backgroundColor: '#5F2A06' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission:
          'Photos and videos that you pick are attached to items in your collection.',
        microphonePermission,
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    './scripts/withoutMlKit.js',
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position fills in a location field, such as where you got an item, when you ask for it.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    // Android would mirror the layout but not the touches, and the app is in English.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    './scripts/withTransferOnlyBackup.js',
  ],
};
