import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { runTool } from './run-tool';

const MAX_BUNDLE_BYTES = 6_000_000;

/** The production entry bundles for Hermes, within its size limit and without development code. */
export function checkBundle(workDirectory: string): void {
  const outputDirectory = join(workDirectory, 'export');
  runTool('expo', ['export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory]);
  const bundleDirectory = join(outputDirectory, '_expo/static/js/android');
  const bundleName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.hbc'));
  assert(bundleName !== undefined, `directory=${bundleDirectory} holds no Hermes bundle`);
  const bundlePath = join(bundleDirectory, bundleName);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  assert(sources.includes('/src/app-root.tsx'), 'the source map does not list /src/app-root.tsx');
  assert.deepEqual(
    sources.filter((path) => /^\/(dev|test|benchmarks)\/|^\/src\/.*\.test\./.test(path)),
    [],
  );

  const bundleBytes = statSync(bundlePath).size;
  console.log(`bundleBytes=${bundleBytes}`);
  assert(bundleBytes < MAX_BUNDLE_BYTES, `bundleBytes=${bundleBytes} exceeds the limit of ${MAX_BUNDLE_BYTES}`);
}
