import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const PACKAGES = join(import.meta.dirname, '../node_modules');
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const project = mkdtempSync(join(tmpdir(), 'workforce-prebuild-'));
const generated = (path) => readFileSync(join(project, path), 'utf8');
const iosFile = (path) => generated(`ios/WorkforceAttendance/${path}`);

// Prebuild rewrites package.json, so it runs on a copy.
beforeAll(() => {
  for (const part of ['app.config.js', 'package.json', 'plugins', 'assets', 'locales/system']) {
    cpSync(join(import.meta.dirname, part), join(project, part), { recursive: true });
  }
  symlinkSync(PACKAGES, join(project, 'node_modules'));
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  execFileSync('node_modules/.bin/expo', ['prebuild', '--no-install'], { cwd: project, env });
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

function permissionsIn(manifest) {
  const tags = manifest.replace(/<!--.*?-->/gs, '').match(/<uses-permission[^>]*>/g) ?? [];
  return tags.map((tag) => ({
    name: /android:name="(?:android\.permission\.)?(.*?)"/.exec(tag)[1],
    until: /maxSdkVersion="(\d+)"/.exec(tag)?.[1],
    isRemoved: tag.includes('tools:node="remove"'),
  }));
}

/** Every installed library, which is at least what Gradle merges from `node_modules`. */
function libraryManifests() {
  return readdirSync(PACKAGES)
    .flatMap((name) =>
      name.startsWith('@') ? readdirSync(join(PACKAGES, name)).map((inner) => join(name, inner)) : name,
    )
    .flatMap((name) =>
      ['', 'New'].map((kind) => join(PACKAGES, name, `android/src/main/AndroidManifest${kind}.xml`)),
    )
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
}

test('Android, with its libraries merged in, asks for no more than it needs', () => {
  const manifests = [...libraryManifests(), generated(MANIFEST)];
  const merged = new Map(manifests.flatMap(permissionsIn).map((permission) => [permission.name, permission]));
  const asked = [...merged.values()]
    .filter(({ isRemoved }) => !isRemoved)
    .map(({ name, until }) => (until ? `${name} until API ${until}` : name));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE until API 28',
  ]);
});

test('neither platform backs up the queue, fetches updates or allows plain HTTP to the internet', () => {
  expect(generated(MANIFEST)).toContain('android:allowBackup="false"');
  // From Android 12 only these rules, which take nothing but preferences, bind a phone-to-phone transfer.
  expect(generated(MANIFEST)).toContain('@xml/secure_store_data_extraction_rules');
  expect(generated(MANIFEST)).toContain('updates.ENABLED" android:value="false"');
  expect(generated(MANIFEST)).not.toContain('usesCleartextTraffic');
  expect(iosFile('AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  expect(iosFile('Supporting/Expo.plist')).toMatch(/EXUpdatesEnabled<\/key>\s*<false/);
  expect(iosFile('Info.plist')).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
});

test('iOS leaves its window to a scene, and declares no tracking', () => {
  const [, sceneDelegate] = /UISceneDelegateClassName<\/key>\s*<string>(\w+)/.exec(iosFile('Info.plist'));
  expect(readFileSync(join(PACKAGES, 'expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'), 'utf8')).toContain(
    `@objc(${sceneDelegate})`,
  );
  expect(iosFile('AppDelegate.swift')).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
  expect(iosFile('AppDelegate.swift')).not.toContain('startReactNative');
  expect(iosFile('PrivacyInfo.xcprivacy')).toMatch(/NSPrivacyTracking<\/key>\s*<false/);
});

test('iOS explains each permission, in Arabic too', () => {
  const reasonsIn = (path) =>
    iosFile(path)
      .match(/NS\w+UsageDescription/g)
      .sort();
  const expected = ['Camera', 'FaceID', 'LocalNetwork', 'LocationWhenInUse', 'Motion', 'PhotoLibrary'].map(
    (name) => `NS${name}UsageDescription`,
  );
  expect([reasonsIn('Info.plist'), reasonsIn('Supporting/ar.lproj/InfoPlist.strings')]).toEqual([
    expected,
    expected,
  ]);
});

test('both launch screens are navy', () => {
  expect(generated('android/app/src/main/res/values/colors.xml')).toContain(
    '"splashscreen_background">#0a1c63',
  );
  expect(generated('android/app/src/main/res/values/styles.xml')).toContain('@drawable/splash<');
  expect(iosFile('SplashScreen.storyboard')).toContain(`red="${10 / 255}"`);
});
