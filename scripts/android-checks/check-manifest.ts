import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { checkMergedPermissions } from './check-merged-permissions';
import { runTool } from './run-tool';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets/launcher', 'plugins'];

/** `expo prebuild` yields the intended app manifest. It runs on a copy, so that a local android/ stays untouched. */
export async function checkManifest(workDirectory: string): Promise<void> {
  const projectDirectory = join(workDirectory, 'prebuild');
  PREBUILD_INPUTS.forEach((path) => cpSync(path, join(projectDirectory, path), { recursive: true }));
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--platform', 'android', '--no-install'], projectDirectory);

  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const application: Record<string, unknown> = AndroidConfig.Manifest.getMainApplicationOrThrow(document).$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:hasFragileUserData'], 'true');
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(application['android:enableOnBackInvokedCallback'], 'false');
  assert.equal(application['android:requestLegacyExternalStorage'], 'true');
  assert.equal(application['tools:replace'], 'android:allowBackup,android:supportsRtl');

  await checkMergedPermissions(document);

  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(document);
  const filters = activity['intent-filter'] ?? [];
  assert.equal(activity.$['android:launchMode'], 'singleTask');
  assert.deepEqual(
    filters
      .flatMap((filter) => filter.action ?? [])
      .map(({ $ }) => $['android:name'].replace('android.intent.action.', ''))
      .sort(),
    ['MAIN', 'SEND', 'SEND_MULTIPLE', 'VIEW'],
  );
  assert.deepEqual(
    filters.flatMap((filter) => filter.data ?? []).flatMap(({ $ }) => $['android:scheme'] ?? []),
    ['homeorganizer', 'app.homeorganizer'],
  );

  assert.match(
    readFileSync(join(projectDirectory, 'android/app/src/main/java/app/homeorganizer/MainActivity.kt'), 'utf8'),
    /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*super\.onCreate\(/s,
  );

  assert.deepEqual(readdirSync(join(projectDirectory, 'android/app/src/main/assets/fonts')), [
    'MaterialCommunityIcons.ttf',
    'Outfit_600SemiBold.ttf',
  ]);
  assert.match(
    readFileSync(join(projectDirectory, 'android/gradle.properties'), 'utf8'),
    /^android\.minSdkVersion=26$/m,
  );
}
