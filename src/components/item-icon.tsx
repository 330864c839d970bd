import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAutomaticIcon } from '@/domain/get-automatic-icon';
import type { Item } from '@/domain/item';

import { AutomaticIconView } from './automatic-icon';

type ItemIconProps = { item: Item; size?: number; isOnTint?: boolean };

export function ItemIcon({ item, size = 44, isOnTint }: ItemIconProps): ReactNode {
  return (
    <View aria-hidden style={item.isInstalled === false && styles.notInstalled}>
      <AutomaticIconView icon={getAutomaticIcon(item)} size={size} isOnTint={isOnTint} />
    </View>
  );
}

const styles = StyleSheet.create({
  notInstalled: { opacity: 0.55, filter: 'grayscale(1)' },
});
