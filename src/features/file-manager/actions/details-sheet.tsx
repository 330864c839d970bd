import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatEntryCounts } from '@/domain/files/describe-entry';
import type { FileEntry } from '@/domain/files/file-entry';
import { getFileExtension } from '@/domain/files/file-names';
import { formatBytes, formatCount } from '@/domain/format';
import { summarizeDirectory } from '@/services/file-operations/scan-entry';
import { useDependencies } from '@/state/dependencies-context';
import { getErrorMessage } from '@/state/error-messages/get-error-message';
import { STORAGE_QUERY_KEY } from '@/state/storage-queries';
import { Button } from '@/ui/button';
import type { IconName } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { useTheme } from '@/ui/theme-context';
import { RADIUS } from '@/ui/tokens';
import { useIsShortWindow } from '@/ui/use-is-short-window';

import { EntryThumbnail, EntryTypeIcon } from '../entry-icon';

function describeSize(sizeBytes: number | null): string {
  return sizeBytes === null ? 'Unknown' : `${formatBytes(sizeBytes)} (${formatCount(sizeBytes, 'byte')})`;
}

function describeType({ name, isDirectory, mimeType }: FileEntry): string {
  if (isDirectory) {
    return 'Folder';
  }
  const extension = getFileExtension(name).toUpperCase();
  const kind = /^(?:image|video|audio)/.exec(mimeType ?? '')?.[0] ?? 'file';
  return extension === '' ? 'File' : `${extension} ${kind}`;
}

function DetailRow(props: { icon: IconName; title: string; subtitle: string }): ReactNode {
  return <ListRow isDense isMultiline {...props} />;
}

function DirectoryRows({ directory }: { directory: FileEntry }): ReactNode {
  const { deviceStorage } = useDependencies();
  const { data: summary, error } = useQuery({
    queryKey: [...STORAGE_QUERY_KEY, 'summary', directory.uri],
    queryFn: ({ signal }) => summarizeDirectory(deviceStorage, directory, signal),
    gcTime: 0,
  });
  if (summary === undefined) {
    return (
      <DetailRow icon="database-outline" title="Size" subtitle={error ? getErrorMessage(error) : 'Calculating…'} />
    );
  }
  return (
    <>
      <DetailRow icon="database-outline" title="Size" subtitle={describeSize(summary.sizeBytes)} />
      <DetailRow
        icon="file-multiple-outline"
        title="Contains"
        subtitle={formatEntryCounts(summary).join(', ') || 'Nothing'}
      />
    </>
  );
}

type DetailsSheetProps = { entry: FileEntry; location: string; onClose: () => void };

export function DetailsSheet({ entry, location, onClose }: DetailsSheetProps): ReactNode {
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();
  const hasThumbnail = useDependencies().deviceStorage.getThumbnailUri(entry) !== null;
  return (
    <Sheet
      title={entry.name}
      subtitle={describeType(entry)}
      onClose={onClose}
      footer={<Button variant="tonal" label="Done" onPress={onClose} />}
    >
      {hasThumbnail && !isShortWindow && (
        <View aria-hidden style={[styles.preview, { backgroundColor: colors.surface }]}>
          <EntryTypeIcon entry={entry} size={64} />
          <EntryThumbnail entry={entry} />
        </View>
      )}
      <RowGroup>
        <DetailRow icon="folder-outline" title="Location" subtitle={location} />
        {entry.isDirectory ? (
          <DirectoryRows directory={entry} />
        ) : (
          <DetailRow icon="database-outline" title="Size" subtitle={describeSize(entry.sizeBytes)} />
        )}
        <DetailRow
          icon="clock-outline"
          title="Modified"
          subtitle={entry.modifiedAt ? format(entry.modifiedAt, "MMMM d, yyyy 'at' p") : 'Unknown'}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 200,
    borderRadius: RADIUS.panel,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
