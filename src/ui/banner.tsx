import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type LabeledAction } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme-context';
import { RADIUS, SPACING } from './tokens';

type BannerProps = {
  icon: IconName;
  title: string;
  message?: string;
  isError?: boolean;
  action?: LabeledAction;
};

/** A notice that stays until its cause is gone. */
export function Banner({ icon, title, message, isError, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isError ? 'onErrorContainer' : 'onPrimaryContainer';
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: isError ? colors.errorContainer : colors.primaryContainer }]}
    >
      <View style={styles.body}>
        <Icon name={icon} color={colors[contentColor]} />
        <View style={styles.texts}>
          <Text variant="rowTitle" color={contentColor}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="secondary" color={contentColor}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button isCompact variant={isError ? 'danger' : 'filled'} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxWidth: '100%',
    padding: SPACING.lg,
    borderRadius: RADIUS.panel,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
  },
  // The action wraps below the texts unless the banner is wide enough for both.
  body: { width: 320, maxWidth: '100%', flexGrow: 1, flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
