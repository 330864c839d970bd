import type { ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { requireFolder } from '@/database/select-items';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { Screen } from '@/ui/screen';

import { FolderStyleEditor } from './folder-style-editor';

export function FolderStyleScreen(): ReactNode {
  const folderId = useFolderIdParam();
  const folderQuery = useDatabaseQuery(['styledFolder', folderId], (reader) => requireFolder(reader, folderId));
  if (folderQuery.isSuccess) {
    return <FolderStyleEditor folder={folderQuery.data} />;
  }
  return (
    <Screen isEditor title="Folder style">
      <QueryView query={folderQuery} errorTitle="Can't open this folder">
        {() => null}
      </QueryView>
    </Screen>
  );
}
