import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { version } from './package.json';

/** Apple and Google each let one publisher own an id, so set your own before a first build. */
const APP_ID = process.env.PINWEEK_APP_ID ?? 'app.pinweek';
const GREEN = '#0B7A5B';

const cameraPermission =
  'Pinweek uses the camera to scan a join code, and for the photos, videos and scans that you post.';
const microphonePermission =
  'Pinweek uses the microphone for the voice clips and videos that you record for a notice.';
const photosPermission = 'Pinweek attaches the photo or video that you choose to your notice.';
const savePhotosPermission = "Pinweek saves a notice's photo or video when you ask it to.";

/** Libraries and Expo's template ask Android for these, and Pinweek has no use for them. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Google's push service and each launcher's badge count, which come with expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Stops a release bundle that could never reach its server: phones refuse plain HTTP. */
function requireHttpsInRelease(): void {
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error("A release build needs EXPO_PUBLIC_API_URL: the server's https:// address.");
  }
}

/** Notifications are made on the phone, so the app does not claim Apple's push service. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

const { getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Android's QR scanner, ML Kit, sends usage figures to Google. Without this service they are dropped. */
const withoutScannerReports: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const name = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
    const application = getMainApplicationOrThrow(manifest.modResults);
    const others = application.service?.filter(({ $ }) => $['android:name'] !== name) ?? [];
    application.service = [...others, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    return manifest;
  });

/** The app is in English. A phone set to Arabic would mirror it, and a scan's corners with it. */
const withoutMirroring: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    getMainApplicationOrThrow(manifest.modResults).$['android:supportsRtl'] = 'false';
    return manifest;
  });

/** Sentry's build step uploads source maps, and fails the build when it cannot. */
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : [];

const app: ExpoConfig = {
  name: 'Pinweek',
  slug: 'pinweek',
  scheme: 'pinweek',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: GREEN,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // The share sheet's Save Image and Save Video run as this app.
    infoPlist: { NSPhotoLibraryAddUsageDescription: savePhotosPermission },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-adaptive.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: '#FFFFFF',
    },
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    'expo-background-task',
    // Built with Xcode 27, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-notifications', { icon: './assets/icon-notification.png', color: GREEN }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-share-intent',
      {
        androidIntentFilters: ['application/pdf', 'image/*', 'audio/*', 'video/*'],
        iosActivationRules: {
          NSExtensionActivationSupportsFileWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: 1,
          NSExtensionActivationSupportsMovieWithMaxCount: 1,
        },
        iosShareExtensionName: 'Post to Pinweek',
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: GREEN },
    ],
    ...sentryPlugins,
  ],
};

export default function config(): ExpoConfig {
  requireHttpsInRelease();
  return withoutRemotePush(withoutScannerReports(withoutMirroring(app)));
}
