import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { exportProject, runExpo } from '../expoCli';

const PROJECT_DIRECTORY = 'apps/mobile';

const outputDirectory = await exportProject(
  PROJECT_DIRECTORY,
  // The Hermes compiler has no build for Linux on Arm.
  [
    '--source-maps',
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ],
  'https://erp.example.com',
);
const { android, ios } = JSON.parse(
  await runExpo(PROJECT_DIRECTORY, ['config', '--type', 'introspect', '--json']),
)._internal.modResults;

async function listBundledSources(platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  return JSON.parse(await readFile(path.join(bundleDirectory, mapName), 'utf8')).sources;
}

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  it.each([
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-local-authentication',
    'expo-location',
    'expo-notifications',
    'expo-secure-store',
    'react-native-maps',
    'react-native-pdf',
  ])('contains %s', async (packageName) => {
    expect(await listBundledSources(platform)).toContainEqual(
      expect.stringContaining(`node_modules/${packageName}/`),
    );
  });

  it('contains nothing from dev/ or test/', async () => {
    const ownSources = (await listBundledSources(platform)).filter(
      (source) => !source.includes('node_modules/'),
    );

    expect(ownSources).toContainEqual(expect.stringContaining('src/App.tsx'));
    expect(ownSources.filter((source) => /\/(dev|test)\/|\.test\./.test(source))).toEqual([]);
  });
});

it.each([
  'ACCESS_BACKGROUND_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
])('removes %s from the Android manifest', (permission) => {
  expect(android.manifest.manifest['uses-permission']).toContainEqual({
    $: { 'android:name': `android.permission.${permission}`, 'tools:node': 'remove' },
  });
});

it('asks iOS for location only while the app is in use', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => /Location|BackgroundModes/.test(key));

  expect(keys).toEqual(['NSLocationWhenInUseUsageDescription']);
});

it('has a Spanish text for every iOS permission, and none for the microphone', async () => {
  const spanishTexts = JSON.parse(
    await readFile(`${PROJECT_DIRECTORY}/assets/locales/es.json`, 'utf8'),
  ).ios;
  const keys = Object.keys(ios.infoPlist).filter((key) =>
    /Camera|FaceID|Location|Microphone|Photo/.test(key),
  );

  expect(keys.sort()).toEqual(Object.keys(spanishTexts).sort());
});

it('entitles the iOS app to push notifications', () => {
  expect(ios.entitlements).toHaveProperty('aps-environment');
});

it('builds SQLite with encryption on both platforms', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'expo.sqlite.useSQLCipher',
    value: 'true',
  });
  expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
});
