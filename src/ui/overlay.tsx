import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useTheme } from './theme-context';

type OverlayProps = { label: string; onClose: () => void; closesOnScrimPress?: boolean; children: ReactNode };

/** A window above the screen. System Back and a tap on the scrim close it, and TalkBack stays inside it. */
export function Overlay({ label, onClose, closesOnScrimPress = true, children }: OverlayProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          disabled={!closesOnScrimPress}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
