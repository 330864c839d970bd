import type { Category } from './category';
import { createTableLookup } from './category-table';
import { classifyByKeywords } from './classify-by-keywords';
import { loadFileExtensionTable } from './load-tables';

const EXTENSION_PATTERN = /\.([a-z\d]{2,7})$/i;

const findExtensionCategory = createTableLookup(loadFileExtensionTable);

export function classifyFile(name: string, uri: string): Category | null {
  const nameCategory = classifyByKeywords([{ text: name.replace(EXTENSION_PATTERN, ''), weight: 1 }], 'general');
  return nameCategory ?? getExtensionCategory(name) ?? getExtensionCategory(uri);
}

function getExtensionCategory(path: string): Category | null {
  const extension = EXTENSION_PATTERN.exec(path)?.[1];
  return extension === undefined ? null : findExtensionCategory(extension.toLowerCase());
}
