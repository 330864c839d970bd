import { LINK_SCHEME } from './parse-incoming-link';

export const SEARCH_LINK = `${LINK_SCHEME}://search`;

export function createFolderLink(folderId: string): string {
  return `${LINK_SCHEME}://folder/${folderId}`;
}

/** Opens `folderId` with its child `itemId` highlighted. */
export function createItemLink(folderId: string, itemId: string): string {
  return `${createFolderLink(folderId)}/item/${itemId}`;
}
