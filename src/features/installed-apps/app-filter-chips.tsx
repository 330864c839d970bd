import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/ui/chip';

import type { AppSelection } from './use-app-selection';

type AppFilterChipsProps = { selection: AppSelection; hasWorkProfile: boolean };

export function AppFilterChips({
  selection: { filter, changeFilter },
  hasWorkProfile,
}: AppFilterChipsProps): ReactNode {
  return (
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
  );
}
