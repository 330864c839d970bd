import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/domain/format';
import type { Item } from '@/domain/item';
import { SwitchRow } from '@/ui/control-rows';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { DISABLED_OPACITY, RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { ItemIcon } from '../item-icon';
import { describeGroup } from './describe-group';
import type { GroupChoices, ItemGroup } from './use-group-choices';

const ICON_SIZE = 42;
/** As many as fit on a 360 dp screen. */
const SLOT_COUNT = 5;
/** Up to this count, the names fit beside the icons. */
const MAX_NAMED_ITEM_COUNT = 2;

function IconStrip({ items, isDimmed }: { items: Item[]; isDimmed: boolean }): ReactNode {
  const { colors } = useTheme();
  const shownItems = items.length > SLOT_COUNT ? items.slice(0, SLOT_COUNT - 1) : items;
  return (
    <View aria-hidden aria-disabled={isDimmed} style={styles.strip}>
      {shownItems.map((item) => (
        <View key={item.id} style={isDimmed && styles.dimmed}>
          <ItemIcon item={item} size={ICON_SIZE} />
        </View>
      ))}
      {items.length <= MAX_NAMED_ITEM_COUNT && (
        <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.names}>
          {items.map((item) => item.name).join(', ')}
        </Text>
      )}
      {shownItems.length < items.length && (
        <View style={[styles.remainder, { backgroundColor: isDimmed ? colors.background : colors.primaryContainer }]}>
          <Text variant="label" color={isDimmed ? 'textSecondary' : 'onPrimaryContainer'} maxFontSizeMultiplier={1.2}>
            +{formatNumber(items.length - shownItems.length)}
          </Text>
        </View>
      )}
    </View>
  );
}

type ItemGroupCardProps = { group: ItemGroup; choices: GroupChoices; onReview: () => void };

export function ItemGroupCard({ group, choices, onReview }: ItemGroupCardProps): ReactNode {
  const { colors } = useTheme();
  const includedItems = group.items.filter(choices.isIncluded);
  const isAccepted = choices.isAccepted(group);
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <SwitchRow
        title={group.name}
        subtitle={describeGroup(group, includedItems.length)}
        isChecked={isAccepted}
        onChange={(isChecked) => choices.setAccepted(group, isChecked)}
      />
      <Touchable label={`Review ${group.name}`} onPress={() => onReview()} style={styles.review}>
        <IconStrip
          items={includedItems.length > 0 ? includedItems : group.items}
          isDimmed={!isAccepted || includedItems.length === 0}
        />
        <Icon name="chevron-right" size={22} color={colors.textSecondary} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, borderRadius: RADIUS.panel, overflow: 'hidden' },
  review: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
  },
  strip: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
  dimmed: { opacity: DISABLED_OPACITY },
  remainder: {
    minWidth: ICON_SIZE,
    height: ICON_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
