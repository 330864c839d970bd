import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from './section';
import { Text } from './text';
import { useTheme } from './theme-context';
import { RADIUS, SPACING } from './tokens';

/** Numbered instructions. `color` is the source of the numbers' tones and defaults to the primary color. */
export function StepList({ steps, color }: { steps: readonly string[]; color?: string }): ReactNode {
  const { colors, getTones } = useTheme();
  const tones = getTones(color ?? colors.primary);
  return (
    <Panel style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.stepNumber, { backgroundColor: tones.container }]}>
            <Text variant="label" style={{ color: tones.onContainer }}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.stepText}>{step}</Text>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stepNumber: {
    minWidth: 28,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
  },
  stepText: { flex: 1, minWidth: 0, paddingTop: 3 },
});
