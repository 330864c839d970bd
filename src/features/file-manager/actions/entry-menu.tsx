import type { ReactNode } from 'react';

import { describeEntry, formatSelection } from '@/domain/files/describe-entry';
import { shareFiles } from '@/services/share/share-items';
import { useServiceMutation } from '@/state/use-service-mutation';
import { MenuSheet } from '@/ui/menu-sheet';

import type { EntryOverlay, EntryOverlayProps } from './entry-overlay';

export function EntryMenu({ overlay: { entries }, onChange, onTransfer, onFinished }: EntryOverlayProps): ReactNode {
  const sharing = useServiceMutation(shareFiles, { onSuccess: onFinished });
  const singleEntry = entries.length === 1 ? entries[0] : undefined;
  const openOverlay = (kind: EntryOverlay['kind']): void => onChange({ kind, entries });
  return (
    <MenuSheet
      title={singleEntry?.name ?? formatSelection(entries)}
      subtitle={singleEntry && describeEntry(singleEntry)}
      onClose={() => onChange(null)}
      actionGroups={[
        [
          { label: 'Add shortcut to folder…', icon: 'link-variant-plus', onPress: () => openOverlay('shortcut') },
          !entries.some((entry) => entry.isDirectory) && {
            label: 'Share',
            icon: 'share-variant-outline',
            onPress: () => sharing.run(entries),
          },
        ],
        [
          { label: 'Copy to…', icon: 'content-copy', onPress: () => onTransfer({ mode: 'copy', entries }) },
          { label: 'Move to…', icon: 'folder-move-outline', onPress: () => onTransfer({ mode: 'move', entries }) },
          singleEntry !== undefined && {
            label: 'Rename',
            icon: 'pencil-outline',
            onPress: () => openOverlay('rename'),
          },
          singleEntry !== undefined && {
            label: 'Details',
            icon: 'information-outline',
            onPress: () => openOverlay('details'),
          },
        ],
        [{ label: 'Delete', icon: 'trash-can-outline', isDanger: true, onPress: () => openOverlay('delete') }],
      ]}
    />
  );
}
