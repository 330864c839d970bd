import type { AppCategory } from '../installed-app';
import type { ItemType } from '../item';
import type { Category } from './category';
import { classifyApp } from './classify-app';
import { classifyFile } from './classify-file';
import { classifyLink } from './classify-link';

type ClassifiableItem = { type: ItemType; name: string; target: string; appCategory?: AppCategory };

/** Returns the item's category, or `null` when it is unknown. `docs/categories.md` lists the rules in order. */
export function classifyItem({ type, name, target, appCategory }: ClassifiableItem): Category | null {
  switch (type) {
    case 'app':
      return classifyApp({ name, packageName: target, appCategory });
    case 'bookmark':
    case 'shared':
      return classifyLink(name, target);
    case 'document':
    case 'file':
      return classifyFile(name, target);
    case 'video':
      return 'media';
    case 'folder':
      return null;
  }
}
