import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './footer';
import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { useSnackbarAtEdge } from './snackbar';
import { Text } from './text';
import { useTheme } from './theme-context';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from './tokens';
import { useIsPhoneLandscape } from './use-is-phone-landscape';
import { useIsSmallWindow } from './use-is-short-window';

/** The background, safe-area insets, keyboard avoidance and width limit of every screen. */
export function ScreenFrame({ backdrop, children }: { backdrop?: ReactNode; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {backdrop}
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View style={styles.column}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

export function TopBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.topBar}>{children}</View>;
}

export function TopBarTitle({ subtitle, children }: { subtitle?: string; children: string }): ReactNode {
  return (
    <View style={styles.compactTitle}>
      <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {children}
      </Text>
      {subtitle !== undefined && (
        <Text variant="secondary" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

type LargeTitleProps = { title: string; subtitle?: string; color?: string | null };

export function LargeTitle({ title, subtitle, color }: LargeTitleProps): ReactNode {
  const isLandscape = useIsPhoneLandscape();
  return (
    <View style={[styles.largeTitle, isLandscape && styles.oneLineTitle]}>
      <Text
        role="heading"
        variant={isLandscape ? 'title' : 'display'}
        numberOfLines={isLandscape ? 1 : 2}
        maxFontSizeMultiplier={1.4}
        style={[styles.shrink, color ? { color } : null]}
      >
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

type ScreenProps = {
  title: string;
  subtitle?: string;
  /** An editor has a Close button and its title in the top bar. */
  isEditor?: boolean;
  onBack?: () => void;
  /** Controls at the end of the top bar. */
  actions?: ReactNode;
  /** The primary button. It stays above the keyboard, and in landscape moves to the top bar. */
  footer?: ReactNode;
  /** A banner that stays in view at the bottom. */
  notice?: ReactNode;
  /** Usually a `ScrollBody`, a `ListBody` or an `EmptyState`. */
  children: ReactNode;
};

export function Screen({
  title,
  subtitle,
  isEditor,
  onBack = navigateBack,
  actions,
  footer,
  notice,
  children,
}: ScreenProps): ReactNode {
  const isLandscape = useIsPhoneLandscape();
  const hasCompactTitle = useIsSmallWindow() || isEditor;
  useSnackbarAtEdge(!footer && !notice);
  return (
    <ScreenFrame>
      <TopBar>
        <IconButton icon={isEditor ? 'close' : 'arrow-left'} label={isEditor ? 'Close' : 'Back'} onPress={onBack} />
        {hasCompactTitle ? <TopBarTitle subtitle={subtitle}>{title}</TopBarTitle> : <View style={styles.fill} />}
        {actions}
        {isLandscape && footer ? <View style={styles.topBarFooter}>{footer}</View> : null}
      </TopBar>
      {!hasCompactTitle && <LargeTitle title={title} subtitle={subtitle} />}
      <View style={styles.fill}>{children}</View>
      <Footer notice={notice} buttons={footer} />
    </ScreenFrame>
  );
}

export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

/** Margins for content that scrolls by itself, such as a FlashList below a search field. */
export function ListBody({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.listBody}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  topBar: { minHeight: 60, paddingHorizontal: SPACING.xs, flexDirection: 'row', alignItems: 'center' },
  compactTitle: { flex: 1, padding: SPACING.xs },
  largeTitle: { paddingHorizontal: 20, paddingBottom: 14 },
  oneLineTitle: { paddingBottom: SPACING.sm, flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  shrink: { flexShrink: 1 },
  subtitle: { fontSize: 14 },
  topBarFooter: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: 6 },
  scrollContent: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl, gap: SPACING.sm },
  listBody: { flex: 1, paddingHorizontal: SCREEN_MARGIN, gap: SPACING.sm },
});
