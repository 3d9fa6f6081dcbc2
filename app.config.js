const { getVariant, requireApiUrl } = require('./buildSettings');
const { version } = require('./package.json');
const { COLORS } = require('./src/theme/tokens');

// Both stores need a higher number for each upload.
const BUILD_NUMBER = 2;

const { name, applicationId, isRelease } = getVariant(process.env);
const GOOGLE_MAPS_ANDROID_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const GOOGLE_IOS_CLIENT_ID = process.env.GOOGLE_IOS_CLIENT_ID;
const CAMERA_PERMISSION =
  'Trestle uses the camera to scan invite codes and to photograph event posters.';

const OPTIONAL_HARDWARE = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.location',
];

// The paths match server/src/modules/appLinks/routes.js.
const APP_PATH_PREFIXES = ['/occurrences/', '/calendars/', '/invite/', '/sign-in/link'];
const LINK_HOSTS = isRelease ? [requireApiUrl(process.env).hostname] : [];

function listGoogleSignInPlugins() {
  if (!GOOGLE_IOS_CLIENT_ID) return [];
  const iosUrlScheme = GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

module.exports = {
  name,
  slug: 'trestle',
  scheme: 'trestle',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: LINK_HOSTS.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: !isRelease },
      NSLocationDefaultAccuracyReduced: true,
    },
  },
  android: {
    package: applicationId,
    versionCode: BUILD_NUMBER,
    // The cache holds members-only events.
    allowBackup: false,
    // Android issues no push token without the Firebase project's file.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Without these, Android may delay a reminder. The second covers Android 12.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    intentFilters: LINK_HOSTS.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.light.accent,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: COLORS.light.background,
        dark: { backgroundColor: COLORS.dark.background },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: COLORS.light.accent,
        enableBackgroundRemoteNotifications: true,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Trestle keeps your chapters’ events up to date in a calendar of its own. It never changes your other calendars.',
        remindersPermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Trestle lists the chapters nearest to you. Your location stays on this device.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links CoreMotion, and App Store Connect rejects that without a purpose string.
        motionUsagePermission: 'Trestle doesn’t read your motion or fitness activity.',
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Trestle uses the photo you choose as an event poster.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMb: 64 }],
    ['./plugins/withOptionalHardware', { featureNames: OPTIONAL_HARDWARE }],
    // A store build with this scheme would open the development server's QR code.
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    'expo-apple-authentication',
    ...listGoogleSignInPlugins(),
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY }],
  ],
  extra: {
    hasAndroidMapsKey: Boolean(GOOGLE_MAPS_ANDROID_API_KEY),
    googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: GOOGLE_IOS_CLIENT_ID,
  },
};
