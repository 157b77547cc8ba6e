import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runExpo } from './expoCli';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'src'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  // Added by expo-dev-client, whose build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
];

const readText = (...segments: string[]) => readFileSync(join(...segments), 'utf8');

/** Runs on a copy, because prebuild edits package.json and overwrites ios/ and android/. */
function generateNativeProjects(projectDirectory: string) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(MOBILE_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  const env = {
    GOOGLE_SERVICES_JSON: 'google-services.json',
    GOOGLE_SERVICES_PLIST: 'GoogleService-Info.plist',
  };
  writeFileSync(join(projectDirectory, env.GOOGLE_SERVICES_JSON), '{}');
  writeFileSync(join(projectDirectory, env.GOOGLE_SERVICES_PLIST), '<plist><dict/></plist>');
  runExpo(['prebuild', '--no-install'], { cwd: projectDirectory, env });
}

/** Returns the manifests of installed npm packages, which Gradle merges into the app's. */
function readLibraryManifests(): string[] {
  const { packages } = JSON.parse(readText(ROOT_DIRECTORY, 'package-lock.json'));
  return Object.keys(packages)
    .map((packagePath) => join(ROOT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readText(manifestPath));
}

function listMergedPermissions(manifests: string[]): string[] {
  const elements = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const getName = (element: string) => /android:name="([^"]+)"/.exec(element)[1];
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

function checkAndroidProject(appDirectory: string) {
  const manifest = readText(appDirectory, 'src/main/AndroidManifest.xml');
  const permissions = listMergedPermissions([manifest, ...readLibraryManifests()]);
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(manifest, /allowBackup="false"/);
  assert.match(readText(appDirectory, 'build.gradle'), /com\.google\.firebase\.crashlytics/);
  console.log(`Android permissions: ${permissions.join(', ')}`);
}

function checkIosProject(appDirectory: string) {
  const infoPlist = readText(appDirectory, 'Info.plist');
  const usageKeys = infoPlist.match(/NS\w+UsageDescription/g).sort();
  assert.deepEqual(usageKeys, EXPECTED_IOS_USAGE_KEYS);
  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(readText(appDirectory, 'AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
  console.log(`iOS usage descriptions: ${usageKeys.join(', ')}`);
}

export function checkNativeProjects(projectDirectory: string) {
  generateNativeProjects(projectDirectory);
  checkAndroidProject(join(projectDirectory, 'android/app'));
  checkIosProject(join(projectDirectory, 'ios/Splitstep'));
}
