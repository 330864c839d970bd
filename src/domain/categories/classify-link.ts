import type { Category } from './category';
import { createTableLookup } from './category-table';
import { classifyByHostKeywords } from './classify-by-host-keywords';
import { classifyByKeywords } from './classify-by-keywords';
import { loadBrandLabelTable, loadDomainSuffixTable, loadDomainTable, loadSectionLabelTable } from './load-tables';
import { getUrlHost, isMapAddress } from '../targets/url';

/** `.edu`, `.ac.uk`, `.k12.ca.us` and the like. */
const EDUCATION_SUFFIX_PATTERN = /\.(?:edu|(?:edu|ac|sch)\.[a-z]{2}|k12\.[a-z]{2}(?:\.us)?)$/;
/** A top-level domain, with the second level that many countries add: `.de`, `.co.uk`, `.com.br`. */
const PUBLIC_SUFFIX_PATTERN = /(?:\.(?:com?|net|org|ne|or|bet))?\.[^.]+$/;
const COUNTRY_SUFFIX_PATTERN = /\.[a-z]{2}$/;
/** Shorter labels are mostly acronyms or common words, which unrelated sites share across countries. */
const MIN_SHARED_LABEL_LENGTH = 9;
/** Portals and search engines are listed under these, and host sections on every topic. */
const PORTAL_CATEGORIES: Category[] = ['news', 'tools'];
/** Each subdomain of these is an independent site, which does not share the category of its hosting service. */
const HOSTING_DOMAINS = [
  'appspot.com',
  'azurewebsites.net',
  'blogspot.com',
  'github.io',
  'herokuapp.com',
  'squarespace.com',
  'weebly.com',
  'wixsite.com',
  'wordpress.com',
];

const findDomainCategory = createTableLookup(loadDomainTable);
const findBrandCategory = createTableLookup(loadBrandLabelTable);
const findSuffixCategory = createTableLookup(loadDomainSuffixTable);
const findSectionCategory = createTableLookup(loadSectionLabelTable);

export function classifyLink(name: string, url: string): Category | null {
  if (isMapAddress(url)) {
    return 'travel';
  }
  const host = getUrlHost(url);
  if (host === null) {
    return null;
  }
  // A link without a title is named after its host, in which the keywords for titles match by chance.
  const title = name.replace(host, '');
  return classifyHost(host) ?? classifyByKeywords([{ text: title, weight: 1 }], 'general');
}

/** Looks `host` up in the domain and brand tables only. */
export function getListedSiteCategory(host: string): Category | null {
  return getDomainCategory(host) ?? getBrandCategory(host);
}

function classifyHost(host: string): Category | null {
  const hostingDomain = HOSTING_DOMAINS.find((domain) => host.endsWith(`.${domain}`));
  if (hostingDomain !== undefined) {
    return classifyByHostKeywords(host.slice(0, -hostingDomain.length));
  }
  return (
    getListedSiteCategory(host) ??
    (EDUCATION_SUFFIX_PATTERN.test(host) ? 'education' : null) ??
    classifyByHostKeywords(removePublicSuffix(host)) ??
    getSuffixCategory(host) ??
    getComDomainCategory(host)
  );
}

/** Returns the category of `host`, or of its nearest parent domain in the table. */
function getDomainCategory(host: string): Category | null {
  const labels = host.split('.');
  for (let index = 0; index < labels.length - 1; index++) {
    const category = findDomainCategory(labels.slice(index).join('.'));
    if (category !== null) {
      return applySectionLabel(category, labels[index - 1]);
    }
  }
  return null;
}

function getBrandCategory(host: string): Category | null {
  const [brandLabel, subdomainLabel] = getLabelsBeforeSuffix(host);
  const category = findBrandCategory(brandLabel ?? '');
  return category === null ? null : applySectionLabel(category, subdomainLabel);
}

/** Returns the category of a topical suffix of one or two labels: `.travel`, `.bank.in`. */
function getSuffixCategory(host: string): Category | null {
  const labels = host.split('.');
  return findSuffixCategory(labels.slice(-2).join('.')) ?? findSuffixCategory(labels.slice(-1).join('.'));
}

/** Treats a host under a country suffix as the national edition of a listed `.com` domain: `instacart.ca`. */
function getComDomainCategory(host: string): Category | null {
  const [label = ''] = getLabelsBeforeSuffix(host);
  const isCandidate = COUNTRY_SUFFIX_PATTERN.test(host) && label.length >= MIN_SHARED_LABEL_LENGTH;
  return isCandidate ? findDomainCategory(`${label}.com`) : null;
}

/** Returns the category of a portal's section, such as `sport` in `sport.onet.pl`, or else `siteCategory`. */
function applySectionLabel(siteCategory: Category, subdomainLabel: string | undefined): Category {
  if (subdomainLabel === undefined || !PORTAL_CATEGORIES.includes(siteCategory)) {
    return siteCategory;
  }
  return findSectionCategory(subdomainLabel) ?? siteCategory;
}

/** Returns the labels from right to left: `['amazon', 'smile']` for `smile.amazon.co.uk`. */
function getLabelsBeforeSuffix(host: string): string[] {
  return removePublicSuffix(host).split('.').reverse();
}

function removePublicSuffix(host: string): string {
  return host.replace(PUBLIC_SUFFIX_PATTERN, '');
}
