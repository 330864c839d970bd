import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { XML, type AndroidConfig } from 'expo/config-plugins';

import { listLibraryDirectories } from './linked-libraries';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

/** docs/permissions.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.MANAGE_EXTERNAL_STORAGE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'app.homeorganizer.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION',
  'com.android.vending.BILLING',
];

/** The manifests of Maven artifacts are not in node_modules, so their permissions are listed here. */
const PERMISSIONS_BY_ARTIFACT = {
  'androidx.biometric:biometric': ['android.permission.USE_BIOMETRIC', 'android.permission.USE_FINGERPRINT'],
  'androidx.core:core': ['app.homeorganizer.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION'],
  'androidx.media3:media3-exoplayer': ['android.permission.ACCESS_NETWORK_STATE', 'android.permission.WAKE_LOCK'],
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
};

function listPermissionElements({ manifest }: Manifest) {
  // The parser yields an empty string for `<manifest />`.
  return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    isBlocked: $['tools:node'] === 'remove',
  }));
}

async function listManifestPermissions(libraryDirectory: string): Promise<string[]> {
  const path = join(libraryDirectory, 'src/main/AndroidManifest.xml');
  if (!existsSync(path)) {
    return [];
  }
  return listPermissionElements((await XML.readXMLAsync({ path })) as Manifest).map(({ name }) => name);
}

function listArtifactPermissions(libraryDirectory: string): string[] {
  const buildScript = ['build.gradle', 'build.gradle.kts']
    .map((fileName) => join(libraryDirectory, fileName))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  return Object.entries(PERMISSIONS_BY_ARTIFACT).flatMap(([artifact, permissions]) =>
    buildScript.includes(artifact) ? permissions : [],
  );
}

/** Merges permissions as Gradle does for a release: those of the app and its libraries, without the blocked ones. */
export async function checkMergedPermissions(appManifest: Manifest): Promise<void> {
  const directories = listLibraryDirectories();
  const appElements = listPermissionElements(appManifest);
  const permissions = new Set([
    ...appElements.map(({ name }) => name),
    ...(await Promise.all(directories.map(listManifestPermissions))).flat(),
    ...directories.flatMap(listArtifactPermissions),
  ]);
  appElements.filter(({ isBlocked }) => isBlocked).forEach(({ name }) => permissions.delete(name));
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}
