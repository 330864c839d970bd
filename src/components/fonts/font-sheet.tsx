import { useState, type ReactNode } from 'react';

import { DEFAULT_SETTINGS, type CustomFont } from '@/domain/settings';
import { addCustomFont } from '@/services/appearance/custom-fonts';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useSetting } from '@/state/use-settings';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/section';
import { Sheet } from '@/ui/sheet';

import { ErrorBanner } from '../inline-error';
import { BUNDLED_FONTS } from './bundled-fonts';
import { FontOption } from './font-option';
import { RemoveFontDialog } from './remove-font-dialog';

export const APP_FONT_LABEL = 'Same as the app';
export const DEFAULT_FONT_LABEL = 'Default';

export type FontChoiceProps = {
  /** Only a folder offers `null`, which follows the app's font. */
  scope: 'app' | 'folder';
  value: string | null;
  onChange: (font: string | null) => void;
};

export function FontSheet({ scope, value, onChange, onClose }: FontChoiceProps & { onClose: () => void }): ReactNode {
  const appFont = useSetting('font');
  const customFonts = useSetting('customFonts');
  const [fontToRemove, setFontToRemove] = useState<CustomFont | null>(null);

  function selectFont(font: string | null): void {
    onClose();
    onChange(font);
  }

  function getSelectionProps(font: string | null): { isChecked: boolean; onPress: () => void } {
    return { isChecked: font === value, onPress: () => selectFont(font) };
  }

  const addition = useServiceMutation(addCustomFont, {
    showsErrorInline: true,
    onSuccess: (font) => font && selectFont(font.reference),
  });

  return (
    <Sheet
      title="Font"
      onClose={onClose}
      notice={addition.error && <ErrorBanner error={addition.error} />}
      footer={
        <Button
          variant="tonal"
          icon="plus"
          label="Add a font file"
          isBusy={addition.isPending}
          onPress={addition.run}
        />
      }
    >
      <RowGroup>
        {scope === 'folder' ? (
          <FontOption
            font={appFont}
            name={APP_FONT_LABEL}
            description="Follows Settings"
            {...getSelectionProps(null)}
          />
        ) : (
          <FontOption
            font={DEFAULT_SETTINGS.font}
            name={DEFAULT_FONT_LABEL}
            description="Outfit titles with your phone's font"
            {...getSelectionProps(DEFAULT_SETTINGS.font)}
          />
        )}
        {customFonts.map((font) => (
          <FontOption
            key={font.reference}
            font={font.reference}
            name={font.name}
            description="Your font"
            onRemove={() => setFontToRemove(font)}
            {...getSelectionProps(font.reference)}
          />
        ))}
        {BUNDLED_FONTS.map(({ id, name, description }) => (
          <FontOption key={id} font={id} name={name} description={description} {...getSelectionProps(id)} />
        ))}
      </RowGroup>
      {fontToRemove && (
        <RemoveFontDialog
          font={fontToRemove}
          onRemoved={() => fontToRemove.reference === value && onChange(null)}
          onClose={() => setFontToRemove(null)}
        />
      )}
    </Sheet>
  );
}
