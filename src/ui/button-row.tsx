import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './tokens';
import { useIsPhoneLandscape } from './use-is-phone-landscape';

/** Buttons side by side, the last one wider. They wrap at large font scales. In landscape they do not grow. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  if (useIsPhoneLandscape()) {
    return <View style={styles.compactRow}>{children}</View>;
  }
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View key={index} style={[styles.cell, index === buttons.length - 1 && styles.primaryCell]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  compactRow: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  primaryCell: { flexGrow: 4 },
});
