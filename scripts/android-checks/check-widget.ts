import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser } from '@xmldom/xmldom';

const SOURCE_DIRECTORY = 'modules/home-screen/android/src/main';
const PACKAGE_NAME = 'app.homeorganizer.homescreen';
const KOTLIN_DIRECTORY = path.join(SOURCE_DIRECTORY, 'java', ...PACKAGE_NAME.split('.'));
const RESOURCE_DIRECTORY = path.join(SOURCE_DIRECTORY, 'res');

/** The classes in use, all of which RemoteViews inflates on Android 8. Any other makes the launcher show an error. */
const ALLOWED_LAYOUT_TAGS = [
  'FrameLayout',
  'LinearLayout',
  'RelativeLayout',
  'ImageView',
  'TextView',
  'include',
  'merge',
];

type XmlFile = { filePath: string; text: string; elements: Element[] };
type ResourceFile = XmlFile & { type: string };

function readXmlFile(filePath: string): XmlFile {
  const text = readFileSync(filePath, 'utf8');
  const errorHandler = (_level: string, message: unknown): never =>
    assert.fail(`filePath=${filePath} is not well-formed: ${String(message)}`);
  const document = new DOMParser({ errorHandler }).parseFromString(text, 'text/xml');
  return { filePath, text, elements: Array.from(document.getElementsByTagName('*')) };
}

function readResourceFiles(): ResourceFile[] {
  return readdirSync(RESOURCE_DIRECTORY).flatMap((directoryName) =>
    readdirSync(path.join(RESOURCE_DIRECTORY, directoryName)).map((fileName) => ({
      ...readXmlFile(path.join(RESOURCE_DIRECTORY, directoryName, fileName)),
      type: directoryName.replace(/-.*/, ''),
    })),
  );
}

/** Each match of `pattern`, whose two groups are a resource's type and name, as `type/name`. */
function findResourceNames(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, type, name]) => `${type}/${name}`);
}

function listDefinedResources({ type, filePath, text, elements }: ResourceFile): string[] {
  if (type === 'values') {
    return elements.map((element) => `${element.tagName}/${element.getAttribute('name')}`);
  }
  return [`${type}/${path.basename(filePath, '.xml')}`, ...findResourceNames(text, /@\+(id)\/(\w+)/g)];
}

function checkReferences(manifest: XmlFile, resourceFiles: ResourceFile[]): void {
  const definedResources = new Set(resourceFiles.flatMap(listDefinedResources));
  const kotlinTexts = readdirSync(KOTLIN_DIRECTORY).map((name) =>
    readFileSync(path.join(KOTLIN_DIRECTORY, name), 'utf8'),
  );
  const references = [
    ...[manifest, ...resourceFiles].flatMap(({ text }) => findResourceNames(text, /@(\w+)\/([\w.]+)/g)),
    ...kotlinTexts.flatMap((text) => findResourceNames(text, /\bR\.(\w+)\.(\w+)/g)),
  ];
  const unresolvedReferences = references.filter((reference) => !definedResources.has(reference));
  assert.deepEqual(unresolvedReferences, [], `undefined resources: ${unresolvedReferences.join(', ')}`);
}

function checkLayouts(resourceFiles: ResourceFile[]): void {
  for (const { filePath, elements } of resourceFiles.filter(({ type }) => type === 'layout')) {
    for (const { tagName } of elements) {
      assert.ok(
        ALLOWED_LAYOUT_TAGS.includes(tagName),
        `filePath=${filePath} uses tag=${tagName}, which is not allowed`,
      );
    }
  }
}

function checkComponent({ elements }: XmlFile, className: string, isExported: boolean): Element {
  const component = elements.find((element) => element.getAttribute('android:name') === `${PACKAGE_NAME}.${className}`);
  assert.ok(component, `className=${className} is missing from the manifest`);
  assert.equal(
    component.getAttribute('android:exported'),
    String(isExported),
    `className=${className} must have exported=${isExported}`,
  );
  const source = readFileSync(path.join(KOTLIN_DIRECTORY, `${className}.kt`), 'utf8');
  assert.match(source, new RegExp(`^class ${className} `, 'm'), `className=${className} must be a public class`);
  return component;
}

function listChildAttributes(parent: Element, tagName: string, attributeName: string): (string | null)[] {
  return Array.from(parent.getElementsByTagName(tagName), (element) => element.getAttribute(attributeName));
}

function checkManifest(manifest: XmlFile): void {
  const provider = checkComponent(manifest, 'FolderWidgetProvider', false);
  assert.deepEqual(listChildAttributes(provider, 'action', 'android:name'), [
    'android.appwidget.action.APPWIDGET_UPDATE',
  ]);
  assert.deepEqual(listChildAttributes(provider, 'meta-data', 'android:name'), ['android.appwidget.provider']);
  assert.deepEqual(listChildAttributes(provider, 'meta-data', 'android:resource'), ['@xml/folder_widget_info']);

  const dispatcher = checkComponent(manifest, 'WidgetDispatcherActivity', false);
  assert.equal(dispatcher.getElementsByTagName('intent-filter').length, 0, 'the dispatcher must have no intent filter');

  checkComponent(manifest, 'WidgetPinReceiver', false);
  checkComponent(manifest, 'WidgetConfigurationActivity', true);
}

function checkProviderInfo(): void {
  const [info] = readXmlFile(path.join(RESOURCE_DIRECTORY, 'xml/folder_widget_info.xml')).elements;
  const expectedAttributes = {
    configure: `${PACKAGE_NAME}.WidgetConfigurationActivity`,
    initialLayout: '@layout/widget_unconfigured',
    previewImage: '@drawable/widget_preview',
    resizeMode: 'horizontal|vertical',
    widgetFeatures: 'reconfigurable',
  };
  for (const [name, expectedValue] of Object.entries(expectedAttributes)) {
    assert.equal(
      info?.getAttribute(`android:${name}`),
      expectedValue,
      `the provider must have ${name}=${expectedValue}`,
    );
  }
}

/** Checks, without an Android build, what the resource compiler and the launcher would reject. */
export function checkWidget(): void {
  const manifest = readXmlFile(path.join(SOURCE_DIRECTORY, 'AndroidManifest.xml'));
  const resourceFiles = readResourceFiles();
  checkManifest(manifest);
  checkProviderInfo();
  checkReferences(manifest, resourceFiles);
  checkLayouts(resourceFiles);
}
