import type { ReactNode } from 'react';

import { selectItemsByIds } from '@/database/select-items';
import { selectSettings } from '@/database/settings';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Chip, ChipRow } from '@/ui/chip';

type RecentDestinationChipsProps = { selectedId: string; onSelect: (folderId: string) => void };

/** Shortcuts to the folders that were picked last, and to the root. */
export function RecentDestinationChips({ selectedId, onSelect }: RecentDestinationChipsProps): ReactNode {
  const { data: folders = [] } = useDatabaseQuery(['recentDestinations'], async (reader) => {
    const { recentDestinationIds } = await selectSettings(reader);
    return selectItemsByIds(reader, [...new Set([...recentDestinationIds, ROOT_FOLDER_ID])]);
  });
  if (folders.length < 2) {
    return null;
  }
  return (
    <ChipRow>
      {folders.map((folder) => (
        <Chip
          key={folder.id}
          label={folder.name}
          icon={folder.id === ROOT_FOLDER_ID ? 'home-outline' : 'history'}
          isSelected={folder.id === selectedId}
          onPress={() => onSelect(folder.id)}
        />
      ))}
    </ChipRow>
  );
}
