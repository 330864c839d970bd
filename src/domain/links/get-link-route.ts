import { parseIncomingLink } from './parse-incoming-link';

/** The route that an allowlisted link opens, or `null` for any other `url`. No text of `url` but its ids passes through. */
export function getLinkRoute(url: string): string | null {
  const link = parseIncomingLink(url);
  switch (link?.kind) {
    case 'folder':
      return `/folder/${link.folderId}${link.itemId === undefined ? '' : `?itemId=${link.itemId}`}`;
    case 'search':
      return '/search';
    case 'widget':
      return `/widget-config?widgetId=${link.widgetId}&origin=launcher`;
    case undefined:
      return null;
  }
}
