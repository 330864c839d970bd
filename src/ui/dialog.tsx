import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { Overlay } from './overlay';
import { Text } from './text';
import { useTheme } from './theme-context';
import { RADIUS, SPACING } from './tokens';

type DialogProps = {
  title: string;
  message?: string;
  onClose: () => void;
  closesOnScrimPress?: boolean;
  /** Compact buttons, the primary one last. */
  actions: ReactNode;
  children?: ReactNode;
};

/** It is open while it is mounted. */
export function Dialog({ title, message, onClose, closesOnScrimPress, actions, children }: DialogProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} closesOnScrimPress={closesOnScrimPress}>
      <View style={[styles.frame, { marginBottom: insets.bottom }]}>
        <View style={[styles.dialog, { backgroundColor: colors.overlay, borderColor: colors.surfaceHigh }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </View>
    </Overlay>
  );
}

type ConfirmDialogProps = Pick<DialogProps, 'title' | 'message' | 'onClose' | 'children'> & {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDanger?: boolean;
  isBusy?: boolean;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDanger,
  isBusy,
  ...props
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog
      {...props}
      actions={
        <>
          <Button isCompact variant="text" label={cancelLabel} onPress={props.onClose} />
          <Button
            isCompact
            variant={isDanger ? 'danger' : 'filled'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // In the dark theme, a dimmed panel has almost the dialog's own color.
  dialog: { width: '100%', maxWidth: 420, flexShrink: 1, borderWidth: 1, borderRadius: RADIUS.sheet },
  content: { padding: SPACING.xl, paddingBottom: SPACING.sm, gap: SPACING.md },
  actions: { padding: SPACING.lg, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
