// Asserts on the generated native projects; `expo config --type introspect` misreports them.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { after, before, test } from 'node:test';

import sharp from 'sharp';

import { expo, expoCli, expoSettings, releaseSettings } from '../lib/expo.mjs';
import { fromRoot } from '../lib/run.mjs';

// In a copy, because prebuild rewrites package.json and a developer's own native folders.
const COPY = 'apps/mobile/dist/prebuild';

const read = (path) => readFileSync(fromRoot(COPY, path), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const iosFile = (path) => read(`ios/CitizenRequests/${path}`);
const removeCopy = () => rmSync(fromRoot(COPY), { recursive: true, force: true });

function permissions({ removed }) {
  return [...manifest().matchAll(/<uses-permission[^>]*android:name="[\w.]*\.(\w+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name)
    .sort();
}

before(() => {
  removeCopy();
  for (const name of ['app.config.ts', 'package.json', 'config', 'assets']) {
    cpSync(fromRoot('apps/mobile', name), fromRoot(COPY, name), { recursive: true });
  }
  expo(['prebuild', '--no-install'], { cwd: COPY, env: releaseSettings });
});
after(removeCopy);

test('Android allows no backup and no cleartext', () => {
  assert.match(manifest(), /android:allowBackup="false"/);
  assert.match(manifest(), /android:usesCleartextTraffic="false"/);
});

test('Android asks only for the permissions needed, and removes what libraries add', () => {
  assert.deepEqual(permissions({ removed: false }), [
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.deepEqual(permissions({ removed: true }), [
    'READ_MEDIA_IMAGES',
    'RECEIVE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

test('iOS allows no cleartext, microphone or push', () => {
  assert.match(iosFile('Info.plist'), /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(iosFile('Info.plist'), /NSAllowsLocalNetworking<\/key>\s*<false\/>/);
  assert.doesNotMatch(iosFile('Info.plist'), /NSMicrophoneUsageDescription|remote-notification/);
  assert.doesNotMatch(iosFile('CitizenRequests.entitlements'), /aps-environment/);
});

test('iOS has a scene manifest, and may run the background check', () => {
  assert.match(iosFile('Info.plist'), /UIApplicationSceneManifest[^]*UISceneDelegateClassName/);
  assert.match(
    iosFile('Info.plist'),
    /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>processing/
  );
  assert.match(iosFile('Info.plist'), /com\.expo\.modules\.backgroundtask\.processing/);
});

test('Android keeps its activity through a change of text or display size', () => {
  const handled = /android:configChanges="([^"]+)"/.exec(manifest())[1].split('|');
  for (const change of ['fontScale', 'density', 'orientation', 'uiMode']) {
    assert.ok(handled.includes(change), change);
  }
});

test("the launch screen is the app's mark on its ground, light and dark", async () => {
  const resources = 'android/app/src/main/res';
  assert.match(
    read(`${resources}/values/styles.xml`),
    /AnimatedIcon">@drawable\/splashscreen_logo/
  );
  assert.match(read(`${resources}/values/colors.xml`), /splashscreen_background">#fbfbf9/);
  assert.match(read(`${resources}/values-night/colors.xml`), /splashscreen_background">#121212/);
  assert.match(iosFile('SplashScreen.storyboard'), /image="SplashScreenLogo"/);

  const logo = fromRoot(COPY, resources, 'drawable-mdpi/splashscreen_logo.png');
  assert.ok((await sharp(logo).raw().toBuffer()).includes('00734fff', 'hex'));
});

test('updates are off, with no address', () => {
  assert.match(manifest(), /expo\.modules\.updates\.ENABLED" android:value="false"/);
  assert.match(iosFile('Supporting/Expo.plist'), /EXUpdatesEnabled<\/key>\s*<false\/>/);
  assert.doesNotMatch(manifest() + iosFile('Supporting/Expo.plist'), /UPDATE_URL|EXUpdatesURL/);
});

test("the layout's direction is left to the user", () => {
  assert.match(manifest(), /android:supportsRtl="true"/);
  assert.doesNotMatch(iosFile('Info.plist'), /ExpoLocalization_(supports|forces)RTL/);
});

test('the name and the permission prompts are also in Arabic', () => {
  assert.match(read('android/app/src/main/res/values-b+ar/strings.xml'), /طلبات المواطنين/);
  for (const use of ['Camera', 'PhotoLibrary', 'FaceID']) {
    const inArabic = new RegExp(`NS${use}UsageDescription"? = "\\p{Script=Arabic}`, 'u');
    assert.match(iosFile('Supporting/ar.lproj/InfoPlist.strings'), inArabic);
  }
});

for (const [address, args] of [
  ['http://127.0.0.1:4000', ['config']],
  ['', ['export', '--platform', 'android', '--output-dir', fromRoot(COPY, 'refused')]],
]) {
  test(`a release's ${args[0]} refuses the server address "${address}"`, () => {
    const { status, stdout, stderr } = spawnSync(process.execPath, [expoCli, ...args], {
      cwd: fromRoot('apps/mobile'),
      env: { ...process.env, ...expoSettings, ...releaseSettings, EXPO_PUBLIC_SERVER_URL: address },
      encoding: 'utf8',
    });
    assert.notEqual(status, 0);
    assert.match(stdout + stderr, /needs an https:\/\/ address/);
  });
}
