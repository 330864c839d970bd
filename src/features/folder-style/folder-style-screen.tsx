import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/query-screen';
import { requireFolder } from '@/database/select-items';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { useSetting } from '@/state/use-settings';

import { FolderStyleEditor } from './folder-style-editor';

export function FolderStyleScreen(): ReactNode {
  const folderId = useFolderIdParam();
  const { resume } = useLocalSearchParams<{ resume?: string }>();
  const storedDraft = useSetting('folderStyleDraft');
  const folderQuery = useDatabaseQuery(['styledFolder', folderId], (reader) => requireFolder(reader, folderId));
  if (folderQuery.isSuccess) {
    const initialChanges = resume !== undefined && storedDraft?.folderId === folderId ? storedDraft.changes : {};
    return <FolderStyleEditor folder={folderQuery.data} initialChanges={initialChanges} />;
  }
  return <QueryScreen isEditor title="Folder style" query={folderQuery} errorTitle="Can't open this folder" />;
}
