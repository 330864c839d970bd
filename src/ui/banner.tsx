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
      {action && <Button isCompact variant={isError ? 'danger' : 'filled'} {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.panel },
  body: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-end' },
});
