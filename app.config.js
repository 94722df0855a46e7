const { version } = require('./package.json');

const BACKGROUND_COLOR = '#06121E';
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
// A development build installs beside a release build, and so cannot replace a real diary.
const applicationId = isDevelopmentBuild ? 'app.markerline.diary.dev' : 'app.markerline.diary';

/** Libraries declare these. Only a development build needs them, to reach Metro. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Markerline',
  slug: 'markerline',
  description: 'Carp & feeder diary',
  version,
  scheme: 'markerline',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
  android: {
    package: applicationId,
    allowBackup: false,
    blockedPermissions: isDevelopmentBuild ? [] : DEVELOPMENT_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-router',
    'expo-sqlite',
    ['expo-navigation-bar', { enforceContrast: false, style: 'light' }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Markerline uses the camera to photograph your catch. The photo stays in your diary on this phone.',
        photosPermission:
          'Markerline adds the catch photo that you choose to your diary on this phone.',
        microphonePermission: false,
      },
    ],
  ],
};
