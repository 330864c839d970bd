import type { Category } from './category';
import { createTableLookup } from './category-table';
import { classifyByKeywords } from './classify-by-keywords';
import { loadBrandLabelTable, loadDomainTable } from './load-tables';
import { getUrlHost, isMapAddress } from '../targets/url';

/** `.edu`, `.ac.uk`, `.k12.ca.us` and the like. */
const EDUCATION_SUFFIX_PATTERN = /\.(?:edu|(?:edu|ac|sch)\.[a-z]{2}|k12\.[a-z]{2}(?:\.us)?)$/;
/** A top-level domain, with the second level that many countries add: `.de`, `.co.uk`, `.com.br`. */
const PUBLIC_SUFFIX_PATTERN = /(?:\.(?:com?|net|org|ne|or))?\.[^.]+$/;

const findDomainCategory = createTableLookup(loadDomainTable);
const findBrandCategory = createTableLookup(loadBrandLabelTable);

export function classifyLink(name: string, url: string): Category | null {
  if (isMapAddress(url)) {
    return 'travel';
  }
  const host = getUrlHost(url);
  if (host === null) {
    return null;
  }
  return (
    getDomainCategory(host) ??
    getBrandCategory(host) ??
    (EDUCATION_SUFFIX_PATTERN.test(host) ? 'education' : null) ??
    classifyByKeywords(
      [
        { text: host, weight: 1.5 },
        { text: name, weight: 1 },
      ],
      'general',
    )
  );
}

/** Returns the category of `host`, or of its nearest parent domain in the table. */
function getDomainCategory(host: string): Category | null {
  const labels = host.split('.');
  for (let index = 0; index < labels.length - 1; index++) {
    const category = findDomainCategory(labels.slice(index).join('.'));
    if (category !== null) {
      return category;
    }
  }
  return null;
}

/** Matches the label before the public suffix: `amazon` in `smile.amazon.co.uk`. */
function getBrandCategory(host: string): Category | null {
  const hostWithoutSuffix = host.replace(PUBLIC_SUFFIX_PATTERN, '');
  return findBrandCategory(hostWithoutSuffix.slice(hostWithoutSuffix.lastIndexOf('.') + 1));
}
