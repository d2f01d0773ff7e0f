import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { PHONE_RETURN_URL } from '@domain/appointments/calendarLinks';
import partition from 'lodash/partition.js';
import pickBy from 'lodash/pickBy.js';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { dependencies, version } from '../../package.json';

// What Expo's plugins would write into the native projects.
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const [activity] = application.activity;

const librariesWith = (file) =>
  Object.keys(dependencies).filter((name) => existsSync(`node_modules/${name}/${file}`));

test('the app has its own name, identifiers and version', () => {
  expect(manifest.$.package).toMatch(/^[a-z]+(\.[a-z]\w*)+$/);
  expect(config.ios.bundleIdentifier).toBe(manifest.$.package);
  expect(ios.infoPlist).toMatchObject({
    CFBundleDisplayName: 'Keyturn',
    CFBundleShortVersionString: version,
  });
});

test('both systems open the scheme that Google leads back to', () => {
  const [scheme] = PHONE_RETURN_URL.split(':');
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme);
  expect(activity['intent-filter'].flatMap(({ data = [] }) => data)).toContainEqual({
    $: { 'android:scheme': scheme },
  });
});

test('each icon has the size and the transparency that its system wants', async () => {
  const options = Object.fromEntries(config.plugins.filter(Array.isArray));
  for (const [file, side, isOpaque] of [
    [config.icon, 1024, true],
    [config.android.adaptiveIcon.foregroundImage, 1024, false],
    [options['expo-notifications'].icon, 96, false],
    [options['expo-splash-screen'].image, 480, false],
  ]) {
    const { width, height } = await sharp(file).metadata();
    expect(width, file).toBeGreaterThanOrEqual(side);
    expect([height, (await sharp(file).stats()).isOpaque], file).toEqual([width, isOpaque]);
  }
});

test('iOS asks for the camera and photos, in Keyturn’s words, and needs no entitlement', () => {
  expect(pickBy(ios.infoPlist, (_text, key) => key.endsWith('UsageDescription'))).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Keyturn .* listings/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Keyturn .* listings/),
    // The development client's, which it takes out of a release.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
  });
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.entitlements).toEqual({});
});

test('Android gets these permissions from the app and its npm packages, and no others', () => {
  const file = 'android/src/main/AndroidManifest.xml';
  const ofLibraries = librariesWith(file).flatMap(
    (name) =>
      readFileSync(`node_modules/${name}/${file}`, 'utf8').match(
        /(?<=<uses-permission\s+android:name=")[^"]+/g,
      ) ?? [],
  );
  const [blocked, own] = partition(manifest['uses-permission'], ['$.tools:node', 'remove']).map(
    (entries) => entries.map(({ $ }) => $['android:name']),
  );
  const asked = [...new Set([...own, ...ofLibraries])].filter((name) => !blocked.includes(name));
  expect(asked.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android has room for the records, backs none of them up, and reports its keyboard', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
  expect(application.$['android:allowBackup']).toBe('false');
  expect(activity.$['android:windowSoftInputMode']).toBe('adjustResize');
});

test('every library that has a config plugin has it applied', () => {
  const applied = [...config.plugins.flat(), ...Object.keys(config._internal.pluginHistory)];
  expect(applied).toEqual(expect.arrayContaining(librariesWith('app.plugin.js')));
});
