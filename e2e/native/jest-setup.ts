import { jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import * as mockImageModules from './fake-image-modules.ts';

configure({ asyncUtilTimeout: 30_000 });

// `require.context` exists only under Metro.
jest.mock('../../apps/mobile/src/route-context.ts', () => ({
  routeContext: jest
    .requireActual<{ getMockContext: (directory: string) => unknown }>(
      'expo-router/testing-library',
    )
    .getMockContext('src/app'),
}));

// These packages load native code that jest-expo does not mock.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-sqlite/kv-store', () => ({}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-webview', () => jest.requireActual('./fake-native-web-view.ts'));
jest.mock('@expo/dom-webview', () => jest.requireActual('./fake-native-web-view.ts'));
jest.mock('expo-image-manipulator', () => mockImageModules.imageManipulator);
jest.mock('expo-file-system', () => mockImageModules.fileSystem);
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

// A library and a test share one fake of each native module. jest-expo's own emit no events.
jest.mock('expo', () => {
  const expo = jest.requireActual<{
    NativeModule: new () => object;
    requireNativeModule: (name: string) => object;
  }>('expo');
  const modules: Record<string, object> = {
    AudioRoute: Object.assign(new expo.NativeModule(), { hasHeadset: jest.fn(() => true) }),
    BackgroundTask: { start: jest.fn() },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
    ExpoNotificationsEmitter: Object.assign(new expo.NativeModule(), {
      clearLastNotificationResponse: jest.fn(),
      getLastNotificationResponse: () => null,
    }),
  };
  return {
    ...expo,
    requireNativeModule: (name: string) => (modules[name] ??= expo.requireNativeModule(name)),
  };
});
