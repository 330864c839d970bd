import type { ReactNode } from 'react';

import { formatCount } from '@/domain/format';
import type { TrashEntry, TrashScope } from '@/domain/trash';
import { MenuSheet } from '@/ui/menu-sheet';

import { describeOrigin } from './describe-trash';
import { useTrashSummary } from './use-trash-summary';

type TrashEntryMenuProps = {
  entry: TrashEntry;
  onRestore: (scope: TrashScope) => void;
  onDeleteForever: () => void;
  onClose: () => void;
};

export function TrashEntryMenu({ entry, onRestore, onDeleteForever, onClose }: TrashEntryMenuProps): ReactNode {
  const { deletionId } = entry;
  const deletedTogetherCount = useTrashSummary({ deletionId })?.itemCount ?? 0;
  const contents = entry.type === 'folder' ? `${formatCount(entry.descendantCount, 'item')} inside · ` : '';
  return (
    <MenuSheet
      title={entry.name}
      subtitle={`${contents}${entry.pathLabel === '' ? '' : 'From '}${describeOrigin(entry)}`}
      onClose={onClose}
      actionGroups={[
        [
          {
            label: 'Restore',
            icon: 'restore',
            description: entry.pathLabel === '' ? 'Goes to Root' : undefined,
            onPress: () => onRestore(entry),
          },
          deletedTogetherCount > 1 && {
            label: `Restore all ${formatCount(deletedTogetherCount, 'item')}`,
            icon: 'backup-restore',
            description: 'Everything that was deleted with it',
            onPress: () => onRestore({ deletionId }),
          },
        ],
        [{ label: 'Delete forever', icon: 'delete-forever-outline', isDanger: true, onPress: onDeleteForever }],
      ]}
    />
  );
}
