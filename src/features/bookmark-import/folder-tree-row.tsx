import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BookmarkFolder } from '@/domain/bookmarks/build-bookmark-tree';
import { getAutomaticFolderColor } from '@/domain/folder-style';
import { formatCount, formatNumber } from '@/domain/format';
import { createImportedName, UNTITLED_FOLDER_NAME } from '@/domain/names';
import { IconButton } from '@/ui/icon-button';
import { IconTile } from '@/ui/icon-tile';
import { ListRow, type RowPosition } from '@/ui/list-row';
import { CheckboxMark } from '@/ui/selection-marks';
import { SPACING } from '@/ui/tokens';

const ICON_SIZE = 36;
const INDENT_WIDTH = 14;
/** Deeper folders share an indent, which leaves room for their names. */
const MAX_INDENT_DEPTH = 5;

type FolderTreeRowProps = {
  folder: BookmarkFolder;
  linkCount: number;
  newLinkCount: number;
  hasSubfolders: boolean;
  isExpanded: boolean;
  isChecked: boolean | 'mixed';
  position: RowPosition;
  onExpandedChange: (isExpanded: boolean) => void;
  onChange: (isChecked: boolean) => void;
};

function describeFolder({ folder, linkCount, newLinkCount }: FolderTreeRowProps): string {
  const parts = [
    linkCount === 0 ? 'No links' : formatCount(linkCount, 'link'),
    newLinkCount < linkCount && `${formatNumber(newLinkCount)} new`,
    folder.isTrash && 'deleted in the browser',
  ];
  return parts.filter(Boolean).join(' · ');
}

function FolderIcon({ folder }: { folder: BookmarkFolder }): ReactNode {
  if (folder.parentIndex === null) {
    return <IconTile icon="bookmark-multiple" size={ICON_SIZE} />;
  }
  const color = getAutomaticFolderColor(folder.index);
  return <IconTile icon={folder.isTrash ? 'trash-can' : 'folder'} color={color} size={ICON_SIZE} />;
}

export function FolderTreeRow(props: FolderTreeRowProps): ReactNode {
  const { folder, hasSubfolders, isExpanded, isChecked, position, onExpandedChange, onChange } = props;
  const isTopLevel = folder.parentIndex === null;
  const name = isTopLevel ? 'All bookmarks' : createImportedName(folder.title, UNTITLED_FOLDER_NAME).name;
  return (
    <ListRow
      isDense
      role="checkbox"
      aria-checked={isChecked}
      title={name}
      subtitle={describeFolder(props)}
      position={position}
      onPress={() => onChange(isChecked !== true)}
      leading={
        <View style={[styles.leading, { marginLeft: Math.min(folder.depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }]}>
          <CheckboxMark isChecked={isChecked} />
          <FolderIcon folder={folder} />
        </View>
      }
      action={
        hasSubfolders && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={`${isExpanded ? 'Collapse' : 'Expand'} ${name}`}
            onPress={() => onExpandedChange(!isExpanded)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
