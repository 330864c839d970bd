import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '@/state/use-settings';
import { NavigationRow } from '@/ui/control-rows';
import { Icon, type IconName } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';

type ProRowProps = { icon: IconName; title: string; subtitle: string; onPress: () => void };

function ProMark(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.mark, { backgroundColor: colors.primaryContainer }]}>
      <Icon name="lock-outline" size={14} color={colors.onPrimaryContainer} />
      <Text variant="label" color="onPrimaryContainer">
        Pro
      </Text>
    </View>
  );
}

/** It only shows the lock. The service behind `onPress` enforces it, which opens Pro Upgrade. */
export function ProRow({ onPress, ...props }: ProRowProps): ReactNode {
  return useSetting('isPro') ? (
    <NavigationRow {...props} onPress={onPress} />
  ) : (
    <ListRow isMultiline {...props} accessibilityHint="Requires Pro" trailing={<ProMark />} onPress={() => onPress()} />
  );
}

const styles = StyleSheet.create({
  mark: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
