/** Generates the Android and iOS projects in a scratch folder and reads them. It needs no phone SDK. */
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { before, describe, test } from 'node:test';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { packages } from '../../package-lock.json';
import { expo, scratchFolder } from './expo';

const { readAndroidManifestAsync, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const project = scratchFolder();
const APP_MANIFEST = join(project, 'android/app/src/main/AndroidManifest.xml');

before(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(name, join(project, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  expo(['prebuild', project, '--no-install']);
});

/** As Gradle merges them, but for libraries that come from Maven. */
async function androidPermissions(): Promise<string[]> {
  const libraryManifests = Object.keys(packages)
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const files = [APP_MANIFEST, ...libraryManifests];
  const manifests = await Promise.all(files.map(readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

async function androidFilters(action: string): Promise<unknown[]> {
  const activity = getMainActivityOrThrow(await readAndroidManifestAsync(APP_MANIFEST));
  return (activity['intent-filter'] ?? [])
    .filter((filter) => filter.action?.[0]?.$['android:name'] === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data ?? [])
    .flatMap(({ $ }) => Object.values($));
}

describe('the Android app', () => {
  const application = () => readAndroidManifestAsync(APP_MANIFEST).then(getMainApplicationOrThrow);

  test('asks for these permissions and no others', async () => {
    assert.deepEqual(await androidPermissions(), [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED', // The check for notices carries on after a restart.
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK', // Held while that check runs.
      'WRITE_EXTERNAL_STORAGE', // The picker's camera needs it on Android 9 and older.
    ]);
  });

  test('is offered each kind of attachment in the share sheet', async () => {
    const types = await androidFilters('SEND');

    assert.deepEqual(types, ['application/pdf', 'image/*', 'audio/*', 'video/*']);
  });

  test('opens pinweek:// links', async () => {
    assert.deepEqual(await androidFilters('VIEW'), ['pinweek']);
  });

  test("leaves out the service that carries the QR scanner's reports to Google", async () => {
    const { service = [] } = await application();
    const carrier = service.find(({ $ }) =>
      $['android:name'].endsWith('.TransportBackendDiscovery'),
    );

    assert.equal(carrier?.$['tools:node'], 'remove');
  });

  test('is not mirrored on a phone whose language runs from the right', async () => {
    assert.equal((await application()).$['android:supportsRtl'], 'false');
  });
});

describe('the iOS app', () => {
  const read = (file: string) => plist.parse(readFileSync(join(project, 'ios', file), 'utf8'));
  const info = () => read('Pinweek/Info.plist');

  test('gives its own reason for these permissions and asks for no others', () => {
    // A build step of the development client takes this one out of a release.
    const { NSLocalNetworkUsageDescription: _, ...release } = info();
    const permissions = Object.keys(release).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(permissions.sort(), [
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of permissions) assert.match(release[key], /^Pinweek /);
  });

  test('starts in a scene, as iOS 27 requires', () => {
    assert.ok(info().UIApplicationSceneManifest);
  });

  test('runs in the background only for scheduled tasks', () => {
    assert.deepEqual(info().UIBackgroundModes.sort(), ['fetch', 'processing']);
  });

  test('opens pinweek:// links', () => {
    assert.ok(info().CFBundleURLTypes[0].CFBundleURLSchemes.includes('pinweek'));
  });

  test('has a share extension that takes one file, image or video', () => {
    const { NSExtensionAttributes } = read('PosttoPinweek/ShareExtension-Info.plist').NSExtension;
    const rule = { ...NSExtensionAttributes.NSExtensionActivationRule };

    assert.deepEqual(rule, {
      NSExtensionActivationSupportsFileWithMaxCount: 1,
      NSExtensionActivationSupportsImageWithMaxCount: 1,
      NSExtensionActivationSupportsMovieWithMaxCount: 1,
    });
  });

  test('is entitled to nothing but the group that it shares with the extension', () => {
    const group = { 'com.apple.security.application-groups': ['group.app.pinweek'] };

    assert.deepEqual({ ...read('Pinweek/Pinweek.entitlements') }, group);
    assert.deepEqual({ ...read('PosttoPinweek/ShareExtension.entitlements') }, group);
  });
});
