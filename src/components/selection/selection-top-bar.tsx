import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatNumber } from '@/domain/format';
import { useBackHandler } from '@/state/use-back-handler';
import { IconButton } from '@/ui/icon-button';
import { TopBar, TopBarTitle } from '@/ui/screen';

import { clearSelection, type SelectionStore } from './selection-store';

type SelectionTopBarProps = { store: SelectionStore; onSelectAll: () => void };

/** Replaces a screen's top bar while it has a selection. System Back ends the selection. */
export function SelectionTopBar({ store, onSelectAll }: SelectionTopBarProps): ReactNode {
  const selectedCount = useStore(store, (state) => state.selectedIds.size);
  useBackHandler(() => clearSelection(store));
  return (
    <TopBar>
      <IconButton icon="close" label="End selection" onPress={() => clearSelection(store)} />
      <TopBarTitle>{`${formatNumber(selectedCount)} selected`}</TopBarTitle>
      <IconButton icon="select-all" label="Select all" onPress={onSelectAll} />
    </TopBar>
  );
}
