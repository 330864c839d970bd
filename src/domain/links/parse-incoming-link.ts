export const LINK_SCHEME = 'homeorganizer';

export type IncomingLink = { kind: 'folder'; folderId: string } | { kind: 'search' };

const UUID = '[\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12}';
const FOLDER_LINK_PATTERN = new RegExp(`^${LINK_SCHEME}:///?folder/(${UUID})/?$`, 'i');
const SEARCH_LINK_PATTERN = new RegExp(`^${LINK_SCHEME}:///?search/?$`, 'i');

/** The allowlist for links from outside the app. They carry ids only, and none changes data. */
export function parseIncomingLink(url: string): IncomingLink | null {
  const folderId = FOLDER_LINK_PATTERN.exec(url)?.[1];
  if (folderId !== undefined) {
    return { kind: 'folder', folderId: folderId.toLowerCase() };
  }
  return SEARCH_LINK_PATTERN.test(url) ? { kind: 'search' } : null;
}
