import { execFile } from 'node:child_process';
import { existsSync, globSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';

const NODE_MODULES_DIRECTORY = join(import.meta.dirname, '../../node_modules');

let infoPlist, entitlements, manifest;

beforeAll(async () => {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [expoCli, 'config', '--type', 'introspect', '--json'],
    {
      cwd: import.meta.dirname,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  ({ infoPlist, entitlements } = ios);
  ({ manifest } = android.manifest);
});

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions() {
  return [NODE_MODULES_DIRECTORY, join(import.meta.dirname, 'modules')]
    .flatMap((cwd) =>
      globSync('{*,@*/*}/android/src/main/AndroidManifest.xml', { cwd }).map((path) =>
        join(cwd, path),
      ),
    )
    .map((path) => readFileSync(path, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

describe('Info.plist', () => {
  test('asks for the microphone, speech recognition, the local network and attached photos only', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
    expect(infoPlist.NSMicrophoneUsageDescription).toContain('Audio never leaves this device');
    expect(infoPlist.NSLocalNetworkUsageDescription).toContain('your desktop');
  });

  test('runs in the background for audio only, and has no push entitlement', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
    expect(entitlements).toEqual({});
  });

  test('permits ws:// to LAN and private network addresses', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('registers the scheme of the pairing link', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      'voicecoding',
    );
  });
});

describe('AndroidManifest.xml', () => {
  test('asks for audio, camera, network, background playback and notification permissions only, libraries included', () => {
    const entries = manifest['uses-permission'].map((element) => element.$);
    const permissions = new Set([
      ...listLibraryPermissions(),
      ...entries.map((entry) => entry['android:name']),
    ]);
    for (const entry of entries) {
      if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    }
    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECORD_AUDIO',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test('declares a foreground service for playback, and none for the microphone', () => {
    const services = manifest.application[0].service.map((element) => element.$);
    expect(services.map((service) => service['android:foregroundServiceType'])).toEqual([
      'mediaPlayback',
    ]);
  });

  test('can receive no push message', () => {
    expect(manifest['uses-permission'].map((element) => element.$)).toContainEqual({
      'android:name': 'com.google.android.c2dm.permission.RECEIVE',
      'tools:node': 'remove',
    });
    expect(globSync('google-services.json', { cwd: import.meta.dirname })).toEqual([]);
  });

  test('permits ws:// to LAN and private network addresses', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });

  test('excludes the app’s data from cloud backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('registers the scheme of the pairing link', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];
    const schemes = filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
    expect(schemes).toContain('voicecoding');
  });
});

test('patches the Android web view to deny media capture and to mute', () => {
  const [path] = globSync(join(import.meta.dirname, '../../patches/react-native-webview+*.patch'));
  const patch = readFileSync(path, 'utf8');
  expect(patch).toMatch(/^\+.*RESOURCE_AUDIO_CAPTURE.*\n(\+.*\n)+\+ +request\.deny\(\);$/m);
  expect(patch).toMatch(/^\+ +@ReactProp\(name = "audioMuted"\)$/m);
});

test('builds each patched Android module from source instead of its prebuilt archive', () => {
  const patchedPrebuiltNames = readdirSync(join(import.meta.dirname, '../../patches'))
    .map((fileName) => fileName.split('+').slice(0, -1).join('/'))
    .filter((name) => existsSync(join(NODE_MODULES_DIRECTORY, name, 'local-maven-repo')));
  const { expo } = JSON.parse(readFileSync(join(import.meta.dirname, 'package.json'), 'utf8'));
  expect(expo.autolinking.android.buildFromSource).toEqual(patchedPrebuiltNames);
});
