import type { CategoryTable } from './category-table';

// An inline `require` defers each table until its first use.
export const loadPackageTable = (): CategoryTable => require('./data/packages.json');
export const loadPackagePrefixTable = (): CategoryTable => require('./data/package-prefixes.json');
export const loadDomainTable = (): CategoryTable => require('./data/domains.json');
export const loadBrandLabelTable = (): CategoryTable => require('./data/brand-labels.json');
export const loadSectionLabelTable = (): CategoryTable => require('./data/section-labels.json');
export const loadDomainSuffixTable = (): CategoryTable => require('./data/domain-suffixes.json');
export const loadHostKeywordTable = (): CategoryTable => require('./data/host-keywords.json');
export const loadDecisiveKeywordTable = (): CategoryTable => require('./data/decisive-keywords.json');
export const loadStrongKeywordTable = (): CategoryTable => require('./data/strong-keywords.json');
export const loadMediumKeywordTable = (): CategoryTable => require('./data/medium-keywords.json');
export const loadWeakKeywordTable = (): CategoryTable => require('./data/weak-keywords.json');
export const loadFileExtensionTable = (): CategoryTable => require('./data/file-extensions.json');
export const loadNeutralWords = (): string[] => require('./data/neutral-words.json');
