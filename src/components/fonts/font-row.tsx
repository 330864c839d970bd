import { useState, type ReactNode } from 'react';

import type { CustomFont } from '@/domain/settings';
import { isAppFileReference } from '@/domain/targets/app-file-reference';
import { useSetting } from '@/state/use-settings';
import { NavigationRow } from '@/ui/control-rows';

import { BUNDLED_FONTS } from './bundled-fonts';
import { APP_FONT_LABEL, DEFAULT_FONT_LABEL, FontSheet, type FontChoiceProps } from './font-sheet';

function getFontLabel(font: string | null, customFonts: CustomFont[]): string {
  if (font === null) {
    return APP_FONT_LABEL;
  }
  if (isAppFileReference(font)) {
    return customFonts.find(({ reference }) => reference === font)?.name ?? 'Your font';
  }
  return BUNDLED_FONTS.find(({ id }) => id === font)?.name ?? DEFAULT_FONT_LABEL;
}

export function FontRow(props: FontChoiceProps): ReactNode {
  const customFonts = useSetting('customFonts');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <NavigationRow
        icon="format-size"
        title="Font"
        subtitle={getFontLabel(props.value, customFonts)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <FontSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
