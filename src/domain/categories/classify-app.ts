import type { AppCategory } from '../installed-app';
import type { Category } from './category';
import { createTableLookup } from './category-table';
import { classifyByBrand } from './classify-by-brand';
import { classifyByKeywords, type Vocabulary } from './classify-by-keywords';
import { loadPackagePrefixTable, loadPackageTable } from './load-tables';

type App = { name: string; packageName: string; appCategory?: AppCategory };

const CATEGORY_BY_APP_CATEGORY: Record<AppCategory, Category> = {
  game: 'games',
  audio: 'media',
  video: 'media',
  image: 'media',
  social: 'social',
  news: 'news',
  maps: 'travel',
  productivity: 'productivity',
  accessibility: 'tools',
};

const NAME_WEIGHT = 1.5;
/** Below 1, so that a single medium keyword in the package name, often the publisher's name, does not suffice. */
const PACKAGE_WEIGHT = 0.75;
/** The default package names of two game engines: Unity's `com.Company.Product` and Adobe AIR's `air.` prefix. */
const GAME_ENGINE_PACKAGE_PATTERN = /^com\.[A-Z]\w*\.[A-Z]\w*$|^air\./;
const GAME_TITLE_PATTERNS = [
  // "Ashes of Valor", but not an institution such as "City of Austin".
  /^(?!(?:church|city|county|museum|state|town) )\w+ of (?:the )?\w+(?::|$)/i,
  // An exclamation of two or three words: "Count Them All!".
  /^\w+(?: \w+){1,2}!$/,
];
/** Games rarely have these words in their name, so a theme such as "shark" beside one is the app's topic. */
const NON_GAME_WORD_PATTERN = /\b(?:alerts?|app|finder|locator|monitor|official|planner|radar|rewards|tracker)\b/i;

const findPackageCategory = createTableLookup(loadPackageTable);
const findPrefixCategory = createTableLookup(loadPackagePrefixTable);

/** Looks `packageName` up in the bundled package table only. */
export function getPackageCategory(packageName: string): Category | null {
  return findPackageCategory(packageName.toLowerCase());
}

/** Maps the category that an app declares in its Android manifest, if any. */
export function getAndroidCategory(appCategory: AppCategory | null | undefined): Category | null {
  return appCategory ? CATEGORY_BY_APP_CATEGORY[appCategory] : null;
}

export function classifyApp({ name, packageName, appCategory }: App): Category | null {
  const publisherCategory = getPublisherCategory(packageName);
  // Phone makers are listed under tools, but they also ship cameras and players. Their brand names are no game themes.
  const isToolPublisher = publisherCategory === 'tools';
  return (
    getPackageCategory(packageName) ??
    (isToolPublisher ? null : publisherCategory) ??
    getAndroidCategory(appCategory) ??
    getKeywordCategory(name, packageName, isToolPublisher ? 'general' : 'app') ??
    publisherCategory ??
    classifyByBrand(name, packageName) ??
    (hasGameNaming(name, packageName) ? 'games' : null)
  );
}

function getKeywordCategory(name: string, packageName: string, vocabulary: Vocabulary): Category | null {
  const texts = [
    { text: name, weight: NAME_WEIGHT },
    // The first segment is a top-level domain, such as `io` or `tv`, and says nothing about the app.
    { text: packageName.slice(packageName.indexOf('.') + 1), weight: PACKAGE_WEIGHT },
  ];
  const category = classifyByKeywords(texts, vocabulary);
  return category === 'games' && NON_GAME_WORD_PATTERN.test(name) ? classifyByKeywords(texts, 'general') : category;
}

function hasGameNaming(name: string, packageName: string): boolean {
  return GAME_ENGINE_PACKAGE_PATTERN.test(packageName) || GAME_TITLE_PATTERNS.some((pattern) => pattern.test(name));
}

/** Returns the category of the longest known prefix of `packageName`, in whole segments. */
function getPublisherCategory(packageName: string): Category | null {
  const segments = packageName.toLowerCase().split('.');
  for (let segmentCount = segments.length; segmentCount > 0; segmentCount--) {
    const category = findPrefixCategory(segments.slice(0, segmentCount).join('.'));
    if (category !== null) {
      return category;
    }
  }
  return null;
}
