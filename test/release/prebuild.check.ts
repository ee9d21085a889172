import plist from '@expo/plist';
import { cpSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY, runExpoSync } from './runExpoSync';

// Prebuild edits its project, so it runs on a copy that can still resolve the root node_modules.
const projectDirectory = join(ROOT_DIRECTORY, '.cache/prebuild');

function readGeneratedFile(path: string) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function readPlist(path: string) {
  return plist.parse(readGeneratedFile(path));
}

function readManifest() {
  return readGeneratedFile('android/app/src/main/AndroidManifest.xml');
}

function listAndroidPermissions() {
  const elements = readManifest().matchAll(/<uses-permission android:name="([^"]+)"[^>]*>/g);
  return [...elements]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name.replace('android.permission.', ''));
}

beforeAll(() => {
  mkdirSync(projectDirectory, { recursive: true });
  for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(ROOT_DIRECTORY, 'frontend', path), join(projectDirectory, path), {
      recursive: true,
    });
  }
  runExpoSync(projectDirectory, ['prebuild', '--no-install']);
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('ios', () => {
  test('the entitlements are HealthKit and the app group only', () => {
    expect(readPlist('ios/Tumwell/Tumwell.entitlements')).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.access': [],
      'com.apple.security.application-groups': ['group.app.tumwell.diary'],
    });
  });

  test('only the camera, photos and health have a usage description', () => {
    const usageDescriptions = Object.entries(readPlist('ios/Tumwell/Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription')
    );
    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Tumwell .*barcodes/),
      NSHealthShareUsageDescription: expect.stringMatching(/^Tumwell reads your sleep/),
      NSHealthUpdateUsageDescription: expect.stringMatching(/^Tumwell only reads/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Tumwell .*photos/),
    });
  });

  test('the URL scheme is registered', () => {
    const [urlType] = readPlist('ios/Tumwell/Info.plist').CFBundleURLTypes;
    expect(urlType.CFBundleURLSchemes).toContain('tumwell');
  });

  test('the Xcode project has a widget target', () => {
    const project = readGeneratedFile('ios/Tumwell.xcodeproj/project.pbxproj');
    expect(project).toContain('app.tumwell.diary.widget');
    expect(project).toContain('DiaryWidget.swift');
  });

  test('the widget target shares the app group', () => {
    expect(readPlist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual({
      'com.apple.security.application-groups': ['group.app.tumwell.diary'],
    });
  });

  test('the app delegate excludes the data directories from backup', () => {
    expect(readGeneratedFile('ios/Tumwell/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true'
    );
  });
});

describe('android', () => {
  test('the manifest requests only the expected permissions', () => {
    expect(listAndroidPermissions()).toEqual([
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'VIBRATE',
      'health.READ_EXERCISE',
      'health.READ_HEART_RATE',
      'health.READ_HEART_RATE_VARIABILITY',
      'health.READ_RESTING_HEART_RATE',
      'health.READ_SLEEP',
      'health.READ_STEPS',
    ]);
  });

  test('cloud backup is disabled', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  test('the URL scheme is registered', () => {
    expect(readManifest()).toContain('<data android:scheme="tumwell"/>');
  });

  test('the widget receiver is registered', () => {
    expect(readManifest()).toContain('<receiver android:name=".widget.DiaryWidget"');
  });

  test('the Health Connect rationale intent opens the Privacy screen', () => {
    const activity = readGeneratedFile(
      'android/app/src/main/java/app/tumwell/diary/MainActivity.kt'
    );
    expect(readManifest()).toContain('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
    expect(activity).toContain('tumwell://privacy');
  });
});
