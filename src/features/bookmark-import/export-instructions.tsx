import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/ui/chip';
import { SectionTitle } from '@/ui/section';
import { StepList } from '@/ui/step-list';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

const STEPS_BY_BROWSER = {
  Chrome: ['On a computer, open chrome://bookmarks.', 'Open the three-dot menu and choose “Export bookmarks”.'],
  Firefox: [
    'On a computer, open Bookmarks › Manage bookmarks.',
    'Choose “Import and Backup”, then “Export Bookmarks to HTML”.',
  ],
  Edge: ['On a computer, open edge://favorites.', 'Open the three-dot menu and choose “Export favorites”.'],
  Opera: ['On a computer, open opera://bookmarks.', 'Choose “Import/Export”, then “Export bookmarks”.'],
};

const LAST_STEP = 'Send the file to this phone and choose it here.';

type BrowserName = keyof typeof STEPS_BY_BROWSER;

const BROWSER_NAMES = Object.keys(STEPS_BY_BROWSER) as BrowserName[];

export function ExportInstructions(): ReactNode {
  const [browserName, setBrowserName] = useState<BrowserName>('Chrome');
  return (
    <View style={styles.section}>
      <SectionTitle>How to export</SectionTitle>
      <ChipRow>
        {BROWSER_NAMES.map((name) => (
          <Chip key={name} label={name} isSelected={name === browserName} onPress={() => setBrowserName(name)} />
        ))}
      </ChipRow>
      <StepList steps={[...STEPS_BY_BROWSER[browserName], LAST_STEP]} />
      <Text variant="secondary" color="textSecondary" style={styles.note}>
        Turn on your browser’s sync to include the bookmarks from your phone. The file is read here and never uploaded.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  note: { padding: SPACING.sm },
});
