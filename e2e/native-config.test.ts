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

test('Android keeps the app’s data out of backups, and out of a transfer to a new phone', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  const everything = ['root', 'file', 'database', 'sharedpref', 'external']
    .map((domain) => `<exclude domain="${domain}" path="."/>`)
    .join('');
  const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
  expect(rules.replace(/>\s+/g, '>')).toBe(
    `<data-extraction-rules><cloud-backup>${everything}</cloud-backup>` +
      `<device-transfer>${everything}</device-transfer></data-extraction-rules>`,
  );
});

test('Android’s HTTP client pings and times out, from before React Native loads', () => {
  const application = read('android/app/src/main/java/lk/makerspace/companion/MainApplication.kt');
  expect(application).toContain('import com.facebook.react.modules.network.OkHttpClientProvider\n');
  expect(application).toContain('import java.util.concurrent.TimeUnit\n');
  expect(application.replace(/\/\/.*|\s/g, '')).toContain(
    'super.onCreate()OkHttpClientProvider.setOkHttpClientFactory{' +
      'OkHttpClientProvider.createClientBuilder()' +
      '.connectTimeout(10,TimeUnit.SECONDS).pingInterval(15,TimeUnit.SECONDS).build()}',
  );

  // Nothing compiles that here, so React Native's side of each call is checked too.
  const network =
    'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/modules/network';
  const provider = read(`${network}/OkHttpClientProvider.kt`);
  expect(provider).toContain('public fun setOkHttpClientFactory(factory: OkHttpClientFactory?)');
  expect(provider).toContain('public fun createClientBuilder(): OkHttpClient.Builder');
  expect(read(`${network}/OkHttpClientFactory.kt`)).toContain('fun interface OkHttpClientFactory');
});

test('iOS starts the app from a scene, as its SDK 27 demands', () => {
  expect(infoPlist()).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  const delegate = read('ios/Makerspace/AppDelegate.swift');
  expect(delegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
});

test('both platforms keep to the light theme', () => {
  expect(infoPlist()).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Light</);
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
    /"expo_system_ui_user_interface_style"[^>]*>light</,
  );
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
