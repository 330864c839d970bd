import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { parseStorageLocation } from '@/domain/files/storage-location';
import {
  addGrantedDirectory,
  removeGrantedDirectory,
  type DirectorySegment,
} from '@/services/file-operations/storage-roots';
import { useDependencies } from '@/state/dependencies-context';
import { STORAGE_QUERY_KEY } from '@/state/storage-queries';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useSetting } from '@/state/use-settings';
import { IconButton } from '@/ui/icon-button';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/section';

type OpenProps = { onOpen: (directory: DirectorySegment) => void };

function GrantedDirectoryRow({ uri, onOpen }: OpenProps & { uri: string }): ReactNode {
  const { deviceStorage } = useDependencies();
  const removal = useServiceMutation(removeGrantedDirectory);
  const { data: entry } = useQuery({
    queryKey: [...STORAGE_QUERY_KEY, 'entry', uri],
    queryFn: () => deviceStorage.getEntry(uri),
  });
  const name = entry?.name ?? (parseStorageLocation(uri)?.relativePath || 'Folder');
  return (
    <ListRow
      title={name}
      subtitle={entry === null ? 'Not available' : null}
      leading={<IconTile icon="folder-key-outline" color={ACCENT_COLORS.amber} />}
      onPress={() => onOpen({ uri, name })}
      action={<IconButton icon="close" label={`Remove ${name} from this list`} onPress={() => removal.run(uri)} />}
    />
  );
}

/** The directories that were granted through the system picker. They need no storage permission. */
export function GrantedDirectories({ onOpen }: OpenProps): ReactNode {
  const uris = useSetting('grantedDirectoryUris');
  const addition = useServiceMutation(addGrantedDirectory, {
    onSuccess: (directory) => directory && onOpen(directory),
  });
  return (
    <RowGroup title="Other locations">
      {uris.map((uri) => (
        <GrantedDirectoryRow key={uri} uri={uri} onOpen={onOpen} />
      ))}
      <ListRow
        isMultiline
        title="Add a location"
        subtitle="Allow one folder on this phone, a card or a drive"
        leading={<IconTile icon="plus" />}
        onPress={() => addition.run()}
      />
    </RowGroup>
  );
}
