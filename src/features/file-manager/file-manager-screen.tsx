import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/query-screen';
import { selectItem } from '@/database/select-items';
import { getFileInfo } from '@/domain/files/file-shortcut';
import type { Dependencies } from '@/ports/dependencies';
import { resolveDirectoryPath, type DirectorySegment } from '@/services/file-operations/storage-roots';
import { useDependencies } from '@/state/dependencies-context';
import { useDatabaseQuery } from '@/state/use-database-query';

import { FileManager } from './file-manager';

async function selectShortcutPath(
  { database, deviceStorage }: Dependencies,
  itemId: string,
): Promise<DirectorySegment[]> {
  const item = await selectItem(database, itemId);
  return item ? resolveDirectoryPath(deviceStorage, { uri: item.target, name: getFileInfo(item).displayName }) : [];
}

function ShortcutFileManager({ itemId }: { itemId: string }): ReactNode {
  const dependencies = useDependencies();
  const pathQuery = useDatabaseQuery(['directoryPath', itemId], () => selectShortcutPath(dependencies, itemId), {
    gcTime: 0,
  });
  if (pathQuery.data !== undefined) {
    return <FileManager initialPath={pathQuery.data} />;
  }
  return <QueryScreen title="File Manager" query={pathQuery} errorTitle="Can't open this folder" />;
}

/** With `itemId`, it starts in the directory of that shortcut. */
export function FileManagerScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  return itemId === undefined ? <FileManager initialPath={[]} /> : <ShortcutFileManager itemId={itemId} />;
}
