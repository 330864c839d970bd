import type { ReactNode } from 'react';

import type { Item } from '@/domain/item';

export type ItemAppearance = Pick<Item, 'iconKind' | 'iconRef' | 'iconMotion' | 'nameColor'>;

type ItemAppearanceFieldsProps = { item: Item; onChange: (changes: Partial<ItemAppearance>) => void };

/** The Item Editor's rows for icon and name color. `item` holds the unsaved values. */
export function ItemAppearanceFields(_props: ItemAppearanceFieldsProps): ReactNode {
  return null;
}
