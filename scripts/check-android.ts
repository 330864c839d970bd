import { mkdirSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';

import { checkAutolinking } from './android-checks/check-autolinking';
import { checkBundle } from './android-checks/check-bundle';
import { checkManifest } from './android-checks/check-manifest';
import { checkWidget } from './android-checks/check-widget';

// Expo exports only to a directory inside the project.
const WORK_DIRECTORY = resolve('dist/check-android');

const CHECKS = { autolinking: checkAutolinking, manifest: checkManifest, widget: checkWidget, bundle: checkBundle };

/** Verifies what can be verified without the Android SDK. */
async function checkAndroid(): Promise<void> {
  rmSync(WORK_DIRECTORY, { recursive: true, force: true });
  mkdirSync(WORK_DIRECTORY, { recursive: true });
  try {
    for (const [name, runCheck] of Object.entries(CHECKS)) {
      await runCheck(WORK_DIRECTORY);
      console.log(`check=${name} passed`);
    }
  } finally {
    rmSync(WORK_DIRECTORY, { recursive: true });
  }
}

void checkAndroid();
