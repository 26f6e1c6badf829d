import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const project = mkdtempSync(join(tmpdir(), 'workforce-prebuild-'));
const generated = (path) => readFileSync(join(project, path), 'utf8');

// Prebuild rewrites package.json, so it runs on a copy.
beforeAll(() => {
  for (const part of ['app.config.js', 'package.json', 'plugins', 'assets', 'locales/system']) {
    cpSync(join(import.meta.dirname, part), join(project, part), { recursive: true });
  }
  symlinkSync(join(import.meta.dirname, '../node_modules'), join(project, 'node_modules'));
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  execFileSync('node_modules/.bin/expo', ['prebuild', '--no-install'], { cwd: project, env });
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

test('Android asks for no more than it needs, and keeps no backup', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  const asked = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)]
    .filter(([, , attributes]) => !attributes.includes('"remove"'))
    .map(([, name]) => name);
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toContain('usesCleartextTraffic');
});

test('iOS explains each permission, in Arabic too', () => {
  const reasonsIn = (path) =>
    generated(`ios/WorkforceAttendance/${path}`)
      .match(/NS\w+UsageDescription/g)
      .sort();
  const expected = ['Camera', 'FaceID', 'LocationWhenInUse', 'PhotoLibrary'].map(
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
  expect(generated('ios/WorkforceAttendance/SplashScreen.storyboard')).toContain(`red="${10 / 255}"`);
});
