import type { Progress } from '../long-task';
import type { Page } from './playlist';
import { PlaylistRequestError } from './playlist-errors';

/** Follows the page tokens to the end. A failure on any page rejects, so a caller never sees a partial list. */
export async function loadAllPages<Element>(
  loadPage: (pageToken: string | undefined) => Promise<Page<Element>>,
  onProgress?: (progress: Progress) => void,
): Promise<Element[]> {
  const items: Element[] = [];
  const requestedTokens = new Set<string | undefined>();
  let pageToken: string | undefined;
  do {
    if (requestedTokens.has(pageToken)) {
      throw new PlaylistRequestError('unexpectedResponse', `pageToken=${pageToken} was returned twice`);
    }
    requestedTokens.add(pageToken);
    const page = await loadPage(pageToken);
    items.push(...page.items);
    onProgress?.({ completedCount: items.length, totalCount: page.totalCount });
    pageToken = page.nextPageToken ?? undefined;
  } while (pageToken !== undefined);
  return items;
}
