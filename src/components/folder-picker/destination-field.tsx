import { useState, type ReactNode } from 'react';

import { formatPath } from '@/domain/format';
import { useFolderLocation } from '@/state/item-queries';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/section';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';

import { ItemIcon } from '../item-icon';
import { FolderPicker } from './folder-picker';

type DestinationFieldProps = {
  /** The role of the folder, for example "Add to". */
  label: string;
  folderId: string | null;
  onChange: (folderId: string) => void;
};

function FieldTexts({
  label,
  folderName,
  parentPath,
}: Record<'label' | 'folderName' | 'parentPath', string>): ReactNode {
  return (
    <>
      <Text variant="secondary" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="rowTitle" numberOfLines={1}>
        {folderName}
        <Text variant="secondary" color="textSecondary">
          {parentPath}
        </Text>
      </Text>
    </>
  );
}

/** Shows a chosen folder and opens the folder picker. */
export function DestinationField({ label, folderId, onChange }: DestinationFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isPicking, setPicking] = useState(false);
  const { data: location } = useFolderLocation(folderId);
  const parentNames = location?.path.slice(-4, -1).map((segment) => segment.name) ?? [];
  const folderName = location?.folder.name ?? '';
  const parentPath = parentNames.length === 0 ? '' : ` · in ${formatPath(parentNames)}`;
  return (
    <>
      <RowGroup>
        <ListRow
          title={folderName}
          subtitle={label + parentPath}
          content={<FieldTexts label={label} folderName={folderName} parentPath={parentPath} />}
          leading={location ? <ItemIcon item={location.folder} /> : <IconTile icon="folder" />}
          trailing={<Icon name="unfold-more-horizontal" size={22} color={colors.textSecondary} />}
          onPress={() => setPicking(true)}
        />
      </RowGroup>
      {isPicking && <FolderPicker initialFolderId={folderId} onPick={onChange} onClose={() => setPicking(false)} />}
    </>
  );
}
