const { version } = require('./package.json');
const arabic = require('./locales/system/ar.json');
const english = require('./locales/system/en.json');

const NAVY = '#0a1c63';
const APP_ID = process.env.APP_ID ?? 'org.workforceattendance.app';
const reasons = english.ios;

const sentToOwnServer = (kind) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

module.exports = {
  name: reasons.CFBundleDisplayName,
  slug: 'workforce-attendance',
  version,
  orientation: 'portrait',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'light',
  // The package is here only to reload the app after a language switch.
  updates: { enabled: false },
  locales: { en: english, ar: arabic },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocalNetworkUsageDescription: reasons.NSLocalNetworkUsageDescription,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: ['UserID', 'PreciseLocation', 'PhotosorVideos', 'OtherUserContent'].map(
        sentToOwnServer,
      ),
    },
  },
  android: {
    package: APP_ID,
    // A restored copy would hold another phone's queue, and none of its tokens.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/android-icon.png', backgroundColor: NAVY },
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/images/icon.png' },
  experiments: { baseUrl: process.env.PREVIEW_BASE_URL },
  extra: { sentryDsn: process.env.SENTRY_DSN },
  plugins: [
    ['./plugins/with-splash', { image: './assets/images/mark.png', background: NAVY }],
    './plugins/with-scene-life-cycle',
    './plugins/with-no-ios-backup',
    './plugins/with-old-camera-storage',
    // `supportsRTL` stays unset: on iOS it would undo the user's choice of direction at every start.
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, and the App Store refuses that without a text.
        motionUsagePermission: reasons.NSMotionUsageDescription,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: reasons.NSCameraUsageDescription,
        photosPermission: reasons.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: reasons.NSFaceIDUsageDescription }],
    ['expo-secure-store', { faceIDPermission: reasons.NSFaceIDUsageDescription }],
    '@rnmapbox/maps',
  ],
};
