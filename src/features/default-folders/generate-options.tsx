import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DestinationField } from '@/components/folder-picker/destination-field';
import { Banner } from '@/ui/banner';
import { SwitchRow } from '@/ui/control-rows';
import { RowGroup } from '@/ui/section';
import { SPACING } from '@/ui/tokens';

export type GenerateChoices = { parentId: string; sortsNewApps: boolean; includesSuggestedApps: boolean };

type GenerateOptionsProps = {
  options: GenerateChoices;
  hasMissingApps: boolean;
  onChange: (changes: Partial<GenerateChoices>) => void;
};

export function GenerateOptions({ options, hasMissingApps, onChange }: GenerateOptionsProps): ReactNode {
  return (
    <View style={styles.options}>
      {hasMissingApps ? (
        <DestinationField
          label="Create folders in"
          folderId={options.parentId}
          onChange={(parentId) => onChange({ parentId })}
        />
      ) : (
        <Banner icon="check-circle-outline" title="Nothing is missing" message="Every app already has a shortcut." />
      )}
      <RowGroup>
        <SwitchRow
          title="Sort new apps too"
          subtitle="Each app you install goes to its folder"
          isChecked={options.sortsNewApps}
          onChange={(sortsNewApps) => onChange({ sortsNewApps })}
        />
        <SwitchRow
          title="Add a few well-known apps"
          subtitle="Shown as “Not installed”"
          isChecked={options.includesSuggestedApps}
          onChange={(includesSuggestedApps) => onChange({ includesSuggestedApps })}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm, marginBottom: SPACING.lg },
});
