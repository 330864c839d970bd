// Writes the license list of the About page from the packages in the production Android bundle.
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { format, resolveConfig } from 'prettier';

import { runTool } from './android-checks/run-tool';

const OUTPUT_PATH = 'src/features/about/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;

type LicensedComponent = { name: string; license: string; text: string };

/** Drops horizontal rules and joins hard-wrapped lines, so that the text wraps to the width of a phone. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text
    .replace(/^[-=]{5,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readLicenseText(packageDirectory: string): string {
  const fileNames = readdirSync(packageDirectory).filter((fileName) => LICENSE_FILE_PATTERN.test(fileName));
  return unwrapParagraphs(fileNames.map((name) => readFileSync(join(packageDirectory, name), 'utf8')).join('\n\n'));
}

function readPackage(packageDirectory: string): LicensedComponent {
  const manifest = readFileSync(join(packageDirectory, 'package.json'), 'utf8');
  const { name, license } = JSON.parse(manifest) as { name: string; license: string };
  return {
    name,
    license,
    text: readLicenseText(packageDirectory) || `${name} is published under the ${license} license.`,
  };
}

function listBundledPackageDirectories(): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'licenses-'));
  try {
    const options = ['--platform', 'android', '--no-bytecode', '--no-minify', '--source-maps'];
    runTool('expo', ['export', ...options, '--output-dir', outputDirectory]);
    const sourcePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.map'))
      .flatMap(
        (path) => (JSON.parse(readFileSync(join(outputDirectory, path), 'utf8')) as { sources: string[] }).sources,
      );
    return [...new Set(sourcePaths.flatMap((path) => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0] ?? []))];
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** What ships inside those packages or through Gradle, and has no npm manifest of its own. */
function listOtherComponents(): LicensedComponent[] {
  const apacheText = readLicenseText('node_modules/@material/material-color-utilities').replace(
    /(END OF TERMS AND CONDITIONS).*/s,
    '$1',
  );
  const apacheNames = ['AndroidX and Media3', 'Kotlin', 'Material Design Icons', 'OkHttp'];
  return [
    ...apacheNames.map((name) => ({ name, license: 'Apache-2.0', text: apacheText })),
    { name: 'SQLite', license: 'Public domain', text: 'The authors of SQLite dedicate it to the public domain.' },
  ];
}

async function writeLicenses(): Promise<void> {
  const allComponents = [...listBundledPackageDirectories().map(readPackage), ...listOtherComponents()];
  const uniqueComponents = [...new Map(allComponents.map((component) => [component.name, component])).values()];
  uniqueComponents.sort((left, right) => left.name.localeCompare(right.name, 'en', { ignorePunctuation: true }));
  // Most licenses differ only in their copyright line, so each distinct paragraph is stored once.
  const paragraphs = [...new Set(uniqueComponents.flatMap(({ text }) => text.split('\n\n')))];
  const components = uniqueComponents.map(({ text, ...component }) => ({
    ...component,
    paragraphIndexes: text.split('\n\n').map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify({ components, paragraphs }), formatOptions));
  console.log(`${OUTPUT_PATH}: componentCount=${components.length}`);
}

void writeLicenses();
