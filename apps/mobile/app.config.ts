import type { ExpoConfig } from 'expo/config';

import { requireReleaseAddress } from './config/releaseAddress';
import systemText from './config/systemText.json';
import { version } from './package.json';

const ACCENT = '#00734f';
const GROUND = '#fbfbf9';
const DARK_GROUND = '#121212';

const isDevelopment = process.env.APP_VARIANT === 'development';
const appId = `org.citizenrequests.app${isDevelopment ? '.dev' : ''}`;

// The web build has no address. metro.config.js refuses a phone bundle that lacks one.
const address = process.env.EXPO_PUBLIC_SERVER_URL;
if (address && !isDevelopment) requireReleaseAddress(address);

function nativeStrings(text: typeof systemText.en) {
  return {
    android: { app_name: text.name },
    ios: {
      CFBundleDisplayName: text.name,
      NSCameraUsageDescription: text.camera,
      NSPhotoLibraryUsageDescription: text.photos,
      NSFaceIDUsageDescription: text.faceId,
    },
  };
}

const config: ExpoConfig = {
  name: systemText.en.name,
  slug: 'citizen-requests',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: nativeStrings(systemText.en), ar: nativeStrings(systemText.ar) },
  // expo-updates is here only to reload after a change of direction.
  updates: { enabled: false, checkAutomatically: 'NEVER' },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: GROUND,
    },
    // DETECT_SCREEN_CAPTURE stays (start-up needs it on Android 14), as do WRITE_EXTERNAL_STORAGE
    // (the camera, below Android 10) and RECEIVE_BOOT_COMPLETED (the background check).
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_MEDIA_IMAGES',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Mods run last to first, so this one has the last word.
    './config/withLockdown',
    './config/withConfigChanges',
    // Without a scene manifest, a build made with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon-foreground.png',
        imageWidth: 200,
        backgroundColor: GROUND,
        dark: { backgroundColor: DARK_GROUND },
      },
    ],
    'expo-background-task',
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-image-picker',
      {
        cameraPermission: systemText.en.camera,
        photosPermission: systemText.en.photos,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: systemText.en.faceId }],
    ['expo-secure-store', { faceIDPermission: systemText.en.faceId }],
    ['expo-notifications', { icon: './assets/icon-notification.png', color: ACCENT }],
    // Never add supportsRTL or forcesRTL: on iOS they undo the user's choice at each start.
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
