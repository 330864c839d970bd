export const LINK_SCHEME = 'homeorganizer';

type IncomingLink =
  /** `itemId` names a child to highlight. */
  { kind: 'folder'; folderId: string; itemId?: string } | { kind: 'search' } | { kind: 'widget'; widgetId: number };

const UUID = '[\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12}';
const FOLDER_LINK_PATTERN = createLinkPattern(`folder/(${UUID})(?:/item/(${UUID}))?`);
const SEARCH_LINK_PATTERN = createLinkPattern('search');
const WIDGET_LINK_PATTERN = createLinkPattern('widget/(\\d{1,10})');

function createLinkPattern(pathPattern: string): RegExp {
  return new RegExp(`^${LINK_SCHEME}:///?${pathPattern}/?$`);
}

/** The allowlist for links from outside the app. They carry ids only, and none changes data. */
export function parseIncomingLink(url: string): IncomingLink | null {
  const lowerCaseUrl = url.toLowerCase();
  const [, folderId, itemId] = FOLDER_LINK_PATTERN.exec(lowerCaseUrl) ?? [];
  if (folderId !== undefined) {
    return { kind: 'folder', folderId, itemId };
  }
  const [, widgetId] = WIDGET_LINK_PATTERN.exec(lowerCaseUrl) ?? [];
  if (widgetId !== undefined) {
    return { kind: 'widget', widgetId: Number(widgetId) };
  }
  return SEARCH_LINK_PATTERN.test(lowerCaseUrl) ? { kind: 'search' } : null;
}
