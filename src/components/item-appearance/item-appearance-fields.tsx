import type { ReactNode } from 'react';

import type { Item } from '@/domain/item';
import { isIconName } from '@/ui/icon';
import { RowGroup } from '@/ui/section';

import { IconRow, type IconFields } from './icon-row';
import { MotionRow } from './motion-row';
import { NameColorRow } from './name-color-row';

export type ItemAppearance = IconFields & Pick<Item, 'nameColor'>;

type ItemAppearanceFieldsProps = { item: Item; onChange: (changes: Partial<ItemAppearance>) => void };

/** The Item Editor's rows for icon and name color. `item` holds the unsaved values. */
export function ItemAppearanceFields({ item, onChange }: ItemAppearanceFieldsProps): ReactNode {
  const { iconKind, iconRef, iconMotion } = item;
  return (
    <RowGroup title="Appearance">
      <IconRow icon={item} onChange={onChange} />
      {iconKind === 'glyph' && iconRef !== null && isIconName(iconRef) && (
        <MotionRow glyph={iconRef} value={iconMotion} onChange={(motionId) => onChange({ iconMotion: motionId })} />
      )}
      <NameColorRow item={item} onChange={(nameColor) => onChange({ nameColor })} />
    </RowGroup>
  );
}
