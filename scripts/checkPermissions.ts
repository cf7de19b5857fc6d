// Generates the native projects in a temporary folder, and checks what they ask of the user.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './lib/expo';
import { APP_DIR, ROOT_DIR } from './lib/paths';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'READ_CALENDAR',
  // expo-calendar refuses to read without it.
  'WRITE_CALENDAR',
];

const IOS_PURPOSES = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const folder = mkdtempSync(path.join(tmpdir(), 'floorplan-prebuild-'));
const read = (file: string) => readFileSync(path.join(folder, file), 'utf8');
const findAll = (text: string, pattern: RegExp) => [...(text.match(pattern) ?? [])].sort();

try {
  for (const name of ['app.config.ts', 'assets', 'locales', 'package.json']) {
    cpSync(path.join(APP_DIR, name), path.join(folder, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIR, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], { cwd: folder });

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = manifest.replace(/<uses-permission [^>]*tools:node="remove"[^>]*>/g, '');
  assert.deepEqual(findAll(asked, /(?<=\.permission\.)\w+/g), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:usesCleartextTraffic="true"/);

  const plist = read('ios/Floorplan/Info.plist');
  assert.match(plist, /<key>NSAllowsArbitraryLoads<\/key>\s*<true\/>/);
  assert.doesNotMatch(plist, /NSAllowsLocalNetworking/);
  const texts = ['en', 'it'].map((language) =>
    read(`ios/Floorplan/Supporting/${language}.lproj/InfoPlist.strings`),
  );
  for (const text of [plist, ...texts]) {
    assert.deepEqual(findAll(text, /NS\w+UsageDescription/g), IOS_PURPOSES);
  }
  console.log('The native projects ask only for what the app uses, in English and Italian.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
