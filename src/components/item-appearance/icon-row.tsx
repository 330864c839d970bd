import { useState, type ReactNode } from 'react';

import { formatGlyphName } from '@/domain/appearance/search-glyph-names';
import type { Item } from '@/domain/item';
import { pickImage } from '@/services/appearance/pick-image';
import { useServiceMutation } from '@/state/use-service-mutation';
import { ChoiceSheet, type Choice } from '@/ui/choice-sheet';
import { NavigationRow } from '@/ui/control-rows';

import { GlyphPicker } from './glyph-picker';
import { AppPicker } from '../app-picker';

export type IconFields = Pick<Item, 'iconKind' | 'iconRef' | 'iconMotion'>;

const ICON_CHOICES: Choice<Item['iconKind']>[] = [
  { value: 'auto', icon: 'auto-fix', label: 'Automatic', description: 'The icon that fits this item' },
  { value: 'glyph', icon: 'shape-outline', label: 'Symbol', description: 'Thousands to search, still or moving' },
  { value: 'image', icon: 'image-outline', label: 'Image', description: 'A photo, or an animated GIF or WebP' },
  { value: 'app', icon: 'apps', label: 'App icon', description: 'The icon of any installed app' },
];

function describeIcon({ iconKind, iconRef }: IconFields): string | undefined {
  const label = ICON_CHOICES.find(({ value }) => value === iconKind)?.label;
  return iconKind === 'glyph' && iconRef !== null ? `${label} · ${formatGlyphName(iconRef)}` : label;
}

export function IconRow({ icon, onChange }: { icon: IconFields; onChange: (icon: IconFields) => void }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'kind' | 'glyph' | 'app' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const imagePick = useServiceMutation(pickImage, {
    onSuccess: (iconRef) => iconRef !== null && onChange({ iconKind: 'image', iconRef, iconMotion: null }),
  });

  function selectKind(iconKind: Item['iconKind']): void {
    if (iconKind === 'auto') {
      onChange({ iconKind, iconRef: null, iconMotion: null });
    } else if (iconKind === 'image') {
      imagePick.run('icon');
    } else {
      setOpenSheet(iconKind);
    }
  }

  return (
    <>
      <NavigationRow
        icon="emoticon-outline"
        title="Icon"
        subtitle={imagePick.isPending ? 'Adding your image…' : describeIcon(icon)}
        onPress={() => setOpenSheet('kind')}
      />
      {openSheet === 'kind' && (
        <ChoiceSheet
          title="Icon"
          choices={ICON_CHOICES}
          value={icon.iconKind}
          onChange={selectKind}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'glyph' && (
        <GlyphPicker
          value={icon.iconRef}
          onPick={(iconRef) => onChange({ iconKind: 'glyph', iconRef, iconMotion: icon.iconMotion })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'app' && (
        <AppPicker
          title="Use an app's icon"
          onPick={({ packageName }) => onChange({ iconKind: 'app', iconRef: packageName, iconMotion: null })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
