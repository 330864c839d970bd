import type { ReactNode } from 'react';

import type { EntryOrder } from '@/domain/files/sort-entries';
import { useSetting, useUpdateSettings } from '@/state/use-settings';
import { ChoiceSheet, type Choice } from '@/ui/choice-sheet';

const SORT_CHOICES: Choice<EntryOrder>[] = [
  { label: 'Name, A to Z', icon: 'sort-alphabetical-ascending', value: { sortKey: 'name', isDescending: false } },
  { label: 'Name, Z to A', icon: 'sort-alphabetical-descending', value: { sortKey: 'name', isDescending: true } },
  { label: 'Newest first', icon: 'sort-calendar-descending', value: { sortKey: 'modifiedAt', isDescending: true } },
  { label: 'Oldest first', icon: 'sort-calendar-ascending', value: { sortKey: 'modifiedAt', isDescending: false } },
  { label: 'Largest first', icon: 'sort-descending', value: { sortKey: 'size', isDescending: true } },
  { label: 'Smallest first', icon: 'sort-ascending', value: { sortKey: 'size', isDescending: false } },
  { label: 'File type', icon: 'shape-outline', value: { sortKey: 'type', isDescending: false } },
];

export function useSortChoice(): Choice<EntryOrder> | undefined {
  const sortKey = useSetting('fileManagerSortKey');
  const isDescending = useSetting('isFileManagerSortDescending');
  return SORT_CHOICES.find(({ value }) => value.sortKey === sortKey && value.isDescending === isDescending);
}

export function SortSheet({ onClose }: { onClose: () => void }): ReactNode {
  const updateSettings = useUpdateSettings();
  return (
    <ChoiceSheet<EntryOrder | undefined>
      title="Sort by"
      choices={SORT_CHOICES}
      value={useSortChoice()?.value}
      onChange={(order) =>
        order && updateSettings({ fileManagerSortKey: order.sortKey, isFileManagerSortDescending: order.isDescending })
      }
      onClose={onClose}
    />
  );
}
