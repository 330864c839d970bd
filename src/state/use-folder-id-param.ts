import { useLocalSearchParams } from 'expo-router';

import { ROOT_FOLDER_ID } from '@/domain/item';

/** The `folderId` route parameter: the folder that the user came from. It defaults to the root. */
export function useFolderIdParam(): string {
  return useLocalSearchParams<{ folderId?: string }>().folderId ?? ROOT_FOLDER_ID;
}
