import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/format';
import { Button } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { Text } from '@/ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/tokens';

import type { AppSelection } from './use-app-selection';

type AppListHeaderProps = { selection: AppSelection; hasWorkProfile: boolean };

/** The filter chips, and the count of shown apps with Select all. */
export function AppListHeader({ selection, hasWorkProfile }: AppListHeaderProps): ReactNode {
  const { filter, changeFilter, shownApps, isSelected, setSelected } = selection;
  const areAllSelected = shownApps.every(isSelected);
  return (
    <View>
      <ChipRow>
        <Chip
          label="Not in a folder yet"
          icon="folder-off-outline"
          isSelected={filter.isUnfiledOnly}
          onPress={() => changeFilter({ isUnfiledOnly: !filter.isUnfiledOnly })}
        />
        {(hasWorkProfile || filter.isWorkOnly) && (
          <Chip
            label="Work profile"
            icon="briefcase-outline"
            isSelected={filter.isWorkOnly}
            onPress={() => changeFilter({ isWorkOnly: !filter.isWorkOnly })}
          />
        )}
      </ChipRow>
      {shownApps.length > 0 && (
        <View style={styles.countBar}>
          <Text variant="label" color="textSecondary" aria-live="polite">
            {formatCount(shownApps.length, 'app')}
          </Text>
          <Button
            isCompact
            variant="text"
            label={areAllSelected ? 'Select none' : 'Select all'}
            onPress={() => setSelected(shownApps, !areAllSelected)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  countBar: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
