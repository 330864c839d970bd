import type { Category } from './category';
import { getListedSiteCategory } from './classify-link';
import { normalizeKeywordText } from './find-keywords';

/** Sites in the other categories include portals and large publishers, whose apps cover every topic. */
const SINGLE_TOPIC_CATEGORIES: Category[] = ['education', 'finance', 'health', 'media', 'shopping', 'sports', 'travel'];
/** Ends the brand in a name such as "Brand: Slogan" or "Brand - Slogan". */
const SLOGAN_PATTERN = /(?:[:,|–—(]| - ).*/;
/** Shorter names are often common words, such as "Space" or "Spin", which unrelated apps and sites share. */
const MIN_BRAND_LENGTH = 8;

/** Returns the category of the app's website in the tables for links. */
export function classifyByBrand(name: string, packageName: string): Category | null {
  const category = getPublisherSiteCategory(packageName) ?? getNamesakeSiteCategory(name);
  return category !== null && SINGLE_TOPIC_CATEGORIES.includes(category) ? category : null;
}

/** A package name starts with its publisher's domain in reverse: `br.com.example.app` for `example.com.br`. */
function getPublisherSiteCategory(packageName: string): Category | null {
  return getListedSiteCategory(packageName.toLowerCase().split('.').reverse().join('.'));
}

/** Looks up `sixflags.com` for the name "Six Flags: Theme Parks". */
function getNamesakeSiteCategory(name: string): Category | null {
  const brand = normalizeKeywordText(name.replace(SLOGAN_PATTERN, '')).replace(/[^\p{L}\d]/gu, '');
  return brand.length >= MIN_BRAND_LENGTH ? getListedSiteCategory(`${brand}.com`) : null;
}
