import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'com.gestureselfiecamera.app';
const BACKGROUND_COLOR = '#0B0B0A';

const USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription:
    'The front camera sees your gestures and takes your photos and videos. Nothing is uploaded.',
  NSMicrophoneUsageDescription:
    'The microphone hears your clap or whistle and adds sound to your videos. Nothing is uploaded.',
  NSPhotoLibraryAddUsageDescription:
    'Each photo and video that you take is saved to your library at full resolution.',
  NSPhotoLibraryUsageDescription:
    'When you delete a shot in the app, this lets it delete the copy in your library too.',
};

/** Apple's required-reason APIs that the app and its statically linked libraries call. */
const ACCESSED_API_REASONS = {
  // Checks for free space before and during a recording.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  // Reads the size and dates of files in the app's container.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  // Measures the time between events in the app.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  // Reads and writes the app's own defaults.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Gesture Selfie Camera',
  slug: 'gesture-selfie-camera',
  version,
  // Allows landscape. The navigator locks every screen but Camera and Shot Detail to portrait.
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/app-icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: USAGE_DESCRIPTIONS,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    permissions: ['android.permission.CAMERA'],
    // The project template and libraries add these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    ['expo-audio', { enableBackgroundPlayback: false }],
    // A build with the iOS 27 SDK fails at launch without the UIKit scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-iap',
    ['expo-media-library', { granularPermissions: [], preventAutomaticLimitedAccessAlert: true }],
    [
      'expo-splash-screen',
      {
        backgroundColor: BACKGROUND_COLOR,
        ios: { image: './assets/images/splash-ios.png', imageWidth: 256 },
        // Android masks the image with a circle, which leaves no room for the app's name.
        android: { image: './assets/images/splash-android.png', imageWidth: 112 },
      },
    ],
    './plugins/withStoreKitConfiguration.ts',
  ],
};

export default config;
