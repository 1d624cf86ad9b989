import type { ExpoConfig } from 'expo/config';
import { palettes } from './src/design-system/colors.ts';

const MICROPHONE_PERMISSION =
  'The microphone lets you talk to your coding agent. Audio never leaves this device.';

const config: ExpoConfig = {
  name: 'Voice Coding',
  slug: 'voice-coding-assistant',
  version: '0.1.0',
  scheme: 'voicecoding',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'dev.voicecoding.assistant',
    supportsTablet: true,
    infoPlist: {
      // Frames are encrypted end to end and travel over `ws://` to LAN and VPN addresses.
      // iOS ignores this key when the dictionary has a sibling such as NSAllowsLocalNetworking.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription: 'The app connects directly to your desktop on this network.',
    },
  },
  android: {
    package: 'dev.voicecoding.assistant',
    adaptiveIcon: {
      foregroundImage: './assets/mark-dark.png',
      monochromeImage: './assets/mark-dark.png',
      backgroundColor: palettes.dark.surface,
    },
    // A backup would upload drafts and unsent messages, and cannot restore the pairing keys.
    allowBackup: false,
    // Expo's template, expo-file-system, expo-image-picker and expo-notifications declare these.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { name: 'Voice Coding Assistant', output: 'single' },
  plugins: [
    // Routes stay in the entry script so that every screen opens while the desktop is unreachable.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark-light.png',
        imageWidth: 200,
        backgroundColor: palettes.light.background,
        dark: { image: './assets/mark-dark.png', backgroundColor: palettes.dark.background },
      },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        speechRecognitionPermission:
          'Speech recognition turns what you say into text, on this device only.',
        androidSpeechServicePackages: ['com.google.android.as', 'com.google.android.tts'],
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera lets you attach a photo to a message for your coding agent.',
        photosPermission: 'Photos that you choose are attached to a message for your coding agent.',
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        enableBackgroundPlayback: true,
        enableBackgroundRecording: false,
      },
    ],
    [
      'expo-notifications',
      {
        enableRemoteNotifications: false,
        icon: './assets/mark-dark.png',
        color: palettes.light.accent,
      },
    ],
  ],
};

export default config;
