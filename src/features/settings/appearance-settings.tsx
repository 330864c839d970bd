import type { ReactNode } from 'react';

import { FontRow } from '@/components/fonts/font-row';
import type { ViewMode } from '@/domain/folder-style';
import { DEFAULT_SETTINGS, type ThemeMode } from '@/domain/settings';
import { useSetting, useUpdateSettings } from '@/state/use-settings';
import { ChoiceRow, type Choice } from '@/ui/choice-sheet';
import { RowGroup } from '@/ui/section';

const THEME_CHOICES: Choice<ThemeMode>[] = [
  { value: 'system', label: 'Same as my phone', icon: 'cellphone' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

const VIEW_CHOICES: Choice<ViewMode>[] = [
  { value: 'grid', label: 'Grid', icon: 'view-grid-outline' },
  { value: 'list', label: 'List', icon: 'format-list-bulleted' },
];

export function AppearanceSettings(): ReactNode {
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup title="Appearance">
      <ChoiceRow
        icon="theme-light-dark"
        title="Theme"
        choices={THEME_CHOICES}
        value={useSetting('themeMode')}
        onChange={(themeMode) => updateSettings({ themeMode })}
      />
      <FontRow
        scope="app"
        value={useSetting('font')}
        onChange={(font) => updateSettings({ font: font ?? DEFAULT_SETTINGS.font })}
      />
      <ChoiceRow
        icon="view-grid-outline"
        title="Default view"
        choices={VIEW_CHOICES}
        value={useSetting('defaultView')}
        onChange={(defaultView) => updateSettings({ defaultView })}
      />
    </RowGroup>
  );
}
