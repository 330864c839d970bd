import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { listExpoModules } from './linked-libraries';

type ModuleConfig = { android: { modules: string[] } };

/** Autolinking finds each local module, and each class that a module declares has its Kotlin file. */
export function checkAutolinking(): void {
  const linkedNames = listExpoModules().map((module) => module.packageName);
  for (const moduleName of readdirSync('modules')) {
    assert(linkedNames.includes(moduleName), `module=${moduleName} is not autolinked`);
    const config = JSON.parse(readFileSync(`modules/${moduleName}/expo-module.config.json`, 'utf8')) as ModuleConfig;
    for (const className of config.android.modules) {
      const path = `modules/${moduleName}/android/src/main/java/${className.replaceAll('.', '/')}.kt`;
      assert(existsSync(path), `class=${className} has no source at path=${path}`);
    }
  }
  assert(!linkedNames.includes('expo-updates'), 'expo-updates is linked, and it reports to a server');
}
