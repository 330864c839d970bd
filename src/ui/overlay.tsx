import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './theme-context';

/** `children` add the bottom inset themselves, because a sheet draws behind the navigation bar. */
function OverlayFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.content}>
      <View style={[styles.content, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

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
        {/* This window extends below a navigation bar at the side, which the screen's insets leave out. */}
        <SafeAreaProvider>
          <Pressable
            role="button"
            aria-label="Dismiss"
            disabled={!closesOnScrimPress}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          />
          <OverlayFrame>{children}</OverlayFrame>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
