import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/ui/chip';
import { Panel, SectionTitle } from '@/ui/section';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';

const STEPS_BY_BROWSER = {
  Chrome: ['On a computer, open chrome://bookmarks.', 'Open the three-dot menu and choose “Export bookmarks”.'],
  Firefox: [
    'On a computer, open Bookmarks › Manage bookmarks.',
    'Choose “Import and Backup”, then “Export Bookmarks to HTML”.',
  ],
  Edge: ['On a computer, open edge://favorites.', 'Open the three-dot menu and choose “Export favorites”.'],
  Opera: ['On a computer, open opera://bookmarks.', 'Choose “Import/Export”, then “Export bookmarks”.'],
};

const LAST_STEP = 'Send the file to this phone and choose it below.';

type BrowserName = keyof typeof STEPS_BY_BROWSER;

const BROWSER_NAMES = Object.keys(STEPS_BY_BROWSER) as BrowserName[];

function Step({ stepNumber, text }: { stepNumber: number; text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.step}>
      <View style={[styles.stepNumber, { backgroundColor: colors.primaryContainer }]}>
        <Text variant="label" color="onPrimaryContainer">
          {stepNumber}
        </Text>
      </View>
      <Text style={styles.stepText}>{text}</Text>
    </View>
  );
}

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
      <Panel>
        {[...STEPS_BY_BROWSER[browserName], LAST_STEP].map((text, index) => (
          <Step key={text} stepNumber={index + 1} text={text} />
        ))}
      </Panel>
      <Text variant="secondary" color="textSecondary" style={styles.note}>
        Turn on your browser’s sync to include the bookmarks from your phone. The file is read here and never uploaded.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stepNumber: {
    minWidth: 30,
    minHeight: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepText: { flex: 1, minWidth: 0, fontSize: 15 },
  note: { padding: SPACING.sm },
});
