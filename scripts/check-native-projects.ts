/** Generates the native projects, then checks the Android manifest and Info.plist. */
import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { FRONTEND_DIRECTORY, ROOT_DIRECTORY, runExpo } from './commands';

// A copy, so that a developer's own frontend/ios and frontend/android stay untouched.
const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/prebuild');

const EXPECTED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  // Added by expo-dev-client, which removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function generateProjects(): void {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(PROJECT_DIRECTORY, { recursive: true });
  for (const name of ['app.config.ts', 'app.json', 'assets', 'package.json']) {
    cpSync(path.join(FRONTEND_DIRECTORY, name), path.join(PROJECT_DIRECTORY, name), {
      recursive: true,
    });
  }
  runExpo(['prebuild', '--no-install'], PROJECT_DIRECTORY);
}

function readProjectFile(file: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, file), 'utf8');
}

function findAll(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

function checkAndroidManifest(manifest: string): void {
  const grantedPermission = /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g;
  assert.deepEqual(findAll(manifest, grantedPermission), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:usesCleartextTraffic="false"/);
  assert.match(manifest, /<data android:scheme="anara"\/>/);
}

function checkInfoPlist(plist: string): void {
  assert.deepEqual(findAll(plist, /<key>(\w+UsageDescription)<\/key>/g), EXPECTED_IOS_USAGE_KEYS);
  assert.doesNotMatch(
    plist,
    /Allow \$\(PRODUCT_NAME\)/,
    'a usage description has its default text',
  );
  assert.match(plist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plist, /<string>anara<\/string>/);
}

generateProjects();
checkAndroidManifest(readProjectFile('android/app/src/main/AndroidManifest.xml'));
checkInfoPlist(readProjectFile('ios/Anara/Info.plist'));
