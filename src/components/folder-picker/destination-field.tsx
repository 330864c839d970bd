import { useState, type ReactNode } from 'react';

import { formatPath } from '@/domain/format';
import { useFolderLocation } from '@/state/item-queries';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/section';
import { useTheme } from '@/ui/theme-context';

import { ItemIcon } from '../item-icon';
import { FolderPicker } from './folder-picker';

type DestinationFieldProps = {
  /** The role of the folder, for example "Add to". */
  label: string;
  folderId: string | null;
  onChange: (folderId: string) => void;
};

/** Shows a chosen folder and opens the folder picker. */
export function DestinationField({ label, folderId, onChange }: DestinationFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isPicking, setPicking] = useState(false);
  const { data: location } = useFolderLocation(folderId);
  const parentNames = location?.path.slice(-4, -1).map((segment) => segment.name) ?? [];
  return (
    <>
      <RowGroup>
        <ListRow
          title={location?.folder.name ?? ''}
          subtitle={parentNames.length === 0 ? label : `${label} · in ${formatPath(parentNames)}`}
          leading={location ? <ItemIcon item={location.folder} /> : <IconTile icon="folder" />}
          trailing={<Icon name="unfold-more-horizontal" size={22} color={colors.textSecondary} />}
          onPress={() => setPicking(true)}
        />
      </RowGroup>
      {isPicking && <FolderPicker initialFolderId={folderId} onPick={onChange} onClose={() => setPicking(false)} />}
    </>
  );
}
