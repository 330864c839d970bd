import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Dialog } from './dialog';
import { useTheme } from './theme-context';
import { RADIUS } from './tokens';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
};

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.primaryContainer }]}
    >
      <View style={[styles.indicator, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

type ProgressDialogProps = {
  title: string;
  message?: string;
  progress: { completedCount: number; totalCount: number } | null;
  onCancel: () => void;
};

/** Blocks the screen during long work. Its button and system Back cancel; a stray tap outside does not. */
export function ProgressDialog({ title, message, progress, onCancel }: ProgressDialogProps): ReactNode {
  const fraction = progress === null ? 0 : progress.completedCount / Math.max(1, progress.totalCount);
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onCancel}
      closesOnScrimPress={false}
      actions={<Button isCompact variant="text" label="Cancel" onPress={onCancel} />}
    >
      <ProgressBar label={title} fraction={fraction} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  indicator: { height: '100%', minWidth: 8, borderRadius: RADIUS.pill },
});
