import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { APP_DIR, expo } from '../apps/mobile/scripts/expo.mjs';

const project = mkdtempSync(join(tmpdir(), 'makerspace-prebuild-'));
const read = (path: string) => readFileSync(join(project, path), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => read('ios/Makerspace/Info.plist');

// Prebuild only writes the native projects' files, so it needs neither platform's SDK.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(APP_DIR, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(APP_DIR, '../../node_modules'), join(project, 'node_modules'));
  expo(['prebuild', '--no-install'], { cwd: project, env: { CI: '1' } });
});
afterAll(() => rmSync(project, { recursive: true }));

test('acceptance check 8: iOS shows the documents folder in Files', () => {
  expect(infoPlist()).toMatch(/<key>UIFileSharingEnabled<\/key>\s*<true\/>/);
  expect(infoPlist()).toMatch(/<key>LSSupportsOpeningDocumentsInPlace<\/key>\s*<true\/>/);
});

test('iOS asks only for the camera and the photo library, and has no push entitlement', () => {
  expect(
    infoPlist()
      .match(/NS\w+UsageDescription/g)
      ?.sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(read('ios/Makerspace/Makerspace.entitlements')).not.toContain('aps-environment');
});

test('Android asks for no storage, microphone or overlay permission', () => {
  const permissions = (removed: boolean) =>
    [...manifest().matchAll(/<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g)]
      .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
      .map(([, name]) => name);
  expect(permissions(false).sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  // Libraries add these when their own manifests are merged, unless they are struck out.
  expect(permissions(true)).toEqual(
    expect.arrayContaining(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
  );
});

test('both platforms may run the background task, on Android even after a restart', () => {
  expect(infoPlist()).toMatch(/UIBackgroundModes<\/key>(?:(?!<\/array>)[^])*<string>processing</);
  expect(infoPlist()).toContain('<string>com.expo.modules.backgroundtask.processing</string>');
  // WorkManager asks for this in its own manifest, so it must not be struck out.
  expect(manifest()).not.toContain('RECEIVE_BOOT_COMPLETED');
});

test('Android keeps the app out of cloud backups, and gives its storage room', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
});

test('both platforms have the app’s own icon and splash screen', () => {
  expect(read('android/app/src/main/res/values/colors.xml')).toMatch(
    /"splashscreen_background">#0D7377/,
  );
  expect(read('android/app/src/main/res/values/colors.xml')).toMatch(/"iconBackground">#0D7377/);
  for (const image of [
    'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'SplashScreenLogo.imageset',
  ]) {
    expect(existsSync(join(project, 'ios/Makerspace/Images.xcassets', image)), image).toBe(true);
  }
});
