import type { ReactNode } from 'react';

import type { MissingReason } from '@/domain/files/file-errors';
import { isDirectoryShortcut } from '@/domain/files/file-shortcut';
import type { Item } from '@/domain/item';
import { trashItems } from '@/services/organize/trash-items';
import { MISSING_FILE_MESSAGES } from '@/state/error-messages/file-error-messages';
import { useOpenPermissionSettings } from '@/state/storage-queries';
import { useDocumentActions } from '@/state/use-document-actions';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';
import { MenuSheet } from '@/ui/menu-sheet';

const EXPLANATIONS: Record<MissingReason, (name: string) => string> = {
  notFound: (name) => `“${name}” was moved or deleted, or is on another phone.`,
  cardRemoved: (name) => `Insert the card to open “${name}”.`,
  permissionDenied: (name) => `Allow access in Android's settings to open “${name}”.`,
};

type MissingFileSheetProps = {
  item: Item;
  reason: MissingReason;
  /** Adds an action that leads to the bulk relink. */
  onRelinkAll?: () => void;
  onClose: () => void;
};

export function MissingFileSheet({ item, reason, onRelinkAll, onClose }: MissingFileSheetProps): ReactNode {
  const { relinkItem } = useDocumentActions();
  const showUndoSnackbar = useUndoSnackbar();
  const openPermissionSettings = useOpenPermissionSettings();
  const removal = useServiceMutation(trashItems, {
    onSuccess: ({ undoSteps }) => showUndoSnackbar('Shortcut moved to Trash', undoSteps),
  });
  return (
    <MenuSheet
      title={MISSING_FILE_MESSAGES[reason]}
      subtitle={EXPLANATIONS[reason](item.name)}
      onClose={onClose}
      actionGroups={[
        [
          reason === 'permissionDenied' && {
            label: 'Open settings',
            icon: 'cog-outline',
            onPress: openPermissionSettings,
          },
          {
            label: 'Relink',
            description: `Choose the ${isDirectoryShortcut(item) ? 'folder' : 'file'} again`,
            icon: 'link-variant',
            onPress: () => relinkItem(item),
          },
          onRelinkAll !== undefined && {
            label: 'Find all missing files',
            description: 'Search this phone for every file that has moved',
            icon: 'file-search-outline',
            onPress: onRelinkAll,
          },
        ],
        [
          {
            label: 'Remove',
            description: 'Move this shortcut to Trash',
            icon: 'trash-can-outline',
            isDanger: true,
            onPress: () => removal.run({ itemIds: [item.id] }),
          },
        ],
      ]}
    />
  );
}
